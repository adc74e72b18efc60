import type { RoadGraph } from '../pack/roads';

export const FORBIDDEN = -1;

/**
 * A restriction by way forbids a run of three or more edges, so a car on its middle edges must remember how it came.
 * Each edge has the plain history 0, and one more for each forbidden run that a car on it may have begun.
 */
export class TurnRestrictions {
  private readonly forbidden = new Set<string>();
  private readonly involved = new Set<number>();
  private readonly begunRuns = new Map<number, number[][]>();

  constructor({ forbiddenStart, forbiddenEdges }: RoadGraph) {
    for (let i = 0; i + 1 < forbiddenStart.length; i++) {
      const run = [...forbiddenEdges.subarray(forbiddenStart[i], forbiddenStart[i + 1])];
      this.forbidden.add(run.join());
      for (const edge of run) this.involved.add(edge);
      for (let length = 2; length < run.length; length++) {
        const begun = run.slice(0, length);
        const edge = begun[length - 1];
        if (this.historyOf(begun) === 0) this.begunRuns.set(edge, [...(this.begunRuns.get(edge) ?? []), begun]);
      }
    }
  }

  historyCount(edge: number): number {
    return 1 + (this.begunRuns.get(edge)?.length ?? 0);
  }

  /** The car's history on `to` after it turns there, or `FORBIDDEN`. */
  historyAfter(from: number, history: number, to: number): number {
    if (!this.involved.has(from)) return 0;
    const driven = [...(this.begunRuns.get(from)?.[history - 1] ?? [from]), to];
    const endings = driven.map((_, start) => driven.slice(start));
    if (endings.some((run) => this.forbidden.has(run.join()))) return FORBIDDEN;
    return endings.map((run) => this.historyOf(run)).find((found) => found > 0) ?? 0;
  }

  private historyOf(run: number[]): number {
    const begun = this.begunRuns.get(run[run.length - 1]) ?? [];
    return 1 + begun.findIndex((other) => other.join() === run.join());
  }
}
