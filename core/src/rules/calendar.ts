import { weekdayOf } from '../time';
import type { Calendar } from './rulebook';

export type Truth = 'yes' | 'no' | 'unknown';

/** The first of the date ranges that includes the date. */
export const rangeOn = <T extends { from: string; to: string }>(ranges: readonly T[], date: string): T | undefined =>
  ranges.find(({ from, to }) => from <= date && date <= to);

export function isWorkday(calendar: Calendar, date: string): Truth {
  if (weekdayOf(date) > 5 || rangeOn(calendar.holidays, date)) return 'no';
  return calendar.holidayYears.includes(Number(date.slice(0, 4))) ? 'yes' : 'unknown';
}

function isAmong(tails: readonly number[] | undefined, tail: number | null): Truth {
  if (tails?.length === 0) return 'no';
  if (!tails || tail === null) return 'unknown';
  return tails.includes(tail) ? 'yes' : 'no';
}

function overriddenTails(override: Calendar['overrides'][number], date: string): number[] {
  if (override.kind === 'tails') return override.tails;
  if (override.kind === 'suspended') return [];
  return Number(date.slice(8)) % 2 ? [0, 2, 4, 6, 8] : [1, 3, 5, 7, 9];
}

export function isTailDay(calendar: Calendar, tail: number | null, date: string): Truth {
  const override = rangeOn(calendar.overrides, date);
  if (override) return isAmong(overriddenTails(override, date), tail);
  const workday = isWorkday(calendar, date);
  if (workday === 'no') return 'no';
  const listed = isAmong(rangeOn(calendar.rotation, date)?.tails[weekdayOf(date) - 1], tail);
  return listed === 'yes' ? workday : listed;
}

/** The last date that the rotation covers. */
export const rotationEnd = ({ rotation }: Calendar): string | null =>
  rotation.reduce<string | null>((last, { to }) => (last && last > to ? last : to), null);
