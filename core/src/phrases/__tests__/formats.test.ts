import { expect, test } from 'vitest';
import { activeHoursText, formatDistance, formatDuration, formatMoment, ruleHours, spokenDistance } from '..';

test.each([
  [-3, '0 m', '0 米'],
  [84, '80 m', '80 米'],
  [996, '1.0 km', '1.0 公里'],
  [12_340, '12.3 km', '12.3 公里'],
  [99_970, '100 km', '100 公里'],
])('a distance of %d m', (metres, en, zh) => {
  expect([formatDistance(metres, 'en'), formatDistance(metres, 'zh')]).toEqual([en, zh]);
});

test.each([
  [0, '0 min', '0 分钟'],
  [5, '1 min', '1 分钟'],
  [3590, '1 h', '1 小时'],
  [3900, '1 h 5 min', '1 小时 5 分钟'],
])('a duration of %d s', (seconds, en, zh) => {
  expect([formatDuration(seconds, 'en'), formatDuration(seconds, 'zh')]).toEqual([en, zh]);
});

test('spoken distances are round figures', () => {
  expect([2, 64, 108, 512, 980, 1540, 2020, 12_400].map(spokenDistance).join(' ')).toBe(
    '10米 60米 100米 500米 1公里 1.5公里 两公里 12公里',
  );
});

test.each([
  ['2027-01-06T00:10', '00:10', '00:10'],
  ['2027-01-07T00:00', '00:00 tomorrow', '明天 00:00'],
  ['2027-01-08T07:00', '07:00 on Fri', '周五 07:00'],
  ['2027-01-13T07:00', '07:00 on 13 Jan', '1月13日 07:00'],
  ['2027-01-05T07:00', '07:00 on 5 Jan', '1月5日 07:00'],
  ['2026-12-31T07:00', '07:00 on 31 Dec 2026', '2026年12月31日 07:00'],
])('late on a Wednesday in Beijing, %s', (moment, en, zh) => {
  const [atMs, nowMs] = [moment, '2027-01-06T23:30'].map((time) => Date.parse(`${time}:00+08:00`));
  expect([formatMoment(atMs, nowMs, 'en'), formatMoment(atMs, nowMs, 'zh')]).toEqual([en, zh]);
});

test.each([
  [null, 'At all times', '全天'],
  ['22:00-06:00', 'Daily 22:00-06:00', '每天 22:00-06:00'],
  ['weekends 00:00-24:00', 'Weekends, all day', '周末全天'],
  ['workdays 07:00-09:00,17:00-20:00', 'Workdays 07:00-09:00, 17:00-20:00', '工作日 07:00-09:00、17:00-20:00'],
  ['演出期间', '演出期间', '演出期间'],
])("a point's hours of %j", (hours, en, zh) => {
  expect([activeHoursText(hours, 'en'), activeHoursText(hours, 'zh')]).toEqual([en, zh]);
});

test("a temporary rule's hours carry its dates", () => {
  const rule = { hours: [{ from: '07:00', to: '20:00' }], dates: { from: '2027-03-01', to: '2027-03-15' } };
  expect(ruleHours({ ...rule, days: 'tailDays' }, 'zh')).toBe('尾号限行日 07:00-20:00（2027年3月1日至2027年3月15日）');
});
