import type { Fix } from '@bjnav/core/guidance';

/** `approximate` is a permission too coarse to drive by, and `off` is the device's own location switch. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'off';

export interface PositionSource {
  /** Reports fixes until the returned function is called. `onTrouble` hints that access may have changed. */
  watch(onFix: (fix: Fix) => void, onTrouble: () => void): () => void;
  /** False where the watcher goes quiet behind other apps, so that the background task has to report instead. */
  worksInBackground: boolean;
}

/** The words of Android's foreground-service notification. */
export interface BackgroundNotice {
  title: string;
  body: string;
}
