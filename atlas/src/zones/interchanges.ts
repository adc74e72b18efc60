import { bearing, toLatLng, turnAngle } from '@bjnav/core/geo';
import {
  edgeShape,
  edgesLeaving,
  endNode,
  hasFlag,
  isDrivable,
  reverseOf,
  RoadFlag,
  type RoadGraph,
  segmentOf,
  startNode,
} from '../pack';
import type { LineIndex } from './lineIndex';
import { pathFinder } from './shortestPath';

/** How far an interchange reaches inside the ring, and how far a car may drive through it. */
const MAX_DEPTH_M = 650;
const MAX_PASSAGE_M = 2500;
/** A road off the ring that runs further than this beside it, or with no link tag, is a service road. */
const MAX_DOUBTFUL_RAMP_M = 800;
/** A cloverleaf's weaving lane also carries other traffic beside the ring. A longer road that does is a service road. */
const MAX_WEAVE_M = 400;
const STRAIGHT_DEGREES = 45;
const U_TURN_DEGREES = 145;

export interface RingRoads {
  roads: RoadGraph;
  outline: LineIndex;
  on: Set<number>;
  inside: Set<number>;
  /** Those inside that may reach the ring's outline. */
  atOutline: number[];
  alongside: Set<number>;
}

/** Whether an edge can be driven (leaving the ring), or driven in reverse (joining it). */
type Flow = (edge: number) => boolean;
const flowsOf = (roads: RoadGraph): Flow[] => [
  (edge) => isDrivable(roads, edge),
  (edge) => isDrivable(roads, reverseOf(edge)),
];

const nextEdges = (roads: RoadGraph, edge: number): number[] =>
  [...edgesLeaving(roads, endNode(roads, edge))].filter((next) => next !== reverseOf(edge));

function turnBetween(roads: RoadGraph, edge: number, next: number): number {
  const [before, junction] = edgeShape(roads, edge).slice(-2).map(toLatLng);
  return Math.abs(turnAngle(bearing(before, junction), bearing(junction, toLatLng(edgeShape(roads, next)[1]))));
}

const branchesOff = ({ roads, on }: RingRoads, flows: Flow): number[] =>
  [...on].flatMap((segment) => nextEdges(roads, 2 * segment)).filter((edge) => !on.has(segmentOf(edge)) && flows(edge));

/** One-way roads whose traffic all comes from the ring, or all goes to it. Many are not tagged as links. */
export function dedicatedRamps(ring: RingRoads): Set<number> {
  const { roads, on, alongside } = ring;
  const ramps = new Set<number>();
  for (const flows of flowsOf(roads)) {
    const follow = (edge: number, doubtfulM: number): void => {
      const segment = segmentOf(edge);
      if (!hasFlag(roads, edge, RoadFlag.link) || alongside.has(segment)) doubtfulM += roads.lengthM[segment];
      if (on.has(segment) || doubtfulM > MAX_DOUBTFUL_RAMP_M) return;
      if (!hasFlag(roads, edge, RoadFlag.oneWay) || hasFlag(roads, edge, RoadFlag.sideRoad)) return;
      ramps.add(segment);
      const others = nextEdges(roads, edge);
      if (!others.some((other) => flows(reverseOf(other)))) others.forEach((next) => follow(next, doubtfulM));
    };
    for (const edge of branchesOff(ring, flows)) follow(edge, 0);
  }
  return ramps;
}

const isShallow = ({ roads, outline }: RingRoads, edge: number): boolean =>
  edgeShape(roads, edge).every((vertex) => outline.stepsNear(vertex, MAX_DEPTH_M).length > 0);

/** The roads that pass over or under the ring, as edges that point outwards, from as deep as an interchange reaches. */
function crossingRoads(ring: RingRoads): Set<number> {
  const { roads, on, inside, alongside } = ring;
  const outwards = new Set<number>();
  const followInwards = (edge: number): void => {
    const segment = segmentOf(edge);
    if (outwards.has(reverseOf(edge)) || !inside.has(segment) || alongside.has(segment) || !isShallow(ring, edge))
      return;
    outwards.add(reverseOf(edge));
    nextEdges(roads, edge)
      .filter((next) => turnBetween(roads, edge, next) <= STRAIGHT_DEGREES)
      .forEach(followInwards);
  };
  const isOutside = (edge: number): boolean => !inside.has(segmentOf(edge)) && !on.has(segmentOf(edge));
  for (const segment of ring.atOutline) {
    for (const edge of [2 * segment, 2 * segment + 1]) {
      if (edgesLeaving(roads, startNode(roads, edge)).some(isOutside)) followInwards(edge);
    }
  }
  return outwards;
}

/**
 * The segments that join the ring to roads outside: for each exit and entry, the shortest way over ramps
 * and the crossing road alone. An exit that needs a service road, a side street or a U-turn has none.
 */
export function waysToOutside(ring: RingRoads, ramps: Set<number>): Set<number> {
  const { roads, on, inside, alongside } = ring;
  const crossing = crossingRoads(ring);
  const isInterchange = (edge: number): boolean => {
    if (crossing.has(edge)) return true;
    const isRamp = ramps.has(segmentOf(edge)) || hasFlag(roads, edge, RoadFlag.link | RoadFlag.roundabout);
    return isRamp && !hasFlag(roads, edge, RoadFlag.sideRoad) && isShallow(ring, edge);
  };
  const isOutsideRoad = (edge: number): boolean => !inside.has(segmentOf(edge)) && !isInterchange(edge);

  const shortestPath = pathFinder(roads);
  const passages = flowsOf(roads).flatMap((flows) => {
    const costOf = (edge: number, previous: number): number => {
      if (!flows(edge) || on.has(segmentOf(edge)) || turnBetween(roads, previous, edge) > U_TURN_DEGREES)
        return Infinity;
      if (isOutsideRoad(edge)) return 0;
      const segment = segmentOf(edge);
      const weight = alongside.has(segment) && !ramps.has(segment) ? MAX_PASSAGE_M / MAX_WEAVE_M : 1;
      return isInterchange(edge) ? weight * roads.lengthM[segment] : Infinity;
    };
    const search = { costOf, isGoal: isOutsideRoad, maxCost: MAX_PASSAGE_M };
    return branchesOff(ring, flows)
      .filter((first) => ramps.has(segmentOf(first)) || (isInterchange(first) && !alongside.has(segmentOf(first))))
      .flatMap((first) => shortestPath(first, search)?.edges.slice(0, -1) ?? []);
  });
  return new Set(passages.map(segmentOf));
}
