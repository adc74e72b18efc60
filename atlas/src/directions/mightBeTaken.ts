import { clamp } from '@bjnav/core/geo';
import { endNode, type RoadGraph, segmentOf } from '../pack';
import { isFastRoad, isLink, isNamedFastRoad, isOneWay, isSameRoad, isSideRoad } from './roadKinds';
import { SLIGHT, STRAIGHT } from './turns';

/** An edge out of a junction, and the turn into it. */
export interface WayOut {
  edge: number;
  angle: number;
}

// Two ways round a traffic island or through a toll plaza are no choice.
const ISLAND_M = 200;

/** How much `edge` looks like the road that the car is on going on. A class alone counts little, as it is often wrong. */
function likeness(roads: RoadGraph, from: number, edge: number): number {
  const demotion = clamp(roads.roadClass[segmentOf(edge)] - roads.roadClass[segmentOf(from)], 0, 2);
  return (
    (isLink(roads, edge) ? 0 : 6) +
    (isSameRoad(roads, from, edge) ? 3 : 0) +
    (isSideRoad(roads, from) === isSideRoad(roads, edge) ? 1 : 0) -
    demotion
  );
}

/** When `taken` is plainly the same road going on: how much straighter than `other` it must still be. */
function leeway(roads: RoadGraph, from: number, taken: WayOut, other: WayOut): number {
  const expresswaysPart = isFastRoad(roads, from) && isNamedFastRoad(roads, other.edge);
  if (expresswaysPart) return STRAIGHT;
  // Exits leave on the right, so a carriageway on the left looks like the way on.
  const looksLikeMainRoad =
    other.angle < taken.angle && isOneWay(roads, other.edge) && !isLink(roads, other.edge) && !isSideRoad(roads, from);
  return looksLikeMainRoad || Math.abs(taken.angle) > STRAIGHT ? 0 : -STRAIGHT / 2;
}

/** Whether a driver who was told nothing might take `other` instead of `taken`, which lies ahead. */
export function mightBeTaken(roads: RoadGraph, from: number, taken: WayOut, other: WayOut): boolean {
  const rejoinsAtOnce =
    endNode(roads, other.edge) === endNode(roads, taken.edge) && roads.lengthM[segmentOf(other.edge)] < ISLAND_M;
  const isMappedTwice =
    Math.abs(other.angle - taken.angle) < (isOneWay(roads, taken.edge) ? 0.1 : 1) &&
    roads.name[segmentOf(other.edge)] === roads.name[segmentOf(taken.edge)] &&
    !isLink(roads, taken.edge);
  if (rejoinsAtOnce || isMappedTwice) return false;

  const straighterBy = Math.abs(other.angle) - Math.abs(taken.angle);
  const lead = isLink(roads, from) ? 0 : likeness(roads, from, taken.edge) - likeness(roads, from, other.edge);
  if (lead >= 2) return straighterBy < leeway(roads, from, taken, other);
  const needsSign = lead <= -2 || isLink(roads, taken.edge);
  const margin = Math.abs(taken.angle) > STRAIGHT ? SLIGHT : STRAIGHT;
  return straighterBy < margin || (needsSign && Math.abs(other.angle) <= SLIGHT);
}
