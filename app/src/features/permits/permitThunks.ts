import type { ApplicationInput, PermitApplication, PermitOffer, StandInDecision } from '@bjnav/core/api';
import type { AppThunk } from '@/app/store';
import { selectAccountVehicles } from '@/features/account/vehicleChanges';
import { giveToAccount, syncVehicles } from '@/features/account/vehicleSync';
import { selectVehicle } from '@/features/vehicles/vehiclesSlice';
import { standInApi } from '@/services/api/official';
import { permitsApi } from '@/services/api/permits';
import { refreshLink } from './linkThunks';
import { applicationRemoved, applicationsReceived, applicationSubmitted, applicationUpdated } from './permitsSlice';

export const refreshApplications = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const held = getState().permits.applications;
  const listed = await permitsApi.list();
  // A list that was asked for before a submission or a deletion would undo it.
  if (getState().permits.applications !== held) return dispatch(refreshApplications());
  // Most polls bring nothing new, and an equal list would still redraw and reschedule all that is made from it.
  if (JSON.stringify(listed) !== JSON.stringify(held)) dispatch(applicationsReceived(listed));
};

export const refreshPermits = (): AppThunk<Promise<unknown>> => (dispatch) =>
  Promise.all([dispatch(refreshLink()), dispatch(refreshApplications())]);

export const readOffer = (): AppThunk<Promise<PermitOffer>> => permitsApi.offer;

/** Uploads the vehicle first, if it is only on the device. */
export const submitApplication =
  (input: ApplicationInput): AppThunk<Promise<PermitApplication>> =>
  async (dispatch, getState) => {
    const plate = selectVehicle(getState(), input.vehicleId)?.plate;
    dispatch(giveToAccount([input.vehicleId]));
    await dispatch(syncVehicles());
    const uploaded = selectAccountVehicles(getState()).find((vehicle) => vehicle.plate === plate);
    const application = await permitsApi.submit({ ...input, vehicleId: uploaded?.id ?? input.vehicleId });
    return dispatch(applicationSubmitted(application)).payload;
  };

export const syncApplication =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(applicationUpdated(await permitsApi.sync(id)));
  };

export const deleteApplication =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await permitsApi.remove(id);
    dispatch(applicationRemoved(id));
  };

export const decideAsStandIn =
  (id: string, decision: StandInDecision['decision']): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await standInApi.decide(id, { decision });
    await dispatch(refreshApplications());
  };
