import type { RestrictionPoint, Route, RouteReply } from '@bjnav/core/api';
import {
  findCloseCall,
  judgeTrip,
  readRulebook,
  scheduleFor,
  standingDoubts,
  type VehicleTraits,
} from '@bjnav/core/rules';
import { at, drawnRoute, restrictionPoint } from '@bjnav/core/testing';
import { beijingInstant, beijingIso, DAY_MS } from '@bjnav/core/time';
import rules from '../../../../../rules/beijing.json';

export const rulebook = readRulebook(rules);

/** Tails 1 and 6 are restricted on this Wednesday. */
export const wednesday = (clock: string) => beijingInstant('2027-01-06', clock);

export const localCar: VehicleTraits = { nonlocal: false, tail: 6, energy: 'fuel', truck: false, permits: [] };
export const hebeiCar: VehicleTraits = { ...localCar, nonlocal: true };

export const START = at(0, 10_000);
export const END = at(0, 0);

export const through = (zoneId: string, fromM: number, toM: number) => ({ zoneId, fromM, toM, certain: true });

/** Ten kilometres due south in 20 minutes, judged by the real rules. */
export function tenKilometres(vehicle: VehicleTraits | null, departMs: number, parts: Partial<Route> = {}): Route {
  const { stretches = [], points = [] } = parts;
  const known = scheduleFor(rulebook, vehicle ?? localCar, departMs, departMs + DAY_MS);
  const schedule = vehicle ? known : { ...known, closures: [] };
  const trip = { stretches, schedule, timeline: { departMs, alongM: [0, 10_000], timesS: [0, 1200] } };
  const judgement = judgeTrip(trip, standingDoubts(rulebook, vehicle));
  return drawnRoute('0,10000 0,0', {
    ...judgement,
    id: `route-${departMs}-${parts.via}`,
    timesS: [0, 1200],
    durationS: 1200,
    restrictionIds: [
      ...new Set(judgement.violations.map(({ ruleId }) => ruleId)),
      ...points.map(({ point }) => point.id),
    ],
    closeCall: findCloseCall(trip),
    via: ['万泉河路'],
    departAt: beijingIso(departMs),
    schedule,
    ...parts,
  });
}

export const replyOf = (routes: Route[], parts: Partial<RouteReply> = {}): RouteReply => ({
  routes,
  clearFrom: null,
  stationOption: null,
  permitAdvice: null,
  ...parts,
});

export const point = (id: string, parts: Partial<RestrictionPoint> = {}) =>
  restrictionPoint(id, { ...START, ...parts });
