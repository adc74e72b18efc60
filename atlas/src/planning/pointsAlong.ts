import { POINT_REACH_M, type RestrictionPoint, type RoutePoint } from '@bjnav/core/api';
import { bearing, boundsOf, type MeasuredLine, project, type Projection, toLatLng, turnAngle } from '@bjnav/core/geo';
import { isPointActive, passingMs, pointBinds } from '@bjnav/core/rules';
import { beijingIso } from '@bjnav/core/time';
import Flatbush from 'flatbush';
import { covering, eastM, northM } from '../routing';
import type { Candidate } from './candidate';
import type { Occasion } from './occasion';

const FACING_DEGREES = 60;
const STEPS_PER_BOX = 12;

export interface PointIndex {
  points: readonly RestrictionPoint[];
  tree: Flatbush | null;
}

export function indexPoints(points: readonly RestrictionPoint[]): PointIndex {
  if (points.length === 0) return { points, tree: null };
  const tree = new Flatbush(points.length, 16, Float32Array);
  for (const { lat, lng } of points) tree.add(eastM(lng), northM(lat));
  tree.finish();
  return { points, tree };
}

interface Pass extends Projection {
  facesCar: boolean;
}

/** For each point, every step of the line that comes within reach of it. */
function findPasses(line: MeasuredLine, { points, tree }: PointIndex): Map<RestrictionPoint, Pass[]> {
  const { vertices, alongM } = line;
  const passes = new Map<RestrictionPoint, Pass[]>();
  const margin = covering(POINT_REACH_M);
  for (let first = 0; tree && first + 1 < vertices.length; first += STEPS_PER_BOX) {
    const piece = vertices.slice(first, first + STEPS_PER_BOX + 1);
    const { west, south, east, north } = boundsOf(piece);
    const near = tree.search(
      eastM(west) - margin,
      northM(south) - margin,
      eastM(east) + margin,
      northM(north) + margin,
    );
    for (const point of near.map((id) => points[id])) {
      for (let step = first; step < first + piece.length - 1; step++) {
        const nearest = project(line, point, alongM[step], alongM[step]);
        if (nearest.gapM > POINT_REACH_M) continue;
        const heading = bearing(toLatLng(vertices[step]), toLatLng(vertices[step + 1]));
        const facesCar = point.direction === null || Math.abs(turnAngle(heading, point.direction)) <= FACING_DEGREES;
        passes.set(point, [...(passes.get(point) ?? []), { ...nearest, facesCar }]);
      }
    }
  }
  return passes;
}

/** A lawful ramp may pass a zone's entry within reach and never take it. */
const entersZoneNear = ({ stretches }: Candidate['course'], zoneId: string, alongM: number): boolean =>
  stretches.some(
    (stretch) =>
      stretch.zoneId === zoneId && stretch.fromM - POINT_REACH_M <= alongM && alongM <= stretch.toM + POINT_REACH_M,
  );

const concern = ({ binds, facesCar }: RoutePoint): number => 2 * Number(binds) + Number(facesCar);

/**
 * The points that are within reach and active when the car passes, in driving order. A point that is passed twice is
 * listed at the pass that concerns the car most, and the points made from one rule are listed as one.
 */
export function pointsAlong(
  line: MeasuredLine,
  { course, timeline }: Candidate,
  index: PointIndex,
  { rulebook, vehicle }: Occasion,
): RoutePoint[] {
  const listed = new Map<RestrictionPoint | string, RoutePoint>();
  for (const [point, passes] of findPasses(line, index)) {
    const zoneId = rulebook.rules.find(({ id }) => id === point.ruleId)?.zone;
    for (const { alongM, gapM, facesCar } of passes.sort((a, b) => a.gapM - b.gapM)) {
      const atMs = passingMs(timeline, alongM);
      if (!isPointActive(rulebook.calendar, point, atMs)) continue;
      const applies = zoneId === undefined || entersZoneNear(course, zoneId, alongM);
      const binds = applies && vehicle !== null && pointBinds(rulebook, point, vehicle, atMs);
      const found = {
        point,
        alongM: Math.round(alongM),
        gapM: Math.round(gapM),
        passAt: beijingIso(atMs),
        facesCar,
        binds,
      };
      const rival = listed.get(point.ruleId ?? point);
      if (!rival || concern(found) > concern(rival)) listed.set(point.ruleId ?? point, found);
    }
  }
  return [...listed.values()].sort((a, b) => a.alongM - b.alongM);
}
