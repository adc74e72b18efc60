import FlatQueue from 'flatqueue';
import type { Arcs } from './turnGraph';

/** The cost at which tables are capped, about 18 hours. A capped table still gives true lower bounds. */
export const FAR = 0xffff;

/** A queue with room for any search over these arcs. */
export const queueFor = ({ start, other }: Arcs): FlatQueue => new FlatQueue(2 * (start.length + other.length));

/** Dijkstra from many seeds at once: lowers each of `costs` to that of the cheapest way from a seed. */
export function spreadCosts(arcs: Arcs, costs: Float32Array, seeds: readonly number[], queue = queueFor(arcs)): void {
  const { start, other, cost } = arcs;
  for (const seed of seeds) queue.push(seed, costs[seed]);
  while (queue.length > 0) {
    const reached = queue.values[0];
    const state = queue.ids[0];
    queue.pop();
    if (reached > costs[state]) continue;
    for (let arc = start[state]; arc < start[state + 1]; arc++) {
      const total = Math.fround(reached + cost[arc]);
      if (total >= costs[other[arc]]) continue;
      costs[other[arc]] = total;
      queue.push(other[arc], total);
    }
  }
}
