import {
  boundsOf,
  CENTRAL_BEIJING,
  distanceM,
  type LatLng,
  measureLine,
  moveBy,
  toLatLng,
  type Vertex,
} from '@bjnav/core/geo';
import { worldX, worldY } from '@bjnav/core/tiles';
import { lightColors } from '@/theme';
import { directionMarks, turnArrow } from '../arrows';
import { OVERLAYS, sameFigures } from '../mapLibre/overlays';
import { mapNote } from '../mapNote';
import { pickAt } from '../pick';
import { coatsOf } from '../platformMap/coats';
import { poseFor, viewportOf } from '../pose';
import type { MapScene, SceneLine, SceneMarker } from '../scene';
import { strings } from '../strings';
import { markersInView, thinMarkers } from '../thinMarkers';
import { metresPerPoint, type Viewport, worldPoints } from '../viewport';

const PHONE = { width: 390, height: 844 };
const PANELS = { top: 150, right: 60, bottom: 350, left: 0 };
const EMPTY: MapScene = { lines: [], zones: [], markers: [], car: null, camera: { mode: 'free' }, insets: PANELS };

const at = (eastM: number, northM = 0) => moveBy(moveBy(CENTRAL_BEIJING, 90, eastM), 0, northM);
const vertex = ({ lat, lng }: LatLng): Vertex => [lat, lng];
const line = (id: string, role: SceneLine['role'], places: LatLng[]): SceneLine => ({
  id,
  role,
  vertices: places.map(vertex),
});
const marker = (id: string, place: LatLng, changes?: Partial<SceneMarker>): SceneMarker => ({
  ...place,
  id,
  kind: 'camera',
  emphasis: 'quiet',
  label: id,
  ...changes,
});

function onScreen(place: LatLng, { center, zoom, heading }: Viewport) {
  const [dx, dy] = [worldX(place.lng) - worldX(center.lng), worldY(place.lat) - worldY(center.lat)];
  const [reach, angle] = [Math.hypot(dx, dy) * worldPoints(zoom), Math.atan2(dy, dx) - (heading * Math.PI) / 180];
  return [PHONE.width / 2 + reach * Math.cos(angle), PHONE.height / 2 + reach * Math.sin(angle)].map(Math.round);
}

describe('the camera', () => {
  test.each([
    [0, 0],
    [40_000, 100],
    [100, 40_000],
    [900, 700],
  ])('fits a trip of %d by %d m between the panels', (east, north) => {
    const ends = [at(0), at(east, north)].map(vertex);
    const viewport = viewportOf(poseFor({ mode: 'fit', key: '', bounds: boundsOf(ends) }, PANELS, PHONE));
    const spots = ends.map((end) => onScreen(toLatLng(end), viewport));
    expect(spots.filter(([x, y]) => x > 30 && x < 300 && y > 180 && y < 464)).toEqual(spots);
  });

  test.each([0, 90, 225])('holds a car heading %d low in the clear part of the screen', (heading) => {
    const viewport = viewportOf(poseFor({ mode: 'follow', center: at(0), zoom: 16, heading }, PANELS, PHONE));
    expect(onScreen(at(0), viewport)).toEqual([165, 391]);
  });

  test('still has a view when the panels cover everything', () => {
    const bounds = boundsOf([at(0), at(5000, 5000)].map(vertex));
    const { zoom, padding } = poseFor({ mode: 'fit', key: '', bounds }, PANELS, { width: 320, height: 480 });
    expect(zoom).toBeGreaterThan(6);
    expect(padding.top + padding.bottom).toBeLessThan(480);
  });
});

describe('markers', () => {
  const crowd = Array.from({ length: 5000 }, (_, i) => marker(`${i}`, moveBy(CENTRAL_BEIJING, i * 137.5, i * 6)));

  test.each([8, 11, 14])('of 5,000, a readable number show at zoom %d, each a thumb from the next', (zoom) => {
    const shown = markersInView(thinMarkers(crowd, zoom), { center: CENTRAL_BEIJING, zoom, heading: 0 }, PHONE);
    const closestM = Math.min(...shown.flatMap((a, i) => shown.slice(0, i).map((b) => distanceM(a, b))));
    expect(closestM / metresPerPoint(CENTRAL_BEIJING.lat, zoom)).toBeGreaterThan(43);
    expect(shown.length).toBeGreaterThan(8);
    expect(shown.length).toBeLessThan(150);
  });

  test('one that binds the car outlives one that does not, and the selected one and the ends always show', () => {
    const kept = (...changes: Partial<SceneMarker>[]) =>
      thinMarkers(
        changes.map((each, i) => marker(`${i}`, at(i), each)),
        11,
      )
        .map(({ id }) => id)
        .sort();
    expect(kept({}, { emphasis: 'strong' })).toEqual(['1']);
    expect(kept({}, { kind: 'start' }, { kind: 'end' }, { emphasis: 'selected' })).toEqual(['1', '2', '3']);
  });

  test('zooming right in shows even close neighbours', () => {
    expect(thinMarkers([marker('a', at(0)), marker('b', at(10))], 16.5)).toHaveLength(2);
  });

  test('those ahead of a turned map are in view', () => {
    const inView = markersInView(
      [marker('ahead', at(400)), marker('aside', at(0, 400))],
      { center: at(0), zoom: 16, heading: 90 },
      PHONE,
    );
    expect(inView).toMatchObject([{ id: 'ahead' }]);
  });
});

test('a tap takes a marker before a route, and the chosen route where two share a road', () => {
  const scene = {
    ...EMPTY,
    markers: [marker('camera', at(100))],
    lines: [line('slow', 'other', [at(0), at(500), at(500, 500)]), line('quick', 'chosen', [at(0), at(1000)])],
  };
  expect([at(110), at(300, 10), at(510, 200), at(300, 200)].map((tap) => pickAt(scene, tap, 16))).toEqual([
    { marker: 'camera' },
    { line: 'quick' },
    { line: 'slow' },
    {},
  ]);
});

describe('arrows', () => {
  const marksFrom = (startM: number) => directionMarks([at(startM), at(50_000)].map(vertex), 16, at(2000), 300);

  test('chevrons point along the route, only near the view, and hold still as the driven part is cut away', () => {
    const marks = marksFrom(0).map(({ vertices }) => vertices.map(toLatLng));
    expect(marks.length).toBeGreaterThan(8);
    marks.forEach(([left, tip, right], i) => {
      expect(tip.lng).toBeGreaterThan(Math.max(left.lng, right.lng));
      expect(distanceM(tip, at(2000))).toBeLessThan(301);
      expect(distanceM(tip, toLatLng(marksFrom(130)[i].vertices[1]))).toBeLessThan(0.1);
    });
  });

  test('the turn’s arrow runs through the junction at one size on the screen, and is left out from afar', () => {
    const turn = { line: measureLine([at(0), at(0, 500), at(500, 500)].map(vertex)), atM: 500 };
    const [near, far] = [16, 14].map((zoom) =>
      turnArrow(turn, zoom)[0].vertices.map((each) =>
        onScreen(toLatLng(each), { center: at(0, 500), zoom, heading: 0 }),
      ),
    );
    expect(near).toEqual(far);
    expect(near).toEqual(
      expect.arrayContaining([
        [195, 462],
        [195, 422],
        [239, 422],
      ]),
    );
    expect(turnArrow(turn, 11)).toEqual([]);
  });
});

describe('as the driven stretch grows', () => {
  const ahead = line(
    'ahead',
    'chosen',
    Array.from({ length: 100 }, (_, i) => at(10 * i)),
  );
  const driven = (metres: number) => line('driven', 'driven', [at(0), at(metres)]);
  const [before, after] = [10, 20].map((metres) => ({ ...EMPTY, lines: [driven(metres), { ...ahead }] }));
  const keptCoats = (next: MapScene) =>
    coatsOf(next, lightColors).map(({ key }, i) => key === coatsOf(before, lightColors)[i].key);

  test('the route is not sent to the map again', () => {
    const changed = OVERLAYS.filter((overlay) => !sameFigures(overlay.figuresIn(before), overlay.figuresIn(after)));
    expect(changed.flatMap((overlay) => overlay.figuresIn(after))).toMatchObject([{ id: 'driven' }]);
    expect(keptCoats(after)).toEqual([true, true, false, false]);
  });

  test("on Apple's map it goes back on top when the route under it changes", () => {
    expect(
      keptCoats({ ...before, lines: [before.lines[0], { ...ahead, vertices: ahead.vertices.slice(1) }] }),
    ).not.toContain(true);
  });
});

test.each([
  [['2026-03-01'], null],
  [['2027-01-01', '2025-12-01'], 'Old map, from 2025'],
  [[null], 'Map of unknown date'],
  [['2027-01-01', 'sample'], 'Sample map, not for driving'],
])('maps of %j get the note %j', (dates, note) => {
  const maps = dates.map((date) => ({ id: '', date: date === 'sample' ? null : date, sample: date === 'sample' }));
  expect(mapNote(maps, Date.parse('2027-01-06'), strings.en)).toBe(note);
});
