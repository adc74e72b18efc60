import type { Carriageway, Opening } from '@bjnav/core/guidance';
import { store } from '@/app/store';
import { type Arrival, tripChanged, tripEnded } from '@/features/trip/tripSlice';
import { selectLanguage } from '@/i18n';
import { restartIfVoiceless } from '../backgroundTrip';
import { reportCrash } from '../crashReports';
import { liveActivity } from '../liveActivity';
import { stopBackgroundLocation } from '../location/backgroundTask';
import { speech } from '../speech';
import { forgetTrip, readSavedTrip } from './savedTrip';
import { TripController, type TripPlan } from './TripController';

export type { TripPlan };

/** Time to say "arrived", within the two seconds in which everything must stop. */
const LAST_WORDS_MS = 1900;

let controller: TripController | null = null;
let lastWords: ReturnType<typeof setTimeout> | undefined;

function stop(arrival: Arrival | null): void {
  clearTimeout(lastWords);
  if (!controller) return;
  controller.stop();
  controller = null;
  if (arrival) lastWords = setTimeout(() => speech.stop(), LAST_WORDS_MS);
  else speech.stop();
  store.dispatch(tripEnded(arrival));
}

function finish(arrival: Arrival | null): void {
  stop(arrival);
  forgetTrip();
}

/** The one trip that can be under way. It lives outside React, and publishes to the store. */
export const trips = {
  start(plan: TripPlan, opening: Opening): void {
    stop(null);
    controller = new TripController(plan, opening, {
      language: () => selectLanguage(store.getState()),
      onChange: (trip) => store.dispatch(tripChanged(trip)),
      onArrival: finish,
    });
    controller.start();
  },
  end: (): void => finish(null),
  /** Stops everything, and leaves the trip to be resumed. */
  suspend: (): void => stop(null),
  replan: (startOn?: Carriageway): void => controller?.replan(startOn),
  setPace: (pace: number): void => controller?.setPace(pace),

  /** Clears what a killed run left behind, and gives the trip that it was on. */
  recover(): Promise<TripPlan | null> {
    Promise.all([stopBackgroundLocation(), liveActivity.end()]).then(restartIfVoiceless).catch(reportCrash);
    return readSavedTrip();
  },
};
