import { traitsOf } from '@bjnav/core/api';
import type { HeldPermit, VehicleTraits } from '@bjnav/core/rules';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { selectOfficialPermits } from '@/features/permits/permitsSlice';
import { type RecordedPermit, selectRecordedPermits, selectVehicle } from './vehiclesSlice';

type VehicleId = string | null | undefined;

const selectOfficial = (state: RootState, id: VehicleId): HeldPermit[] => selectOfficialPermits(state, id ?? '');

// Whatever the type: the driver may have recorded the wrong one, and the official record decides.
export const replaces = (official: HeldPermit, recorded: Pick<RecordedPermit, 'from' | 'to'>): boolean =>
  !official.simulated && official.from <= recorded.to && recorded.from <= official.to;

/** A vehicle's recorded permits that no official record has replaced. */
export const selectStandingPermits = createSelector(
  [selectVehicle, selectRecordedPermits, selectOfficial],
  (vehicle, recorded, official): RecordedPermit[] =>
    recorded.filter((permit) => permit.vehicleId === vehicle?.id && !official.some((other) => replaces(other, permit))),
);

export const selectTraits = createSelector(
  [selectVehicle, selectStandingPermits, selectOfficial],
  (vehicle, recorded, official): VehicleTraits | null =>
    vehicle && traitsOf(vehicle, [...recorded.map(({ type, from, to }) => ({ type, from, to })), ...official]),
);
