import type { Vertex } from '@bjnav/core/geo';
import { AREAS, AVENUES, type Fact, FACTS, RINGS } from '@bjnav/core/rules';
import type { Segment } from '../import/segments';
import type { MapFeature } from '../pack';
import { type Avenue, AVENUE_SPANS, traceAvenue } from './avenues';
import { type Area, AREA_NAMES, findBoundary } from './districts';
import { ringTracer, type TracedRing } from './traceRing';

export interface Borders {
  rings: TracedRing[];
  areas: { fact: Area; outer: Vertex[][]; inner: Vertex[][] }[];
  avenues: { fact: Avenue; middle: Vertex[] }[];
  missingFacts: Fact[];
  warnings: string[];
}

/** Finds the rings, districts and avenues in the extract itself, and says which it lacks. */
export function findBorders(segments: readonly Segment[], boundaries: readonly MapFeature[]): Borders {
  const missingFacts: Fact[] = [];
  const warnings: string[] = [];
  const lacking = (factPrefix: string, reason: string): [] => {
    missingFacts.push(...FACTS.filter((fact) => fact.startsWith(factPrefix)));
    warnings.push(`${reason}, so a trip that its rules may bind is never called plainly clear.`);
    return [];
  };

  const traceRing = ringTracer(segments);
  const rings = RINGS.flatMap(
    (ring) => traceRing(ring) ?? lacking(`ring${ring}`, `Ring ${ring} does not close at its known length`),
  );
  const areas = AREAS.flatMap((fact) => {
    const boundary = findBoundary(boundaries, fact);
    return boundary ? { fact, ...boundary } : lacking(fact, `The extract has no whole boundary of ${AREA_NAMES[fact]}`);
  });
  const avenues = AVENUES.flatMap((fact) => {
    const middle = traceAvenue(segments, fact);
    return middle ? { fact, middle } : lacking(fact, `The extract has too little of ${AVENUE_SPANS[fact].names[0]}`);
  });
  return { rings, areas, avenues, missingFacts, warnings };
}
