import type { Carriageway } from '@bjnav/core/guidance';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip, RoundButton, Text } from '@/components/ui';
import { VoiceSheet } from '@/features/voice/VoiceSheet';
import { useVoiceStatus } from '@/hooks/useVoiceStatus';
import { useStrings } from '@/i18n';
import { corners, floating, makeStyles, sizes, spacing, strokes } from '@/theme';
import { strings } from './strings';
import type { Framing } from './tripScene';
import { type ActiveTrip, isRerouting } from './tripSlice';

const KMH_PER_MS = 3.6;

function Speedometer({ speed }: { speed: number }): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <View accessible style={styles.speedometer}>
      <Text variant="heading">{Math.round(speed * KMH_PER_MS)}</Text>
      <Text variant="fine" color="soft" style={styles.unit}>
        {t.speedUnit}
      </Text>
    </View>
  );
}

function VoiceButtons(): ReactElement {
  const t = useStrings(strings);
  const { muted, toggleMuted } = useVoiceStatus();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <RoundButton testID="trip-voice" icon="options-outline" label={t.chooseVoice} onPress={() => setChoosing(true)} />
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
  onReplan: (startOn?: Carriageway) => void;
}

export function TripControls({ trip, framing, onFraming, onReplan }: TripControlsProps): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  const { car, signal, roadBeside, toStartM, atMs } = trip.view;
  const canReplan = trip.pace === null && signal === 'good' && !isRerouting(trip.replanning);
  const overview = framing.mode === 'overview';
  const recenter = (): void => onFraming({ mode: 'follow' });
  return (
    <View style={styles.row}>
      <View style={[styles.column, styles.left]}>
        {canReplan && toStartM !== null && (
          <Chip floats testID="trip-plan-from-here" icon="navigate" label={t.planFromHere} onPress={() => onReplan()} />
        )}
        {canReplan && roadBeside && (
          <Chip
            floats
            testID="trip-switch-road"
            icon="swap-horizontal"
            label={t.onRoad[roadBeside]}
            onPress={() => onReplan(roadBeside)}
          />
        )}
        {car && signal === 'good' && <Speedometer speed={car.speed} />}
      </View>
      <View style={styles.column}>
        <VoiceButtons />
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
  left: { flex: 1, alignItems: 'flex-start' },
  speedometer: {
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
  unit: { marginTop: -spacing.xs },
}));
