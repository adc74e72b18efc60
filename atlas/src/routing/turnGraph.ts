import { bearing, type LatLng, turnAngle } from '@bjnav/core/geo';
import { endNode, isDrivable, reverseOf, type RoadGraph, segmentOf, UNITS_PER_DEGREE } from '../pack/roads';
import { turnReluctanceS, turnWaitS } from './turnCosts';
import { FORBIDDEN, TurnRestrictions } from './turnRestrictions';

/** The arcs of state `s` are `start[s] .. start[s + 1]`; `other` is the state at an arc's far end. */
export interface Arcs {
  start: Int32Array;
  other: Int32Array;
  /** Seconds by day to drive the earlier state's edge and turn off it, with the reluctance to do so. */
  cost: Float32Array;
}

/**
 * The graph that is searched. A *state* is a car at the start of an edge, and an arc is a permitted turn.
 * An edge within a restriction by way has several states in a row, one for each way of having come there.
 */
export interface TurnGraph {
  /** By state. */
  edge: Int32Array;
  /** By edge; -1 where it cannot be driven. */
  firstState: Int32Array;
  onward: Arcs;
  backward: Arcs;
  /** By onward arc: the seconds that the turn itself takes. */
  waitS: Uint8Array;
}

function leavingBearing({ shapeStart, shapeLat, shapeLng }: RoadGraph, edge: number): number {
  const at = (i: number): LatLng => ({ lat: shapeLat[i] / UNITS_PER_DEGREE, lng: shapeLng[i] / UNITS_PER_DEGREE });
  const first = edge & 1 ? shapeStart[segmentOf(edge) + 1] - 1 : shapeStart[segmentOf(edge)];
  return bearing(at(first), at(edge & 1 ? first - 1 : first + 1));
}

export const angleBetween = (roads: RoadGraph, from: number, to: number): number =>
  turnAngle(leavingBearing(roads, reverseOf(from)) + 180, leavingBearing(roads, to));

/** The onward arc that joins two states which follow each other on a path. */
export const arcBetween = ({ onward }: TurnGraph, from: number, to: number): number =>
  onward.other.indexOf(to, onward.start[from]);

export function statesOf(graph: TurnGraph, edge: number): number[] {
  const states: number[] = [];
  for (let state = graph.firstState[edge]; graph.edge[state] === edge; state++) states.push(state);
  return states;
}

function reversed({ start, other, cost }: Arcs): Arcs {
  const turned = {
    start: new Int32Array(start.length),
    other: new Int32Array(other.length),
    cost: new Float32Array(cost.length),
  };
  for (const state of other) turned.start[state + 1]++;
  for (let state = 1; state < start.length; state++) turned.start[state] += turned.start[state - 1];
  const free = turned.start.slice();
  for (let state = 0; state + 1 < start.length; state++) {
    for (let arc = start[state]; arc < start[state + 1]; arc++) {
      const slot = free[other[arc]]++;
      turned.other[slot] = state;
      turned.cost[slot] = cost[arc];
    }
  }
  return turned;
}

/** States are numbered in the order of `segments`, so that roads near each other can be near in memory. */
export function buildTurnGraph(roads: RoadGraph, segments: readonly number[], speed: Float32Array): TurnGraph {
  const restrictions = new TurnRestrictions(roads);
  const firstState = new Int32Array(2 * segments.length).fill(-1);
  const edges: number[] = [];
  for (const segment of segments) {
    for (let edge = 2 * segment; edge < 2 * segment + 2 && isDrivable(roads, edge); edge++) {
      firstState[edge] = edges.length;
      for (let left = restrictions.historyCount(edge); left > 0; left--) edges.push(edge);
    }
  }

  const start = new Int32Array(edges.length + 1);
  const other: number[] = [];
  const cost: number[] = [];
  const waitS: number[] = [];
  edges.forEach((from, state) => {
    const node = endNode(roads, from);
    const driveS = roads.lengthM[segmentOf(from)] / speed[segmentOf(from)];
    for (let i = roads.leavingStart[node]; i < roads.leavingStart[node + 1]; i++) {
      const to = roads.leaving[i];
      if (!isDrivable(roads, to)) continue;
      const history = restrictions.historyAfter(from, state - firstState[from], to);
      if (history === FORBIDDEN) continue;
      const turn = { from, to, angle: angleBetween(roads, from, to) };
      const wait = turnWaitS(roads, turn);
      other.push(firstState[to] + history);
      cost.push(driveS + wait + turnReluctanceS(roads, turn));
      waitS.push(wait);
    }
    start[state + 1] = other.length;
  });

  const onward = { start, other: new Int32Array(other), cost: new Float32Array(cost) };
  return { edge: new Int32Array(edges), firstState, onward, backward: reversed(onward), waitS: new Uint8Array(waitS) };
}
