import {
  bearing,
  boundsOf,
  headingAt,
  measureLine,
  METRES_PER_LAT,
  metresPerLng,
  positionAt,
  toLatLng,
  turnAngle,
  type Vertex,
} from '@bjnav/core/geo';
import Flatbush from 'flatbush';
import type { Segment } from '../import/segments';
import { LineIndex, type Lines } from './lineIndex';

const SAMPLE_M = 20;
const PARALLEL_DEGREES = 30;
const LONG_RUN_M = 120;

/** A point on the shape that is clear of the borders at its ends. */
function middleOfLongestStep(shape: readonly Vertex[]): Vertex {
  const size = (i: number): number => Math.abs(shape[i][0] - shape[i - 1][0]) + Math.abs(shape[i][1] - shape[i - 1][1]);
  let longest = 1;
  for (let i = 2; i < shape.length; i++) if (size(i) > size(longest)) longest = i;
  const [from, to] = [shape[longest - 1], shape[longest]];
  return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

function runsAlongside(shape: readonly Vertex[], lines: LineIndex, reachM: number): boolean {
  const line = measureLine(shape);
  const stepM = line.lengthM / Math.ceil(line.lengthM / SAMPLE_M);
  let alongsideM = 0;
  for (let metres = stepM / 2; metres < line.lengthM; metres += stepM) {
    const { lat, lng } = positionAt(line, metres);
    const heading = headingAt(line, metres);
    const parallel = lines.stepsNear([lat, lng], reachM).some(([from, to]) => {
      const angle = Math.abs(turnAngle(heading, bearing(toLatLng(from), toLatLng(to))));
      return Math.min(angle, 180 - angle) <= PARALLEL_DEGREES;
    });
    if (parallel) alongsideM += stepM;
  }
  return alongsideM > Math.min(LONG_RUN_M, line.lengthM / 2);
}

/** Finds segments by where they lie. It answers with their places in the list. */
export class SegmentFinder {
  private readonly boxes: Flatbush;
  private middles?: Vertex[];

  constructor(private readonly segments: readonly Segment[]) {
    this.boxes = new Flatbush(segments.length);
    for (const { shape } of segments) {
      const { west, south, east, north } = boundsOf(shape);
      this.boxes.add(west, south, east, north);
    }
    this.boxes.finish();
  }

  /** Those whose boxes come within `reachM` of the lines. */
  near(lines: Lines, reachM: number): Set<number> {
    const found = new Set<number>();
    for (const line of lines) {
      for (let i = 1; i < line.length; i++) {
        const { west, south, east, north } = boundsOf([line[i - 1], line[i]]);
        const [dLng, dLat] = [reachM / metresPerLng(north), reachM / METRES_PER_LAT];
        for (const segment of this.boxes.search(west - dLng, south - dLat, east + dLng, north + dLat))
          found.add(segment);
      }
    }
    return found;
  }

  /** Those of which most, or a long run, is parallel to the lines and within `reachM` of them. */
  alongside(lines: Lines, reachM: number): number[] {
    const index = new LineIndex(lines);
    return [...this.near(lines, reachM)].filter((segment) =>
      runsAlongside(this.segments[segment].shape, index, reachM),
    );
  }

  /** Those inside closed outlines, at which the segments must already be cut. */
  inside(outlines: Lines): number[] {
    const middles = (this.middles ??= this.segments.map(({ shape }) => middleOfLongestStep(shape)));
    const index = new LineIndex(outlines);
    const { west, south, east, north } = boundsOf(outlines.flat());
    return this.boxes.search(west, south, east, north, (segment) => index.encloses(middles[segment]));
  }
}
