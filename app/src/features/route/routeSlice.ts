import type { RouteEnd } from '@bjnav/core/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type EndField = 'start' | 'end';

/** `here` is wherever the driver is when the trip is planned. */
export type TripEnd = RouteEnd | 'here';

export interface RouteState {
  start: TripEnd | null;
  end: TripEnd | null;
  /** The real destination, while `end` is the subway station from which to reach it. */
  bySubwayTo: TripEnd | null;
  /** Null is now. */
  departMs: number | null;
}

const initialState: RouteState = { start: 'here', end: null, bySubwayTo: null, departMs: null };

const slice = createSlice({
  name: 'route',
  initialState,
  reducers: {
    planBegun: () => initialState,
    endChosen(state, { payload: { field, end } }: PayloadAction<{ field: EndField; end: TripEnd }>) {
      state[field] = end;
      if (field === 'end') state.bySubwayTo = null;
    },
    stationChosen: (state, { payload }: PayloadAction<RouteEnd>) => ({
      ...state,
      end: payload,
      bySubwayTo: state.bySubwayTo ?? state.end,
    }),
    endsSwapped: (state) => ({ ...state, start: state.end, end: state.start, bySubwayTo: null }),
    departureChosen(state, { payload }: PayloadAction<number | null>) {
      state.departMs = payload;
    },
  },
  selectors: { selectTripDraft: (state) => state },
});

export const routeReducer = slice.reducer;
export const { planBegun, endChosen, stationChosen, endsSwapped, departureChosen } = slice.actions;
export const { selectTripDraft } = slice.selectors;
