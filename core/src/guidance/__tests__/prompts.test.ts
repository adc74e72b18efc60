import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawnRoute, drive, routePoint, withNoise } from '../../testing';
import { speakingMs } from '../mandarin';
import { run } from './run';

const texts = (line: string, speed = 10) =>
  run(drawnRoute(line), drive(line, { speed, parkedS: 1 }))
    .of('prompt')
    .map(({ text }) => text);

/** A staircase of right and left turns with legs of any length. */
const staircase = fc
  .array(fc.oneof(fc.integer({ min: 8, max: 160 }), fc.integer({ min: 160, max: 1200 })), {
    minLength: 2,
    maxLength: 8,
  })
  .map((legs) => {
    const corner = [0, 0];
    return ['0,0', ...legs.map((metres, i) => ((corner[i % 2] += metres), corner.join()))].join(' ');
  });
const speeds = fc.integer({ min: 5, max: 20 });

describe('prompts', () => {
  it('come at 500 m, at 100 m and at the maneuver', () => {
    expect(texts('0,0 0,1480 800,1480')).toEqual([
      '开始导航，沿0号路行驶1.5公里',
      '500米后右转，进入1号路',
      '100米后右转',
      '右转，进入1号路',
      '500米后到达目的地',
      '100米后到达目的地',
      '已到达目的地',
    ]);
  });

  it('give the true distance on a short leg, and chain close turns', () => {
    expect(texts('0,0 0,310 70,310 70,600').slice(0, 4)).toEqual([
      '开始导航，300米后右转，进入1号路',
      '100米后右转，然后左转',
      '右转，然后左转',
      '左转，进入2号路',
    ]);
  });

  it('leave out an early one that the next would tread on', () => {
    expect(texts('0,0 0,400 170,400 170,900').filter((text) => text.includes('左转'))).toEqual([
      '100米后左转，进入2号路',
      '左转，进入2号路',
    ]);
  });

  it('give only the action at the maneuver when its sentence is long', () => {
    const route = drawnRoute('0,0 0,900 200,1400');
    Object.assign(route.maneuvers[1], { spoken: '在洋桥靠右驶出南三环西路，进入辅路', spokenShort: '靠右驶出主路' });
    expect(run(route, drive('0,0 0,900')).said('驶出').at(-1)?.text).toBe('靠右驶出主路');
  });

  it('name every maneuver before it is reached, each stage once', () => {
    fc.assert(
      fc.property(staircase, speeds, fc.nat(), (line, speed, seed) => {
        const route = drawnRoute(line);
        const prompts = run(route, withNoise(drive(line, { speed, parkedS: 5 }), 3, seed)).of('prompt');
        expect(new Set(prompts.map(({ id }) => id)).size).toBe(prompts.length);
        for (const { index, distanceFromStartM } of route.maneuvers.slice(1)) {
          const aheadM = prompts
            .filter(({ maneuvers }) => maneuvers.includes(index))
            .map(({ atM }) => distanceFromStartM - atM);
          expect(aheadM).not.toEqual([]);
          expect(Math.min(...aheadM)).toBeGreaterThan(-1);
        }
      }),
      { numRuns: 60 },
    );
  });

  it.each([8, 16, 25, 33])('leave about two seconds to act on the last one at %i m/s', (speed) => {
    const line = '0,0 0,2000 200,3000';
    const last = run(drawnRoute(line), drive(line, { speed }))
      .of('prompt')
      .findLast(({ maneuvers }) => maneuvers[0] === 1)!;
    expect((2000 - last.atM) / speed).toSatisfy((seconds) => seconds > 1.7 && seconds < 4);
  });

  it('start 2 km ahead for an exit that ends a long run', () => {
    const route = drawnRoute('0,0 0,5000 100,5400');
    Object.assign(route.maneuvers[1], { type: 'exit-right', spoken: '靠右驶出' });
    expect(run(route, drive('0,0 0,4000', { speed: 22 })).said('驶出')).toMatchObject([
      { text: '两公里后靠右驶出', maneuvers: [1] },
    ]);
  });

  it('are dropped when a gap in the fixes has made them late', () => {
    const line = '0,0 0,1500 800,1500';
    const trip = run(
      drawnRoute(line),
      drive(line).filter((_, second) => second < 60 || second >= 147),
    );
    expect(trip.said('右转')).toMatchObject([{ text: '右转，进入1号路' }]);
  });

  it('never queue: only an urgent one starts before the last has ended, and no camera is named once passed', () => {
    const cameras = fc.uniqueArray(fc.integer({ min: 0, max: 3000 }), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(staircase, speeds, cameras, (line, speed, places) => {
        const points = places.map((alongM) => routePoint({ kind: 'camera', title: `${alongM}`, alongM }));
        const prompts = run(drawnRoute(line, { points }), drive(line, { speed })).of('prompt');
        prompts.slice(1).forEach(({ second, urgent, id, atM }, i) => {
          expect(1000 * (second - prompts[i].second)).toBeGreaterThanOrEqual(
            urgent ? 1000 : speakingMs(prompts[i].text),
          );
          if (id.startsWith('point:')) expect(Number(id.slice(6))).toBeGreaterThan(atM);
        });
      }),
      { numRuns: 40 },
    );
  });
});
