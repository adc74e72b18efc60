import { beijingDate, beijingInstant } from '@bjnav/core/time';
import { hebeiCar, localCar, rulebook, wednesday } from '@/features/route/__tests__/trips';
import { type Day, notBefore, weekFor } from '../week';

const drawn = ({ hours }: Day) =>
  hours.map(({ mark }) => (mark ? { restricted: '#', caution: '?' }[mark] : '.')).join('');

test('marks the hours of each tail day from today to 7 days ahead', () => {
  const { days } = weekFor(rulebook, localCar, wednesday('00:30'));
  expect(days.filter(({ mark }) => mark).map((day) => [beijingDate(day.startMs), drawn(day)])).toEqual([
    ['2027-01-06', '.......#############....'],
    ['2027-01-13', '.......#############....'],
  ]);
});

test('sets a ban that never lifts apart, and marks the days after a permit ends', () => {
  const car = { ...hebeiCar, permits: [{ type: 'withinSixRing', from: '2027-01-03', to: '2027-01-09' } as const] };
  const { days, constant } = weekFor(rulebook, car, wednesday('10:00'));
  expect(constant.map(({ ruleId }) => ruleId)).toEqual(['core-ban']);
  expect(days.slice(2, 5).map(drawn)).toEqual([
    '.......##........###....',
    '........................',
    '########################',
  ]);
});

test('does not show days past the rotation as free', () => {
  expect(drawn(weekFor(rulebook, localCar, beijingInstant('2040-01-04')).days[0])).toBe('.......?????????????....');
});

test('moves a time that has gone by to the next step', () => {
  expect(notBefore(wednesday('10:03'), wednesday('10:00'))).toBe(wednesday('10:10'));
  expect(notBefore(wednesday('10:03'), wednesday('19:47'))).toBe(wednesday('19:47'));
});
