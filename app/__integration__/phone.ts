import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { flushStore, store } from '@/app/store';
import { signIn } from '@/features/account/sessionThunks';
import { navigationRef } from '@/navigation/navigationRef';
import { http } from '@/services/api/transport';
import { appState } from '@/testing/appState';
import { allowLinkIn, createFakeApi } from '@/testing/fakeApi';
import { notificationCentre } from '@/testing/notificationCentre';
import { renderApp } from '@/testing/render';
import { PASSWORD } from './client';
import '@/services/push/backgroundTask';

// The whole app on mocked native modules, talking to the in-memory fake. Import this file before any of the app's.

jest.mock('expo-notifications', () => jest.requireActual('@/testing/notificationCentre').expoNotifications);
jest.mock('expo-location', () => jest.requireActual('@/testing/locationDevice').expoLocation);
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return { tasks, defineTask: tasks.set.bind(tasks) };
});
jest.mock('expo-background-task', () => {
  const registered = new Set();
  return {
    registered,
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name: string) => registered.add(name),
    unregisterTaskAsync: async (name: string) => registered.delete(name),
  };
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});
jest.mock('@/features/mapView/SceneView', () => ({ SceneView: () => null }));

export const { keychain } = jest.requireMock('expo-secure-store');
export const { openAuthSessionAsync } = jest.requireMock('expo-web-browser');
export const { registered: backgroundTasks } = jest.requireMock('expo-background-task');

export const world = {
  api: createFakeApi(),
  /** Calls that never reach the server, by method and path. */
  unreachable: null as RegExp | null,
  /** Calls that the server carries out, and whose answer is lost. */
  unanswered: null as RegExp | null,
};

async function toFakeApi(config: InternalAxiosRequestConfig) {
  const [method, url] = [config.method!.toUpperCase(), http.getUri({ ...config, baseURL: '' })];
  if (world.unreachable?.test(`${method} ${url}`)) throw new AxiosError('Network Error');
  const token = String(config.headers.Authorization).replace('Bearer ', '');
  const { status, body } = await world.api.call(method, url, { token, body: config.data && JSON.parse(config.data) });
  if (world.unanswered?.test(`${method} ${url}`)) throw new AxiosError('Timeout', 'ETIMEDOUT');
  const response = { status, statusText: '', data: body, headers: {}, config };
  if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
  return response;
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T10:00:00+08:00') });
  Object.assign(world, { api: createFakeApi(), unreachable: null, unanswered: null });
  http.defaults.adapter = toFakeApi;
  notificationCentre.reset();
  keychain.clear();
  openAuthSessionAsync.mockImplementation(async (address: string) => {
    const page = await world.api.call('GET', address.replace(/^https:\/\/[^/]+/, ''));
    return { type: 'success', url: allowLinkIn(page.body) };
  });
});

// The store batches its updates on a timer, and would wait for ever on one that the next test's clock dropped.
afterEach(async () => {
  await settle();
  jest.useRealTimers();
});

/** Lets all that is under way finish, and time pass. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function happen(event: () => unknown) {
  await act(async () => void event());
  await settle();
}

export async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

export async function type(testID: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await settle();
}

export const open = (name: string, params?: object) => happen(() => navigationRef.navigate(name, params));

export const currentScreen = () => navigationRef.getCurrentRoute()!.name;

export async function launch() {
  await renderApp();
  await settle();
}

export async function launchSignedIn() {
  await store.dispatch(signIn({ email: 'owner@example.com', password: PASSWORD }));
  await launch();
}

export async function leaveAndReturn() {
  await happen(() => appState.moveTo('background'));
  await happen(() => appState.moveTo('active'));
}

export async function fillInSignIn(email = 'owner@example.com') {
  await type('email', email);
  await type('password', PASSWORD);
  await press('sign-in-submit');
}

export async function runBackgroundTasks() {
  for (const name of [...backgroundTasks]) await jest.requireMock('expo-task-manager').tasks.get(name)();
}

export async function allThatIsStored() {
  await act(flushStore);
  return JSON.stringify([await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), store.getState()]);
}
