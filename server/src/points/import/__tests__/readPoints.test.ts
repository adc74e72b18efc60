import { readFileSync } from 'node:fs';
import { restrictionPointSchema } from '@bjnav/core/api';
import { distanceM } from '@bjnav/core/geo';
import { expect, it } from 'vitest';
import { exampleFile } from '../../../testing/files';
import { stamped } from '../../draft';
import { readDatum } from '../datum';
import { readHours } from '../readHours';
import { readPoints } from '../readPoints';

const example = (name) => readPoints(readFileSync(exampleFile(name), 'utf8'), 'WGS84');

function readOne(cells, datum = 'wgs84') {
  const row = { kind: 'camera', title: 'A', lat: 39.9, lng: 116.4, ...cells };
  return readPoints(`${Object.keys(row).join('\t')}\n${Object.values(row).join('\t')}`, readDatum(datum)).points[0];
}

it('reads the same points from the CSV and GeoJSON examples', () => {
  const { points, ignored } = example('points.csv');
  expect(ignored).toEqual([]);
  expect(points.map((point) => restrictionPointSchema.parse(stamped(point, 0)))).toMatchObject([
    { id: 'example-1', lat: 39.92215, direction: 180, activeHours: 'workdays 07:00-09:00,17:00-20:00', validTo: null },
    { kind: 'camera', source: 'operator', direction: null, activeHours: null, appliesTo: ['nonlocal'] },
    { appliesTo: ['nonlocal', 'truck'], validFrom: '2027-02-20', validTo: '2027-03-31' },
  ]);
  expect(example('points.geojson').points).toEqual(points.slice(0, 2));
});

it('reads a sheet kept in Chinese', () => {
  const sheet =
    '类型,名称,经度,纬度,方向,时段,适用车辆,结束日期\n电子眼,国贸桥,116.45,39.9,东向西,全天,外地车、新能源,2027年3月1日';
  expect(readPoints(sheet, 'WGS84').points).toMatchObject([
    {
      kind: 'camera',
      lat: 39.9,
      direction: 270,
      activeHours: null,
      appliesTo: ['nonlocal', 'newEnergy'],
      validTo: '2027-03-01',
    },
  ]);
});

it.each([
  ['GCJ-02', { lat: 39.908823, lng: 116.39747 }],
  ['BD-09', { lat: 39.915167, lng: 116.403843 }],
])("moves Tian'anmen from %s to where GPS has it, under the same id", (datum, asGiven) => {
  const point = readOne(asGiven, datum);
  expect(distanceM(point, { lat: 39.90742, lng: 116.39123 })).toBeLessThan(3);
  expect(point.id).toBe(readOne(asGiven).id);
});

it.each([
  ['工作日 7:00~9:00、17：00至20：00', 'workdays 07:00-09:00,17:00-20:00'],
  ['Daily 22:00 – 6:00', '22:00-06:00'],
  ['Weekends, all day', 'weekends 00:00-24:00'],
  ['24h', null],
])('reads the hours %s', (typed, stored) => {
  expect(readHours(typed)).toBe(stored);
});

it.each(['7-9', '25:00-26:00', '07:00-09:005', 'Mon-Fri 07:00-09:00', 'workdays 07:00-09:00 weekends 10:00-12:00'])(
  'refuses the hours %s',
  (typed) => {
    expect(() => readHours(typed)).toThrow('cannot be read');
  },
);

it.each([
  [{ kind: 'radar' }, 'Line 2, kind: "radar" is not one of restriction, camera, notice'],
  [{ title: '' }, 'Line 2, title: A value is required'],
  [{ lat: 116.4, lng: 39.9 }, 'They seem to be swapped'],
  [{ lat: 31.2, lng: 121.5 }, 'Line 2: Latitude 31.2 and longitude 121.5 are not in Beijing'],
  [{ appliesTo: 'bus' }, 'Line 2, appliesTo: "bus"'],
  [{ direction: '进京方向' }, 'not a direction'],
  [{ direction: 400 }, 'not a heading'],
  [{ validFrom: '2027-02-01', validTo: '2027-01-01' }, 'is before validFrom'],
  [{ id: 'osm:n1' }, "kept for the server's own points"],
])('refuses %j', (cells, message) => {
  expect(() => readOne(cells)).toThrow(message);
});

it.each(['由北向南', '从北往南', '向南', '北向南方向', '180°'])('reads the direction %s', (direction) => {
  expect(readOne({ direction }).direction).toBe(180);
});

it('takes a repeated row once, and refuses two different rows with one id', () => {
  const rows = 'id,kind,title,lat,lng\n7,camera,A,39.9,116.4\n7,camera,A,39.9,116.4';
  expect(readPoints(rows, 'WGS84').points).toHaveLength(1);
  expect(() => readPoints(`${rows}\n7,camera,B,39.9,116.4`, 'WGS84')).toThrow(
    'Line 3 and Line 4 differ but share the id "7"',
  );
});

it('names the feature that is not a point', () => {
  const line = { geometry: { type: 'LineString', coordinates: [116.4, 39.9] }, properties: {} };
  const text = JSON.stringify({ type: 'FeatureCollection', features: [line] });
  expect(() => readPoints(text, 'WGS84')).toThrow(/^Feature 1: .*Only a Point/);
});
