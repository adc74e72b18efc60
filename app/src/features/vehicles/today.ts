import {
  type Closure,
  type Language,
  type Period,
  rangeOn,
  type Rulebook,
  scheduleFor,
  type VehicleTraits,
} from '@bjnav/core/rules';
import { beijingClock, beijingDate, DAY_MS } from '@bjnav/core/time';
import type { Tone } from '@/theme';
import { tailDayFor } from './tailDay';
import { todayStrings } from './todayStrings';

export interface Notice {
  id: string;
  /** A ban that is over for the day has no notice. */
  binds: 'now' | 'perhaps' | 'later';
  title: string;
  text: string;
}

export interface Today {
  /** The one line that matters most for the rest of the day. */
  headline: { tone: Tone; text: string };
  notices: Notice[];
  tailDay: { title: string; text: string } | null;
}

const isAllDay = ([first]: Period[]): boolean => first.toMs - first.fromMs === DAY_MS;

const endClock = ({ toMs }: Period): string => beijingClock(toMs).replace('00:00', '24:00');

function hoursText(periods: Period[], lang: Language): string {
  const t = todayStrings[lang];
  if (isAllDay(periods)) return t.allDay;
  return periods.map((period) => `${beijingClock(period.fromMs)}-${endClock(period)}`).join(t.listSeparator);
}

/** The rush hours and a tail day between them read as one span. */
function joined(periods: Period[]): Period[] {
  const spans: Period[] = [];
  for (const period of [...periods].sort((a, b) => a.fromMs - b.fromMs)) {
    const last = spans.at(-1);
    if (last && period.fromMs <= last.toMs) last.toMs = Math.max(last.toMs, period.toMs);
    else spans.push({ ...period });
  }
  return spans;
}

/** One for each span of each ban, the first to end at the top. */
function banNotices(bans: Closure[], nowMs: number, lang: Language): Notice[] {
  const t = todayStrings[lang];
  return bans
    .flatMap((ban) => ban.periods.filter(({ toMs }) => toMs > nowMs).map((period) => ({ ...ban, period })))
    .sort((a, b) => a.period.toMs - b.period.toMs)
    .map(({ ruleId: id, title: rule, zoneName, period }) => {
      const title = `${hoursText([period], lang)} ${zoneName[lang]}`;
      if (!period.certain) return { id, binds: 'perhaps', title, text: t.calendarMissing(rule[lang]) };
      return { id, binds: period.fromMs <= nowMs ? 'now' : 'later', title, text: rule[lang] };
    });
}

/** A ban with hours is news, so it comes before one that holds all day, and so does not knowing. */
function banHeadline(bans: Closure[], nowMs: number, lang: Language): Today['headline'] | null {
  const t = todayStrings[lang];
  const zones = bans
    .map(({ zoneId, zoneName }) => {
      const periods = bans.filter((ban) => ban.zoneId === zoneId).flatMap((ban) => ban.periods);
      const ahead = joined(periods).filter(({ toMs }) => toMs > nowMs);
      return { where: zoneName[lang], ahead, certain: periods.every(({ certain, toMs }) => certain || toMs <= nowMs) };
    })
    .filter(({ ahead }) => ahead.length > 0);
  const zone = zones.find(({ ahead }) => !isAllDay(ahead)) ?? zones.at(0);
  if (!zone) return null;
  if (!zone.certain) return { tone: 'caution', text: t.unpublished };
  const text = isAllDay(zone.ahead)
    ? t.restrictedAllDay(zone.where)
    : t.restricted(hoursText(zone.ahead, lang), zone.where);
  return { tone: 'restricted', text };
}

function bansToday(
  rulebook: Rulebook,
  vehicle: VehicleTraits,
  nowMs: number,
): Record<'forPermit' | 'others', Closure[]> {
  const bans = scheduleFor(rulebook, vehicle, nowMs, nowMs).closures.filter(({ kind }) => kind === 'ban');
  const forPermit = bans.filter(({ ruleId }) => rulebook.rules.find(({ id }) => id === ruleId)?.who.withoutPermit);
  return { forPermit, others: bans.filter((ban) => !forPermit.includes(ban)) };
}

/** The reasons why a day with no known ban still cannot be called clear. */
function doubtsAbout(rulebook: Rulebook, vehicle: VehicleTraits, simulated: boolean, lang: Language): Notice[] {
  const t = todayStrings[lang];
  const holds = { simulated, unreadable: rulebook.unreadableRules > 0, truck: vehicle.truck };
  return (['simulated', 'unreadable', 'truck'] as const)
    .filter((id) => holds[id])
    .map((id) => ({ id, binds: 'perhaps', title: t[`${id}Title`], text: t[`${id}Text`] }));
}

/** What the rules mean for one vehicle on the Beijing day of `nowMs`. */
export function todayFor(rulebook: Rulebook, vehicle: VehicleTraits, nowMs: number, lang: Language): Today {
  const t = todayStrings[lang];
  const today = beijingDate(nowMs);
  const { forPermit, others } = bansToday(rulebook, vehicle, nowMs);
  const real = { ...vehicle, permits: vehicle.permits.filter((permit) => !permit.simulated) };
  const simulated = bansToday(rulebook, real, nowMs).forPermit.length > forPermit.length;
  const doubts = doubtsAbout(rulebook, vehicle, simulated, lang);
  const notices = [...banNotices(others, nowMs, lang), ...doubts];

  let headline = banHeadline(others, nowMs, lang);
  if (forPermit.length > 0) {
    const tooNarrow = rangeOn(vehicle.permits, today) && t.permitTooNarrow(forPermit[0].zoneName[lang]);
    notices.unshift({ id: 'permit', binds: 'now', title: t.permitTitle, text: tooNarrow ?? t.permitEverywhere });
    headline = { tone: 'restricted', text: tooNarrow ?? t.permitHeadline };
  }
  if (doubts.length > 0) headline ??= { tone: 'caution', text: doubts[0].title };
  headline ??= { tone: 'clear', text: others.length > 0 ? t.clearNow : t.clear };

  return {
    headline: simulated ? { ...headline, text: t.simulation(headline.text) } : headline,
    notices,
    tailDay: tailDayFor(rulebook, vehicle, today, lang),
  };
}
