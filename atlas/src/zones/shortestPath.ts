import FlatQueue from 'flatqueue';
import { edgesLeaving, endNode, reverseOf, type RoadGraph } from '../pack';

interface Search {
  /** The cost of taking `edge` after `previous`; Infinity forbids it. */
  costOf: (edge: number, previous: number) => number;
  isGoal: (edge: number) => boolean;
  maxCost: number;
}

/** A plain Dijkstra search for the importer's few, small questions. The path starts with `first`. */
export function shortestPath(
  roads: RoadGraph,
  first: number,
  { costOf, isGoal, maxCost }: Search,
): { edges: number[]; cost: number } | null {
  const cameFrom = new Map<number, number | undefined>();
  const queue = new FlatQueue<{ edge: number; previous?: number; cost: number }>();
  queue.push({ edge: first, cost: 0 }, 0);
  for (let reached = queue.pop(); reached; reached = queue.pop()) {
    const { edge, previous, cost } = reached;
    if (cameFrom.has(edge)) continue;
    cameFrom.set(edge, previous);
    if (isGoal(edge)) {
      const edges: number[] = [];
      for (let step: number | undefined = edge; step !== undefined; step = cameFrom.get(step)) edges.push(step);
      return { edges: edges.reverse(), cost };
    }
    for (const next of edgesLeaving(roads, endNode(roads, edge))) {
      const total = next === reverseOf(edge) ? Infinity : cost + costOf(next, edge);
      if (total <= maxCost) queue.push({ edge: next, previous: edge, cost: total }, total);
    }
  }
  return null;
}
