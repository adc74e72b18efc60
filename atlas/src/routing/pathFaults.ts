import { edgesLeaving, endNode, isDrivable, type RoadGraph, type RoadPath, segmentOf, startNode } from '../pack';
import { isExpressway } from './speeds';

/** Further than this, a way off an expressway and back is another route, such as one across a ring. */
const LONGEST_HOP_M = 5000;

function expresswayLeads(roads: RoadGraph, fromNode: number, toEdge: number, withinM: number): boolean {
  const leftM = new Map([[fromNode, withinM]]);
  for (const [node, metres] of leftM) {
    if (node === startNode(roads, toEdge)) return true;
    for (const edge of edgesLeaving(roads, node)) {
      const rest = metres - roads.lengthM[segmentOf(edge)];
      const follows = rest >= 0 && isDrivable(roads, edge) && isExpressway(roads, segmentOf(edge));
      if (follows && !leftM.has(endNode(roads, edge))) leftM.set(endNode(roads, edge), rest);
    }
  }
  return false;
}

/** How often the path leaves an expressway only to rejoin it further along. */
export function countHops(roads: RoadGraph, { edges }: RoadPath): number {
  let hops = 0;
  let leftAt = -1;
  let awayM = 0;
  for (const edge of edges) {
    if (!isExpressway(roads, segmentOf(edge))) {
      awayM += roads.lengthM[segmentOf(edge)];
      continue;
    }
    if (leftAt >= 0 && awayM > 0 && awayM < LONGEST_HOP_M && expresswayLeads(roads, leftAt, edge, 1.5 * awayM)) hops++;
    leftAt = endNode(roads, edge);
    awayM = 0;
  }
  return hops;
}

/** How often the path comes back to a junction that it has been through. */
export const countReturns = (roads: RoadGraph, { edges }: RoadPath): number =>
  edges.length - new Set(edges.map((edge) => endNode(roads, edge))).size;
