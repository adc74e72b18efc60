import { bearing, headingAt, type LatLng, measureLine, positionAt, turnAngle } from '@bjnav/core/geo';
import { edgeShape, isDrivable, RoadClass, RoadFlag, type RoadGraph, segmentOf } from '../pack/roads';
import type { RoadFinder } from './roadFinder';

const SAMPLE_M = 300;
const MIN_APART_M = 3;
export const MAX_APART_M = 60;
const MAX_SKEW_DEGREES = 20;
const ABEAM_DEGREES = 40;

const mayBeMain = ({ flags, roadClass }: RoadGraph, segment: number): boolean =>
  roadClass[segment] <= RoadClass.secondary && !(flags[segment] & (RoadFlag.sideRoad | RoadFlag.link));

const mayBeSide = ({ flags, roadClass }: RoadGraph, segment: number): boolean =>
  (flags[segment] & RoadFlag.sideRoad) !== 0 ||
  ((flags[segment] & (RoadFlag.oneWay | RoadFlag.link | RoadFlag.endsOnly)) === RoadFlag.oneWay &&
    roadClass[segment] > RoadClass.trunk);

/** Beside an expressway, any one-way street is a 辅路, whatever its name. */
const mayPair = (roads: RoadGraph, main: number, side: number): boolean =>
  mayBeMain(roads, main) &&
  mayBeSide(roads, side) &&
  (roads.roadClass[main] <= RoadClass.trunk || (roads.flags[side] & RoadFlag.sideRoad) !== 0);

function offsetAt(roads: RoadGraph, finder: RoadFinder, segment: number, at: LatLng, heading: number): number {
  const offsets = finder
    .spotsWithin(at, MAX_APART_M, (other) => mayPair(roads, segment, other) || mayPair(roads, other, segment))
    .filter((spot) => spot.gapM >= MIN_APART_M && Math.abs(turnAngle(heading, spot.heading)) <= MAX_SKEW_DEGREES)
    .sort((a, b) => a.gapM - b.gapM)
    .flatMap(({ edge, alongM, gapM }) => {
      const toTheRight = mayPair(roads, segment, segmentOf(edge)) ? 1 : -1;
      const beside = positionAt(measureLine(edgeShape(roads, edge)), alongM);
      return Math.abs(turnAngle(heading + 90 * toTheRight, bearing(at, beside))) <= ABEAM_DEGREES
        ? toTheRight * gapM
        : [];
    });
  return offsets[0] ?? 0;
}

/**
 * By edge: the metres to the right at which a 主路 has its 辅路, negative on the 辅路 itself.
 * It is 0 unless the two run side by side, in the same direction, for at least half of the edge.
 */
export function findParallelRoads(roads: RoadGraph, finder: RoadFinder): Int8Array {
  return new Int8Array(roads.edgeStart.length).map((_, edge) => {
    const segment = segmentOf(edge);
    if (!isDrivable(roads, edge) || !(mayBeMain(roads, segment) || mayBeSide(roads, segment))) return 0;
    const line = measureLine(edgeShape(roads, edge));
    const samples = Math.ceil(line.lengthM / SAMPLE_M);
    const offsets = Array.from({ length: samples }, (_, i) => ((i + 0.5) * line.lengthM) / samples)
      .map((metres) => offsetAt(roads, finder, segment, positionAt(line, metres), headingAt(line, metres)))
      .sort((a, b) => Math.abs(a) - Math.abs(b));
    return Math.round(offsets[samples >> 1] ?? 0);
  });
}
