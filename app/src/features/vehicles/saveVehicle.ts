import type { VehicleFields } from '@bjnav/core/api';
import type { AppThunk } from '@/app/store';
import { selectUser } from '@/features/account/accountSlice';
import { selectVehicle, vehicleChosen, vehicleSaved } from './vehiclesSlice';

/** A new vehicle belongs to whoever is signed in, and becomes the one that trips are planned for. */
export const saveVehicle =
  (id: string, fields: VehicleFields): AppThunk =>
  (dispatch, getState) => {
    const held = selectVehicle(getState(), id);
    const origin = held ?? { id, ownerId: selectUser(getState())?.uid ?? null, createdAt: new Date().toISOString() };
    dispatch(vehicleSaved({ ...origin, ...fields }));
    if (!held) dispatch(vehicleChosen(id));
  };
