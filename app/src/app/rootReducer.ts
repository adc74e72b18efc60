import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { accountReducer, accountStateSchema } from '@/features/account/accountSlice';
import { permitsReducer, permitsStateSchema } from '@/features/permits/permitsSlice';
import { referenceReducer, referenceStateSchema } from '@/features/reference/referenceSlice';
import { routeReducer } from '@/features/route/routeSlice';
import { recentsReducer, recentsStateSchema } from '@/features/search/recentsSlice';
import { settingsReducer, settingsStateSchema } from '@/features/settings/settingsSlice';
import { storageReducer } from '@/features/storage/storageSlice';
import { tripReducer } from '@/features/trip/tripSlice';
import { vehiclesReducer, vehiclesStateSchema } from '@/features/vehicles/vehiclesSlice';
import { api } from '@/services/api/base';
import type { DeviceStorage } from '@/services/storage';
import { localDataCleared } from './actions';

const clearable =
  <State>(reducer: Reducer<State>): Reducer<State> =>
  (state, action) =>
    reducer(localDataCleared.match(action) ? undefined : state, action);

const slices = {
  settings: clearable(settingsReducer),
  vehicles: clearable(vehiclesReducer),
  recents: clearable(recentsReducer),
  account: clearable(accountReducer),
  permits: clearable(permitsReducer),
  reference: clearable(referenceReducer),
  route: clearable(routeReducer),
  trip: clearable(tripReducer),
  storage: clearable(storageReducer),
  api: api.reducer,
};

export type RootState = StateFromReducersMapObject<typeof slices>;

/** A change to a stored shape needs `migrations` here; see docs/device-state.md. */
export function createRootReducer({ userData, cache }: DeviceStorage): Reducer<RootState> {
  return combineReducers({
    ...slices,
    settings: userData({ key: 'user.settings', reducer: slices.settings, schema: settingsStateSchema }),
    vehicles: userData({ key: 'user.vehicles', reducer: slices.vehicles, schema: vehiclesStateSchema }),
    recents: userData({ key: 'user.recents', reducer: slices.recents, schema: recentsStateSchema }),
    account: userData({ key: 'user.account', reducer: slices.account, schema: accountStateSchema }),
    permits: userData({ key: 'user.permits', reducer: slices.permits, schema: permitsStateSchema }),
    reference: cache({ key: 'cache.reference', reducer: slices.reference, schema: referenceStateSchema }),
  });
}
