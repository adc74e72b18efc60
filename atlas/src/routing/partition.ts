import { endNode, type RoadGraph } from '../pack/roads';

const STRIPS = 64;
const SMALLEST_SHARE = 0.3;

interface Cut {
  axis: Int32Array;
  lastStrip: number;
  crossings: number;
}

/** Cuts the map along north-south and east-west lines that cross few roads, until no cell has more than `mostNodes`. */
export function partition(roads: RoadGraph, mostNodes: number): number[][] {
  /** By node of the part being cut; -1 for all others. */
  const strip = new Int8Array(roads.nodeLat.length).fill(-1);

  function layStrips(nodes: number[], axis: Int32Array): void {
    const low = nodes.reduce((least, node) => Math.min(least, axis[node]), Infinity);
    const high = nodes.reduce((most, node) => Math.max(most, axis[node]), -Infinity);
    for (const node of nodes) strip[node] = Math.floor((STRIPS * (axis[node] - low)) / (high - low + 1));
  }

  function bestCut(nodes: number[], axis: Int32Array): Cut {
    layStrips(nodes, axis);
    const sizes = new Int32Array(STRIPS);
    const crossingsGained = new Int32Array(STRIPS);
    for (const node of nodes) {
      sizes[strip[node]]++;
      for (let i = roads.leavingStart[node]; i < roads.leavingStart[node + 1]; i++) {
        const other = strip[endNode(roads, roads.leaving[i])];
        if (other >= 0) crossingsGained[strip[node]] += Math.sign(other - strip[node]);
      }
    }
    let best = { axis, lastStrip: STRIPS / 2, crossings: Infinity };
    for (let lastStrip = 0, size = 0, crossings = 0; lastStrip < STRIPS; lastStrip++) {
      size += sizes[lastStrip];
      crossings += crossingsGained[lastStrip];
      const balanced = Math.min(size, nodes.length - size) >= SMALLEST_SHARE * nodes.length;
      if (balanced && crossings < best.crossings) best = { axis, lastStrip, crossings };
    }
    return best;
  }

  function split(nodes: number[]): number[][] {
    if (nodes.length <= mostNodes) return [nodes];
    const [cut] = [bestCut(nodes, roads.nodeLat), bestCut(nodes, roads.nodeLng)].sort(
      (a, b) => a.crossings - b.crossings,
    );
    layStrips(nodes, cut.axis);
    const near = nodes.filter((node) => strip[node] <= cut.lastStrip);
    const far = nodes.filter((node) => strip[node] > cut.lastStrip);
    for (const node of nodes) strip[node] = -1;
    return far.length === 0 ? [nodes] : [near, far].flatMap(split);
  }

  return split([...strip.keys()]);
}
