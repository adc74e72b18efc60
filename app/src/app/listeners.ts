import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from './store';

export const listeners = createListenerMiddleware();

/** Lets one feature react to another's actions without the other knowing of it. */
export const startListening = listeners.startListening.withTypes<RootState, AppDispatch>();
