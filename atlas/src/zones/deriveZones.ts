import type { FactShape } from '@bjnav/core/api';
import { type Fact, factBits } from '@bjnav/core/rules';
import { packRoads } from '../import/packRoads';
import type { RoadTraits } from '../import/roadTags';
import type { Segment } from '../import/segments';
import { type MapFeature, RoadClass, RoadFlag, type RoadGraph } from '../pack';
import { AVENUE_HALF_WIDTH_M, corridorOf } from './avenues';
import { cutAtBorders } from './cutSegments';
import { type Borders, findBorders } from './findBorders';
import type { Lines } from './lineIndex';
import { ringParts, SERVICE_ROAD_REACH_M } from './ringParts';
import { SegmentFinder } from './segmentFinder';
import { shiftRight } from './shiftLine';

export interface Zoning {
  /** The segments as cut at the zones' borders, in the order of `roads`. */
  segments: readonly Segment[];
  roads: RoadGraph;
  shapes: FactShape[];
  missingFacts: Fact[];
  warnings: string[];
}

const isExpressway = ({ roadClass, flags, name }: RoadTraits): boolean =>
  !(flags & RoadFlag.sideRoad) &&
  (roadClass === RoadClass.motorway || (roadClass === RoadClass.trunk && /高速(公路)?$/.test(name)));

const shapesOf = ({ rings, areas, avenues }: Borders): FactShape[] => [
  ...rings.map(({ ring, outer }): FactShape => ({ fact: `ring${ring}.inside`, kind: 'area', parts: [outer.outline] })),
  ...areas.map(({ fact, outer }): FactShape => ({ fact, kind: 'area', parts: outer })),
  ...avenues.map(({ fact, middle }): FactShape => ({ fact, kind: 'line', parts: [middle] })),
];

/** Every line at which a road's facts can change. A road that turns away from a ring stops being its service road. */
const linesOf = ({ rings, areas, avenues }: Borders): Lines => [
  ...rings.flatMap(({ outer }) => [outer.outline, shiftRight(outer.outline, 1.5 * SERVICE_ROAD_REACH_M)]),
  ...areas.flatMap(({ outer, inner }) => [...outer, ...inner]),
  ...avenues.map(({ middle }) => corridorOf(middle)),
];

/** Tags every segment with its facts. */
export function deriveZones(uncut: readonly Segment[], boundaries: readonly MapFeature[]): Zoning {
  const borders = findBorders(uncut, boundaries);
  const pieces = cutAtBorders(uncut, linesOf(borders));
  const segments = pieces.map(({ piece }) => piece);
  const roads = packRoads(segments);
  const find = new SegmentFinder(segments);
  const all = [...segments.keys()];
  const tag = (fact: Fact, tagged: Iterable<number>): void => {
    const bit = factBits([fact]);
    for (const segment of tagged) roads.facts[segment] |= bit;
  };

  tag(
    'expressway',
    all.filter((segment) => isExpressway(segments[segment].road)),
  );
  for (const { fact, outer, inner } of borders.areas) tag(fact, find.inside([...outer, ...inner]));
  for (const { fact, middle } of borders.avenues) {
    const corridor = new Set(find.inside([corridorOf(middle)]));
    tag(
      fact,
      find.alongside([middle], AVENUE_HALF_WIDTH_M).filter((segment) => corridor.has(segment)),
    );
  }
  for (const traced of borders.rings) {
    const loops = new Set([...traced.outer.segments, ...traced.inner.segments]);
    const parts = ringParts(roads, find, traced, new Set(all.filter((segment) => loops.has(pieces[segment].whole))));
    for (const part of ['on', 'inside', 'ramp', 'service'] as const) tag(`ring${traced.ring}.${part}`, parts[part]);
    for (const segment of parts.sideRoads) roads.flags[segment] |= RoadFlag.sideRoad;
  }
  return { segments, roads, shapes: shapesOf(borders), missingFacts: borders.missingFacts, warnings: borders.warnings };
}
