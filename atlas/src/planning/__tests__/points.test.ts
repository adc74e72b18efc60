import type { RestrictionPoint } from '@bjnav/core/api';
import { type LatLng, moveBy } from '@bjnav/core/geo';
import { restrictionPoint } from '@bjnav/core/testing';
import { describe, expect, it } from 'vitest';
import { CITY, local, localOnTailDay, permit, SUBURB, visitor, zoned } from './support';

const point = (id: string, at: LatLng, terms: Partial<RestrictionPoint> = {}) =>
  restrictionPoint(id, { ...at, ...terms });

describe('points along a route', () => {
  // Each half is 5 km and takes about ten minutes.
  const road = zoned('a---------b---------c', { ab: SUBURB, bc: CITY });
  const beside = (place: string, metres: number) => moveBy(road.place(place), 0, metres);

  it('count within 50 m, in driving order', () => {
    const points = [
      point('second', beside('bc', 49)),
      point('too far', beside('b', 51)),
      point('first', beside('ab', 30)),
    ];
    const route = road.best('a', 'c', { points, vehicle: local });
    expect(route.restrictionIds).toEqual(['first', 'second']);
    expect(route.points[0]).toMatchObject({ alongM: 2500, gapM: 30, binds: true });
  });

  it('count only if active when the car passes', () => {
    const points = [
      point('over by then', road.at('c'), { activeHours: '10:00-11:10' }),
      point('begun by then', road.at('c'), { activeHours: '11:10-12:00' }),
      point('expired', road.at('b'), { validTo: '2027-01-05' }),
    ];
    expect(road.best('a', 'c', { points }).restrictionIds).toEqual(['begun by then']);
  });

  it('are listed whether or not they bind this car or face it', () => {
    const points = [point('visitors', road.at('b'), { appliesTo: ['nonlocal'], direction: 270 })];
    expect(road.best('a', 'c', { points, vehicle: local }).points).toMatchObject([{ binds: false, facesCar: false }]);
    const vehicle = visitor(permit('withinSixRing'));
    expect(road.best('c', 'a', { points, vehicle }).points).toMatchObject([{ binds: true, facesCar: true }]);
  });

  it('count on the way back past them, when that is the pass that matters', () => {
    const outAndBack = (terms: Partial<RestrictionPoint>) =>
      road.best('ab', 'a', { heading: 90, points: [point('twice', moveBy(road.place('ab'), 90, 500), terms)] }).points;
    expect(outAndBack({ direction: 270 })).toMatchObject([{ alongM: 4500, facesCar: true }]);
    expect(outAndBack({ activeHours: '11:05-12:00' })).toMatchObject([{ alongM: 4500 }]);
  });

  describe('that are made from a rule', () => {
    const points = ['ab', 'b', 'bc'].map((place) =>
      point(place, road.place(place), { source: 'rules', ruleId: 'tail-local' }),
    );

    it('count that rule once', () => {
      expect(road.best('a', 'c', { points, vehicle: localOnTailDay }).restrictionIds).toEqual(['tail-local']);
      expect(road.best('a', 'c', { points, vehicle: local }).restrictionIds).toHaveLength(1);
    });

    it('do not bind a car that passes outside the zone', () => {
      expect(road.best('a', 'ab', { points, vehicle: localOnTailDay }).points).toMatchObject([{ binds: false }]);
    });
  });
});
