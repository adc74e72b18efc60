import { formatDistance, formatDuration } from '@bjnav/core/phrases';
import { beijingClock } from '@bjnav/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { corners, makeStyles, spacing, typography } from '@/theme';
import { PaceControl } from './PaceControl';
import { ProgressBar } from './ProgressBar';
import { strings } from './strings';
import type { ActiveTrip } from './tripSlice';

/** Digits are large and their units small, so that three figures fit a narrow phone. */
function Figure({ value, label, testID }: { value: string; label: string; testID: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible>
      <Text testID={testID} variant="title" color="onNavy" style={styles.digits}>
        {value.split(/([^\d.:]+)/).map((part, index) =>
          index % 2 ? (
            <Text key={index} variant="fine" medium color="onNavy" style={styles.unit}>
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
      <Text variant="fine" color="softOnNavy">
        {label}
      </Text>
    </View>
  );
}

interface TripBarProps {
  trip: ActiveTrip;
  onPace: (pace: number) => void;
  onEnd: () => void;
}

export function TripBar({ trip, onPace, onEnd }: TripBarProps): ReactElement {
  const t = useStrings(strings);
  const lang = useLanguage();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { remainingM, remainingS, arrivalMs } = trip.view;
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      {trip.pace !== null && <PaceControl pace={trip.pace} onChange={onPace} />}
      <View style={styles.content}>
        <ProgressBar trip={trip} />
        <View style={styles.row}>
          <View style={styles.figures}>
            <Figure testID="trip-distance-left" value={formatDistance(remainingM, lang)} label={t.distanceLeft} />
            <Figure testID="trip-time-left" value={formatDuration(remainingS, lang)} label={t.timeLeft} />
            <Figure testID="trip-arrival-time" value={beijingClock(arrivalMs)} label={t.arrival} />
          </View>
          <RoundButton testID="trip-end" kind="danger" large icon="close" label={t.end} onPress={onEnd} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    overflow: 'hidden',
    borderTopLeftRadius: corners.navy,
    borderTopRightRadius: corners.navy,
    backgroundColor: colors.navy.fill,
  },
  content: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  digits: { fontVariant: ['tabular-nums'] },
  // On a phone the line height of a nested text applies to the whole line.
  unit: { lineHeight: typography.title.lineHeight },
}));
