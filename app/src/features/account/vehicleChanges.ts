import type { Vehicle } from '@bjnav/core/api';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { selectVehicles } from '@/features/vehicles/vehiclesSlice';
import { selectUser } from './accountSlice';

type VehicleChange = { kind: 'save'; vehicle: Vehicle } | { kind: 'remove'; id: string };

const FIELDS = ['id', 'plate', 'plateType', 'energy', 'nonlocal', 'truck'] as const;

export const selectAccountVehicles = createSelector([selectVehicles, selectUser], (vehicles, user) =>
  vehicles.filter(({ ownerId }) => ownerId === user?.uid),
);

export const selectDeviceOnlyVehicles = createSelector([selectVehicles, selectUser], (vehicles, user) =>
  vehicles.filter(({ ownerId }) => ownerId !== user?.uid),
);

export const selectUnsentVehicles = createSelector(
  [selectAccountVehicles, (state: RootState) => state.account.serverVehicles],
  (here, there) => here.filter((vehicle) => !there.some((held) => FIELDS.every((key) => held[key] === vehicle[key]))),
);

/** The next thing that the server has not been told. It is read from the state, so an edit made offline is never lost. */
export function selectVehicleChange(state: RootState): VehicleChange | null {
  const { serverVehicles: there, removedVehicleIds } = state.account;
  if (removedVehicleIds.length > 0) return { kind: 'remove', id: removedVehicleIds[0] };

  const changed = selectUnsentVehicles(state);
  // The server holds a plate once, so a vehicle that takes over another's plate waits for that one to give it up.
  const vehicle =
    changed.find(({ id, plate }) => !there.some((held) => held.plate === plate && held.id !== id)) ?? changed.at(0);
  return vehicle ? { kind: 'save', vehicle } : null;
}
