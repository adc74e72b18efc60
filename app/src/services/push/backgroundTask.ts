import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { flushStore, store, storeReady } from '@/app/store';
import { heedRefusal } from '@/features/account/sessionThunks';
import { selectAwaitsResult } from '@/features/permits/permitsSlice';
import { checkForResults, push } from './pushService';
import { RESULTS_TASK } from './wakeUps';

defineTask(RESULTS_TASK, async () => {
  await storeReady;
  try {
    if (selectAwaitsResult(store.getState())) await checkForResults();
    return BackgroundTaskResult.Success;
  } catch (error) {
    await store.dispatch(heedRefusal(error));
    return BackgroundTaskResult.Failed;
  } finally {
    await flushStore();
    if (!selectAwaitsResult(store.getState())) await push.unregister();
  }
});
