import { headingAt, measureLine, turnAngle } from '@bjnav/core/geo';
import {
  edgeShape,
  edgesLeaving,
  endNode,
  hasFlag,
  RoadClass,
  RoadFlag,
  type RoadGraph,
  segmentOf,
} from '../pack/roads';

const MAX_BEND_DEGREES = 40;

/** A carriageway of an expressway or an arterial road. */
export const isMainRoad = (roads: RoadGraph, edge: number): boolean =>
  roads.roadClass[segmentOf(edge)] <= RoadClass.secondary &&
  !hasFlag(roads, edge, RoadFlag.link | RoadFlag.sideRoad | RoadFlag.endsOnly);

/** The main road that goes most nearly straight on from the end of `edge`, whichever way its traffic runs. */
export function straightOn(roads: RoadGraph, edge: number): number | undefined {
  const headingOf = (which: number, metres: number): number => headingAt(measureLine(edgeShape(roads, which)), metres);
  const arriving = headingOf(edge, Infinity);
  return [...edgesLeaving(roads, endNode(roads, edge))]
    .filter((next) => isMainRoad(roads, next))
    .map((next) => ({ next, bend: Math.abs(turnAngle(arriving, headingOf(next, 0))) }))
    .filter(({ bend }) => bend <= MAX_BEND_DEGREES)
    .sort((a, b) => a.bend - b.bend)[0]?.next;
}
