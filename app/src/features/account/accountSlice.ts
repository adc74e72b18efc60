import { type User, userSchema, type Vehicle, vehicleSchema } from '@bjnav/core/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store';
import { vehicleRemoved } from '@/features/vehicles/vehiclesSlice';

export const accountStateSchema = z.object({
  user: userSchema.nullable(),
  /** The server no longer accepts the token. The user's data stays, so that signing in again loses nothing. */
  expired: z.boolean(),
  /** The account's vehicles as last seen on the server. Where the device's differ, the change has yet to be sent. */
  serverVehicles: z.array(vehicleSchema),
  /** Deletions yet to be sent. A vehicle that is merely missing, as from damaged storage, is fetched again instead. */
  removedVehicleIds: z.array(z.string()),
  /** Unsent comments, by point id. */
  commentDrafts: z.record(z.string(), z.string()),
});
type AccountState = z.infer<typeof accountStateSchema>;

const initialState: AccountState = {
  user: null,
  expired: false,
  serverVehicles: [],
  removedVehicleIds: [],
  commentDrafts: {},
};

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userReceived(state, { payload }: PayloadAction<User>) {
      state.user = payload;
      state.expired = false;
    },
    sessionExpired(state) {
      state.expired = state.user !== null;
    },
    serverVehicleSeen(state, { payload }: PayloadAction<Vehicle>) {
      state.serverVehicles = [...state.serverVehicles.filter(({ id }) => id !== payload.id), payload];
    },
    serverVehicleDropped(state, { payload }: PayloadAction<string>) {
      state.serverVehicles = state.serverVehicles.filter(({ id }) => id !== payload);
      state.removedVehicleIds = state.removedVehicleIds.filter((id) => id !== payload);
    },
    commentDrafted(state, { payload: { pointId, text } }: PayloadAction<{ pointId: string; text: string }>) {
      if (text) state.commentDrafts[pointId] = text;
      else delete state.commentDrafts[pointId];
    },
    signedOut: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(vehicleRemoved, (state, { payload }) => {
      if (state.user) state.removedVehicleIds.push(payload);
    }),
});

export const accountReducer = slice.reducer;
export const { userReceived, sessionExpired, serverVehicleSeen, serverVehicleDropped, commentDrafted, signedOut } =
  slice.actions;

/** Whose data is on the device, even when their session has expired. */
export const selectUser = (state: RootState): User | null => state.account.user;

export const selectSignedIn = ({ account }: RootState): boolean => account.user !== null && !account.expired;
