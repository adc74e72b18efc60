import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isActive = (): boolean => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export function useAppActive(): boolean {
  return useSyncExternalStore(subscribe, isActive);
}
