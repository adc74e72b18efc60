import { describe, expect, it } from 'vitest';
import { drawn } from '../../planning/__tests__/support';

const oneWay = { oneway: 'yes' };
const motorway = { highway: 'motorway' };
const ramp = { highway: 'motorway_link' };

describe('the way chosen', () => {
  const block = `
    a---b-------c---d
        |       |
        e-------f`;

  it('is the quicker road, not the shorter', () => {
    const map = drawn(block, { ways: { ab: {}, cd: {}, bc: { highway: 'living_street' }, befc: {} } });
    expect(map.best('a', 'd').way).toBe('abefcd');
  });

  it('keeps to a mapped speed limit', () => {
    const map = drawn(block, { ways: { ab: {}, cd: {}, bc: { maxspeed: '5' }, befc: {} } });
    expect(map.best('a', 'd').way).toBe('abefcd');
  });

  it('obeys a one-way street', () => {
    const map = drawn(block, { ways: { ab: {}, cd: {}, bc: oneWay, befc: {} } });
    expect([map.best('a', 'd').way, map.best('d', 'a').way]).toEqual(['abcd', 'dcfeba']);
  });

  it('runs along one segment when both ends are on it, or round the block if that is against the traffic', () => {
    const drawing = `
      a-p---q-b-z
      |       |
      d-------c`;
    const twoWay = drawn(drawing, { ways: { apqb: {}, bcda: { name: '后街' }, bz: {} } });
    expect(twoWay.best('q', 'p')).toMatchObject({ way: 'qp', distanceM: 200 });
    const circuit = drawn(drawing, { ways: { apqb: oneWay, bcda: oneWay, bz: {} } });
    expect([circuit.best('p', 'q').way, circuit.best('q', 'p').way]).toEqual(['pq', 'qbcdap']);
  });
});

describe('turn restrictions', () => {
  const crossroads = `
        n---p
        |   |
    w---x---e
        |
        s`;
  const ways = { sx: {}, xn: oneWay, xw: {}, ex: oneWay, npe: oneWay };

  it.each([
    [[], 'sxw'],
    [[{ from: 'sx', via: 'x', to: 'xw', restriction: 'no_left_turn' }], 'sxnpexw'],
    [[{ from: 'sx', via: 'x', to: 'xn', restriction: 'only_straight_on' }], 'sxnpexw'],
  ])('by node: %j gives %s', (restrictions, way) => {
    expect(drawn(crossroads, { ways, restrictions }).best('s', 'w').way).toBe(way);
  });

  it('by way bind only a car that drives the whole run', () => {
    const map = drawn(
      `
      f---e-------d
          |       |
      a---b-------c
          |
          s`,
      {
        ways: { ab: oneWay, bcde: oneWay, ef: oneWay, be: oneWay, sb: oneWay },
        restrictions: [{ from: 'ab', via: ['be'], to: 'ef', restriction: 'no_u_turn' }],
      },
    );
    expect(map.best('a', 'f').way).toBe('abcdef');
    expect(map.best('s', 'f').way).toBe('sbef');
    expect(map.best('a', 'be').way).toBe('ab');
  });
});

describe('a compound or car park', () => {
  const drawing = `
    a---b-p-q-c---d
        |     |
        ${'\n'.repeat(40)}
        e-----f`;
  const round = { ab: {}, cd: {}, befc: {} };

  it.each([{ highway: 'service', service: 'parking_aisle' }, { access: 'destination' }])(
    'is never a way through, however much it saves: %j',
    (tags) => {
      const map = drawn(drawing, { ways: { ...round, bpqc: tags } });
      expect(map.routes('a', 'd').map(({ way }) => way)).toEqual(['abefcd']);
      expect([map.best('a', 'q').way, map.best('p', 'd').way]).toEqual(['abpq', 'pqcd']);
    },
  );

  it('leads to the public streets behind its gates', () => {
    const gate = { highway: 'service' };
    const map = drawn(drawing, { ways: { ...round, bp: gate, pq: { highway: 'residential' }, qc: gate } });
    expect([map.best('a', 'pq').way, map.best('a', 'd').way]).toEqual(['abp', 'abefcd']);
  });
});

describe('alternatives', () => {
  it('are up to three routes that really differ, quickest first, each named by its roads', () => {
    const map = drawn(
      `
         c----------------------------------d

      a-b------------------------------------g-h


         e----------------------------------f

         i----------------------------------j`,
      {
        cellM: 200,
        ways: {
          ab: {},
          gh: {},
          bg: { name: '中路' },
          bcdg: { name: '北路' },
          befg: { name: '南路' },
          bijg: { name: '远路' },
        },
      },
    );
    expect(map.routes('a', 'h').map(({ via }) => via)).toEqual([['中路'], ['北路'], ['南路']]);
  });

  it('leave out a small variation and a long way round', () => {
    const map = drawn(
      `
             p-q
      a-b---c---d------------------e-f
      ${'\n'.repeat(10)}
        g--------------------------h`,
      { cellM: 200, ways: { abcdef: {}, cpqd: {}, bghe: {} } },
    );
    expect(map.routes('a', 'f').map(({ way }) => way)).toEqual(['abcdef']);
  });

  it('never leave an expressway just to rejoin it', () => {
    const map = drawn(
      `
      a-b--------------------------------------c-d

         e------------------------------------f`,
      {
        cellM: 100,
        ways: { abcd: { ...motorway, maxspeed: '40' }, be: ramp, ef: { highway: 'trunk', ...oneWay }, fc: ramp },
      },
    );
    expect(map.routes('a', 'd').map(({ way }) => way)).toEqual(['abcd']);
  });
});

describe('driving times', () => {
  const map = drawn('a---------b', { ways: { ab: {} }, cellM: 500 });
  const kmh = (at: string) => (3.6 * 5000) / map.best('a', 'b', { at }).durationS;

  it('are slowest in the workday peaks and fastest at night', () => {
    expect(kmh('08:00') / kmh('13:00')).toBeCloseTo(23 / 29, 2);
    expect(kmh('18:00') / kmh('13:00')).toBeCloseTo(23 / 29, 2);
    expect(kmh('23:58') / kmh('13:00')).toBeCloseTo(41 / 29, 2);
  });

  it('have no peak at weekends or on holidays', () => {
    expect([kmh('2027-01-09T18:00'), kmh('2027-02-10T18:00')]).toEqual([kmh('13:00'), kmh('13:00')]);
  });

  it('allow more for a left turn than for a right, and more for either than for going straight', () => {
    const crossroads = drawn('  n\n\nw x e\n\n  s', { ways: { sxn: {}, wxe: {} }, cellM: 100 });
    const [left, right, straight] = ['w', 'e', 'n'].map((end) => crossroads.best('s', end).durationS);
    expect(left).toBeGreaterThan(right);
    expect(right).toBeGreaterThan(straight);
  });
});
