import { type Vehicle, vehicleSchema } from '@bjnav/core/api';
import { permitTypeSchema } from '@bjnav/core/rules';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store';

const recordedPermitSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  type: permitTypeSchema,
  from: z.iso.date(),
  to: z.iso.date(),
});

/** A permit that the driver says they hold. */
export type RecordedPermit = z.infer<typeof recordedPermitSchema>;

export const vehiclesStateSchema = z.object({
  items: z.array(vehicleSchema),
  chosenId: z.string().nullable(),
  recordedPermits: z.array(recordedPermitSchema),
});
type VehiclesState = z.infer<typeof vehiclesStateSchema>;

const initialState: VehiclesState = { items: [], chosenId: null, recordedPermits: [] };

function dropPermits(state: VehiclesState, vehicleId: string): void {
  state.recordedPermits = state.recordedPermits.filter((permit) => permit.vehicleId !== vehicleId);
}

function movePermits(state: VehiclesState, fromId: string, toId: string): void {
  for (const permit of state.recordedPermits) if (permit.vehicleId === fromId) permit.vehicleId = toId;
}

/**
 * What a vehicle's recorded permits wait under while its owner is signed out. The checksum is too short to give the
 * plate away, and keeps them from a vehicle whose plate another device has changed meanwhile.
 */
const absentId = ({ id, plate }: Vehicle): string =>
  `${id} ${[...plate].reduce((sum, character) => (sum * 257 + character.charCodeAt(0)) % 65_521, 0)}`;

const slice = createSlice({
  name: 'vehicles',
  initialState,
  reducers: {
    vehicleSaved(state, { payload: vehicle }: PayloadAction<Vehicle>) {
      const held = state.items.find(({ id }) => id === vehicle.id);
      // A permit is issued to a plate, and would wrongly clear trips under another.
      if (held?.plate !== vehicle.plate) dropPermits(state, vehicle.id);
      if (held) Object.assign(held, vehicle);
      else state.items.push(vehicle);
      movePermits(state, absentId(vehicle), vehicle.id);
    },
    /** The same car under another id, as when the account already has its plate. */
    vehicleReplaced(state, { payload: { id, vehicle } }: PayloadAction<{ id: string; vehicle: Vehicle }>) {
      const items = state.items.map((item) => (item.id === id || item.id === vehicle.id ? vehicle : item));
      state.items = [...new Set(items)];
      if (state.chosenId === id) state.chosenId = vehicle.id;
      for (const earlierId of [id, absentId(vehicle)]) movePermits(state, earlierId, vehicle.id);
    },
    /** It goes with its account. Its recorded permits are on no server, so they stay for its return. */
    vehicleLeft(state, { payload: vehicle }: PayloadAction<Vehicle>) {
      state.items = state.items.filter(({ id }) => id !== vehicle.id);
      movePermits(state, vehicle.id, absentId(vehicle));
    },
    vehicleRemoved(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.id !== id);
      if (state.chosenId === id) state.chosenId = null;
      dropPermits(state, id);
    },
    vehicleChosen(state, { payload: id }: PayloadAction<string>) {
      state.chosenId = id;
    },
    permitRecorded(state, { payload }: PayloadAction<RecordedPermit>) {
      state.recordedPermits.push(payload);
    },
    recordedPermitRemoved(state, { payload: id }: PayloadAction<string>) {
      state.recordedPermits = state.recordedPermits.filter((permit) => permit.id !== id);
    },
  },
});

export const vehiclesReducer = slice.reducer;
export const {
  vehicleSaved,
  vehicleReplaced,
  vehicleLeft,
  vehicleRemoved,
  vehicleChosen,
  permitRecorded,
  recordedPermitRemoved,
} = slice.actions;

export const selectVehicles = (state: RootState): Vehicle[] => state.vehicles.items;

export const selectVehicle = (state: RootState, id: string | null | undefined): Vehicle | null =>
  state.vehicles.items.find((item) => item.id === id) ?? null;

/** The last one used, or else the first. */
export const selectChosenVehicle = (state: RootState): Vehicle | null =>
  selectVehicle(state, state.vehicles.chosenId) ?? state.vehicles.items.at(0) ?? null;

export const selectRecordedPermits = (state: RootState): RecordedPermit[] => state.vehicles.recordedPermits;
