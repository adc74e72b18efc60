import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectTraits } from '@/features/vehicles/traits';
import { createStore } from '../createStore';
import firstRelease from './releases/0.1.0.json';

// The sample is what that release's web build stored. When a shape changes, change what is expected, never the sample.
it('opens what release 0.1.0 stored, whole', async () => {
  await AsyncStorage.multiSet(Object.entries(firstRelease).map(([key, value]) => [key, JSON.stringify(value)]));
  const { store, storeReady, flushStore } = createStore();
  await storeReady.then(flushStore);
  const state = store.getState();

  expect(state.storage).toEqual({});
  for (const [key, { _persist, ...stored }] of Object.entries(firstRelease)) {
    expect(state[key.replace('user.', '')]).toMatchObject(stored);
  }
  expect(selectTraits(state, state.vehicles.items[0].id)).toMatchObject({
    nonlocal: true,
    tail: 6,
    permits: [{ type: 'sixRing' }, { type: 'withinSixRing', simulated: true }],
  });
});
