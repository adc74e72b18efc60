// Import this first in a test of a trip. It stands in for the phone's location, its live activity and the server.
import type { Route } from '@bjnav/core/api';
import type { Fix } from '@bjnav/core/guidance';
import { DEPART_MS } from '@bjnav/core/testing';
import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { http } from '@/services/api/transport';
import { location } from '@/services/location';
import { trips } from '@/services/trip';
import { appState } from './appState';
import { locationDevice } from './locationDevice';
import './render';
import { speechEngine } from './speechEngine';

jest.mock('expo-location', () => jest.requireActual('./locationDevice').expoLocation);
jest.mock('expo-task-manager', () => jest.requireActual('./locationDevice').expoTaskManager);
jest.mock('@/services/liveActivity', () => ({
  liveActivity: { start: jest.fn(async () => {}), update: jest.fn(async () => {}), end: jest.fn(async () => {}) },
}));

/** Answers `GET /route`. Null is no network. */
export const planner = jest.fn<Route | null | Promise<Route>, [query: Record<string, string>]>();

http.defaults.adapter = async (config) => {
  const [path, query] = (config.url ?? '').split('?');
  const route = path.endsWith('/route') && (await planner(Object.fromEntries(new URLSearchParams(query))));
  if (!route) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const data = { routes: [route], clearFrom: null, stationOption: null, permitAdvice: null };
  return { data, status: 200, statusText: 'OK', headers: {}, config };
};

export const pass = (ms: number): Promise<void> => act(() => jest.advanceTimersByTimeAsync(ms));

export const heard = (): string[] => speechEngine.spoken.map(({ text }) => text);

/** Behind other apps no timer runs, as on Android. */
export async function driveThrough(fixes: readonly Fix[]): Promise<void> {
  const inFront = appState.currentState === 'active';
  await act(async () => {
    for (const fix of fixes) {
      if (inFront) jest.advanceTimersByTime(Math.max(0, fix.atMs - Date.now()));
      else jest.setSystemTime(fix.atMs);
      speechEngine.finish();
      await locationDevice.emit(fix, inFront);
      await jest.advanceTimersByTimeAsync(0);
    }
  });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: DEPART_MS });
  jest.clearAllMocks();
  planner.mockReset();
  locationDevice.reset();
  await location.refresh();
});

afterEach(async () => {
  await act(async () => trips.end());
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});
