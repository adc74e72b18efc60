import { beijingDate, beijingInstant } from '@bjnav/core/time';
import { z } from 'zod';
import { InputError, quoted } from '../inputError';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const TIME_OF_DAY =
  /(?:^|[t\s,]|(?<=[日号]))(?<hour>\d\d?)(?<rest>:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(?<half>[ap]m)? ?(?<utc>z|utc|gmt)?(?:(?<sign>[+-])(?<offsetHours>[01]?\d)(?::?(?<offsetMinutes>[0-5]\d))?)?$/;
const EPOCH_SECONDS = /^\d{10}([.,]\d+)?$/;
const EPOCH_MILLISECONDS = /^\d{13}$/;

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');
const tidy = (typed: string): string => typed.normalize('NFKC').trim().toLowerCase();

/** Year, month and day, from whichever order they were written in. */
function inIsoOrder(parts: string[], typed: string): number[] {
  const monthName = parts.find((part) => /^[a-z]{3,}$/.test(part));
  const [first, second, third] = parts.filter((part) => part !== monthName).map(Number);
  if (monthName) {
    const month = MONTHS.findIndex((name) => name.startsWith(monthName)) + 1;
    return first > 31 ? [first, month, second] : [second, month, first];
  }
  if (first > 31 || third <= 31) return [first, second, third];
  if (first <= 12 && second <= 12 && first !== second) {
    throw new InputError(`${quoted(typed)} could be day first or month first. Write it as YYYY-MM-DD.`);
  }
  return first > 12 ? [third, second, first] : [third, first, second];
}

function calendarDate(text: string, typed: string): string {
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.split(/[-–/.,\s年月日号]+/).filter(Boolean);
  const [year, month, day] = parts.length === 3 ? inIsoOrder(parts, typed) : [];
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  if (!z.regexes.date.test(date) || year < 1970)
    throw new InputError(`${quoted(typed)} is not a date. Write it as YYYY-MM-DD.`);
  return date;
}

/** Reads a date and time as epoch milliseconds. With no offset it is Beijing time, and with no time it is midnight. */
export function readInstant(typed: string): number {
  const text = tidy(typed);
  if (EPOCH_MILLISECONDS.test(text)) return Number(text);
  if (EPOCH_SECONDS.test(text)) return Math.round(Number(text.replace(',', '.')) * 1000);

  const match = TIME_OF_DAY.exec(text);
  const date = calendarDate(text.slice(0, match?.index), typed);
  if (!match?.groups) return beijingInstant(date);

  const { hour, rest, half, utc, sign = '+', offsetHours = utc ? '0' : '8', offsetMinutes = '00' } = match.groups;
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  const atMs = Date.parse(
    `${date}T${twoDigits(hours)}${rest.replace(',', '.')}${sign}${twoDigits(offsetHours)}:${offsetMinutes}`,
  );
  if (Number.isNaN(atMs) || (half && Number(hour) > 12))
    throw new InputError(`${quoted(typed)} has no such time of day.`);
  return atMs;
}

/** Reads a Beijing date as `YYYY-MM-DD`, also from a spreadsheet that has added a time to it. */
export const readDate = (typed: string): string => beijingDate(readInstant(typed));
