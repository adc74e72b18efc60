export const RINGS = [2, 3, 4, 5, 6] as const;
export type Ring = (typeof RINGS)[number];

/**
 * - `inside`: within the ring's outer carriageway, and not a carriageway itself.
 * - `on`: either carriageway.
 * - `ramp`: part of an interchange on the way between the ring and a road outside it.
 * - `service`: runs alongside the ring, on either side.
 */
const RING_PARTS = ['inside', 'on', 'ramp', 'service'] as const;

export const AREAS = ['municipality', 'tongzhou', 'daxing', 'shunyi', 'changping', 'huairou', 'yanqing'] as const;
export const AVENUES = ['avenue.jianguomenwai', 'avenue.fuxing'] as const;

/** What the map knows of each piece of road. A fact's place in this list is its bit in the map pack. */
export const FACTS = [
  ...RINGS.flatMap((ring) => RING_PARTS.map((part) => `ring${ring}.${part}` as const)),
  ...AREAS,
  ...AVENUES,
  'expressway' as const,
];
export type Fact = (typeof FACTS)[number];

export const factBits = (facts: readonly Fact[]): number =>
  facts.reduce((bits, fact) => bits | (1 << FACTS.indexOf(fact)), 0);
