import { routeSchema } from '@bjnav/core/api';
import { energySchema, permitTypeSchema, SLOWEST_PACE } from '@bjnav/core/rules';
import { HOUR_MS } from '@bjnav/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { reportCrash } from '../crashReports';
import type { TripPlan } from './TripController';

const KEY = 'activeTrip';
const FORMAT = 1;
const GRACE_MS = 2 * HOUR_MS;

const permitSchema = z.object({
  type: permitTypeSchema,
  from: z.string(),
  to: z.string(),
  simulated: z.boolean().optional(),
});

const savedSchema = z.object({
  format: z.literal(FORMAT),
  savedAtMs: z.number(),
  route: routeSchema,
  vehicle: z
    .object({
      nonlocal: z.boolean(),
      tail: z.int().nullable(),
      energy: energySchema,
      truck: z.boolean(),
      permits: z.array(permitSchema),
    })
    .nullable(),
});

export function saveTrip({ route, vehicle }: TripPlan): void {
  const saved = { format: FORMAT, savedAtMs: Date.now(), route, vehicle };
  AsyncStorage.setItem(KEY, JSON.stringify(saved)).catch(reportCrash);
}

export function forgetTrip(): void {
  AsyncStorage.removeItem(KEY).catch(reportCrash);
}

/** The trip that was under way when the app was killed, unless it must be long over or cannot be read. */
export async function readSavedTrip(): Promise<TripPlan | null> {
  try {
    const text = await AsyncStorage.getItem(KEY);
    if (text === null) return null;
    const { savedAtMs, route, vehicle } = savedSchema.parse(JSON.parse(text));
    const overMs = savedAtMs + 1000 * route.durationS * SLOWEST_PACE + GRACE_MS;
    if (Date.now() < overMs) return { route, vehicle, simulated: false };
  } catch {
    // The driver plans the trip again, and its destination is among the recent ones.
  }
  forgetTrip();
  return null;
}
