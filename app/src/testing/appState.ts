import type { AppStateStatus } from 'react-native';

type Listener = (state: AppStateStatus) => void;

const listeners = new Set<Listener>();

/** Stands in for React Native's `AppState`. `moveTo` sends the app to the background or brings it back. */
export const appState = {
  currentState: 'active' as AppStateStatus,
  addEventListener(_event: string, listener: Listener): { remove: () => void } {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  moveTo(state: AppStateStatus): void {
    appState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
};
