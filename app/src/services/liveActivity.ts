import type { ManeuverType } from '@bjnav/core/api';
import { requireOptionalNativeModule } from 'expo';

export interface LiveActivityState {
  maneuver: ManeuverType;
  /** The texts are shown as given, so they are already in the driver's language. */
  distance: string;
  road: string;
  arrival: string;
  /** 0 to 1. */
  progress: number;
}

interface LiveActivity {
  start(state: LiveActivityState): Promise<void>;
  update(state: LiveActivityState): Promise<void>;
  /** Also clears an activity left by a run that was killed. */
  end(): Promise<void>;
}

// modules/trip-activity, which only iOS builds contain.
const native = requireOptionalNativeModule<LiveActivity>('TripActivity');

/** The trip on the lock screen and in the dynamic island. Calls take effect in order, and do nothing where unsupported. */
export const liveActivity: LiveActivity = {
  start: async (state) => native?.start(state),
  update: async (state) => native?.update(state),
  end: async () => native?.end(),
};
