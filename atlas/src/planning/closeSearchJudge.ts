import type { Encounter, Period } from '@bjnav/core/rules';
import { CLOSED, RouteError } from '../routing';
import { BAN_WEIGHT, bestFirst, type Candidate, isWeighted, judgeCourse } from './candidate';
import type { Journey, Stance } from './journey';
import { type Barrier, liesIn } from './mappedZones';
import { isShunned, type Occasion } from './occasion';

/** Beyond this many barriers that an end does not need, their combinations are not all tried. */
const MOST_COMBINED = 6;

/** For a ban that starts or lifts on the way: the fastest route, one that leans away, and the least time in its zone. */
const RACING_WEIGHTS = [1, 2, 100];
/** A ban that lifts later than this many times the trip's length is one that holds throughout. */
const LONGEST_RACE = 2;

export interface Outcome {
  best: Candidate;
  /** What the best and the rejected routes ran into. */
  obstacles: Encounter[];
}

/** The barriers of the closures that routes keep out of, in any of whose periods `during` holds. */
export function barriersInForce(
  { zones }: Journey,
  occasion: Occasion,
  during: (period: Period) => boolean,
): Barrier[] {
  const closures = occasion.schedule.closures.filter(
    (closure) => isShunned(occasion, closure) && closure.periods.some(during),
  );
  return zones.barriers.filter((barrier) => closures.some(({ zoneId }) => zoneId === barrier.zoneId));
}

function subsetsBySize<T>(items: T[]): T[][] {
  const subsets = items
    .slice(0, MOST_COMBINED)
    .reduce<T[][]>((found, item) => [...found, ...found.map((subset) => [...subset, item])], [[]]);
  return [...subsets.sort((a, b) => a.length - b.length), items];
}

/** Stances that leave a way through while opening no barrier needlessly. An open one has its weight in `whenOpen`. */
function strictestStances(journey: Journey, whenOpen: Stance): Stance[] {
  const closable = [...whenOpen.keys()].filter((barrier) => !journey.hasEndIn(barrier));
  const passable: { open: Barrier[]; stance: Stance }[] = [];
  for (const open of subsetsBySize(closable)) {
    if (passable.some((fewer) => fewer.open.every((barrier) => open.includes(barrier)))) continue;
    const stance = new Map(whenOpen);
    for (const barrier of closable) if (!open.includes(barrier)) stance.set(barrier, CLOSED);
    if (journey.best(stance)) passable.push({ open, stance });
  }
  return passable.map(({ stance }) => stance);
}

/** Stances that might get out before a ban starts, or arrive after it lifts, where the best so far does not. */
function racingStances({ zones }: Journey, { departMs }: Occasion, best: Candidate, strictest: Stance[]): Stance[] {
  const latestMs = departMs + 1000 * LONGEST_RACE * best.durationS;
  const changing = best.met.filter(({ period }) => period.fromMs > departMs || period.toMs < latestMs);
  const raced = zones.barriers.filter((barrier) => changing.some(({ stretch }) => liesIn(stretch, barrier)));
  if (raced.length === 0) return [];
  return strictest.flatMap((stance) =>
    RACING_WEIGHTS.map((weight) => new Map([...stance, ...raced.map((barrier) => [barrier, weight] as const)])),
  );
}

/**
 * Searches with a fixed set of barriers, judges the line at its passing times, adds what it ran into, and repeats.
 * No search knows the hour, so none can gain by circling until a ban lifts.
 */
export function closeSearchJudge(journey: Journey, occasion: Occasion): Outcome {
  const tried: Candidate[] = [];
  const attempt = (stances: Stance[]): void => {
    for (const stance of stances) {
      const course = journey.best(stance);
      // The later of two equals wins, since its search tree is still at hand for the alternatives.
      if (course) tried.unshift(judgeCourse(journey, course, stance, occasion));
    }
    tried.sort(bestFirst);
  };

  const neverLifts = ({ fromMs, toMs, certain }: Period): boolean =>
    certain && fromMs <= occasion.departMs && toMs >= occasion.schedule.toMs;
  // The barriers met so far. Those that never lift are known without a search.
  const whenOpen = new Map(
    barriersInForce(journey, occasion, neverLifts).map((barrier) => [barrier, barrier.certain ? BAN_WEIGHT : 1]),
  );
  const learn = (): boolean => {
    const met = tried.flatMap((candidate) => candidate.met);
    const news = journey.zones.barriers.flatMap((barrier) => {
      const inside = met.filter(({ stretch }) => liesIn(stretch, barrier));
      const weight = inside.some(isWeighted) ? BAN_WEIGHT : 1;
      return inside.length > 0 && weight > (whenOpen.get(barrier) ?? 0) ? { barrier, weight } : [];
    });
    for (const { barrier, weight } of news) whenOpen.set(barrier, weight);
    return news.length > 0;
  };

  do {
    const strictest = strictestStances(journey, whenOpen);
    if (strictest.length === 0) throw new RouteError('no_route');
    attempt(strictest);
    attempt(racingStances(journey, occasion, tried[0], strictest));
  } while (learn());
  return { best: tried[0], obstacles: tried.flatMap(({ met }) => met) };
}
