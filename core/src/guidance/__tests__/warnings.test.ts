import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawnRoute, drive, routePoint, withBan } from '../../testing';
import { run } from './run';

const LINE = '0,0 0,6000';
const ZONE = { fromM: 4000, toM: 5000, lastExitM: 3200 };
const straight = drawnRoute(LINE);

describe('points', () => {
  it('are spoken once when they face the car, and restrictions only when they bind it', () => {
    const points = [
      routePoint({ kind: 'camera', title: '测速摄像头', alongM: 1000, binds: false }),
      routePoint({ kind: 'camera', title: '对向', alongM: 2000, facesCar: false }),
      routePoint({ kind: 'restriction', title: '施工禁行', alongM: 3000 }),
      routePoint({ kind: 'restriction', title: '货车禁行', alongM: 4000, binds: false }),
    ];
    const trip = run({ ...straight, points }, drive(LINE));
    expect(trip.said('前方').map(({ text }) => text)).toEqual(['前方300米有测速摄像头', '前方300米有限行点，施工禁行']);
    expect([90, 190].map((second) => trip.viewAt(second).point?.point.title)).toEqual(['测速摄像头', undefined]);
  });
});

describe('a route that is not clear', () => {
  it('says so on setting out', () => {
    expect(run(withBan(straight, ZONE), drive(LINE)).of('prompt')[0].text).toBe(
      '开始导航，注意，这条路线违反限行规定：尾号限行',
    );
    expect(run({ ...straight, doubts: ['truck'] }, drive(LINE)).said('无法确定')).toHaveLength(1);
    expect(run(withBan(straight, { ...ZONE, kind: 'caveat' }), drive(LINE)).said('请留意标志')).toHaveLength(1);
  });

  it('says so again only when a turn cut it short', () => {
    const route = withBan(drawnRoute('0,0 0,140 6000,140'), ZONE);
    expect(run(route, drive('0,0 0,140 900,140')).said('违反')).toHaveLength(2);
    expect(run(route, drive('0,0 0,140 900,140', { speed: 2 })).said('违反')).toHaveLength(1);
  });

  it('announces the zone before its last exit, however many turns crowd the way', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 60, max: 900 }),
        fc.integer({ min: 5, max: 20 }),
        fc.integer({ min: 600, max: 3900 }),
        (legM, speed, lastExitM) => {
          const line = Array.from({ length: 6000 / legM }, (_, i) => [legM * (i >> 1), legM * ((i + 1) >> 1)]).join(
            ' ',
          );
          const [warning] = run(withBan(drawnRoute(line), { ...ZONE, lastExitM }), drive(line, { speed })).said(
            '进入五环内',
          );
          expect(lastExitM - warning.atM).toBeGreaterThan(150);
          expect(warning.text).toContain('如需避开');
        },
      ),
      { numRuns: 30 },
    );
  });

  it('names a ban that covers the whole trip only once', () => {
    expect(run(withBan(straight, { fromM: 0, toM: straight.distanceM }), drive(LINE)).said('限行')).toHaveLength(1);
  });

  it('reminds the driver ten minutes before the zone that the car is in closes', () => {
    const route = withBan(drawnRoute('0,0 0,12000'), { fromM: 0, toM: 12_000, fromS: 900 });
    expect(run(route, drive('0,0 0,12000')).said('10点15分起')).toMatchObject([{ second: 300 }]);
  });

  it('leads out of a zone that the car is in', () => {
    const line = '0,0 0,1000 2000,1000';
    const trip = run(withBan(drawnRoute(line), { fromM: 0, toM: 1600 }), drive(line, { parkedS: 1 }));
    expect(trip.said('可驶出')).toHaveLength(1);
    expect(trip.said('右转')).toHaveLength(3);
    expect([100, 175].map((second) => trip.viewAt(second).restrictions.length)).toEqual([1, 0]);
    expect([trip.of('banAhead').length, trip.of('arrived').length]).toEqual([0, 1]);
  });
});

describe('judging the rest of the trip again', () => {
  const closesAfterwards = withBan(straight, { ...ZONE, fromS: 560 });
  const opensBeforehand = withBan(straight, { ...ZONE, toS: 340 });

  it('finds nothing while the car keeps to its times', () => {
    for (const route of [closesAfterwards, opensBeforehand]) expect(run(route, drive(LINE)).of('banAhead')).toEqual([]);
    expect(run(closesAfterwards, drive(LINE)).said('限行')).toEqual([]);
  });

  it.each([
    ['late', closesAfterwards, 6],
    ['early', opensBeforehand, 20],
  ])('says so and asks once for a new route when the car runs %s, before the last exit', (_, route, speed) => {
    const trip = run(route, drive(LINE, { speed }));
    expect(trip.of('banAhead')).toHaveLength(1);
    expect(trip.said('按当前进度将违反')).toHaveLength(1);
    expect(trip.of('banAhead')[0].atM).toBeLessThan(ZONE.lastExitM);
  });

  it('never lets the car drive under a ban unwarned, whatever its pace and the ban’s hours', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 5, max: 30 }),
        fc.nat(900),
        fc.integer({ min: 60, max: 900 }),
        (speed, fromS, lastsS) => {
          const firstS = Math.max(fromS, ZONE.fromM / speed);
          fc.pre(firstS < Math.min(fromS + lastsS, ZONE.toM / speed));
          const trip = run(withBan(straight, { ...ZONE, fromS, toS: fromS + lastsS }), drive(LINE, { speed }));
          expect(trip.said('限行')[0].second).toBeLessThan(firstS);
        },
      ),
      { numRuns: 60 },
    );
  });

  it('judges a route planned for later by the real clock', () => {
    expect(run(opensBeforehand, drive(LINE, { fromS: -1800 })).of('banAhead')).toMatchObject([{ atM: 0 }]);
  });

  it('does not trust a schedule beyond its dates', () => {
    const trip = run(straight, drive(LINE, { fromS: 86_400 }));
    expect(trip.of('banAhead')).toHaveLength(1);
    expect(trip.said('无法确定')).toHaveLength(1);
  });
});
