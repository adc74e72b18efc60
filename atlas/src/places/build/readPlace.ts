import { boundsOf, clamp, type LatLng, metresBetween, toLatLng } from '@bjnav/core/geo';
import { cleanNames } from '../../import/names';
import type { FeatureGeometry, MapFeature } from '../../pack';
import type { Place } from './place';
import { readKind } from './readKind';

const NAME_TAG = /^(?:(?:(?:short|alt|official|loc|old)_)?name|brand)(?::zh|:zh-Hans|:en)?$/;
const FOR_A_WIKI_PAGE = 5;
const MOST_FOR_SIZE = 6;

function extentOf(geometry: FeatureGeometry): LatLng & { acrossM: number } {
  if (geometry.kind !== 'area') {
    return {
      ...toLatLng(geometry.kind === 'point' ? geometry.at : geometry.line[geometry.line.length >> 1]),
      acrossM: 0,
    };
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
  const { name, nameEn } = cleanNames(tags);
  if (!kind || !name) return null;
  const { lat, lng, acrossM } = extentOf(geometry);
  const number = tags['addr:housenumber']?.replace(/\d$/, '$&号');
  return {
    lat,
    lng,
    name,
    nameEn,
    kind,
    otherNames: Object.keys(tags)
      .filter((key) => NAME_TAG.test(key) && tags[key] !== name)
      .flatMap((key) => tags[key]?.split(/[;；]/) ?? []),
    street: number && tags['addr:street'] ? cleanNames({ name: tags['addr:street'] }).name + number : '',
    standing:
      clamp(1.5 * Math.log2(acrossM / 200), 0, MOST_FOR_SIZE) + (tags.wikidata || tags.wikipedia ? FOR_A_WIKI_PAGE : 0),
  };
}
