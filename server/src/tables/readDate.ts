import { beijingDate, beijingInstant, HOUR_MS, MINUTE_MS } from '@bjnav/core/time';
import { InputError, quoted } from '../inputError';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const TIME_OF_DAY =
  /(?:^|[t\s,]|(?<=[日号]))(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d(?:[.,]\d+)?))? ?(?<half>[ap]m)? ?(?<utc>z|utc|gmt)?(?:(?<sign>[+-])(?<offsetHours>[01]?\d)(?::?(?<offsetMinutes>[0-5]\d))?)?$/;
const EPOCH_SECONDS = /^\d{10}([.,]\d+)?$/;
const EPOCH_MILLISECONDS = /^\d{13}$/;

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
  const date = new Date(Date.UTC(year, month - 1, day));
  if (!(year >= 1970 && year <= 9999) || date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) {
    throw new InputError(`${quoted(typed)} is not a date. Write it as YYYY-MM-DD.`);
  }
  return date.toISOString().slice(0, 10);
}

/** Reads a date and time as epoch milliseconds. With no offset it is Beijing time, and with no time it is midnight. */
export function readInstant(typed: string): number {
  const text = tidy(typed);
  if (EPOCH_MILLISECONDS.test(text)) return Number(text);
  if (EPOCH_SECONDS.test(text)) return Math.round(Number(text.replace(',', '.')) * 1000);

  const match = TIME_OF_DAY.exec(text);
  const date = calendarDate(text.slice(0, match?.index), typed);
  if (!match?.groups) return beijingInstant(date);

  const { hour, minute, second = '0', half, utc, sign, offsetHours = '0', offsetMinutes = '0' } = match.groups;
  const seconds = Number(second.replace(',', '.'));
  if (Number(hour) > (half ? 12 : 23) || Number(minute) > 59 || seconds >= 61) {
    throw new InputError(`${quoted(typed)} has no such time of day.`);
  }
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  const offsetMs = (sign === '-' ? -1 : 1) * (Number(offsetHours) * HOUR_MS + Number(offsetMinutes) * MINUTE_MS);
  const midnight = utc || sign ? Date.parse(date) - offsetMs : beijingInstant(date);
  return midnight + hours * HOUR_MS + Number(minute) * MINUTE_MS + Math.round(seconds * 1000);
}

/** Reads a Beijing date as `YYYY-MM-DD`, also from a spreadsheet that has added a time to it. */
export const readDate = (typed: string): string => beijingDate(readInstant(typed));
