import type { Language } from '../rules';
import { beijingClock, beijingDate, DAY_MS, startOfDay, weekdayOf } from '../time';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = {
  zh: ['周一', '周二', '周三', '周四', '周五', '周六', '周日'],
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
};

/** Takes 1 for Monday to 7 for Sunday. */
export const weekdayName = (weekday: number, lang: Language): string => WEEKDAYS[lang][weekday - 1];

/** `8 Jan` or `1月8日`, from `2027-01-08`. */
export function formatDay(date: string, lang: Language): string {
  const [, month, day] = date.split('-').map(Number);
  return lang === 'zh' ? `${month}月${day}日` : `${day} ${MONTHS[month - 1]}`;
}

/** `8 Jan 2027` or `2027年1月8日`. */
export function formatDate(date: string, lang: Language): string {
  const year = date.slice(0, 4);
  return lang === 'zh' ? `${year}年${formatDay(date, lang)}` : `${formatDay(date, lang)} ${year}`;
}

/** A Beijing time with as much of its date as is needed: `07:00`, `07:00 tomorrow`, `07:00 on Fri`, `07:00 on 8 Feb`. */
export function formatMoment(atMs: number, nowMs: number, lang: Language): string {
  const clock = beijingClock(atMs);
  const daysAhead = (startOfDay(atMs) - startOfDay(nowMs)) / DAY_MS;
  if (daysAhead === 0) return clock;
  if (daysAhead === 1) return lang === 'zh' ? `明天 ${clock}` : `${clock} tomorrow`;

  const date = beijingDate(atMs);
  const format = date.slice(0, 4) === beijingDate(nowMs).slice(0, 4) ? formatDay : formatDate;
  const day = daysAhead > 1 && daysAhead < 7 ? weekdayName(weekdayOf(date), lang) : format(date, lang);
  return lang === 'zh' ? `${day} ${clock}` : `${clock} on ${day}`;
}
