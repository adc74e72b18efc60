import { distanceM, type LatLng } from '@bjnav/core/geo';
import { type MapPack, reverseOf } from '../pack';
import { AlternativeFinder } from './alternatives';
import { neighbours } from './arcs';
import { Tie } from './connectivity';
import { endsBetween } from './ends';
import type { Ends, Path } from './path';
import { RouteError } from './routeError';
import { SearchTree } from './searchTree';
import type { Motion } from './snapCosts';
import { type Snap, Snapper } from './snapper';
import type { Weights } from './weights';
import { type Region, ZoneTables } from './zoneTables';

export const SAME_PLACE_M = 5;
/** An end on a cut-off island of roads moves to the main network if that is at most this much further. */
const ISLAND_REACH_M = 1000;

export interface SnappedEnds extends Ends {
  start: Snap;
  end: Snap;
}

/** Finds paths. It knows roads, their facts and weights on them, and nothing of rules, vehicles or the hour. */
export class Router {
  readonly snapper: Snapper;
  private readonly tables: ZoneTables;
  private readonly tree: SearchTree;
  private readonly alternatives: AlternativeFinder;
  private lastSearch: { ends: Ends; weights: Weights; best: Path | null } | null = null;

  constructor(readonly map: MapPack) {
    this.snapper = new Snapper(map);
    this.tables = new ZoneTables(map.routing);
    this.tree = new SearchTree(map, this.tables);
    this.alternatives = new AlternativeFinder(map, this.tree);
  }

  /** Weights that close nothing. */
  evenWeights(): Weights {
    return new Float64Array(this.map.routing.factSets.length).fill(1);
  }

  snapEnds(from: LatLng, to: LatLng, motion: Motion = {}): SnappedEnds {
    const start = this.snapper.snap(from, motion);
    if (!start) throw new RouteError('start_off_map');
    const end = this.snapper.snap(to);
    if (!end) throw new RouteError('end_off_map');
    if (distanceM(from, to) < SAME_PLACE_M) throw new RouteError('same_start_and_end');

    const join = (a: Snap, b: Snap): SnappedEnds => ({
      start: a,
      end: b,
      ...endsBetween(this.map, a, b, motion.speed),
    });
    const nearest = join(start, end);
    const tiedStart = this.offIsland(start, from, motion, Tie.toMain);
    const tiedEnd = this.offIsland(end, to, {}, Tie.fromMain);
    const onIsland = tiedStart !== start || tiedEnd !== end;
    return onIsland && !this.best(nearest, this.evenWeights()) ? join(tiedStart, tiedEnd) : nearest;
  }

  best(ends: Ends, weights: Weights): Path | null {
    const last = this.lastSearch;
    if (last?.ends === ends && last.weights.every((weight, set) => weight === weights[set])) return last.best;
    const best = this.tree.search(ends, weights);
    this.lastSearch = { ends, weights, best };
    return best;
  }

  /** Offers paths unlike the best, cheapest first, until `accept` has taken two. */
  offerAlternatives(ends: Ends, weights: Weights, accept: (path: Path) => boolean): void {
    const best = this.best(ends, weights);
    if (best) this.alternatives.offer(best, accept);
  }

  /** Of the path's edges up to number `entering`, the last that a car can turn away from to stay outside the region. */
  lastExit({ states, edges }: Path, entering: number, region: Region): number | undefined {
    const { graph, factSet, ties: openTies } = this.map.routing;
    const ties = this.tables.tiesWithout(region);
    for (let i = entering; i > 0 && !region[factSet[states[i - 1]]]; i--) {
      const ways = neighbours(graph.onward, states[i - 1]);
      const isExit = (way: number): boolean => way !== states[i] && graph.edge[way] !== reverseOf(edges[i - 1]);
      if (ways.some((way) => isExit(way) && ties[way] & Tie.toMain && openTies[way] & Tie.main)) return i;
    }
    return undefined;
  }

  private offIsland(snap: Snap, at: LatLng, motion: Motion, tie: number): Snap {
    const { graph, ties } = this.map.routing;
    if (snap.spots.some(({ edge }) => ties[graph.firstState[edge]] & tie)) return snap;
    const tied = this.snapper.snap(at, motion, tie);
    return tied && (snap.beyondMapM > 0 || tied.spots[0].gapM <= snap.spots[0].gapM + ISLAND_REACH_M) ? tied : snap;
  }
}
