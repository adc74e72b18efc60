import { clamp } from '@bjnav/core/geo';
import { isDrivable, reverseOf, type RoadGraph, segmentOf, startNode } from '../pack';
import type { Drive, Step } from './drive';
import { angleBetween } from './headings';
import { isDriveway, isFastRoad, isLink, isRoundabout, isSameRoad, isSideRoad, ringBit } from './roadKinds';
import { SLIGHT, SQUARE, STRAIGHT } from './turns';

interface WayOut {
  edge: number;
  angle: number;
}

type Choice = Pick<Step, 'kind' | 'branch'>;

/** How much `edge` looks like the road that the car is on going on. A class alone counts little, as it is often wrong. */
function likeness(roads: RoadGraph, from: number, edge: number): number {
  const demotion = clamp(roads.roadClass[segmentOf(edge)] - roads.roadClass[segmentOf(from)], 0, 2);
  return (
    (isLink(roads, edge) ? 0 : 6) +
    (isSameRoad(roads, from, edge) ? 3 : 0) +
    (isSideRoad(roads, from) === isSideRoad(roads, edge) ? 1 : 0) -
    demotion
  );
}

/** Whether a driver who was told nothing might take `other` instead of `taken`, which lies ahead. */
function mightBeTaken(roads: RoadGraph, from: number, taken: WayOut, other: WayOut): boolean {
  const straighterBy = Math.abs(other.angle) - Math.abs(taken.angle);
  const lead = isLink(roads, from) ? 0 : likeness(roads, from, taken.edge) - likeness(roads, from, other.edge);
  if (lead >= 2) return straighterBy < -STRAIGHT;
  const needsSign = lead <= -2 || isLink(roads, taken.edge);
  return straighterBy < STRAIGHT || (needsSign && Math.abs(other.angle) <= SLIGHT);
}

function branchAmong(taken: WayOut, others: readonly WayOut[]): Step['branch'] {
  if (others.length === 0) return undefined;
  if (others.every(({ angle }) => angle > taken.angle)) return 'left';
  return others.every(({ angle }) => angle <= taken.angle) ? 'right' : 'middle';
}

function choiceAhead(roads: RoadGraph, from: number, taken: WayOut, others: readonly WayOut[]): Choice | null {
  const rivals = others.filter((other) => mightBeTaken(roads, from, taken, other));
  if (rivals.length === 0) return null;
  const splaysOff =
    Math.abs(taken.angle) > STRAIGHT && rivals.every(({ angle }) => Math.abs(angle - taken.angle) > SLIGHT);
  return splaysOff ? { kind: 'turn' } : { kind: 'fork', branch: branchAmong(taken, rivals) };
}

function choiceAside(roads: RoadGraph, from: number, taken: WayOut, others: readonly WayOut[]): Choice | null {
  const merelyBends =
    isSameRoad(roads, from, taken.edge) &&
    others.every(({ angle }) => Math.abs(angle) > Math.abs(taken.angle) + STRAIGHT);
  if (merelyBends) return null;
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
  if (leavingStart[node + 1] - leavingStart[node] === 2 || ringBit(roads, from) & ringBit(roads, to)) return null;

  const others: WayOut[] = [];
  for (let i = leavingStart[node]; i < leavingStart[node + 1]; i++) {
    const edge = leaving[i];
    if (edge === to || edge === reverseOf(from) || !isDrivable(roads, edge)) continue;
    if (isDriveway(roads, edge) && !isDriveway(roads, to) && !isDriveway(roads, from)) continue;
    others.push({ edge, angle: angleBetween(roads, from, edge) });
  }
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
