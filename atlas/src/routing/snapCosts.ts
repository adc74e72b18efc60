import type { RouteQuestion } from '@bjnav/core/api';
import { turnAngle } from '@bjnav/core/geo';
import { edgesLeaving, endNode, hasFlag, RoadFlag, type RoadGraph, segmentOf, startNode } from '../pack';
import { MAX_APART_M } from './parallelRoads';
import type { RoutingMap } from './path';
import type { Spot } from './roadFinder';
import { isExpressway } from './speeds';

export type Motion = Pick<RouteQuestion, 'heading' | 'speed' | 'startOn'>;

/** What is known of an end before a road is chosen for it. */
export interface Whereabouts extends Motion {
  nearestRoadM: number;
  beyondMap: boolean;
  /** The fact bits of the rings and districts that enclose it, and of those that do not. */
  within: number;
  outside: number;
}

const ON_ROAD_M = 10;
/** How far GPS may put a moving car from its road. */
const DRIFT_M = 35;
const ALIGNED_DEGREES = 50;

// How much further away, in metres, each of these makes a road seem.
const ON_ROAD = { street: 1, offGround: 3, ramp: 3.5 };
const BESIDE_ROAD = { any: 20, ramp: 150, offGround: 400, expressway: 600, intoArea: 200, outOfArea: 1000 };
const WRONG_WAY = 50;
const WRONG_CARRIAGEWAY = MAX_APART_M;
const PER_DEGREE = 0.1;
/** For an end beyond the map, as shares of the way to the map's edge. */
const WAY_IN = { perRoadClass: 0.05, notRoadEnd: 0.1, longestM: 10_000 };

const skewOf = ({ heading }: Motion, spot: Spot): number =>
  heading === undefined ? 0 : Math.abs(turnAngle(heading, spot.heading));

/** In a tunnel or up on a flyover, out of reach of a place at street level. */
const isOffGround = (roads: RoadGraph, edge: number): boolean =>
  hasFlag(roads, edge, RoadFlag.tunnel | RoadFlag.bridge) || roads.layer[segmentOf(edge)] !== 0;

/** Whether the end is a car or a pin on this road, rather than a place beside it. */
export function isOnRoad(end: Whereabouts, spot: Spot): boolean {
  if (spot.gapM <= ON_ROAD_M) return true;
  if (skewOf(end, spot) > ALIGNED_DEGREES) return false;
  if (end.startOn) return spot.gapM <= MAX_APART_M;
  const driving = end.heading !== undefined && (end.speed !== undefined || end.nearestRoadM <= ON_ROAD_M);
  return driving && spot.gapM <= DRIFT_M;
}

function onRoadCost({ roads, routing }: RoutingMap, { heading, startOn }: Whereabouts, edge: number): number {
  const expressway = isExpressway(roads, segmentOf(edge));
  const ramp = !expressway && hasFlag(roads, edge, RoadFlag.link);
  const carriageway = hasFlag(roads, edge, RoadFlag.sideRoad) || routing.parallelOffsetM[edge] < 0 ? 'service' : 'main';
  return (
    (expressway ? 0 : ON_ROAD.street) +
    (ramp ? ON_ROAD.ramp : 0) +
    (heading === undefined && isOffGround(roads, edge) ? ON_ROAD.offGround : 0) +
    (startOn && (ramp || startOn !== carriageway) ? WRONG_CARRIAGEWAY : 0)
  );
}

function besideRoadCost(roads: RoadGraph, { within, outside, startOn }: Whereabouts, edge: number): number {
  const facts = roads.facts[segmentOf(edge)];
  return (
    BESIDE_ROAD.any +
    (hasFlag(roads, edge, RoadFlag.link) ? BESIDE_ROAD.ramp : 0) +
    (isOffGround(roads, edge) ? BESIDE_ROAD.offGround : 0) +
    (isExpressway(roads, segmentOf(edge)) ? BESIDE_ROAD.expressway : 0) +
    (facts & outside ? BESIDE_ROAD.intoArea : 0) +
    (within & ~facts ? BESIDE_ROAD.outOfArea : 0) +
    (startOn ? WRONG_CARRIAGEWAY : 0)
  );
}

/** Whoever comes from beyond the map does so on a road that its edge has cut short, and most likely a main one. */
function wayInCost(roads: RoadGraph, end: Whereabouts, { edge, alongM }: Spot): number {
  const segment = segmentOf(edge);
  const node = alongM < roads.lengthM[segment] / 2 ? startNode(roads, edge) : endNode(roads, edge);
  const scaleM = Math.min(end.nearestRoadM, WAY_IN.longestM);
  const byClass = scaleM * WAY_IN.perRoadClass * roads.roadClass[segment];
  return edgesLeaving(roads, node).length === 1
    ? byClass
    : byClass + scaleM * WAY_IN.notRoadEnd + besideRoadCost(roads, end, edge);
}

/** How badly the spot suits the end, in metres. It is never less than the gap between them. */
export function snapCost(map: RoutingMap, end: Whereabouts, spot: Spot): number {
  if (end.beyondMap) return spot.gapM + wayInCost(map.roads, end, spot);
  const skew = skewOf(end, spot);
  const roadCost = isOnRoad(end, spot) ? onRoadCost(map, end, spot.edge) : besideRoadCost(map.roads, end, spot.edge);
  return spot.gapM + roadCost + skew * PER_DEGREE + (skew > ALIGNED_DEGREES ? WRONG_WAY : 0);
}
