import { instantSchema, latLngSchema, type PlaceResult } from '@bjnav/core/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const MAX_RECENTS = 20;

const recentPlaceSchema = latLngSchema.extend({
  placeId: z.string(),
  name: z.string(),
  address: z.string(),
  usedAt: instantSchema,
});
export type RecentPlace = z.infer<typeof recentPlaceSchema>;

/** The latest place comes first. */
export const recentsStateSchema = z.object({ places: z.array(recentPlaceSchema) });
export type RecentsState = z.infer<typeof recentsStateSchema>;

const initialState: RecentsState = { places: [] };

const slice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    destinationUsed: {
      prepare: ({ id, name, address, lat, lng }: PlaceResult) => ({
        payload: { placeId: id, name, address, lat, lng, usedAt: new Date().toISOString() },
      }),
      reducer(state, { payload }: PayloadAction<RecentPlace>) {
        const others = state.places.filter(({ placeId }) => placeId !== payload.placeId);
        state.places = [payload, ...others].slice(0, MAX_RECENTS);
      },
    },
    recentsCleared: () => initialState,
  },
  selectors: { selectRecents: (state) => state.places },
});

export const recentsReducer = slice.reducer;
export const { destinationUsed, recentsCleared } = slice.actions;
export const { selectRecents } = slice.selectors;
