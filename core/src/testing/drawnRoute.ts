import type { Maneuver, ManeuverType, Route } from '../api';
import {
  bearing,
  CENTRAL_BEIJING,
  type LatLng,
  type MeasuredLine,
  measureLine,
  moveBy,
  toLatLng,
  turnAngle,
  type Vertex,
} from '../geo';
import { beijingIso, DAY_MS, startOfDay } from '../time';

export const DEPART_MS = Date.parse('2027-01-06T10:00:00+08:00');
export const PLANNED_SPEED = 10;

const ACTIONS = {
  depart: '出发',
  straight: '直行',
  left: '左转',
  right: '右转',
  arrive: '到达目的地',
} satisfies Partial<Record<ManeuverType, string>>;

/** A place by its metres east and north of the centre of Beijing. */
export const at = (east: number, north: number): LatLng => ({
  lat: moveBy(CENTRAL_BEIJING, 0, north).lat,
  lng: moveBy(CENTRAL_BEIJING, 90, east).lng,
});

/** Reads a drawing such as `0,0 0,500 300,500`, whose corners are as `at` takes them. */
export function drawnLine(drawing: string): MeasuredLine {
  const corners = drawing.split(' ').map((pair) => pair.split(',').map(Number));
  return measureLine(corners.map(([east, north]): Vertex => [at(east, north).lat, at(east, north).lng]));
}

function actionAt(corners: readonly LatLng[], index: number): keyof typeof ACTIONS {
  if (index === 0) return 'depart';
  if (index === corners.length - 1) return 'arrive';
  const angle = turnAngle(bearing(corners[index - 1], corners[index]), bearing(corners[index], corners[index + 1]));
  if (Math.abs(angle) < 10) return 'straight';
  return angle < 0 ? 'left' : 'right';
}

/** A clear route along a drawing with a maneuver at each corner, for tests and benchmarks. */
export function drawnRoute(drawing: string, changes: Partial<Route> = {}): Route {
  const { vertices, alongM, lengthM } = drawnLine(drawing);
  const corners = vertices.map(toLatLng);
  const maneuvers = corners.map((corner, index): Maneuver => {
    const type = actionAt(corners, index);
    const road = type === 'arrive' ? null : `${index}号路`;
    const spoken = ACTIONS[type] + (road ? `，进入${road}` : '');
    return {
      ...corner,
      index,
      type,
      road,
      spoken,
      spokenShort: ACTIONS[type],
      instruction: spoken,
      distanceFromStartM: alongM[index],
    };
  });
  return {
    id: drawing,
    start: { ...corners[0], label: '起点' },
    end: { ...corners[corners.length - 1], label: '终点' },
    vehicleId: null,
    polyline: [...vertices],
    distanceM: lengthM,
    durationS: lengthM / PLANNED_SPEED,
    maneuvers,
    restrictionIds: [],
    verdict: 'clear',
    violations: [],
    caveats: [],
    doubts: [],
    closeCall: null,
    simulation: null,
    beyondMap: { startM: 0, endM: 0 },
    via: [],
    departAt: beijingIso(DEPART_MS),
    timesS: Array.from(alongM, (metres) => metres / PLANNED_SPEED),
    stretches: [],
    schedule: { fromMs: startOfDay(DEPART_MS), toMs: startOfDay(DEPART_MS) + DAY_MS, closures: [] },
    tunnels: [],
    parallels: [],
    points: [],
    map: { id: 'drawn', date: null, sample: false },
    ...changes,
  };
}
