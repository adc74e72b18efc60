import type { RoutePoint } from '../api';
import { clamp } from '../geo';
import { verdictWarnings, zoneWarnings } from './banWarnings';
import { type Course, firstBeyond, nextManeuverIndex } from './course';
import { MANDARIN } from './mandarin';
import type { Guidance, Warning } from './state';

const LEAST_NOTICE_M = 30;
const WEAK_NOTICE_MS = 8000;
/** A ring road passes the same rule's sign at every exit. */
const RULE_REPEAT_M = 5000;
const EXIT_NOTICE = { afterLegM: 3000, fromM: 2040, toM: 1000 };

/** The cameras and restriction points that the car is about to pass, nearest first. */
export function pointsAhead({ alerts }: Course, { traveledM, track }: Guidance): RoutePoint[] {
  const noticeM = clamp(20 * (track.motion?.speed ?? 0), 300, 500);
  const [from, to] = [traveledM, traveledM + noticeM].map((metres) =>
    firstBeyond(alerts, metres, ({ alongM }) => alongM),
  );
  return alerts.slice(from, to);
}

const pointWarnings = (course: Course, state: Guidance): Warning[] =>
  pointsAhead(course, state)
    .filter(({ alongM }) => alongM - state.traveledM >= LEAST_NOTICE_M)
    .map(({ point, alongM }) => ({
      id: `point:${point.source === 'rules' ? `${point.ruleId}:${Math.floor(alongM / RULE_REPEAT_M)}` : point.id}`,
      weight: point.kind === 'restriction' && point.source !== 'rules' ? 'pressing' : 'minor',
      words: () => MANDARIN.point(point, alongM - state.traveledM),
    }));

/** After a long run on an expressway, 500 m is too late to start crossing its lanes. */
function exitWarnings(course: Course, { traveledM }: Guidance): Warning[] {
  const index = nextManeuverIndex(course, traveledM);
  const { type, spoken, distanceFromStartM } = course.route.maneuvers[index];
  const legM = distanceFromStartM - course.route.maneuvers[index - 1].distanceFromStartM;
  const aheadM = distanceFromStartM - traveledM;
  const due = legM >= EXIT_NOTICE.afterLegM && aheadM <= EXIT_NOTICE.fromM && aheadM >= EXIT_NOTICE.toM;
  if (!due || !type.startsWith('exit')) return [];
  return [{ id: `exit:${index}`, weight: 'minor', maneuver: index, words: () => MANDARIN.inDistance(aheadM, spoken) }];
}

function signalWarnings(_course: Course, { signal, atMs, track: { motion } }: Guidance): Warning[] {
  if (signal !== 'estimated' || !motion || atMs - motion.fix.atMs < WEAK_NOTICE_MS + motion.intervalMs) return [];
  return [{ id: `weak:${motion.fix.atMs}`, weight: 'minor', words: () => MANDARIN.weakSignal }];
}

const GRAVEST_FIRST = [verdictWarnings, zoneWarnings, pointWarnings, exitWarnings, signalWarnings];

/** What there is to say now besides a maneuver's own prompts, the gravest first. */
export function dueWarnings(course: Course, state: Guidance): Warning[] {
  const due: Warning[] = [];
  for (const find of GRAVEST_FIRST) due.push(...find(course, state).filter(({ id }) => !state.voice.said.has(id)));
  return due.sort((a, b) => Number(a.weight === 'minor') - Number(b.weight === 'minor'));
}
