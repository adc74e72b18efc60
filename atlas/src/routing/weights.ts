/** By fact set: how many times over a second on such a road counts. At least 1; `CLOSED` forbids the road. */
export type Weights = Float64Array;

export const CLOSED = Infinity;

/** Entering a weighted zone costs as much as driving in it for this long, so that no route weaves in and out. */
export const ENTRY_S = 60;

/** What an arc costs between roads of these weights. */
export const weighted = (cost: number, from: number, to: number): number =>
  to > from ? cost * from + ENTRY_S * (to - from) : cost * from;
