import type { Opening } from '@bjnav/core/guidance';
import { navigationRef } from '@/navigation/navigationRef';
import { type TripPlan, trips } from '@/services/trip';

function startTrip(plan: TripPlan, opening: Opening = 'start'): void {
  trips.start(plan, opening);
  navigationRef.navigate('Navigation');
}

/** Gives the function that starts a trip and opens Navigation. */
export const useStartTrip = (): typeof startTrip => startTrip;
