import { interpolate, METRES_PER_LAT, type Vertex } from '@bjnav/core/geo';
import type { AVENUES } from '@bjnav/core/rules';
import type { Segment } from '../import/segments';
import { LineIndex } from './lineIndex';

export type Avenue = (typeof AVENUES)[number];

/** Each runs from just inside the 2nd Ring to the bridge that the notice names: 国贸桥 and 新兴桥. */
export const AVENUE_SPANS: Record<Avenue, { names: string[]; west: number; east: number }> = {
  'avenue.jianguomenwai': { names: ['建国门外大街'], west: 116.428, east: 116.455 },
  'avenue.fuxing': { names: ['复兴门外大街', '复兴路'], west: 116.304, east: 116.352 },
};

/** From the middle of an avenue to beyond its service roads. */
export const AVENUE_HALF_WIDTH_M = 40;

// Other towns have a 复兴路 too.
const [SOUTH, NORTH] = [39.904, 39.91];
const SECTIONS = 40;

/** The avenue's middle line, carried across its unnamed and bridge pieces. Null when under half of it is named. */
export function traceAvenue(segments: readonly Segment[], avenue: Avenue): Vertex[] | null {
  const { names, west, east } = AVENUE_SPANS[avenue];
  const named = segments.filter(({ road }) => names.includes(road.name));
  if (named.length === 0) return null;
  const carriageways = new LineIndex(named.map(({ shape }) => shape));

  const lngs = Array.from({ length: SECTIONS + 1 }, (_, i) => west + ((east - west) * i) / SECTIONS);
  const middles = lngs.flatMap((lng) => {
    const shares = carriageways.crossings([SOUTH, lng], [NORTH, lng]);
    return shares.length
      ? { lng, lat: SOUTH + ((NORTH - SOUTH) * (Math.min(...shares) + Math.max(...shares))) / 2 }
      : [];
  });
  if (middles.length < SECTIONS / 2) return null;
  const [knownLngs, knownLats] = [middles.map(({ lng }) => lng), middles.map(({ lat }) => lat)];
  return lngs.map((lng) => [interpolate(knownLngs, knownLats, lng), lng]);
}

/** An outline round the avenue, with room to spare at its sides and none at its ends. */
export function corridorOf(middle: readonly Vertex[]): Vertex[] {
  const side = (sign: number): Vertex[] =>
    middle.map(([lat, lng]) => [lat + (sign * 1.5 * AVENUE_HALF_WIDTH_M) / METRES_PER_LAT, lng]);
  const north = side(1);
  return [...north, ...side(-1).reverse(), north[0]];
}
