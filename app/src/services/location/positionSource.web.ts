// expo-location's web watcher drops errors and mixes its own watch ids with the browser's, so this asks the browser.
import type { Fix } from '@bjnav/core/guidance';
import { toFix } from './toFix';
import type { PositionSource } from './types';

const REPEAT_MS = 2000;

export const positionSource: PositionSource = {
  worksInBackground: true,
  watch(onFix, onTrouble) {
    let repeat: ReturnType<typeof setTimeout> | undefined;
    const report = (fix: Fix): void => {
      clearTimeout(repeat);
      // A browser reports changes only. Silence after a fix with no speed means that the device is still there.
      if (!fix.speed) repeat = setTimeout(() => report({ ...fix, atMs: Date.now() }), REPEAT_MS);
      onFix(fix);
    };
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => report(toFix(coords, Date.now())),
      () => {
        clearTimeout(repeat);
        onTrouble();
      },
      { enableHighAccuracy: true },
    );
    return () => {
      clearTimeout(repeat);
      navigator.geolocation.clearWatch(id);
    };
  },
};
