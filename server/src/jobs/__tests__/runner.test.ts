import { expect, it, vi } from 'vitest';
import { startJobs } from '../runner';

it('retries a failing job, logs the outage once, and lets the last run finish before it stops', async () => {
  const log = { info: vi.fn(), error: vi.fn() };
  const events = [];
  let finishRun;
  const run = vi
    .fn()
    .mockRejectedValueOnce(new Error('down'))
    .mockRejectedValueOnce(new Error('down'))
    .mockImplementation(() => new Promise((resolve) => (finishRun = resolve)).then(() => events.push('finished')));

  const stop = startJobs([{ name: 'poll', everyMs: 1, run }], log);
  await vi.waitUntil(() => finishRun, { timeout: 30_000 });
  const stopped = stop().then(() => events.push('stopped'));
  setImmediate(finishRun);
  await stopped;

  expect(events).toEqual(['finished', 'stopped']);
  expect(run).toHaveBeenCalledTimes(3);
  expect(log.error).toHaveBeenCalledOnce();
  expect(log.info).toHaveBeenCalledExactlyOnceWith({ job: 'poll' }, 'A job works again');
});
