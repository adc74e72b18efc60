import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, type MigrationManifest, type PersistedState, persistReducer } from 'redux-persist';
import { z } from 'zod';

export interface StoredSlice<State> {
  key: string;
  reducer: Reducer<State>;
  schema: z.ZodType<State>;
  /** By the version that each leads to. The first format is 1, and the highest here is the current one. */
  migrations?: MigrationManifest;
}

const envelopeSchema = z.looseObject({ _persist: z.object({ version: z.int(), rehydrated: z.boolean() }) });

const versionOf = (migrations: MigrationManifest = {}): number => Math.max(1, ...Object.keys(migrations).map(Number));

const initialStateOf = <State>({ reducer }: StoredSlice<State>): State => reducer(undefined, { type: '' });

/** Leaves out each bad record of a list, and puts any other bad field back to its first value. */
function salvage<State extends object>(stored: object, faults: z.core.$ZodIssue[], slice: StoredSlice<State>): State {
  const places = new Set(
    faults.map(({ path: [field, index] }) => [field, typeof index === 'number' ? index : ''].join()),
  );
  const sound = Object.entries(stored)
    .filter(([field]) => !places.has(`${field},`))
    .map(([field, value]) => [
      field,
      Array.isArray(value) ? value.filter((_, index) => !places.has(`${field},${index}`)) : value,
    ]);
  return slice.schema.parse({ ...initialStateOf(slice), ...Object.fromEntries(sound) });
}

/** Brings stored text up to the current format, with as much of it as can be read. */
export async function readStored<State extends object>(
  text: string | null,
  slice: StoredSlice<State>,
): Promise<{ state: State; fault?: 'damaged' | 'newer' }> {
  const { schema, migrations = {} } = slice;
  const empty = initialStateOf(slice);
  if (text === null) return { state: empty };
  try {
    const stored = envelopeSchema.parse(JSON.parse(text));
    const version = versionOf(migrations);
    if (stored._persist.version > version) return { state: empty, fault: 'newer' };
    const migrated = (await createMigrate(migrations)(stored, version)) ?? {};
    const { data, error } = schema.safeParse(migrated);
    return error ? { state: salvage(migrated, error.issues, slice), fault: 'damaged' } : { state: data };
  } catch {
    return { state: empty, fault: 'damaged' };
  }
}

interface Shelf<State> {
  load: () => Promise<State | undefined>;
  save: (state: State & PersistedState) => Promise<void>;
}

export function persistOn<State>(
  { load, save }: Shelf<State>,
  { key, reducer, migrations }: StoredSlice<State>,
): Reducer<State> {
  const config = {
    key,
    version: versionOf(migrations),
    // With a time limit, a slow read would start the slice empty and then write that over the data.
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: load,
      setItem: (_key: string, state: State & PersistedState) => save(state),
      removeItem: () => Promise.reject(new Error('Dispatch localDataCleared to erase stored state.')),
    },
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
