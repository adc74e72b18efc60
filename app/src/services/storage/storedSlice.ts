import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, type MigrationManifest, persistReducer } from 'redux-persist';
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

/** Brings stored text up to the current format, or says why it cannot. */
export async function readStored<State extends object>(
  text: string,
  { schema, migrations = {} }: StoredSlice<State>,
): Promise<State | 'damaged' | 'newer'> {
  try {
    const stored = envelopeSchema.parse(JSON.parse(text));
    const version = versionOf(migrations);
    if (stored._persist.version > version) return 'newer';
    return schema.parse(await createMigrate(migrations)(stored, version));
  } catch {
    return 'damaged';
  }
}

interface Shelf<State> {
  load: () => Promise<State | undefined>;
  save: (text: string) => Promise<void>;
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
      setItem: (_key: string, state: State) => save(JSON.stringify(state)),
      removeItem: () => Promise.reject(new Error('Dispatch localDataCleared to erase stored state.')),
    },
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
