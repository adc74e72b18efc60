import { expect, test } from 'vitest';
import {
  isPointActive,
  matchesKinds,
  pointBinds,
  type PointTerms,
  readRulebook,
  type VehicleKind,
  type VehicleTraits,
} from '..';
import shipped from '../../../../rules/beijing.json';

const book = readRulebook(shipped);
const car: VehicleTraits = { nonlocal: false, tail: 6, energy: 'fuel', truck: false, permits: [] };
const point: PointTerms = {
  ruleId: null,
  activeHours: null,
  appliesTo: [],
  validFrom: '2027-01-05',
  validTo: '2027-01-11',
};
const at = (time: string) => Date.parse(`2027-01-${time}:00+08:00`);

test.each([
  [null, '04T23:59', false],
  [null, '11T23:59', true],
  [null, '12T00:00', false],
  ['workdays 07:00-09:00,17:00-20:00', '06T17:00', true],
  ['workdays 07:00-09:00,17:00-20:00', '06T09:00', false],
  ['workdays 07:00-09:00', '09T08:00', false],
  ['workdays 22:00-06:00', '09T05:00', true],
  ['workdays 22:00-06:00', '11T05:00', false],
  ['weekends 00:00-24:00', '10T23:59', true],
  ['when it snows', '06T12:00', true],
])('hours %s at %s: active is %s', (activeHours, time, active) => {
  expect(isPointActive(book.calendar, { ...point, activeHours }, at(time))).toBe(active);
});

test.each<[VehicleKind[], Partial<VehicleTraits>, boolean]>([
  [[], {}, true],
  [['fuel', 'newEnergy'], { energy: 'electric' }, true],
  [['fuel'], { energy: 'electric' }, false],
  [['fuel'], { energy: 'hybrid' }, true],
  [['newEnergy'], {}, false],
  [['nonlocal', 'truck'], { nonlocal: true }, false],
  [['nonlocal', 'truck'], { nonlocal: true, truck: true }, true],
])('%j matches %j: %s', (kinds, traits, matches) => {
  expect(matchesKinds(kinds, { ...car, ...traits })).toBe(matches);
});

test('a point made from a rule is judged by that rule', () => {
  const entry = { ...point, ruleId: 'tail-local' };
  expect(['06T10:00', '07T10:00'].map((time) => pointBinds(book, entry, car, at(time)))).toEqual([true, false]);
});
