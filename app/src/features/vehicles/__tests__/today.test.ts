import { readRulebook, ruleBinds, type VehicleTraits } from '@bjnav/core/rules';
import { beijingInstant, MINUTE_MS } from '@bjnav/core/time';
import fc from 'fast-check';
import rules from '../../../../../rules/beijing.json';
import { todayFor } from '../today';

const rulebook = readRulebook(rules);
const local: VehicleTraits = { nonlocal: false, tail: 6, energy: 'fuel', truck: false, permits: [] };
const inner = { type: 'withinSixRing', from: '2027-01-04', to: '2027-01-10' } as const;
const visitor = (...permits) => ({ ...local, nonlocal: true, permits });

const WEDNESDAY = '2027-01-06';
const THURSDAY = '2027-01-07';
const SATURDAY = '2027-01-09';
const PAST_THE_TABLE = '2040-03-28';

const on = (date: string, clock: string, vehicle: VehicleTraits, book = rulebook) =>
  todayFor(book, vehicle, beijingInstant(date, clock), 'en');

it.each([
  [WEDNESDAY, '06:00', local, 'restricted', 'Restricted today 07:00-20:00 inside the 5th Ring'],
  [WEDNESDAY, '20:00', local, 'clear', 'No more restrictions today'],
  [THURSDAY, '08:00', local, 'clear', 'No restrictions today'],
  [WEDNESDAY, '08:00', { ...local, energy: 'electric' }, 'clear', 'No restrictions today'],
  [PAST_THE_TABLE, '08:00', local, 'caution', "Today's restrictions are not published yet"],
  [THURSDAY, '23:30', { ...local, truck: true }, 'caution', 'Further truck limits may apply'],
  [THURSDAY, '23:30', { ...visitor(inner), truck: true }, 'restricted', 'Restricted today 06:00-24:00'],
  [THURSDAY, '12:00', visitor(), 'restricted', 'permit required inside the rings, and elsewhere in Beijing too'],
  [THURSDAY, '12:00', visitor({ ...inner, type: 'sixRing' }), 'restricted', "isn't valid inside the 6th Ring"],
  [WEDNESDAY, '12:00', visitor(inner), 'restricted', 'Restricted today 07:00-20:00 on and inside the 5th Ring'],
  [THURSDAY, '12:00', visitor(inner), 'restricted', 'Restricted today 17:00-20:00 on and inside the 5th Ring'],
  [SATURDAY, '12:00', visitor(inner), 'restricted', 'Restricted all day on and inside the 2nd Ring'],
])('heads %s %s with the line that matters most (%#)', (date, clock, vehicle, tone, text) => {
  expect(on(date, clock, vehicle).headline).toEqual({ tone, text: expect.stringContaining(text) });
});

it('tells what binds now from what binds later, and leaves out what is over', () => {
  const at = (clock) =>
    on(WEDNESDAY, clock, visitor(inner)).notices.map(({ binds, title }) => `${binds} ${title.split(' on ')[0]}`);
  expect(at('08:59')).toEqual(['now 07:00-09:00', 'later 09:00-17:00', 'later 17:00-20:00', 'now All day']);
  expect(at('09:00')).toEqual(['now 09:00-17:00', 'later 17:00-20:00', 'now All day']);
  expect(at('20:00')).toEqual(['now All day']);
  expect(on(PAST_THE_TABLE, '08:00', local).notices).toMatchObject([{ binds: 'perhaps' }]);
});

it('asks for a permit on every day but those it covers, both ends included', () => {
  const asks = (date) => on(date, '23:59', visitor(inner)).notices.some(({ id }) => id === 'permit');
  expect(['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'].map(asks)).toEqual([true, false, false, true]);
});

it('calls the day a simulation only when it rests on a simulated permit', () => {
  const simulated = { ...inner, simulated: true };
  expect(on(SATURDAY, '12:00', visitor(simulated)).headline.text).toMatch(/^Simulation/);
  expect(on(SATURDAY, '12:00', visitor(simulated, inner)).headline.text).not.toMatch(/Simulation/);
});

it('is not clear while a rule cannot be read', () => {
  const newer = readRulebook({ ...rules, rules: [...rules.rules, { id: 'from-a-later-release' }] });
  expect(on(THURSDAY, '12:00', local, newer).headline.tone).toBe('caution');
});

it('gives the tail-number day, and skips holidays for the next date', () => {
  expect(on('2027-02-04', '12:00', local).tailDay).toEqual({
    title: 'Tail number 6: restricted on Wed',
    text: 'Next on Wed 17 Feb\nRotation runs to 28 Mar',
  });
  expect(on(THURSDAY, '12:00', { ...visitor(), truck: true }).tailDay).toBeNull();
  expect(on(PAST_THE_TABLE, '12:00', local).tailDay.title).toContain('not published yet');
  expect(on(THURSDAY, '12:00', { ...local, energy: 'electric' }).tailDay.title).toBe('No tail-number day');
  expect(on(THURSDAY, '12:00', { ...visitor(), energy: 'electric' }).tailDay.title).toContain('Wed');
});

it('never says clear while a ban binds or may bind, and lists every ban that binds', () => {
  const vehicles = fc.record({
    nonlocal: fc.boolean(),
    truck: fc.boolean(),
    tail: fc.nat(9),
    energy: fc.constantFrom('fuel', 'electric', 'hybrid'),
    permits: fc.subarray([{ ...inner, to: '2027-03-01' }]),
  });
  fc.assert(
    fc.property(vehicles, fc.nat(200_000), (vehicle, minutes) => {
      const atMs = beijingInstant('2026-12-20') + minutes * MINUTE_MS;
      const { headline, notices } = todayFor(rulebook, vehicle, atMs, 'zh');
      for (const rule of rulebook.rules) {
        if (rule.kind !== 'ban' || ruleBinds(rulebook.calendar, rule, vehicle, atMs) === 'no') continue;
        expect(headline.tone).not.toBe('clear');
        expect(notices.filter(({ binds }) => binds !== 'later').map(({ id }) => id)).toContain(
          rule.who.withoutPermit ? 'permit' : rule.id,
        );
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
