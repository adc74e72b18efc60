import {
  isPending,
  type OfficialLink,
  officialLinkSchema,
  type PermitApplication,
  permitApplicationSchema,
  permitsHeld,
} from '@bjnav/core/api';
import type { HeldPermit } from '@bjnav/core/rules';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store';
import { selectSignedIn, signedOut } from '@/features/account/accountSlice';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { selectVehicle } from '@/features/vehicles/vehiclesSlice';

export const permitsStateSchema = z.object({
  /** Null until the server has been asked. They are stored so that verdicts and reminders work offline. */
  applications: z.array(permitApplicationSchema).nullable(),
  link: officialLinkSchema.nullable(),
  resultsOn: z.boolean(),
  /** Results that this device has announced, kept until the server knows it. */
  announced: z.array(z.string()),
  /** Reminder switches, by the id of a recorded permit, or of an application until the server has the choice. */
  reminders: z.record(z.string(), z.boolean()),
});
type PermitsState = z.infer<typeof permitsStateSchema>;

const initialState: PermitsState = { applications: null, link: null, resultsOn: true, announced: [], reminders: {} };

const slice = createSlice({
  name: 'permits',
  initialState,
  reducers: {
    applicationsReceived(state, { payload }: PayloadAction<PermitApplication[]>) {
      state.applications = payload;
      if (!payload.some(({ unannounced }) => unannounced)) state.announced = [];
    },
    applicationSubmitted(state, { payload }: PayloadAction<PermitApplication>) {
      state.applications = [payload, ...(state.applications ?? []).filter(({ id }) => id !== payload.id)];
    },
    applicationUpdated(state, { payload }: PayloadAction<PermitApplication>) {
      state.applications = state.applications?.map((held) => (held.id === payload.id ? payload : held)) ?? null;
    },
    applicationRemoved(state, { payload }: PayloadAction<string>) {
      state.applications = state.applications?.filter(({ id }) => id !== payload) ?? null;
    },
    linkReceived(state, { payload }: PayloadAction<OfficialLink>) {
      state.link = payload;
    },
    linkRefused(state, { payload }: PayloadAction<'unlinked' | 'expired'>) {
      if (state.link) state.link.state = payload;
    },
    resultsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.resultsOn = payload;
    },
    resultAnnounced(state, { payload }: PayloadAction<string>) {
      state.announced.push(payload);
    },
    reminderSwitched(state, { payload: { id, enabled } }: PayloadAction<{ id: string; enabled: boolean }>) {
      state.reminders[id] = enabled;
    },
    reminderSwitchesDropped(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) delete state.reminders[id];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, ({ resultsOn, reminders }) => ({ ...initialState, resultsOn, reminders }))
      .addCase(settingsChanged, (state, { payload }) => {
        if (!payload.leadDays) return;
        // The server holds each reminder's date, so it must hear of a new lead time.
        for (const { id, reminder } of state.applications ?? []) if (reminder.enabled) state.reminders[id] ??= true;
      }),
});

export const permitsReducer = slice.reducer;
export const {
  applicationsReceived,
  applicationSubmitted,
  applicationUpdated,
  applicationRemoved,
  linkReceived,
  linkRefused,
  resultsSwitched,
  resultAnnounced,
  reminderSwitched,
  reminderSwitchesDropped,
} = slice.actions;

const NONE: PermitApplication[] = [];

export const selectApplications = (state: RootState): PermitApplication[] => state.permits.applications ?? NONE;

export const selectLink = (state: RootState): OfficialLink | null => state.permits.link;

export const selectLinked = (state: RootState): boolean => selectLink(state)?.state === 'linked';

export const selectAwaitsResult = (state: RootState): boolean =>
  selectSignedIn(state) &&
  selectApplications(state).some(({ status, unannounced }) => isPending(status) || unannounced);

/** A permit belongs to a plate, so a vehicle whose plate was edited has none. */
export const selectOfficialPermits = createSelector(
  [selectApplications, (state: RootState, vehicleId: string) => selectVehicle(state, vehicleId)?.plate],
  (applications, plate): HeldPermit[] => (plate ? permitsHeld(applications, plate) : []),
);
