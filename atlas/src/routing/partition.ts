import { endNode, type RoadGraph, UNITS_PER_DEGREE } from '../pack/roads';
import { eastM, northM } from './plane';

const DIRECTIONS = [0, 45, 90, 135].map((degrees) => (degrees * Math.PI) / 180);
const STRIPS = 64;
const SMALLEST_SHARE = 0.3;

/** Cuts the map along straight lines that cross few roads, until no cell has more than `mostNodes`. */
export function partition(roads: RoadGraph, mostNodes: number): number[][] {
  const east = Float32Array.from(roads.nodeLng, (lng) => eastM(lng / UNITS_PER_DEGREE));
  const north = Float32Array.from(roads.nodeLat, (lat) => northM(lat / UNITS_PER_DEGREE));
  /** By node of the part being cut; -1 for all others. */
  const strip = new Int8Array(east.length).fill(-1);

  function layStrips(nodes: number[], direction: number): void {
    const [cos, sin] = [Math.cos(direction), Math.sin(direction)];
    let [low, high] = [Infinity, -Infinity];
    for (const node of nodes) {
      low = Math.min(low, east[node] * cos + north[node] * sin);
      high = Math.max(high, east[node] * cos + north[node] * sin);
    }
    for (const node of nodes) strip[node] = (STRIPS * (east[node] * cos + north[node] * sin - low)) / (high - low + 1);
  }

  function bestCut(nodes: number[], direction: number): { direction: number; lastStrip: number; crossings: number } {
    layStrips(nodes, direction);
    const sizes = new Int32Array(STRIPS);
    const crossingsGained = new Int32Array(STRIPS);
    for (const node of nodes) {
      sizes[strip[node]]++;
      for (let i = roads.leavingStart[node]; i < roads.leavingStart[node + 1]; i++) {
        const other = strip[endNode(roads, roads.leaving[i])];
        if (other >= 0) crossingsGained[strip[node]] += Math.sign(other - strip[node]);
      }
    }
    let best = { direction, lastStrip: STRIPS / 2, crossings: Infinity };
    for (let lastStrip = 0, size = 0, crossings = 0; lastStrip < STRIPS; lastStrip++) {
      size += sizes[lastStrip];
      crossings += crossingsGained[lastStrip];
      const balanced = Math.min(size, nodes.length - size) >= SMALLEST_SHARE * nodes.length;
      if (balanced && crossings < best.crossings) best = { direction, lastStrip, crossings };
    }
    return best;
  }

  function split(nodes: number[]): number[][] {
    if (nodes.length <= mostNodes) return [nodes];
    const cut = DIRECTIONS.map((direction) => bestCut(nodes, direction)).reduce((a, b) =>
      b.crossings < a.crossings ? b : a,
    );
    layStrips(nodes, cut.direction);
    const near = nodes.filter((node) => strip[node] <= cut.lastStrip);
    const far = nodes.filter((node) => strip[node] > cut.lastStrip);
    for (const node of nodes) strip[node] = -1;
    return far.length === 0 ? [nodes] : [near, far].flatMap(split);
  }

  return split([...east.keys()]);
}
