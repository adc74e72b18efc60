import {
  type Closure,
  type Doubt,
  isWorkday,
  type Rulebook,
  type Schedule,
  scheduleFor,
  standingDoubts,
  type VehicleTraits,
} from '@bjnav/core/rules';
import { beijingDate, DAY_MS, startOfDay } from '@bjnav/core/time';
import type { Departure } from '../routing';

/** How far ahead a clear departure is looked for. */
export const LOOK_AHEAD_MS = 7 * DAY_MS;

/** One vehicle leaving at one time: all that a course is judged by. */
export interface Occasion extends Departure {
  rulebook: Rulebook;
  vehicle: VehicleTraits | null;
  schedule: Schedule;
  doubts: Doubt[];
}

export const scheduleBetween = (
  rulebook: Rulebook,
  vehicle: VehicleTraits | null,
  fromMs: number,
  toMs: number,
): Schedule =>
  vehicle
    ? scheduleFor(rulebook, vehicle, fromMs, toMs)
    : { fromMs: startOfDay(fromMs), toMs: startOfDay(toMs) + DAY_MS, closures: [] };

const departure = ({ calendar }: Rulebook, departMs: number): Departure => ({
  departMs,
  workday: isWorkday(calendar, beijingDate(departMs)) !== 'no',
});

export const occasionFor = (rulebook: Rulebook, vehicle: VehicleTraits | null, departMs: number): Occasion => ({
  rulebook,
  vehicle,
  schedule: scheduleBetween(rulebook, vehicle, departMs, departMs + LOOK_AHEAD_MS + DAY_MS),
  doubts: standingDoubts(rulebook, vehicle),
  ...departure(rulebook, departMs),
});

export const postponed = (occasion: Occasion, departMs: number): Occasion => ({
  ...occasion,
  ...departure(occasion.rulebook, departMs),
});

/** Routes keep out of bans, and out of the caveats that the rules say to avoid. */
export const isShunned = ({ rulebook }: Occasion, { kind, ruleId }: Closure): boolean =>
  kind === 'ban' || rulebook.rules.some(({ id, avoid }) => id === ruleId && avoid);
