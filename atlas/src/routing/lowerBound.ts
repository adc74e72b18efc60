import type { RoutingIndex } from './buildRoutingIndex';
import { Tie } from './connectivity';
import { COLUMNS } from './landmarks';
import { CLOSED, type Weights } from './weights';
import type { Depths, Region, ZoneTables } from './zoneTables';

/** A goal's state, and the unweighted cost from there to the very end. */
export interface Target {
  state: number;
  tail: number;
}

/** The roads that have some weight or more, and what a second there costs beyond the next lower weight. */
interface Level extends Depths {
  extraWeight: number;
  /** The least that must be driven within the level to reach a goal from outside it. */
  goalDepth: number;
}

function regionFrom(weights: Weights, least: number): Region {
  const region = new Uint8Array(weights.length);
  for (let set = 0; set < weights.length; set++) if (weights[set] >= least) region[set] = 1;
  return region;
}

/** Never more than the true cost from a state to the nearest target, and as near to it as is cheap to know. */
export class LowerBound {
  private readonly rows: Uint16Array;
  private readonly openTies: Uint8Array;
  private readonly goalRow = new Int32Array(COLUMNS);
  private readonly lowestWeight: number;
  private readonly levels: Level[] = [];
  /** Set when the closures cut every target off from the main network. */
  private readonly cutOffTies: Uint8Array | null;

  constructor(index: RoutingIndex, tables: ZoneTables, weights: Weights, starts: number[], targets: readonly Target[]) {
    const least = (valueOf: (target: Target) => number): number =>
      targets.reduce((lowest, target) => Math.min(lowest, valueOf(target)), Infinity);
    this.rows = index.landmarks;
    this.openTies = index.ties;
    for (let column = 0; column < COLUMNS; column++) {
      // The rows are rounded down, so a difference may be a second too large.
      this.goalRow[column] = least(({ state, tail }) => this.rows[state * COLUMNS + column] + Math.floor(tail)) - 1;
    }

    const ties = tables.tiesWithout(regionFrom(weights, CLOSED));
    this.cutOffTies = targets.some(({ state }) => ties[state] & Tie.fromMain) ? null : ties;

    const endStates = [...starts, ...targets.map(({ state }) => state)];
    const heaviestEnd = Math.max(...endStates.map((state) => weights[index.factSet[state]]));
    const steps = [...new Set(weights)].filter((weight) => weight <= heaviestEnd).sort((a, b) => a - b);
    this.lowestWeight = steps[0];
    for (let i = 1; i < steps.length; i++) {
      const region = regionFrom(weights, steps[i]);
      const { fromOutside, toOutside } = tables.depthsIn(region);
      const goalDepth = least(({ state, tail }) => region[index.factSet[state]] * (fromOutside[state] + tail));
      this.levels.push({ fromOutside, toOutside, goalDepth, extraWeight: steps[i] - steps[i - 1] });
    }
  }

  /** The bound as if no road were weighted. */
  private unweighted(state: number): number {
    const { rows, goalRow } = this;
    let bound = 0;
    for (let column = 0, cell = state * COLUMNS; column < COLUMNS; column++, cell++) {
      // The greater of the two without a branch, which the processor would often guess wrong.
      const gain = goalRow[column] - rows[cell] - bound;
      bound += gain & ~(gain >> 31);
    }
    return bound;
  }

  from(state: number): number {
    const { cutOffTies, levels } = this;
    if (cutOffTies !== null && cutOffTies[state] & Tie.fromMain && this.openTies[state] & Tie.main) return Infinity;
    const direct = this.unweighted(state);
    let bound = this.lowestWeight * direct;
    for (let i = 0; i < levels.length; i++) {
      const { fromOutside, toOutside, goalDepth, extraWeight } = levels[i];
      const stayingIn = Math.max(direct, goalDepth - fromOutside[state]);
      bound += extraWeight * Math.min(stayingIn, toOutside[state] + goalDepth);
    }
    return bound;
  }
}
