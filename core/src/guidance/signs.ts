import type { Guidance, Sign } from './state';

/** How long a sign must hold, fix after fix, before it counts. */
const PATIENCE_MS: Record<Sign, number> = {
  away: 5000,
  wrongWay: 5000,
  beside: 8000,
  elsewhere: 8000,
  rejoining: 2000,
  atPin: 8000,
};

/** Starts the clock of each sign seen, keeps those that were running, and drops the rest. */
export function timeSigns(
  since: Guidance['since'],
  seen: Partial<Record<Sign, boolean>>,
  atMs: number,
): Guidance['since'] {
  const running: Guidance['since'] = {};
  for (const sign of Object.keys(seen) as Sign[]) if (seen[sign]) running[sign] = since[sign] ?? atMs;
  return running;
}

export const hasLasted = (since: Guidance['since'], sign: Sign, atMs: number): boolean =>
  atMs - (since[sign] ?? Infinity) >= PATIENCE_MS[sign];
