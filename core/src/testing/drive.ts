import { headingAt, type MeasuredLine, moveBy, positionAt } from '../geo';
import type { Fix } from '../guidance';
import { DEPART_MS, drawnLine, PLANNED_SPEED } from './drawnRoute';

interface Manner {
  speed?: number;
  /** Seconds from the planned departure to the first fix. */
  fromS?: number;
  /** How long the car stands at the end. */
  parkedS?: number;
}

/** Exact fixes, one a second, of a car that keeps a steady speed along a line. */
export function driveLine(line: MeasuredLine, { speed = PLANNED_SPEED, fromS = 0, parkedS = 0 }: Manner = {}): Fix[] {
  const drivingS = Math.ceil(line.lengthM / speed);
  return Array.from({ length: drivingS + parkedS }, (_, second) => ({
    ...positionAt(line, second * speed),
    atMs: DEPART_MS + 1000 * (fromS + second),
    accuracyM: 5,
    speed: second < drivingS ? speed : 0,
    heading: second < drivingS ? headingAt(line, second * speed) : null,
  }));
}

export const drive = (drawing: string, manner?: Manner): Fix[] => driveLine(drawnLine(drawing), manner);

const MEMORY = 0.9;

/** Adds an error that wanders slowly, as a real receiver's does. */
export function withNoise(fixes: readonly Fix[], sigmaM: number, seed: number): Fix[] {
  let state = seed;
  const uniform = (): number => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
  const bell = (): number => 2 * (uniform() + uniform() + uniform()) - 3;
  let error = [0, 0];
  return fixes.map((fix) => {
    error = error.map((metres) => MEMORY * metres + Math.sqrt(1 - MEMORY ** 2) * sigmaM * bell());
    return { ...fix, ...moveBy(moveBy(fix, 0, error[0]), 90, error[1]), accuracyM: 2 * sigmaM };
  });
}
