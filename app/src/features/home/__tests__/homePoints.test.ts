import { localCar, point, rulebook, wednesday } from '@/features/route/__tests__/trips';
import { pointMarkers, rankedNotices, shownPoints } from '../homePoints';

const TODAY = '2027-01-06';
const ids = (items: { id: string }[]) => items.map(({ id }) => id);

test('shows the chosen layers, without points that have ended or are far ahead', () => {
  const points = [
    point('ends today', { validTo: TODAY }),
    point('ended', { validTo: '2027-01-05' }),
    point('next week', { validFrom: '2027-01-13' }),
    point('next month', { validFrom: '2027-02-05' }),
    point('camera', { kind: 'camera' }),
  ];
  expect(ids(shownPoints(points, { restriction: true, camera: false, notice: true }, TODAY))).toEqual([
    'ends today',
    'next week',
  ]);
});

test("puts this car's notices in force first", () => {
  const notices = [
    point('trucks', { kind: 'notice', appliesTo: ['truck'], validFrom: TODAY }),
    point('soon', { kind: 'notice', validFrom: '2027-01-08' }),
    point('old', { kind: 'notice' }),
    point('new', { kind: 'notice', validFrom: TODAY }),
  ];
  expect(ids(rankedNotices([...notices, point('sign')], localCar, TODAY))).toEqual(['new', 'old', 'soon', 'trucks']);
});

test('stresses the markers that bind the car now', () => {
  const points = [point('a', { ruleId: 'tail-local' }), point('b', { ruleId: 'core-ban' })];
  const emphasis = (clock: string) =>
    pointMarkers(points, rulebook, localCar, wednesday(clock), 'en').map((marker) => marker.emphasis);
  expect(emphasis('10:00')).toEqual(['strong', 'quiet']);
  expect(emphasis('20:00')).toEqual(['quiet', 'quiet']);
});
