import { factBits, type Rulebook, type Truth, type ZoneStretch, zoneTest } from '@bjnav/core/rules';
import type { MapPack } from '../pack';
import type { Region } from '../routing';

/** The roads that are surely in a zone or, where the map lacks a fact, those that may be. A search can close them. */
export interface Barrier {
  zoneId: string;
  certain: boolean;
  region: Region;
}

/** A rulebook's zones laid over one map. */
export interface MappedZones {
  tests: { zoneId: string; holds(facts: number): Truth }[];
  barriers: Barrier[];
}

export function mapZones({ info, routing }: MapPack, rulebook: Rulebook): MappedZones {
  const tests = rulebook.zones.map((zone) => {
    const test = zoneTest(zone, factBits(info.missingFacts));
    const known = new Map([...routing.factSets].map((facts) => [facts, test(facts)]));
    return { zoneId: zone.id, holds: (facts: number): Truth => known.get(facts) ?? test(facts) };
  });
  const barriers = tests.flatMap(({ zoneId, holds }) =>
    [true, false].map((certain) => {
      const region = Uint8Array.from(routing.factSets, (facts) =>
        Number(holds(facts) === (certain ? 'yes' : 'unknown')),
      );
      return { zoneId, certain, region };
    }),
  );
  return { tests, barriers: barriers.filter(({ region }) => region.includes(1)) };
}

export const liesIn = (stretch: ZoneStretch, { zoneId, certain }: Barrier): boolean =>
  stretch.zoneId === zoneId && stretch.certain === certain;
