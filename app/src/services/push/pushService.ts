import type { PermitApplication } from '@bjnav/core/api';
import { flushStore, store } from '@/app/store';
import { applicationUpdated, resultAnnounced, selectApplications } from '@/features/permits/permitsSlice';
import { refreshApplications } from '@/features/permits/permitThunks';
import { inTurn } from '@/lib/inTurn';
import { permitsApi } from '@/services/api/permits';
import { notifier } from '@/services/notifications/notifier';
import type { TapHandler } from '@/services/notifications/types';
import { notifyOfResult } from './notifyOfResult';
import { startWakeUps, stopWakeUps } from './wakeUps';

type ResultHandler = (application: PermitApplication) => void | Promise<void>;

/** Tells the app of each result that the server's polling, or its 7-day limit, has reached. */
export interface PushService {
  /** Asks to hear of results while the app is closed too. */
  register(): Promise<void>;
  unregister(): Promise<void>;
  /** Both give a function that stops listening. */
  onResult(handler: ResultHandler): () => void;
  onTap(handler: TapHandler): () => void;
}

const resultHandlers = new Set<ResultHandler>();

/** Fetches the applications, and fires the result event once for each new result. */
export const checkForResults = inTurn(async () => {
  await store.dispatch(refreshApplications());
  for (const application of selectApplications(store.getState()).filter(({ unannounced }) => unannounced)) {
    // The device keeps its own record until the server has one, so a lost acknowledgement repeats nothing.
    const result = `${application.id} ${application.history.length}`;
    if (!store.getState().permits.announced.includes(result)) {
      for (const handler of resultHandlers) await handler(application);
      store.dispatch(resultAnnounced(result));
      await flushStore();
    }
    store.dispatch(applicationUpdated(await permitsApi.markAnnounced(application)));
  }
});

/** With no push vendor, the device asks our server. */
export const push: PushService = {
  register: startWakeUps,
  unregister: stopWakeUps,
  onResult(handler) {
    resultHandlers.add(handler);
    return () => void resultHandlers.delete(handler);
  },
  onTap: notifier.onTap,
};

// Here and not in a view, because the background task runs with none mounted.
push.onResult((application) => notifyOfResult(application, store.getState()));
