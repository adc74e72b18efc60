import { type Encounter, encounters, FASTEST_PACE, passingMs } from '@bjnav/core/rules';
import { MINUTE_MS } from '@bjnav/core/time';
import { type Candidate, judgeCourse } from './candidate';
import { closeSearchJudge, type Outcome } from './closeSearchJudge';
import type { Journey } from './journey';
import { LOOK_AHEAD_MS, type Occasion, postponed } from './occasion';

/** A detour shorter than this is not worth waiting to be spared. */
const NOTABLE_DETOUR_S = 60;

const firstLifting = (obstacles: Encounter[]): number =>
  Math.min(...obstacles.filter(({ closure }) => closure.kind === 'ban').map(({ period }) => period.toMs));

function staysClearWhenFast({ course, timeline, judgement }: Candidate, { schedule }: Occasion): boolean {
  const timesS = Array.from(timeline.timesS, (seconds) => seconds * FASTEST_PACE);
  const hurried = encounters({ stretches: course.stretches, schedule, timeline: { ...timeline, timesS } });
  return judgement.verdict === 'clear' && hurried.every(({ closure }) => closure.kind !== 'ban');
}

/** A car that starts outside the zone can leave before the ban lifts, by as much as it surely needs to get there. */
function withHeadStart(journey: Journey, asked: Occasion, { course, stance, timeline }: Candidate): number {
  const liftMs = timeline.departMs;
  const lifting = asked.schedule.closures.filter(
    ({ kind, periods }) => kind === 'ban' && periods.some(({ toMs }) => toMs === liftMs),
  );
  const entry = course.stretches.find((stretch) => lifting.some(({ zoneId }) => zoneId === stretch.zoneId));
  const headStartMs = FASTEST_PACE * (passingMs(timeline, entry?.fromM ?? 0) - liftMs);
  for (let minutes = Math.floor(headStartMs / MINUTE_MS); minutes > 0; minutes--) {
    const earlier = postponed(asked, liftMs - minutes * MINUTE_MS);
    if (earlier.departMs <= asked.departMs) continue;
    if (staysClearWhenFast(judgeCourse(journey, course, stance, earlier), earlier)) return earlier.departMs;
  }
  return liftMs;
}

/**
 * When a ban blocks or lengthens the trip, the earliest departure that is clear of it.
 * Only the lifting of a ban that was in the way can help, so only those moments are tried.
 */
export function findClearFrom(journey: Journey, asked: Occasion, now: Outcome): number | null {
  if (asked.doubts.length > 0) return null;
  const isBetter = ({ course, stance, judgement }: Candidate): boolean => {
    if (judgement.verdict !== 'clear') return false;
    if (now.best.judgement.verdict !== 'clear') return true;
    // Timed at the same hour, or every route would seem shorter at night.
    return judgeCourse(journey, course, stance, asked).durationS <= now.best.durationS - NOTABLE_DETOUR_S;
  };
  for (let liftMs = firstLifting(now.obstacles); liftMs <= asked.departMs + LOOK_AHEAD_MS;) {
    const { best, obstacles } = closeSearchJudge(journey, postponed(asked, liftMs));
    if (isBetter(best)) return withHeadStart(journey, asked, best);
    liftMs = firstLifting(obstacles);
  }
  return null;
}
