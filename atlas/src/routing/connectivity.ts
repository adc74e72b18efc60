import type { Arcs } from './arcs';
import type { TurnGraph } from './turnGraph';

/** Bits for how a state is tied to the main network: the largest set of public roads that all reach each other. */
export const Tie = { fromMain: 1, toMain: 2, main: 4 } as const;

/** What a state may be used for. */
export const Use = { closed: 0, endsOnly: 1, through: 2 } as const;

const SEEDS = 24;

/** Sets `bit` on what `seed` reaches. Having once left the through roads, a drive does not return to them. */
function flood({ start, other }: Arcs, use: Uint8Array, seed: number, ties: Uint8Array, bit: number): void {
  const waiting = [seed];
  ties[seed] |= bit;
  for (let state = waiting.pop(); state !== undefined; state = waiting.pop()) {
    for (let arc = start[state]; arc < start[state + 1]; arc++) {
      const next = other[arc];
      if (ties[next] & bit || use[next] === Use.closed || use[next] > use[state]) continue;
      ties[next] |= bit;
      waiting.push(next);
    }
  }
}

/** `Tie` bits by state. Seeds spread over the map find the main network, nearly always at the first try. */
export function findTies(graph: TurnGraph, use: Uint8Array): Uint8Array {
  const through: number[] = [];
  for (let state = 0; state < use.length; state++) if (use[state] === Use.through) through.push(state);
  let best = { ties: new Uint8Array(use.length), size: 0 };
  const stride = Math.ceil(through.length / SEEDS);
  for (let i = stride >> 1; i < through.length && 2 * best.size < through.length; i += stride) {
    if (best.ties[through[i]] & Tie.main) continue;
    const ties = new Uint8Array(use.length);
    flood(graph.onward, use, through[i], ties, Tie.fromMain);
    flood(graph.backward, use, through[i], ties, Tie.toMain);
    let size = 0;
    for (const state of through) {
      if (ties[state] !== (Tie.fromMain | Tie.toMain)) continue;
      ties[state] |= Tie.main;
      size++;
    }
    if (size > best.size) best = { ties, size };
  }
  return best.ties;
}
