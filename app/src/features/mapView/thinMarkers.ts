import { worldX, worldY } from '@bjnav/core/tiles';
import { sizes } from '@/theme';
import type { SceneMarker } from './scene';
import { MAX_ZOOM, type Size, type Viewport, worldPoints } from './viewport';

const STREET_ZOOM = 15;
const NEIGHBOURS = [0, -1, 1];
/** Markers just off the screen are kept, so that a short pan shows them at once. */
const MARGIN = 2 * sizes.target;
const [QUIET, STRONG, ALWAYS] = [0, 1, 2];
export const CAR_IMPORTANCE = ALWAYS + 1;

export const isTripEnd = ({ kind }: SceneMarker): boolean => kind === 'start' || kind === 'end';

export function importanceOf(marker: SceneMarker): number {
  if (marker.emphasis === 'selected' || marker.kind === 'station' || isTripEnd(marker)) return ALWAYS;
  return marker.emphasis === 'strong' ? STRONG : QUIET;
}

/**
 * Leaves each marker room for a thumb, until the closest zooms show them all. A marker that binds the car is never
 * hidden by one that does not. The choice ignores where the map is, so markers hold still as it pans.
 * The most important comes last.
 */
export function thinMarkers(markers: readonly SceneMarker[], zoom: number): SceneMarker[] {
  const cellsAcross = worldPoints(zoom) / (sizes.tightTarget * (zoom < STREET_ZOOM ? 1.4 : 1));
  const taken = new Map<number, [x: number, y: number][]>();
  const cellAt = (x: number, y: number): number => Math.floor(x) * Math.ceil(cellsAcross) + Math.floor(y);

  return [...markers]
    .sort((a, b) => importanceOf(b) - importanceOf(a))
    .filter((marker) => {
      const [x, y] = [worldX(marker.lng) * cellsAcross, worldY(marker.lat) * cellsAcross];
      const crowded = NEIGHBOURS.some((dx) =>
        NEIGHBOURS.some((dy) =>
          taken.get(cellAt(x + dx, y + dy))?.some((other) => Math.hypot(other[0] - x, other[1] - y) < 1),
        ),
      );
      if (crowded && zoom <= MAX_ZOOM - 1 && importanceOf(marker) !== ALWAYS) return false;
      taken.set(cellAt(x, y), [...(taken.get(cellAt(x, y)) ?? []), [x, y]]);
      return true;
    })
    .reverse();
}

export function markersInView(
  markers: readonly SceneMarker[],
  { center, zoom, heading }: Viewport,
  size: Size,
): SceneMarker[] {
  const [sin, cos] = [Math.sin, Math.cos].map((part) => part((heading * Math.PI) / 180) * worldPoints(zoom));
  return markers.filter((marker) => {
    const [x, y] = [worldX(marker.lng) - worldX(center.lng), worldY(marker.lat) - worldY(center.lat)];
    const inView =
      Math.abs(x * cos + y * sin) < size.width / 2 + MARGIN && Math.abs(y * cos - x * sin) < size.height / 2 + MARGIN;
    return inView || importanceOf(marker) === ALWAYS;
  });
}
