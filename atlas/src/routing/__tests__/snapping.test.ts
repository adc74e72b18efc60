import { moveBy } from '@bjnav/core/geo';
import { describe, expect, it } from 'vitest';
import { CITY, drawn, localOnTailDay, permit, SUBURB, visitor } from '../../planning/__tests__/support';

const [NORTH, EAST, SOUTH, WEST] = [0, 90, 180, 270];
const oneWay = { oneway: 'yes' };
const motorway = { highway: 'motorway' };
const failure = (code: string) => expect.objectContaining({ code });

describe('a place', () => {
  const drawing = `
    a-------b
            |
    c-------d---z`;
  const streets = { cdz: {}, bd: {}, ca: {} };

  it.each([motorway, { tunnel: 'yes' }, { bridge: 'yes', layer: '1' }])(
    'beside %j snaps to a street, unless it is within 10 m of the centre line',
    (tags) => {
      const map = drawn(drawing, { ways: { ...streets, ab: tags } });
      expect(map.best(moveBy(map.place('ab'), SOUTH, 12), 'z').way).toBe('dz');
      expect(map.best(moveBy(map.place('ab'), SOUTH, 8), 'z').way).toBe('bdz');
    },
  );

  it('under a flyover is on the street', () => {
    const map = drawn('  n-p\n\nw---e-z\n\n  s', { ways: { sn: { bridge: 'yes' }, npe: {}, wez: {} } });
    expect(map.best('we', 'z').way).toBe('ez');
  });

  it('on an island of roads moves to the network nearby, unless the trip stays on the island', () => {
    const map = drawn(drawing, { ways: { ab: {}, cd: {}, dz: { name: '东街' } } });
    expect([map.best('ab', 'z').way, map.best('z', 'ab').way, map.best('a', 'b').way]).toEqual(['dz', 'zd', 'ab']);
  });

  it('beside a closed avenue is reached by its back street, but a pin on the avenue is not', () => {
    const map = drawn(drawing, { ways: { ...streets, ab: {} }, facts: { ab: ['avenue.fuxing'] } });
    const asking = { vehicle: visitor(permit('withinSixRing')) };
    const building = moveBy(map.place('ab'), SOUTH, 30);
    expect(map.best('z', building).way).toBe('zdb');
    expect(map.best('z', building, asking)).toMatchObject({ way: 'zd', verdict: 'clear' });
    expect(map.best('z', 'ab', asking).broken).toEqual(['core-ban']);
  });
});

describe('a place just inside a zone', () => {
  function mapWith(facts: Parameters<typeof drawn>[1]['facts']) {
    const map = drawn(
      `
      z-a-------b
       1---------2

        c-------d
       4---------3`,
      { ways: { zab: {}, acd: {} }, facts },
    );
    const outline = [...'12341'].map(map.at).map(({ lat, lng }): [number, number] => [lat, lng]);
    map.pack.info.shapes = [{ fact: 'ring5.inside', kind: 'area', parts: [outline] }];
    return { ...map, justInside: moveBy(map.place('12'), SOUTH, 5) };
  }

  it('takes a street inside, though one outside is nearer', () => {
    const map = mapWith({ zab: SUBURB, acd: CITY });
    expect(map.best('z', map.justInside, { vehicle: localOnTailDay })).toMatchObject({
      way: 'zac',
      broken: ['tail-local'],
    });
  });

  it('is restricted even when no street inside is near', () => {
    const map = mapWith({ zab: SUBURB, acd: SUBURB });
    expect(map.best('z', map.justInside, { vehicle: localOnTailDay }).broken).toEqual(['tail-local']);
    expect(map.best(map.justInside, 'z', { vehicle: localOnTailDay }).broken).toEqual(['tail-local']);
  });
});

describe('a car on the move', () => {
  it('sets off along its heading', () => {
    const map = drawn('a---p---b\n\nd-------c', { ways: { apb: {}, bcda: { name: '后街' } } });
    expect([WEST, EAST].map((heading) => map.best('p', 'a', { heading }).way)).toEqual(['pa', 'pbcda']);
  });

  it('is on the carriageway that runs its way, though the other is nearer', () => {
    const map = drawn('a-------------------b\nd-------------------c', {
      cellM: 20,
      ways: { ba: motorway, dc: motorway, cb: oneWay, ad: oneWay },
    });
    expect(map.best(moveBy(map.place('ab'), SOUTH, 4), 'b', { heading: EAST }).way).toBe('cb');
  });

  const ringRoad = drawn(
    `
    a-------------------b-------------------c---------d

    e-------------------------f-------------------g---h`,
    {
      cellM: 10,
      ways: {
        abcd: { highway: 'trunk', name: '三环', ...oneWay },
        efgh: { highway: 'secondary', name: '三环辅路', ...oneWay },
        bf: { highway: 'trunk_link', ...oneWay },
        cg: { highway: 'trunk_link', ...oneWay },
        dh: {},
      },
    },
  );

  it('is on the 主路 or the 辅路 as the driver says', () => {
    const onMain = ringRoad.place('ab');
    const onService = moveBy(onMain, SOUTH, 20);
    expect(ringRoad.best(onMain, 'fg', { heading: EAST, startOn: 'service' }).way).toBe('f');
    expect(ringRoad.best(onService, 'fg', { heading: EAST, startOn: 'main' }).way).toBe('bf');
  });

  it('is told where the other of the two runs beside it', () => {
    expect(ringRoad.best('a', 'd').parallels).toEqual([{ on: 'main', otherOffsetM: 20, fromM: 0, toM: 500 }]);
    expect(ringRoad.best('e', 'h').parallels).toEqual([{ on: 'service', otherOffsetM: -20, fromM: 0, toM: 500 }]);
  });

  describe('at speed', () => {
    const drawing = `
      a---pb---------c
      ${'\n'.repeat(8)}
           d---------e`;
    const fast = { heading: EAST, speed: 15 };

    it('is not sent into a turn that is too near to take', () => {
      const map = drawn(drawing, { cellM: 20, ways: { apbc: {}, bd: {}, ced: {} } });
      expect([map.best('p', 'd', { ...fast, speed: 2 }).way, map.best('p', 'd', fast).way]).toEqual(['pbd', 'pbced']);
    });

    it('is, when running on would break a rule', () => {
      const map = drawn(drawing, { cellM: 20, ways: { apb: {}, bd: {}, bced: {} }, facts: { bced: CITY } });
      expect(map.best('p', 'd', { ...fast, vehicle: localOnTailDay })).toMatchObject({ way: 'pbd', verdict: 'clear' });
    });
  });
});

describe('an end beyond the map', () => {
  const map = drawn(
    `
    a---b-----c
        d-----e

        f------g`,
    { cellM: 200, ways: { abdf: {}, cb: motorway, de: motorway, fg: { highway: 'residential' } } },
  );
  const eastOf = (km: number) => moveBy(map.at('g'), EAST, km * 1000);

  it('takes the nearest main way in or out, and says how much it leaves out', () => {
    const [inward, outward] = [map.best(eastOf(10), 'a'), map.best('a', eastOf(10))];
    expect([inward.way, outward.way]).toEqual(['cba', 'abde']);
    expect(inward.beyondMap).toEqual({ startM: expect.closeTo(10_200, -2), endM: 0 });
    expect(outward.beyondMap).toEqual({ startM: 0, endM: expect.closeTo(10_200, -2) });
  });

  it('is refused past 30 km, naming which end', () => {
    expect(map.best(eastOf(29.9), 'a').way).toBe('cba');
    expect(() => map.plan(eastOf(30.1), 'a')).toThrow(failure('start_off_map'));
    expect(() => map.plan('a', eastOf(30.1))).toThrow(failure('end_off_map'));
    expect(() => map.plan('a', { lat: -90, lng: 180 })).toThrow(failure('end_off_map'));
  });
});

it('refuses the same start and end, and ends that no road joins', () => {
  const map = drawn('a-b-c        y-z', { cellM: 500, ways: { ab: {}, bc: { name: '东街' }, yz: {} } });
  expect(() => map.plan('a', 'a')).toThrow(failure('same_start_and_end'));
  expect(() => map.plan('ab', moveBy(map.place('ab'), NORTH, 40))).toThrow(failure('same_start_and_end'));
  expect(() => map.plan('a', 'z')).toThrow(failure('no_route'));
  expect(() => map.plan(moveBy(map.at('a'), WEST, 5000), moveBy(map.at('a'), WEST, 9000))).toThrow(failure('no_route'));
});
