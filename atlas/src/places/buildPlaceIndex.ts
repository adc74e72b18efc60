import type { LatLng } from '@bjnav/core/geo';
import { type MapFeature, type RoadGraph, StringTableBuilder, type Tags, UNITS_PER_DEGREE } from '../pack';
import { addressLines, type Surroundings } from './build/addressLines';
import { characterTables } from './build/characterTables';
import { withEverydayNames } from './build/everydayNames';
import { keysOf } from './build/keysOf';
import { learnShortNames } from './build/learnShortNames';
import { mergeDuplicates } from './build/mergeDuplicates';
import { packKeys } from './build/packKeys';
import type { Place } from './build/place';
import { rankByProminence } from './build/prominence';
import { readKind } from './build/readKind';
import { readPlace } from './build/readPlace';
import { roadPlaces, spotsAlong } from './build/roadPlaces';
import { placeId, positionOf } from './describePlace';
import type { PlaceIndex } from './placeIndex';
import { packPointTree } from './pointTree';

export type { PlaceIndex };

const ID_DECIMALS = [2, 3, 4, 5, 6];

export const isPlaceFeature = (tags: Tags): boolean =>
  Boolean(tags.name ?? tags['name:zh'] ?? tags['name:zh-Hans'] ?? tags['name:en']) && readKind(tags) !== null;

/** Gives each place the fewest decimals that make an id which no earlier place has. */
function idClaimer(): (name: string, at: LatLng) => number {
  const taken = new Set<string>();
  return (name, at) => {
    const decimals = ID_DECIMALS.find((count) => !taken.has(placeId(name, at, count))) ?? 7;
    taken.add(placeId(name, at, decimals));
    return decimals;
  };
}

export type PlaceKeys = Pick<PlaceIndex, 'keys' | 'characters'>;

export const buildPlaceKeys = (places: readonly Place[]): PlaceKeys => ({
  keys: packKeys(places.length, (place) => keysOf(places[place])),
  characters: characterTables(),
});

interface Gazetteer extends Surroundings {
  /** From the most prominent down. */
  places: Place[];
  prominence: Float32Array;
}

export function listPlaces(features: readonly MapFeature[], roads: RoadGraph): Gazetteer {
  const roadSpots = spotsAlong(roads);
  const mapped = features.flatMap((feature) => readPlace(feature) ?? []);
  const distinct = mergeDuplicates([...mapped, ...roadPlaces(roads, roadSpots)]);
  const ranked = rankByProminence(learnShortNames(distinct).map(withEverydayNames));
  const places = ranked.map(({ place }) => place);
  return {
    places,
    prominence: new Float32Array(ranked.map(({ prominence }) => prominence)),
    features,
    roads,
    roadSpots,
  };
}

export function packPlaces({ places, prominence, ...surroundings }: Gazetteer): Omit<PlaceIndex, keyof PlaceKeys> {
  const addresses = addressLines(places, surroundings);
  const positions = {
    lat: new Int32Array(places.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))),
    lng: new Int32Array(places.map(({ lng }) => Math.round(lng * UNITS_PER_DEGREE))),
  };
  const strings = new StringTableBuilder();
  const stored = (texts: string[]): Uint32Array => new Uint32Array(texts.map((text) => strings.add(text)));
  const claimId = idClaimer();
  return {
    ...positions,
    prominence,
    spanM: new Uint16Array(places.map(({ kind }) => kind.spanM)),
    idDecimals: new Uint8Array(places.map(({ name }, place) => claimId(name, positionOf(positions, place)))),
    name: stored(places.map(({ name }) => name)),
    nameEn: stored(places.map(({ nameEn }) => nameEn)),
    address: stored(addresses.map(({ zh }) => zh)),
    addressEn: stored(addresses.map(({ en }) => en)),
    strings: strings.finish(),
    tree: packPointTree(places),
  };
}

export function buildPlaceIndex(features: readonly MapFeature[], roads: RoadGraph): PlaceIndex {
  const gazetteer = listPlaces(features, roads);
  return { ...packPlaces(gazetteer), ...buildPlaceKeys(gazetteer.places) };
}
