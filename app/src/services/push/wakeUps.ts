import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';

export const RESULTS_TASK = 'permit-results';

// The shortest that either system allows. Both run it later than this, when it suits them.
const INTERVAL_MINUTES = 15;

export const startWakeUps = (): Promise<void> => registerTaskAsync(RESULTS_TASK, { minimumInterval: INTERVAL_MINUTES });

export const stopWakeUps = (): Promise<void> => unregisterTaskAsync(RESULTS_TASK);
