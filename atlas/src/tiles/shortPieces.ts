import type { Vertex } from '@bjnav/core/geo';

const STEPS = 48;

/** Cuts a line up, so that a tile draws only the pieces near it. */
export const shortPieces = (line: Vertex[]): Vertex[][] =>
  Array.from({ length: Math.ceil((line.length - 1) / STEPS) }, (_, i) => line.slice(i * STEPS, (i + 1) * STEPS + 1));
