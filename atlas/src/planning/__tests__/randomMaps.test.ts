import type { VehicleTraits } from '@bjnav/core/rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildGrid, randomGrid } from '../../routing/__tests__/randomGrid';
import { bansBroken } from './slowJudge';
import { permit, visitor, when } from './support';

const AT = '11:00';

/** Tries every drive, remembering its last few nodes and the rules broken so far. Infinite when there is none. */
function fewestRulesBroken(map: ReturnType<typeof buildGrid>, from: string, to: string, vehicle: VehicleTraits) {
  const directions = (way: string) => (map.ways[way].oneway === 'yes' ? [way] : [way, way[1] + way[0]]);
  const steps = Object.keys(map.ways).flatMap((way) =>
    directions(way).map((nodes) => ({ way, nodes, bans: bansBroken(map.facts[way], vehicle, Date.parse(when(AT))) })),
  );
  const drives = new Map(steps.filter(({ way }) => way === from).map((step) => [step.nodes + step.bans, step]));
  for (const drive of drives.values()) {
    for (const step of steps.filter(({ nodes }) => nodes[0] === drive.nodes.at(-1))) {
      const nodes = drive.nodes + step.nodes[1];
      if (map.forbidden.some((run) => nodes.endsWith(run))) continue;
      const next = { way: step.way, nodes: nodes.slice(-4), bans: [...new Set([...drive.bans, ...step.bans])].sort() };
      drives.set(next.nodes + next.bans, next);
    }
  }
  return Math.min(...[...drives.values()].filter(({ way }) => way === to).map(({ bans }) => bans.length));
}

it('finds a lawful route whenever one exists, and otherwise breaks as few rules as any drive can', () => {
  // Three bans, each on roads of its own, that all hold for the whole trip.
  const vehicle = { ...visitor(permit('sixRing')), tail: 6 };
  const grids = randomGrid(
    ['primary', 'tertiary', 'residential'],
    [[], [], [], [], ['tongzhou'], ['ring5.service'], ['avenue.fuxing']],
  );
  const trips = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 4, maxLength: 4 });
  const outcomes = new Set<number>();
  fc.assert(
    fc.property(fc.noBias(grids), fc.noBias(trips), (grid, ends) => {
      const map = buildGrid(grid);
      for (const [from, to] of ends.map((pair) => pair.map(map.wayNumber)).filter(([a, b]) => a !== b)) {
        const fewest = fewestRulesBroken(map, from, to, vehicle);
        if (fewest === Infinity) continue;
        outcomes.add(fewest);
        for (const { verdict, broken, way } of map.routes(from, to, { vehicle, at: AT })) {
          expect([verdict, broken.length]).toEqual([fewest === 0 ? 'clear' : 'restricted', fewest]);
          expect(map.forbidden.filter((run) => way.includes(run))).toEqual([]);
        }
      }
    }),
    { numRuns: 60 },
  );
  expect([...outcomes]).toEqual(expect.arrayContaining([0, 1, 2]));
});
