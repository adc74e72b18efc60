import { bearing, type LatLng, turnAngle, type Vertex } from '@bjnav/core/geo';
import {
  edgeShape,
  edgesLeaving,
  endNode,
  reverseOf,
  RoadFlag,
  type RoadGraph,
  segmentOf,
  UNITS_PER_DEGREE,
} from '../pack';

export interface JoinedRoad {
  /** One of the segments, all of which have the same key. */
  segment: number;
  line: Vertex[];
  lengthM: number;
}

const SHARPEST_JOIN = 50;

function leavingHeading({ shapeStart, shapeLat, shapeLng }: RoadGraph, edge: number): number {
  const at = (i: number): LatLng => ({ lat: shapeLat[i] / UNITS_PER_DEGREE, lng: shapeLng[i] / UNITS_PER_DEGREE });
  const first = edge & 1 ? shapeStart[segmentOf(edge) + 1] - 1 : shapeStart[segmentOf(edge)];
  return bearing(at(first), at(edge & 1 ? first - 1 : first + 1));
}

/**
 * Joins segments of equal key into long lines, straight on through junctions. Key 0 leaves a segment out.
 * A line of one-way segments runs with the traffic.
 */
export function joinRoads(roads: RoadGraph, keyOf: (segment: number) => number): JoinedRoad[] {
  const waiting = new Uint32Array(roads.lengthM.length).map((_, segment) => keyOf(segment));

  function straightOn(edge: number, key: number): number {
    let [best, bestTurn] = [-1, SHARPEST_JOIN];
    for (const next of edgesLeaving(roads, endNode(roads, edge))) {
      if (waiting[segmentOf(next)] !== key) continue;
      const bothOneWay = roads.flags[segmentOf(edge)] & roads.flags[segmentOf(next)] & RoadFlag.oneWay;
      if (bothOneWay && (edge & 1) !== (next & 1)) continue;
      const turn = Math.abs(turnAngle(leavingHeading(roads, reverseOf(edge)) + 180, leavingHeading(roads, next)));
      if (turn < bestTurn) [best, bestTurn] = [next, turn];
    }
    return best;
  }

  function takeOnwards(from: number, key: number): number[] {
    const edges: number[] = [];
    for (let edge = straightOn(from, key); edge >= 0; edge = straightOn(edge, key)) {
      waiting[segmentOf(edge)] = 0;
      edges.push(edge);
    }
    return edges;
  }

  const joined: JoinedRoad[] = [];
  waiting.forEach((key, segment) => {
    if (key === 0) return;
    waiting[segment] = 0;
    const behind = takeOnwards(reverseOf(2 * segment), key)
      .reverse()
      .map(reverseOf);
    const road: JoinedRoad = { segment, line: [], lengthM: 0 };
    for (const edge of [...behind, 2 * segment, ...takeOnwards(2 * segment, key)]) {
      road.line.pop();
      for (const vertex of edgeShape(roads, edge)) road.line.push(vertex);
      road.lengthM += roads.lengthM[segmentOf(edge)];
    }
    joined.push(road);
  });
  return joined;
}
