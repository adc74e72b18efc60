import { CLOSED } from '../routing';
import { bestFirst, type Candidate, judgeCourse } from './candidate';
import { barriersInForce } from './closeSearchJudge';
import type { Journey } from './journey';
import { liesIn } from './mappedZones';
import type { Occasion } from './occasion';

const SLOWEST_ALTERNATIVE = 1.4;

/** The best route and up to two others that are as lawful, in the order to offer them. */
export function chooseRoutes(journey: Journey, occasion: Occasion, best: Candidate): Candidate[] {
  const { departMs } = occasion;
  const latestMs = departMs + 1000 * SLOWEST_ALTERNATIVE * best.durationS;
  // The best route may keep out of a ban by luck. The others are made to.
  const stance = new Map(best.stance);
  for (const barrier of barriersInForce(
    journey,
    occasion,
    ({ fromMs, toMs }) => fromMs < latestMs && toMs > departMs,
  )) {
    if (!best.course.stretches.some((stretch) => liesIn(stretch, barrier))) stance.set(barrier, CLOSED);
  }

  const chosen = [best];
  journey.offerAlternatives(stance, (course) => {
    const other = judgeCourse(journey, course, stance, occasion);
    const acceptable = other.standing <= best.standing && other.weightedS <= SLOWEST_ALTERNATIVE * best.weightedS;
    if (acceptable) chosen.push(other);
    return acceptable;
  });
  return chosen.sort(bestFirst).filter(({ standing }) => standing === chosen[0].standing);
}
