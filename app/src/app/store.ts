import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { createStore } from './createStore';
import type { RootState } from './rootReducer';

export type { AppDispatch } from './createStore';
export type { RootState };
export type AppThunk<T = void> = ThunkAction<T, RootState, undefined, UnknownAction>;

export const { store, storeReady, flushStore, takeInStoredChanges } = createStore();
