import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  factBits,
  findCloseCall,
  judgeTrip,
  readRulebook,
  ruleBinds,
  scheduleFor,
  type Trip,
  type VehicleTraits,
  zoneTest,
} from '..';
import shipped from '../../../../rules/beijing.json';
import { beijingInstant, DAY_MS } from '../../time';

const book = readRulebook(shipped);
const local: VehicleTraits = { nonlocal: false, tail: 6, energy: 'fuel', truck: false, permits: [] };
const tailDayAt = (clock: string) => beijingInstant('2027-01-06', clock);

/** An hour's drive at 10 m/s with one stretch inside the 5th Ring. */
const trip = (departMs: number, fromM: number, toM: number, certain = true): Trip => ({
  stretches: [{ zoneId: 'inside-ring5', fromM, toM, certain }],
  schedule: scheduleFor(book, local, departMs, departMs + DAY_MS),
  timeline: { departMs, alongM: [0, 36_000], timesS: [0, 3600] },
});

test('a ban that starts or lifts on the way binds only its part of the stretch', () => {
  expect(judgeTrip(trip(tailDayAt('06:50'), 3000, 9000), []).violations).toEqual([
    { ruleId: 'tail-local', fromM: 6000, toM: 9000, enterAt: '2027-01-06T07:00:00+08:00' },
  ]);
  expect(judgeTrip(trip(tailDayAt('19:50'), 3000, 9000), []).violations).toEqual([
    { ruleId: 'tail-local', fromM: 3000, toM: 6000, enterAt: '2027-01-06T19:55:00+08:00' },
  ]);
});

test('a trip is clear exactly when the rule binds at no minute of the stretch', () => {
  fc.assert(
    fc.property(fc.nat(1439), fc.nat(29), fc.integer({ min: 1, max: 30 }), (departMinute, reachMinute, minutes) => {
      const departMs = tailDayAt('00:00') + departMinute * 60_000;
      const bound = Array.from({ length: minutes + 1 }, (_, i) => departMs + (reachMinute + i) * 60_000).some(
        (atMs) => ruleBinds(book.calendar, book.rules[0], local, atMs) === 'yes',
      );
      const { verdict } = judgeTrip(trip(departMs, reachMinute * 600, (reachMinute + minutes) * 600), []);
      expect(verdict).toBe(bound ? 'restricted' : 'clear');
    }),
    { numRuns: 500 },
  );
});

test('what the data cannot say is unknown, never clear', () => {
  const night = trip(tailDayAt('22:00'), 0, 1000);
  const pastItsSchedule = { ...night, timeline: { ...night.timeline, departMs: tailDayAt('10:00') + 7 * DAY_MS } };
  expect(judgeTrip(pastItsSchedule, [])).toMatchObject({ verdict: 'unknown', doubts: ['calendar'] });
  expect(judgeTrip(trip(beijingInstant('2027-03-29', '10:00'), 0, 1000), [])).toMatchObject({
    verdict: 'unknown',
    doubts: ['calendar'],
  });
  expect(judgeTrip(trip(tailDayAt('10:00'), 0, 1000, false), [])).toMatchObject({
    verdict: 'unknown',
    doubts: ['missingZone'],
  });
  expect(judgeTrip(night, ['truck']).verdict).toBe('unknown');
  expect(judgeTrip(trip(tailDayAt('22:00'), 0, 1000, false), []).verdict).toBe('clear');
});

test('a close call gives the deadline and the time to spare', () => {
  expect(findCloseCall(trip(tailDayAt('06:34'), 0, 12_000))).toEqual({
    ruleId: 'tail-local',
    kind: 'leaveBy',
    deadline: '2027-01-06T07:00:00+08:00',
    spareS: 360,
  });
  expect(findCloseCall(trip(tailDayAt('19:45'), 12_000, 20_000))).toMatchObject({ kind: 'enterAfter', spareS: 300 });
  expect(findCloseCall(trip(tailDayAt('06:29'), 0, 12_000))).toBeNull();
  expect(findCloseCall(trip(tailDayAt('19:47'), 12_000, 20_000))).toBeNull();
});

test('a zone is unknown only where its missing fact would decide', () => {
  const zone = book.zones.find(({ id }) => id === 'inside-ring6-and-tongzhou')!;
  const isIn = zoneTest(zone, factBits(['tongzhou']));
  expect([isIn(factBits(['ring6.inside'])), isIn(factBits(['expressway'])), isIn(0)]).toEqual(['yes', 'no', 'unknown']);
});
