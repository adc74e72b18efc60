import { boundsOf, clamp, type LatLng, metresBetween } from '@bjnav/core/geo';
import { cleanNames } from '../../import/names';
import { railwayStationName } from '../../import/stationTags';
import type { FeatureGeometry, MapFeature } from '../../pack';
import { KINDS } from './kinds';
import type { Place } from './place';
import { readKind } from './readKind';
import { romanize } from './romanize';

const NAME_TAG = /^(?:(?:(?:short|alt|official|loc|old)_)?name|brand)(?::zh|:zh-Hans|:en)?$/;
// Thousands of blocks, subway exits and platforms are named only by a number: 3号楼, B2, 12站台.
const ONLY_A_NUMBER =
  /^(?:[A-Z]?\d{0,2}|(?:[A-Z甲乙丙东南西北]?[\d一二三四五六七八九十-]+|[A-Z])(?:[号#]楼?|[楼栋座]|单元|[出入]*口))$|\d站台$/;
const FOR_A_WIKI_PAGE = 5;
const MOST_FOR_SIZE = 6;

function extentOf(geometry: FeatureGeometry): LatLng & { acrossM: number } {
  if (geometry.kind !== 'area') {
    const [lat, lng] = geometry.kind === 'point' ? geometry.at : geometry.line[geometry.line.length >> 1];
    return { lat, lng, acrossM: 0 };
  }
  // The middle of all the parts together may lie in none of them.
  return geometry.outer
    .map(boundsOf)
    .map(({ south, west, north, east }) => ({
      lat: (south + north) / 2,
      lng: (west + east) / 2,
      acrossM: metresBetween(south, west, north, east),
    }))
    .reduce((largest, part) => (part.acrossM > largest.acrossM ? part : largest));
}

export function readPlace({ tags, geometry }: MapFeature): Place | null {
  const kind = readKind(tags);
  const mapped = cleanNames(tags);
  if (!kind || ONLY_A_NUMBER.test(mapped.name)) return null;
  const name = kind === KINDS.terminus || kind === KINDS.railwayStation ? railwayStationName(mapped.name) : mapped.name;
  const { lat, lng, acrossM } = extentOf(geometry);
  const number = tags['addr:housenumber']?.replace(/\d$/, '$&号');
  return {
    lat,
    lng,
    name,
    // The railway's own English is pinyin: Beijingnan.
    nameEn: kind === KINDS.terminus ? romanize(name).replace('Station', 'Railway Station') : mapped.nameEn,
    kind,
    otherNames: Object.keys(tags)
      .filter((key) => tags[key] !== name && NAME_TAG.test(key))
      .flatMap((key) => tags[key]?.split(/[;；]/) ?? []),
    street: number && tags['addr:street'] ? cleanNames({ name: tags['addr:street'] }).name + number : '',
    standing:
      clamp(1.5 * Math.log2(acrossM / 200), 0, MOST_FOR_SIZE) + (tags.wikidata || tags.wikipedia ? FOR_A_WIKI_PAGE : 0),
  };
}
