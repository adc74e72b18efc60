import type { Span } from '@bjnav/core/rules';

export interface Run<T> extends Span {
  value: T;
}

/** Joins neighbouring pieces that have the same value. Piece `i` lies between `boundsM[i]` and `boundsM[i + 1]`. */
export function runsOf<T>(boundsM: readonly number[], valueOf: (piece: number) => T): Run<T>[] {
  const runs: Run<T>[] = [];
  let run: Run<T> | undefined;
  for (let piece = 0; piece + 1 < boundsM.length; piece++) {
    const value = valueOf(piece);
    if (run?.value === value) run.toM = boundsM[piece + 1];
    else runs.push((run = { value, fromM: boundsM[piece], toM: boundsM[piece + 1] }));
  }
  return runs;
}

export const wholeMetres = ({ fromM, toM }: Span): Span => ({ fromM: Math.round(fromM), toM: Math.round(toM) });
