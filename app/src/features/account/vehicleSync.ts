import type { Vehicle } from '@bjnav/core/api';
import { shallowEqual } from 'react-redux';
import type { AppThunk } from '@/app/store';
import {
  selectVehicle,
  selectVehicles,
  vehicleRemoved,
  vehicleReplaced,
  vehicleSaved,
} from '@/features/vehicles/vehiclesSlice';
import { toFailure } from '@/lib/failure';
import { inTurn } from '@/lib/inTurn';
import { vehiclesApi } from '@/services/api/vehicles';
import { selectUser, serverVehicleDropped, serverVehicleSeen } from './accountSlice';
import { selectAccountVehicles, selectDeviceOnlyVehicles, selectVehicleChange } from './vehicleChanges';

const save =
  (sent: Vehicle): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    try {
      const { vehicle: saved } = await vehiclesApi.save(sent);
      dispatch(serverVehicleDropped(sent.id));
      dispatch(serverVehicleSeen(saved));
      const current = selectVehicle(getState(), sent.id);
      const twin = selectVehicle(getState(), saved.id) ?? saved;
      if (current && saved.id !== sent.id && twin.plate === saved.plate) {
        dispatch(vehicleReplaced({ id: sent.id, vehicle: { ...current, id: saved.id } }));
      }
    } catch (error) {
      const { kind, code } = toFailure(error);
      // With no code, the refusal is a proxy's or a Wi-Fi portal's, and passes.
      if (kind !== 'rejected' || !code) throw error;
      // The account is full. The vehicle stays on the device, and does not hold up the others.
      dispatch(changeOwner([sent.id], null));
    }
  };

const remove =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await vehiclesApi.remove(id);
    dispatch(serverVehicleDropped(id));
  };

const adopt =
  (listed: Vehicle[]): AppThunk<void> =>
  (dispatch, getState) => {
    // A vehicle that the user chose to keep on the device stands in for the account's copy of its plate.
    const kept = selectDeviceOnlyVehicles(getState());
    const vehicles = listed.filter(({ plate }) => !kept.some((vehicle) => vehicle.plate === plate));
    for (const { id } of selectAccountVehicles(getState())) {
      if (vehicles.some((vehicle) => vehicle.id === id)) continue;
      dispatch(vehicleRemoved(id));
      dispatch(serverVehicleDropped(id));
    }
    for (const vehicle of vehicles) {
      if (shallowEqual(vehicle, selectVehicle(getState(), vehicle.id))) continue;
      dispatch(serverVehicleSeen(vehicle));
      dispatch(vehicleSaved(vehicle));
    }
  };

const changeOwner =
  (ids: string[], ownerId: string | null): AppThunk<void> =>
  (dispatch, getState) => {
    for (const vehicle of selectVehicles(getState())) {
      if (ids.includes(vehicle.id)) dispatch(vehicleSaved({ ...vehicle, ownerId }));
    }
  };

const exchange: AppThunk<Promise<void>> = async (dispatch, getState) => {
  for (;;) {
    const change = selectVehicleChange(getState());
    if (change) {
      await dispatch(change.kind === 'save' ? save(change.vehicle) : remove(change.id));
      continue;
    }
    const { vehicles } = await vehiclesApi.list();
    if (!selectVehicleChange(getState())) return dispatch(adopt(vehicles));
  }
};
const exchangeInTurn = inTurn(exchange);

/** Sends the device's changes, then takes those made on other devices. */
export const syncVehicles = (): AppThunk<Promise<void>> => exchangeInTurn;

/** Makes the vehicles the account's. The next sync uploads them. */
export const giveToAccount =
  (ids: string[]): AppThunk<void> =>
  (dispatch, getState) =>
    dispatch(changeOwner(ids, selectUser(getState())?.uid ?? null));
