import type { Route } from '@bjnav/core/api';
import { formatDistance, formatDuration, verdictWords } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text, TONE_ICONS } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useLanguage, useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, strokes, useColors } from '@/theme';
import { strings } from './strings';

interface RouteOptionsProps {
  routes: readonly Route[];
  chosen: Route;
  onChoose: (routeId: string) => void;
}

export function RouteOptions({ routes, chosen, onChoose }: RouteOptionsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings(strings);
  const lang = useLanguage();
  const nowMs = useNow();
  return (
    <View role="radiogroup" aria-label={t.options} style={styles.options}>
      {routes.map((route) => {
        const selected = route === chosen;
        const { tone, label } = verdictWords(route, lang, nowMs);
        const duration = formatDuration(route.durationS, lang);
        const distance = formatDistance(route.distanceM, lang);
        const count = t.restrictionCount(route.restrictionIds.length);
        return (
          <Tappable
            key={route.id}
            testID="route-option"
            role="radio"
            aria-checked={selected}
            aria-label={[duration, distance, count, label, t.via(route.via)].join(', ')}
            onPress={() => onChoose(route.id)}
            style={[styles.option, selected && styles.selected]}
          >
            <View style={styles.figures}>
              <Text medium color={selected ? 'accent' : 'text'}>
                {duration}
              </Text>
              <View style={styles.count}>
                <Icon name={TONE_ICONS[tone]} size={sizes.iconSmall} color={colors.tone[tone].mark} />
                <Text variant="fine" color={tone} style={styles.shrinks}>
                  {count}
                </Text>
              </View>
            </View>
            <Text variant="fine" color="soft" numberOfLines={1}>
              {distance} · {t.via(route.via)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  options: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: {
    flex: 1,
    padding: spacing.sm,
    borderRadius: corners.surface,
    borderWidth: strokes.thin,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  count: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.hair },
  shrinks: { flexShrink: 1 },
}));
