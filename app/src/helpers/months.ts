import { addDays, weekdayOf } from '@bjnav/core/time';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const WEEKS_SHOWN = 6;

export const firstOfMonth = (date: string): string => `${date.slice(0, 8)}01`;

export const monthBefore = (date: string): string => firstOfMonth(addDays(firstOfMonth(date), -1));

export const monthAfter = (date: string): string => firstOfMonth(addDays(firstOfMonth(date), 31));

/** Six weeks from Monday that hold the whole month, so that a calendar keeps its height from month to month. */
export function weeksAround(month: string): string[][] {
  const monday = addDays(month, 1 - weekdayOf(month));
  return Array.from({ length: WEEKS_SHOWN }, (_, week) => WEEK.map((day) => addDays(monday, week * WEEK.length + day)));
}
