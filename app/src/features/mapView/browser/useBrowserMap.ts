import { Map as LibreMap, setWorkerUrl } from 'maplibre-gl';
import { type RefCallback, useCallback, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from '../viewport';

// scripts/build/web.ts puts it there.
setWorkerUrl('/maplibre-gl-worker.mjs');

function openMap(container: HTMLElement, { center, zoom, heading }: Viewport): LibreMap {
  const map = new LibreMap({
    container,
    center,
    zoom,
    bearing: heading,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    renderWorldCopies: false,
    // The tiles' labels turn with the map, so only following turns it.
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

/** Opens a map in the element given to `attach`. It fails in a browser without WebGL. */
export function useBrowserMap(viewport: Viewport): [map: LibreMap | 'failed' | null, attach: RefCallback<HTMLElement>] {
  const [opening] = useState(viewport);
  const [map, setMap] = useState<LibreMap | 'failed' | null>(null);
  const attach = useCallback(
    (container: HTMLElement) => {
      try {
        const opened = openMap(container, opening);
        setMap(opened);
        return () => opened.remove();
      } catch {
        setMap('failed');
      }
    },
    [opening],
  );
  return [map, attach];
}
