import { type Closure, type Period, type Rulebook, scheduleFor, type VehicleTraits } from '@bjnav/core/rules';
import { DAY_MS, HOUR_MS, MINUTE_MS, startOfDay } from '@bjnav/core/time';

export const STEP_MS = 10 * MINUTE_MS;
const DAYS_AHEAD = 7;

/** `caution` is a time for which the rotation or the holidays are not published. */
export type Mark = 'restricted' | 'caution' | null;

export interface DayBan {
  closure: Closure;
  /** Cut to the day. */
  periods: Period[];
}

export interface Day {
  startMs: number;
  mark: Mark;
  hours: { startMs: number; mark: Mark }[];
  bans: DayBan[];
}

export interface Week {
  days: Day[];
  /** Bans that no choice of time escapes. Marking them would mark every hour and hide the ones that do lift. */
  constant: Closure[];
}

export function markBetween(bans: readonly DayBan[], fromMs: number, toMs: number): Mark {
  const met = bans.flatMap(({ periods }) => periods).filter((period) => period.fromMs < toMs && fromMs < period.toMs);
  if (met.length === 0) return null;
  return met.some(({ certain }) => certain) ? 'restricted' : 'caution';
}

function dayFrom(startMs: number, closures: readonly Closure[]): Day {
  const endMs = startMs + DAY_MS;
  const bans = closures.flatMap((closure) => {
    const periods = closure.periods
      .map((period) => ({ ...period, fromMs: Math.max(period.fromMs, startMs), toMs: Math.min(period.toMs, endMs) }))
      .filter(({ fromMs, toMs }) => fromMs < toMs);
    return periods.length > 0 ? { closure, periods } : [];
  });
  const hours = Array.from({ length: DAY_MS / HOUR_MS }, (_, hour) => startMs + hour * HOUR_MS).map((hourMs) => ({
    startMs: hourMs,
    mark: markBetween(bans, hourMs, hourMs + HOUR_MS),
  }));
  return { startMs, bans, hours, mark: markBetween(bans, startMs, endMs) };
}

/** Today and the next 7 days in Beijing, with the hours in which some ban binds the car. */
export function weekFor(rulebook: Rulebook | null, vehicle: VehicleTraits | null, nowMs: number): Week {
  const schedule = rulebook && vehicle && scheduleFor(rulebook, vehicle, nowMs, nowMs + DAYS_AHEAD * DAY_MS);
  const bans = schedule?.closures.filter(({ kind }) => kind === 'ban') ?? [];
  const constant = bans.filter(({ periods: [first] }) => first.fromMs <= nowMs && first.toMs === schedule?.toMs);
  const timed = bans.filter((ban) => !constant.includes(ban));
  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, day) => dayFrom(startOfDay(nowMs) + day * DAY_MS, timed));
  return { days, constant };
}

/** The instant itself, or the picker's first step after now if it has gone by. */
export const notBefore = (nowMs: number, atMs: number): number =>
  atMs > nowMs ? atMs : (Math.floor(nowMs / STEP_MS) + 1) * STEP_MS;
