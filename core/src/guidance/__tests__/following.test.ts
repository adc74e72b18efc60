import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceM, moveBy } from '../../geo';
import { at, DEPART_MS, drawnRoute, drive, withNoise } from '../../testing';
import { guide, prepareCourse, simulatedFix, startGuidance } from '..';
import { positionsOnly, run } from './run';

const CITY = '0,0 0,900 700,900 700,1500';
const between = (min: number, max: number) => fc.integer({ min, max });
const worstErrorM = (trip: ReturnType<typeof run>, speed = 10) =>
  Math.max(...trip.of('progress').map(({ traveledM, second }) => Math.abs(traveledM - speed * second)));

describe('progress', () => {
  it('keeps to the car at any speed, with noise, with or without a reported speed and heading', () => {
    fc.assert(
      fc.property(between(4, 30), between(1, 11), fc.nat(), fc.boolean(), (speed, sigmaM, seed, bare) => {
        const fixes = withNoise(drive(CITY, { speed, parkedS: 15 }), sigmaM, seed);
        const trip = run(drawnRoute(CITY), bare ? positionsOnly(fixes) : fixes);
        expect(trip.of('offRoute')).toEqual([]);
        expect(trip.of('arrived')).toHaveLength(1);
        const errors = trip.of('progress').map(({ atM, second }) => Math.abs(atM - Math.min(2200, speed * second)));
        expect(Math.max(...errors)).toBeLessThan(31 + 3 * sigmaM);
      }),
      { numRuns: 40 },
    );
  });

  it('gives the distance and time left, the arrival and the share done', () => {
    const view = run(drawnRoute('0,0 0,1000 1000,1000'), drive('0,0 0,1000', { speed: 5 })).viewAt(100);
    expect(view.remainingM).toBeCloseTo(1500, 0);
    expect(view.toNextM).toBeCloseTo(500, 0);
    expect(view.progress).toBeCloseTo(0.25, 3);
    expect((view.arrivalMs - DEPART_MS) / 1000).toBeCloseTo(250, 0);
  });

  it('counts in the route’s own metres when they come from another earth model', () => {
    const route = drawnRoute('0,0 0,10000 10000,10000');
    route.maneuvers[1].distanceFromStartM = 10_040;
    expect(run(route, drive('0,0 0,10000 100,10000', { speed: 25 })).viewAt(399).toNextM).toBeCloseTo(25, 0);
  });

  it('follows a trace with a fix only every 15 seconds', () => {
    const trip = run(
      drawnRoute(CITY),
      positionsOnly(drive(CITY, { parkedS: 40 })).filter((_, second) => second % 15 === 0),
    );
    expect(trip.of('progress').filter(({ estimated }) => !estimated)).toHaveLength(15);
    expect([trip.of('offRoute').length, trip.of('arrived').length]).toEqual([0, 1]);
  });

  it.each([2, 4, 5])(
    'moves on between fixes %i seconds apart, misses no prompt and calls the signal good',
    (everyS) => {
      const fixes = drive(CITY, { speed: 22, parkedS: 15 }).filter((_, second) => second % everyS === 0);
      const trip = run(drawnRoute(CITY), fixes);
      expect(trip.viewAt(23)).toMatchObject({ signal: 'good', traveledM: expect.closeTo(23 * 22) });
      expect(trip.said('右转')).toHaveLength(3);
    },
  );

  it('ignores a repeated fix and one from the past', () => {
    const fixes = drive(CITY).slice(0, 50);
    expect(run(drawnRoute(CITY), [...fixes, fixes[49], fixes[10]]).of('progress')).toHaveLength(50);
  });

  it('leaves the state that it was given untouched', () => {
    const course = prepareCourse(drawnRoute(CITY));
    drive(CITY, { speed: 30 }).reduce(
      (state, fix) => {
        const before = structuredClone(state);
        const next = guide(course, state, { type: 'fix', fix }).state;
        expect(state).toEqual(before);
        return next;
      },
      startGuidance(course, DEPART_MS),
    );
  });

  it('brings the simulated car to the end at the planned time', () => {
    const route = drawnRoute(CITY);
    const fixes = Array.from({ length: 230 }, (_, second) => simulatedFix(prepareCourse(route), second));
    expect(run(route, fixes).of('arrived')[0].second).toBeCloseTo(220, -1);
  });
});

describe('one wild fix', () => {
  const wildPlace = fc.oneof(
    fc.constantFrom(at(700, 1500), at(700, 1200), at(0, 0)),
    fc.tuple(between(-2000, 2000), between(-2000, 2000)).map(([east, north]) => at(east, north)),
  );

  it('never causes a reroute, a jump or an arrival, even as the first of the trip or the first after a gap', () => {
    fc.assert(
      fc.property(between(0, 200), wildPlace, fc.constantFrom(0, 5, 14), (wildS, place, gapS) => {
        const fixes = drive(CITY, { parkedS: 1 });
        fc.pre(distanceM(fixes[wildS], place) > 80);
        fixes[wildS] = { ...fixes[wildS], ...place };
        const trip = run(
          drawnRoute(CITY),
          fixes.filter((_, second) => second >= wildS || second < Math.max(2, wildS - gapS)),
        );
        expect(trip.of('offRoute')).toEqual([]);
        expect(worstErrorM(trip)).toBeLessThan(31);
        expect(trip.of('arrived')[0].second).toBeGreaterThan(215);
      }),
    );
  });

  it('is believed once others bear it out', () => {
    const trip = run(drawnRoute(CITY), [...drive('0,0 0,300'), ...drive('400,300 400,500', { fromS: 31 })]);
    expect(trip.of('offRoute')).toMatchObject([{ cause: 'away', second: 38 }]);
  });
});

describe('leaving the route', () => {
  const shifted = (metres: number, fromS: number, toS: number) =>
    drive('0,0 0,900').map((fix, second) => {
      const ramp = Math.min(second - fromS, toS - second, 0);
      return { ...fix, ...moveBy(fix, 270, Math.max(0, metres + 20 * ramp)) };
    });

  it('is reported once, after more than 50 m for 5 seconds', () => {
    expect(run(drawnRoute(CITY), shifted(52, 30, 80)).of('offRoute')).toMatchObject([{ cause: 'away', second: 35 }]);
  });

  it('is not reported for 48 m, nor for 4 seconds', () => {
    expect(run(drawnRoute(CITY), shifted(48, 30, 80)).of('offRoute')).toEqual([]);
    expect(run(drawnRoute(CITY), shifted(60, 30, 34)).of('offRoute')).toEqual([]);
  });

  it('is not reported for drift that the fixes’ own error explains, as under a flyover', () => {
    const vague = (metres: number) => shifted(metres, 30, 60).map((fix) => ({ ...fix, accuracyM: 50 }));
    expect([75, 100].map((metres) => run(drawnRoute(CITY), vague(metres)).of('offRoute').length)).toEqual([0, 1]);
  });

  it('takes the marker off the line before it is reported', () => {
    const { car } = run(drawnRoute(CITY), shifted(35, 30, 80)).viewAt(40);
    expect(distanceM(car!, at(-35, 400))).toBeLessThan(1);
    expect(distanceM(run(drawnRoute(CITY), shifted(10, 30, 80)).viewAt(40).car!, at(0, 400))).toBeLessThan(1);
  });

  it('is reported after a U-turn back along the same line', () => {
    fc.assert(
      fc.property(
        between(400, 800),
        between(0, 40),
        between(6, 20),
        fc.boolean(),
        fc.nat(),
        (turnM, acrossM, speed, bare, seed) => {
          const fixes = withNoise(drive(`0,0 0,${turnM} ${-acrossM},${turnM} ${-acrossM},0`, { speed }), 3, seed);
          const [left] = run(drawnRoute(CITY), bare ? positionsOnly(fixes) : fixes).of('offRoute');
          expect(left.second - (turnM + acrossM) / speed).toSatisfy((delayS) => delayS > 3 && delayS < 16);
        },
      ),
      { numRuns: 50 },
    );
  });

  it('silences the old route, and picks it up again where the car rejoins', () => {
    const trip = run(drawnRoute(CITY), drive('0,0 0,300 400,300 400,900 700,900 700,1500', { parkedS: 1 }));
    const [[left], [back]] = [trip.of('offRoute'), trip.of('rejoined')];
    expect(trip.of('prompt').filter(({ second }) => second >= left.second && second < back.second)).toEqual([]);
    expect(back.atM).toSatisfy((metres) => metres > 1300 && metres < 1340);
    expect(trip.said('已回到路线')).toMatchObject([{ maneuvers: [2] }]);
    expect(trip.of('arrived')).toHaveLength(1);
  });

  it('does not take crossing the route for rejoining it', () => {
    expect(run(drawnRoute(CITY), drive('0,0 0,300 400,300 400,1300')).of('rejoined')).toEqual([]);
  });
});

describe('a route that meets itself', () => {
  const hairpin = (apartM: number) => `0,0 0,1000 ${-apartM},1000 ${-apartM},-200`;
  const cloverleaf = (sideM: number) => `0,0 0,${500 + sideM} ${sideM},${500 + sideM} ${sideM},500 -500,500`;
  const lap = (sideM: number) => `0,0 0,600 ${sideM},600 ${sideM},200 3,200 3,1000`;
  const drawing = fc.oneof(between(0, 44).map(hairpin), between(50, 150).map(cloverleaf), between(60, 200).map(lap));

  it('is driven in order, with no jump to its later part', () => {
    fc.assert(
      fc.property(drawing, between(1, 10), fc.nat(), (line, sigmaM, seed) => {
        const trip = run(drawnRoute(line), withNoise(drive(line), sigmaM, seed));
        expect(trip.of('offRoute')).toEqual([]);
        expect(worstErrorM(trip)).toBeLessThan(20 + 4 * sigmaM);
      }),
      { numRuns: 60 },
    );
  });

  it('is followed round a hairpin in a jam, with no reported heading', () => {
    fc.assert(
      fc.property(between(4, 20), fc.nat(), (apartM, seed) => {
        const line = `0,0 0,200 ${-apartM},200 ${-apartM},-100`;
        const fixes = positionsOnly(withNoise(drive(line, { speed: 2.5 }), 6, seed));
        expect(run(drawnRoute(line), fixes).of('offRoute')).toEqual([]);
      }),
    );
  });

  it.each([
    ['an early U-turn', hairpin(20), '0,0 0,500 -20,500 -20,0', 52],
    ['a left turn in place of the loop', cloverleaf(100), '0,0 0,500 -500,500', 50],
    ['a right turn against the later part', '0,0 0,900 400,900 400,500 -500,500', '0,0 0,500 300,500', 50],
  ])('sees %s, although the car never leaves the line', (_, planned, driven, wrongS) => {
    const [left] = run(drawnRoute(planned), drive(driven)).of('offRoute');
    expect(left.second - wrongS).toSatisfy((delayS) => delayS >= 5 && delayS <= 15);
    expect(left.atM).toBeLessThan(520);
  });
});

describe('a 主路 and its 辅路', () => {
  const route = drawnRoute('0,0 0,3000', { parallels: [{ fromM: 0, toM: 3000, on: 'main', otherOffsetM: 24 }] });
  const veering = (metres: number) => drive(`0,0 0,500 ${metres},560 ${metres},2000`);

  it('lets go of the 主路 once the car has clearly taken the 辅路, and does not snap back', () => {
    const trip = run(route, withNoise(veering(24), 2, 1));
    expect(trip.of('offRoute')).toMatchObject([{ cause: 'beside', road: 'service' }]);
    expect(trip.of('offRoute')[0].second).toBeLessThan(70);
    expect(trip.of('rejoined')).toEqual([]);
  });

  it('leaves it to the driver when the error of the fixes could explain the offset', () => {
    const trip = run(
      route,
      veering(24).map((fix) => ({ ...fix, accuracyM: 20 })),
    );
    expect(trip.of('offRoute')).toEqual([]);
    expect(trip.viewAt(100).roadBeside).toBe('service');
  });

  it('takes an offset to the other side for error', () => {
    expect(run(route, veering(-24)).of('offRoute')).toEqual([]);
  });
});

describe('a start away from the route', () => {
  it('is guided to it once, with no reroute on the way out of a car park', () => {
    const trip = run(drawnRoute(CITY), drive(`150,-40 220,-40 220,-120 0,-120 ${CITY}`, { speed: 6, parkedS: 1 }));
    expect(trip.said('请先前往路线起点')).toMatchObject([{ text: '开始导航，请先前往路线起点，距离约150米' }]);
    expect(trip.viewAt(10)).toMatchObject({ phase: 'approaching', traveledM: 0 });
    expect([trip.of('offRoute').length, trip.of('arrived').length]).toEqual([0, 1]);
  });

  it('joins further along when that is where the car meets it', () => {
    expect(run(drawnRoute(CITY), drive('300,700 300,900 700,900')).viewAt(40).traveledM).toBeCloseTo(1400, -1);
  });

  it('asks for one new route when the car leaves by another gate', () => {
    expect(run(drawnRoute(CITY), drive('100,-40 100,-2000')).of('offRoute')).toHaveLength(1);
  });

  it('gives up a reroute’s start however far it is, as on a road that the map lacks', () => {
    const course = prepareCourse(drawnRoute(CITY));
    const [first, ...rest] = drive('3000,0 3400,0');
    const { track } = guide(course, startGuidance(course, DEPART_MS), { type: 'fix', fix: first }).state;
    const rerouted = startGuidance(course, DEPART_MS, { opening: 'reroute', track });
    const { phase } = rest.reduce((state, fix) => guide(course, state, { type: 'fix', fix }).state, rerouted);
    expect(phase).toBe('offRoute');
  });

  it('never gives up a start that was typed far from the car', () => {
    expect(run(drawnRoute(CITY), drive('3000,0 5000,0')).of('offRoute')).toEqual([]);
  });
});
