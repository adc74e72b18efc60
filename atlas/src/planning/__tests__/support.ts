import type { RestrictionPoint } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import type { Fact, HeldPermit, PermitType, Rulebook, VehicleTraits } from '@bjnav/core/rules';
import type { MapPack } from '../../pack';
import { asciiMap, beijingRulebook } from '../../testing';
import { createPlanner, indexPoints, type PlanQuestion } from '..';

/** A Beijing time. A bare clock is on Wednesday 2027-01-06, when tails 1 and 6 are restricted. */
export const when = (time: string) => `${time.length === 5 ? '2027-01-06T' : ''}${time}:00+08:00`;

export const permit = (type: PermitType, from = '2027-01-04', to = '2027-01-10'): HeldPermit => ({ type, from, to });
export const local: VehicleTraits = { nonlocal: false, tail: 2, energy: 'fuel', truck: false, permits: [] };
export const localOnTailDay = { ...local, tail: 6 };
export const visitor = (...permits: HeldPermit[]) => ({ ...local, nonlocal: true, permits });

export const SUBURB: Fact[] = ['municipality', 'ring6.inside'];
export const CITY: Fact[] = [...SUBURB, 'ring5.inside'];
export const CORE: Fact[] = [...CITY, 'ring2.inside'];

export interface Asking extends Partial<PlanQuestion> {
  at?: string;
  rulebook?: Rulebook;
  points?: RestrictionPoint[];
}

export function askerOn(pack: MapPack) {
  const planner = createPlanner(pack);
  const blank = { vehicle: null, lang: 'zh', startLabel: '', endLabel: '', vehicleId: null } as const;
  return (from: LatLng, to: LatLng, { at = '11:00', rulebook = beijingRulebook, points = [], ...rest }: Asking = {}) =>
    planner.plan(
      { ...blank, from, to, departMs: Date.parse(when(at)), ...rest },
      { rulebook, points: indexPoints(points) },
    );
}

type End = string | LatLng;

/** A drawn map to plan on. An end is a letter, two letters for the middle between them, or a position. */
export function drawn(drawing: string, options: Parameters<typeof asciiMap>[1]) {
  const map = asciiMap(drawing, options);
  const place = (end: End): LatLng => {
    if (typeof end !== 'string') return end;
    const [a, b] = [map.at(end[0]), map.at(end.at(-1)!)];
    return { lat: (a.lat + b.lat) / 2, lng: (a.lng + b.lng) / 2 };
  };
  const plan = (from: End, to: End, asking?: Asking) => askerOn(map.pack)(place(from), place(to), asking);
  const routes = (...question: Parameters<typeof plan>) =>
    plan(...question).routes.map((route) => ({
      ...route,
      way: map.lettersAlong(route.polyline),
      broken: [...new Set(route.violations.map(({ ruleId }) => ruleId))].sort(),
    }));
  return { ...map, place, plan, routes, best: (...question: Parameters<typeof plan>) => routes(...question)[0] };
}

/** Like `drawn`, for a map of plain two-way roads that differ only in their facts. */
export const zoned = (drawing: string, facts: Record<string, Fact[]>, cellM = 500) =>
  drawn(drawing, { ways: Object.fromEntries(Object.keys(facts).map((way) => [way, {}])), facts, cellM });
