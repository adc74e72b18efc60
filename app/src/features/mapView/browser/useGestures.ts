import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';
import type { CanvasProps } from '../canvas';
import { watchLongPress } from './longPress';

export function useGestures(
  map: LibreMap,
  { size, onRest, onTap, onLongPress }: CanvasProps,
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
  const tapped = useEffectEvent(onTap);

  useEffect(() => {
    const watching = new AbortController();
    watchLongPress(map.getCanvas(), (point) => held(point), watching.signal);
    const subscriptions = [
      map.on('movestart', ({ originalEvent }) => originalEvent && moved()),
      map.on('wheel', () => moved()),
      map.on('moveend', () => rested()),
      map.on('click', ({ lngLat }) => tapped(lngLat)),
      // Tiles fail whenever the network does, and the screen says that itself.
      map.on('error', (event) => 'tile' in event || console.error(event.error)),
    ];
    return () => {
      watching.abort();
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [map]);
}
