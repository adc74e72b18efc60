// Android's module is a stand-in here, so these tests show only what we ask of it.
import { reloadAppAsync } from 'expo';
import { backgroundTrip, keepTimersRunning, restartIfVoiceless } from '../backgroundTrip';

jest.mock('../crashReports', () => ({ reportCrash: jest.fn() }));
jest.mock('expo', () => ({
  reloadAppAsync: jest.fn(),
  requireOptionalNativeModule: () => ({
    keepRunning: jest.fn(async () => {}),
    letPause: jest.fn(async () => {}),
    hasOutlivedActivity: jest.fn(async () => false),
  }),
}));
jest.useFakeTimers();

const native = jest.mocked(backgroundTrip!);

it('keeps timers running past a trip’s last words, and through a trip that follows at once', () => {
  keepTimersRunning()();
  jest.advanceTimersByTime(3000);
  const endSecond = keepTimersRunning();
  jest.advanceTimersByTime(60_000);
  expect(native.letPause).not.toHaveBeenCalled();
  endSecond();
  jest.advanceTimersByTime(5000);
  expect(native.letPause).toHaveBeenCalledTimes(1);
});

it('restarts the app only once the speech engine has been shut down', async () => {
  await restartIfVoiceless();
  native.hasOutlivedActivity.mockResolvedValue(true);
  await restartIfVoiceless();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
