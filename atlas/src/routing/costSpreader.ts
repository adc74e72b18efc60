import FlatQueue from 'flatqueue';
import type { Arcs } from './arcs';

/** The cost at which tables are capped, about 18 hours. A capped table still gives true lower bounds. */
export const FAR = 0xffff;

/** A queue with room for any search over these arcs. Memory that it never comes to use costs nothing. */
export const queueFor = (...arcSets: Arcs[]): FlatQueue =>
  new FlatQueue(arcSets.reduce((room, { start, other }) => room + 2 * (start.length + other.length), 0));

/** Plain Dijkstra, for the tables that are made ahead of any trip. */
export class CostSpreader {
  /** By state: the state from which its cost was last lowered. */
  readonly parent: Int32Array;
  private readonly queue: FlatQueue;

  constructor(private readonly arcs: Arcs) {
    this.parent = new Int32Array(arcs.start.length);
    this.queue = queueFor(arcs);
  }

  /** Lowers each of `costs` to that of the cheapest way from any seed, starting at the seed's own cost. */
  spread(costs: Float32Array, seeds: Iterable<number>): void {
    const { queue, parent } = this;
    const { start, other, cost } = this.arcs;
    for (const seed of seeds) queue.push(seed, costs[seed]);
    while (queue.length > 0) {
      const reached = queue.values[0];
      const state = queue.ids[0];
      queue.pop();
      if (reached > costs[state]) continue;
      for (let arc = start[state]; arc < start[state + 1]; arc++) {
        const next = other[arc];
        const total = Math.fround(reached + cost[arc]);
        if (total >= costs[next]) continue;
        costs[next] = total;
        parent[next] = state;
        queue.push(next, total);
      }
    }
  }
}
