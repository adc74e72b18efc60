import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { at, drawnRoute, drive, withNoise } from '../../testing';
import { run } from './run';

const pinAt = (east: number, north: number) => ({ end: { ...at(east, north), label: '终点' } });
const ROUND_THE_MEDIAN = '0,0 0,1000 -15,1000 -15,600';

describe('arrival', () => {
  it('comes when the end is just after a turn, and not before the turn is announced', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60 }), fc.nat(), (lastLegM, seed) => {
        const line = `0,0 0,600 ${lastLegM},600`;
        const trip = run(drawnRoute(line), withNoise(drive(line, { speed: 7, parkedS: 5 }), 4, seed));
        expect(trip.of('arrived')).toHaveLength(1);
        expect(
          trip
            .of('prompt')
            .map(({ text }) => text)
            .slice(-2),
        ).toEqual(['右转，然后到达目的地', '已到达目的地']);
      }),
      { numRuns: 50 },
    );
  });

  it('comes when the car drives through the end without stopping', () => {
    expect(run(drawnRoute('0,0 0,600'), drive('0,0 0,900', { speed: 33 })).of('arrived')).toHaveLength(1);
  });

  it('comes when the car parks at the pin, far from the end of the line', () => {
    const trip = run(drawnRoute(ROUND_THE_MEDIAN, pinAt(-18, 600)), drive('0,0 0,600', { parkedS: 15 }));
    expect(trip.of('arrived')).toHaveLength(1);
  });

  it('comes, with no reroute, when the car reaches the pin through another gate', () => {
    const route = drawnRoute('0,0 0,700 150,700', pinAt(150, 550));
    const trip = run(route, drive('0,0 0,550 150,550', { speed: 5, parkedS: 10 }));
    expect([trip.of('offRoute').length, trip.of('arrived').length]).toEqual([0, 1]);
  });

  it('does not come when the car passes the pin on its way to a U-turn', () => {
    const trip = run(drawnRoute(ROUND_THE_MEDIAN, pinAt(-18, 600)), drive(ROUND_THE_MEDIAN, { parkedS: 1 }));
    expect(trip.of('arrived')[0].atM).toBeGreaterThan(1390);
  });
});
