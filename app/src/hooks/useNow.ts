import { MINUTE_MS } from '@bjnav/core/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    onTick();
  };
  tick();
  const onReturn = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    onReturn.remove();
  };
}

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The current minute. Rules start and end on whole minutes, so a view that reads it is never behind one. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, thisMinute);
}
