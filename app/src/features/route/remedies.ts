import type { RouteEnd, RouteReply } from '@bjnav/core/api';
import { formatDuration, formatMoment } from '@bjnav/core/phrases';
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

/** What the driver could do instead of the trip as asked. */
export function remediesFor(reply: RouteReply, bySubwayTo: TripEnd | null, lang: Language, nowMs: number): Remedy[] {
  const t = strings[lang];
  const { routes, clearFrom, permitAdvice, stationOption } = reply;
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
      detail: permitAdvice.enough ? t.permitEnough : t.permitNotEnough,
    });
  }
  if (clearFrom) {
    const departMs = Date.parse(clearFrom);
    remedies.push({
      kind: 'wait',
      departMs,
      icon: 'time-outline',
      title: t.leaveAt(formatMoment(departMs, nowMs, lang)),
      detail: routes[0].verdict === 'restricted' ? t.earliestLawful : t.noDetour,
    });
  }
  if (stationOption) {
    const { station, route, parkingMapped } = stationOption;
    remedies.push({
      kind: 'station',
      end: { ...route.end, label: station.name },
      icon: 'subway-outline',
      title: t.driveTo(station.name),
      detail: t.thenSubway(formatDuration(route.durationS, lang), parkingMapped),
    });
  }
  return remedies;
}
