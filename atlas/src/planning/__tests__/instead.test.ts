import { describe, expect, it } from 'vitest';
import { CITY, CORE, local, localOnTailDay, permit, SUBURB, visitor, when, zoned } from './support';

const town = zoned(
  `
  x-y-a---------b---p---------q---c-d
                |   |             |
                |   k             |
                |                 |
                f-----------------g`,
  { xya: ['municipality'], ab: SUBURB, cd: SUBURB, bfgc: SUBURB, bpqc: CITY, pk: CORE },
);
const inner = visitor(permit('withinSixRing'));

describe('clearFrom', () => {
  it.each([
    ['is when the ban lifts', localOnTailDay, '15:00', '20:00'],
    ['is the end of the morning peak for a visitor', inner, '07:30', '09:00'],
    ['passes over bans that follow each other', { ...inner, tail: 6 }, '07:30', '20:00'],
    ['comes after a ban that starts on the way', localOnTailDay, '06:59', '20:00'],
    [
      'is the first day of a permit already held',
      visitor(permit('withinSixRing', '2027-01-09', '2027-01-15')),
      '11:00',
      '2027-01-09T00:00',
    ],
    ['is the end of the hours in doubt past the published rotation', local, '2029-07-11T10:00', '2029-07-11T20:00'],
  ])('%s', (_, vehicle, at, expected) => {
    expect(town.plan('p', 'q', { vehicle, at }).clearFrom).toBe(when(expected));
  });

  it.each([
    ['nothing is in the way', local, 'q'],
    ['the car has no permit', visitor(), 'q'],
    ['its permit starts in over 7 days', visitor(permit('withinSixRing', '2027-01-14', '2027-01-20')), 'q'],
    ['the ban never lifts', inner, 'k'],
    ['the vehicle is a truck, which is never clear', { ...local, truck: true }, 'q'],
  ])('is null when %s', (_, vehicle, to) => {
    expect(town.plan('p', to, { vehicle, at: '08:00' }).clearFrom).toBeNull();
  });

  it('lets a car outside leave early, by no more than it needs when 30% faster', () => {
    const { clearFrom } = town.plan('x', 'p', { vehicle: localOnTailDay });
    const toZoneS = town.best('x', 'b', { departMs: Date.parse(clearFrom!) }).durationS;
    const earlyS = (Date.parse(when('20:00')) - Date.parse(clearFrom!)) / 1000;
    expect(earlyS).toBeLessThanOrEqual(0.7 * toZoneS);
    expect(earlyS).toBeGreaterThan(0.7 * toZoneS - 90);
  });

  it('is given when a ban only lengthens the trip', () => {
    const { routes, clearFrom } = town.plan('b', 'd', { vehicle: localOnTailDay });
    expect([routes[0].verdict, clearFrom]).toEqual(['clear', when('20:00')]);
  });
});

describe('permit advice', () => {
  it.each([
    ['names the outer permit where that will do', visitor(), 'y', '11:00', { type: 'sixRing', enough: true }],
    ['names the inner permit for a trip inside', visitor(), 'q', '11:00', { type: 'withinSixRing', enough: true }],
    [
      'names it to the holder of an outer one',
      visitor(permit('sixRing')),
      'q',
      '11:00',
      { type: 'withinSixRing', enough: true },
    ],
    ['says that it is not enough in the peak', visitor(), 'q', '07:30', { type: 'withinSixRing', enough: false }],
    [
      'says that it is not enough inside the 2nd Ring',
      visitor(),
      'k',
      '11:00',
      { type: 'withinSixRing', enough: false },
    ],
    ['is not given when no permit is missing', inner, 'k', '11:00', null],
  ])('%s', (_, vehicle, to, at, advice) => {
    expect(town.plan('x', to, { vehicle, at }).permitAdvice).toEqual(advice);
  });
});

describe('the station option', () => {
  const station = (id: string, parkingMapped = false) => ({
    id,
    name: `${id}站`,
    nameEn: id,
    parkingMapped,
    ...town.place(id),
  });
  const optionAmong = (stations: ReturnType<typeof station>[], from = 'x', to = 'p') => {
    town.pack.stations = stations;
    return town.plan(from, to, { vehicle: localOnTailDay }).stationOption;
  };

  it('is a lawful drive to the station outside the zone that suits the whole trip', () => {
    expect(optionAmong([station('bp'), station('g'), station('ab'), station('d')])).toMatchObject({
      station: { id: 'ab', name: 'ab站' },
      parkingMapped: false,
      route: { verdict: 'clear', end: { label: 'ab站' } },
    });
  });

  it('prefers a station with a mapped car park', () => {
    expect(optionAmong([station('ab'), station('a', true)])).toMatchObject({
      station: { id: 'a' },
      parkingMapped: true,
    });
  });

  it('passes over a station at the start itself', () => {
    expect(optionAmong([station('x', true), station('g')])?.station.id).toBe('g');
  });

  it('is not offered from inside the zone, for a lawful trip, or with no station outside', () => {
    expect(optionAmong([station('ab')], 'q', 'p')).toBeNull();
    expect(optionAmong([station('ab')], 'x', 'd')).toBeNull();
    expect(optionAmong([station('bp')])).toBeNull();
  });
});
