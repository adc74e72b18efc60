import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlanceText, Icon, Text } from '@/components/ui';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useLanguage, useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, useColors } from '@/theme';
import type { Headline } from './headline';
import { ManeuverArrow } from './ManeuverArrow';
import { strings } from './strings';

/** The longest instruction that is set in the larger type. */
const BRIEF_LENGTH = { zh: 12, en: 40 };

function Emblem({ headline }: { headline: Headline }): ReactElement {
  const { text } = useColors().navy;
  if (headline.maneuver) return <ManeuverArrow {...headline.maneuver} size={sizes.arrow} color={text} />;
  if (headline.icon === 'busy') return <ActivityIndicator aria-hidden size="large" color={text} />;
  return <Icon name={headline.icon} size={sizes.target} color={text} />;
}

/** The road's name stands out of the sentence, since it is what the driver looks for on the signs. */
function Instruction({ text, road }: { text: string; road: string | null }): ReactElement {
  const roomy = !useShortScreen();
  const variant = text.length <= BRIEF_LENGTH[useLanguage()] && roomy ? 'title' : 'heading';
  const name = road && text.includes(road) ? road : text;
  const at = text.lastIndexOf(name);
  return (
    <GlanceText testID="trip-instruction" aria-live="polite" variant={variant} color="softOnNavy" numberOfLines={4}>
      {text.slice(0, at)}
      <Text variant={variant} color="onNavy">
        {name}
      </Text>
      {text.slice(at + name.length)}
    </GlanceText>
  );
}

export function ManeuverPanel({ headline }: { headline: Headline }): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  const { navy } = useColors();
  const { top } = useSafeAreaInsets();
  const { maneuver, title, text } = headline;
  return (
    <View style={[styles.panel, { paddingTop: top }]}>
      <View style={styles.main}>
        <View style={styles.emblem}>
          <Emblem headline={headline} />
        </View>
        <View style={styles.words}>
          <GlanceText
            testID="trip-headline"
            role="heading"
            variant={maneuver ? 'hero' : 'title'}
            color="onNavy"
            style={styles.figure}
          >
            {title}
          </GlanceText>
          {maneuver ? (
            <Instruction text={text} road={maneuver.road} />
          ) : (
            <GlanceText aria-live="polite" color="softOnNavy">
              {text}
            </GlanceText>
          )}
        </View>
      </View>
      {headline.maneuver && headline.afterNext && (
        <View testID="trip-then" style={styles.strip}>
          <GlanceText medium color="softOnNavy">
            {t.afterwards}
          </GlanceText>
          <View>
            <ManeuverArrow type={headline.afterNext.type} size={sizes.iconLarge} color={navy.text} />
          </View>
          <GlanceText medium color="onNavy" numberOfLines={1} style={styles.words}>
            {headline.afterNext.instruction}
          </GlanceText>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    borderBottomLeftRadius: corners.navy,
    borderBottomRightRadius: corners.navy,
    backgroundColor: colors.navy.fill,
  },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  emblem: { width: sizes.arrow, height: sizes.mainAction, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'] },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.navy.raised,
  },
}));
