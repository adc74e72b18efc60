/** The arcs of state `s` are `start[s] .. start[s + 1]`; `other` is the state at an arc's far end. */
export interface Arcs {
  start: Int32Array;
  other: Int32Array;
  /** Seconds by day from the earlier state to the later, with the reluctance to make the turns between. */
  cost: Float32Array;
}

/** The same arcs, listed by the state that they leave and by the state that they reach. */
export interface TwoWayArcs {
  onward: Arcs;
  backward: Arcs;
}

export const neighbours = ({ start, other }: Arcs, state: number): Int32Array =>
  other.subarray(start[state], start[state + 1]);

/** The onward arc between two states that have one. */
export function arcBetween({ onward }: TwoWayArcs, from: number, to: number): number {
  for (let arc = onward.start[from]; arc < onward.start[from + 1]; arc++) if (onward.other[arc] === to) return arc;
  throw new Error(`No arc leads from state ${from} to ${to}.`);
}

export function twoWayArcs(start: Int32Array, other: readonly number[], cost: readonly number[]): TwoWayArcs {
  const backward = {
    start: new Int32Array(start.length),
    other: new Int32Array(other.length),
    cost: new Float32Array(cost.length),
  };
  for (const state of other) backward.start[state + 1]++;
  for (let state = 1; state < start.length; state++) backward.start[state] += backward.start[state - 1];
  const free = backward.start.slice();
  for (let state = 0; state + 1 < start.length; state++) {
    for (let arc = start[state]; arc < start[state + 1]; arc++) {
      const slot = free[other[arc]]++;
      backward.other[slot] = state;
      backward.cost[slot] = cost[arc];
    }
  }
  return { onward: { start, other: new Int32Array(other), cost: new Float32Array(cost) }, backward };
}
