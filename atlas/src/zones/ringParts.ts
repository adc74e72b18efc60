import { RoadFlag, type RoadGraph } from '../pack';
import { runsAlongside } from './alongside';
import { dedicatedRamps, waysToOutside } from './interchanges';
import { LineIndex } from './lineIndex';
import type { SegmentPicker } from './segmentPicker';
import type { TracedRing } from './traceRing';

const SERVICE_ROAD_REACH_M = 60;

export type RingParts = Record<'on' | 'inside' | 'ramp' | 'service', Iterable<number>>;

/** Sorts the segments on and round a ring into its parts. `on` holds those of its two loops. */
export function ringParts(
  roads: RoadGraph,
  pick: SegmentPicker,
  { outer, inner }: TracedRing,
  on: Set<number>,
): RingParts {
  const outline = new LineIndex([outer.outline]);
  const carriageways = new LineIndex([outer.outline, inner.outline]);
  const inside = new Set(pick((segment, middle) => !on.has(segment) && outline.encloses(middle)));
  const alongside = new Set(
    pick((segment) => !on.has(segment) && runsAlongside(roads, segment, carriageways, SERVICE_ROAD_REACH_M)),
  );

  const ring = { roads, outline, on, inside, alongside };
  const ramps = dedicatedRamps(ring);
  const service = [...alongside].filter((segment) => !(ramps.has(segment) && roads.flags[segment] & RoadFlag.link));
  return { on, inside, service, ramp: waysToOutside(ring, ramps) };
}
