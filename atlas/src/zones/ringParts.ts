import { RoadClass, RoadFlag, type RoadGraph } from '../pack';
import { dedicatedRamps, waysToOutside } from './interchanges';
import { LineIndex } from './lineIndex';
import type { SegmentFinder } from './segmentFinder';
import type { TracedRing } from './traceRing';

export const SERVICE_ROAD_REACH_M = 60;

/** `sideRoads` are the service roads that a driver would call the ring's 辅路. */
export type RingParts = Record<'on' | 'inside' | 'ramp' | 'service' | 'sideRoads', Iterable<number>>;

/** Sorts the segments on and round a ring into its parts. `on` holds those of its two loops. */
export function ringParts(
  roads: RoadGraph,
  find: SegmentFinder,
  { outer, inner }: TracedRing,
  on: Set<number>,
): RingParts {
  const offTheRing = (segments: number[]): Set<number> => new Set(segments.filter((segment) => !on.has(segment)));
  const inside = offTheRing(find.inside([outer.outline]));
  const alongside = offTheRing(find.alongside([outer.outline, inner.outline], SERVICE_ROAD_REACH_M));
  const atOutline = [...find.near([outer.outline], SERVICE_ROAD_REACH_M)].filter((segment) => inside.has(segment));

  const ring = { roads, outline: new LineIndex([outer.outline]), on, inside, atOutline, alongside };
  const ramps = dedicatedRamps(ring);
  const isLink = (segment: number): boolean => (roads.flags[segment] & RoadFlag.link) !== 0;
  const service = [...alongside].filter((segment) => !(ramps.has(segment) && isLink(segment)));
  const sideRoads = service.filter(
    (segment) =>
      roads.flags[segment] & RoadFlag.oneWay && !isLink(segment) && roads.roadClass[segment] > RoadClass.trunk,
  );
  return { on, inside, service, sideRoads, ramp: waysToOutside(ring, ramps) };
}
