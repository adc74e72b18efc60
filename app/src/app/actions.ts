import { createAction } from '@reduxjs/toolkit';

/** Resets every slice and the API cache, and erases all that the app has stored. */
export const localDataCleared = createAction('app/localDataCleared');
