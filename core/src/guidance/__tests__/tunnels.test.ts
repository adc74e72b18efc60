import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { at, DEPART_MS, drawnRoute, drive } from '../../testing';
import { guide, prepareCourse, replayFixes } from '..';
import { run } from './run';

const LINE = '0,0 0,2000 600,2800 600,4000';
const route = drawnRoute(LINE, { tunnels: [{ fromM: 500, toM: 2600 }] });
const underground = (speed: number) => (_: unknown, second: number) => second * speed > 500 && second * speed < 2600;

describe('with no fixes', () => {
  it('announces an exit inside a tunnel at each distance, from progress shown as an estimate', () => {
    fc.assert(
      fc.property(fc.integer({ min: 8, max: 25 }), (speed) => {
        const trip = run(
          route,
          drive(LINE, { speed, parkedS: 1 }).filter((fix, s) => !underground(speed)(fix, s)),
        );
        expect(trip.of('prompt').filter(({ maneuvers }) => maneuvers.includes(1))).toHaveLength(3);
        expect(trip.viewAt(1500 / speed)).toMatchObject({ signal: 'estimated', traveledM: expect.closeTo(1500, -2) });
        expect(trip.said('位置为估算')).toHaveLength(1);
        expect(trip.viewAt(2700 / speed).signal).toBe('good');
        expect([trip.of('offRoute').length, trip.of('arrived').length]).toEqual([0, 1]);
      }),
      { numRuns: 15 },
    );
  });

  it('prefers the estimate to positions from masts', () => {
    const fixes = drive(LINE).map((fix, s) =>
      underground(10)(fix, s) ? { ...fix, ...at(200, 500), accuracyM: 65 } : fix,
    );
    const trip = run(route, fixes);
    expect(trip.viewAt(150).traveledM).toBeCloseTo(1500, 0);
    expect(trip.of('offRoute')).toEqual([]);
  });

  it('goes back to the car when the estimate ran ahead of it', () => {
    const trip = run(route, [
      ...drive('0,0 0,500', { speed: 20 }),
      ...drive('360,2480 600,2800 600,4000', { fromS: 400 }),
    ]);
    expect(trip.viewAt(399).signal).toBe('lost');
    expect(trip.viewAt(405).traveledM).toBeCloseTo(2650, 0);
    expect(trip.of('prompt').filter(({ second, maneuvers }) => second > 400 && maneuvers.includes(2))).not.toEqual([]);
    expect(trip.of('offRoute')).toEqual([]);
  });

  it('estimates only briefly where the map has no tunnel', () => {
    const trip = run(
      drawnRoute(LINE),
      drive(LINE).filter((_, second) => second <= 50 || second > 150),
    );
    expect(trip.viewAt(60)).toMatchObject({ signal: 'estimated', traveledM: expect.closeTo(600) });
    expect(trip.viewAt(140)).toMatchObject({ signal: 'lost', traveledM: expect.closeTo(650) });
  });

  it('calls no turn on waking after minutes with no fix and no tick', () => {
    const course = prepareCourse(drawnRoute(LINE));
    const { state } = [...replayFixes(course, drive('0,0 0,1800'))].at(-1)!;
    const { events } = guide(course, state, { type: 'tick', atMs: DEPART_MS + 600_000 });
    expect(events.map(({ type }) => type)).not.toContain('prompt');
  });

  it('never arrives on an estimate', () => {
    const fixes = drive('0,0 0,1000', { parkedS: 100 }).filter((_, second) => second < 50 || second > 190);
    const trip = run(drawnRoute('0,0 0,1000', { tunnels: [{ fromM: 500, toM: 1000 }] }), fixes);
    expect(trip.of('arrived')).toMatchObject([{ second: 192 }]);
  });
});
