import type { PlaceResult } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import { useLanguage } from '@/i18n';
import { placesApi } from '@/services/api/places';

/** Names a position by what is near it. Until the server answers, and without it, the name is its coordinates. */
export function usePlaceAt(at: LatLng): PlaceResult {
  const q = `${at.lat.toFixed(5)}, ${at.lng.toFixed(5)}`;
  const { currentData } = placesApi.usePlacesQuery({ q, lang: useLanguage() });
  return currentData?.places.at(0) ?? { id: q, name: q, address: '', ...at };
}
