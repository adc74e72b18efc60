import type { MapStamp } from '../api';
import type { Bounds } from '../geo';

/** A tile is drawn at twice the size that it is shown at, so that it is sharp on a phone. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

/** From the whole municipality in one tile down to a junction. */
export const MIN_TILE_ZOOM = 7;
export const MAX_TILE_ZOOM = 18;

export const TILE_TEMPLATE = '{z}/{x}/{y}.webp';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const tileFile = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}.webp`;

/** Web Mercator, from 0 at the world's west edge to 1 at its east edge. */
export const worldX = (lng: number): number => lng / 360 + 0.5;

/** Web Mercator, from 0 at the world's north edge to 1 at its south edge. */
export const worldY = (lat: number): number => 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);

/** Every tile that touches `bounds`, at every zoom in the range. */
export interface TileLayer {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** The manifest of the tiles that a phone build carries. */
export interface TileBundle {
  map: MapStamp;
  /** The coarse layer first. Each is drawn over the one before. */
  layers: TileLayer[];
}
