import type FlatQueue from 'flatqueue';
import type { Arcs } from './arcs';
import { queueFor } from './costSpreader';
import { Marks } from './marks';
import { driveS, type Path, type RoutingMap } from './path';
import type { SearchTree } from './searchTree';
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

interface Wanted {
  /** The most that a path may cost. */
  limit: number;
  /** The least that its plateau, and its whole detour from the best path, may cost. */
  shortest: number;
  shortestDetour: number;
}

/** Grows a second tree back from the goals, within the first. The first's costs guide it exactly, so it wastes nothing. */
export class PlateauFinder {
  private readonly queued: Marks;
  private readonly settled: Marks;
  private readonly onBest: Marks;
  /** By queued or settled state: the cost of the best whole path through it. */
  private readonly total: Float64Array;
  /** By queued state: the state after it, or `~i` at goal `i`. */
  private readonly next: Int32Array;
  private readonly queue: FlatQueue;
  private limit = 0;

  constructor(
    private readonly map: RoutingMap,
    private readonly tree: SearchTree,
  ) {
    const { graph, overlay } = map.routing;
    this.queued = new Marks(graph.edge.length);
    this.settled = new Marks(graph.edge.length);
    this.onBest = new Marks(graph.edge.length);
    this.total = new Float64Array(graph.edge.length);
    this.next = new Int32Array(graph.edge.length);
    this.queue = queueFor(graph.backward, overlay.backward);
  }

  /** Cheapest path first. */
  *find(best: Path, { limit, shortest, shortestDetour }: Wanted): Generator<Plateau> {
    const { tree } = this;
    this.limit = limit;
    this.queued.clear();
    this.settled.clear();
    this.queue.clear();
    this.onBest.clear();
    for (const state of best.states) this.onBest.add(state);
    tree.goals.forEach(({ state, tail }, i) => this.offer(state, ~i, tree.cost[state] + tail * tree.weightOf(state)));
    for (let farEnd = this.queue.pop(); farEnd !== undefined; farEnd = this.queue.pop()) {
      if (this.settled.has(farEnd)) continue;
      const cost = tree.cost[farEnd] + driveS(this.map, farEnd) - tree.cost[this.settlePlateau(farEnd)];
      if (cost >= shortest && this.detourThrough(farEnd) >= shortestDetour)
        yield { path: this.pathThrough(farEnd), cost };
    }
  }

  /** The cost from leaving the best path to rejoining it. Most plateaus fail on this, before their path is made. */
  private detourThrough(via: number): number {
    const { tree, onBest, next, total } = this;
    let leaving = via;
    let rejoining = via;
    while (!onBest.has(leaving) && tree.parent[leaving] >= 0) leaving = tree.parent[leaving];
    while (!onBest.has(rejoining) && next[rejoining] >= 0) rejoining = next[rejoining];
    return total[via] - tree.cost[leaving] - (total[rejoining] - tree.cost[rejoining]);
  }

  /** Follows the first tree back from `farEnd` until it meets a cheaper path, and returns the plateau's near end. */
  private settlePlateau(farEnd: number): number {
    const { tree, settled } = this;
    const { graph, overlay } = this.map.routing;
    for (let state = farEnd; ; state = tree.parent[state]) {
      settled.add(state);
      this.total[state] = this.total[farEnd];
      const toGo = this.total[state] - tree.cost[state];
      this.offerJoining(graph.backward, false, state, toGo);
      this.offerJoining(overlay.backward, true, state, toGo);
      const parent = tree.parent[state];
      if (parent < 0 || settled.has(parent)) return state;
      this.next[parent] = state;
    }
  }

  private offerJoining({ start, other, cost }: Arcs, areShortcuts: boolean, state: number, toGo: number): void {
    const { tree, settled } = this;
    const weight = tree.weightOf(state);
    const mostSoFar = this.limit - toGo;
    for (let arc = start[state], end = start[state + 1]; arc < end; arc++) {
      const joining = other[arc];
      if (tree.cost[joining] + cost[arc] > mostSoFar || settled.has(joining) || joining === tree.parent[state])
        continue;
      const total = tree.cost[joining] + weighted(cost[arc], tree.weightOf(joining), weight) + toGo;
      if (total > this.limit || tree.shortcuts.leadFrom(joining) !== areShortcuts) continue;
      if (tree.approach.allows(joining, state)) this.offer(joining, state, total);
    }
  }

  private offer(state: number, next: number, total: number): void {
    if (total > this.limit || (this.queued.has(state) && total >= this.total[state])) return;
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
