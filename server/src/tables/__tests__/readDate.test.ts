import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readDate, readInstant } from '../readDate';
import { readNumber } from '../readNumber';

it.each([
  '2027-01-15',
  '2027/1/15',
  '2027.01.15',
  '20270115',
  '2027年1月15日',
  '２０２７－０１－１５',
  '15/01/2027',
  '1/15/2027',
  '15 Jan 2027',
  'January 15, 2027',
  '2027-01-15 00:00:00',
  '2027-01-14T16:00:00.000Z',
])('reads the date %s', (typed) => {
  expect(readDate(typed)).toBe('2027-01-15');
});

it.each(['', '2027-02-30', '2027-13-01', '15/01/27', '2027-01', '15 Foo 2027', '46402', 'soon'])(
  'refuses the date %j',
  (typed) => {
    expect(() => readDate(typed)).toThrow('is not a date');
  },
);

it('does not guess between day first and month first', () => {
  expect(() => readDate('01/02/2027')).toThrow('"01/02/2027" could be day first or month first');
});

it.each([
  '2027-01-06T15:30:00+08:00',
  '2027-01-06T15:30+0800',
  '2027-01-06T07:30:00.000Z',
  '2027-01-06 07:30:00 UTC',
  '2027-01-06T02:00:00-05:30',
  '2027-01-06 15:30',
  '2027年1月6日15：30',
  '6 Jan 2027, 3:30 PM',
  '1799220600',
  '1799220600000',
])('reads the instant %s', (typed) => {
  expect(readInstant(typed)).toBe(Date.parse('2027-01-06T15:30:00+08:00'));
});

it.each(['2027-01-06 24:30', '2027-01-06 08:60', '2027-01-06 13:00 pm'])('refuses the instant %s', (typed) => {
  expect(() => readInstant(typed)).toThrow('no such time of day');
});

it('reads back any ISO instant to the millisecond', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), (atMs) => readInstant(new Date(atMs).toISOString()) === atMs),
  );
});

it('reads numbers with either decimal mark, and nothing else', () => {
  expect(['39.5', ' 39,5 ', '３９．５', '+3.95e1'].map(readNumber)).toEqual([39.5, 39.5, 39.5, 39.5]);
  for (const typed of ['', '0x10', '1,234.5', 'Infinity', '1e999', '39.5N'])
    expect(() => readNumber(typed)).toThrow('not a number');
});
