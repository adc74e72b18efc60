import type { Route } from '@bjnav/core/api';

/** A card has room for one name in full: of the roads not on an earlier card, the one that the fewest options take. */
export function tellingRoads(routes: readonly Pick<Route, 'via'>[]): string[][] {
  const named: string[][] = [];
  const sharing = (road: string): number =>
    routes.filter(({ via }) => via.includes(road)).length + (named.flat().includes(road) ? routes.length : 0);
  const leastChoiceFirst = [...routes.entries()].sort(([, a], [, b]) => a.via.length - b.via.length);
  for (const [i, { via }] of leastChoiceFirst) named[i] = [...via].sort((a, b) => sharing(a) - sharing(b)).slice(0, 1);
  return named;
}
