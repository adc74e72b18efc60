import { hasFlag, RoadClass, RoadFlag, segmentOf } from '../pack';
import { arcBetween } from './arcs';
import { Marks } from './marks';
import type { Path, RoutingMap } from './path';
import { countHops, countReturns } from './pathFaults';
import { PlateauFinder } from './plateaus';
import type { SearchTree } from './searchTree';

const MOST_ROUTES = 3;

/** The search widens round by round, each run only while fewer than `routes` are found. */
const ROUNDS = [
  { extraCost: 0.06, mostShared: 0.65, routes: 3 },
  { extraCost: 0.12, mostShared: 0.7, routes: 3 },
  { extraCost: 0.22, mostShared: 0.72, routes: 3 },
  { extraCost: 0.35, mostShared: 0.75, routes: 2 },
];

/** Of the part that a route does not share with the best, this much must be plateau. */
const PLATEAU_SHARE = 0.15;

/** The further from both ends, the larger the roads that an alternative keeps to. */
const smallestRoadAt = (fromNearerEndS: number): number =>
  fromNearerEndS < 300 ? RoadClass.track : fromNearerEndS < 900 ? RoadClass.tertiary : RoadClass.secondary;

export class AlternativeFinder {
  private readonly plateaus: PlateauFinder;
  /** The segments of each route chosen so far. */
  private readonly taken: Marks[];

  constructor(
    private readonly map: RoutingMap,
    private readonly tree: SearchTree,
  ) {
    this.plateaus = new PlateauFinder(map, tree);
    this.taken = Array.from({ length: MOST_ROUTES }, () => new Marks(map.roads.lengthM.length));
  }

  /** Offers paths that really differ from `best`, the tree's last result, and from those that `accept` has taken. */
  offer(best: Path, accept: (path: Path) => boolean): void {
    const { tree } = this;
    const { roads } = this.map;
    const weight = best.states.reduce((lowest, state) => Math.min(lowest, tree.weightOf(state)), Infinity);
    const scale = Math.min(best.cost, weight * this.plainCost(best));
    const faults = (path: Path): number => countHops(roads, path) + countReturns(roads, path);
    const unavoidableFaults = faults(best);

    let routes = 0;
    this.take(best, routes++);
    for (const round of ROUNDS) {
      if (routes >= round.routes) return;
      const limit = best.cost + round.extraCost * scale;
      tree.widen(limit, this.follows);
      const shortestDetour = (1 - round.mostShared) * scale;
      const wanted = { limit, shortest: PLATEAU_SHARE * shortestDetour, shortestDetour };
      for (const { path, cost } of this.plateaus.find(best, wanted)) {
        const shares = this.taken.slice(0, routes).map((segments) => this.sharedPart(path, segments));
        if (Math.max(...shares) > round.mostShared || cost < PLATEAU_SHARE * (1 - shares[0]) * scale) continue;
        if (faults(path) <= unavoidableFaults && accept(path)) this.take(path, routes++);
        if (routes === MOST_ROUTES) return;
      }
    }
  }

  private readonly follows = (state: number, fromNearerEndS: number): boolean => {
    const { roads, routing } = this.map;
    const edge = routing.graph.edge[state];
    return (
      roads.roadClass[segmentOf(edge)] <= smallestRoadAt(fromNearerEndS) ||
      hasFlag(roads, edge, RoadFlag.link | RoadFlag.sideRoad)
    );
  };

  private plainCost({ states }: Path): number {
    const { graph } = this.map.routing;
    return states.slice(1).reduce((sum, state, i) => sum + graph.onward.cost[arcBetween(graph, states[i], state)], 0);
  }

  private take({ edges }: Path, place: number): void {
    this.taken[place].clear();
    for (const edge of edges) this.taken[place].add(segmentOf(edge));
  }

  /** By length. A 辅路 beside its 主路 is no other way to go, so it counts as shared. */
  private sharedPart({ edges }: Path, segments: Marks): number {
    const { roads, routing } = this.map;
    let sharedM = 0;
    let wholeM = 0;
    for (const edge of edges) {
      const metres = roads.lengthM[segmentOf(edge)];
      wholeM += metres;
      if (segments.has(segmentOf(edge)) || routing.parallelOffsetM[edge] < 0) sharedM += metres;
    }
    return sharedM / wholeM;
  }
}
