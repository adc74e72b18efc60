import type { Maneuver, RoutePoint } from '../api';
import { bearing, clamp, type LatLng, positionAt } from '../geo';
import type { Encounter } from '../rules';
import { type Course, nextManeuverIndex, plannedS, spanAt } from './course';
import { accuracyOf } from './fix';
import { distanceToStart } from './joining';
import { type Carriageway, otherRoad } from './parallelRoads';
import type { Guidance } from './state';
import type { Motion } from './track';
import { chainedAfter } from './turnPrompts';
import { pointsAhead } from './warnings';

const PREVIEW_M = 1000;
const SNAP_M = 20;
const SNAP_SKEW = 100;
/** The marker points along a chord, so that it swings through a bend and does not twitch at each vertex. */
const CHORD_M = 12;

export interface Car extends LatLng {
  heading: number | null;
  speed: number;
}

/** What there is to show. It is plain data. */
export interface GuidanceView extends Pick<Guidance, 'phase' | 'signal' | 'atMs' | 'traveledM'> {
  car: Car | null;
  remainingM: number;
  remainingS: number;
  arrivalMs: number;
  /** 0 to 1. */
  progress: number;
  next: Maneuver;
  toNextM: number;
  /** The maneuver after the next, when it follows closely and both are coming up. */
  afterNext: Maneuver | null;
  /** How far the route's start is, while the car is on its way there. */
  toStartM: number | null;
  /** The road alongside, which the driver may say the car is really on. */
  roadBeside: Carriageway | null;
  point: RoutePoint | null;
  restrictions: readonly Encounter[];
  scheduleExpired: boolean;
}

function carOf({ line }: Course, { match, since, traveledM }: Guidance, { fix, heading, speed }: Motion): Car {
  const snapM = Math.max(SNAP_M, 1.5 * accuracyOf(fix));
  const onLine = match && match.gapM <= snapM && match.skew <= SNAP_SKEW && since.beside === undefined;
  if (!onLine) return { lat: fix.lat, lng: fix.lng, heading, speed };
  const chord = bearing(positionAt(line, traveledM - CHORD_M), positionAt(line, traveledM + CHORD_M));
  return { ...positionAt(line, traveledM), heading: chord, speed };
}

export function viewGuidance(course: Course, state: Guidance): GuidanceView {
  const { maneuvers, distanceM, parallels } = course.route;
  const {
    phase,
    signal,
    atMs,
    outlook,
    track: { motion },
  } = state;
  const traveledM = phase === 'arrived' ? distanceM : state.traveledM;
  const index = nextManeuverIndex(course, traveledM);
  const toNextM = Math.max(0, maneuvers[index].distanceFromStartM - traveledM);
  const remainingS = plannedS(course, distanceM) - plannedS(course, traveledM);
  const parallel = phase === 'following' ? spanAt(parallels, traveledM) : null;
  return {
    phase,
    signal,
    atMs,
    car: motion && carOf(course, state, motion),
    traveledM,
    remainingM: distanceM - traveledM,
    remainingS,
    arrivalMs: atMs + 1000 * remainingS,
    progress: clamp(traveledM / (distanceM || 1), 0, 1),
    next: maneuvers[index],
    toNextM,
    afterNext: toNextM <= PREVIEW_M ? (chainedAfter(maneuvers, index).at(0) ?? null) : null,
    toStartM: phase === 'approaching' && motion ? distanceToStart(course, motion) : null,
    roadBeside: parallel && otherRoad(parallel),
    point: phase === 'following' ? (pointsAhead(course, state).at(0) ?? null) : null,
    restrictions: outlook.ahead,
    scheduleExpired: outlook.expired,
  };
}
