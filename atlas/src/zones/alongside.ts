import { bearing, headingAt, measureLine, positionAt, toLatLng, turnAngle } from '@bjnav/core/geo';
import { edgeShape, nodePosition, type RoadGraph, startNode } from '../pack';
import type { LineIndex } from './lineIndex';

const SAMPLE_M = 20;
const PARALLEL_DEGREES = 30;
const LONG_RUN_M = 120;

/** Whether most of the segment, or a long run of it, is parallel to the lines and within `reachM` of them. */
export function runsAlongside(roads: RoadGraph, segment: number, lines: LineIndex, reachM: number): boolean {
  const lengthM = roads.lengthM[segment];
  const start = nodePosition(roads, startNode(roads, 2 * segment));
  if (lines.stepsNear([start.lat, start.lng], reachM + lengthM).length === 0) return false;

  const line = measureLine(edgeShape(roads, 2 * segment));
  const stepM = lengthM / Math.ceil(lengthM / SAMPLE_M);
  let alongsideM = 0;
  for (let metres = stepM / 2; metres < lengthM; metres += stepM) {
    const { lat, lng } = positionAt(line, metres);
    const heading = headingAt(line, metres);
    const parallel = lines.stepsNear([lat, lng], reachM).some(([from, to]) => {
      const angle = Math.abs(turnAngle(heading, bearing(toLatLng(from), toLatLng(to))));
      return Math.min(angle, 180 - angle) <= PARALLEL_DEGREES;
    });
    if (parallel) alongsideM += stepM;
  }
  return alongsideM > Math.min(LONG_RUN_M, lengthM / 2);
}
