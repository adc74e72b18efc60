import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { SceneView } from '@/features/mapView/SceneView';
import { useHeight } from '@/hooks/useHeight';
import type { TripActions } from '@/hooks/useTrip';
import { useLanguage } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { headlineOf } from './headline';
import { ManeuverPanel } from './ManeuverPanel';
import { strings } from './strings';
import { TripBar } from './TripBar';
import { TripControls } from './TripControls';
import { TripNotices } from './TripNotices';
import type { Framing } from './tripScene';
import { type ActiveTrip, canReplan } from './tripSlice';
import { useTripScene } from './useTripScene';

export function TripView({ trip, actions }: { trip: ActiveTrip; actions: TripActions }): ReactElement {
  const lang = useLanguage();
  const [framing, setFraming] = useState<Framing>({ mode: 'follow' });
  const [top, measureTop] = useHeight();
  const [bottom, measureBottom] = useHeight();
  const scene = useTripScene(trip, framing);
  const right = scene.camera.mode === 'fit' ? sizes.row : 0;
  return (
    <View testID="trip" style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <SceneView
          scene={{ ...scene, insets: { top, right, bottom, left: 0 } }}
          onPan={() => setFraming({ mode: 'free' })}
        />
      </View>
      <View style={styles.column}>
        <View onLayout={measureTop} style={styles.top}>
          <ManeuverPanel headline={headlineOf(trip, lang)} />
          {trip.view.toStartM !== null && canReplan(trip) && (
            <Button
              testID="trip-plan-from-here"
              icon="navigate"
              label={strings[lang].planFromHere}
              onPress={() => actions.replan()}
              style={styles.offer}
            />
          )}
          <TripNotices trip={trip} />
        </View>
        <View style={[styles.controls, { bottom }]}>
          <TripControls trip={trip} framing={framing} onFraming={setFraming} onReplan={actions.replan} />
        </View>
        <View onLayout={measureBottom} style={styles.bottom}>
          <TripBar trip={trip} onPace={actions.setPace} onEnd={actions.end} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, pointerEvents: 'box-none' },
  top: { gap: spacing.sm, pointerEvents: 'box-none' },
  offer: { marginHorizontal: spacing.md },
  // Pinned to the bottom, so that large text above can never push End off the screen.
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    marginBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
