import { MAX_PLACE_RESULTS, MAX_QUERY_LENGTH, type PlaceResult } from '@bjnav/core/api';
import { distanceM, type LatLng, readLatLng } from '@bjnav/core/geo';
import type { Language } from '@bjnav/core/rules';
import type { MapPack } from '../pack';
import { describePlace, nameOf, placeId, positionOf } from './describePlace';
import { findPlaces } from './findPlaces';
import { hasHan } from './fold';
import { openPointTree } from './pointTree';
import { readQuery } from './readQuery';

export interface PlaceSearch {
  search(query: string, options?: { near?: LatLng; lang?: Language }): PlaceResult[];
  /** What to call a position: the place there, the place near it, or its coordinates. */
  labelAt(at: LatLng, lang: Language): string;
}

const SAME_SPOT_M = 15;
const NEARBY_M = 500;

const coordinates = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export function createPlaceSearch({ places: index }: Pick<MapPack, 'places'>): PlaceSearch {
  const tree = openPointTree(index.tree);

  function labelAt(at: LatLng, lang: Language): string {
    const place = tree.nearest(at, NEARBY_M);
    if (place === undefined) return coordinates(at);
    const name = nameOf(index, place, lang);
    if (distanceM(at, positionOf(index, place)) <= SAME_SPOT_M) return name;
    return lang === 'zh' ? `${name}附近` : `Near ${name}`;
  }

  return {
    labelAt,
    search(query, { near, lang = 'zh' } = {}) {
      const typed = query.slice(0, MAX_QUERY_LENGTH);
      const at = readLatLng(typed);
      if (at) return [{ id: placeId('', at, 6), name: labelAt(at, lang), address: coordinates(at), ...at }];
      // Someone who types Chinese must be able to see that the name matches, whatever the app's language.
      const nameLang = hasHan(typed) ? 'zh' : lang;
      return findPlaces(index, readQuery(index.characters, typed), near)
        .slice(0, MAX_PLACE_RESULTS)
        .map((place) => describePlace(index, place, lang, nameLang));
    },
  };
}
