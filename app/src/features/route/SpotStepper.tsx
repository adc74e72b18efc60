import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '@/components/ui';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';
import { strings } from './strings';
import type { RouteChoice, Spot } from './useRouteChoice';

/** Walks through the restrictions, or the turns, one at a time on the map. */
export function SpotStepper({ spot, choice }: { spot: Spot; choice: RouteChoice }): ReactElement {
  const t = useStrings(strings);
  const spots: readonly (Spot | undefined)[] = 'instruction' in spot ? choice.steps : choice.items;
  const [previous, next] = [-1, 1].map((step) => spots[spots.indexOf(spot) + step]?.id);
  return (
    <View style={styles.row}>
      <RoundButton
        kind="tinted"
        icon="chevron-back"
        label={t.previous}
        disabled={!previous}
        onPress={() => choice.showSpot(previous)}
      />
      <Button kind="quiet" label={t.wholeRoute} onPress={() => choice.showSpot(undefined)} style={styles.fill} />
      <RoundButton
        kind="tinted"
        icon="chevron-forward"
        label={t.next}
        disabled={!next}
        onPress={() => choice.showSpot(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  fill: { flex: 1 },
});
