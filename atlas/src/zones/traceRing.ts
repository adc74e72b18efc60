import { CENTRAL_BEIJING, distanceM, type Vertex } from '@bjnav/core/geo';
import { ringName } from '@bjnav/core/phrases';
import { type Ring, RINGS } from '@bjnav/core/rules';
import { packRoads } from '../import/packRoads';
import type { RoadTraits } from '../import/roadTags';
import type { Segment } from '../import/segments';
import { edgeShape, endNode, nodePosition, RoadClass, RoadFlag, type RoadGraph, segmentOf, startNode } from '../pack';
import { type PathFinder, pathFinder } from './shortestPath';

/** Each ring's official length and number, and the distances from the centre between which it stays. */
const KNOWN: Record<Ring, { lengthKm: number; nearKm: number; farKm: number; ref?: string }> = {
  2: { lengthKm: 32.7, nearKm: 2, farKm: 7.5 },
  3: { lengthKm: 48.3, nearKm: 4.5, farKm: 11 },
  4: { lengthKm: 65.3, nearKm: 7, farKm: 14 },
  5: { lengthKm: 98.6, nearKm: 9.5, farKm: 21, ref: 'S50' },
  6: { lengthKm: 187.6, nearKm: 18, farKm: 42, ref: 'G4501' },
};
const LENGTH_TOLERANCE = 0.03;
const MIN_NAMED_SHARE = 0.4;

export interface Loop {
  segments: Segment[];
  outline: Vertex[];
}

/** Traffic keeps right, so the outer carriageway runs anticlockwise. */
export interface TracedRing {
  ring: Ring;
  outer: Loop;
  inner: Loop;
}

const RING_NAME = /^(?:北京市?)?[东南西北]{0,2}(.环)(?!.*(?:辅|绿道|胡同))/;

function ringNamedBy({ name, ref }: RoadTraits): Ring | undefined {
  const named = RING_NAME.exec(name)?.[1];
  return RINGS.find((ring) => named === ringName(ring).zh || ref === KNOWN[ring].ref);
}

const mayBeCarriageway = ({ flags, roadClass }: RoadTraits): boolean =>
  roadClass <= RoadClass.primary && (flags & (RoadFlag.oneWay | RoadFlag.sideRoad)) === RoadFlag.oneWay;

/** How unlike a carriageway of the ring a road is, as a cost for each metre. Names alone do not close a ring. */
function unlikeness(road: RoadTraits, ring: Ring): number {
  const named = ringNamedBy(road) === ring;
  if (road.roadClass === RoadClass.primary) return named ? 6 : Infinity;
  return (named ? 1 : 2) * (road.flags & RoadFlag.link ? 3 : 1);
}

/** How often the shape crosses the line due north of the centre going east, less how often going west. */
const windingOf = ({ shape }: Segment): number =>
  shape.reduce((sum, [lat, lng], i) => {
    const north = i > 0 && lat > CENTRAL_BEIJING.lat;
    return north ? sum + Number(lng > CENTRAL_BEIJING.lng) - Number(shape[i - 1][1] > CENTRAL_BEIJING.lng) : sum;
  }, 0);

interface Carriageways {
  segments: Segment[];
  roads: RoadGraph;
  windings: number[];
  shortestPath: PathFinder;
}

/** The likeliest way once round the centre, found by cutting the map along the line due north of it. */
function traceLoop(
  { segments, roads, windings, shortestPath }: Carriageways,
  ring: Ring,
  clockwise: boolean,
): Loop | null {
  const { lengthKm, nearKm, farKm } = KNOWN[ring];
  const costOf = (edge: number): number => {
    const km = distanceM(CENTRAL_BEIJING, nodePosition(roads, endNode(roads, edge))) / 1000;
    if (edge & 1 || km < nearKm || km > farKm) return Infinity;
    return unlikeness(segments[segmentOf(edge)].road, ring) * Math.max(1, roads.lengthM[segmentOf(edge)]);
  };
  const eastwardsOverCut = (edge: number): number => windings[segmentOf(edge)];

  let best = { edges: [] as number[], cost: 3000 * lengthKm };
  for (let first = 0; first < 2 * segments.length; first += 2) {
    if (eastwardsOverCut(first) !== (clockwise ? 1 : -1)) continue;
    const path = shortestPath(first, {
      costOf: (edge) => (eastwardsOverCut(edge) ? Infinity : costOf(edge)),
      isGoal: (edge) => endNode(roads, edge) === startNode(roads, first),
      maxCost: best.cost - costOf(first),
    });
    if (path) best = { edges: path.edges, cost: path.cost + costOf(first) };
  }

  const shareOf = (edges: number[]): number =>
    edges.reduce((sum, edge) => sum + roads.lengthM[segmentOf(edge)], 0) / (1000 * lengthKm);
  const named = best.edges.filter((edge) => ringNamedBy(segments[segmentOf(edge)].road) === ring);
  if (Math.abs(shareOf(best.edges) - 1) > LENGTH_TOLERANCE || shareOf(named) < MIN_NAMED_SHARE) return null;
  return {
    segments: best.edges.map((edge) => segments[segmentOf(edge)]),
    outline: best.edges.flatMap((edge, i) => edgeShape(roads, edge).slice(i ? 1 : 0)),
  };
}

/** The tracer gives null unless both carriageways close at about the ring's known length. */
export function ringTracer(all: readonly Segment[]): (ring: Ring) => TracedRing | null {
  const segments = all.filter(({ road }) => mayBeCarriageway(road));
  const roads = packRoads(segments);
  const carriageways = { segments, roads, windings: segments.map(windingOf), shortestPath: pathFinder(roads) };
  return (ring) => {
    const outer = traceLoop(carriageways, ring, false);
    const inner = traceLoop(carriageways, ring, true);
    return outer && inner && { ring, outer, inner };
  };
}
