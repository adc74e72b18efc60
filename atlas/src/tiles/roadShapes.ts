import { clamp } from '@bjnav/core/geo';
import { MAX_TILE_ZOOM } from '@bjnav/core/tiles';
import { RoadFlag, type RoadGraph } from '../pack';
import type { Shape } from './basemap';
import { joinRoads } from './joinRoads';
import { lookOf } from './roadLooks';
import { SHAPE_KINDS } from './shapeStyles';
import { shortPieces } from './shortPieces';

const HIGHEST_LEVEL = 5;

function levelOf({ flags, layer }: RoadGraph, segment: number): number {
  if (flags[segment] & RoadFlag.tunnel) return -1;
  return clamp(layer[segment], flags[segment] & RoadFlag.bridge ? 1 : 0, HIGHEST_LEVEL);
}

export function roadShapes(roads: RoadGraph): Shape[] {
  function describe(segment: number): Omit<Shape, 'parts'> {
    const { road, ramp = road } = lookOf(roads, segment);
    const [kind, minZoom] = roads.flags[segment] & RoadFlag.link ? ramp : road;
    const oneWay = (roads.flags[segment] & RoadFlag.oneWay) !== 0;
    return { kind, minZoom, maxZoom: MAX_TILE_ZOOM, level: levelOf(roads, segment), oneWay };
  }
  function keyOf(segment: number): number {
    const { kind, minZoom, level, oneWay } = describe(segment);
    return (SHAPE_KINDS.indexOf(kind) << 16) | (minZoom << 8) | ((level + 1) << 1) | Number(oneWay);
  }
  return joinRoads(roads, keyOf).flatMap(({ segment, line }) =>
    shortPieces(line).map((piece) => ({ parts: [piece], ...describe(segment) })),
  );
}
