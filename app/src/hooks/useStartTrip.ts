import type { Opening } from '@bjnav/core/guidance';
import { StackActions } from '@react-navigation/native';
import { navigationRef } from '@/navigation/navigationRef';
import { type TripPlan, trips } from '@/services/trip';

function startTrip(plan: TripPlan, opening: Opening = 'start'): void {
  trips.start(plan, opening);
  // A trip ends on the Map, so the Route screen and its map need not stay alive underneath.
  if (navigationRef.getCurrentRoute()?.name === 'Route') navigationRef.dispatch(StackActions.replace('Navigation'));
  else navigationRef.navigate('Navigation');
}

/** Gives the function that starts a trip and opens Navigation. */
export const useStartTrip = (): typeof startTrip => startTrip;
