import type { Route } from '@bjnav/core/api';
import type { GuidanceView } from '@bjnav/core/guidance';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface NavSession {
  routeId: string | null;
  /** idle → active ⇄ rerouting, and either of those → ended → active. */
  state: 'idle' | 'active' | 'rerouting' | 'ended';
  traveledM: number;
  remainingM: number;
  nextManeuverIndex: number;
  startedAt: string | null;
}

export interface Replanning {
  /** `ban` leaves the old route in use meanwhile. `driver` is a tap on "plan from here" or on the other road. */
  reason: 'offRoute' | 'ban' | 'driver';
  failed: boolean;
}

export interface ActiveTrip {
  route: Route;
  view: GuidanceView;
  startedAtMs: number;
  replanning: Replanning | null;
  /** How many times faster than life a simulated drive runs. Null on a real trip. */
  pace: number | null;
  /** The system refused to keep location running behind other apps. */
  foregroundOnly: boolean;
  /** Location has been switched off or refused since the trip began. */
  paused: boolean;
}

export interface Arrival {
  label: string;
  distanceM: number;
  durationS: number;
  simulated: boolean;
}

export interface TripState {
  session: NavSession;
  active: ActiveTrip | null;
  arrival: Arrival | null;
}

const initialState: TripState = {
  session: { routeId: null, state: 'idle', traveledM: 0, remainingM: 0, nextManeuverIndex: 0, startedAt: null },
  active: null,
  arrival: null,
};

/** Whether the route on screen is no longer the one to follow. */
export const isRerouting = (replanning: Replanning | null): boolean =>
  replanning?.reason === 'offRoute' || (replanning?.reason === 'driver' && !replanning.failed);

export const canReplan = ({ pace, view, replanning, paused }: ActiveTrip): boolean =>
  pace === null && !paused && view.signal === 'good' && !isRerouting(replanning);

const sessionOf = ({ route, view, startedAtMs, replanning }: ActiveTrip): NavSession => ({
  routeId: route.id,
  state: isRerouting(replanning) ? 'rerouting' : 'active',
  traveledM: view.traveledM,
  remainingM: view.remainingM,
  nextManeuverIndex: view.next.index,
  startedAt: new Date(startedAtMs).toISOString(),
});

const slice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    tripChanged: (_state, { payload }: PayloadAction<ActiveTrip>): TripState => ({
      session: sessionOf(payload),
      active: payload,
      arrival: null,
    }),
    tripEnded: ({ session }, { payload }: PayloadAction<Arrival | null>): TripState => ({
      session: { ...session, state: 'ended' },
      active: null,
      arrival: payload,
    }),
    arrivalSeen(state) {
      state.arrival = null;
    },
  },
  selectors: {
    selectActiveTrip: (state) => state.active,
    selectArrival: (state) => state.arrival,
  },
});

export const tripReducer = slice.reducer;
export const { tripChanged, tripEnded, arrivalSeen } = slice.actions;
export const { selectActiveTrip, selectArrival } = slice.selectors;
