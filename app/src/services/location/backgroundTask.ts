// The entry file imports this, since the system may run the task with no screen mounted.
import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { allowTripNotice } from './allowTripNotice';
import { location } from './location';
import { positionSource } from './positionSource';
import { toFix } from './toFix';
import type { BackgroundNotice } from './types';

const TASK = 'trip-location';

let wanted = false;

/** Call it while the app is in front: when-in-use permission then covers the whole trip. */
export async function startBackgroundLocation({ title, body }: BackgroundNotice): Promise<void> {
  wanted = true;
  await startLocationUpdatesAsync(TASK, {
    accuracy: Accuracy.BestForNavigation,
    activityType: ActivityType.AutomotiveNavigation,
    // Android alone reads this. It needs the task for its service, and takes its fixes from the watcher.
    timeInterval: 60_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
  });
  // The trip may have ended while the system was starting the task.
  await (wanted ? allowTripNotice() : stopBackgroundLocation());
}

export async function stopBackgroundLocation(): Promise<void> {
  wanted = false;
  if ((await hasStartedLocationUpdatesAsync(TASK)) && !wanted) await stopLocationUpdatesAsync(TASK);
}

defineTask<{ locations: LocationObject[] }>(TASK, async ({ data, error }) => {
  // A task outlives the process that started it.
  if (!wanted) return stopBackgroundLocation();
  if (error) return location.refresh();
  if (positionSource.worksInBackground) return;
  for (const { coords, timestamp } of data.locations) location.report(toFix(coords, timestamp));
});
