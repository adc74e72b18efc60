import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useAppActive } from './useAppActive';

const TAG = 'trip';

// A browser may have no wake lock, or refuse it on a low battery. The trip goes on either way.
const carryOn = (): void => undefined;

/** A browser drops its wake lock when the page is hidden, so it is taken again on each return. */
export function useScreenAwake(wanted: boolean): void {
  const awake = useAppActive() && wanted;
  useEffect(() => {
    if (!awake) return;
    const lock = activateKeepAwakeAsync(TAG).catch(carryOn);
    return () => void lock.then(() => deactivateKeepAwake(TAG)).catch(carryOn);
  }, [awake]);
}
