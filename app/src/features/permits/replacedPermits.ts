import { permitsHeld } from '@bjnav/core/api';
import type { AppThunk } from '@/app/store';
import { replaces } from '@/features/vehicles/traits';
import { recordedPermitRemoved, selectRecordedPermits, selectVehicle } from '@/features/vehicles/vehiclesSlice';
import { reminderSwitched, selectApplications } from './permitsSlice';

/**
 * Removes the recorded permits that official ones have replaced, and hands on their reminders. If one were only
 * hidden, it would clear trips again once the authority revoked or shortened the official one.
 */
export const dropReplacedPermits = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  for (const recorded of selectRecordedPermits(state)) {
    const plate = selectVehicle(state, recorded.vehicleId)?.plate ?? '';
    const successor = selectApplications(state).find((application) =>
      permitsHeld([application], plate).some((official) => replaces(official, recorded)),
    );
    if (!successor) continue;
    if (state.permits.reminders[recorded.id]) dispatch(reminderSwitched({ id: successor.id, enabled: true }));
    dispatch(recordedPermitRemoved(recorded.id));
  }
};
