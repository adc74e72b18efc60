import { z } from 'zod';
import { addDays, beijingClock, beijingDate, weekdayOf } from '../time';
import { isWorkday } from './calendar';
import { ruleBinds } from './evaluator';
import type { Calendar, Rulebook } from './rulebook';
import type { VehicleTraits } from './vehicle';

export const vehicleKindSchema = z.enum(['nonlocal', 'fuel', 'newEnergy', 'truck']);
export type VehicleKind = z.infer<typeof vehicleKindSchema>;

/** The part of a restriction point that says whom it binds and when. */
export interface PointTerms {
  ruleId: string | null;
  activeHours: string | null;
  appliesTo: readonly VehicleKind[];
  validFrom: string;
  validTo: string | null;
}

export interface ActiveHours {
  days: 'daily' | 'workdays' | 'weekends';
  /** A window whose end is not after its start runs past midnight. */
  hours: { from: string; to: string }[];
}

const ACTIVE_HOURS = /^(?:(workdays|weekends) )?(\d\d:\d\d-\d\d:\d\d(?:,\d\d:\d\d-\d\d:\d\d)*)$/;

/** Reads the stored form, such as `workdays 07:00-09:00,17:00-20:00` or `22:00-06:00`. */
export function parseActiveHours(text: string): ActiveHours | null {
  const match = ACTIVE_HOURS.exec(text);
  if (!match) return null;
  const hours = match[2].split(',').map((window) => ({ from: window.slice(0, 5), to: window.slice(6) }));
  return { days: (match[1] ?? 'daily') as ActiveHours['days'], hours };
}

export const formatActiveHours = ({ days, hours }: ActiveHours): string =>
  (days === 'daily' ? '' : `${days} `) + hours.map(({ from, to }) => `${from}-${to}`).join(',');

function isWithinHours(calendar: Calendar, { days, hours }: ActiveHours, atMs: number): boolean {
  const opensOn = (date: string): boolean =>
    days === 'daily' || (days === 'weekends' ? weekdayOf(date) > 5 : isWorkday(calendar, date) !== 'no');
  const today = beijingDate(atMs);
  const clock = beijingClock(atMs);
  return hours.some(({ from, to }) => {
    if (from < to) return from <= clock && clock < to && opensOn(today);
    return (from <= clock && opensOn(today)) || (clock < to && opensOn(addDays(today, -1)));
  });
}

/** Hours that cannot be read count as active, which is the careful side. */
export function isPointActive(calendar: Calendar, point: PointTerms, atMs: number): boolean {
  const date = beijingDate(atMs);
  if (date < point.validFrom || (point.validTo !== null && date > point.validTo)) return false;
  const hours = point.activeHours === null ? null : parseActiveHours(point.activeHours);
  return !hours || isWithinHours(calendar, hours, atMs);
}

/** Energies are alternatives, the other kinds must all match, and none means everyone. A hybrid is of both energies. */
export function matchesKinds(kinds: readonly VehicleKind[], vehicle: VehicleTraits): boolean {
  if (kinds.includes('nonlocal') && !vehicle.nonlocal) return false;
  if (kinds.includes('truck') && !vehicle.truck) return false;
  const forFuel = kinds.includes('fuel');
  if (forFuel === kinds.includes('newEnergy')) return true;
  return vehicle.energy !== (forFuel ? 'electric' : 'fuel');
}

/** Whether the point binds, or may bind, the vehicle then. A point made from a rule is judged by that rule. */
export function pointBinds(rulebook: Rulebook, point: PointTerms, vehicle: VehicleTraits, atMs: number): boolean {
  const rule = rulebook.rules.find(({ id }) => id === point.ruleId);
  if (rule) return ruleBinds(rulebook.calendar, rule, vehicle, atMs) !== 'no';
  return matchesKinds(point.appliesTo, vehicle) && isPointActive(rulebook.calendar, point, atMs);
}
