import type { Bounds } from '@bjnav/core/geo';
import { MIN_TILE_ZOOM, type TileAddress, type TileBundle, type TileLayer, worldX, worldY } from '@bjnav/core/tiles';
import type { MapPack } from '../pack';

const MUNICIPALITY: Bounds = { south: 39.42, west: 115.4, north: 41.08, east: 117.53 };
const SIXTH_RING: Bounds = { south: 39.68, west: 116.07, north: 40.19, east: 116.73 };
const FIFTH_RING: Bounds = { south: 39.75, west: 116.19, north: 40.03, east: 116.56 };

const PLANS: [area: Bounds, minZoom: number, maxZoom: number][][] = [
  [
    [MUNICIPALITY, MIN_TILE_ZOOM, 14],
    [SIXTH_RING, 15, 16],
  ],
  [
    [MUNICIPALITY, MIN_TILE_ZOOM, 14],
    [SIXTH_RING, 15, 15],
    [FIFTH_RING, 16, 16],
  ],
  [
    [MUNICIPALITY, MIN_TILE_ZOOM, 13],
    [SIXTH_RING, 14, 15],
  ],
];

const sharedPart = (a: Bounds, b: Bounds): Bounds => ({
  south: Math.max(a.south, b.south),
  west: Math.max(a.west, b.west),
  north: Math.min(a.north, b.north),
  east: Math.min(a.east, b.east),
});

/** The bundles that a phone could carry, from the richest down. Map libraries need each layer to have no gaps. */
export const bundlePlans = ({ info: { id, date, sample }, basemap }: MapPack): TileBundle[] =>
  PLANS.map((plan) => ({
    map: { id, date, sample },
    layers: plan
      .map(([area, minZoom, maxZoom]) => ({ bounds: sharedPart(basemap.bounds, area), minZoom, maxZoom }))
      .filter(({ bounds: { south, west, north, east } }) => south <= north && west <= east),
  }));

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
