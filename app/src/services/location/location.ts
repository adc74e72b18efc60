import type { Fix } from '@bjnav/core/guidance';
import { AppState, type NativeEventSubscription } from 'react-native';
import { createSignal } from '@/lib/signal';
import { readAccess, requestAccess } from './access';
import { positionSource } from './positionSource';
import type { LocationAccess } from './types';

export interface LocationStatus {
  access: LocationAccess;
  /** False until the system has first said what the access is. */
  ready: boolean;
  fix: Fix | null;
  /** The sheet that explains location is open. */
  explaining: boolean;
}

interface Watcher {
  onFix?: (fix: Fix) => void;
  /** Only a trip may go on reading positions behind other apps. */
  inBackground?: boolean;
}

const status = createSignal<LocationStatus>({ access: 'undetermined', ready: false, fix: null, explaining: false });
let stopSource: (() => void) | null = null;
let appState: NativeEventSubscription | null = null;
const watchers = new Set<Watcher>();

const change = (changes: Partial<LocationStatus>): void => status.set({ ...status.get(), ...changes });

function report(fix: Fix): void {
  if (status.get().access !== 'granted') return;
  change({ fix });
  watchers.forEach(({ onFix }) => onFix?.(fix));
}

function runSourceAsNeeded(): void {
  const inFront = AppState.currentState !== 'background';
  const needed = status.get().access === 'granted' && [...watchers].some(({ inBackground }) => inFront || inBackground);
  if (needed) {
    stopSource ??= positionSource.watch(report, () => void refresh());
  } else if (stopSource) {
    stopSource();
    stopSource = null;
    // The device may be far from here when it next looks, and a trip must not be planned from an old position.
    change({ fix: null });
  }
}

async function refresh(): Promise<void> {
  const access = await readAccess().catch((): LocationAccess => 'off');
  if (access !== status.get().access || !status.get().ready) change({ access, ready: true });
  runSourceAsNeeded();
}

/** The device's position and the permission for it. One platform watcher serves every screen and the trip. */
export const location = {
  status: status.get,
  subscribe: status.subscribe,
  refresh,
  report,

  /** Keeps positions coming, whenever access allows, until the returned function is called. It never asks. */
  watch(watcher: Watcher = {}): () => void {
    watchers.add(watcher);
    appState ??= AppState.addEventListener('change', () => void refresh());
    void refresh();
    return () => {
      watchers.delete(watcher);
      runSourceAsNeeded();
      if (watchers.size > 0) return;
      appState?.remove();
      appState = null;
    };
  },

  explain: (): void => change({ explaining: status.get().access !== 'granted' }),
  dismiss: (): void => change({ explaining: false }),

  async request(): Promise<void> {
    change({ explaining: false });
    await requestAccess(status.get().access).finally(refresh);
  },
};
