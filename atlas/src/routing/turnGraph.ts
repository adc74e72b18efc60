import { bearing, type LatLng, turnAngle } from '@bjnav/core/geo';
import {
  edgesLeaving,
  endNode,
  isDrivable,
  reverseOf,
  type RoadGraph,
  segmentOf,
  UNITS_PER_DEGREE,
} from '../pack/roads';
import { type TwoWayArcs, twoWayArcs } from './arcs';
import { mayTurnBack, turnReluctanceS, turnWaitS } from './turnCosts';
import { FORBIDDEN, TurnRestrictions } from './turnRestrictions';

/**
 * The graph that is searched. A *state* is a car at the start of an edge, and an arc is a permitted turn.
 * An edge within a restriction by way has several states in a row, one for each way of having come there.
 */
export interface TurnGraph extends TwoWayArcs {
  /** By state. */
  edge: Int32Array;
  /** By edge; -1 where it cannot be driven. */
  firstState: Int32Array;
  /** By state: the cell in which its edge ends. A cell's states are `cellStart[cell] .. cellStart[cell + 1]`. */
  cell: Int32Array;
  cellStart: Int32Array;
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

export function statesOf(graph: TurnGraph, edge: number): number[] {
  const states: number[] = [];
  for (let state = graph.firstState[edge]; graph.edge[state] === edge; state++) states.push(state);
  return states;
}

/** Those that come from other cells are first: a search over shortcuts reads only them, and so finds them cached. */
function edgesEndingAt(roads: RoadGraph, nodes: readonly number[]): number[] {
  const inCell = new Set(nodes);
  const [entering, inner]: number[][] = [[], []];
  for (const node of nodes) {
    for (const leaving of edgesLeaving(roads, node)) {
      if (isDrivable(roads, reverseOf(leaving)))
        (inCell.has(endNode(roads, leaving)) ? inner : entering).push(reverseOf(leaving));
    }
  }
  return entering.concat(inner);
}

type Numbering = Pick<TurnGraph, 'edge' | 'firstState' | 'cell' | 'cellStart'>;

function numberStates(roads: RoadGraph, cells: readonly number[][], restrictions: TurnRestrictions): Numbering {
  const firstState = new Int32Array(roads.edgeStart.length).fill(-1);
  const cellStart = new Int32Array(cells.length + 1);
  const edges: number[] = [];
  const cell: number[] = [];
  cells.forEach((nodes, place) => {
    for (const edge of edgesEndingAt(roads, nodes)) {
      firstState[edge] = edges.length;
      for (let left = restrictions.historyCount(edge); left > 0; left--) {
        edges.push(edge);
        cell.push(place);
      }
    }
    cellStart[place + 1] = edges.length;
  });
  return { edge: new Int32Array(edges), firstState, cell: new Int32Array(cell), cellStart };
}

/** `cells` lists the nodes of each cell, and `speed` is by segment. */
export function buildTurnGraph(roads: RoadGraph, cells: readonly number[][], speed: Float32Array): TurnGraph {
  const restrictions = new TurnRestrictions(roads);
  const numbering = numberStates(roads, cells, restrictions);
  const { edge: edges, firstState } = numbering;
  const start = new Int32Array(edges.length + 1);
  const other: number[] = [];
  const cost: number[] = [];
  const waitS: number[] = [];
  edges.forEach((from, state) => {
    const node = endNode(roads, from);
    const driveS = roads.lengthM[segmentOf(from)] / speed[segmentOf(from)];
    for (let i = roads.leavingStart[node]; i < roads.leavingStart[node + 1]; i++) {
      const to = roads.leaving[i];
      if (!isDrivable(roads, to) || (to === reverseOf(from) && !mayTurnBack(roads, from))) continue;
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

  return { ...numbering, ...twoWayArcs(start, other, cost), waitS: new Uint8Array(waitS) };
}
