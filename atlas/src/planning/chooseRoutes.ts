import type { Period } from '@bjnav/core/rules';
import { CLOSED } from '../routing';
import { bestFirst, type Candidate, judgeCourse } from './candidate';
import { barriersInForce } from './closeSearchJudge';
import type { Journey } from './journey';
import { liesIn } from './mappedZones';
import type { Occasion } from './occasion';

const SLOWEST_ALTERNATIVE = 1.4;

/** The least restricted way may be far longer than the direct one, which the driver should then see beside it. */
function directInstead(journey: Journey, occasion: Occasion, best: Candidate): Candidate | null {
  if (best.judgement.verdict !== 'restricted') return null;
  const stance = new Map([...best.stance].filter(([, weight]) => weight === CLOSED));
  const course = journey.best(stance);
  const direct = course && judgeCourse(journey, course, stance, occasion);
  return direct?.standing === best.standing && SLOWEST_ALTERNATIVE * direct.durationS < best.durationS ? direct : null;
}

/** The best route and up to two others that are as lawful, in the order to offer them. */
export function chooseRoutes(journey: Journey, occasion: Occasion, best: Candidate): Candidate[] {
  const { departMs } = occasion;
  const latestMs = departMs + 1000 * SLOWEST_ALTERNATIVE * best.durationS;
  // The best route may keep out of a ban by luck. The others are made to.
  const stance = new Map(best.stance);
  const onTheWay = ({ fromMs, toMs }: Period): boolean => fromMs < latestMs && toMs > departMs;
  for (const barrier of barriersInForce(journey, occasion, onTheWay)) {
    if (!best.course.stretches.some((stretch) => liesIn(stretch, barrier))) stance.set(barrier, CLOSED);
  }

  const chosen = [best];
  journey.offerAlternatives(stance, (course) => {
    const other = judgeCourse(journey, course, stance, occasion);
    const slowness = Math.max(other.durationS / best.durationS, other.weightedS / best.weightedS);
    const acceptable = other.standing <= best.standing && slowness <= SLOWEST_ALTERNATIVE;
    if (acceptable) chosen.push(other);
    return acceptable;
  });
  const offered = chosen.sort(bestFirst).filter(({ standing }) => standing === chosen[0].standing);
  const direct = directInstead(journey, occasion, offered[0]);
  // Nobody wants a second long way round that is restricted too.
  return direct ? [offered[0], direct].sort(bestFirst) : offered;
}
