import { formatDistance, formatDuration } from '@bjnav/core/phrases';
import { beijingClock, HOUR_MS, MINUTE_MS } from '@bjnav/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlanceText, RoundButton } from '@/components/ui';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useLanguage, useStrings } from '@/i18n';
import { corners, makeStyles, spacing, type TextVariant } from '@/theme';
import { PaceControl } from './PaceControl';
import { ProgressBar } from './ProgressBar';
import { strings } from './strings';
import type { ActiveTrip } from './tripSlice';

interface FigureProps {
  value: string;
  label: string;
  digits: TextVariant;
  testID: string;
}

/** Digits are large and their units small, so that three figures fit a narrow phone. */
function Figure({ value, label, digits, testID }: FigureProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible>
      <View testID={testID} style={styles.value}>
        {value.match(/[\d.:]+|[^\d.:]+/g)?.map((part, index) => (
          <GlanceText key={index} variant={index % 2 ? 'fine' : digits} medium color="onNavy" style={styles.even}>
            {part}
          </GlanceText>
        ))}
      </View>
      <GlanceText variant="fine" color="softOnNavy">
        {label}
      </GlanceText>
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
  const roomy = !useShortScreen();
  const digits = roomy && 1000 * remainingS < HOUR_MS - MINUTE_MS ? 'title' : 'heading';
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      {trip.pace !== null && <PaceControl pace={trip.pace} onChange={onPace} />}
      <View style={styles.content}>
        <ProgressBar trip={trip} />
        <View style={styles.row}>
          <View style={styles.figures}>
            <Figure
              digits={digits}
              testID="trip-distance-left"
              value={formatDistance(remainingM, lang)}
              label={t.distanceLeft}
            />
            <Figure
              digits={digits}
              testID="trip-time-left"
              value={formatDuration(remainingS, lang)}
              label={t.timeLeft}
            />
            <Figure digits={digits} testID="trip-arrival-time" value={beijingClock(arrivalMs)} label={t.arrival} />
          </View>
          <RoundButton testID="trip-end" kind="danger" large={roomy} icon="close" label={t.end} onPress={onEnd} />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  value: { flexDirection: 'row', alignItems: 'baseline' },
  even: { fontVariant: ['tabular-nums'] },
}));
