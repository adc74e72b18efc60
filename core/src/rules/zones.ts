import type { Truth } from './calendar';
import { factBits } from './facts';
import type { Zone } from './rulebook';

/**
 * Makes the test of whether a road with these fact bits is in the zone.
 * `missingFacts` are the bits that the map could not derive; an answer that turns on one is unknown.
 */
export function zoneTest(zone: Zone, missingFacts: number): (facts: number) => Truth {
  const clauses = zone.where.map(({ all, none }) => ({ all: factBits(all), none: factBits(none) }));
  return (facts) => {
    const possible = clauses.filter(({ all, none }) => !(all & ~facts & ~missingFacts) && !(none & facts));
    if (possible.length === 0) return 'no';
    return possible.some(({ all, none }) => !(all & ~facts) && !(none & missingFacts)) ? 'yes' : 'unknown';
  };
}
