import type { LatLng, Vertex } from '@bjnav/core/geo';
import type { StringTable } from './strings';

/** Coordinates are stored as whole millionths of a degree. */
export const UNITS_PER_DEGREE = 1e6;

/** From the most important road down. A `_link` has its road's class and the `link` flag. */
export const RoadClass = {
  motorway: 0,
  trunk: 1,
  primary: 2,
  secondary: 3,
  tertiary: 4,
  unclassified: 5,
  residential: 6,
  livingStreet: 7,
  service: 8,
  track: 9,
} as const;

export const RoadFlag = {
  /** May be driven only forwards. The importer turns `oneway=-1` round. */
  oneWay: 1 << 0,
  link: 1 << 1,
  roundabout: 1 << 2,
  tunnel: 1 << 3,
  bridge: 1 << 4,
  /** A compound, car park or destination-only road: for reaching an end, never for cutting through. */
  endsOnly: 1 << 5,
  /** A 辅路, by its name or by running beside a ring. */
  sideRoad: 1 << 6,
} as const;

export const NodeFlag = { signals: 1 << 0, tollBooth: 1 << 1, gate: 1 << 2 } as const;

/**
 * The roads open to cars. A *segment* runs between two nodes and has the same tags and facts all along.
 * An *edge* is a segment in one direction: `2 * segment` forwards and `2 * segment + 1` backwards.
 */
export interface RoadGraph {
  nodeLat: Int32Array;
  nodeLng: Int32Array;
  nodeFlags: Uint8Array;
  /** String ids of a motorway junction's exit number and name. */
  nodeExitRef: Uint32Array;
  nodeExitName: Uint32Array;
  /** `leaving[leavingStart[node] .. leavingStart[node + 1]]` are the edges that start there, drivable or not. */
  leavingStart: Uint32Array;
  leaving: Uint32Array;
  /** By edge: the node at which it starts. */
  edgeStart: Uint32Array;

  /** By segment, with one more entry at the end. A shape includes both of its nodes. */
  shapeStart: Uint32Array;
  shapeLat: Int32Array;
  shapeLng: Int32Array;
  lengthM: Float32Array;
  roadClass: Uint8Array;
  flags: Uint8Array;
  /** Bits of `FACTS` in core/rules. */
  facts: Uint32Array;
  layer: Int8Array;
  /** 0 when not mapped. */
  maxSpeedKmh: Uint8Array;
  /** String ids. Names are cleaned: `name` is the Chinese one where there is one. */
  name: Uint32Array;
  nameEn: Uint32Array;
  ref: Uint32Array;
  bridgeName: Uint32Array;
  /** What the sign at the start of the segment says, with `;` between places. */
  destination: Uint32Array;
  strings: StringTable;

  /** Runs of two or more edges that may not be driven in a row. `only_` restrictions are stored as what they forbid. */
  forbiddenStart: Uint32Array;
  forbiddenEdges: Uint32Array;
}

export const segmentOf = (edge: number): number => edge >> 1;
export const reverseOf = (edge: number): number => edge ^ 1;
export const startNode = (graph: RoadGraph, edge: number): number => graph.edgeStart[edge];
export const endNode = (graph: RoadGraph, edge: number): number => graph.edgeStart[edge ^ 1];
export const hasFlag = (graph: RoadGraph, edge: number, flag: number): boolean => (graph.flags[edge >> 1] & flag) !== 0;
export const isDrivable = (graph: RoadGraph, edge: number): boolean =>
  !(edge & 1 && hasFlag(graph, edge, RoadFlag.oneWay));

export const edgesLeaving = (graph: RoadGraph, node: number): Uint32Array =>
  graph.leaving.subarray(graph.leavingStart[node], graph.leavingStart[node + 1]);

export const nodePosition = (graph: RoadGraph, node: number): LatLng => ({
  lat: graph.nodeLat[node] / UNITS_PER_DEGREE,
  lng: graph.nodeLng[node] / UNITS_PER_DEGREE,
});

/** The edge's vertices in the order driven. */
export function edgeShape(graph: RoadGraph, edge: number): Vertex[] {
  const shape: Vertex[] = [];
  for (let i = graph.shapeStart[edge >> 1]; i < graph.shapeStart[(edge >> 1) + 1]; i++) {
    shape.push([graph.shapeLat[i] / UNITS_PER_DEGREE, graph.shapeLng[i] / UNITS_PER_DEGREE]);
  }
  return edge & 1 ? shape.reverse() : shape;
}

/** A drive over joined edges, from `startM` along the first to `endM` along the last. */
export interface RoadPath {
  edges: readonly number[];
  startM: number;
  endM: number;
}
