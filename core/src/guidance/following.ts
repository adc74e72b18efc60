// A believed fix while the car is on the route: it moves the car along, or shows that the car has left or arrived.
import { hasReachedEnd, isOnPinsGrounds, isParkedAtPin } from './arrival';
import type { Course } from './course';
import { accuracyOf } from './fix';
import { type Match, matchesNear, OFF_ROUTE_M, reachableMatch, REVERSED_SKEW } from './matching';
import { roadBeside } from './parallelRoads';
import { hasLasted, timeSigns } from './signs';
import type { Guidance, GuidanceStep, OffRouteCause } from './state';
import type { Motion } from './track';

/** A standing car's position wanders by this much, which is not progress. */
export const DRIFT_M = 30;

const MISTAKE_M = 100;
const ALONG_SKEW = 20;
const ON_ROAD_M = 20;
const BACKTRACK_M = 25;
const CAUSES: readonly OffRouteCause[] = ['away', 'wrongWay', 'beside', 'elsewhere'];

/** Progress goes back only to undo a mistake that is too large to be noise. */
function progressTo(confirmedM: number, { alongM }: Match, { standing }: Motion): number {
  const gainM = alongM - confirmedM;
  return gainM > (standing ? DRIFT_M : 0) || gainM < -MISTAKE_M ? alongM : confirmedM;
}

/** A heading worked out from wandering positions can point backwards, so it needs more ground lost to count. */
const backtrackNeededM = ({ fix }: Motion): number =>
  fix.heading === null ? OFF_ROUTE_M + 2 * accuracyOf(fix) : BACKTRACK_M;

/** Whether the car is driving along a part of the route other than the one that it can have reached. */
function isOnAnotherPass(matches: readonly Match[], match: Match | null, { fix }: Motion): boolean {
  const nearerM = Math.min(ON_ROAD_M, (match?.gapM ?? Infinity) - ON_ROAD_M - accuracyOf(fix));
  return matches.some(({ gapM, skew }) => gapM <= nearerM && Math.min(skew, 180 - skew) <= ALONG_SKEW);
}

/** With no reported heading, a car that creeps round a hairpin seems at first to be backing down the way it came. */
function placeOnRoute(matches: readonly Match[], motion: Motion, state: Guidance, movedM: number): Match | null {
  const match = reachableMatch(matches, motion, state.anchorM, movedM);
  if (!match || match.skew < REVERSED_SKEW || motion.fix.heading !== null) return match;
  const onward = matches.filter(({ alongM, skew }) => alongM > state.confirmedM && skew <= 180 - REVERSED_SKEW);
  return reachableMatch(onward, motion, state.confirmedM, Math.max(0, state.confirmedM - match.alongM)) ?? match;
}

export function follow(course: Course, state: Guidance, motion: Motion): GuidanceStep {
  const { atMs } = motion.fix;
  const matches = matchesNear(course, motion);
  const adriftM = state.adriftM + motion.movedM;
  const match = placeOnRoute(matches, motion, state, adriftM);
  const reversed = match !== null && match.skew >= REVERSED_SKEW;
  const road = match && match.alongM >= state.vouchedToM ? roadBeside(course, match, motion.fix) : null;
  const confirmedM = match && !reversed ? progressTo(state.confirmedM, match, motion) : state.confirmedM;
  const seen = {
    away: matches.length === 0,
    elsewhere: isOnAnotherPass(matches, match, motion),
    wrongWay: reversed,
    beside: road !== null && !motion.standing,
    atPin: isParkedAtPin(course, motion),
  };
  const since = timeSigns(state.since, seen, atMs);
  const anchor = match ? { anchorM: match.alongM, adriftM: 0 } : { adriftM: adriftM + motion.unseenM };
  const moved = { ...state, ...anchor, match, since, confirmedM, traveledM: confirmedM };

  const backtracked = confirmedM - moved.anchorM >= backtrackNeededM(motion);
  const cause = CAUSES.find((sign) => hasLasted(since, sign, atMs) && (sign !== 'wrongWay' || backtracked));
  const arrived =
    hasReachedEnd(course, confirmedM, motion) ||
    hasLasted(since, 'atPin', atMs) ||
    (cause === 'away' && isOnPinsGrounds(course, motion));
  if (arrived) return { state: { ...moved, phase: 'arrived' }, events: [] };
  if (!cause) return { state: moved, events: [] };
  return {
    state: { ...moved, phase: 'offRoute', match: null, since: {} },
    events: [{ type: 'offRoute', cause, ...(road && { road }) }],
  };
}
