import { CENTRAL_BEIJING, clamp, METRES_PER_LAT, metresPerLng, type Vertex } from '@bjnav/core/geo';
import { MAX_TILE_ZOOM, TILE_POINTS } from '@bjnav/core/tiles';
import { cleanNames } from '../import/names';
import { railwayStationName } from '../import/stationTags';
import type { MapFeature } from '../pack';
import type { Name, Shape } from './basemap';
import { areaKind, boundaryKind, isUnseen, labelKind, lineKind, type Match } from './featureKinds';
import { shortPieces } from './shortPieces';
import type { ShapeKind } from './shapeStyles';

const SMALLEST_DRAWN_POINTS = 3;
const SMALLEST_NAMED_POINTS = 28;
const SLEEPERS: Match<ShapeKind> = { kind: 'sleepers', minZoom: 16 };

/** In square degrees, and negative for an anticlockwise loop. */
function signedArea(loop: Vertex[]): number {
  let twice = 0;
  for (let i = 1; i < loop.length; i++) twice += (loop[i][1] - loop[i - 1][1]) * (loop[i][0] + loop[i - 1][0]);
  return twice / 2;
}

/** Holes wind against outlines, so that many areas can be filled as one path. */
const wound = (loops: Vertex[][], sign: 1 | -1): Vertex[][] =>
  loops.map((loop) => (signedArea(loop) * sign < 0 ? loop.toReversed() : loop));

/** The first zoom at which the loops cover as much as a square of this many points a side. */
function zoomToFill(loops: Vertex[][], points: number): number {
  const eastScale = metresPerLng(loops[0][0][0]);
  const squareDegrees = loops.reduce((sum, loop) => sum + Math.abs(signedArea(loop)), 0);
  const sideM = Math.sqrt(squareDegrees * eastScale * METRES_PER_LAT);
  return Math.ceil(Math.log2((points * 360 * eastScale) / (sideM * TILE_POINTS)));
}

/** The middle of the widest stretch across the area's waist, which is inside it whatever its shape. */
function middleOf(loops: Vertex[][]): Vertex {
  const longest = loops.reduce((best, loop) => (loop.length > best.length ? loop : best));
  const lats = longest.map(([lat]) => lat).sort((a, b) => a - b);
  const lat = (lats[0] + lats[lats.length - 1]) / 2;
  const crossings: number[] = [];
  for (const loop of loops) {
    for (let i = 1; i < loop.length; i++) {
      const [[latA, lngA], [latB, lngB]] = [loop[i - 1], loop[i]];
      if (latA > lat !== latB > lat) crossings.push(lngA + ((lat - latA) / (latB - latA)) * (lngB - lngA));
    }
  }
  crossings.sort((a, b) => a - b);
  let [west, east] = [longest[0][1], longest[0][1]];
  for (let i = 1; i < crossings.length; i += 2) {
    if (crossings[i] - crossings[i - 1] > east - west) [west, east] = [crossings[i - 1], crossings[i]];
  }
  return [lat, (west + east) / 2];
}

const shapeOf = ({ kind, minZoom, maxZoom = MAX_TILE_ZOOM }: Match<ShapeKind>, parts: Vertex[][]): Shape => ({
  kind,
  minZoom,
  maxZoom,
  parts,
  level: 0,
  oneWay: false,
});

const linesOf = (match: Match<ShapeKind> | undefined, lines: Vertex[][]): Shape[] =>
  match ? lines.flatMap(shortPieces).map((piece) => shapeOf(match, [piece])) : [];

export function featureShapes({ tags, geometry }: MapFeature): Shape[] {
  if (geometry.kind === 'point') return [];
  if (geometry.kind === 'line') {
    if (isUnseen(tags)) return [];
    const match = lineKind(tags);
    if (match?.kind !== 'rail') return linesOf(match, [geometry.line]);
    const layers = tags.service ? [{ ...match, minZoom: 15 }] : [match, SLEEPERS];
    return layers.flatMap((layer) => linesOf(layer, [geometry.line]));
  }
  if (tags.boundary === 'administrative') return linesOf(boundaryKind(tags), geometry.outer);
  const match = areaKind(tags);
  if (!match) return [];
  const minZoom = clamp(zoomToFill(geometry.outer, SMALLEST_DRAWN_POINTS), match.minZoom, MAX_TILE_ZOOM);
  return [shapeOf({ ...match, minZoom }, [...wound(geometry.outer, 1), ...wound(geometry.inner, -1)])];
}

export function featureNames({ tags, geometry }: MapFeature): Name[] {
  const match = labelKind(tags);
  if (!match || (match.kind === 'river') !== (geometry.kind === 'line')) return [];
  const { kind, minZoom, maxZoom = MAX_TILE_ZOOM } = match;
  const { name } = cleanNames(tags);
  const text = kind === 'railStation' ? railwayStationName(name) : name;
  // OSM puts the city at its government's seat, out in Tongzhou.
  if (kind === 'city') return [{ kind, text, minZoom, maxZoom, parts: [[[CENTRAL_BEIJING.lat, CENTRAL_BEIJING.lng]]] }];
  if (geometry.kind !== 'area') {
    return [{ kind, text, minZoom, maxZoom, parts: [geometry.kind === 'line' ? geometry.line : [geometry.at]] }];
  }
  // A boundary's town has a node of its own, where the town really is.
  if (tags.boundary === 'administrative') return [];
  const largeEnoughAt = Math.min(minZoom, zoomToFill(geometry.outer, SMALLEST_NAMED_POINTS));
  return [{ kind, text, minZoom: largeEnoughAt, maxZoom, parts: [[middleOf([...geometry.outer, ...geometry.inner])]] }];
}
