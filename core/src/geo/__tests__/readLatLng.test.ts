import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLatLng } from '..';

test.each([
  '39.9075,116.3875',
  '  39.9075 , 116.3875\n',
  '39.9075 116.3875',
  '39.9075\t116.3875',
  '39.9075;116.3875',
  '（３９.９０７５，１１６.３８７５）',
  '39。9075，116。3875',
  '[116.3875, 39.9075]',
  'geo:39.9075,116.3875',
  '39.9075°N, 116.3875°E',
  'E116.3875 N39.9075',
  'lat: 39.9075, lng: 116.3875',
  `39°54'27"N 116°23'15"E`,
  '39°54′27″, 116°23′15″',
  '北纬39度54分27秒 东经116度23分15秒',
])('reads %j', (text) => {
  expect(readLatLng(text)).toEqual({ lat: expect.closeTo(39.9075, 6), lng: expect.closeTo(116.3875, 6) });
});

test.each([
  '',
  '39.9',
  '798',
  '3 5',
  '北京南站',
  '39.9,116.4,12',
  '39,9;116,4',
  '95,116',
  '39.9,181',
  '39.9N 40.1N',
  `39°61'N 116°23'E`,
  '1e1,2e1',
  'NaN,NaN',
])('finds no position in %j', (text) => {
  expect(readLatLng(text)).toBeNull();
});

test('south and west are negative', () => {
  expect(readLatLng('33.5S 70.5W')).toEqual({ lat: -33.5, lng: -70.5 });
});

test('reads back any position written latitude first', () => {
  const degrees = (limit: number) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((units) => units / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      expect(readLatLng(`${lat.toFixed(6)},${lng.toFixed(6)}`)).toEqual({ lat, lng });
    }),
  );
});
