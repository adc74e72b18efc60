import type FlatQueue from 'flatqueue';
import { Approach } from './approach';
import { arcBetween, type Arcs } from './arcs';
import { queueFor } from './costSpreader';
import { LowerBound, type Target } from './lowerBound';
import { driveS, type Ends, type Goal, type Origin, type Path, type RoutingMap, withoutSlivers } from './path';
import { Shortcuts } from './shortcuts';
import { CLOSED, weighted, type Weights } from './weights';
import type { ZoneTables } from './zoneTables';

/** A* from the origins. Its arrays are made once and serve every search, one at a time. */
export class SearchTree {
  /** By state: the cost of getting to its start, or infinity until it is reached. */
  readonly cost: Float64Array;
  /** By reached state: the state before it, or `~i` when it comes straight after origin `i`. */
  readonly parent: Int32Array;
  readonly approach: Approach;
  readonly shortcuts: Shortcuts;
  goals: readonly (Goal & Target)[] = [];

  /** By reached state: the lower bound on the rest of the way. */
  private readonly toGo: Float64Array;
  private readonly queue: FlatQueue;
  private readonly reached: number[] = [];
  private origins: readonly Origin[] = [];
  private weights: Weights = new Float64Array();
  private bound: LowerBound | null = null;
  private best: Path | null = null;

  constructor(
    private readonly map: RoutingMap,
    private readonly tables: ZoneTables,
  ) {
    const { edge, onward } = map.routing.graph;
    this.approach = new Approach(map.routing);
    this.cost = new Float64Array(edge.length).fill(Infinity);
    this.toGo = new Float64Array(edge.length);
    this.parent = new Int32Array(edge.length);
    this.shortcuts = new Shortcuts(map.routing);
    this.queue = queueFor(onward, map.routing.overlay.onward);
  }

  /** The cheapest path, exactly. The tree stays as it is until the next search, and can be widened. */
  search({ origins, goals }: Ends, weights: Weights): Path | null {
    this.weights = weights;
    this.best = null;
    for (const state of this.reached.splice(0)) this.cost[state] = Infinity;
    this.queue.clear();
    const isOpen = (state: number): boolean => this.weightOf(state) !== CLOSED;
    this.origins = origins.filter(({ states }) => states.every(isOpen));
    this.goals = goals
      .filter(({ state }) => isOpen(state))
      .map((goal) => ({ ...goal, tail: goal.penaltyS + driveS(this.map, goal.state, goal.endM) }));
    if (this.origins.length === 0 || this.goals.length === 0) return null;

    const starts = this.origins.map(({ states }) => states[0]);
    this.bound = new LowerBound(this.map.routing, this.tables, weights, starts, this.goals);
    this.shortcuts.begin(weights);
    for (const state of this.approach.leadTo(this.goals.map((goal) => goal.state))) this.shortcuts.forgoAround(state);
    this.origins.forEach((origin, i) => this.setOff(origin, i));
    while (this.queue.length > 0 && this.queue.values[0] < this.bestCost()) {
      const state = this.take();
      if (state < 0) continue;
      if (this.approach.has(state)) this.arriveAt(state);
      this.grow(state);
    }
    return this.best;
  }

  /** Grows the tree to whatever might lie on a path that costs up to `limit`, through the states that `follows` allows. */
  widen(limit: number, follows: (state: number, fromNearerEndS: number) => boolean): void {
    while (this.queue.length > 0 && this.queue.values[0] <= limit) {
      const state = this.take();
      if (state < 0) continue;
      if (follows(state, Math.min(this.cost[state], this.toGo[state]) / this.weightOf(state))) this.grow(state);
    }
  }

  weightOf(state: number): number {
    return this.weights[this.map.routing.factSet[state]];
  }

  /** The path that follows the tree to the first of `onward`, and then the rest of them to a goal. */
  pathThrough(onward: readonly number[], goal: Goal, cost: number): Path {
    const before: number[] = [];
    let state = this.parent[onward[0]];
    for (; state >= 0; state = this.parent[state]) before.push(state);
    const { states, startM } = this.origins[~state];
    const driven = states.concat(this.shortcuts.spelledOut(before.reverse().concat(onward)));
    return withoutSlivers(this.map, { states: driven, startM, endM: goal.endM, cost });
  }

  private bestCost(): number {
    return this.best?.cost ?? Infinity;
  }

  // An origin's own states stay out of the tree, so a car can come round again to a goal just behind it.
  private setOff({ states, startM, penaltyS }: Origin, index: number): void {
    const { graph } = this.map.routing;
    let cost = (penaltyS - driveS(this.map, states[0], startM)) * this.weightOf(states[0]);
    states.forEach((state, i) => {
      if (i > 0) {
        const arc = arcBetween(graph, states[i - 1], state);
        cost += weighted(graph.onward.cost[arc], this.weightOf(states[i - 1]), this.weightOf(state));
      }
      for (const { state: goalState, endM, tail } of this.goals) {
        const total = cost + tail * this.weightOf(state);
        if (goalState !== state || (i === 0 && endM < startM) || total >= this.bestCost()) continue;
        this.best = withoutSlivers(this.map, { states: states.slice(0, i + 1), startM, endM, cost: total });
      }
    });
    this.branch(graph.onward, states[states.length - 1], cost, ~index);
  }

  private arriveAt(state: number): void {
    for (const goal of this.goals) {
      const total = this.cost[state] + goal.tail * this.weightOf(state);
      if (goal.state === state && total < this.bestCost()) this.best = this.pathThrough([state], goal, total);
    }
  }

  /** The queue's first state, or -1 when a cheaper way to it has been queued since. */
  private take(): number {
    const estimate = this.queue.values[0];
    const state = this.queue.ids[0];
    this.queue.pop();
    return estimate > this.cost[state] + this.toGo[state] ? -1 : state;
  }

  private grow(state: number): void {
    const { graph, overlay } = this.map.routing;
    this.branch(this.shortcuts.leadFrom(state) ? overlay.onward : graph.onward, state, this.cost[state], state);
  }

  private branch({ start, other, cost: arcCost }: Arcs, state: number, costSoFar: number, parent: number): void {
    const { cost } = this;
    const weight = this.weightOf(state);
    for (let arc = start[state], end = start[state + 1]; arc < end; arc++) {
      const next = other[arc];
      // Most arcs fail on their own cost, before the weight beyond them is read.
      if (costSoFar + arcCost[arc] * weight >= cost[next]) continue;
      const total = costSoFar + weighted(arcCost[arc], weight, this.weightOf(next));
      if (total < cost[next] && this.approach.allows(state, next)) this.reach(next, total, parent);
    }
  }

  private reach(state: number, cost: number, parent: number): void {
    if (this.cost[state] === Infinity) {
      this.reached.push(state);
      this.toGo[state] = this.bound?.from(state) ?? 0;
    }
    this.cost[state] = cost;
    this.parent[state] = parent;
    this.queue.push(state, cost + this.toGo[state]);
  }
}
