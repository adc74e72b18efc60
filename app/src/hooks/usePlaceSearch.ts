import type { PlaceResult } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useLanguage } from '@/i18n';
import { placesApi } from '@/services/api/places';

const DEBOUNCE_MS = 300;

export interface PlaceSearch {
  /** The last results, which stay up while the next are on their way. */
  places: PlaceResult[] | undefined;
  /** Whether `places` and `error` answer the text as it stands. */
  settled: boolean;
  error: unknown;
  retry: () => void;
}

/** To about a kilometre, which is all that ranking needs to know of where the driver is. */
const roughly = ({ lat, lng }: LatLng): string => `${lat.toFixed(2)},${lng.toFixed(2)}`;

export function usePlaceSearch(text: string, near: LatLng | null): PlaceSearch {
  const lang = useLanguage();
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, isFetching, refetch } = placesApi.usePlacesQuery(
    q ? { q, lang, near: near ? roughly(near) : undefined } : skipToken,
    { refetchOnReconnect: true },
  );
  return { places: q ? data?.places : undefined, settled: q === text && !isFetching, error, retry: refetch };
}
