import { afterEach, expect, test, vi } from 'vitest';
import { addDays, beijingDate, beijingInstant, beijingIso, startOfDay, weekdayOf } from '..';

afterEach(() => vi.unstubAllEnvs());

test.each(['Asia/Shanghai', 'America/Los_Angeles', 'Pacific/Kiritimati'])('dates are Beijing dates in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  const justPastMidnight = Date.parse('2027-03-13T16:00:01Z');
  expect(beijingIso(justPastMidnight)).toBe('2027-03-14T00:00:01+08:00');
  expect(beijingDate(justPastMidnight - 2000)).toBe('2027-03-13');
  expect(startOfDay(justPastMidnight)).toBe(justPastMidnight - 1000);
  expect(beijingInstant('2027-03-13', '24:00')).toBe(justPastMidnight - 1000);
  expect([addDays('2027-03-14', 1), addDays('2027-03-01', -1)]).toEqual(['2027-03-15', '2027-02-28']);
  expect([weekdayOf('2027-03-14'), weekdayOf('2027-03-15')]).toEqual([7, 1]);
});
