import { z } from 'zod';
import { clamp, interpolate } from '../geo';
import { beijingIso } from '../time';
import type { Closure, Schedule } from './closures';
import type { Period } from './evaluator';
import type { Rulebook } from './rulebook';
import type { VehicleTraits } from './vehicle';

export const spanSchema = z.object({ fromM: z.number(), toM: z.number() });
export type Span = z.infer<typeof spanSchema>;

export const zoneStretchSchema = spanSchema.extend({
  zoneId: z.string(),
  /** False when the map lacks a fact that the zone needs. */
  certain: z.boolean(),
  /** The last junction before the stretch at which the car can still keep out of the zone. */
  lastExitM: z.number().optional(),
});
export type ZoneStretch = z.infer<typeof zoneStretchSchema>;

export const violationSchema = spanSchema.extend({ ruleId: z.string(), enterAt: z.string() });
export type Violation = z.infer<typeof violationSchema>;

export const verdictSchema = z.enum(['clear', 'restricted', 'unknown']);
export type Verdict = z.infer<typeof verdictSchema>;

/** Why the data cannot say clear. `calendar` is no rotation or holidays for the date. */
export const doubtSchema = z.enum(['noVehicle', 'truck', 'unreadableRule', 'calendar', 'missingZone']);
export type Doubt = z.infer<typeof doubtSchema>;

/** Where the car is when: it has driven `alongM[i]` at `timesS[i]` seconds after `departMs`. Both ascend. */
export interface Timeline {
  departMs: number;
  alongM: ArrayLike<number>;
  timesS: ArrayLike<number>;
}

export interface Trip {
  stretches: readonly ZoneStretch[];
  schedule: Schedule;
  timeline: Timeline;
}

/** A piece of the trip driven while a closure is, or may be, in force. */
export interface Encounter extends Span {
  closure: Closure;
  stretch: ZoneStretch;
  period: Period;
  enterMs: number;
  leaveMs: number;
}

export interface Judgement {
  verdict: Verdict;
  violations: Violation[];
  caveats: Violation[];
  doubts: Doubt[];
}

export const passingMs = ({ departMs, alongM, timesS }: Timeline, metres: number): number =>
  departMs + 1000 * interpolate(alongM, timesS, metres);

/** In driving order. Whatever lies before the timeline's first distance is already driven, and is left out. */
export function encounters({ stretches, schedule, timeline }: Trip): Encounter[] {
  const found: Encounter[] = [];
  for (const stretch of stretches) {
    if (stretch.toM < timeline.alongM[0]) continue;
    const reachMs = passingMs(timeline, stretch.fromM);
    const passMs = passingMs(timeline, stretch.toM);
    const metresAt = (atMs: number): number =>
      clamp(
        interpolate(timeline.timesS, timeline.alongM, (atMs - timeline.departMs) / 1000),
        stretch.fromM,
        stretch.toM,
      );
    for (const closure of schedule.closures) {
      if (closure.zoneId !== stretch.zoneId) continue;
      for (const period of closure.periods) {
        if (period.fromMs > passMs || period.toMs <= reachMs) continue;
        const enterMs = Math.max(reachMs, period.fromMs);
        const leaveMs = Math.min(passMs, period.toMs);
        found.push({ closure, stretch, period, enterMs, leaveMs, fromM: metresAt(enterMs), toM: metresAt(leaveMs) });
      }
    }
  }
  return found.sort((a, b) => a.fromM - b.fromM);
}

/** The doubts that hold whichever way the vehicle drives. */
export function standingDoubts(rulebook: Rulebook, vehicle: VehicleTraits | null): Doubt[] {
  if (!vehicle) return ['noVehicle'];
  const doubts: Doubt[] = [];
  if (vehicle.truck) doubts.push('truck');
  if (rulebook.unreadableRules > 0) doubts.push('unreadableRule');
  return doubts;
}

export function judgeTrip(trip: Trip, standing: readonly Doubt[]): Judgement {
  const { schedule, timeline } = trip;
  const violations: Violation[] = [];
  const caveats: Violation[] = [];
  const doubts = new Set(standing);
  if (passingMs(timeline, 0) < schedule.fromMs || passingMs(timeline, Infinity) >= schedule.toMs)
    doubts.add('calendar');
  for (const { closure, stretch, period, enterMs, fromM, toM } of encounters(trip)) {
    const piece = {
      ruleId: closure.ruleId,
      fromM: Math.round(fromM),
      toM: Math.round(toM),
      enterAt: beijingIso(enterMs),
    };
    if (closure.kind === 'caveat') caveats.push(piece);
    else if (!stretch.certain) doubts.add('missingZone');
    else if (!period.certain) doubts.add('calendar');
    else violations.push(piece);
  }
  const verdict = violations.length > 0 ? 'restricted' : doubts.size > 0 ? 'unknown' : 'clear';
  return { verdict, violations, caveats, doubts: [...doubts] };
}
