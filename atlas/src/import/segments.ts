import type { Vertex } from '@bjnav/core/geo';
import type { Tags } from '../pack';
import { blocksCars, isGate } from './access';
import type { Extract } from './extract';
import { readRoad, type RoadTraits } from './roadTags';

/** Segments join where they share the same junction object. */
export interface Junction {
  osmId?: number;
  tags?: Tags;
}

/** A piece of one way between two junctions, before it is packed into arrays. */
export interface Segment {
  wayId: number;
  road: RoadTraits;
  from: Junction;
  to: Junction;
  shape: Vertex[];
}

const mattersToDrivers = (node: Tags): boolean =>
  node.highway === 'traffic_signals' || node.barrier === 'toll_booth' || isGate(node) || blocksCars(node);

/** Cuts the ways open to cars at every junction, signal and barrier. */
export function readSegments(extract: Extract): Segment[] {
  const ways = [...extract.ways.values()].flatMap(({ id, refs, tags }) => {
    const road = tags?.highway && readRoad(tags);
    if (!road) return [];
    const nodeIds = (road.reversed ? refs.toReversed() : refs).filter((ref, i, all) => ref !== all[i - 1]);
    return { wayId: id, road, nodeIds, indexes: nodeIds.map((ref) => extract.indexOf(ref)) };
  });

  const uses = new Uint8ClampedArray(extract.nodeCount);
  for (const { indexes } of ways) for (const index of indexes) if (index >= 0) uses[index]++;

  const junctions = new Map<number, Junction>();
  const junctionAt = (osmId: number): Junction => {
    const junction = junctions.get(osmId) ?? { osmId, tags: extract.taggedNodes.get(osmId)?.tags };
    // Each road that meets a barrier gets a junction of its own, so nothing passes through.
    if (!(junction.tags && blocksCars(junction.tags))) junctions.set(osmId, junction);
    return junction;
  };

  const segments: Segment[] = [];
  for (const { wayId, road, nodeIds, indexes } of ways) {
    let first = 0;
    indexes.forEach((index, i) => {
      if (index < 0) first = i + 1;
      if (i <= first) return;
      const tags = extract.taggedNodes.get(nodeIds[i])?.tags;
      if (uses[index] === 1 && indexes[i + 1] >= 0 && !(tags && mattersToDrivers(tags))) return;
      const shape = indexes.slice(first, i + 1).map((node) => extract.vertexAt(node));
      segments.push({ wayId, road, from: junctionAt(nodeIds[first]), to: junctionAt(nodeIds[i]), shape });
      first = i;
    });
  }
  return segments;
}
