// Arrows are plain lines, so that every map library can draw them. Their sizes are in points.
import {
  bearing,
  distanceM,
  type LatLng,
  type MeasuredLine,
  measureLine,
  moveBy,
  positionAt,
  sliceLine,
  type Vertex,
} from '@bjnav/core/geo';
import type { SceneLine, SceneTurn } from './scene';
import { metresPerPoint } from './viewport';

const CHEVRON = { length: 3, halfWidth: 2.8, leastGap: 56 };
const TURN = { before: 40, after: 44, length: 10, halfWidth: 6, leastZoom: 14 };

const pointMetres = ({ vertices: [[lat]] }: MeasuredLine, zoom: number): number => metresPerPoint(lat, zoom);

/** The left barb, the tip and the right barb of an arrowhead that ends at `tipM`. */
function head(line: MeasuredLine, tipM: number, lengthM: number, halfWidthM: number): Vertex[] {
  const [base, tip] = [positionAt(line, tipM - lengthM), positionAt(line, tipM)];
  const barb = (degrees: number): LatLng => moveBy(base, bearing(base, tip) + degrees, halfWidthM);
  return [barb(-90), tip, barb(90)].map(({ lat, lng }) => [lat, lng]);
}

/** Chevrons within `reachM` of `center`. They are counted from the end, so they hold still as the start is cut away. */
export function directionMarks(vertices: readonly Vertex[], zoom: number, center: LatLng, reachM: number): SceneLine[] {
  const line = measureLine(vertices);
  const [endLat] = vertices[vertices.length - 1];
  const gapM = CHEVRON.leastGap * metresPerPoint(endLat, Math.floor(zoom));
  const pointM = pointMetres(line, zoom);
  const marks: SceneLine[] = [];
  for (let count = 1; count * gapM < line.lengthM - gapM / 2; count++) {
    const tipM = line.lengthM - count * gapM;
    if (distanceM(positionAt(line, tipM), center) > reachM) continue;
    const chevron = head(line, tipM, CHEVRON.length * pointM, CHEVRON.halfWidth * pointM);
    marks.push({ id: `direction:${count}`, role: 'direction', vertices: chevron });
  }
  return marks;
}

/** One stroke along the route through the junction and round a head, which is small enough for the stroke to fill. */
export function turnArrow({ line, atM }: SceneTurn, zoom: number): SceneLine[] {
  if (zoom < TURN.leastZoom) return [];
  const pointM = pointMetres(line, zoom);
  const tipM = Math.min(atM + TURN.after * pointM, line.lengthM);
  const lengthM = TURN.length * pointM;
  const shaft = sliceLine(line, Math.max(0, atM - TURN.before * pointM), Math.max(0, tipM - lengthM));
  const vertices = [...shaft, ...head(line, tipM, lengthM, TURN.halfWidth * pointM), shaft[shaft.length - 1]];
  return [{ id: 'turn', role: 'turn', vertices }];
}
