import type { Vehicle } from '@bjnav/core/api';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { selectVehicles } from '@/features/vehicles/vehiclesSlice';

export interface VehicleChange {
  kind: 'save' | 'remove';
  vehicle: Vehicle;
}

const FIELDS = ['id', 'plate', 'plateType', 'energy', 'nonlocal', 'truck'] as const;

export const selectAccountVehicles = createSelector([selectVehicles], (vehicles) =>
  vehicles.filter(({ ownerId }) => ownerId !== null),
);

export const selectDeviceOnlyVehicles = createSelector([selectVehicles], (vehicles) =>
  vehicles.filter(({ ownerId }) => ownerId === null),
);

/** The next thing that the server has not been told. It is read from the state, so an edit made offline is never lost. */
export function selectVehicleChange(state: RootState): VehicleChange | null {
  const here = selectAccountVehicles(state);
  const there = state.account.serverVehicles;
  const removed = there.find(({ id }) => !here.some((vehicle) => vehicle.id === id));
  if (removed) return { kind: 'remove', vehicle: removed };

  const changed = here.filter((vehicle) => !there.some((held) => FIELDS.every((key) => held[key] === vehicle[key])));
  // The server holds a plate once, so a vehicle that takes over another's plate waits for that one to give it up.
  const vehicle =
    changed.find(({ id, plate }) => !there.some((held) => held.plate === plate && held.id !== id)) ?? changed.at(0);
  return vehicle ? { kind: 'save', vehicle } : null;
}
