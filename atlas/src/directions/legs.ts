import type { Bilingual } from '@bjnav/core/rules';
import type { Drive, Step } from './drive';
import { angleBetween } from './headings';
import { lookAhead, lookBack, throughRoadName } from './lookAround';
import { isFastRoad, isLink, isSideRoad } from './roadKinds';
import { STRAIGHT } from './turns';

// A link up to this long is a gap between carriageways. A longer one is a ramp, and is called one.
export const CONNECTOR_M = 150;
const BETWEEN_CARRIAGEWAYS_M = 300;
export const NAME_WITHIN_M = 300;
/** An expressway may run this far with no name, or only its bridges' names. */
export const EXPRESSWAY_NAME_WITHIN_M = 6000;

/** A step among its neighbours, with the roads that it is between. */
export interface Leg {
  step: Step;
  /** The edge on which the step before ended, and the one on which the next begins. */
  since: number;
  until: number;
  /** The first edge of the road that the step leads straight onto. Null when it leads onto a ramp. */
  landing: number | null;
  behind: Bilingual | null;
  onto: Bilingual | null;
}

function landingOf({ roads, edges, alongM }: Drive, { first, last, branch }: Step, until: number): number | null {
  let landing = last;
  while (landing < until && isLink(roads, edges[landing])) landing++;
  if (landing === until) return null;
  const [from, to] = [edges[first - 1], edges[landing]];
  const joinsRoadAlongside =
    branch === 'left' &&
    !isLink(roads, from) &&
    isFastRoad(roads, to) &&
    Math.abs(angleBetween(roads, from, to)) <= STRAIGHT;
  const longestM = isSideRoad(roads, to) || joinsRoadAlongside ? BETWEEN_CARRIAGEWAYS_M : CONNECTOR_M;
  return alongM[landing] - alongM[last] <= longestM ? landing : null;
}

export const legsOf = (drive: Drive, steps: readonly Step[]): Leg[] =>
  steps.map((step, i) => {
    const since = i > 0 ? steps[i - 1].last : 0;
    const until = steps[i + 1]?.first ?? drive.edges.length;
    const landing = landingOf(drive, step, until);
    const backM = isFastRoad(drive.roads, drive.edges[step.first - 1]) ? EXPRESSWAY_NAME_WITHIN_M : 0;
    return {
      step,
      since,
      until,
      landing,
      behind: lookBack(drive, throughRoadName, step.first, backM, since),
      onto: landing === null ? null : lookAhead(drive, throughRoadName, landing, NAME_WITHIN_M, until),
    };
  });
