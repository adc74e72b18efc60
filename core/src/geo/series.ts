export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** The index `i` whose step `values[i]..values[i + 1]` holds `value`, kept within the series. Values ascend. */
export function stepAt(values: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = values.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Reads `ys` at `x`, straight between samples and level beyond the ends. */
export function interpolate(xs: ArrayLike<number>, ys: ArrayLike<number>, x: number): number {
  const i = stepAt(xs, x);
  const width = xs[i + 1] - xs[i];
  return ys[i] + (ys[i + 1] - ys[i]) * (width > 0 ? clamp((x - xs[i]) / width, 0, 1) : 1);
}
