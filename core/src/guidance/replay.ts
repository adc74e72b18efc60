import type { Course } from './course';
import type { Fix } from './fix';
import { guide } from './guide';
import { startGuidance } from './start';
import type { GuidanceStep } from './state';

export const TICK_MS = 1000;

/** Drives a trace, which is in order of time, as far as the arrival. Its gaps get the ticks that the app would send. */
export function* replayFixes(course: Course, fixes: readonly Fix[]): Generator<GuidanceStep> {
  let step: GuidanceStep = { state: startGuidance(course, fixes[0].atMs), events: [] };
  for (const fix of fixes) {
    while (step.state.signal !== 'lost' && step.state.atMs + TICK_MS < fix.atMs) {
      step = guide(course, step.state, { type: 'tick', atMs: step.state.atMs + TICK_MS });
      yield step;
    }
    step = guide(course, step.state, { type: 'fix', fix });
    yield step;
    if (step.state.phase === 'arrived') return;
  }
}
