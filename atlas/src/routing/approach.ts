import { neighbours } from './arcs';
import type { RoutingIndex } from './buildRoutingIndex';
import { Tie } from './connectivity';
import { Marks } from './marks';

/** The goals, and the compound roads that lead to them. A car on the main network may leave it only for these. */
export class Approach {
  private readonly marks: Marks;

  constructor(private readonly index: RoutingIndex) {
    this.marks = new Marks(index.ties.length);
  }

  /** Returns the states of the approach, and those of the main network from which it is entered. */
  leadTo(goals: readonly number[]): Set<number> {
    const found = new Set(goals);
    this.marks.clear();
    for (const state of found) {
      this.marks.add(state);
      if (!this.isMain(state)) for (const before of neighbours(this.index.graph.backward, state)) found.add(before);
    }
    return found;
  }

  has(state: number): boolean {
    return this.marks.has(state);
  }

  allows(from: number, to: number): boolean {
    return this.isMain(to) || !this.isMain(from) || this.marks.has(to);
  }

  private isMain(state: number): boolean {
    return (this.index.ties[state] & Tie.main) !== 0;
  }
}
