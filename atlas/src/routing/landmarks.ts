import { Tie } from './connectivity';
import { CostSpreader, FAR } from './costSpreader';
import type { TurnGraph } from './turnGraph';

// Most trips and most roads are in the city, so most landmarks stand round it. More would narrow the search a
// little and make it no faster.
const CITY_LANDMARKS = 7;
const OUTLYING_LANDMARKS = 3;
export const COLUMNS = 2 * (CITY_LANDMARKS + OUTLYING_LANDMARKS);

/**
 * A row of whole seconds for each state: its cost from each landmark, and `FAR` less its cost to each.
 * No column rises along a path by more than the path costs, so the largest rise between two rows is a lower bound.
 * Closing roads or weighting them only raises costs, so the bound holds under any rules.
 */
export function buildLandmarks(graph: TurnGraph, ties: Uint8Array, isInCity: (state: number) => boolean): Uint16Array {
  const rows = new Uint16Array(ties.length * COLUMNS);
  const costs = new Float32Array(ties.length);
  const [onward, backward] = [new CostSpreader(graph.onward), new CostSpreader(graph.backward)];
  const spreadFrom = (landmark: number, spreader: CostSpreader): void => {
    costs.fill(FAR)[landmark] = 0;
    spreader.spread(costs, [landmark]);
  };
  const main = [...ties.keys()].filter((state) => ties[state] & Tie.main);
  const city = main.some(isInCity) ? main.filter(isInCity) : main;

  spreadFrom(city[0] ?? 0, onward);
  const fromNearest = costs.slice();
  const farthestOf = (states: number[]): number =>
    states.reduce((found, state) => (fromNearest[state] > fromNearest[found] ? state : found), states[0] ?? 0);
  for (let column = 0; column < COLUMNS; column += 2) {
    const landmark = farthestOf(column < 2 * CITY_LANDMARKS ? city : main);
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
