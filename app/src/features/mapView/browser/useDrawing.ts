import type { GeoJSONSource, Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useColors } from '@/theme';
import type { CanvasProps } from '../canvas';
import { type Figure, overlayData, OVERLAYS, sameFigures } from '../mapLibre/overlays';
import { baseStyle } from '../mapLibre/style';

/** Keeps the tiles, zones and lines in step with the scene, sending only the overlays that changed. */
export function useDrawing(map: LibreMap, { scene, tiles }: CanvasProps): void {
  const colors = useColors();
  const sent = useRef(new WeakMap<GeoJSONSource, Figure[]>());

  const sendChanges = useEffectEvent(() => {
    for (const overlay of OVERLAYS) {
      const source = map.getSource<GeoJSONSource>(overlay.id);
      const figures = overlay.figuresIn(scene);
      if (!source || sameFigures(sent.current.get(source) ?? [], figures)) continue;
      sent.current.set(source, figures);
      void source.setData(overlayData(overlay, figures));
    }
  });
  useEffect(() => sendChanges(), [scene.lines, scene.zones]);

  useEffect(() => {
    const style = baseStyle(tiles, colors);
    for (const overlay of OVERLAYS) {
      style.sources[overlay.id] = { type: 'geojson', data: overlayData(overlay, []) };
      style.layers.push(...overlay.layers(colors));
    }
    const loaded = map.on('style.load', () => sendChanges());
    map.setStyle(style, { diff: false });
    return () => loaded.unsubscribe();
  }, [map, tiles, colors]);

  useEffect(() => {
    // MapLibre does not ask again for a tile that failed.
    const refill = (): void => Object.keys(map.getStyle()?.sources ?? {}).forEach((id) => map.refreshTiles(id));
    window.addEventListener('online', refill);
    return () => window.removeEventListener('online', refill);
  }, [map]);
}
