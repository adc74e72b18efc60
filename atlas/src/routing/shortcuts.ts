import { arcBetween } from './arcs';
import type { RoutingIndex } from './buildRoutingIndex';
import { Marks } from './marks';
import type { Weights } from './weights';

/** Says where one search may take the overlay's shortcuts, and spells out those that it took. */
export class Shortcuts {
  private readonly examined: Marks;
  private readonly crossable: Uint8Array;
  private weights: Weights = new Float64Array();

  constructor(private readonly index: RoutingIndex) {
    this.examined = new Marks(index.graph.cellStart.length);
    this.crossable = new Uint8Array(index.graph.cellStart.length);
  }

  begin(weights: Weights): void {
    this.weights = weights;
    this.examined.clear();
  }

  /** Has the search go turn by turn in this state's cell. */
  forgoAround(state: number): void {
    const cell = this.index.graph.cell[state];
    this.examined.add(cell);
    this.crossable[cell] = 0;
  }

  leadFrom(state: number): boolean {
    const { graph, overlay } = this.index;
    if (overlay.onward.start[state] === overlay.onward.start[state + 1]) return false;
    const cell = graph.cell[state];
    if (!this.examined.has(cell)) {
      this.examined.add(cell);
      this.crossable[cell] = Number(this.hasOneWeight(cell));
    }
    return this.crossable[cell] === 1;
  }

  /** Every state of a path in which some steps are shortcuts. */
  spelledOut(steps: readonly number[]): number[] {
    const { overlay } = this.index;
    const states = [steps[steps.length - 1]];
    for (let i = steps.length - 2; i >= 0; i--) {
      const from = steps[i];
      let state = this.leadFrom(from) ? overlay.lastInside[arcBetween(overlay, from, steps[i + 1])] : from;
      for (; state !== from; state += overlay.stepBack[overlay.treeAt[from] + state]) states.push(state);
      states.push(from);
    }
    return states.reverse();
  }

  private hasOneWeight(cell: number): boolean {
    const sets = this.index.cellFactSets[cell];
    return sets.every((set) => this.weights[set] === this.weights[sets[0]]);
  }
}
