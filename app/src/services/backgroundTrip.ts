import { reloadAppAsync, requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';
import { reportCrash } from './crashReports';

interface BackgroundTrip {
  keepRunning(): Promise<void>;
  letPause(): Promise<void>;
  takeAudio(): Promise<void>;
  releaseAudio(): Promise<void>;
  hasOutlivedActivity(): Promise<boolean>;
}

const NAME = 'BackgroundTrip';
/** After a trip, timers still end its last words and give the audio back. */
const WIND_DOWN_MS = 4000;

/** modules/background-trip, which only Android builds contain. */
export const backgroundTrip = requireOptionalNativeModule<BackgroundTrip>(NAME);

// The module closes the task itself.
if (backgroundTrip) AppRegistry.registerHeadlessTask(NAME, () => () => new Promise(() => {}));

let windDown: ReturnType<typeof setTimeout> | undefined;

/** Android pauses timers behind other apps, and in a tunnel nothing else moves the trip on. Returns what undoes this. */
export function keepTimersRunning(): () => void {
  const native = backgroundTrip;
  if (!native) return () => {};
  clearTimeout(windDown);
  native.keepRunning().catch(reportCrash);
  return () => {
    windDown = setTimeout(() => native.letPause().catch(reportCrash), WIND_DOWN_MS);
  };
}

/** A trip keeps the process alive when the app is swiped away, but expo-speech shuts its engine down for good. */
export async function restartIfVoiceless(): Promise<void> {
  if (await backgroundTrip?.hasOutlivedActivity()) await reloadAppAsync('The speech engine was shut down.');
}
