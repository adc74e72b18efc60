import type { PlaceResult } from '@bjnav/core/api';
import { useAppDispatch } from '@/app/hooks';
import { endChosen, type EndField } from '@/features/route/routeSlice';
import { destinationUsed } from '@/features/search/recentsSlice';

export type ChooseEnd = (field: EndField, place: PlaceResult | 'here') => void;

/** Sets one end of the trip, and remembers a destination among the recent ones. */
export function useChooseEnd(): ChooseEnd {
  const dispatch = useAppDispatch();
  return (field, place) => {
    const end = place === 'here' ? place : { lat: place.lat, lng: place.lng, label: place.name };
    dispatch(endChosen({ field, end }));
    if (field === 'end' && place !== 'here') dispatch(destinationUsed(place));
  };
}
