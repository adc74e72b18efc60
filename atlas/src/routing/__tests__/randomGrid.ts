import type { Fact } from '@bjnav/core/rules';
import fc from 'fast-check';
import type { Tags } from '../../pack';
import { drawn } from '../../planning/__tests__/support';
import { buildRoutingIndex } from '../buildRoutingIndex';

const ROWS = ['abcde', 'fghij', 'klmno', 'pqrst', 'uvwxy'];
const DRAWING = ROWS.map((row) => [...row].join('   ')).join('\n\n\n');
const BLOCK_SIDES = ROWS.flatMap((row, y) =>
  [...row].flatMap((letter, x) => [row[x + 1], ROWS[y + 1]?.[x]].filter(Boolean).map((next) => letter + next)),
);

const oneFor = <T>(item: fc.Arbitrary<T>) =>
  fc.array(item, { minLength: BLOCK_SIDES.length, maxLength: BLOCK_SIDES.length });

/** A grid of streets with gaps, one-ways and turn restrictions, indexed in cells small enough to have shortcuts. */
export const randomGrid = (highways: string[], factChoices: Fact[][]) =>
  fc.record({
    sides: oneFor(
      fc.record({
        kind: fc.constantFrom('both', 'both', 'both', 'both', 'both', 'forward', 'backward', 'missing'),
        highway: fc.constantFrom(...highways),
        facts: fc.constantFrom(...factChoices),
      }),
    ),
    walks: fc.array(fc.array(fc.nat(99), { minLength: 3, maxLength: 5 }), { maxLength: 8 }),
  });

type Grid = ReturnType<typeof randomGrid> extends fc.Arbitrary<infer T> ? T : never;

export function buildGrid({ sides, walks }: Grid) {
  const ways: Record<string, Tags> = {};
  const facts: Record<string, Fact[]> = {};
  sides.forEach(({ kind, highway, facts: own }, i) => {
    if (kind === 'missing' && i > 0) return;
    const way = kind === 'backward' ? BLOCK_SIDES[i][1] + BLOCK_SIDES[i][0] : BLOCK_SIDES[i];
    ways[way] = { highway, oneway: kind === 'both' ? 'no' : 'yes' };
    facts[way] = own;
  });
  const names = Object.keys(ways);
  const wayBetween = (a: string, b: string) => names.find((way) => way === a + b || way === b + a)!;

  /** Runs of nodes that may not be driven in a row. */
  const forbidden = walks
    .map(([first, ...choices]) =>
      choices.reduce(
        (run, choice) => {
          const onward = [...ROWS.join('')].filter((next) => !run.includes(next) && wayBetween(run.at(-1)!, next));
          return run + (onward[choice % onward.length] ?? '');
        },
        names[first % names.length][0],
      ),
    )
    .filter((run) => run.length >= 3);
  const restrictions = forbidden.map((run) => {
    const along = [...run.slice(1)].map((letter, i) => wayBetween(run[i], letter));
    const via = along.length === 2 ? run[1] : along.slice(1, -1);
    return { from: along[0], via, to: along.at(-1)!, restriction: 'no_left_turn' };
  });

  const map = drawn(DRAWING, { ways, facts, restrictions });
  map.pack.routing = buildRoutingIndex(map.pack.roads, 5);
  return { ...map, ways, facts, forbidden, wayBetween, wayNumber: (n: number) => names[n % names.length] };
}
