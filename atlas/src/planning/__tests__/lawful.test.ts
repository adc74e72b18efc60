import { routeReplySchema } from '@bjnav/core/api';
import type { Fact } from '@bjnav/core/rules';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { beijingRulebook } from '../../testing';
import { CITY, CORE, drawn, local, localOnTailDay, permit, SUBURB, visitor, when, zoned } from './support';

// The way through the city is 10 km and takes 21 minutes by day. The bypass is 18 km, and p is 1 km from it.
const TOWN = `
  a-b---p---------q-------c-d
    |   |                 |
    e---r                 |
    |                     |
    f---------------------g`;
const townWith = (through: Fact[], round: Fact[] = SUBURB) =>
  zoned(TOWN, { ab: SUBURB, cd: SUBURB, be: SUBURB, er: SUBURB, efgc: round, bpqc: through, pr: through });
const town = townWith(CITY);
const [THROUGH, ROUND] = ['abpqcd', 'abefgcd'];
const tailDay = (at: string) => ({ vehicle: localOnTailDay, at });

describe('a lawful route', () => {
  it('goes round a closed zone, and no unlawful one is offered beside it', () => {
    expect(town.best('a', 'd', { vehicle: local })).toMatchObject({ way: THROUGH, verdict: 'clear' });
    expect(town.routes('a', 'd', tailDay('11:00'))).toMatchObject([{ way: ROUND, verdict: 'clear', violations: [] }]);
  });

  it.each([
    ['06:20', THROUGH],
    ['06:50', ROUND],
    ['19:50', ROUND],
    ['19:59', THROUGH],
  ])('is judged at its time of passing: leaving at %s takes %s', (at, way) => {
    expect(town.best('a', 'd', tailDay(at))).toMatchObject({ way, verdict: 'clear' });
  });

  it('gets out by a near exit before a ban starts', () => {
    expect(town.best('p', 'd', tailDay('06:56'))).toMatchObject({ way: 'prefgcd', verdict: 'clear' });
  });

  it('comes in by a later entry once a ban has lifted', () => {
    expect(town.best('a', 'q', tailDay('19:35'))).toMatchObject({ way: 'abefgcq', verdict: 'clear' });
  });

  it('never circles to pass the time', () => {
    expect(town.best('a', 'bp', tailDay('19:50'))).toMatchObject({ way: 'ab', broken: ['tail-local'] });
  });

  it('follows rules that are replaced, on the same map', () => {
    const rules = beijingRulebook.rules.map((rule) => (rule.id === 'tail-local' ? { ...rule, zone: 'core' } : rule));
    expect(town.best('a', 'd', { ...tailDay('11:00'), rulebook: { ...beijingRulebook, rules } }).way).toBe(THROUGH);
  });
});

describe('with no lawful route', () => {
  it('a trip wholly inside a zone is restricted from end to end', () => {
    expect(town.best('pq', 'q', tailDay('11:00'))).toMatchObject({
      verdict: 'restricted',
      violations: [{ ruleId: 'tail-local', fromM: 0, toM: 2500, enterAt: when('11:00') }],
      restrictionIds: ['tail-local'],
    });
  });

  it('a car that starts inside leaves by a near exit, and is shown the direct line too', () => {
    expect(town.routes('p', 'd', tailDay('11:00')).map(({ way }) => way)).toEqual(['prefgcd', 'pqcd']);
  });

  it('a permit that ends at midnight is missed from then on', () => {
    const vehicle = visitor(permit('withinSixRing', '2027-01-03', '2027-01-09'));
    const { violations } = town.best('a', 'd', { vehicle, at: '2027-01-09T23:55' });
    const midnight = { enterAt: when('2027-01-10T00:00'), fromM: expect.closeTo(3500, -3) };
    expect(violations).toMatchObject([
      { ruleId: 'permit-any', ...midnight },
      { ruleId: 'permit-inner', ...midnight },
    ]);
  });

  it('every rule is listed where one ban follows another', () => {
    const vehicle = { ...visitor(permit('withinSixRing')), tail: 6 };
    expect(town.best('pq', 'q', { vehicle, at: '08:58' }).broken).toEqual(['peak-nonlocal', 'tail-nonlocal']);
  });

  it('a rule that cannot be avoided never excuses breaking one that can', () => {
    expect(townWith(CORE).routes('a', 'd', { vehicle: visitor() })).toMatchObject([
      { way: ROUND, broken: ['permit-any', 'permit-inner'] },
    ]);
  });

  it('a car that is unlawful all the way takes no detour to shorten a second breach', () => {
    const vehicle = { ...visitor(), tail: 6 };
    expect(town.best('p', 'd', { vehicle })).toMatchObject({
      way: 'pqcd',
      broken: ['permit-any', 'permit-inner', 'tail-nonlocal'],
    });
  });

  it('one rule broken for long comes before two broken briefly', () => {
    const map = zoned(TOWN, { abp: [], pq: ['ring6.inside', 'avenue.fuxing'], qcd: [], befgc: ['ring6.inside'] });
    expect(map.best('a', 'd', { vehicle: visitor(permit('sixRing')) })).toMatchObject({
      way: ROUND,
      broken: ['permit-inner'],
    });
  });
});

describe('a close call', () => {
  it('gives the deadline for arriving or being out, when half as long again would miss it', () => {
    const { closeCall, verdict, durationS } = town.best('p', 'q', tailDay('06:45'));
    expect(verdict).toBe('clear');
    expect(closeCall).toEqual({
      ruleId: 'tail-local',
      kind: 'arriveBy',
      deadline: when('07:00'),
      spareS: 900 - durationS,
    });
    expect(town.best('p', 'd', tailDay('06:35')).closeCall).toMatchObject({ kind: 'leaveBy', deadline: when('07:00') });
    expect(town.best('p', 'q', tailDay('06:30')).closeCall).toBeNull();
  });

  it('warns against coming early to a ban that is about to lift', () => {
    expect(town.best('a', 'q', tailDay('19:30')).closeCall).toMatchObject({
      kind: 'enterAfter',
      deadline: when('20:00'),
    });
  });
});

describe('the verdict is unknown', () => {
  it('with no vehicle', () => {
    expect(town.best('a', 'd')).toMatchObject({ way: THROUGH, verdict: 'unknown', doubts: ['noVehicle'] });
  });

  it('for a truck, which still keeps out of its bans', () => {
    const vehicle = { ...local, truck: true };
    expect(town.best('a', 'd', { vehicle })).toMatchObject({ way: ROUND, verdict: 'unknown', doubts: ['truck'] });
  });

  it('past the published rotation, unless the route can keep out of the zone', () => {
    const asking = { vehicle: local, at: '2029-07-11T10:00' };
    expect(town.best('a', 'q', asking)).toMatchObject({ way: 'abpq', verdict: 'unknown', doubts: ['calendar'] });
    expect(town.routes('a', 'd', asking)).toMatchObject([{ way: ROUND, verdict: 'clear' }]);
  });

  it('when the map lacks a zone that matters', () => {
    const map = townWith(SUBURB);
    map.pack.info.missingFacts = ['ring5.inside', 'ring5.on', 'ring5.ramp', 'ring5.service'];
    expect(map.best('a', 'd', tailDay('11:00'))).toMatchObject({ verdict: 'unknown', doubts: ['missingZone'] });
    expect(map.best('a', 'd', { vehicle: local }).verdict).toBe('clear');
  });
});

describe('caveats', () => {
  const vehicle = visitor(permit('withinSixRing'));

  it("keep a visitor off the 2nd Ring's outer service roads unless an end needs them", () => {
    const map = townWith([...CITY, 'ring2.service']);
    expect(map.routes('a', 'd', { vehicle })).toMatchObject([{ way: ROUND, caveats: [] }]);
    expect(map.best('a', 'p', { vehicle })).toMatchObject({
      verdict: 'clear',
      caveats: [{ ruleId: 'ring2-service-roads' }],
    });
  });

  it('give way to a real ban', () => {
    const route = townWith(CORE, [...CITY, 'ring2.service']).best('a', 'd', { vehicle });
    expect(route).toMatchObject({ way: ROUND, verdict: 'clear', caveats: [{ ruleId: 'ring2-service-roads' }] });
  });

  it('are only told when the rules do not say to avoid them', () => {
    const route = townWith([...SUBURB, 'daxing']).best('a', 'd', { vehicle, at: '08:00' });
    expect(route).toMatchObject({ way: THROUGH, verdict: 'clear', caveats: [{ ruleId: 'peak-daxing-shunyi' }] });
  });
});

describe('a route', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('is a simulation only when a simulated permit is what makes it lawful', () => {
    const simulated = { ...permit('withinSixRing'), simulated: true };
    expect(town.best('a', 'd', { vehicle: visitor(simulated) }).simulation).toBe('permit');
    expect(town.best('a', 'd', { vehicle: visitor(simulated, permit('withinSixRing')) }).simulation).toBeNull();
  });

  it('carries what guidance needs with no network', () => {
    const map = drawn('a-b-c-d-e-f\n\n  x   y', {
      cellM: 500,
      ways: { ab: {}, bc: { tunnel: 'yes' }, cde: {}, ef: {}, bx: {}, dy: { highway: 'service' } },
      facts: { ef: ['ring5.inside'] },
    });
    const reply = map.plan('a', 'f', tailDay('11:00'));
    const [{ polyline, timesS, durationS, tunnels, stretches, schedule }] = routeReplySchema.parse(reply).routes;
    expect([timesS.length, timesS[0], timesS.at(-1)]).toEqual([polyline.length, 0, durationS]);
    expect(tunnels).toEqual([{ fromM: 1000, toM: 2000 }]);
    expect(stretches).toContainEqual({
      zoneId: 'inside-ring5',
      certain: true,
      fromM: 4000,
      toM: 5000,
      lastExitM: 1000,
    });
    expect(schedule.closures).toMatchObject([
      { ruleId: 'tail-local', periods: [{ fromMs: Date.parse(when('07:00')), toMs: Date.parse(when('20:00')) }] },
    ]);
  });

  it("planned late in the evening knows of the next morning's ban", () => {
    expect(town.best('a', 'd', tailDay('2027-01-05T22:00')).schedule.closures).toMatchObject([
      { ruleId: 'tail-local' },
    ]);
  });

  it('is the same whatever the time zone of the process', () => {
    const [beijing, honolulu] = ['Asia/Shanghai', 'Pacific/Honolulu'].map((zone) => {
      vi.stubEnv('TZ', zone);
      return { offset: new Date(0).getTimezoneOffset(), reply: town.plan('a', 'q', tailDay('06:55')) };
    });
    expect(honolulu.offset).not.toBe(beijing.offset);
    expect(honolulu.reply).toEqual(beijing.reply);
  });
});
