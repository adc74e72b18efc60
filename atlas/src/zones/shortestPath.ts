import FlatQueue from 'flatqueue';
import { edgesLeaving, endNode, reverseOf, type RoadGraph } from '../pack';

interface Search {
  /** The edge's own cost, or Infinity where it may not be taken after `previous`. */
  costOf: (edge: number, previous: number) => number;
  isGoal: (edge: number) => boolean;
  maxCost: number;
}

export type PathFinder = (first: number, search: Search) => { edges: number[]; cost: number } | null;

/** A plain Dijkstra search for the importer's few, small questions. A path starts with `first`. */
export function pathFinder(roads: RoadGraph): PathFinder {
  const queue = new FlatQueue(roads.edgeStart.length);
  return (first, { costOf, isGoal, maxCost }) => {
    const cameFrom = new Map<number, number | undefined>([[first, undefined]]);
    queue.clear();
    queue.push(first, 0);
    while (queue.length > 0) {
      const [cost, edge] = [queue.values[0], queue.ids[0]];
      queue.pop();
      if (isGoal(edge)) {
        const edges: number[] = [];
        for (let step: number | undefined = edge; step !== undefined; step = cameFrom.get(step)) edges.push(step);
        return { edges: edges.reverse(), cost };
      }
      for (const next of edgesLeaving(roads, endNode(roads, edge))) {
        const total = next === reverseOf(edge) || cameFrom.has(next) ? Infinity : cost + costOf(next, edge);
        if (total > maxCost) continue;
        cameFrom.set(next, edge);
        queue.push(next, total);
      }
    }
    return null;
  };
}
