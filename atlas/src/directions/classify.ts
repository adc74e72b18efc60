import type { ManeuverType } from '@bjnav/core/api';
import { hasFlag, RoadFlag } from '../pack';
import type { Cue } from './cue';
import type { Drive, Step } from './drive';
import { CONNECTOR_M, type Leg } from './legs';
import { isFastRoad, isLink, isOneWay, isSideRoad, ringBit } from './roadKinds';
import { bearsRingName } from './roadNames';
import { angleOf, sideOf, SLIGHT, turnType } from './turns';

/** A 主路 and its 辅路 are often mapped under one name. Of two such carriageways, the 主路 is on the left. */
function crossesToOwnCarriageway({ roads, edges }: Drive, { step, behind, onto }: Leg, landing: number): boolean {
  const [from, to] = [edges[step.first - 1], edges[landing]];
  if (!onto || !isOneWay(roads, from) || !isOneWay(roads, to)) return false;
  if (behind?.zh === `${onto.zh}辅路`) return true;
  return behind?.zh === onto.zh && !isFastRoad(roads, to) && (landing > step.first || isFastRoad(roads, from));
}

export function wayOf(drive: Drive, leg: Leg): Cue['way'] {
  const { roads, edges, alongM } = drive;
  const { step, until, landing } = leg;
  const from = edges[step.first - 1];
  if (landing === null)
    return isLink(roads, from) || alongM[until] - alongM[step.last] < CONNECTOR_M / 3 ? undefined : 'ramp';

  const to = edges[landing];
  const begins = (flag: number): boolean => hasFlag(roads, to, flag) && !hasFlag(roads, from, flag);
  if (isSideRoad(roads, to)) return 'side';
  if (step.kind !== 'fork') return undefined;
  if (isFastRoad(roads, to) && !isFastRoad(roads, from)) return 'main';
  if (crossesToOwnCarriageway(drive, leg, landing)) {
    if (step.branch !== 'left') return 'side';
    // A ring's 主路 is a fast road, and this is not one.
    if (!bearsRingName(roads, to)) return 'main';
  }
  if (begins(RoadFlag.tunnel)) return 'tunnel';
  return begins(RoadFlag.bridge) ? 'bridge' : undefined;
}

function isExit(drive: Drive, step: Step): boolean {
  const { roads, edges } = drive;
  const [from, to] = [edges[step.first - 1], edges[step.first]];
  if (ringBit(roads, from) & ringBit(roads, to)) return false;
  // A ring has no street corners, however squarely its ramp is drawn.
  if (ringBit(roads, from) && isLink(roads, to)) return true;
  if (step.kind === 'turn' && Math.abs(angleOf(drive, step)) > SLIGHT) return false;
  return ringBit(roads, from) !== 0 || (isFastRoad(roads, from) && !isFastRoad(roads, to));
}

export function typeOf(drive: Drive, step: Step, way: Cue['way']): ManeuverType {
  if (step.kind === 'roundabout' || step.kind === 'roundabout-exit') return step.kind;
  const side = sideOf(drive, step);
  if (side === 'middle') return 'keep-middle';
  if (way !== 'main' && isExit(drive, step)) return `exit-${side}`;
  if (step.kind === 'turn') return turnType(drive, step);
  return way === 'ramp' ? `ramp-${side}` : `keep-${side}`;
}
