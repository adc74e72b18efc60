import type { RoutingIndex } from './buildRoutingIndex';
import { findTies, Tie, Use } from './connectivity';
import { CostSpreader, FAR } from './costSpreader';
import { ENTRY_S } from './weights';

/** By fact set: 1 for those in some zone or zones. */
export type Region = Uint8Array;

/** By state: the least cost, within a region, of coming in from outside it and of getting out. 0 outside. */
export interface Depths {
  fromOutside: Float32Array;
  toOutside: Float32Array;
}

// Today's rules give about twenty of each. The limit matters only as rules are replaced.
const KEPT = 48;

function remembered<T>(tables: Map<string, T>, region: Region, make: () => T): T {
  const key = Buffer.from(region).toString('latin1');
  const table = tables.get(key) ?? make();
  tables.delete(key);
  tables.set(key, table);
  const [leastRecent] = tables.keys();
  if (tables.size > KEPT) tables.delete(leastRecent);
  return table;
}

/** What is known beforehand about closing or weighting a region. Each table is made on first use, for all trips. */
export class ZoneTables {
  private readonly ties = new Map<string, Uint8Array>();
  private readonly depths = new Map<string, Depths>();

  constructor(private readonly index: RoutingIndex) {}

  /** `Tie` bits by state, which tell the areas that the closure cuts off. */
  tiesWithout(closed: Region): Uint8Array {
    const { graph, ties, factSet } = this.index;
    if (!closed.includes(1)) return ties;
    return remembered(this.ties, closed, () => {
      const use = new Uint8Array(ties.length).fill(Use.closed);
      for (let state = 0; state < use.length; state++) {
        if (!closed[factSet[state]]) use[state] = ties[state] & Tie.main ? Use.through : Use.endsOnly;
      }
      return findTies(graph, use);
    });
  }

  depthsIn(region: Region): Depths {
    return remembered(this.depths, region, () => this.measureDepths(region));
  }

  private measureDepths(region: Region): Depths {
    const { graph, factSet } = this.index;
    const { start, other } = graph.onward;
    const toOutside = new Float32Array(factSet.length);
    const entries: number[] = [];
    const exits: number[] = [];
    for (let state = 0; state < factSet.length; state++) {
      const inside = region[factSet[state]];
      toOutside[state] = inside * FAR;
      for (let arc = start[state]; arc < start[state + 1]; arc++) {
        if (region[factSet[other[arc]]] !== inside) (inside ? exits : entries).push(other[arc]);
      }
    }
    const fromOutside = toOutside.slice();
    for (const entry of entries) fromOutside[entry] = ENTRY_S;
    new CostSpreader(graph.onward).spread(fromOutside, entries);
    new CostSpreader(graph.backward).spread(toOutside, exits);
    return { fromOutside, toOutside };
  }
}
