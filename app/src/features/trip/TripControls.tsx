import type { Carriageway } from '@bjnav/core/guidance';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GlanceText, Icon, type IconName, Tappable } from '@/components/ui';
import { VoiceSheet } from '@/features/voice/VoiceSheet';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useVoiceStatus } from '@/hooks/useVoiceStatus';
import { useStrings } from '@/i18n';
import { corners, floating, makeStyles, sizes, spacing, strokes, useColors } from '@/theme';
import { strings } from './strings';
import type { Framing } from './tripScene';
import { type ActiveTrip, canReplan } from './tripSlice';

const KMH_PER_MS = 3.6;

function Speedometer({ speed }: { speed: number }): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <View accessible style={[styles.card, styles.speedometer]}>
      <GlanceText variant="heading">{Math.round(speed * KMH_PER_MS)}</GlanceText>
      <GlanceText variant="fine" color="soft" style={styles.unit}>
        {t.speedUnit}
      </GlanceText>
    </View>
  );
}

interface ControlProps {
  icon: IconName;
  label: string;
  /** Filled, as the one to press next. */
  lit?: boolean;
  onPress: () => void;
  testID: string;
}

function Control({ icon, label, lit, onPress, testID }: ControlProps): ReactElement {
  const styles = useStyles();
  const { text, onFill } = useColors();
  return (
    <Tappable testID={testID} onPress={onPress} style={[styles.control, lit && styles.lit]}>
      <Icon name={icon} color={lit ? onFill : text} />
      <GlanceText variant="fine" medium center color={lit ? 'onFill' : 'text'}>
        {label}
      </GlanceText>
    </Tappable>
  );
}

function VoiceControls({ offersChoice }: { offersChoice: boolean }): ReactElement {
  const t = useStrings(strings);
  const { muted, toggleMuted, voices, inUse } = useVoiceStatus();
  const [choosing, setChoosing] = useState(false);
  function toggle(): void {
    toggleMuted();
    // With no voice to speak in, the sheet says how to get one.
    if (voices && !inUse) setChoosing(true);
  }
  return (
    <>
      {offersChoice && (
        <Control
          testID="trip-voice"
          icon="chatbubble-ellipses-outline"
          label={t.chooseVoice}
          onPress={() => setChoosing(true)}
        />
      )}
      <Control
        testID="trip-mute"
        icon={muted ? 'volume-mute' : 'volume-high-outline'}
        label={muted ? t.unmute : t.mute}
        onPress={toggle}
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
      <View style={styles.left}>
        {!overview && roadBeside && canReplan(trip) && (
          <View style={styles.card}>
            <Control
              testID="trip-switch-road"
              icon="swap-horizontal"
              label={t.onRoad[roadBeside]}
              onPress={() => onReplan(roadBeside)}
            />
          </View>
        )}
        {roomy && !overview && car && signal === 'good' && !trip.paused && <Speedometer speed={car.speed} />}
      </View>
      <View style={styles.card}>
        <VoiceControls offersChoice={roomy || overview} />
        <Control
          testID="trip-overview"
          icon={overview ? 'map' : 'map-outline'}
          label={t.overview}
          onPress={overview ? recenter : () => onFraming({ mode: 'overview', askedAtMs: atMs })}
        />
        <Control
          testID="trip-recenter"
          icon="navigate-outline"
          label={t.recenter}
          lit={framing.mode !== 'follow'}
          onPress={recenter}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  // The margin clears a second line of the map's credit.
  left: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  card: {
    ...floating,
    overflow: 'hidden',
    borderRadius: corners.sheet,
    borderWidth: strokes.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  control: {
    minWidth: sizes.row,
    maxWidth: 2 * sizes.target,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs + spacing.hair,
  },
  lit: { backgroundColor: colors.accentFill },
  speedometer: {
    minWidth: sizes.row,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
  unit: { marginTop: -spacing.xs },
}));
