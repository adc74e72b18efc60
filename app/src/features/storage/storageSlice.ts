import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import type { StorageTrouble } from '@/services/storage';

/** By storage key. */
const initialState: Record<string, StorageTrouble> = {};

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageReported(
      state,
      { payload: { key, trouble } }: PayloadAction<{ key: string; trouble: StorageTrouble | null }>,
    ) {
      if (trouble) state[key] = trouble;
      else delete state[key];
    },
    storageTroubleDismissed: () => initialState,
  },
});

export const storageReducer = slice.reducer;
export const { storageReported, storageTroubleDismissed } = slice.actions;

export const selectStorageTrouble = (state: RootState): StorageTrouble | undefined =>
  Object.values(state.storage).at(-1);
