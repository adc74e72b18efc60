import { factBits, RINGS } from '@bjnav/core/rules';
import { hasFlag, RoadClass, RoadFlag, type RoadGraph, segmentOf } from '../pack';

const ON_A_RING = factBits(RINGS.map((ring) => `ring${ring}.on` as const));

/** The fact bit of the ring whose carriageway this is, or 0. A ring's tags change along it, and this does not. */
export const ringBit = (roads: RoadGraph, edge: number): number => roads.facts[segmentOf(edge)] & ON_A_RING;

export const isLink = (roads: RoadGraph, edge: number): boolean =>
  hasFlag(roads, edge, RoadFlag.link) && !ringBit(roads, edge);

export const isSideRoad = (roads: RoadGraph, edge: number): boolean => hasFlag(roads, edge, RoadFlag.sideRoad);

export const isOneWay = (roads: RoadGraph, edge: number): boolean => hasFlag(roads, edge, RoadFlag.oneWay);

export const isRoundabout = (roads: RoadGraph, edge: number): boolean => hasFlag(roads, edge, RoadFlag.roundabout);

export const isDriveway = (roads: RoadGraph, edge: number): boolean => hasFlag(roads, edge, RoadFlag.endsOnly);

/** The main carriageway of a road that is joined by ramps and left by exits. */
export const isFastRoad = (roads: RoadGraph, edge: number): boolean =>
  ringBit(roads, edge) !== 0 ||
  (roads.roadClass[segmentOf(edge)] <= RoadClass.trunk &&
    isOneWay(roads, edge) &&
    !hasFlag(roads, edge, RoadFlag.link | RoadFlag.sideRoad | RoadFlag.roundabout));

const share = (column: Uint32Array, a: number, b: number): boolean =>
  column[segmentOf(a)] !== 0 && column[segmentOf(a)] === column[segmentOf(b)];

export function isSameRoad(roads: RoadGraph, a: number, b: number): boolean {
  if (ringBit(roads, a) || ringBit(roads, b)) return ringBit(roads, a) === ringBit(roads, b);
  return share(roads.name, a, b) || share(roads.ref, a, b);
}

/** A through route that a driver could mistake for the way on. An exit that is tagged as one has no name. */
export const isNamedFastRoad = (roads: RoadGraph, edge: number): boolean =>
  isFastRoad(roads, edge) && !isUnnamed(roads, edge);

/** A bridge's name is not the road's. */
export const isUnnamed = ({ name, bridgeName }: RoadGraph, edge: number): boolean =>
  name[segmentOf(edge)] === 0 || name[segmentOf(edge)] === bridgeName[segmentOf(edge)];
