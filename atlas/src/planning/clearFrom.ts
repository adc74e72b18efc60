import { type Encounter, encounters, FASTEST_PACE, passingMs } from '@bjnav/core/rules';
import { MINUTE_MS } from '@bjnav/core/time';
import { type Candidate, judgeCourse } from './candidate';
import { chooseRoutes } from './chooseRoutes';
import { closeSearchJudge, type Outcome } from './closeSearchJudge';
import type { Journey } from './journey';
import { LOOK_AHEAD_MS, type Occasion, postponed } from './occasion';

/** A detour shorter than this is not worth waiting to be spared. */
const NOTABLE_DETOUR_S = 60;

const isBan = ({ closure }: Encounter): boolean => closure.kind === 'ban';

const firstLifting = (obstacles: Encounter[]): number =>
  Math.min(...obstacles.filter(isBan).map(({ period }) => period.toMs));

function bansMetWhenFast({ course, timeline }: Candidate, { schedule }: Occasion): Encounter[] {
  const timesS = Array.from(timeline.timesS, (seconds) => seconds * FASTEST_PACE);
  return encounters({ stretches: course.stretches, schedule, timeline: { ...timeline, timesS } }).filter(isBan);
}

const isSurelyClear = (candidate: Candidate, occasion: Occasion): boolean =>
  candidate.judgement.verdict === 'clear' && bansMetWhenFast(candidate, occasion).length === 0;

/** A car that starts outside the zone can leave before the ban lifts, by as much as it surely needs to get there. */
function withHeadStart(journey: Journey, asked: Occasion, atLifting: Candidate): number {
  const liftMs = atLifting.timeline.departMs;
  const lifting = asked.schedule.closures.filter(
    ({ kind, periods }) => kind === 'ban' && periods.some(({ toMs }) => toMs === liftMs),
  );
  const entry = atLifting.course.stretches.find((stretch) => lifting.some(({ zoneId }) => zoneId === stretch.zoneId));
  const headStartMs = FASTEST_PACE * (passingMs(atLifting.timeline, entry?.fromM ?? 0) - liftMs);

  let route = atLifting;
  for (let minutes = Math.floor(headStartMs / MINUTE_MS); minutes > 0; minutes--) {
    const earlier = postponed(asked, liftMs - minutes * MINUTE_MS);
    if (earlier.departMs <= asked.departMs) continue;
    if (!isSurelyClear(judgeCourse(journey, route.course, route.stance, earlier), earlier)) continue;
    // The route that the driver would then be given may be another, which reaches the zone sooner.
    [route] = chooseRoutes(journey, earlier, closeSearchJudge(journey, earlier).best);
    if (isSurelyClear(route, earlier)) return earlier.departMs;
  }
  return liftMs;
}

/**
 * When a ban blocks or lengthens the trip, the earliest departure that is clear of it.
 * Only the lifting of a ban that was in the way can help, so only those moments are tried.
 */
export function findClearFrom(journey: Journey, asked: Occasion, now: Outcome): number | null {
  if (asked.doubts.length > 0) return null;
  // Timed at the hour asked for, or every route would seem shorter at night.
  const isWorthWaitingFor = ({ course, stance }: Candidate): boolean =>
    now.best.judgement.verdict !== 'clear' ||
    judgeCourse(journey, course, stance, asked).durationS <= now.best.durationS - NOTABLE_DETOUR_S;

  let liftMs = firstLifting(now.obstacles);
  while (liftMs <= asked.departMs + LOOK_AHEAD_MS) {
    const { best, obstacles } = closeSearchJudge(journey, postponed(asked, liftMs));
    if (isSurelyClear(best, asked) && isWorthWaitingFor(best)) return withHeadStart(journey, asked, best);
    liftMs = firstLifting([...obstacles, ...bansMetWhenFast(best, asked)]);
  }
  return null;
}
