import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { rulesReceived } from '@/features/reference/referenceSlice';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { vehicleSaved } from '@/features/vehicles/vehiclesSlice';
import { CHUNK_LENGTH } from '@/services/storage/chunkedStorage';
import { readStored } from '@/services/storage/storedSlice';
import { HEBEI_CAR as car } from '@/testing/vehicles';
import rules from '../../../../rules/beijing.json';
import { localDataCleared } from '../actions';
import { createStore } from '../createStore';

const largeRules = { json: { ...rules, padding: '🚗京'.repeat(CHUNK_LENGTH) }, atMs: 1 };

/** Starts the app, acts, and gives the state once all is written. */
async function run(...actions) {
  const { store, storeReady, flushStore } = createStore();
  await storeReady;
  actions.forEach(store.dispatch);
  await flushStore();
  return store.getState();
}

const rows = async () => Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const chunkKeys = async () => Object.keys(await rows()).filter((key) => key.startsWith('cache.reference.'));

const read = jest.mocked(AsyncStorage.getItem).getMockImplementation()!;
const write = jest.mocked(AsyncStorage.setItem).getMockImplementation()!;

beforeEach(() => {
  jest.mocked(AsyncStorage.getItem).mockImplementation(read);
  jest.mocked(AsyncStorage.setItem).mockImplementation(write);
  return AsyncStorage.clear();
});

it('keeps vehicles, the voice and a cache of many rows across a restart', async () => {
  await run(vehicleSaved(car), settingsChanged({ voiceId: 'Meijia' }), rulesReceived(largeRules));
  const state = await run();
  expect(state).toMatchObject({ vehicles: { items: [car] }, settings: { voiceId: 'Meijia' } });
  expect(state.reference.rules).toEqual(largeRules);
  expect(await chunkKeys()).toHaveLength(4);
  for (const row of Object.values(await rows())) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(row.isWellFormed()).toBe(true);
  }
});

it.each([
  ['lost', (key) => AsyncStorage.removeItem(key)],
  ['garbled', (key) => AsyncStorage.setItem(key, '{"')],
  [
    'unreadable',
    (bad) =>
      jest
        .mocked(AsyncStorage.getItem)
        .mockImplementation((key) => (key === bad ? Promise.reject(new Error('Row too big')) : read(key))),
  ],
])('drops only the cache when a piece of it is %s', async (_how, damage) => {
  await run(vehicleSaved(car), rulesReceived({ json: rules, atMs: 1 }));
  await damage((await chunkKeys())[0]);
  const state = await run();
  expect([state.vehicles.items, state.reference.rules, state.storage]).toEqual([[car], null, {}]);
});

it.each(['{"items":[{"plate":"京A1', '{"items":7,"_persist":{"version":1,"rehydrated":true}}'])(
  'sets damaged user data aside and says so (%#)',
  async (damaged) => {
    await run(settingsChanged({ voiceOff: true }));
    await AsyncStorage.setItem('user.vehicles', damaged);
    expect(await run(vehicleSaved(car))).toMatchObject({
      settings: { voiceOff: true },
      storage: { 'user.vehicles': 'damaged' },
    });
    expect((await run()).vehicles.items).toEqual([car]);
    expect(Object.values(await rows())).toContain(damaged);
  },
);

it('loses only the record or the field that is damaged, and says so once', async () => {
  const items = [{ ...car, energy: 'steam' }, car, null];
  const stored = { items, chosenId: 7, _persist: { version: 1, rehydrated: true } };
  await AsyncStorage.setItem('user.vehicles', JSON.stringify(stored));
  const vehicles = { items: [car], chosenId: null, recordedPermits: [] };
  expect(await run()).toMatchObject({ vehicles, storage: { 'user.vehicles': 'damaged' } });
  const next = await run();
  expect([next.vehicles.items, next.storage]).toEqual([[car], {}]);
});

it('writes nothing over data from a later release', async () => {
  const newer = JSON.stringify({ garage: [car], _persist: { version: 999, rehydrated: true } });
  await AsyncStorage.setItem('user.vehicles', newer);
  expect((await run(vehicleSaved(car))).storage).toEqual({ 'user.vehicles': 'newer' });
  expect(await AsyncStorage.getItem('user.vehicles')).toBe(newer);
});

it('writes nothing over data that it failed to read', async () => {
  await run(vehicleSaved(car));
  jest.mocked(AsyncStorage.getItem).mockRejectedValue(new Error('The device is locked'));
  expect((await run()).storage['user.vehicles']).toBe('unreadable');
  jest.mocked(AsyncStorage.getItem).mockImplementation(read);
  expect((await run()).vehicles.items).toEqual([car]);
});

it("takes in another tab's vehicle before it adds its own", async () => {
  const { store, storeReady, flushStore, takeInStoredChanges } = createStore();
  await storeReady.then(flushStore);
  await run(vehicleSaved(car));
  await takeInStoredChanges();
  const second = { ...car, id: car.id.replace('5', '6'), plate: '津A12346' };
  store.dispatch(vehicleSaved(second));
  await flushStore();
  expect((await run()).vehicles.items).toEqual([car, second]);
});

it('writes no user data that it only read, so a tab that starts never undoes what another is doing', async () => {
  await run(vehicleSaved(car), settingsChanged({ voiceOff: true }));
  jest.mocked(AsyncStorage.setItem).mockClear();
  await run();
  expect(AsyncStorage.setItem).not.toHaveBeenCalledWith(expect.stringMatching(/^user/), expect.anything());
});

it('gives up the cache to save a vehicle when storage is full', async () => {
  await run(rulesReceived({ json: rules, atMs: 1 }));
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (key, text) => {
    if ((await chunkKeys()).length > 0 && text.includes(car.plate)) throw new Error('Quota exceeded');
    await write(key, text);
  });
  expect((await run(vehicleSaved(car))).storage).toEqual({});
  expect(await AsyncStorage.getItem('user.vehicles')).toContain(car.plate);
});

it('says so when a save fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('Disk full'));
  expect((await run(vehicleSaved(car))).storage['user.vehicles']).toBe('unsaved');
});

it('leaves nothing of the user after local data is cleared, in what was set aside either', async () => {
  const fresh = await run();
  await AsyncStorage.setItem('user.recents', car.plate);
  expect(await run(vehicleSaved(car), settingsChanged({ voiceOff: true }), localDataCleared())).toEqual(fresh);
  expect(JSON.stringify(await rows())).not.toContain(car.plate);
  expect(await run()).toEqual(fresh);
});

it('runs the migrations that stored data has not had, in order', async () => {
  const step = (version) => (state) => ({ ...state, steps: [...state.steps, version] });
  const slice = {
    schema: z.object({ steps: z.array(z.number()) }),
    reducer: () => ({ steps: [] }),
    migrations: { 2: step(2), 3: step(3), 4: step(4) },
  };
  expect(await readStored('{"steps":[],"_persist":{"version":2,"rehydrated":true}}', slice)).toEqual({
    state: { steps: [3, 4] },
  });
});
