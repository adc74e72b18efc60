import type { AppThunk, RootState } from '@/app/store';
import { applicationUpdated, reminderSwitchesDropped, selectApplications } from '@/features/permits/permitsSlice';
import { inTurn } from '@/lib/inTurn';
import { permitsApi } from '@/services/api/permits';

export const selectUnsentReminderId = (state: RootState): string | undefined =>
  selectApplications(state).find(({ id }) => id in state.permits.reminders)?.id;

const sendAll: AppThunk<Promise<void>> = async (dispatch, getState) => {
  for (let id; (id = selectUnsentReminderId(getState()));) {
    const sent = { enabled: getState().permits.reminders[id], leadDays: getState().settings.leadDays };
    dispatch(applicationUpdated(await permitsApi.saveReminder(id, sent)));
    const { permits, settings } = getState();
    if (permits.reminders[id] === sent.enabled && settings.leadDays === sent.leadDays)
      dispatch(reminderSwitchesDropped([id]));
  }
};
const sendInTurn = inTurn(sendAll);

/** A switch works at once on the device. The server gets it when it can, for the user's other devices and next sign-in. */
export const sendReminders = (): AppThunk<Promise<void>> => sendInTurn;
