import type { PlaceResult } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import type { Language } from '@bjnav/core/rules';
import { readString, UNITS_PER_DEGREE } from '../pack';
import type { PlaceIndex } from './placeIndex';

export const positionOf = ({ lat, lng }: Pick<PlaceIndex, 'lat' | 'lng'>, place: number): LatLng => ({
  lat: lat[place] / UNITS_PER_DEGREE,
  lng: lng[place] / UNITS_PER_DEGREE,
});

export const nameOf = ({ strings, name, nameEn }: PlaceIndex, place: number, lang: Language): string =>
  readString(strings, (lang === 'en' && nameEn[place]) || name[place]);

/** A name and a rough position outlast a new map, in which the place may be redrawn under another OSM id. */
export const placeId = (name: string, { lat, lng }: LatLng, decimals: number): string =>
  `${name}@${lat.toFixed(decimals)},${lng.toFixed(decimals)}`;

export function describePlace(index: PlaceIndex, place: number, lang: Language, nameLang: Language): PlaceResult {
  const at = positionOf(index, place);
  return {
    id: placeId(nameOf(index, place, 'zh'), at, index.idDecimals[place]),
    name: nameOf(index, place, nameLang),
    address: readString(index.strings, (lang === 'en' ? index.addressEn : index.address)[place]),
    ...at,
  };
}
