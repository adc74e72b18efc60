import fc from 'fast-check';
import FlatQueue from 'flatqueue';
import { describe, expect, it } from 'vitest';
import { endNode, type MapPack, startNode } from '../../pack';
import { CITY, CORE, SUBURB } from '../../planning/__tests__/support';
import { importSample } from '../../sample';
import { arcBetween, neighbours } from '../arcs';
import { Tie } from '../connectivity';
import { CLOSED, type Path, Router, type Weights } from '..';
import { weighted } from '../weights';
import { buildGrid, randomGrid } from './randomGrid';

const ALONG_M = 1;

/** From the start of one state to the start of another, turn by turn, with no bounds and no shortcuts. */
function dijkstra({ routing: { graph, factSet, ties } }: MapPack, weights: Weights, from: number, to: number) {
  const isMain = (state: number) => (ties[state] & Tie.main) !== 0;
  const approach = new Set(isMain(to) ? [] : [to]);
  for (const state of approach) {
    for (const other of neighbours(graph.backward, state)) if (!isMain(other)) approach.add(other);
  }

  const queue = new FlatQueue();
  const leave = (state: number, cost: number) => {
    for (let arc = graph.onward.start[state]; arc < graph.onward.start[state + 1]; arc++) {
      const next = graph.onward.other[arc];
      const total = cost + weighted(graph.onward.cost[arc], weights[factSet[state]], weights[factSet[next]]);
      if (total < Infinity && (!isMain(state) || isMain(next) || approach.has(next))) queue.push(next, total);
    }
  };
  leave(from, 0);
  for (const settled = new Set<number>(); queue.length > 0;) {
    const [cost, state] = [queue.peekValue()!, queue.pop()!];
    if (state === to) return cost;
    if (!settled.has(state)) leave(state, cost);
    settled.add(state);
  }
  return Infinity;
}

const searches = fc.array(
  fc.record({
    ends: fc.tuple(fc.nat(), fc.nat()),
    choices: fc.array(fc.constantFrom(1, 1, 1, 5, 9, 100, CLOSED), { minLength: 1, maxLength: 12 }),
  }),
  { minLength: 10, maxLength: 10 },
);

function expectExact(router: Router, { ends, choices }: { ends: number[]; choices: number[] }) {
  const { roads, routing } = router.map;
  const { graph, factSet, daySpeed } = routing;
  const [from, to] = ends.map((n) => n % graph.edge.length);
  if (from === to || [from, to].some((state) => roads.lengthM[graph.edge[state] >> 1] < 2 * ALONG_M)) return 0;
  const weights = router.evenWeights().map((_, set) => choices[set % choices.length]);
  const stub = (state: number) => (weights[factSet[state]] * ALONG_M) / daySpeed[graph.edge[state] >> 1];

  function expectSound({ states, edges, cost }: Path) {
    const steps = states.slice(1).map((state, i) => {
      return weighted(
        graph.onward.cost[arcBetween(graph, states[i], state)],
        weights[factSet[states[i]]],
        weights[factSet[state]],
      );
    });
    expect(edges.slice(1).map((edge) => startNode(roads, edge))).toEqual(
      edges.slice(0, -1).map((edge) => endNode(roads, edge)),
    );
    expect([states[0], states.at(-1)]).toEqual([from, to]);
    expect(steps.reduce((sum, step) => sum + step, stub(to) - stub(from)) / cost).toBeCloseTo(1, 2);
    return true;
  }

  const trip = {
    origins: [{ states: [from], startM: ALONG_M, penaltyS: 0 }],
    goals: [{ state: to, endM: ALONG_M, penaltyS: 0 }],
  };
  const best = router.best(trip, weights);
  const expected = dijkstra(router.map, weights, from, to);
  expect(best !== null).toBe(expected < Infinity);
  if (!best) return 0;
  expect(best.cost / (expected - stub(from) + stub(to))).toBeCloseTo(1, 5);
  expectSound(best);
  router.offerAlternatives(trip, weights, expectSound);
  return 1;
}

describe('the fast search finds the same best cost as plain Dijkstra', () => {
  it('on random grids with compounds, restrictions, and closed and weighted zones', () => {
    const grids = randomGrid(
      ['trunk', 'primary', 'secondary', 'residential', 'service'],
      [[], [], [], SUBURB, CITY, CORE],
    );
    let found = 0;
    fc.assert(
      fc.property(fc.noBias(grids), fc.noBias(searches), (grid, trips) => {
        const router = new Router(buildGrid(grid).pack);
        for (const trip of trips) found += expectExact(router, trip);
      }),
    );
    expect(found).toBeGreaterThan(400);
  });

  it('on the sample map', () => {
    const router = new Router(importSample().pack);
    let found = 0;
    fc.assert(
      fc.property(fc.noBias(searches), (trips) => {
        for (const trip of trips) found += expectExact(router, trip);
      }),
      { numRuns: 20 },
    );
    expect(found).toBeGreaterThan(80);
  });
});
