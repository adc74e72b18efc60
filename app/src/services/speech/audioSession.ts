import { backgroundTrip } from '../backgroundTrip';

/** Quietens music on Android. A browser looks after its own audio. */
export const takeAudio = async (): Promise<void> => backgroundTrip?.takeAudio();

export const releaseAudio = async (): Promise<void> => backgroundTrip?.releaseAudio();
