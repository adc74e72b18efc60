import { useState } from 'react';
import { useAppSelector } from '@/app/hooks';
import { type ActiveTrip, selectActiveTrip } from '@/features/trip/tripSlice';
import { trips } from '@/services/trip';

export type TripActions = Pick<typeof trips, 'end' | 'replan' | 'setPace'>;

interface ShownTrip {
  /** The trip under way or, once it has ended, its last moment, so that the screen does not blank as it closes. */
  trip: ActiveTrip | null;
  underWay: boolean;
  actions: TripActions;
}

export function useTrip(): ShownTrip {
  const active = useAppSelector(selectActiveTrip);
  const [last, setLast] = useState(active);
  if (active && active !== last) setLast(active);
  return { trip: active ?? last, underWay: active !== null, actions: trips };
}
