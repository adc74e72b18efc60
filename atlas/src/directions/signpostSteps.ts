import type { ManeuverType } from '@bjnav/core/api';
import { hasFlag, nodePosition, RoadFlag, startNode } from '../pack';
import type { Cue } from './cue';
import type { Drive, Step } from './drive';
import { lookAhead, lookBack, signText, throughRoadName } from './lookAround';
import { isFastRoad, isLink, isSideRoad, ringBit } from './roadKinds';
import { bridgeName, signedPlaces, textOf } from './roadNames';
import { angleOf, sideOf, SLIGHT, turnType } from './turns';

// A link up to this long is a gap between carriageways. A longer one is a ramp, and is called one.
const CONNECTOR_M = 150;
const NAME_WITHIN_M = 300;
const TOWARDS_WITHIN_M = 2500;
const BRIDGE_WITHIN_M = 150;

/** A step with the leg that follows it. */
interface Leg {
  step: Step;
  /** The first edge of the next step. */
  until: number;
  /** The first edge of the road that the step leads straight onto. Null when it leads onto a ramp. */
  landing: number | null;
}

function legAfter({ roads, edges, alongM }: Drive, step: Step, until: number): Leg {
  let landing = step.last;
  while (landing < until && isLink(roads, edges[landing])) landing++;
  return {
    step,
    until,
    landing: landing < until && alongM[landing] - alongM[step.last] <= CONNECTOR_M ? landing : null,
  };
}

function wayOf(drive: Drive, { step, until, landing }: Leg): Cue['way'] {
  const { roads, edges, alongM } = drive;
  const from = edges[step.first - 1];
  if (landing === null)
    return isLink(roads, from) || alongM[until] - alongM[step.last] < CONNECTOR_M / 3 ? undefined : 'ramp';
  const to = edges[landing];
  if (isSideRoad(roads, to)) return 'side';
  if (step.kind !== 'fork') return undefined;
  if (isFastRoad(roads, to) && !isFastRoad(roads, from)) return 'main';
  if (hasFlag(roads, to, RoadFlag.tunnel) && !hasFlag(roads, from, RoadFlag.tunnel)) return 'tunnel';
  return hasFlag(roads, to, RoadFlag.bridge) && !hasFlag(roads, from, RoadFlag.bridge) ? 'bridge' : undefined;
}

function isExit(drive: Drive, step: Step): boolean {
  const { roads, edges } = drive;
  const [from, to] = [edges[step.first - 1], edges[step.first]];
  if (step.kind === 'turn' && Math.abs(angleOf(drive, step)) > SLIGHT) return false;
  return ringBit(roads, from) !== 0 || (isFastRoad(roads, from) && !isFastRoad(roads, to));
}

function typeOf(drive: Drive, step: Step, way: Cue['way']): ManeuverType {
  if (step.kind === 'roundabout' || step.kind === 'roundabout-exit') return step.kind;
  const side = sideOf(drive, step);
  if (side === 'middle') return 'keep-middle';
  if (isExit(drive, step)) return `exit-${side}`;
  if (step.kind === 'turn') return turnType(drive, step);
  return way === 'ramp' ? `ramp-${side}` : `keep-${side}`;
}

function signpost(drive: Drive, step: Step, since: number, leg: Leg): Cue {
  const { roads, edges, alongM } = drive;
  const { landing, until } = leg;
  const node = startNode(roads, edges[step.first]);
  const behind = lookBack(
    drive,
    throughRoadName,
    step.first,
    isFastRoad(roads, edges[step.first - 1]) ? TOWARDS_WITHIN_M : 0,
    since,
  );
  const onto = landing === null ? null : lookAhead(drive, throughRoadName, landing, NAME_WITHIN_M, until);
  const joinsOwnMainRoad = step.kind === 'fork' && onto !== null && behind?.zh === `${onto.zh}辅路`;
  const way = joinsOwnMainRoad ? 'main' : wayOf(drive, leg);
  const type = typeOf(drive, step, way);
  const cue: Cue = {
    type,
    at: nodePosition(roads, node),
    alongM: alongM[step.first],
    onto,
    stays:
      onto !== null &&
      onto.zh === behind?.zh &&
      isSideRoad(roads, edges[step.first - 1]) === (way === 'side') &&
      way !== 'main',
    way,
    towards: lookAhead(drive, signText, leg.step.first, CONNECTOR_M, until),
    bridge:
      lookAhead(drive, bridgeName, step.first, BRIDGE_WITHIN_M, until) ??
      lookBack(drive, bridgeName, step.first, BRIDGE_WITHIN_M, since),
    exitNumber: step.exitNumber,
  };
  if (type.startsWith('exit')) {
    cue.leaves = behind;
    cue.exitRef = textOf(roads, roads.nodeExitRef[node]).replaceAll(';', '/');
    cue.exitName = signedPlaces(textOf(roads, roads.nodeExitName[node]).replace(/出口$/, ''));
    if (cue.exitRef) cue.towards ??= cue.exitName;
  }
  if (!onto)
    cue.towards ??= lookAhead(
      drive,
      throughRoadName,
      leg.step.last,
      way || landing === null || step.kind === 'fork' ? TOWARDS_WITHIN_M : NAME_WITHIN_M,
    );
  if (cue.towards?.zh === onto?.zh) cue.towards = null;
  return cue;
}

/** Finds what to call each step and where it leads. A roundabout's entry already names the road after its exit. */
export function signpostSteps(drive: Drive, steps: readonly Step[]): Cue[] {
  const legs = steps.map((step, i) => legAfter(drive, step, steps[i + 1]?.first ?? drive.edges.length));
  return steps.map((step, i) =>
    signpost(drive, step, steps[i - 1]?.last ?? 0, legs[step.kind === 'roundabout' && step.exitNumber ? i + 1 : i]),
  );
}
