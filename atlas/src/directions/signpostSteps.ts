import type { Bilingual } from '@bjnav/core/rules';
import { nodePosition, type RoadGraph, startNode } from '../pack';
import { typeOf, wayOf } from './classify';
import type { Cue } from './cue';
import type { Drive, Step } from './drive';
import { CONNECTOR_M, EXPRESSWAY_NAME_WITHIN_M, type Leg, legsOf, NAME_WITHIN_M } from './legs';
import { bridgeDriven, lookAhead, lookBack, signText, throughRoadName } from './lookAround';
import { isFastRoad, isSideRoad } from './roadKinds';
import { signedPlaces, textOf } from './roadNames';

const BRIDGE_WITHIN_M = 150;
const SIDE_ROAD_LEADS_WITHIN_M = 1500;

const exitSign = (roads: RoadGraph, node: number): Pick<Cue, 'exitRef' | 'exitName'> => ({
  exitRef: textOf(roads, roads.nodeExitRef[node]).replaceAll(';', '/'),
  exitName: signedPlaces(textOf(roads, roads.nodeExitName[node]).replace(/出口$/, '')),
});

/** The named road that an unnamed one leads to, if it is near enough to mean something. */
function roadBeyond(drive: Drive, { step, landing }: Leg): Bilingual | null {
  const { roads, edges } = drive;
  const within = (metres: number): Bilingual | null => lookAhead(drive, throughRoadName, step.last, metres);
  if (landing === null || isFastRoad(roads, edges[landing])) return within(EXPRESSWAY_NAME_WITHIN_M);
  return within(step.kind === 'fork' ? SIDE_ROAD_LEADS_WITHIN_M : NAME_WITHIN_M);
}

/** `leading` is the leg whose road is named: the step's own or, for a roundabout's entry, its exit's. */
function signpost(drive: Drive, { step, since, until, behind }: Leg, leading: Leg): Cue {
  const { roads, edges, alongM } = drive;
  const { onto } = leading;
  const node = startNode(roads, edges[step.first]);
  const way = wayOf(drive, leading);
  const type = typeOf(drive, step, way);
  const { exitRef, exitName } = type.startsWith('exit') ? exitSign(roads, node) : {};
  const signed =
    lookAhead(drive, signText, leading.step.first, CONNECTOR_M, leading.until) ?? (exitRef ? exitName : null);
  const towards = signed ?? (onto ? null : roadBeyond(drive, leading));
  const changesCarriageway = way === 'main' || (way === 'side') !== isSideRoad(roads, edges[step.first - 1]);
  return {
    type,
    at: nodePosition(roads, node),
    alongM: alongM[step.first],
    onto,
    stays: onto !== null && onto.zh === behind?.zh && !changesCarriageway && !type.startsWith('exit'),
    way,
    towards: towards?.zh === onto?.zh ? null : towards,
    bridge:
      lookAhead(drive, bridgeDriven, step.first, BRIDGE_WITHIN_M, until) ??
      lookBack(drive, bridgeDriven, step.first, BRIDGE_WITHIN_M, since),
    leaves: behind?.zh === (onto ?? towards)?.zh ? null : behind,
    exitRef,
    exitName,
    exitNumber: step.exitNumber,
  };
}

const withBridgeNamedOnce = (cue: Cue, i: number, cues: readonly Cue[]): Cue =>
  cue.bridge && cue.bridge.zh === cues[i - 1]?.bridge?.zh ? { ...cue, bridge: null } : cue;

/** Finds what to call each step, where it is and where it leads. */
export const signpostSteps = (drive: Drive, steps: readonly Step[]): Cue[] =>
  legsOf(drive, steps)
    .map((leg, i, legs) =>
      signpost(drive, leg, leg.step.kind === 'roundabout' && leg.step.exitNumber ? legs[i + 1] : leg),
    )
    .map(withBridgeNamedOnce);
