const LAST_ROUND = 2 ** 30;

/** A set of states or segments that empties without being cleared, so a search pays only for what it touches. */
export class Marks {
  private readonly rounds: Int32Array;
  private round = 1;

  constructor(size: number) {
    this.rounds = new Int32Array(size);
  }

  has(id: number): boolean {
    return this.rounds[id] === this.round;
  }

  add(id: number): void {
    this.rounds[id] = this.round;
  }

  clear(): void {
    if (++this.round < LAST_ROUND) return;
    this.rounds.fill(0);
    this.round = 1;
  }
}
