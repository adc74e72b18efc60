import type { Map as LibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';
import { spacing } from '@/theme';
import type { CanvasProps } from '../canvas';
import { OVERLAYS } from '../mapLibre/overlays';
import { watchLongPress } from './longPress';

const PRESSABLE = new Set(OVERLAYS.filter(({ pressable }) => pressable).map(({ id }) => id));

export function useGestures(
  map: LibreMap,
  { size, onRest, onLinePress, onLongPress }: CanvasProps,
  onMovedByHand: () => void,
): void {
  const moved = useEffectEvent(onMovedByHand);
  const rested = useEffectEvent(() =>
    onRest({
      center: map.unproject([size.width / 2, size.height / 2]),
      zoom: map.getZoom(),
      heading: map.getBearing(),
    }),
  );
  const held = useEffectEvent((point: [number, number]) => {
    const { lat, lng } = map.unproject(point);
    onLongPress?.({ lat, lng });
  });
  const tapped = useEffectEvent(({ point: { x, y } }: MapMouseEvent) => {
    // A line right under the finger wins over one that is merely within its reach.
    const line = [spacing.hair, spacing.lg]
      .flatMap((reach) =>
        map.queryRenderedFeatures([
          [x - reach, y - reach],
          [x + reach, y + reach],
        ]),
      )
      .find(({ source }) => PRESSABLE.has(source));
    if (line) onLinePress?.(line.properties.id);
  });

  useEffect(() => {
    const watching = new AbortController();
    watchLongPress(map.getCanvas(), (point) => held(point), watching.signal);
    const subscriptions = [
      map.on('movestart', ({ originalEvent }) => originalEvent && moved()),
      map.on('wheel', () => moved()),
      map.on('moveend', () => rested()),
      map.on('click', (event) => tapped(event)),
      // Tiles fail whenever the network does, and the screen says that itself.
      map.on('error', (event) => 'tile' in event || console.error(event.error)),
    ];
    return () => {
      watching.abort();
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [map]);
}
