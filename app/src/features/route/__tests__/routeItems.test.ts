import type { RestrictionPoint, Route } from '@bjnav/core/api';
import { measureLine } from '@bjnav/core/geo';
import type { VehicleTraits } from '@bjnav/core/rules';
import { beijingInstant, beijingIso } from '@bjnav/core/time';
import { countText, routeItems } from '../routeItems';
import { routeLines } from '../routeScene';
import { hebeiCar, localCar, point, rulebook, tenKilometres, through, wednesday } from './trips';

const nowMs = wednesday('10:00');
const itemsOf = (route: Route, vehicle: VehicleTraits) => routeItems(route, { rulebook, vehicle, lang: 'en', nowMs });
const passed = (place: RestrictionPoint, alongM: number, binds = true, facesCar = true) => ({
  point: place,
  alongM,
  binds,
  facesCar,
  gapM: 30,
  passAt: beijingIso(nowMs + alongM * 120),
});

const visit = tenKilometres(hebeiCar, nowMs, {
  stretches: [
    through('municipality', 0, 10_000),
    through('ring5-and-inside', 2000, 3000),
    through('ring5-and-inside', 6000, 10_000),
  ],
  points: [
    passed(point('bus lane', { kind: 'camera' }), 1000),
    passed(point('entry', { ruleId: 'tail-nonlocal', source: 'rules' }), 2000),
    passed(point('no trucks', { appliesTo: ['truck'] }), 4000, false),
    passed(point('northbound'), 5000, true, false),
  ],
});

test('lists zones and points in driving order, each rule once, with why it binds this car', () => {
  expect(itemsOf(visit, hebeiCar).map(({ title, tone, reason }) => [title, tone, reason])).toEqual([
    ['Entry permit required', 'restricted', 'This car has no permit for 6 Jan'],
    ['bus lane', 'info', 'Camera · All vehicles'],
    ['Non-local tail-number restriction', 'restricted', 'Tail number 6 is restricted on Wed'],
    ['no trucks', 'neutral', 'Only for trucks'],
    ['northbound', 'neutral', 'For traffic going the other way'],
  ]);
});

test('counts every point, and gives no zero where the verdict is not known', () => {
  const countWith = (points: Route['points']) => countText(tenKilometres(localCar, nowMs, { points }), 'en');
  const closure = passed(point('closure'), 1000);
  expect(countWith([closure])).toBe('1 restriction');
  expect(countWith([closure, passed(point('no trucks'), 2000, false)])).toBe('2 restrictions');
  expect(countText(tenKilometres(null, nowMs), 'en')).toBe('Not known');
});

test('does not call the entry of a closed zone open because the route passes it by', () => {
  const points = [passed(point('entry', { ruleId: 'tail-local', source: 'rules' }), 2000, false)];
  const reasonFor = (car: VehicleTraits) => itemsOf(tenKilometres(car, nowMs, { points }), car)[0].reason;
  expect(reasonFor(localCar)).toBe('Closed to this car. The route keeps out');
  expect(reasonFor({ ...localCar, tail: 7 })).toBe('Does not apply to this car at that time');
});

test('gives a zone its distance, time of passing and hours', () => {
  expect(itemsOf(visit, hebeiCar)[2]).toMatchObject({
    passing: 'After 2.0 km · about 10:04 · for 5.0 km',
    hours: 'Tail-number days 09:00-17:00 · on and inside the 5th Ring',
  });
});

test('draws overlapping rules as one restricted line', () => {
  const lines = routeLines([visit], visit, itemsOf(visit, hebeiCar));
  expect(lines.map(({ role }) => role)).toEqual(['chosen', 'restricted']);
  expect(measureLine(lines[1].vertices).lengthM).toBeCloseTo(10_000, 0);
});

test('shows in amber a zone whose rotation is not published', () => {
  const stretches = [through('inside-ring5', 5000, 10_000)];
  const route = tenKilometres(localCar, beijingInstant('2040-01-04', '10:00'), { stretches });
  const items = itemsOf(route, localCar);
  expect(items).toMatchObject([{ tone: 'caution', reason: 'Not published yet for that date' }]);
  expect(routeLines([route], route, items).map(({ role }) => role)).toEqual(['chosen', 'caveat']);
});

test('still names a broken rule while the rules are not cached', () => {
  const [first] = routeItems(visit, { rulebook: null, vehicle: hebeiCar, lang: 'zh', nowMs });
  expect(first).toMatchObject({ title: '需办理进京证', tone: 'restricted' });
});
