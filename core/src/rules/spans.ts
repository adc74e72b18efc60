import type { Span } from './judge';

/** Rules overlap. This gives the ground that any of them covers, in driving order. */
export function joinedSpans(spans: readonly Span[]): Span[] {
  const result: Span[] = [];
  for (const { fromM, toM } of [...spans].sort((a, b) => a.fromM - b.fromM)) {
    const last = result.at(-1);
    if (last && fromM <= last.toM) last.toM = Math.max(last.toM, toM);
    else if (toM > fromM) result.push({ fromM, toM });
  }
  return result;
}

export const lengthOf = (spans: readonly Span[]): number => spans.reduce((sum, { fromM, toM }) => sum + toM - fromM, 0);
