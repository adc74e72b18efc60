import { beijingDate, DAY_MS, MINUTE_MS, minutesOf, startOfDay } from '../time';
import { isTailDay, isWorkday, rangeOn, type Truth } from './calendar';
import type { Calendar, Rule } from './rulebook';
import type { VehicleTraits } from './vehicle';

/** A span of time that includes its start and excludes its end. */
export interface Period {
  fromMs: number;
  toMs: number;
  /** False when the calendar cannot say whether the rule binds then. */
  certain: boolean;
}

const isOfKind = ({ nonlocal, truck, energy }: NonNullable<Rule['who']['except']>, vehicle: VehicleTraits): boolean =>
  (nonlocal ?? vehicle.nonlocal) === vehicle.nonlocal &&
  (truck ?? vehicle.truck) === vehicle.truck &&
  (energy ?? vehicle.energy) === vehicle.energy;

/** Whether the rule is about this kind of vehicle at all, whatever the time and its permits. */
export const concerns = ({ who }: Rule, vehicle: VehicleTraits): boolean =>
  isOfKind(who, vehicle) && !(who.except && isOfKind(who.except, vehicle));

function bindsOnDate(calendar: Calendar, rule: Rule, vehicle: VehicleTraits, date: string): Truth {
  if (rule.dates && !rangeOn([rule.dates], date)) return 'no';
  const excusing = vehicle.permits.filter(({ type }) => rule.who.withoutPermit?.includes(type));
  if (rangeOn(excusing, date)) return 'no';
  if (rule.days === 'daily') return 'yes';
  return rule.days === 'workdays' ? isWorkday(calendar, date) : isTailDay(calendar, vehicle.tail, date);
}

/** The one evaluator: when a rule binds a vehicle, in order, over every Beijing day that `fromMs..toMs` touches. */
export function bindingPeriods(
  calendar: Calendar,
  rule: Rule,
  vehicle: VehicleTraits,
  fromMs: number,
  toMs: number,
): Period[] {
  const periods: Period[] = [];
  if (!concerns(rule, vehicle)) return periods;
  const hours = [...rule.hours].sort((a, b) => minutesOf(a.from) - minutesOf(b.from));
  for (let midnight = startOfDay(fromMs); midnight <= toMs; midnight += DAY_MS) {
    const binds = bindsOnDate(calendar, rule, vehicle, beijingDate(midnight));
    if (binds === 'no') continue;
    for (const { from, to } of hours) {
      const period = {
        fromMs: midnight + minutesOf(from) * MINUTE_MS,
        toMs: midnight + minutesOf(to) * MINUTE_MS,
        certain: binds === 'yes',
      };
      const last = periods.at(-1);
      if (last?.certain === period.certain && last.toMs >= period.fromMs) last.toMs = Math.max(last.toMs, period.toMs);
      else periods.push(period);
    }
  }
  return periods;
}

export function ruleBinds(calendar: Calendar, rule: Rule, vehicle: VehicleTraits, atMs: number): Truth {
  const period = bindingPeriods(calendar, rule, vehicle, atMs, atMs).find(
    ({ fromMs, toMs }) => fromMs <= atMs && atMs < toMs,
  );
  if (!period) return 'no';
  return period.certain ? 'yes' : 'unknown';
}
