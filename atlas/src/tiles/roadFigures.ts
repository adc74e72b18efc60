import { clamp } from '@bjnav/core/geo';
import { factBits, RINGS } from '@bjnav/core/rules';
import { MAX_TILE_ZOOM } from '@bjnav/core/tiles';
import { readString, RoadClass, RoadFlag, type RoadGraph } from '../pack';
import type { Name, Shape } from './basemap';
import { type JoinedRoad, joinRoads } from './joinRoads';
import type { LabelKind } from './labels/labelStyles';
import { SHAPE_KINDS, type ShapeKind } from './shapeStyles';
import { shortPieces } from './shortPieces';

/** Each with the zoom at which it appears. */
interface RoadLook {
  road: [ShapeKind, number];
  ramp?: [ShapeKind, number];
  name: [LabelKind, number];
}

const LOOKS: Record<number, RoadLook> = {
  [RoadClass.motorway]: { road: ['expressway', 7], ramp: ['expresswayRamp', 12], name: ['highway', 12] },
  [RoadClass.trunk]: { road: ['trunk', 8], ramp: ['trunkRamp', 13], name: ['highway', 13] },
  [RoadClass.primary]: { road: ['primary', 9], ramp: ['streetRamp', 14], name: ['avenue', 13] },
  [RoadClass.secondary]: { road: ['secondary', 11], ramp: ['streetRamp', 14], name: ['street', 14] },
  [RoadClass.tertiary]: { road: ['tertiary', 12], ramp: ['streetRamp', 14], name: ['street', 15] },
  [RoadClass.unclassified]: { road: ['lane', 13], name: ['lane', 16] },
  [RoadClass.residential]: { road: ['lane', 13], name: ['lane', 16] },
  [RoadClass.livingStreet]: { road: ['service', 14], name: ['lane', 16] },
  [RoadClass.service]: { road: ['service', 15], name: ['lane', 17] },
  [RoadClass.track]: { road: ['service', 15], name: ['lane', 17] },
};
const RING: RoadLook = { road: ['expressway', 7], name: ['highway', 13] };
const SIDE_ROAD: RoadLook = { road: ['tertiary', 14], ramp: ['streetRamp', 14], name: ['lane', 17] };

const RING_NAMES = ['二环', '三环', '四环', '五环', '六环'];
const RING_BITS = RINGS.map((ring) => factBits([`ring${ring}.on`]));
const INTERCHANGE: RoadLook['name'] = ['interchange', 14];
const HIGHEST_LEVEL = 5;
const SHORTEST_NUMBERED_M = 3000;

/** A place in `RINGS`, or -1. */
const ringOf = (roads: RoadGraph, segment: number): number => RING_BITS.findIndex((bit) => roads.facts[segment] & bit);

/** A ring's class changes along it, and a 辅路 often has its main road's. Each is drawn as what it is to a driver. */
function lookOf(roads: RoadGraph, segment: number): RoadLook {
  if (ringOf(roads, segment) >= 0) return RING;
  const roadClass = roads.roadClass[segment];
  return roads.flags[segment] & RoadFlag.sideRoad && roadClass <= RoadClass.tertiary ? SIDE_ROAD : LOOKS[roadClass];
}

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

export function roadNames(roads: RoadGraph): Name[] {
  const read = (id: number): string => readString(roads.strings, id);
  const isRamp = (segment: number): boolean => (roads.flags[segment] & RoadFlag.link) !== 0;
  const isHighway = (segment: number): boolean => !isRamp(segment) && lookOf(roads, segment).name[0] === 'highway';
  const longestFirst = (keyOf: (segment: number) => number): JoinedRoad[] =>
    joinRoads(roads, keyOf).sort((a, b) => b.lengthM - a.lengthM);
  const nameOf = (
    { line }: JoinedRoad,
    text: string,
    kind: LabelKind,
    minZoom: number,
    maxZoom = MAX_TILE_ZOOM,
  ): Name => ({
    kind,
    text,
    minZoom,
    maxZoom,
    parts: [line],
  });

  const rings = longestFirst((segment) => ringOf(roads, segment) + 1).map((road) => {
    const ring = ringOf(roads, road.segment);
    return nameOf(road, RING_NAMES[ring], 'ring', RINGS[ring] >= 5 ? 10 : 11, 12);
  });
  const names = longestFirst((segment) => (isRamp(segment) ? 0 : roads.name[segment])).map((road) => {
    const text = read(roads.name[road.segment]);
    return isHighway(road.segment) && text.endsWith('桥')
      ? nameOf(road, text, ...INTERCHANGE)
      : nameOf(road, text, ...lookOf(roads, road.segment).name);
  });
  const bridges = longestFirst((segment) => (isHighway(segment) ? roads.bridgeName[segment] : 0)).map((road) =>
    nameOf(road, read(roads.bridgeName[road.segment]), ...INTERCHANGE),
  );
  const numbers = longestFirst((segment) => (isHighway(segment) && ringOf(roads, segment) < 0 ? roads.ref[segment] : 0))
    .filter(({ lengthM }) => lengthM > SHORTEST_NUMBERED_M)
    .map((road) => nameOf(road, read(roads.ref[road.segment]).split(';')[0], 'routeNumber', 10, 14));
  return [...rings, ...names, ...bridges, ...numbers];
}
