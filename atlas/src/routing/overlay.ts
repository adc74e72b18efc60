import { neighbours, type TwoWayArcs, twoWayArcs } from './arcs';
import { Tie } from './connectivity';
import { CostSpreader, FAR } from './costSpreader';
import type { TurnGraph } from './turnGraph';

/**
 * Shortcuts across each cell: an arc from each state of the main network that enters the cell to each that leaves it.
 * They are the cheapest ways whenever all of the cell's roads have one weight, whatever the rules behind it.
 */
export interface Overlay extends TwoWayArcs {
  /** By shortcut: its last state within the cell. */
  lastInside: Int32Array;
  /** On the cheapest way from `entry`, the state before `state` is `state + stepBack[treeAt[entry] + state]`. */
  stepBack: Int16Array;
  treeAt: Int32Array;
}

export function buildOverlay({ onward, backward, cell, cellStart }: TurnGraph, ties: Uint8Array): Overlay {
  const spreader = new CostSpreader(onward);
  // Costs stay 0 outside the cell in hand, which keeps each search within it.
  const costs = new Float32Array(ties.length);
  const start = new Int32Array(ties.length + 1);
  const treeAt = new Int32Array(ties.length);
  const [other, cost, lastInside]: number[][] = [[], [], []];
  const trees = new Map<number, Int16Array>();
  let treesLength = 0;

  for (let place = 0; place + 1 < cellStart.length; place++) {
    const [first, end] = [cellStart[place], cellStart[place + 1]];
    const isOutside = (state: number): boolean => cell[state] !== place && (ties[state] & Tie.main) !== 0;
    const exits = new Set(onward.other.subarray(onward.start[first], onward.start[end]).filter(isOutside));

    const addShortcutTo = (exit: number): void => {
      let [least, via] = [Infinity, 0];
      for (let arc = backward.start[exit]; arc < backward.start[exit + 1]; arc++) {
        const total = costs[backward.other[arc]] + backward.cost[arc];
        if (ties[backward.other[arc]] & Tie.main && total < least) [least, via] = [total, backward.other[arc]];
      }
      if (least >= FAR) return;
      other.push(exit);
      cost.push(least);
      lastInside.push(via);
    };

    for (let entry = first; entry < end; entry++) {
      if (ties[entry] & Tie.main && neighbours(backward, entry).some(isOutside)) {
        for (let state = first; state < end; state++)
          costs[state] = ties[state] & Tie.main && state !== entry ? FAR : 0;
        spreader.spread(costs, [entry]);
        treeAt[entry] = treesLength - first;
        const tree = new Int16Array(end - first);
        for (let state = first; state < end; state++) tree[state - first] = spreader.parent[state] - state;
        trees.set(treesLength, tree);
        treesLength += tree.length;
        exits.forEach(addShortcutTo);
      }
      start[entry + 1] = other.length;
    }
    costs.fill(0, first, end);
  }
  const stepBack = new Int16Array(treesLength);
  for (const [at, tree] of trees) stepBack.set(tree, at);
  return {
    ...twoWayArcs(start, other, cost),
    lastInside: new Int32Array(lastInside),
    stepBack,
    treeAt,
  };
}
