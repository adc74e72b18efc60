import { type LatLng, metresPerLng } from '@bjnav/core/geo';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_POINTS } from '@bjnav/core/tiles';

export interface Size {
  width: number;
  height: number;
}

/** What a map is showing. `center` is at the middle of the whole view. */
export interface Viewport {
  center: LatLng;
  zoom: number;
  heading: number;
}

/** MapLibre's zooms, which the scene uses, are one less than those of the tiles and of Google's map. */
export const ZOOM_OFFSET = 1;
export const MIN_ZOOM = MIN_TILE_ZOOM - ZOOM_OFFSET;
export const MAX_ZOOM = MAX_TILE_ZOOM - ZOOM_OFFSET;

/** The width of the world in points. */
export const worldPoints = (zoom: number): number => TILE_POINTS * 2 ** (zoom + ZOOM_OFFSET);

export const metresPerPoint = (lat: number, zoom: number): number => (360 * metresPerLng(lat)) / worldPoints(zoom);
