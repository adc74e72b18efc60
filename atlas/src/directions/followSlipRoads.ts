import type { Drive, Step } from './drive';
import { ONE_JUNCTION_M, SLIP_ROAD_M } from './joinCloseSteps';
import { isLink, isUnnamed, isOneWay, ringBit } from './roadKinds';
import { angleOf, isUTurn, sideOf, sideOfAngle, SLIGHT } from './turns';

/** The first edge past the short connector that the step turns into. */
function pastConnector({ roads, edges, alongM }: Drive, step: Step, nextFirst: number): number {
  let last = step.last;
  for (; last + 1 < nextFirst; last++) {
    const edge = edges[last];
    const isSlipRoad = isLink(roads, edge) || (isOneWay(roads, edge) && isUnnamed(roads, edge));
    if (alongM[last + 1] - alongM[step.first] > (isSlipRoad ? SLIP_ROAD_M : ONE_JUNCTION_M)) break;
  }
  return last;
}

/** A slip road leaves at a slant, but the driver is turning right or turning back. Measures the turn to its far end. */
export const followSlipRoads = (drive: Drive, steps: Step[]): Step[] =>
  steps.map((step, i) => {
    const { roads, edges } = drive;
    if (step.kind.startsWith('roundabout') || ringBit(roads, edges[step.first - 1])) return step;
    const last = pastConnector(drive, step, steps[i + 1]?.first ?? edges.length);
    if (last === step.last) return step;
    const whole: Step = { kind: 'turn', first: step.first, last };
    const angle = angleOf(drive, whole);
    const goesOnTurning =
      Math.abs(angle) > Math.max(SLIGHT, Math.abs(angleOf(drive, step))) && sideOfAngle(angle) === sideOf(drive, step);
    return goesOnTurning || isUTurn(drive, whole) ? whole : step;
  });
