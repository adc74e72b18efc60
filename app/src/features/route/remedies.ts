import type { Route, RouteEnd, RouteReply } from '@bjnav/core/api';
import { formatDuration, formatMoment, verdictWords } from '@bjnav/core/phrases';
import type { Language, PermitType } from '@bjnav/core/rules';
import type { IconName } from '@/components/ui';
import type { TripEnd } from './routeSlice';
import { strings } from './strings';

export type RemedyAction =
  | { kind: 'addVehicle' }
  | { kind: 'wait'; departMs: number }
  | { kind: 'permit'; permitType: PermitType }
  | { kind: 'station'; end: RouteEnd }
  | { kind: 'wholeWay'; end: TripEnd };

export type Remedy = RemedyAction & { icon: IconName; title: string; detail: string };

export const endLabel = (end: TripEnd, lang: Language): string => (end === 'here' ? strings[lang].here : end.label);

/** Whether the trip would be plainly clear with its bans out of the way. Only then may an offer promise a lawful trip. */
const clearButForBans = (route: Route, nowMs: number): boolean =>
  verdictWords({ ...route, verdict: 'clear', violations: [], closeCall: null }, 'en', nowMs).tone === 'clear';

/** What the driver could do instead of the trip as asked. */
export function remediesFor(reply: RouteReply, bySubwayTo: TripEnd | null, lang: Language, nowMs: number): Remedy[] {
  const t = strings[lang];
  const { routes, clearFrom, permitAdvice, stationOption } = reply;
  const sure = clearButForBans(routes[0], nowMs);
  const remedies: Remedy[] = [];
  if (routes[0].doubts.includes('noVehicle')) {
    remedies.push({ kind: 'addVehicle', icon: 'car-outline', title: t.addVehicle, detail: t.addVehicleWhy });
  }
  if (bySubwayTo) {
    remedies.push({
      kind: 'wholeWay',
      end: bySubwayTo,
      icon: 'subway-outline',
      title: t.bySubway(endLabel(bySubwayTo, lang)),
      detail: t.driveAllTheWay,
    });
  }
  if (permitAdvice) {
    remedies.push({
      kind: 'permit',
      permitType: permitAdvice.type,
      icon: 'document-text-outline',
      title: t.recordPermit(t.permits[permitAdvice.type]),
      detail: !permitAdvice.enough ? t.permitNotEnough : sure ? t.permitEnough : t.permitMayDo,
    });
  }
  if (clearFrom) {
    const departMs = Date.parse(clearFrom);
    remedies.push({
      kind: 'wait',
      departMs,
      icon: 'time-outline',
      title: t.leaveAt(formatMoment(departMs, nowMs, lang)),
      detail: !sure ? t.banOver : routes[0].verdict === 'restricted' ? t.earliestLawful : t.noDetour,
    });
  }
  if (stationOption) {
    const { station, route, parkingMapped } = stationOption;
    remedies.push({
      kind: 'station',
      end: { ...route.end, label: t.station(station.name) },
      icon: 'subway-outline',
      title: t.driveTo(t.station(station.name)),
      detail: t.thenSubway(formatDuration(route.durationS, lang), parkingMapped),
    });
  }
  return remedies;
}
