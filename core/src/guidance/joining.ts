// A believed fix while the car is not on the route: before it first reaches it, or after it has left it.
import { distanceM, toLatLng } from '../geo';
import { isOnPinsGrounds } from './arrival';
import type { Course } from './course';
import { DRIFT_M } from './following';
import { likeliest, type Match, matchesNear, reachableMatch } from './matching';
import { roadBeside } from './parallelRoads';
import { hasLasted, timeSigns } from './signs';
import type { Guidance, GuidanceStep } from './state';
import type { Motion } from './track';

const JOIN_M = 30;
const JOIN_SKEW = 50;
const REJOIN_JUMP_WEIGHT = 0.01;
/** How far the car may have driven while its route was being planned. */
const HEAD_START_M = 300;
/** A car this much further from the start than it has been is not on its way there. */
const LEAVING_M = 300;
/** A start further off than this was typed by hand, and only the driver may give it up. */
const OWN_START_M = 500;

export const distanceToStart = ({ route }: Course, { fix }: Motion): number =>
  distanceM(fix, toLatLng(route.polyline[0]));

function joinedAt(state: Guidance, match: Match): Guidance {
  const traveledM = match.alongM < DRIFT_M ? 0 : match.alongM;
  const place = { match, anchorM: match.alongM, adriftM: 0, traveledM, confirmedM: traveledM };
  return { ...state, ...place, phase: 'following', since: {} };
}

/** Picks the route up wherever the car drives along it for a while. Crossing it, or one stray fix, is not enough. */
export function rejoin(course: Course, state: Guidance, motion: Motion): GuidanceStep {
  const { fix } = motion;
  const alongside = matchesNear(course, motion).filter(({ gapM, skew }) => gapM <= JOIN_M && skew <= JOIN_SKEW);
  const match = likeliest(alongside, fix, ({ alongM }) => REJOIN_JUMP_WEIGHT * Math.abs(alongM - state.confirmedM));
  const seen = {
    rejoining: match !== null && !roadBeside(course, match, fix),
    atPin: state.phase === 'offRoute' && isOnPinsGrounds(course, motion),
  };
  const since = timeSigns(state.since, seen, fix.atMs);
  if (match && hasLasted(since, 'rejoining', fix.atMs)) {
    return { state: joinedAt(state, match), events: state.phase === 'offRoute' ? [{ type: 'rejoined' }] : [] };
  }
  const phase = hasLasted(since, 'atPin', fix.atMs) ? 'arrived' : state.phase;
  return { state: { ...state, phase, since }, events: [] };
}

/** A car park or a start typed by hand is away from the line, and that alone is no reason for a new route. */
export function approach(course: Course, state: Guidance, motion: Motion): GuidanceStep {
  const awayM = distanceToStart(course, motion);
  // Nothing vouches for the very first fix, so it gets no head start.
  const headStartM = motion.intervalMs > 0 ? Math.min(awayM, HEAD_START_M) : 0;
  const match = reachableMatch(matchesNear(course, motion), motion, 0, headStartM);
  if (match) return { state: joinedAt(state, match), events: [] };

  const closestM = Math.min(state.closestM, awayM);
  const step = rejoin(course, { ...state, closestM }, motion);
  const leaving = (state.replanned || closestM <= OWN_START_M) && awayM >= closestM + LEAVING_M;
  if (!leaving || step.state.phase !== 'approaching' || step.state.since.rejoining !== undefined) return step;
  return { state: { ...step.state, phase: 'offRoute' }, events: [{ type: 'offRoute', cause: 'away' }] };
}
