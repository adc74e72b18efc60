import { type MapPack, type RoadGraph, type RoadPath, segmentOf } from '../pack';

export type RoutingMap = Pick<MapPack, 'roads' | 'routing'>;

/** One way to set off. */
export interface Origin {
  /** The state that the car is in, and any that it will drive before it can turn. */
  states: readonly number[];
  startM: number;
  /** Added to the cost of an end that should be used only when the better one cannot be. */
  penaltyS: number;
}

/** One way to arrive. */
export interface Goal {
  state: number;
  endM: number;
  penaltyS: number;
}

export interface Ends {
  origins: readonly Origin[];
  goals: readonly Goal[];
}

export interface Path extends RoadPath {
  states: readonly number[];
  /** Under the weights that it was searched with. */
  cost: number;
}

/** Seconds by day to drive the state's edge, or so many metres of it. */
export function driveS({ roads, routing }: RoutingMap, state: number, metres?: number): number {
  const segment = segmentOf(routing.graph.edge[state]);
  return (metres ?? roads.lengthM[segment]) / routing.daySpeed[segment];
}

/** The distance from the path's start at which each edge begins, and then the whole length. */
export function measurePath({ lengthM }: RoadGraph, { edges, startM, endM }: RoadPath): number[] {
  const alongM = [0];
  let metres = -startM;
  edges.forEach((edge, i) => alongM.push((metres += i === edges.length - 1 ? endM : lengthM[segmentOf(edge)])));
  return alongM;
}

const SLIVER_M = 0.5;

/** An end at a junction leaves a sliver of an edge, which is dropped unless it is in zones of its own. */
export function withoutSlivers({ roads, routing }: RoutingMap, path: Omit<Path, 'edges'>): Path {
  let { states, startM, endM } = path;
  const lengthOf = (state: number): number => roads.lengthM[segmentOf(routing.graph.edge[state])];
  const alike = ([a, b]: readonly number[]): boolean => routing.factSet[a] === routing.factSet[b];
  if (lengthOf(states[0]) - startM < SLIVER_M && alike(states)) {
    states = states.slice(1);
    startM = 0;
  }
  if (endM < SLIVER_M && alike(states.slice(-2))) {
    states = states.slice(0, -1);
    endM = lengthOf(states[states.length - 1]);
  }
  return { states, edges: states.map((state) => routing.graph.edge[state]), startM, endM, cost: path.cost };
}
