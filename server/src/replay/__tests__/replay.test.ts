import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { drawnRoute, drive } from '@bjnav/core/testing';
import { describe, expect, it, vi } from 'vitest';
import { scratchDir } from '../../testing/cleanUp';
import { runReplay } from '../command';
import { readTrace } from '../readTrace';

const LINE = '0,0 0,800 300,800';
const route = drawnRoute(LINE);
const csvOf = (line: string) =>
  [
    't,lat,lng',
    ...drive(line, { parkedS: 1 }).map(({ atMs, lat, lng }) => [new Date(atMs).toISOString(), lat, lng].join()),
  ].join('\n');

function replay(routeJson: unknown, trace: string, json = true) {
  const folder = scratchDir();
  const [routeFile, traceFile] = [join(folder, 'route.json'), join(folder, 'trace.csv')];
  writeFileSync(routeFile, typeof routeJson === 'string' ? routeJson : JSON.stringify(routeJson));
  writeFileSync(traceFile, trace);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  try {
    runReplay({ routeFile, traceFile, json });
    return (log.mock.calls[0][0] as string).split('\n');
  } finally {
    log.mockRestore();
  }
}

describe('bjnav replay', () => {
  it('prints one timed event a line', () => {
    const events = replay(route, csvOf(LINE)).map((line) => JSON.parse(line));
    expect(events[0]).toMatchObject({
      t: '2027-01-06T02:00:00.000Z',
      type: 'progress',
      traveledM: 0,
      remainingM: 1100,
      nextManeuverIndex: 1,
    });
    expect(events).toContainEqual(
      expect.objectContaining({ type: 'prompt', text: '500米后右转，进入1号路', maneuvers: [1] }),
    );
    expect(events.at(-1).type).toBe('arrived');
  });

  it('prints a transcript for people', () => {
    expect(replay(route, csvOf('0,0 0,1000'), false).slice(-2)).toEqual([
      expect.stringMatching(/^10:01:3\d +800 m {2}Off the route: more than 50 m/),
      'The trace ends before the arrival.',
    ]);
  });

  it('takes the first route of a whole reply', () => {
    expect(replay({ routes: [route], clearFrom: null }, csvOf(LINE))).toEqual(replay(route, csvOf(LINE)));
  });

  it('takes another planner’s route, and speaks its instructions', () => {
    const { polyline, distanceM, durationS } = route;
    const maneuvers = route.maneuvers.map(({ index, lat, lng, distanceFromStartM }) => ({
      index,
      lat,
      lng,
      distanceFromStartM,
      type: 'turn',
      instruction: `第${index}步`,
    }));
    const lines = replay({ polyline, distanceM, durationS, maneuvers }, csvOf(LINE), false);
    expect(lines).toContainEqual(expect.stringContaining('500米后第1步'));
    expect(lines.at(-1)).toContain('Arrived.');
  });

  it.each([
    ['{"polyline": ', /route\.json: It is not JSON/],
    [null, /It is not a route/],
    [{ ...route, polyline: route.polyline.map(([lat, lng]) => [lng, lat]) }, /polyline\.0\.0/],
    [{ ...route, maneuvers: route.maneuvers.toReversed() }, /driving order/],
    [{ ...route, timesS: [0] }, /timesS/],
    [{ ...route, distanceM: 1.1 }, /distanceM is 1.1, but the polyline is 1100 m long/],
  ])('says what is wrong with route file %#', (json, message) => {
    expect(() => replay(json, csvOf(LINE))).toThrow(message);
  });
});

describe('a trace', () => {
  const atMs = Date.parse('2027-01-06T02:00:00Z');
  const fix = { atMs, lat: 39.9, lng: 116.4, accuracyM: 5, speed: 10, heading: 90 };
  const gpx = (...points: string[]) =>
    `<?xml version="1.0"?>\r\n<gpx>\r\n<trk>${points.map((point) => `<trkseg>\r\n${point}</trkseg>`).join('')}</trk></gpx>`;
  const point = (inside: string) => `<trkpt lat="39.9" lon="116.4"><time>2027-01-06T02:00:00Z</time>${inside}</trkpt>`;

  it.each([
    't,lat,lng,accuracy,speed,heading\n2027-01-06T02:00:00Z,39.9,116.4,5,10,90',
    'My drive\r\n\r\nLongitude;Latitude;Time;Speed (km/h);Bearing;Accuracy (m)\r\n116,4;39,9;2027/1/6 10:00:00;36;90;5\r\n',
    `时间\t纬度\t经度\t精度\t速度\t方向\t海拔\n${atMs}\t39.9\t116.4\t5\t10\t90\t44`,
    gpx(point('<course>90</course><speed>10</speed><extensions><accuracy>5</accuracy></extensions>')),
    gpx(
      point('<extensions><x:Point><x:speed>10</x:speed><x:course>90</x:course></x:Point><hAcc>5</hAcc></extensions>'),
    ),
  ])('is read as logger %# saves it', (text) => {
    expect(readTrace(text)).toEqual([fix]);
  });

  it('may leave values out', () => {
    expect(readTrace(`t,lat,lng,accuracy,speed,heading\n${atMs},39.9,116.4,,-1,NaN`)).toEqual([
      { ...fix, accuracyM: null, speed: null, heading: null },
    ]);
  });

  it('is put in order, without repeats', () => {
    const text = ['t,lat,lng', ...[2, 0, 1, 1].map((second) => `${atMs + 1000 * second},39.9,116.4`)].join('\n');
    expect(readTrace(text).map((read) => read.atMs - atMs)).toEqual([0, 1000, 2000]);
  });

  it.each([
    [`t,lat,lng\n${atMs},39.9,116.4\n\n${atMs},116.4,39.9`, 'Line 4, lat: "116.4" is not between -90 and 90.'],
    ['t,lat,lng\nsoon,39.9,116.4', 'Line 2, t: "soon" is not a date'],
    [`t,lat,lng${'\n2027/1/6 10:00,39.9,116.4'.repeat(5)}`, 'lost their seconds'],
    ['t,lat,lng\n', 'no fixes'],
    [gpx(point(''), '<trkpt lat="39.9" lon="116.4"/>'), 'Line 5, t:'],
    [gpx(point('<speed>')), 'Line 4 is not well-formed'],
    [gpx(point('<a>'.repeat(50) + '</a>'.repeat(50))), 'cannot be read'],
  ])('names fault %#', (text, message) => {
    expect(() => readTrace(text)).toThrow(message);
  });
});
