import type { Route } from '@bjnav/core/api';
import { formatDistance, formatDuration, verdictWords } from '@bjnav/core/phrases';
import { joinedSpans, lengthOf } from '@bjnav/core/rules';
import { HOUR_MS } from '@bjnav/core/time';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, Tappable, Text, TONE_ICONS } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useLanguage, useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, strokes, useColors } from '@/theme';
import { countText } from './routeItems';
import { strings } from './strings';
import { tellingRoads } from './tellingRoads';

interface RouteOptionsProps {
  routes: readonly Route[];
  chosen: Route;
  onChoose: (routeId: string) => void;
  style: ViewStyle;
  /** Gives each card an equal share of the row. Otherwise it is as wide as its words. */
  equal: boolean;
}

export function RouteOptions({ routes, chosen, onChoose, style, equal }: RouteOptionsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings(strings);
  const lang = useLanguage();
  const nowMs = useNow();
  // Says why a slower route comes first when none is lawful.
  const byClosedLength =
    routes[0].verdict === 'restricted' && routes.some(({ durationS }) => durationS < routes[0].durationS);
  const roads = tellingRoads(routes);
  const narrow = equal && routes.length > 1;
  const crowded = equal && routes.length > 2 && routes.some(({ durationS }) => durationS * 1000 > HOUR_MS);
  return (
    <View role="radiogroup" aria-label={t.options} style={style}>
      {routes.map((route, index) => {
        const selected = route === chosen;
        const { tone, label } = verdictWords(route, lang, nowMs);
        const duration = formatDuration(route.durationS, lang);
        const distance = formatDistance(route.distanceM, lang);
        const count = countText(route, lang);
        const closed = byClosedLength && t.closedLength(formatDistance(lengthOf(joinedSpans(route.violations)), lang));
        return (
          <Tappable
            key={route.id}
            testID="route-option"
            role="radio"
            aria-checked={selected}
            aria-label={[duration, distance, count, label, closed, t.via(route.via)].filter(Boolean).join(', ')}
            onPress={() => onChoose(route.id)}
            style={[styles.option, equal && styles.equal, selected && styles.selected]}
          >
            <View style={!narrow && styles.line}>
              <Text medium variant={crowded ? 'body' : 'heading'} color={selected ? 'accent' : 'text'}>
                {crowded ? t.tight(duration) : duration}
              </Text>
              <Text variant="detail">{distance}</Text>
            </View>
            <View style={!narrow && styles.line}>
              <View style={styles.count}>
                <Icon
                  name={TONE_ICONS[tone]}
                  size={narrow ? spacing.md : sizes.iconSmall}
                  color={colors.tone[tone].mark}
                />
                <Text variant={narrow && lang === 'en' ? 'fine' : 'detail'} style={styles.shrinks}>
                  {count}
                </Text>
              </View>
              {!!closed && (
                <Text variant="fine" color="restricted">
                  {closed}
                </Text>
              )}
              <Text variant="fine" color="soft" style={styles.shrinks}>
                {t.via(roads[index])}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: corners.surface,
    borderWidth: strokes.thin,
    borderColor: colors.border,
  },
  equal: { flex: 1 },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  count: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinks: { flexShrink: 1 },
}));
