import type FlatQueue from 'flatqueue';
import { Marks } from './marks';
import type { Path } from './path';
import type { SearchTree } from './searchTree';
import { queueFor } from './spreadCosts';
import type { TurnGraph } from './turnGraph';
import { weighted } from './weights';

/**
 * A plateau is a run of road that lies both on the best way from the start to its far end, and on the best way from
 * its near end to the goal. A path over a long plateau has no detour that a driver would see as needless.
 */
export interface Plateau {
  path: Path;
  /** The cost of the plateau alone. */
  cost: number;
}

/** Grows a second tree back from the goals, within the first. The first's costs guide it exactly, so it wastes nothing. */
export class PlateauFinder {
  private readonly queued: Marks;
  private readonly settled: Marks;
  /** By queued state: the cost of the best whole path through it. */
  private readonly total: Float64Array;
  /** By queued state: the state after it, or `~i` at goal `i`. */
  private readonly next: Int32Array;
  private readonly queue: FlatQueue;

  constructor(
    private readonly graph: TurnGraph,
    private readonly tree: SearchTree,
  ) {
    this.queued = new Marks(graph.edge.length);
    this.settled = new Marks(graph.edge.length);
    this.total = new Float64Array(graph.edge.length);
    this.next = new Int32Array(graph.edge.length);
    this.queue = queueFor(graph.backward);
  }

  /** The plateaus of at least `shortest` on paths costing up to `limit`, cheapest path first. */
  *find(limit: number, shortest: number): Generator<Plateau> {
    const { tree } = this;
    this.queued.clear();
    this.settled.clear();
    this.queue.clear();
    tree.goals.forEach(({ state, tail }, i) => {
      if (tree.reached.has(state)) this.offer(state, ~i, tree.cost[state] + tail * tree.weightOf(state), limit);
    });
    for (let farEnd = this.queue.pop(); farEnd !== undefined; farEnd = this.queue.pop()) {
      if (this.settled.has(farEnd)) continue;
      const cost = tree.cost[farEnd] - tree.cost[this.settlePlateau(farEnd, limit)];
      if (cost >= shortest) yield { path: this.pathThrough(farEnd), cost };
    }
  }

  /** Follows the first tree back from `farEnd` until it meets a cheaper path, and returns the plateau's near end. */
  private settlePlateau(farEnd: number, limit: number): number {
    const { tree, settled } = this;
    const { start, other, cost } = this.graph.backward;
    const total = this.total[farEnd];
    for (let state = farEnd; ; state = tree.parent[state]) {
      settled.add(state);
      const parent = tree.parent[state];
      for (let arc = start[state]; arc < start[state + 1]; arc++) {
        const joining = other[arc];
        if (joining === parent || !tree.reached.has(joining) || settled.has(joining)) continue;
        if (!tree.mayTurn(joining, state)) continue;
        const viaJoining = tree.cost[joining] + weighted(cost[arc], tree.weightOf(joining), tree.weightOf(state));
        this.offer(joining, state, total + viaJoining - tree.cost[state], limit);
      }
      if (parent < 0 || settled.has(parent)) return state;
      this.next[parent] = state;
    }
  }

  private offer(state: number, next: number, total: number, limit: number): void {
    if (total > limit || (this.queued.has(state) && total >= this.total[state])) return;
    this.queued.add(state);
    this.total[state] = total;
    this.next[state] = next;
    this.queue.push(state, total);
  }

  private pathThrough(via: number): Path {
    const onward: number[] = [];
    let state = via;
    for (; state >= 0; state = this.next[state]) onward.push(state);
    return this.tree.pathThrough(onward, this.tree.goals[~state], this.total[via]);
  }
}
