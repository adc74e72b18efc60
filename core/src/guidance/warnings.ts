import type { RoutePoint } from '../api';
import { clamp } from '../geo';
import type { Encounter } from '../rules';
import { type Course, firstBeyond } from './course';
import { MANDARIN } from './mandarin';
import { encounterId, isCertainBan } from './outlook';
import type { Guidance } from './state';

const ZONE_NOTICE_M = 1200;
const ZONE_PRESSING_M = 500;
const LEAST_NOTICE_M = 30;
const WEAK_NOTICE_MS = 8000;
/** A ring road passes the same rule's sign at every exit. */
const RULE_REPEAT_M = 5000;

export interface Warning {
  id: string;
  text: string;
  /** `vital` goes before a maneuver's early prompts, and `pressing` does not even wait for room to finish. */
  weight: 'pressing' | 'vital' | 'minor';
}

/** What the driver must know of the whole route: on setting out, after a reroute, and when it changes on the way. */
function routeWarnings({ route }: Course, { outlook }: Guidance): Warning[] {
  const planned = outlook.ahead.filter((encounter) => !outlook.arisen.has(encounterId(encounter)));
  const warnings = outlook.ahead
    .filter((encounter) => !planned.includes(encounter))
    .map((encounter): Warning => ({
      id: `arisen:${encounter.closure.ruleId}`,
      text: MANDARIN.banArisen(encounter.closure, isCertainBan(encounter)),
      weight: 'pressing',
    }));
  const broken = planned.filter(isCertainBan).map(({ closure }) => closure);
  const caveats = planned.map(({ closure }) => closure).filter(({ kind }) => kind === 'caveat');
  if (broken.length > 0) warnings.push({ id: 'restricted', text: MANDARIN.restricted(broken), weight: 'pressing' });
  if (route.doubts.length > 0 || outlook.expired) {
    const text = route.doubts.includes('noVehicle') ? MANDARIN.noVehicle : MANDARIN.unknown;
    warnings.push({ id: 'unknown', text, weight: 'minor' });
  }
  if (caveats.length > 0) warnings.push({ id: 'caveat', text: MANDARIN.caveat(caveats), weight: 'minor' });
  return warnings;
}

function zoneWarning(
  { route }: Course,
  { traveledM, atMs }: Guidance,
  encounter: Encounter,
  early: boolean,
): Warning | null {
  const { closure, stretch, period } = encounter;
  const certain = isCertainBan(encounter);
  const place = `${stretch.zoneId}:${Math.round(stretch.fromM)}`;
  if (traveledM >= stretch.fromM) {
    if (!certain || traveledM >= stretch.toM || atMs >= period.toMs) return null;
    if (atMs < period.fromMs)
      return { id: `closes:${place}`, text: MANDARIN.zoneCloses(closure, period.fromMs), weight: 'vital' };
    const exitInM = stretch.toM < route.distanceM - LEAST_NOTICE_M ? stretch.toM - traveledM : null;
    return { id: `inside:${place}`, text: MANDARIN.insideZone(closure, exitInM), weight: 'vital' };
  }

  const lastExitInM = (stretch.lastExitM ?? stretch.fromM) - traveledM;
  if (lastExitInM > ZONE_NOTICE_M) return null;
  const weight = lastExitInM <= ZONE_PRESSING_M ? 'pressing' : 'vital';
  if (early) return { id: `early:${place}`, text: MANDARIN.zoneNotOpenYet(closure, period.toMs), weight };
  const way = stretch.lastExitM !== undefined && lastExitInM >= LEAST_NOTICE_M ? MANDARIN.lastExit(lastExitInM) : '';
  const closedOnEntry = encounter.enterMs > period.fromMs;
  const text =
    closedOnEntry || !certain
      ? MANDARIN.zoneAhead(closure, stretch.fromM - traveledM, certain)
      : MANDARIN.zoneCloses(closure, period.fromMs);
  return { id: `${certain ? 'closed' : 'doubtful'}:${place}`, text: text + way, weight };
}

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
      text: MANDARIN.point(point, alongM - state.traveledM),
      weight: point.kind === 'restriction' && point.source !== 'rules' ? 'pressing' : 'minor',
    }));

function signalWarnings({ signal, atMs, track: { motion } }: Guidance): Warning[] {
  if (signal !== 'estimated' || !motion || atMs - motion.fix.atMs < WEAK_NOTICE_MS + motion.intervalMs) return [];
  return [{ id: `weak:${motion.fix.atMs}`, text: MANDARIN.weakSignal, weight: 'minor' }];
}

/** Everything but the maneuvers that there is to say now, the gravest first. */
export function dueWarnings(course: Course, state: Guidance): Warning[] {
  const { ahead, ifEarly } = state.outlook;
  return [
    ...routeWarnings(course, state),
    ...ahead.flatMap((encounter) => zoneWarning(course, state, encounter, false) ?? []),
    ...ifEarly.flatMap((encounter) => zoneWarning(course, state, encounter, true) ?? []),
    ...pointWarnings(course, state),
    ...signalWarnings(state),
  ]
    .filter(({ id }) => !state.voice.said.has(id))
    .sort((a, b) => Number(a.weight === 'minor') - Number(b.weight === 'minor'));
}
