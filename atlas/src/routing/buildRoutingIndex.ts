import { factBits } from '@bjnav/core/rules';
import { hasFlag, RoadFlag, type RoadGraph, segmentOf } from '../pack/roads';
import { findTies, Tie, Use } from './connectivity';
import { buildLandmarks } from './landmarks';
import { buildOverlay, type Overlay } from './overlay';
import { findParallelRoads } from './parallelRoads';
import { partition } from './partition';
import { buildRoadTree, RoadFinder } from './roadFinder';
import { daySpeeds } from './speeds';
import { buildTurnGraph, type TurnGraph } from './turnGraph';

const CELL_NODES = 160;
const CITY = factBits(['ring6.inside']);

/** What is worked out for routing at import. It depends on the roads and their facts, and never on rules. */
export interface RoutingIndex {
  graph: TurnGraph;
  overlay: Overlay;
  /** By segment, in m/s. */
  daySpeed: Float32Array;
  /** The different combinations of facts on the map. A zone is a choice among these few. */
  factSets: Uint32Array;
  /** By state: its place in `factSets`. */
  factSet: Uint16Array;
  /** By cell: the fact sets of its states. */
  cellFactSets: number[][];
  /** By state: `Tie` bits with no zone closed. */
  ties: Uint8Array;
  landmarks: Uint16Array;
  roadTree: Uint8Array;
  parallelOffsetM: Int8Array;
}

function tiesWhenOpen(roads: RoadGraph, graph: TurnGraph): Uint8Array {
  const asMapped = new Uint8Array(
    graph.edge.map((edge) => (hasFlag(roads, edge, RoadFlag.endsOnly) ? Use.endsOnly : Use.through)),
  );
  // Streets behind a compound's gate are often mapped as public. Whatever is off the main network serves only ends.
  const asDriven = findTies(graph, asMapped).map((tie) => (tie & Tie.main ? Use.through : Use.endsOnly));
  return findTies(graph, asDriven);
}

export function buildRoutingIndex(roads: RoadGraph, cellNodes = CELL_NODES): RoutingIndex {
  const roadTree = buildRoadTree(roads);
  const finder = new RoadFinder(roads, roadTree);
  const daySpeed = daySpeeds(roads);
  const graph = buildTurnGraph(roads, partition(roads, cellNodes), daySpeed);
  const ties = tiesWhenOpen(roads, graph);
  const factSets = [...new Set(roads.facts)];
  const places = new Map(factSets.map((facts, place) => [facts, place]));
  const factSet = new Uint16Array(graph.edge.map((edge) => places.get(roads.facts[segmentOf(edge)]) ?? 0));
  const { cellStart } = graph;
  return {
    graph,
    overlay: buildOverlay(graph, ties),
    daySpeed,
    factSets: new Uint32Array(factSets),
    factSet,
    cellFactSets: Array.from(cellStart.subarray(1), (end, cell) => [
      ...new Set(factSet.subarray(cellStart[cell], end)),
    ]),
    ties,
    landmarks: buildLandmarks(graph, ties, (state) => (factSets[factSet[state]] & CITY) !== 0),
    roadTree,
    parallelOffsetM: findParallelRoads(roads, finder),
  };
}
