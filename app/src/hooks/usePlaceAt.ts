import type { PlaceResult } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import { coordinatesOf } from '@/features/search/pin';
import { useLanguage } from '@/i18n';
import { placesApi } from '@/services/api/places';

/** Names a position by what is near it. Until the server answers, and without it, the name is its coordinates. */
export function usePlaceAt(at: LatLng): PlaceResult {
  const q = coordinatesOf(at);
  const { currentData } = placesApi.usePlacesQuery({ q, lang: useLanguage() });
  return currentData?.places.at(0) ?? { id: q, name: q, address: '', ...at };
}
