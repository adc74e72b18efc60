import { edgesLeaving, isDrivable, startNode } from '../pack';
import type { Drive, Step } from './drive';
import { isDriveway, isRoundabout } from './roadKinds';

function exitsPassed({ roads, edges }: Drive, entry: Step, exit: Step): number {
  const isExit = (edge: number): boolean =>
    isDrivable(roads, edge) && !isRoundabout(roads, edge) && !isDriveway(roads, edge);
  return edges
    .slice(entry.first + 1, exit.first)
    .filter((onward) => edgesLeaving(roads, startNode(roads, onward)).some((edge) => edge !== onward && isExit(edge)))
    .length;
}

/** Gives a roundabout's entry and exit the exit's number. Entries and driveways are not counted. */
export const countRoundaboutExits = (drive: Drive, steps: Step[]): Step[] =>
  steps.map((step, i) => {
    const entry: Step | undefined = step.kind === 'roundabout' ? step : steps[i - 1];
    const exit: Step | undefined = step.kind === 'roundabout' ? steps[i + 1] : step;
    if (entry?.kind !== 'roundabout' || exit?.kind !== 'roundabout-exit') return step;
    return { ...step, exitNumber: exitsPassed(drive, entry, exit) + 1 };
  });

const UNTAGGED_ARC_M = 30;

const isGap = ({ alongM }: Drive, exit?: Step, entry?: Step): boolean =>
  exit?.kind === 'roundabout-exit' &&
  entry?.kind === 'roundabout' &&
  alongM[entry.first] - alongM[exit.first] <= UNTAGGED_ARC_M;

/** A short arc that lacks the tag does not take the car off the roundabout. */
export const mendRoundabouts = (drive: Drive, steps: Step[]): Step[] =>
  steps.filter((step, i) => !isGap(drive, step, steps[i + 1]) && !isGap(drive, steps[i - 1], step));
