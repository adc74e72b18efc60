import { setupListeners } from '@reduxjs/toolkit/query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { selectUser } from '@/features/account/accountSlice';
import { startCrashReports } from '@/services/crashReports';
import { voiceList } from '@/services/speech';
import { followOtherTabs } from './followOtherTabs';
import { flushStore, store } from './store';

/** What runs once for each process, before anything is drawn. */
export function startUp(): void {
  startCrashReports(() => selectUser(store.getState())?.uid);
  void preventAutoHideAsync();
  setupListeners(store.dispatch);
  voiceList.watch();
  followOtherTabs();
  // The system may end a background app with no warning.
  AppState.addEventListener('change', (state) => state !== 'active' && void flushStore());
}
