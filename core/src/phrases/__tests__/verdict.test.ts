import fc from 'fast-check';
import { expect, test } from 'vitest';
import { brokenRules, type JudgedRoute, verdictWords } from '..';
import rules from '../../../../rules/beijing.json';
import type { RoutePoint } from '../../api';
import {
  doubtSchema,
  findCloseCall,
  judgeTrip,
  readRulebook,
  scheduleFor,
  standingDoubts,
  type VehicleTraits,
} from '../../rules';
import { DAY_MS } from '../../time';

const rulebook = readRulebook(rules);
const NOW_MS = Date.parse('2027-01-06T05:00:00+08:00');
// Tails 1 and 6 are restricted on that Wednesday.
const LOCAL: VehicleTraits = { nonlocal: false, tail: 6, energy: 'fuel', truck: false, permits: [] };
const VISITOR: VehicleTraits = { ...LOCAL, nonlocal: true, tail: 2 };
const PERMITTED: VehicleTraits = {
  ...VISITOR,
  permits: [{ type: 'withinSixRing', from: '2027-01-01', to: '2027-01-07' }],
};

/** A 20-minute trip whose second half lies in the zones. */
function judged(vehicle: VehicleTraits | null, departure: string, zoneIds: string[] = []): JudgedRoute {
  const departMs = Date.parse(`${departure}:00+08:00`);
  const trip = {
    stretches: zoneIds.map((zoneId) => ({ zoneId, fromM: 5000, toM: 10_000, certain: true })),
    schedule: scheduleFor(rulebook, vehicle ?? LOCAL, departMs, departMs + DAY_MS),
    timeline: { departMs, alongM: [0, 10_000], timesS: [0, 1200] },
  };
  return {
    ...judgeTrip(trip, standingDoubts(rulebook, vehicle)),
    closeCall: findCloseCall(trip),
    schedule: trip.schedule,
    simulation: null,
    beyondMap: { startM: 0, endM: 0 },
    points: [],
  };
}

const CLEAR = judged(LOCAL, '2027-01-06T21:00', ['inside-ring5']);
const english = (route: JudgedRoute) => verdictWords(route, 'en', NOW_MS);
const chinese = (route: JudgedRoute) => verdictWords(route, 'zh', NOW_MS).sentence;
const passing = (kind: string, source: string, binds = true, facesCar = true) =>
  ({ point: { kind, source }, binds, facesCar }) as RoutePoint;

test('a lawful trip is clear', () => {
  expect(english(CLEAR)).toEqual({
    tone: 'clear',
    label: 'Clear',
    sentence: 'This route is clear for this car at this departure time.',
  });
});

test('a restricted trip says which rule binds, where and when', () => {
  const route = judged(LOCAL, '2027-01-06T10:00', ['inside-ring5']);
  expect(english(route)).toEqual({
    tone: 'restricted',
    label: 'Restricted',
    sentence: 'Tail-number restriction: no driving inside the 5th Ring until 20:00, and you would be there at 10:10.',
  });
  expect(chinese(route)).toBe('尾号限行：本车 20:00 前不能在五环内行驶，而路线约 10:10 经过。');
});

test('each rule is counted once, and one that never lifts is given no end', () => {
  const route = judged(VISITOR, '2027-01-06T10:00', ['municipality', 'core', 'core']);
  expect(english(route).sentence).toBe(
    'Entry permit required: no driving anywhere in Beijing, and you would be there at 10:10; the route breaks 1 more rule.',
  );
  expect(brokenRules(route, 'en', NOW_MS)[1]).toMatch(/^2nd Ring ban/);
});

test.each([
  ['No car is chosen', judged(null, '2027-01-06T10:00')],
  ['Trucks have many further limits', judged({ ...LOCAL, truck: true }, '2027-01-06T10:00')],
  ['not published yet', judged(LOCAL, '2027-06-02T10:00', ['inside-ring5'])],
])('an unknown verdict says what is not known: %s', (reason, route) => {
  expect(english(route)).toEqual({ tone: 'caution', label: 'Not known', sentence: expect.stringContaining(reason) });
});

test('a close call gives its deadline', () => {
  const endingInside = judged(LOCAL, '2027-01-06T06:34', ['inside-ring5']);
  expect(english(endingInside).sentence).toContain(
    'Arrive before the ban starts at 07:00; you have 6 minutes to spare.',
  );
  const beforeBan = { ...endingInside, closeCall: { ...endingInside.closeCall!, kind: 'leaveBy' as const } };
  expect(english(beforeBan).sentence).toContain('Be outside the 5th Ring by 07:00; you have 6 minutes to spare.');
  expect(chinese(beforeBan)).toContain('请在 07:00 前驶离五环内区域，预计只富余 6 分钟。');
  expect(english(judged(LOCAL, '2027-01-06T19:51', ['inside-ring5'])).sentence).toContain(
    'Stay outside the 5th Ring until 20:00; you are due there 1 minute later.',
  );
});

test("caveats and parts beyond the map stand in the verdict's own sentence", () => {
  const route = { ...judged(PERMITTED, '2027-01-06T08:00', ['daxing-shunyi']), beyondMap: { startM: 12_000, endM: 0 } };
  expect(english(route).sentence).toBe(
    'No known rule is broken, but some roads in Daxing and Shunyi may have rush-hour bans; ' +
      'the first 12.0 km, beyond the map, is left out.',
  );
});

test('cameras, entries that are only passed, and points for other cars or the other way leave a trip clear', () => {
  const points = [
    passing('camera', 'osm'),
    passing('restriction', 'rules'),
    passing('restriction', 'operator', false),
    passing('restriction', 'operator', true, false),
  ];
  expect(english({ ...CLEAR, points }).tone).toBe('clear');
});

test('the clear tone and wording appear only when nothing stands against them', () => {
  const ruleId = fc.constantFrom('tail-local', 'a-rule-that-the-schedule-lacks');
  const piece = fc.record({
    ruleId,
    fromM: fc.nat(99),
    toM: fc.constant(99),
    enterAt: fc.constant('2027-01-06T13:00:00Z'),
  });
  const some = <T>(item: fc.Arbitrary<T>) => fc.array(item, { minLength: 1, maxLength: 3 });
  const reservations = fc.record({
    verdict: fc.constantFrom('restricted', 'unknown'),
    violations: some(piece),
    caveats: some(piece),
    doubts: some(fc.constantFrom(...doubtSchema.options)),
    closeCall: fc.record({
      ruleId,
      kind: fc.constantFrom('leaveBy', 'arriveBy', 'enterAfter'),
      deadline: fc.constant('2027-01-07T07:00:00+08:00'),
      spareS: fc.nat(900),
    }),
    simulation: fc.constantFrom('map', 'permit'),
    beyondMap: fc.constantFrom({ startM: 900, endM: 0 }, { startM: 0, endM: 900 }),
    points: some(fc.constantFrom(passing('restriction', 'operator'), passing('restriction', 'sample'))),
  });
  const fewReservations = reservations.chain((all) => fc.subarray(Object.entries(all), { maxLength: 3 }));

  fc.assert(
    fc.property(fewReservations, fc.constantFrom('zh', 'en'), (held, lang) => {
      const route: JudgedRoute = { ...CLEAR, ...Object.fromEntries(held) };
      const { tone, label, sentence } = verdictWords(route, lang, NOW_MS);
      for (const text of [tone, label, sentence]) expect(/clear|不限行/i.test(text)).toBe(held.length === 0);
      for (const text of [label, sentence]) expect(/simulation|模拟/i.test(text)).toBe(route.simulation !== null);
      expect(tone === 'restricted').toBe(route.verdict === 'restricted' || route.violations.length > 0);
      expect(sentence).not.toMatch(/undefined|null|NaN/);
    }),
    { numRuns: 500 },
  );
});
