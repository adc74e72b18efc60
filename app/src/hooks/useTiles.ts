import type { MapStamp } from '@bjnav/core/api';
import type { Bounds } from '@bjnav/core/geo';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_TEMPLATE } from '@bjnav/core/tiles';
import { useMemo } from 'react';
import { apiAddress } from '@/services/api/transport';
import { tileBundle } from '@/services/tileBundle';
import { useMapInfo } from './useMapInfo';

export interface TileSource {
  url: string;
  minZoom: number;
  maxZoom: number;
  bounds?: Bounds;
}

function sourcesFor(tilePath: string | undefined): TileSource[] {
  if (tileBundle) {
    const url = `${tileBundle.folderUrl}/${TILE_TEMPLATE}`;
    return tileBundle.layers.map((layer) => ({ ...layer, url }));
  }
  return tilePath ? [{ url: apiAddress(tilePath), minZoom: MIN_TILE_ZOOM, maxZoom: MAX_TILE_ZOOM }] : [];
}

/** The tile layers from the bottom up, and the maps in use: the one routed on and, on a phone, the one drawn. */
export function useTiles(): { sources: TileSource[]; maps: MapStamp[] } {
  const served = useMapInfo();
  const tilePath = served?.tilePath;
  const sources = useMemo(() => sourcesFor(tilePath), [tilePath]);
  return { sources, maps: [served ?? [], tileBundle?.map ?? []].flat() };
}
