import { metresBetween } from '@bjnav/core/geo';
import {
  NodeFlag,
  RoadClass,
  RoadFlag,
  type RoadGraph,
  StringTableBuilder,
  type Tags,
  UNITS_PER_DEGREE,
} from '../pack';
import { isGate } from './access';
import { cleanNames } from './names';
import type { Junction, Segment } from './segments';

/** Fills a typed array from a list. It is several times quicker than `from` with a mapper. */
function column<Item, Column extends { [index: number]: number }>(
  Type: new (length: number) => Column,
  items: readonly Item[],
  valueOf: (item: Item) => number,
): Column {
  const values = new Type(items.length);
  for (let i = 0; i < items.length; i++) values[i] = valueOf(items[i]);
  return values;
}

/** Where each of a row of lists starts when they are laid end to end, and where the last one ends. */
export function startsOf(lengths: ArrayLike<number>): Uint32Array {
  const starts = new Uint32Array(lengths.length + 1);
  for (let i = 0; i < lengths.length; i++) starts[i + 1] = starts[i] + lengths[i];
  return starts;
}

const nodeFlagsOf = ({ tags = {} }: Junction): number =>
  (tags.highway === 'traffic_signals' ? NodeFlag.signals : 0) |
  (tags.barrier === 'toll_booth' ? NodeFlag.tollBooth : 0) |
  (isGate(tags) ? NodeFlag.gate : 0);

const exitTags = ({ tags }: Junction): Tags | undefined => (tags?.highway === 'motorway_junction' ? tags : undefined);

/** A small street behind a gate is a compound's own, whatever its tags say. */
function flagsOf({ road, from, to }: Segment): number {
  const gated = road.roadClass >= RoadClass.unclassified && (nodeFlagsOf(from) | nodeFlagsOf(to)) & NodeFlag.gate;
  return road.flags | (gated ? RoadFlag.endsOnly : 0);
}

const signOf = ({ road, from }: Segment): string =>
  road.destination ||
  (road.flags & RoadFlag.link ? (exitTags(from)?.destination ?? exitTags(from)?.exit_to ?? '') : '');

const lengthOf = ({ shape }: Segment): number =>
  shape.reduce((sum, [lat, lng], i) => (i ? sum + metresBetween(shape[i - 1][0], shape[i - 1][1], lat, lng) : 0), 0);

/** Packs segments in their order. Facts and turn restrictions are left empty. */
export function packRoads(segments: readonly Segment[]): RoadGraph {
  const nodeOf = new Map<Junction, number>();
  const edgeStart = new Uint32Array(2 * segments.length).map((_, edge) => {
    const junction = edge & 1 ? segments[edge >> 1].to : segments[edge >> 1].from;
    return nodeOf.get(junction) ?? nodeOf.set(junction, nodeOf.size).size - 1;
  });
  const junctions = [...nodeOf.keys()];

  const degrees = new Uint32Array(junctions.length);
  for (const node of edgeStart) degrees[node]++;
  const leavingStart = startsOf(degrees);
  const leaving = new Uint32Array(edgeStart.length);
  edgeStart.forEach((node, edge) => (leaving[leavingStart[node + 1] - degrees[node]--] = edge));

  const shapeStart = startsOf(segments.map(({ shape }) => shape.length));
  const [shapeLat, shapeLng] = [0, 1].map((axis) => {
    const values = new Int32Array(shapeStart[segments.length]);
    let next = 0;
    for (const { shape } of segments)
      for (const vertex of shape) values[next++] = Math.round(vertex[axis] * UNITS_PER_DEGREE);
    return values;
  });
  const [nodeLat, nodeLng] = [shapeLat, shapeLng].map((values) =>
    new Int32Array(junctions.length).map((_, node) => {
      const edge = leaving[leavingStart[node]];
      return values[edge & 1 ? shapeStart[(edge >> 1) + 1] - 1 : shapeStart[edge >> 1]];
    }),
  );

  const strings = new StringTableBuilder();
  const exits = junctions.map(exitTags);
  return {
    nodeLat,
    nodeLng,
    nodeFlags: column(Uint8Array, junctions, nodeFlagsOf),
    nodeExitRef: column(Uint32Array, exits, (exit) => strings.add(exit?.ref ?? '')),
    nodeExitName: column(Uint32Array, exits, (exit) => strings.add(exit ? cleanNames(exit).name : '')),
    leavingStart,
    leaving,
    edgeStart,
    shapeStart,
    shapeLat,
    shapeLng,
    lengthM: column(Float32Array, segments, lengthOf),
    roadClass: column(Uint8Array, segments, ({ road }) => road.roadClass),
    flags: column(Uint8Array, segments, flagsOf),
    facts: new Uint32Array(segments.length),
    layer: column(Int8Array, segments, ({ road }) => road.layer),
    maxSpeedKmh: column(Uint8Array, segments, ({ road }) => road.maxSpeedKmh),
    name: column(Uint32Array, segments, ({ road }) => strings.add(road.name)),
    nameEn: column(Uint32Array, segments, ({ road }) => strings.add(road.nameEn)),
    ref: column(Uint32Array, segments, ({ road }) => strings.add(road.ref)),
    bridgeName: column(Uint32Array, segments, ({ road }) => strings.add(road.bridgeName)),
    destination: column(Uint32Array, segments, (segment) => strings.add(signOf(segment))),
    strings: strings.finish(),
    forbiddenStart: startsOf([]),
    forbiddenEdges: new Uint32Array(),
  };
}
