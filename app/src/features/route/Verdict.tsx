import type { Route } from '@bjnav/core/api';
import { verdictWords } from '@bjnav/core/phrases';
import { beijingClock } from '@bjnav/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading, Icon, Text, TONE_ICONS } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useLanguage, useStrings } from '@/i18n';
import { sizes, spacing, textIsLarge, useColors } from '@/theme';
import { arrivalMs } from './rejudge';
import { strings } from './strings';

export function Verdict({ route }: { route: Route }): ReactElement {
  const t = useStrings(strings);
  const lang = useLanguage();
  const nowMs = useNow();
  const colors = useColors();
  const { tone, label, sentence } = verdictWords(route, lang, nowMs);
  const short = useShortScreen();
  const beside = !textIsLarge();
  const arrival = (
    <View style={beside && styles.arrival}>
      <Text variant={short ? 'fine' : 'detail'} medium>
        {t.arrival(beijingClock(arrivalMs(route)))}
      </Text>
      <Text variant="fine" color="soft">
        {t.estimates}
      </Text>
    </View>
  );
  return (
    <View testID="route-verdict" style={styles.verdict}>
      <View style={styles.headline}>
        <View style={styles.label}>
          <Icon name={TONE_ICONS[tone]} size={sizes.iconLarge} color={colors.tone[tone].mark} />
          <Heading variant={short ? 'heading' : 'title'} color={tone} style={styles.shrinks}>
            {label}
          </Heading>
        </View>
        {beside && arrival}
      </View>
      <Text variant={short ? 'detail' : 'body'} aria-live="polite">
        {sentence}
      </Text>
      {!beside && arrival}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.xs },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinks: { flexShrink: 1 },
  arrival: { maxWidth: '50%', alignItems: 'flex-end' },
});
