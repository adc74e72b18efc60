import type { Bounds } from '@bjnav/core/geo';
import { MIN_TILE_ZOOM, type TileAddress, type TileBundle, type TileLayer, worldX, worldY } from '@bjnav/core/tiles';
import type { MapPack } from '../pack';

const COARSE_ZOOM = 14;
const DETAILED_ZOOM = 16;

/** An extract may reach far beyond these, and the bundle's size must not. */
const MUNICIPALITY: Bounds = { south: 39.42, west: 115.4, north: 41.08, east: 117.53 };
/** The 6th Ring with its interchanges. */
const CITY: Bounds = { south: 39.68, west: 116.07, north: 40.19, east: 116.73 };

const sharedPart = (a: Bounds, b: Bounds): Bounds => ({
  south: Math.max(a.south, b.south),
  west: Math.max(a.west, b.west),
  north: Math.min(a.north, b.north),
  east: Math.min(a.east, b.east),
});

export function planBundle({ info: { id, date, sample }, basemap: { bounds } }: MapPack): TileBundle {
  const layers = [
    { bounds: sharedPart(bounds, MUNICIPALITY), minZoom: MIN_TILE_ZOOM, maxZoom: COARSE_ZOOM },
    { bounds: sharedPart(bounds, CITY), minZoom: COARSE_ZOOM + 1, maxZoom: DETAILED_ZOOM },
  ];
  return {
    map: { id, date, sample },
    layers: layers.filter(({ bounds: { south, west, north, east } }) => south <= north && west <= east),
  };
}

export function* tilesOf({ bounds, minZoom, maxZoom }: TileLayer): Generator<TileAddress> {
  for (let z = minZoom; z <= maxZoom; z++) {
    const [left, right, top, bottom] = [
      worldX(bounds.west),
      worldX(bounds.east),
      worldY(bounds.north),
      worldY(bounds.south),
    ].map((share) => Math.floor(share * 2 ** z));
    for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) yield { z, x, y };
  }
}
