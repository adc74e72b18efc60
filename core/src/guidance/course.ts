import type { Route } from '../api';
import { distanceM, interpolate, type MeasuredLine, measureLine, positionAt, project } from '../geo';
import { gridSteps, type StepGrid } from './stepGrid';

/** The part of a route that guidance reads. */
export type GuidedRoute = Pick<
  Route,
  | 'polyline'
  | 'distanceM'
  | 'timesS'
  | 'departAt'
  | 'maneuvers'
  | 'end'
  | 'doubts'
  | 'stretches'
  | 'schedule'
  | 'points'
  | 'tunnels'
  | 'parallels'
>;

/** A route made ready to drive: measured and indexed once, then only read. */
export interface Course {
  route: GuidedRoute;
  /** Measured in the route's own metres. */
  line: MeasuredLine;
  grid: StepGrid;
  /** The points to warn of, in driving order. */
  alerts: Route['points'];
}

const PIN_SEARCH_M = 5;
const EARTH_MODEL_SPREAD = 0.005;

/** Another earth model gives other metres, so ours are pinned to the route's at each maneuver. */
function measureAsRouted({ polyline, maneuvers, distanceM: routeM }: GuidedRoute): MeasuredLine {
  const line = measureLine(polyline);
  const ours = [0];
  const theirs = [0];
  for (const maneuver of maneuvers.slice(1, -1)) {
    const lastM = ours[ours.length - 1];
    const legM = maneuver.distanceFromStartM - theirs[theirs.length - 1];
    const guessM = lastM + legM;
    const spreadM = PIN_SEARCH_M + legM * EARTH_MODEL_SPREAD;
    const agrees = distanceM(positionAt(line, guessM), maneuver) < 1;
    const foundM = agrees ? guessM : project(line, maneuver, guessM - spreadM, guessM + spreadM).alongM;
    ours.push(Math.max(lastM, foundM));
    theirs.push(maneuver.distanceFromStartM);
  }
  ours.push(line.lengthM);
  theirs.push(routeM);
  return { vertices: polyline, alongM: line.alongM.map((m) => interpolate(ours, theirs, m)), lengthM: routeM };
}

export function prepareCourse(route: GuidedRoute): Course {
  const line = measureAsRouted(route);
  const alerts = route.points
    .filter(({ point, facesCar, binds }) => facesCar && (binds || point.kind === 'camera'))
    .sort((a, b) => a.alongM - b.alongM);
  return { route, line, grid: gridSteps(line), alerts };
}

/** Seconds from departure to a place on the route, as planned. */
export const plannedS = ({ line, route }: Course, metres: number): number =>
  interpolate(line.alongM, route.timesS, metres);

/** The index of the first item beyond a distance, or the length when there is none. Items are in driving order. */
export function firstBeyond<T>(items: readonly T[], metres: number, metresOf: (item: T) => number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (metresOf(items[middle]) > metres) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function nextManeuverIndex({ route: { maneuvers } }: Course, metres: number): number {
  const index = firstBeyond(maneuvers, metres, ({ distanceFromStartM }) => distanceFromStartM);
  // A turn may lie at the very start, and is still ahead of a car that has not moved.
  return metres === 0 ? 1 : Math.min(index, maneuvers.length - 1);
}

/** The span that holds a place, or that starts within `aheadM` of it. Spans are in order and do not overlap. */
export function spanAt<T extends Route['tunnels'][number]>(spans: readonly T[], metres: number, aheadM = 0): T | null {
  const span = spans.at(firstBeyond(spans, metres, ({ toM }) => toM));
  return span && span.fromM <= metres + aheadM ? span : null;
}
