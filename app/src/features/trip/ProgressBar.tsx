import { isCertainBan } from '@bjnav/core/guidance';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, strokes } from '@/theme';
import { strings } from './strings';
import type { ActiveTrip } from './tripSlice';

/** The route as a bar: driven in blue, stretches under a restriction as taller blocks, and restriction points as ticks. */
export function ProgressBar({ trip: { route, view } }: { trip: ActiveTrip }): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  const share = (metres: number): DimensionValue => `${(100 * metres) / route.distanceM}%`;
  const stretches = [...view.restrictions].sort((a, b) => Number(isCertainBan(a)) - Number(isCertainBan(b)));
  const points = route.points.filter(
    ({ point, alongM, binds, facesCar }) =>
      point.kind === 'restriction' && binds && facesCar && alongM > view.traveledM,
  );
  return (
    <View
      testID="trip-progress"
      accessible
      role="progressbar"
      aria-label={t.progress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * view.progress)}
      style={styles.track}
    >
      <View style={[styles.driven, { width: share(view.traveledM) }]} />
      {stretches.map((stretch, index) => {
        const fromM = Math.max(stretch.fromM, view.traveledM);
        const place = { left: share(fromM), width: share(stretch.toM - fromM) };
        return (
          <View
            key={index}
            testID="trip-progress-mark"
            style={[styles.mark, isCertainBan(stretch) && styles.ban, place]}
          />
        );
      })}
      {points.map(({ point, alongM }) => (
        <View key={`${point.id}:${alongM}`} style={[styles.mark, { left: share(alongM) }]} />
      ))}
      <View style={[styles.car, { left: share(view.traveledM) }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: sizes.progress,
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colors.navy.line,
  },
  driven: { height: sizes.progress, borderRadius: corners.round, backgroundColor: colors.accent },
  mark: {
    position: 'absolute',
    minWidth: spacing.xs,
    height: spacing.md,
    borderRadius: corners.small,
    backgroundColor: colors.tone.caution.mark,
  },
  ban: { backgroundColor: colors.tone.restricted.mark },
  car: {
    position: 'absolute',
    width: spacing.lg,
    height: spacing.lg,
    marginLeft: -spacing.sm,
    borderRadius: corners.round,
    borderWidth: strokes.thick,
    borderColor: colors.navy.fill,
    backgroundColor: colors.navy.text,
  },
}));
