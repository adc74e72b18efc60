import { configureStore, type Middleware, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore, REHYDRATE } from 'redux-persist';
import { storageReported } from '@/features/storage/storageSlice';
import { api } from '@/services/api/base';
import { reportCrash } from '@/services/crashReports';
import { createDeviceStorage, type DeviceStorage } from '@/services/storage';
import { localDataCleared } from './actions';
import { createRootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;

interface OpenedStore {
  store: Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
  /** Resolves once the stored state is in the store. */
  storeReady: Promise<void>;
  /** Writes what is waiting. Background tasks need it, because Android pauses the timer that would. */
  flushStore: () => Promise<void>;
  /** Loads what another tab of the browser has stored since. */
  takeInStoredChanges: () => Promise<void>;
}

const storageMiddleware =
  (storage: DeviceStorage): Middleware =>
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (localDataCleared.match(action)) {
      dispatch(api.util.resetApiState());
      storage.erase().catch(reportCrash);
    }
    return result;
  };

export function createStore(): OpenedStore {
  const storage = createDeviceStorage((key, trouble) => store.dispatch(storageReported({ key, trouble })));
  const store: OpenedStore['store'] = configureStore({
    reducer: createRootReducer(storage),
    // These two checks would walk every vertex of a route on each position fix.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware, storageMiddleware(storage)),
  });
  const persistor = persistStore(store);
  const storeReady = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  async function takeInStoredChanges(): Promise<void> {
    await storeReady;
    for (const slice of await storage.changedElsewhere()) store.dispatch({ type: REHYDRATE, ...slice });
  }
  return { store, storeReady, flushStore: persistor.flush, takeInStoredChanges };
}
