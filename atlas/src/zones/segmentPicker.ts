import type { Vertex } from '@bjnav/core/geo';
import type { Segment } from '../import/segments';

/** Lists the segments that pass a test. `middle` is a point on the segment, clear of the borders at its ends. */
export type SegmentPicker = (test: (segment: number, middle: Vertex) => boolean) => number[];

function middleOfLongestStep({ shape }: Segment): Vertex {
  const size = (i: number): number => Math.abs(shape[i][0] - shape[i - 1][0]) + Math.abs(shape[i][1] - shape[i - 1][1]);
  let longest = 1;
  for (let i = 2; i < shape.length; i++) if (size(i) > size(longest)) longest = i;
  const [from, to] = [shape[longest - 1], shape[longest]];
  return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

export function segmentPicker(segments: readonly Segment[]): SegmentPicker {
  const middles = segments.map(middleOfLongestStep);
  const all = [...middles.keys()];
  return (test) => all.filter((segment) => test(segment, middles[segment]));
}
