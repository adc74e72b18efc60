import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  type Calendar,
  isTailDay,
  readRulebook,
  ruleBinds,
  rulebookSchema,
  standingDoubts,
  type VehicleTraits,
} from '..';
import shipped from '../../../../rules/beijing.json';

const book = readRulebook(shipped);
const local: VehicleTraits = { nonlocal: false, tail: 6, energy: 'fuel', truck: false, permits: [] };
const week = { from: '2027-01-04', to: '2027-01-10' };
const visitor: VehicleTraits = { ...local, nonlocal: true, permits: [{ type: 'withinSixRing', ...week }] };

const bansAt = (vehicle: VehicleTraits, atMs: number) =>
  book.rules
    .filter(({ kind }) => kind === 'ban')
    .flatMap(
      (rule) => ({ yes: [rule.id], unknown: [`${rule.id}?`], no: [] })[ruleBinds(book.calendar, rule, vehicle, atMs)],
    );

test.each<[string, Partial<VehicleTraits>, string, string[]]>([
  ['a window includes its start', local, '2027-01-06T07:00:00', ['tail-local']],
  ['a window has not begun a second before', local, '2027-01-06T06:59:59', []],
  ['a window excludes its end', local, '2027-01-06T20:00:00', []],
  ['a holiday is free', local, '2027-02-10T10:00:00', []],
  ['a make-up working Sunday is free', { tail: 4 }, '2027-01-31T10:00:00', []],
  ['the earlier rotation holds to its last day', { tail: 4 }, '2026-12-25T10:00:00', ['tail-local']],
  ['past the table nothing is assumed', { tail: 2 }, '2027-03-29T10:00:00', ['tail-local?']],
  ['past the table a weekend is still free', local, '2027-04-10T10:00:00', []],
  [
    'past the listed holidays a peak is unknown',
    { ...visitor, permits: [] },
    '2028-01-05T08:00:00',
    ['permit-any', 'permit-inner', 'core-ban', 'peak-nonlocal?'],
  ],
  ['a tail that was not given is unknown', { tail: null }, '2027-01-06T10:00:00', ['tail-local?']],
  [
    'a battery truck is not exempt',
    { energy: 'electric', truck: true },
    '2027-01-06T10:00:00',
    ['tail-local', 'truck-local'],
  ],
  ['a permit holds through its last day', visitor, '2027-01-10T23:59:59', ['core-ban']],
  ['a permit ends at midnight', visitor, '2027-01-11T00:00:00', ['permit-any', 'permit-inner', 'core-ban']],
])('%s', (_, traits, time, expected) => {
  expect(bansAt({ ...local, ...traits }, Date.parse(`${time}+08:00`))).toEqual(expected);
});

test('the shipped rules agree with the notices, written out plainly, over two ordinary weeks', () => {
  const vehicles = fc.record({
    nonlocal: fc.boolean(),
    truck: fc.boolean(),
    tail: fc.nat(9),
    energy: fc.constantFrom('fuel', 'electric', 'hybrid'),
    permits: fc.subarray([{ type: 'sixRing', ...week } as const, { type: 'withinSixRing', ...week } as const]),
  });
  fc.assert(
    fc.property(vehicles, fc.nat(13), fc.nat(47), (vehicle, day, halfHour) => {
      const { nonlocal, truck, tail, energy } = vehicle;
      const during = (from: number, to: number) => halfHour >= 2 * from && halfHour < 2 * to;
      const workday = day % 7 < 5;
      const tailDay = workday && [4, 0, 1, 2, 3][day % 7] === tail % 5;
      const held = day < 7 ? vehicle.permits.map(({ type }) => type) : [];
      const expected = {
        'tail-local': !nonlocal && tailDay && during(7, 20) && (truck || energy !== 'electric'),
        'permit-any': nonlocal && held.length === 0,
        'permit-inner': nonlocal && !held.includes('withinSixRing'),
        'core-ban': nonlocal && !truck,
        'peak-nonlocal': nonlocal && !truck && workday && (during(7, 9) || during(17, 20)),
        'tail-nonlocal': nonlocal && !truck && tailDay && during(9, 17),
        'truck-local': !nonlocal && truck && during(6, 23),
        'truck-nonlocal': nonlocal && truck && during(6, 24),
      };
      const atMs = Date.parse('2027-01-04T00:00:00+08:00') + (day * 48 + halfHour) * 1_800_000;
      expect(bansAt(vehicle, atMs)).toEqual(Object.entries(expected).flatMap(([id, binds]) => (binds ? id : [])));
    }),
    { numRuns: 2000 },
  );
});

test('special days replace the rotation', () => {
  const reason = { zh: '预警', en: 'Alert' };
  const calendar: Calendar = {
    ...book.calendar,
    overrides: [
      { kind: 'suspended', from: '2027-01-06', to: '2027-01-06', reason },
      { kind: 'oddEven', from: '2027-01-08', to: '2027-01-09', reason },
    ],
  };
  const days = ['2027-01-06', '2027-01-08', '2027-01-09'];
  expect(days.map((date) => isTailDay(calendar, 6, date))).toEqual(['no', 'no', 'yes']);
  expect(days.map((date) => isTailDay(calendar, 1, date))).toEqual(['no', 'yes', 'no']);
});

test('the shipped rules are read whole', () => {
  expect(book.rules).toEqual(rulebookSchema.parse(shipped).rules);
  expect(standingDoubts(book, local)).toEqual([]);
});

test.each([
  ['a field of a later release', { rules: [...shipped.rules, { ...shipped.rules[0], id: 'new', maxAxles: 2 }] }],
  ['hours as prose', { rules: [{ ...shipped.rules[0], hours: 'rush hour' }] }],
  ['a fact of a later release', { zones: shipped.zones.map((zone) => ({ ...zone, where: [{ all: ['ring7.on'] }] })) }],
  ['a calendar of a later release', { calendar: { ...shipped.calendar, lunar: true } }],
  ['a later format', { format: 2 }],
])('%s leaves every trip in doubt', (_, changes) => {
  expect(standingDoubts(readRulebook({ ...shipped, ...changes }), local)).toEqual(['unreadableRule']);
});
