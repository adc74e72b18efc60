import type { Route } from '@bjnav/core/api';
import { formatDistance, formatDuration, verdictWords } from '@bjnav/core/phrases';
import { HOUR_MS } from '@bjnav/core/time';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, Tappable, Text, TONE_ICONS } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useLanguage, useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, strokes, useColors } from '@/theme';
import { countText } from './routeItems';
import { joinedSpans, lengthOf } from './routeScene';
import { strings } from './strings';

/** A card has room for one or two names, so it leaves out the roads that every option takes. */
function tellingRoads({ via }: Route, routes: readonly Route[]): string[] {
  const telling = via.filter((road) => routes.some((other) => !other.via.includes(road)));
  return telling.length > 0 ? telling : via;
}

interface RouteOptionsProps {
  routes: readonly Route[];
  chosen: Route;
  onChoose: (routeId: string) => void;
  style: ViewStyle;
  cardStyle: ViewStyle;
}

export function RouteOptions({ routes, chosen, onChoose, style, cardStyle }: RouteOptionsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings(strings);
  const lang = useLanguage();
  const nowMs = useNow();
  // Says why a slower route comes first when none is lawful.
  const byClosedLength =
    routes[0].verdict === 'restricted' && routes.some(({ durationS }) => durationS < routes[0].durationS);
  const crowded = routes.length > 2 && routes.some(({ durationS }) => durationS * 1000 > HOUR_MS);
  return (
    <View role="radiogroup" aria-label={t.options} style={style}>
      {routes.map((route) => {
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
            style={[styles.option, cardStyle, selected && styles.selected]}
          >
            <View style={styles.figures}>
              <Text medium variant={crowded ? 'detail' : 'body'} color={selected ? 'accent' : 'text'}>
                {duration}
              </Text>
              <View style={styles.count}>
                <Icon name={TONE_ICONS[tone]} size={sizes.iconSmall} color={colors.tone[tone].mark} />
                <Text variant="fine" color={tone} style={styles.shrinks}>
                  {count}
                </Text>
              </View>
            </View>
            <View style={styles.way}>
              <Text variant="fine">{distance}</Text>
              {!!closed && (
                <Text variant="fine" color="restricted">
                  {closed}
                </Text>
              )}
              <Text variant="fine" color="soft" numberOfLines={1} style={styles.via}>
                {t.via(tellingRoads(route, routes))}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  way: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  via: { flexGrow: 1, width: sizes.mainAction },
  option: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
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
