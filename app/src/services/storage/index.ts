import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { chunkedStorage } from './chunkedStorage';
import { persistOn, readStored, type StoredSlice } from './storedSlice';

/** `damaged` data was set aside. `newer` and `unreadable` data is left in place, and nothing is saved over it. */
export type StorageTrouble = 'damaged' | 'newer' | 'unreadable' | 'unsaved';

export interface DeviceStorage {
  /** Keeps what the user entered. */
  userData: <State extends object>(slice: StoredSlice<State>) => Reducer<State>;
  /** Keeps what can be fetched again. */
  cache: <State extends object>(slice: StoredSlice<State>) => Reducer<State>;
  /** User data that another tab of the browser has changed since this one last read or wrote it. */
  changedElsewhere: () => Promise<{ key: string; payload: object | undefined }[]>;
  erase: () => Promise<void>;
}

export function createDeviceStorage(report: (key: string, trouble: StorageTrouble | null) => void): DeviceStorage {
  const untouchable = new Set<string>();
  const unsaved = new Set<string>();
  const cacheKeys: string[] = [];
  const loaders = new Map<string, () => Promise<object | undefined>>();
  const lastSeen = new Map<string, string | null>();

  function leaveAlone(key: string, trouble: StorageTrouble): undefined {
    untouchable.add(key);
    report(key, trouble);
  }

  async function loadUserData<State extends object>(slice: StoredSlice<State>): Promise<State | undefined> {
    try {
      const text = await AsyncStorage.getItem(slice.key);
      lastSeen.set(slice.key, text);
      if (text === null) return undefined;
      const state = await readStored(text, slice);
      if (state === 'newer') return leaveAlone(slice.key, 'newer');
      if (state !== 'damaged') return state;
      await AsyncStorage.setItem(`damaged.${slice.key}.${Date.now()}`, text);
      report(slice.key, 'damaged');
      return undefined;
    } catch {
      return leaveAlone(slice.key, 'unreadable');
    }
  }

  async function saveUserData(key: string, text: string): Promise<void> {
    if (untouchable.has(key)) return;
    try {
      await AsyncStorage.setItem(key, text).catch(async () => {
        await Promise.all(cacheKeys.map(chunkedStorage.removeItem));
        await AsyncStorage.setItem(key, text);
      });
      lastSeen.set(key, text);
      if (unsaved.delete(key)) report(key, null);
    } catch {
      unsaved.add(key);
      report(key, 'unsaved');
    }
  }

  return {
    userData(slice) {
      // In order, so that a write that is tried again never lands on top of a later one.
      let saving = Promise.resolve();
      const save = (text: string): Promise<void> => (saving = saving.then(() => saveUserData(slice.key, text)));
      loaders.set(slice.key, () => loadUserData(slice));
      return persistOn({ load: () => loadUserData(slice), save }, slice);
    },
    cache(slice) {
      cacheKeys.push(slice.key);
      return persistOn(
        { load: () => loadCache(slice), save: (text) => chunkedStorage.setItem(slice.key, text) },
        slice,
      );
    },
    async changedElsewhere() {
      const changed = [];
      for (const [key, load] of loaders) {
        const same = untouchable.has(key) || (await AsyncStorage.getItem(key)) === lastSeen.get(key);
        if (!same) changed.push({ key, payload: await load() });
      }
      return changed;
    },
    erase() {
      untouchable.clear();
      return AsyncStorage.clear();
    },
  };
}

async function loadCache<State extends object>(slice: StoredSlice<State>): Promise<State | undefined> {
  const state = await readStored((await chunkedStorage.getItem(slice.key)) ?? '', slice);
  return typeof state === 'string' ? undefined : state;
}
