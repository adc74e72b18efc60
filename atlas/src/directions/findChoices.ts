import { isDrivable, reverseOf, type RoadGraph, startNode } from '../pack';
import type { Drive, Step } from './drive';
import { angleBetween } from './headings';
import { mightBeTaken, type WayOut } from './mightBeTaken';
import {
  isDriveway,
  isFastRoad,
  isLink,
  isNamedFastRoad,
  isOneWay,
  isRoundabout,
  isSameRoad,
  ringBit,
} from './roadKinds';
import { bearsRingName } from './roadNames';
import { sideOfAngle, SLIGHT, SQUARE, STRAIGHT } from './turns';

type Choice = Pick<Step, 'kind' | 'branch'>;

function branchAmong(taken: WayOut, others: readonly WayOut[]): Step['branch'] {
  if (others.length === 0) return undefined;
  if (others.every(({ angle }) => angle > taken.angle)) return 'left';
  return others.every(({ angle }) => angle <= taken.angle) ? 'right' : 'middle';
}

function choiceAhead(roads: RoadGraph, from: number, taken: WayOut, others: readonly WayOut[]): Choice | null {
  const rivals = others.filter((other) => mightBeTaken(roads, from, taken, other));
  if (rivals.length === 0) {
    const leavesAtBend =
      isDriveway(roads, taken.edge) && !isDriveway(roads, from) && others.some(({ edge }) => !isDriveway(roads, edge));
    return leavesAtBend ? { kind: 'turn' } : null;
  }
  const rivalsAhead = rivals.filter(({ angle }) => Math.abs(angle) <= SLIGHT);
  const branch = branchAmong(taken, rivalsAhead) ?? sideOfAngle(taken.angle);
  // Carriageways are kept to. A street that splays off is turned into.
  const splaysOff =
    Math.abs(taken.angle) > STRAIGHT && branch === sideOfAngle(taken.angle) && !isOneWay(roads, taken.edge);
  return splaysOff ? { kind: 'turn' } : { kind: 'fork', branch };
}

function choiceAside(roads: RoadGraph, from: number, taken: WayOut, others: readonly WayOut[]): Choice | null {
  const merelyBends =
    isSameRoad(roads, from, taken.edge) &&
    others.every(({ angle }) => Math.abs(angle) > Math.abs(taken.angle) + STRAIGHT);
  const merelyMerges = others.length === 0 && isLink(roads, from) && isFastRoad(roads, taken.edge);
  if (merelyBends || merelyMerges) return null;
  const alike = others.filter(
    ({ angle }) => angle * taken.angle > 0 && Math.abs(angle) > SLIGHT && Math.abs(angle) <= SQUARE,
  );
  return { kind: 'turn', branch: branchAmong(taken, alike) };
}

function choiceAt(roads: RoadGraph, from: number, to: number): Choice | null {
  if (to === reverseOf(from)) return { kind: 'turn' };
  if (isRoundabout(roads, to)) return isRoundabout(roads, from) ? null : { kind: 'roundabout' };
  if (isRoundabout(roads, from)) return { kind: 'roundabout-exit' };

  const { leaving, leavingStart } = roads;
  const node = startNode(roads, to);
  if (leavingStart[node + 1] - leavingStart[node] === 2) return null;
  const staysOnRing = ringBit(roads, from) & ringBit(roads, to);

  const others: WayOut[] = [];
  for (let i = leavingStart[node]; i < leavingStart[node + 1]; i++) {
    const edge = leaving[i];
    if (edge === to || edge === reverseOf(from) || !isDrivable(roads, edge)) continue;
    if (isDriveway(roads, edge) && !isDriveway(roads, to) && !isDriveway(roads, from)) continue;
    if (staysOnRing && (!isNamedFastRoad(roads, edge) || bearsRingName(roads, edge))) continue;
    others.push({ edge, angle: angleBetween(roads, from, edge) });
  }
  if (staysOnRing && others.length === 0) return null;
  const taken = { edge: to, angle: angleBetween(roads, from, to) };
  return (Math.abs(taken.angle) <= SLIGHT ? choiceAhead : choiceAside)(roads, from, taken, others);
}

/** The junctions at which following the road would not do. */
export function findChoices({ roads, edges, alongM }: Drive): Step[] {
  const steps: Step[] = [];
  for (let i = 1; i < edges.length; i++) {
    // An end that lies on a junction may carry an edge of which nothing is driven.
    if (alongM[i] < 1 || alongM[edges.length] - alongM[i] < 1) continue;
    const choice = choiceAt(roads, edges[i - 1], edges[i]);
    if (choice) steps.push({ kind: choice.kind, first: i, last: i, branch: choice.branch });
  }
  return steps;
}
