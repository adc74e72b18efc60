import { beijingInstant, beijingIso } from '@bjnav/core/time';
import { expect, it } from 'vitest';
import { readDeparture, readVehicle } from '../question';

// Still 5 January in UTC.
const NOW = beijingInstant('2027-01-06', '01:00');

it.each([
  [undefined, '2027-01-06T01:00:00+08:00'],
  ['8：30', '2027-01-06T08:30:00+08:00'],
  ['明天8:30', '2027-01-07T08:30:00+08:00'],
  ['Tomorrow 5:15 PM', '2027-01-07T17:15:00+08:00'],
  ['2027/2/1 07:00', '2027-02-01T07:00:00+08:00'],
  ['2027-02-01T07:00:00Z', '2027-02-01T15:00:00+08:00'],
])('departs at %s', (typed, expected) => {
  expect(beijingIso(readDeparture(typed, NOW))).toBe(expected);
});

it('does not take a date alone for midnight', () => {
  expect(() => readDeparture('2027-01-07', NOW)).toThrow('needs a time of day');
});

it('takes the traits from the plate, and starts an undated permit on the day of the trip', () => {
  expect(readVehicle({ plate: '冀af12346', permit: ['sixring'] }, NOW)).toEqual({
    nonlocal: true,
    tail: 6,
    energy: 'hybrid',
    truck: false,
    permits: [{ type: 'sixRing', from: '2027-01-06', to: '2027-01-12' }],
  });
});

it.each([
  [{ plate: 'A12345' }, 'must start with a province'],
  [{ plate: '京AF12345', energy: 'electric' }, 'The plate says that the car is hybrid'],
  [{ plate: '冀A12345', permit: ['fifthRing'] }, '--permit: "fifthRing" is not one of'],
  [{ truck: true }, 'need --plate'],
])('refuses %j', (options, message) => {
  expect(() => readVehicle(options, NOW)).toThrow(message);
});
