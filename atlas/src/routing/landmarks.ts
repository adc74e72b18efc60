import { Tie } from './connectivity';
import { CostSpreader, FAR } from './costSpreader';
import type { TurnGraph } from './turnGraph';

/** Two for each landmark. More make the search a little narrower and no faster. */
export const COLUMNS = 16;

/**
 * A row of whole seconds for each state: its cost from each landmark, and `FAR` less its cost to each.
 * No column rises along a path by more than the path costs, so the largest rise between two rows is a lower bound.
 * Closing roads or weighting them only raises costs, so the bound holds under any rules.
 */
export function buildLandmarks(graph: TurnGraph, ties: Uint8Array): Uint16Array {
  const rows = new Uint16Array(ties.length * COLUMNS);
  const costs = new Float32Array(ties.length);
  const [onward, backward] = [new CostSpreader(graph.onward), new CostSpreader(graph.backward)];
  const spreadFrom = (landmark: number, spreader: CostSpreader): void => {
    costs.fill(FAR)[landmark] = 0;
    spreader.spread(costs, [landmark]);
  };
  const farthest = (from: Float32Array): number => {
    let found = Math.max(
      0,
      ties.findIndex((tie) => (tie & Tie.main) !== 0),
    );
    for (let state = found; state < ties.length; state++) {
      if (ties[state] & Tie.main && from[state] > from[found]) found = state;
    }
    return found;
  };

  spreadFrom(farthest(costs), onward);
  const fromNearest = costs.slice();
  for (let column = 0; column < COLUMNS; column += 2) {
    const landmark = farthest(fromNearest);
    spreadFrom(landmark, onward);
    for (let state = 0; state < ties.length; state++) {
      rows[state * COLUMNS + column] = costs[state];
      if (column === 0 || costs[state] < fromNearest[state]) fromNearest[state] = costs[state];
    }
    spreadFrom(landmark, backward);
    for (let state = 0; state < ties.length; state++) rows[state * COLUMNS + column + 1] = FAR - costs[state];
  }
  return rows;
}
