// Where a trip's fixes and ticks come from. Each feed runs until the function that it returns is called.
import { type Course, type GuidanceInput, simulatedFix, TICK_MS } from '@bjnav/core/guidance';
import { AppState } from 'react-native';
import { keepTimersRunning } from '../backgroundTrip';
import { reportCrash } from '../crashReports';
import { location } from '../location';
import { startBackgroundLocation, stopBackgroundLocation } from '../location/backgroundTask';
import type { BackgroundNotice } from '../location/types';

const ACCESS_CHECK_TICKS = 3;
const FAST_FRAMES_A_SECOND = 4;

type Send = (inputs: GuidanceInput[]) => void;

interface DeviceFeedOptions {
  notice: BackgroundNotice;
  onAccess(granted: boolean): void;
  onBackground(allowed: boolean): void;
}

export function feedFromDevice(send: Send, { notice, onAccess, onBackground }: DeviceFeedOptions): () => void {
  let silentTicks = 0;
  let { access } = location.status();
  const startBackground = (): void =>
    void startBackgroundLocation(notice).then(
      () => onBackground(true),
      () => onBackground(false),
    );
  const stopWatching = location.watch({
    inBackground: true,
    onFix(fix) {
      silentTicks = 0;
      send([{ type: 'fix', fix }]);
    },
  });
  const unsubscribe = location.subscribe(() => {
    const had = access === 'granted';
    ({ access } = location.status());
    if (had === (access === 'granted')) return;
    onAccess(!had);
    if (!had) startBackground();
  });
  // Android starts its service, and shows a notification that has just been allowed, only for an app in front.
  const returns = AppState.addEventListener(
    'change',
    (state) => state === 'active' && access === 'granted' && startBackground(),
  );
  const timer = setInterval(() => {
    if (++silentTicks > 1 && access === 'granted') send([{ type: 'tick', atMs: Date.now() }]);
    // Android says nothing when location is switched off from the quick settings.
    if (silentTicks % ACCESS_CHECK_TICKS === 0) void location.refresh();
  }, TICK_MS);
  const letTimersPause = keepTimersRunning();
  startBackground();

  return () => {
    letTimersPause();
    clearInterval(timer);
    returns.remove();
    unsubscribe();
    stopWatching();
    stopBackgroundLocation().catch(reportCrash);
  };
}

/** One fix for each second of the drive at any pace, so that guidance sees what it would on the road. */
export function feedFromSimulation(send: Send, course: Course, pace: () => number): () => void {
  let elapsedS = 0;
  let nextS = 1;
  const timer = setInterval(() => {
    elapsedS += pace() / FAST_FRAMES_A_SECOND;
    const inputs: GuidanceInput[] = [];
    while (nextS <= elapsedS) inputs.push({ type: 'fix', fix: simulatedFix(course, nextS++) });
    if (inputs.length > 0) send(inputs);
  }, TICK_MS / FAST_FRAMES_A_SECOND);
  return () => clearInterval(timer);
}
