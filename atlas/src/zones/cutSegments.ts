import { measureLine, sliceLine, type Vertex } from '@bjnav/core/geo';
import type { Junction, Segment } from '../import/segments';
import { UNITS_PER_DEGREE } from '../pack';
import { LineIndex, type Lines } from './lineIndex';
import { SegmentFinder } from './segmentFinder';

const SHORTEST_PIECE_M = 1;

const stored = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

function cut(segment: Segment, borders: LineIndex): Segment[] {
  const { shape } = segment;
  const crossings = shape.slice(1).map((to, i) => borders.crossings(shape[i], to));
  if (crossings.every((shares) => shares.length === 0)) return [segment];

  const line = measureLine(shape);
  const stopsM = [0];
  const crossingsM = crossings.flatMap((shares, i) =>
    shares.map((share) => line.alongM[i] + share * (line.alongM[i + 1] - line.alongM[i])),
  );
  for (const metres of crossingsM.sort((a, b) => a - b)) {
    if (Math.min(metres - stopsM[stopsM.length - 1], line.lengthM - metres) >= SHORTEST_PIECE_M) stopsM.push(metres);
  }
  const junctions: Junction[] = [segment.from, ...stopsM.slice(1).map(() => ({})), segment.to];
  return stopsM.map((fromM, i) => ({
    ...segment,
    from: junctions[i],
    to: junctions[i + 1],
    shape: sliceLine(line, fromM, stopsM[i + 1] ?? line.lengthM)
      .map(([lat, lng]): Vertex => [stored(lat), stored(lng)])
      .filter(([lat, lng], j, all) => lat !== all[j - 1]?.[0] || lng !== all[j - 1][1]),
  }));
}

/** Cuts segments wherever they cross a border, so that each piece lies on one side. */
export function cutAtBorders(segments: readonly Segment[], borders: Lines): { whole: Segment; piece: Segment }[] {
  const nearBorders = new SegmentFinder(segments).near(borders, 0);
  let index: LineIndex | undefined;
  return segments.flatMap((whole, i) =>
    (nearBorders.has(i) ? cut(whole, (index ??= new LineIndex(borders))) : [whole]).map((piece) => ({ whole, piece })),
  );
}
