import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { PersistedState } from 'redux-persist';
import { inTurn } from '@/lib/inTurn';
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

const DAMAGED = 'damaged.';

/** They may hold an account's data, which nothing can pick out of them. */
export async function eraseDamagedCopies(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(DAMAGED));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

export function createDeviceStorage(report: (key: string, trouble: StorageTrouble | null) => void): DeviceStorage {
  const untouchable = new Set<string>();
  const unsaved = new Set<string>();
  const cacheKeys: string[] = [];
  const loaders = new Map<string, () => Promise<object | undefined>>();
  const lastSeen = new Map<string, string | null>();
  const justRead = new Map<string, object>();

  function leaveAlone(key: string, trouble: StorageTrouble): undefined {
    untouchable.add(key);
    report(key, trouble);
  }

  async function loadUserData<State extends object>(slice: StoredSlice<State>): Promise<State | undefined> {
    try {
      const text = await AsyncStorage.getItem(slice.key);
      lastSeen.set(slice.key, text);
      const { state, fault } = await readStored(text, slice);
      if (fault === 'newer') return leaveAlone(slice.key, fault);
      if (fault) {
        await AsyncStorage.setItem(`${DAMAGED}${slice.key}.${Date.now()}`, text ?? '');
        report(slice.key, fault);
      } else justRead.set(slice.key, state);
      return state;
    } catch {
      return leaveAlone(slice.key, 'unreadable');
    }
  }

  async function saveUserData(key: string, stored: NonNullable<PersistedState>): Promise<void> {
    // redux-persist writes back what it has just read, which would undo what another tab wrote meanwhile.
    if (shallowEqual(stored, { ...justRead.get(key), _persist: stored._persist })) return;
    justRead.delete(key);
    const text = JSON.stringify(stored);
    if (untouchable.has(key) || (text === lastSeen.get(key) && !unsaved.has(key))) return;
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
      const save = inTurn((stored: NonNullable<PersistedState>) => saveUserData(slice.key, stored));
      loaders.set(slice.key, () => loadUserData(slice));
      return persistOn({ load: () => loadUserData(slice), save }, slice);
    },
    cache(slice) {
      cacheKeys.push(slice.key);
      return persistOn(
        { load: () => loadCache(slice), save: (state) => chunkedStorage.setItem(slice.key, JSON.stringify(state)) },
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
      lastSeen.clear();
      justRead.clear();
      return AsyncStorage.clear();
    },
  };
}

async function loadCache<State extends object>(slice: StoredSlice<State>): Promise<State | undefined> {
  const { state, fault } = await readStored(await chunkedStorage.getItem(slice.key), slice);
  return fault ? undefined : state;
}
