// Judges the rest of the trip again as the car runs early or late.
import { type Encounter, encounters, passingMs, type Timeline } from '../rules';
import { type Course, plannedS } from './course';
import type { Guidance, GuidanceStep, Outlook } from './state';

const JUDGE_EVERY_MS = 10_000;
/** On an empty expressway. */
const FASTEST_SPEED = 30;

export const isCertainBan = ({ closure, stretch, period }: Encounter): boolean =>
  closure.kind === 'ban' && stretch.certain && period.certain;

export const encounterId = ({ closure, stretch, period }: Encounter): string =>
  `${closure.ruleId}:${Math.round(stretch.fromM)}:${period.fromMs}`;

const timelineFrom = ({ line, route }: Course, departMs: number): Timeline => ({
  departMs,
  alongM: line.alongM,
  timesS: route.timesS,
});

const met = ({ route: { stretches, schedule } }: Course, timeline: Timeline): Encounter[] =>
  encounters({ stretches, schedule, timeline });

function outrunsSchedule({ route: { schedule, doubts } }: Course, timeline: Timeline, atMs: number): boolean {
  const covered = atMs >= schedule.fromMs && passingMs(timeline, Infinity) < schedule.toMs;
  return !covered && !doubts.includes('noVehicle');
}

const troubles = (ahead: readonly Encounter[], expired: boolean): string[] => [
  ...ahead.filter(({ closure }) => closure.kind === 'ban').map(encounterId),
  ...(expired ? ['expired'] : []),
];

export function plannedOutlook(course: Course): Outlook {
  const timeline = timelineFrom(course, Date.parse(course.route.departAt));
  const ahead = met(course, timeline);
  const expired = outrunsSchedule(course, timeline, timeline.departMs);
  const known = new Set(troubles(ahead, expired));
  return { judgedAtMs: -Infinity, ahead, ifEarly: [], expired, known, arisen: new Set() };
}

export function judgeAgain(course: Course, state: Guidance): GuidanceStep {
  const { atMs, traveledM, outlook } = state;
  if (atMs - outlook.judgedAtMs < JUDGE_EVERY_MS) return { state, events: [] };

  const { distanceM } = course.route;
  const timeline = timelineFrom(course, atMs - 1000 * plannedS(course, traveledM));
  const ahead = met(course, timeline).filter(({ leaveMs }) => leaveMs > atMs);
  const flatOut = {
    departMs: atMs,
    alongM: [traveledM, distanceM],
    timesS: [0, (distanceM - traveledM) / FASTEST_SPEED],
  };
  const aheadIds = new Set(ahead.map(encounterId));
  const ifEarly = met(course, flatOut).filter((encounter) => !aheadIds.has(encounterId(encounter)));
  const expired = outrunsSchedule(course, timeline, atMs);

  const fresh = troubles(ahead, expired).filter((id) => !outlook.known.has(id));
  const judged = { ...outlook, judgedAtMs: atMs, ahead, ifEarly, expired };
  if (fresh.length === 0) return { state: { ...state, outlook: judged }, events: [] };
  const known = new Set([...outlook.known, ...fresh]);
  const arisen = new Set([...outlook.arisen, ...fresh]);
  return { state: { ...state, outlook: { ...judged, known, arisen } }, events: [{ type: 'banAhead' }] };
}
