// Beijing keeps UTC+8 all year, so a fixed offset is exact and ignores the device's own zone.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const OFFSET_MS = 8 * HOUR_MS;

// These run dozens of times for each route, and `toISOString` is slow.
const wallClock = (atMs: number): Date => new Date(atMs + OFFSET_MS);
const digits = (value: number, count = 2): string => String(value).padStart(count, '0');

/** `2027-01-06` */
export function beijingDate(atMs: number): string {
  const wall = wallClock(atMs);
  return `${digits(wall.getUTCFullYear(), 4)}-${digits(wall.getUTCMonth() + 1)}-${digits(wall.getUTCDate())}`;
}

/** `07:30` */
export function beijingClock(atMs: number): string {
  const wall = wallClock(atMs);
  return `${digits(wall.getUTCHours())}:${digits(wall.getUTCMinutes())}`;
}

/** `2027-01-06T07:30:00+08:00` */
export const beijingIso = (atMs: number): string =>
  `${beijingDate(atMs)}T${beijingClock(atMs)}:${digits(wallClock(atMs).getUTCSeconds())}+08:00`;

/** The midnight in Beijing at or before an instant. */
export const startOfDay = (atMs: number): number => Math.floor((atMs + OFFSET_MS) / DAY_MS) * DAY_MS - OFFSET_MS;

export const minutesOf = (clock: string): number => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

export const beijingInstant = (date: string, clock = '00:00'): number =>
  Date.parse(date) - OFFSET_MS + minutesOf(clock) * MINUTE_MS;

export const addDays = (date: string, days: number): string => beijingDate(beijingInstant(date) + days * DAY_MS);

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay() || 7;
