import { clamp, headingAt, project, type Projection, turnAngle } from '../geo';
import type { Course } from './course';
import { accuracyOf, type Fix } from './fix';
import { stepsNear } from './stepGrid';
import type { Motion } from './track';

export const OFF_ROUTE_M = 50;
export const REVERSED_SKEW = 145;

/** The 50 m allow for this much error. Under a flyover a fix can be far worse, and says so. */
const ALLOWED_ERROR_M = 20;
const WINDOW_M = 40;
const WINDOW_ACCURACIES = 3;
const BEND_ALLOWANCE = 1.5;
const JUMP_WEIGHT = 0.3;
const REVERSED_ACCURACIES = 2.5;
const REVERSED_COST_M = [20, 60] as const;

/** A place on the route where the car might be. */
export interface Match extends Projection {
  roadHeading: number;
  /** Degrees between the car's heading and the road's, 0 to 180. It is 0 while the car's is unknown. */
  skew: number;
}

/** The nearest place on each step that passes within `OFF_ROUTE_M` of where the car may be. */
export function matchesNear({ line, grid }: Course, { fix, heading }: Motion): Match[] {
  const reachM = OFF_ROUTE_M + Math.max(0, accuracyOf(fix) - ALLOWED_ERROR_M);
  const matches: Match[] = [];
  for (const step of stepsNear(grid, fix)) {
    const middleM = (line.alongM[step] + line.alongM[step + 1]) / 2;
    const { alongM, gapM } = project(line, fix, middleM, middleM);
    if (gapM > reachM) continue;
    const roadHeading = headingAt(line, middleM);
    const skew = heading === null ? 0 : Math.abs(turnAngle(roadHeading, heading));
    matches.push({ alongM, gapM, roadHeading, skew });
  }
  return matches;
}

/** Weighs nearness, heading and `strain`, all in metres. The vaguer the fix, the more its heading decides. */
export function likeliest(matches: readonly Match[], fix: Fix, strain: (match: Match) => number): Match | null {
  const reversedM = clamp(REVERSED_ACCURACIES * accuracyOf(fix), ...REVERSED_COST_M);
  const cost = (match: Match): number => match.gapM + (reversedM * match.skew) / 180 + strain(match);
  return matches.reduce<Match | null>((best, match) => (best && cost(best) <= cost(match) ? best : match), null);
}

/** The likeliest place that the car can have reached from `fromM` by moving `movedM`. A loop's later pass is not one. */
export function reachableMatch(
  matches: readonly Match[],
  { fix, unseenM }: Motion,
  fromM: number,
  movedM: number,
): Match | null {
  const windowM = WINDOW_M + WINDOW_ACCURACIES * accuracyOf(fix) + BEND_ALLOWANCE * movedM + unseenM;
  const reachable = matches.filter(({ alongM }) => Math.abs(alongM - fromM) <= windowM);
  const weight = (JUMP_WEIGHT * WINDOW_M) / (WINDOW_M + unseenM);
  return likeliest(
    reachable,
    fix,
    ({ alongM, skew }) => weight * Math.abs(alongM - fromM - (skew < REVERSED_SKEW ? movedM : -movedM)),
  );
}
