import { bearing, headingAt, type LatLng, measureLine, positionAt, turnAngle } from '@bjnav/core/geo';
import { edgeShape, hasFlag, isDrivable, RoadClass, RoadFlag, type RoadGraph, segmentOf } from '../pack/roads';
import type { RoadFinder, Spot } from './roadFinder';

const SAMPLE_M = 100;
const MIN_APART_M = 3;
export const MAX_APART_M = 60;
const MAX_SKEW_DEGREES = 20;

function mainRoadBeside(roads: RoadGraph, finder: RoadFinder, at: LatLng, heading: number): Spot | undefined {
  const isMainRoad = (segment: number): boolean =>
    roads.roadClass[segment] <= RoadClass.secondary && !(roads.flags[segment] & (RoadFlag.sideRoad | RoadFlag.link));
  const liesToTheLeft = ({ edge, alongM }: Spot): boolean => {
    const side = turnAngle(heading, bearing(at, positionAt(measureLine(edgeShape(roads, edge)), alongM)));
    return Math.abs(side + 90) <= 2 * MAX_SKEW_DEGREES;
  };
  return finder
    .spotsWithin(at, MAX_APART_M, isMainRoad)
    .filter((spot) => spot.gapM >= MIN_APART_M && Math.abs(turnAngle(heading, spot.heading)) <= MAX_SKEW_DEGREES)
    .sort((a, b) => a.gapM - b.gapM)
    .find(liesToTheLeft);
}

/**
 * By edge: the metres to the right at which a 主路 has its 辅路, negative on the 辅路 itself.
 * It is 0 unless the two run side by side, in the same direction, for most of the edge.
 */
export function findParallelRoads(roads: RoadGraph, finder: RoadFinder): Int8Array {
  const pairedM = new Float32Array(roads.edgeStart.length);
  const offsetSum = new Float32Array(pairedM.length);
  for (let edge = 0; edge < pairedM.length; edge++) {
    if (!hasFlag(roads, edge, RoadFlag.sideRoad) || !isDrivable(roads, edge)) continue;
    const line = measureLine(edgeShape(roads, edge));
    const stepM = line.lengthM / Math.ceil(line.lengthM / SAMPLE_M);
    for (let metres = stepM / 2; metres < line.lengthM; metres += stepM) {
      const main = mainRoadBeside(roads, finder, positionAt(line, metres), headingAt(line, metres));
      if (!main) continue;
      pairedM[edge] += stepM;
      offsetSum[edge] -= stepM * main.gapM;
      pairedM[main.edge] += stepM;
      offsetSum[main.edge] += stepM * main.gapM;
    }
  }
  return new Int8Array(
    pairedM.map((metres, edge) =>
      2 * metres > roads.lengthM[segmentOf(edge)] ? Math.round(offsetSum[edge] / metres) : 0,
    ),
  );
}
