import { languageSchema } from '@bjnav/core/rules';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store';

export const LEAD_DAYS = [1, 2, 3] as const;

export const settingsStateSchema = z.object({
  /** Null is the default Chinese voice. */
  voiceId: z.string().nullable(),
  voiceOff: z.boolean(),
  notifPermission: z.enum(['granted', 'denied', 'undetermined']),
  layers: z.object({ restriction: z.boolean(), camera: z.boolean(), notice: z.boolean() }),
  leadDays: z.literal(LEAD_DAYS),
  /** Null follows the device. */
  language: languageSchema.nullable(),
  statementSeen: z.boolean(),
});
export type Settings = z.infer<typeof settingsStateSchema>;

const initialState: Settings = {
  voiceId: null,
  voiceOff: false,
  notifPermission: 'undetermined',
  layers: { restriction: true, camera: true, notice: true },
  leadDays: 1,
  language: null,
  statementSeen: false,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const settingsReducer = slice.reducer;
export const { settingsChanged } = slice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;
