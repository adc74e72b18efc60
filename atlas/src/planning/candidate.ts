import { type Encounter, encounters, type Judgement, judgeTrip, type Timeline } from '@bjnav/core/rules';
import { timePath } from '../routing';
import type { Course, Journey, Stance } from './journey';
import { isShunned, type Occasion } from './occasion';

/** How many times over time under a broken rule counts. */
export const BAN_WEIGHT = 8;

/** A course as judged at its passing times. */
export interface Candidate {
  course: Course;
  /** The stance of the search that found it. */
  stance: Stance;
  timeline: Timeline;
  durationS: number;
  judgement: Judgement;
  /** Where it meets what routes keep out of. */
  met: Encounter[];
  /** Lower is more lawful: the number of rules broken, then a ban that may bind, then a road better avoided. */
  standing: number;
  weightedS: number;
}

export const isBreach = ({ closure, stretch, period }: Encounter): boolean =>
  closure.kind === 'ban' && stretch.certain && period.certain;

/** A ban that only may bind is worth going round, but not worth a detour just to spend less time under it. */
export const isWeighted = (encounter: Encounter): boolean => encounter.stretch.certain && encounter.period.certain;

function standingOf(met: Encounter[]): number {
  const broken = new Set(met.filter(isBreach).map(({ closure }) => closure.ruleId)).size;
  const inDoubt = broken === 0 && met.some(({ closure }) => closure.kind === 'ban');
  return 4 * broken + 2 * Number(inDoubt) + Number(met.some(({ closure }) => closure.kind === 'caveat'));
}

/** A second under several rules counts once. `met` is in driving order. */
function secondsUnderRules(met: Encounter[]): number {
  let seconds = 0;
  let countedToMs = -Infinity;
  for (const { enterMs, leaveMs } of met.filter(isWeighted)) {
    seconds += Math.max(0, leaveMs - Math.max(enterMs, countedToMs)) / 1000;
    countedToMs = Math.max(countedToMs, leaveMs);
  }
  return seconds;
}

export function judgeCourse({ router }: Journey, course: Course, stance: Stance, occasion: Occasion): Candidate {
  const { path, alongM, stretches } = course;
  const timeline = { departMs: occasion.departMs, alongM, timesS: timePath(router.map, path, alongM, occasion) };
  const trip = { stretches, schedule: occasion.schedule, timeline };
  const met = encounters(trip).filter(({ closure }) => isShunned(occasion, closure));
  const durationS = timeline.timesS[path.edges.length];
  return {
    course,
    stance,
    timeline,
    durationS,
    judgement: judgeTrip(trip, occasion.doubts),
    met,
    standing: standingOf(met),
    weightedS: durationS + (BAN_WEIGHT - 1) * secondsUnderRules(met),
  };
}

export const bestFirst = (a: Candidate, b: Candidate): number => a.standing - b.standing || a.weightedS - b.weightedS;
