import type { Fix } from '@bjnav/core/guidance';
import { AppState, type NativeEventSubscription } from 'react-native';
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

let status: LocationStatus = { access: 'undetermined', ready: false, fix: null, explaining: false };
let stopSource: (() => void) | null = null;
let appState: NativeEventSubscription | null = null;
const listeners = new Set<() => void>();
const watchers = new Set<Watcher>();

function change(changes: Partial<LocationStatus>): void {
  status = { ...status, ...changes };
  listeners.forEach((listener) => listener());
}

function report(fix: Fix): void {
  if (status.access !== 'granted') return;
  change({ fix });
  watchers.forEach(({ onFix }) => onFix?.(fix));
}

function runSourceAsNeeded(): void {
  const inFront = AppState.currentState !== 'background';
  const needed = status.access === 'granted' && [...watchers].some(({ inBackground }) => inFront || inBackground);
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
  if (access !== status.access || !status.ready) change({ access, ready: true });
  runSourceAsNeeded();
}

/** The device's position and the permission for it. One platform watcher serves every screen and the trip. */
export const location = {
  status: (): LocationStatus => status,
  refresh,
  report,

  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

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

  explain: (): void => change({ explaining: status.access !== 'granted' }),
  dismiss: (): void => change({ explaining: false }),

  async request(): Promise<void> {
    change({ explaining: false });
    await requestAccess(status.access).finally(refresh);
  },
};
