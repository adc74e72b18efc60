import type { FactShape } from '@bjnav/core/api';
import { AREAS, AVENUES, type Fact, factBits, FACTS, RINGS } from '@bjnav/core/rules';
import { packRoads } from '../import/packRoads';
import type { RoadTraits } from '../import/roadTags';
import type { Segment } from '../import/segments';
import { type MapFeature, RoadClass, RoadFlag, type RoadGraph } from '../pack';
import { runsAlongside } from './alongside';
import { AVENUE_HALF_WIDTH_M, AVENUE_SPANS, endsOf, traceAvenue } from './avenues';
import { cutAtBorders } from './cutSegments';
import { AREA_NAMES, findBoundary } from './districts';
import { LineIndex } from './lineIndex';
import { ringParts } from './ringParts';
import { segmentPicker } from './segmentPicker';
import { traceRing } from './traceRing';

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

/** Finds the rings, districts and avenues in the extract itself, and tags every segment with its facts. */
export function deriveZones(uncut: readonly Segment[], boundaries: readonly MapFeature[]): Zoning {
  const missingFacts: Fact[] = [];
  const warnings: string[] = [];
  const lacking = (factPrefix: string, reason: string): [] => {
    missingFacts.push(...FACTS.filter((fact) => fact.startsWith(factPrefix)));
    warnings.push(`${reason} Where a rule needs it, routes get the verdict "unknown" or carry the rule's caveat.`);
    return [];
  };

  const uncutRoads = packRoads(uncut);
  const rings = RINGS.flatMap(
    (ring) =>
      traceRing(uncut, uncutRoads, ring) ?? lacking(`ring${ring}`, `Ring ${ring} does not close at its known length.`),
  );
  const areas = AREAS.flatMap((fact) => {
    const boundary = findBoundary(boundaries, fact);
    return boundary
      ? { fact, ...boundary }
      : lacking(fact, `The extract has no whole boundary of ${AREA_NAMES[fact]}.`);
  });
  const avenues = AVENUES.flatMap((fact) => {
    const middle = traceAvenue(uncut, fact);
    return middle ? { fact, middle } : lacking(fact, `The extract has too little of ${AVENUE_SPANS[fact].names[0]}.`);
  });

  const shapes: FactShape[] = [
    ...rings.map(({ ring, outer }): FactShape => ({
      fact: `ring${ring}.inside`,
      kind: 'area',
      parts: [outer.outline],
    })),
    ...areas.map(({ fact, outer }): FactShape => ({ fact, kind: 'area', parts: outer })),
    ...avenues.map(({ fact, middle }): FactShape => ({ fact, kind: 'line', parts: [middle] })),
  ];
  const borderLines = [
    ...rings.map(({ outer }) => outer.outline),
    ...areas.flatMap(({ outer, inner }) => [...outer, ...inner]),
    ...avenues.flatMap(({ middle }) => endsOf(middle)),
  ];
  const borders = borderLines.length > 0 ? new LineIndex(borderLines) : null;
  const pieces = uncut.flatMap((whole) =>
    (borders ? cutAtBorders(whole, borders) : [whole]).map((piece) => ({ whole, piece })),
  );
  const segments = pieces.map(({ piece }) => piece);

  const roads = packRoads(segments);
  const pick = segmentPicker(segments);
  const tag = (fact: Fact, tagged: Iterable<number>): void => {
    const bit = factBits([fact]);
    for (const segment of tagged) roads.facts[segment] |= bit;
  };

  tag(
    'expressway',
    pick((segment) => isExpressway(segments[segment].road)),
  );
  for (const { fact, outer, inner } of areas) {
    const boundary = new LineIndex([...outer, ...inner]);
    tag(
      fact,
      pick((_, middle) => boundary.encloses(middle)),
    );
  }
  for (const { fact, middle } of avenues) {
    const { west, east } = AVENUE_SPANS[fact];
    const line = new LineIndex([middle]);
    tag(
      fact,
      pick((segment, [, lng]) => lng > west && lng < east && runsAlongside(roads, segment, line, AVENUE_HALF_WIDTH_M)),
    );
  }
  for (const traced of rings) {
    const loops = new Set([...traced.outer.segments, ...traced.inner.segments]);
    const parts = ringParts(roads, pick, traced, new Set(pick((segment) => loops.has(pieces[segment].whole))));
    for (const part of ['on', 'inside', 'ramp', 'service'] as const) tag(`ring${traced.ring}.${part}`, parts[part]);
    for (const segment of parts.service) {
      if (
        (roads.flags[segment] & (RoadFlag.link | RoadFlag.oneWay)) === RoadFlag.oneWay &&
        roads.roadClass[segment] > RoadClass.trunk
      )
        roads.flags[segment] |= RoadFlag.sideRoad;
    }
  }
  return { segments, roads, shapes, missingFacts, warnings };
}
