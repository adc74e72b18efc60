import type { AppThunk } from '@/app/store';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { notifier } from '@/services/notifications/notifier';

export const readPermission = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(settingsChanged({ notifPermission: await notifier.permission() }));
};

/** Shows the system's question, unless it has been answered. */
export const askPermission = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().settings.notifPermission !== 'undetermined') return;
  dispatch(settingsChanged({ notifPermission: await notifier.requestPermission() }));
};
