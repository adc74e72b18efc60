import { formatDay, weekdayName } from '@bjnav/core/phrases';
import {
  type Calendar,
  concerns,
  isTailDay,
  type Language,
  rangeOn,
  type Rulebook,
  type VehicleTraits,
} from '@bjnav/core/rules';
import { addDays, weekdayOf } from '@bjnav/core/time';
import { todayStrings } from './todayStrings';

const DAYS_SEARCHED = 60;

/** Null as soon as a day on the way is not published: a later one would not be known to be the next. */
function nextTailDay(calendar: Calendar, tail: number, today: string): string | null {
  for (let ahead = 0; ahead < DAYS_SEARCHED; ahead += 1) {
    const date = addDays(today, ahead);
    const restricted = isTailDay(calendar, tail, date);
    if (restricted !== 'no') return restricted === 'yes' ? date : null;
  }
  return null;
}

/** The vehicle's weekday in the current rotation, and the next date on which it is really restricted. */
export function tailDayFor(
  rulebook: Rulebook,
  vehicle: VehicleTraits,
  today: string,
  lang: Language,
): { title: string; text: string } | null {
  const t = todayStrings[lang];
  const { tail } = vehicle;
  if (!rulebook.rules.some((rule) => rule.days === 'tailDays' && concerns(rule, vehicle))) {
    // The rules hold only some of the limits on trucks, so they cannot say that one is exempt.
    if (vehicle.truck) return null;
    return rulebook.unreadableRules > 0
      ? { title: t.tailUnpublished, text: t.rotationEnded }
      : { title: t.exemptTitle, text: t.exemptText };
  }
  const rotation = rangeOn(rulebook.calendar.rotation, today);
  if (!rotation || tail === null) return { title: t.tailUnpublished, text: t.rotationEnded };

  const weekdays = rotation.tails.flatMap((tails, index) => (tails.includes(tail) ? weekdayName(index + 1, lang) : []));
  const next = nextTailDay(rulebook.calendar, tail, today);
  const nextText =
    t.tailSoon.find((_, ahead) => next === addDays(today, ahead)) ??
    (next && t.tailNext(formatDay(next, lang), weekdayName(weekdayOf(next), lang)));
  return {
    title: weekdays.length > 0 ? t.tailDay(tail, weekdays.join(t.listSeparator)) : t.tailFree(tail),
    text: [nextText, t.rotationUntil(formatDay(rotation.to, lang))].filter(Boolean).join('\n'),
  };
}
