import type { Encounter } from '../rules';
import { MINUTE_MS } from '../time';
import type { Course } from './course';
import { MANDARIN } from './mandarin';
import { encounterId, isCertainBan } from './outlook';
import type { Guidance, Warning } from './state';

const ZONE_NOTICE_M = 1200;
const ZONE_PRESSING_M = 500;
const TOO_NEAR_M = 30;
const CLOSING_NOTICE_MS = 10 * MINUTE_MS;

/** What the driver must know of the whole route: on setting out, after a reroute, and when it changes on the way. */
export function verdictWarnings({ route: { doubts } }: Course, { outlook }: Guidance): Warning[] {
  const arisen = outlook.ahead.filter((ban) => outlook.arisen.size > 0 && outlook.arisen.has(encounterId(ban)));
  const planned = outlook.ahead.filter((encounter) => !arisen.includes(encounter));
  const broken = planned.filter(isCertainBan).map(({ closure }) => closure);
  const caveats = planned.map(({ closure }) => closure).filter(({ kind }) => kind === 'caveat');

  const warnings = arisen.map((ban): Warning => ({
    id: `arisen:${ban.closure.ruleId}`,
    weight: 'pressing',
    words: () => MANDARIN.banArisen(ban.closure, isCertainBan(ban)),
  }));
  if (broken.length > 0)
    warnings.push({ id: 'restricted', weight: 'pressing', words: () => MANDARIN.restricted(broken) });
  if (doubts.includes('noVehicle'))
    warnings.push({ id: 'noVehicle', weight: 'minor', words: () => MANDARIN.noVehicle });
  else if (doubts.length > 0 || outlook.expired)
    warnings.push({ id: 'unknown', weight: 'vital', words: () => MANDARIN.unknown });
  if (caveats.length > 0) warnings.push({ id: 'caveat', weight: 'minor', words: () => MANDARIN.caveat(caveats) });
  return warnings;
}

const placeOf = ({ stretch }: Encounter): string => `${stretch.zoneId}:${Math.round(stretch.fromM)}`;

function withinZone({ route }: Course, { traveledM, atMs }: Guidance, ban: Encounter): Warning[] {
  const { closure, stretch, period } = ban;
  if (atMs < period.fromMs) {
    const words = (): string => MANDARIN.zoneCloses(closure, period.fromMs);
    return period.fromMs - atMs <= CLOSING_NOTICE_MS ? [{ id: `closes:${placeOf(ban)}`, weight: 'vital', words }] : [];
  }
  const exitInM = stretch.toM < route.distanceM - TOO_NEAR_M ? stretch.toM - traveledM : null;
  // Of a ban that covers the whole trip, the verdict has said all there is to say.
  if (exitInM === null && stretch.fromM === 0 && period.fromMs <= Date.parse(route.departAt)) return [];
  return [{ id: `inside:${placeOf(ban)}`, weight: 'vital', words: () => MANDARIN.insideZone(closure, exitInM) }];
}

function beforeZone({ traveledM, outlook }: Guidance, encounter: Encounter): Warning {
  const { closure, stretch, period, enterMs } = encounter;
  const lastExitInM = (stretch.lastExitM ?? stretch.fromM) - traveledM;
  const weight = lastExitInM <= ZONE_PRESSING_M ? 'pressing' : 'vital';
  if (outlook.ifEarly.includes(encounter)) {
    return { id: `early:${placeOf(encounter)}`, weight, words: () => MANDARIN.zoneNotOpenYet(closure, period.toMs) };
  }
  const certain = isCertainBan(encounter);
  const zone = (): string =>
    certain && enterMs === period.fromMs
      ? MANDARIN.zoneCloses(closure, period.fromMs)
      : MANDARIN.zoneAhead(closure, stretch.fromM - traveledM, certain);
  const avoidable = stretch.lastExitM !== undefined && lastExitInM >= TOO_NEAR_M;
  const words = (): string => zone() + (avoidable ? MANDARIN.lastExit(lastExitInM) : '');
  return { id: `${certain ? 'closed' : 'doubtful'}:${placeOf(encounter)}`, weight, words };
}

/** The closed zones that the car is in, and for each rule the next one whose last exit is coming up. */
export function zoneWarnings(course: Course, state: Guidance): Warning[] {
  const { traveledM, atMs, outlook } = state;
  const within = outlook.ahead.filter(
    ({ stretch, period }) => stretch.fromM <= traveledM && traveledM < stretch.toM && atMs < period.toMs,
  );
  const coming = [...outlook.ahead, ...outlook.ifEarly]
    .filter(({ stretch: { fromM, lastExitM = fromM } }) => traveledM < fromM && lastExitM - traveledM <= ZONE_NOTICE_M)
    .sort((a, b) => a.stretch.fromM - b.stretch.fromM)
    .filter(({ closure, stretch }, _, all) => all.find((other) => other.closure === closure)?.stretch === stretch);
  return [
    ...within.filter(isCertainBan).flatMap((ban) => withinZone(course, state, ban)),
    ...coming.map((encounter) => beforeZone(state, encounter)),
  ];
}
