import { z } from 'zod';
import { beijingIso } from '../time';
import { passingMs, type Trip } from './judge';

/** How far real driving times may stray from the estimate: 30% sooner to 50% later. */
export const FASTEST_PACE = 0.7;
export const SLOWEST_PACE = 1.5;

/** Stretches are in whole metres, and a timeline is not. */
const ROUNDING_M = 2;

export const closeCallSchema = z.object({
  ruleId: z.string(),
  /** Be out of the zone by the deadline, be at a destination inside it by then, or do not reach it before then. */
  kind: z.enum(['leaveBy', 'arriveBy', 'enterAfter']),
  deadline: z.string(),
  spareS: z.number(),
});
export type CloseCall = z.infer<typeof closeCallSchema>;

/** The tightest ban that the trip misses as estimated but would meet at another likely pace. */
export function findCloseCall({ stretches, schedule, timeline }: Trip): CloseCall | null {
  const atPace = (atMs: number, pace: number): number => timeline.departMs + (atMs - timeline.departMs) * pace;
  const endM = timeline.alongM[timeline.alongM.length - 1] - ROUNDING_M;
  const calls: CloseCall[] = [];
  for (const { ruleId, zoneId, periods } of schedule.closures.filter(({ kind }) => kind === 'ban')) {
    const note = (kind: CloseCall['kind'], deadlineMs: number, estimateMs: number): void => {
      const spareS = Math.floor(Math.abs(deadlineMs - estimateMs) / 1000);
      calls.push({ ruleId, kind, deadline: beijingIso(deadlineMs), spareS });
    };
    for (const stretch of stretches.filter((candidate) => candidate.zoneId === zoneId)) {
      const reachMs = passingMs(timeline, stretch.fromM);
      const passMs = passingMs(timeline, stretch.toM);
      const finish = stretch.toM < endM ? 'leaveBy' : 'arriveBy';
      for (const { fromMs, toMs } of periods) {
        if (passMs < fromMs && atPace(passMs, SLOWEST_PACE) >= fromMs) note(finish, fromMs, passMs);
        if (reachMs >= toMs && atPace(reachMs, FASTEST_PACE) < toMs) note('enterAfter', toMs, reachMs);
      }
    }
  }
  return calls.sort((a, b) => a.spareS - b.spareS)[0] ?? null;
}
