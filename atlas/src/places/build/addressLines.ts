import { distanceM } from '@bjnav/core/geo';
import { ordinal, ringName } from '@bjnav/core/phrases';
import { type Bilingual, factBits, type Language, RINGS } from '@bjnav/core/rules';
import { withArticle } from '../../directions/english';
import { NAMES_A_RING } from '../../directions/roadNames';
import { cleanNames, type Names } from '../../import/names';
import type { MapFeature, RoadGraph } from '../../pack';
import { LineIndex } from '../../zones/lineIndex';
import { openPointTree, packPointTree } from '../pointTree';
import { KINDS } from './kinds';
import { groupBy, type Place } from './place';
import { isDistrict } from './readKind';
import type { RoadSpot } from './roadPlaces';
import { romanize } from './romanize';

const ROADSIDE_M = 600;
const FARTHEST_HINT_M = 3000;

/** What a driver may have heard of, or will see signed. */
const NEIGHBOUR_KINDS = new Set([
  KINDS.airport,
  KINDS.terminus,
  KINDS.subwayStation,
  KINDS.university,
  KINDS.park,
  KINDS.hospital,
  KINDS.mall,
  KINDS.town,
  KINDS.bridge,
  KINDS.village,
  KINDS.locality,
  KINDS.housing,
]);
const PLAIN_NAME = /^\p{Script=Han}{2,7}$/u;

const inBothLanguages = ({ name, nameEn }: Names): Bilingual => ({ zh: name, en: nameEn || romanize(name) || name });

function streetAddress(zh: string): Bilingual {
  const [, street = zh, number] = /^(.+?)[甲乙丙]?(\d+)号院?$/.exec(zh) ?? [];
  return { zh, en: [number, romanize(street) || street].filter(Boolean).join(' ') };
}

const inLanguage = (parts: readonly Bilingual[], lang: Language): string[] => parts.map((part) => part[lang]);

export interface Surroundings {
  features: readonly MapFeature[];
  roads: RoadGraph;
  roadSpots: readonly RoadSpot[];
}

interface Address {
  place: Place;
  parts: Bilingual[];
  near: Bilingual[];
}

function worded({ parts, near }: Address, lang: Language): string {
  const line = inLanguage(parts, lang).join(' · ');
  if (near.length === 0) return line;
  const names = inLanguage(near, lang);
  return lang === 'zh' ? `${line} · 近${names.join('、')}` : `${line} · near ${names.map(withArticle).join(' and ')}`;
}

const repeated = (addresses: Address[], keyOf: (address: Address) => string): Address[][] =>
  [...groupBy(addresses, keyOf).values()].filter((alike) => alike.length > 1);

/** From the centre outwards; the first whose facts a road has is the band that it lies in. */
const RING_BANDS = RINGS.flatMap((ring, i) => {
  const { zh, en } = ringName(ring);
  const within =
    i === 0
      ? { zh: `${zh}内`, en: `inside the ${en}` }
      : { zh: `${ringName(RINGS[i - 1]).zh}至${zh}`, en: `${ordinal(ring - 1)} to ${en}` };
  return [
    { facts: factBits([`ring${ring}.on`, `ring${ring}.service`]), words: { zh: `${zh}沿线`, en: `by the ${en}` } },
    { facts: factBits([`ring${ring}.inside`]), words: within },
  ];
});
const BEYOND_THE_RINGS: Bilingual = { zh: '六环外', en: 'outside the 6th Ring' };
const EVERY_RING = factBits(RINGS.map((ring) => `ring${ring}.inside` as const));

function bandFinder({ facts }: RoadGraph): (segment: number) => Bilingual | null {
  // With a ring missing from the map, a band would be a guess.
  if (EVERY_RING & ~facts.reduce((all, bits) => all | bits, 0)) return () => null;
  return (segment) => RING_BANDS.find((band) => band.facts & facts[segment])?.words ?? BEYOND_THE_RINGS;
}

function districtFinder(features: readonly MapFeature[]): (place: Place) => Bilingual | undefined {
  const districts = features.flatMap(({ tags, geometry }) => {
    if (!isDistrict(tags) || geometry.kind !== 'area') return [];
    const { name, nameEn } = cleanNames(tags);
    return {
      name: { zh: name, en: (nameEn || romanize(name.replace(/区$/, ''))).replace(/ District$/, '') },
      outline: new LineIndex([...geometry.outer, ...geometry.inner]),
    };
  });
  return ({ lat, lng }) => districts.find(({ outline }) => outline.encloses([lat, lng]))?.name;
}

/** `地铁站 · 朝阳区 · 三环至四环 · 近建国路`. A neighbour is added where no road is near, or a namesake has the same line. */
export function addressLines(places: readonly Place[], map: Surroundings): Bilingual[] {
  const districtOf = districtFinder(map.features);
  const bandOf = bandFinder(map.roads);
  const spotTree = openPointTree(packPointTree(map.roadSpots));
  const neighbours = places.filter(({ kind, name }) => NEIGHBOUR_KINDS.has(kind) && PLAIN_NAME.test(name));
  const neighbourTree = openPointTree(packPointTree(neighbours));

  function addNeighbour({ place, near }: Address): void {
    const nearest = neighbourTree.nearest(place, FARTHEST_HINT_M, (other) => neighbours[other].name !== place.name);
    if (nearest !== undefined) near.push(inBothLanguages(neighbours[nearest]));
  }

  const addresses = places.map((place): Address => {
    const { kind, name, street } = place;
    if (kind === KINDS.district) return { place, parts: [kind.label], near: [] };
    const spot: RoadSpot | undefined = map.roadSpots[spotTree.nearest(place, FARTHEST_HINT_M) ?? -1];
    const isRoadside = spot && !street && spot.name.zh !== name && distanceM(place, spot) <= ROADSIDE_M;
    const band = isRoadside && NAMES_A_RING.test(spot.name.zh) ? null : spot && bandOf(spot.segment);
    const parts = [kind.label, districtOf(place), band, street ? streetAddress(street) : null];
    return { place, parts: parts.filter((part) => !!part), near: isRoadside ? [spot.name] : [] };
  });
  const isVague = ({ place, near }: Address): boolean =>
    near.length === 0 && !place.street && place.kind !== KINDS.district;
  const confusable = new Set(
    repeated(addresses, ({ place }) => place.name)
      .flatMap((namesakes) => repeated(namesakes, (address) => worded(address, 'zh')))
      .flat(),
  );
  addresses.filter((address) => isVague(address) || confusable.has(address)).forEach(addNeighbour);
  return addresses.map((address) => ({ zh: worded(address, 'zh'), en: worded(address, 'en') }));
}
