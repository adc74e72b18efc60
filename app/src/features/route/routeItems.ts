import type { Route, RoutePoint } from '@bjnav/core/api';
import { formatDay, formatDistance, formatMoment, ruleHours, weekdayName } from '@bjnav/core/phrases';
import {
  encounters,
  type Language,
  lengthOf,
  matchesKinds,
  type Rule,
  type Rulebook,
  type Schedule,
  type Span,
  type VehicleTraits,
  type Violation,
} from '@bjnav/core/rules';
import { beijingDate, beijingIso, weekdayOf } from '@bjnav/core/time';
import type { IconName } from '@/components/ui';
import { findRule, POINT_ICONS, pointWords } from '@/features/points/pointWords';
import type { Tone } from '@/theme';
import { tripOf } from './rejudge';
import { strings } from './strings';

/** A zone or a point along a route, in words. */
export interface RouteItem {
  id: string;
  /** `neutral` does not bind the car. */
  tone: Tone;
  icon: IconName;
  title: string;
  /** How far along, and at what time. */
  passing: string;
  hours: string;
  reason: string;
  /** The rule in full. */
  text: string;
  /** Where on the line, in driving order. A point's one span has no length. */
  spans: Span[];
}

export interface Wording {
  rulebook: Rulebook | null;
  vehicle: VehicleTraits | null;
  lang: Language;
  nowMs: number;
}

function passingText(spans: Span[], at: string, { lang, nowMs }: Wording): string {
  const t = strings[lang];
  const lengthM = lengthOf(spans);
  return [
    spans[0].fromM > 0 ? t.after(formatDistance(spans[0].fromM, lang)) : t.atStart,
    t.about(formatMoment(Date.parse(at), nowMs, lang)),
    ...(lengthM > 0 ? [t.lasting(formatDistance(lengthM, lang))] : []),
  ].join(' · ');
}

function whyItBinds(rule: Rule | undefined, enterAt: string, { vehicle, lang }: Wording): string {
  const { reasons, permits } = strings[lang];
  if (!rule || !vehicle) return reasons.applies;
  const date = beijingDate(Date.parse(enterAt));
  const { withoutPermit, truck, nonlocal } = rule.who;
  if (withoutPermit?.length === 1) return reasons.lacksPermit(permits[withoutPermit[0]], formatDay(date, lang));
  if (withoutPermit) return reasons.noPermit(formatDay(date, lang));
  if (rule.days === 'tailDays') return reasons.tail(vehicle.tail, weekdayName(weekdayOf(date), lang));
  if (truck) return reasons.truck;
  return nonlocal ? reasons.nonlocal : reasons.applies;
}

interface ZonePiece extends Violation {
  /** Left out where the rule is known to be broken. */
  doubt?: 'unsettled' | 'calendar' | 'missingZone';
}

function zonePieces(route: Route): ZonePiece[] {
  const uncertain = encounters(tripOf(route))
    .filter(({ closure, stretch, period }) => closure.kind === 'ban' && !(stretch.certain && period.certain))
    .map(({ closure: { ruleId }, stretch, fromM, toM, enterMs }): ZonePiece => {
      return { ruleId, fromM, toM, enterAt: beijingIso(enterMs), doubt: stretch.certain ? 'calendar' : 'missingZone' };
    });
  const unsettled = route.caveats.map((caveat): ZonePiece => ({ ...caveat, doubt: 'unsettled' }));
  return [...route.violations, ...uncertain, ...unsettled];
}

function zoneItems(route: Route, pieces: ZonePiece[], wording: Wording): RouteItem[] {
  const { rulebook, lang } = wording;
  const idOf = ({ ruleId, doubt }: ZonePiece): string => `${doubt ?? 'broken'}:${ruleId}`;
  return [...new Set(pieces.map(idOf))].map((id) => {
    const spans = pieces.filter((piece) => idOf(piece) === id);
    const [{ ruleId, enterAt, doubt }] = spans;
    const rule = findRule(rulebook, ruleId);
    const closure = route.schedule.closures.find((candidate) => candidate.ruleId === ruleId);
    return {
      id,
      spans,
      tone: doubt ? 'caution' : 'restricted',
      icon: doubt ? 'help-circle' : 'ban',
      title: closure?.title[lang] ?? ruleId,
      passing: passingText(spans, enterAt, wording),
      hours: [rule && ruleHours(rule, lang), closure?.zoneName[lang]].filter(Boolean).join(' · '),
      reason: doubt ? strings[lang].reasons[doubt] : whyItBinds(rule, enterAt, wording),
      text: rule?.text[lang] ?? '',
    };
  });
}

/** Why a point is no restriction on this trip, or null when it is one. */
function whyHarmless(
  { point, binds, facesCar, passAt }: RoutePoint,
  { closures }: Schedule,
): 'otherWay' | 'exempt' | 'passedBy' | 'forAll' | null {
  if (!facesCar) return 'otherWay';
  if (point.kind !== 'restriction' && point.appliesTo.length === 0) return 'forAll';
  if (point.source !== 'rules') return binds ? null : 'exempt';
  // Driving into a closed zone lists the zone, so a listed entry is either open or only passed.
  const passMs = Date.parse(passAt);
  const periods = closures.find(({ ruleId }) => ruleId === point.ruleId)?.periods;
  return periods?.some(({ fromMs, toMs }) => fromMs <= passMs && passMs < toMs) ? 'passedBy' : 'exempt';
}

function pointItem(passed: RoutePoint, schedule: Schedule, wording: Wording): RouteItem {
  const { point, alongM, passAt } = passed;
  const { reasons } = strings[wording.lang];
  const { kind, title, hours, text, vehicles } = pointWords(point, wording.rulebook, wording.lang);
  const spans = [{ fromM: alongM, toM: alongM }];
  const item = {
    id: point.id,
    icon: POINT_ICONS[point.kind],
    passing: passingText(spans, passAt, wording),
    spans,
    title,
    hours,
    text,
  };

  const harmless = whyHarmless(passed, schedule);
  if (harmless === 'forAll' || (harmless === 'exempt' && !wording.vehicle)) {
    return { ...item, tone: passed.binds ? 'info' : 'neutral', reason: `${kind} · ${vehicles}` };
  }
  if (harmless === 'exempt' && wording.vehicle && !matchesKinds(point.appliesTo, wording.vehicle)) {
    return { ...item, tone: 'neutral', reason: reasons.otherVehicles(vehicles) };
  }
  if (harmless) return { ...item, tone: harmless === 'passedBy' ? 'info' : 'neutral', reason: reasons[harmless] };
  const reason = point.appliesTo.length > 0 ? reasons.appliesAs(vehicles) : reasons.applies;
  return { ...item, tone: point.kind === 'restriction' ? 'restricted' : 'info', reason };
}

/** Every rule broken and every active point within reach, whomever it binds. A zero would pass an unknown for clear. */
export const countText = ({ restrictionIds: { length }, verdict }: Route, lang: Language): string =>
  length === 0 && verdict === 'unknown' ? strings[lang].noneKnown : strings[lang].restrictionCount(length);

/** Zones and points in driving order. A rule is listed once, however many stretches and entry points it has. */
export function routeItems(route: Route, wording: Wording): RouteItem[] {
  const pieces = zonePieces(route);
  const points = route.points
    .filter(({ point }) => !pieces.some(({ ruleId }) => ruleId === point.ruleId))
    .map((passed) => pointItem(passed, route.schedule, wording));
  return [...zoneItems(route, pieces, wording), ...points].sort((a, b) => a.spans[0].fromM - b.spans[0].fromM);
}
