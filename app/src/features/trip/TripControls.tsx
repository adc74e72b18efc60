import type { Carriageway } from '@bjnav/core/guidance';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon, RoundButton, Tappable } from '@/components/ui';
import { VoiceSheet } from '@/features/voice/VoiceSheet';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useVoiceStatus } from '@/hooks/useVoiceStatus';
import { useStrings } from '@/i18n';
import { corners, floating, makeStyles, sizes, spacing, strokes } from '@/theme';
import { GlanceText } from './GlanceText';
import { strings } from './strings';
import type { Framing } from './tripScene';
import { type ActiveTrip, canReplan } from './tripSlice';

const KMH_PER_MS = 3.6;

function Speedometer({ speed }: { speed: number }): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <View accessible style={styles.badge}>
      <GlanceText variant="heading">{Math.round(speed * KMH_PER_MS)}</GlanceText>
      <GlanceText variant="fine" color="soft" style={styles.unit}>
        {t.speedUnit}
      </GlanceText>
    </View>
  );
}

function RoadSwitch({ to, onPress }: { to: Carriageway; onPress: () => void }): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <Tappable testID="trip-switch-road" onPress={onPress} style={[styles.badge, styles.roadSwitch]}>
      <Icon name="swap-horizontal" />
      <GlanceText variant="fine" medium center>
        {t.onRoad[to]}
      </GlanceText>
    </Tappable>
  );
}

function VoiceButtons({ offersChoice }: { offersChoice: boolean }): ReactElement {
  const t = useStrings(strings);
  const { muted, toggleMuted } = useVoiceStatus();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      {offersChoice && (
        <RoundButton
          testID="trip-voice"
          icon="options-outline"
          label={t.chooseVoice}
          onPress={() => setChoosing(true)}
        />
      )}
      <RoundButton
        testID="trip-mute"
        icon={muted ? 'volume-mute' : 'volume-high'}
        label={muted ? t.unmute : t.mute}
        onPress={toggleMuted}
      />
      <VoiceSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}

interface TripControlsProps {
  trip: ActiveTrip;
  framing: Framing;
  onFraming: (framing: Framing) => void;
  onReplan: (startOn: Carriageway) => void;
}

export function TripControls({ trip, framing, onFraming, onReplan }: TripControlsProps): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  const { car, signal, roadBeside, atMs } = trip.view;
  const roomy = !useShortScreen();
  const overview = framing.mode === 'overview';
  const recenter = (): void => onFraming({ mode: 'follow' });
  return (
    <View style={styles.row}>
      <View style={[styles.column, styles.left]}>
        {!overview && roadBeside && canReplan(trip) && (
          <RoadSwitch to={roadBeside} onPress={() => onReplan(roadBeside)} />
        )}
        {roomy && !overview && car && signal === 'good' && <Speedometer speed={car.speed} />}
      </View>
      <View style={styles.column}>
        <VoiceButtons offersChoice={roomy || overview} />
        <RoundButton
          testID="trip-overview"
          icon={overview ? 'map' : 'map-outline'}
          label={t.overview}
          onPress={overview ? recenter : () => onFraming({ mode: 'overview', askedAtMs: atMs })}
        />
        <RoundButton
          testID="trip-recenter"
          icon="navigate"
          label={t.recenter}
          selected={framing.mode !== 'follow'}
          onPress={recenter}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  // The margin clears the map's credit.
  left: { flex: 1, alignItems: 'flex-start', marginBottom: sizes.target - spacing.sm },
  badge: {
    ...floating,
    minWidth: sizes.row,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: corners.round,
    borderWidth: strokes.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  roadSwitch: { maxWidth: 2 * sizes.target, paddingVertical: spacing.sm, borderRadius: corners.sheet },
  unit: { marginTop: -spacing.xs },
}));
