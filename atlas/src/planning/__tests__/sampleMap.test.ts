import { type Route, routeReplySchema } from '@bjnav/core/api';
import { measureLine, moveBy } from '@bjnav/core/geo';
import { type Fact, factBits, FACTS, judgeTrip, standingDoubts, type VehicleTraits } from '@bjnav/core/rules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bjnav/core/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { edgeShape, nodePosition } from '../../pack';
import { importSample } from '../../sample';
import { beijingRulebook } from '../../testing';
import { bansBroken } from './slowJudge';
import { askerOn, local, localOnTailDay, permit, visitor, when } from './support';

const { pack } = importSample();
const ask = askerOn(pack);

const factsByStep = new Map<string, Fact[]>();
for (const edge of pack.roads.edgeStart.keys()) {
  const facts = FACTS.filter((fact) => pack.roads.facts[edge >> 1] & factBits([fact]));
  edgeShape(pack.roads, edge).forEach((vertex, i, shape) => factsByStep.set(`${shape[i - 1]} ${vertex}`, facts));
}

/** The whole steps of a route's line, as the map has them, with the instant at which each is half driven. */
const stepsOf = ({ polyline, timesS, departAt }: Route, pace = 1) =>
  polyline.slice(2, -1).map((vertex, i) => ({
    facts: factsByStep.get(`${polyline[i + 1]} ${vertex}`)!,
    atMs: Date.parse(departAt) + 500 * pace * (timesS[i + 1] + timesS[i + 2]),
  }));

const slowlyJudged = (route: Route, vehicle: VehicleTraits, pace?: number) => [
  ...new Set(stepsOf(route, pace).flatMap(({ facts, atMs }) => bansBroken(facts, vehicle, atMs))),
];

const place = fc
  .tuple(fc.nat(pack.roads.nodeLat.length - 1), fc.nat(359), fc.integer({ min: 5, max: 300 }))
  .map(([node, heading, metres]) => moveBy(nodePosition(pack.roads, node), heading, metres));

const questions = fc.noBias(
  fc.record({
    from: place,
    to: place,
    vehicle: fc.constantFrom(
      localOnTailDay,
      { ...local, tail: 7, energy: 'hybrid' as const },
      { ...local, truck: true },
      visitor(),
      visitor(permit('sixRing')),
      visitor(permit('withinSixRing', '2026-12-31', '2027-01-06')),
      visitor(permit('withinSixRing')),
      { ...visitor(permit('withinSixRing')), tail: 6 },
    ),
    // Mostly a little before some ban starts or lifts.
    departMs: fc
      .tuple(fc.nat(1), fc.constantFrom(7, 9, 17, 20, 24), fc.integer({ min: -70, max: 15 }))
      .map(([day, hour, minutes]) => Date.parse(when('00:00')) + day * DAY_MS + hour * HOUR_MS + minutes * MINUTE_MS),
  }),
);

describe('on the sample map', () => {
  it('no clear route breaks a rule, and every broken rule is listed', () => {
    const verdicts = new Set<string>();
    fc.assert(
      fc.property(questions, ({ from, to, vehicle, departMs }) => {
        const { routes, stationOption } = ask(from, to, { vehicle, departMs });
        for (const route of stationOption ? [...routes, stationOption.route] : routes) {
          const listed = route.violations.map(({ ruleId }) => ruleId);
          expect(listed).toEqual(expect.arrayContaining(slowlyJudged(route, vehicle)));
          expect(route.verdict).toBe(listed.length > 0 ? 'restricted' : vehicle.truck ? 'unknown' : 'clear');
          verdicts.add(route.verdict);
        }
        expect(stationOption?.route.violations ?? []).toEqual([]);
      }),
      { numRuns: 300 },
    );
    expect(verdicts.size).toBe(3);
  });

  it('leaving at clearFrom is clear, even 30% faster than estimated', () => {
    let offered = 0;
    fc.assert(
      fc.property(questions, ({ from, to, vehicle, departMs }) => {
        const { clearFrom } = ask(from, to, { vehicle, departMs });
        if (clearFrom === null) return;
        offered++;
        const [later] = ask(from, to, { vehicle, departMs: Date.parse(clearFrom) }).routes;
        expect(Date.parse(clearFrom)).toBeGreaterThan(departMs);
        expect([later.verdict, slowlyJudged(later, vehicle, 0.7)]).toEqual(['clear', []]);
      }),
      { numRuns: 200 },
    );
    expect(offered).toBeGreaterThan(20);
  });

  it('a client that judges the reply again comes to the same verdict', () => {
    fc.assert(
      fc.property(questions, ({ from, to, vehicle, departMs }) => {
        const { routes } = routeReplySchema.parse(ask(from, to, { vehicle, departMs }));
        for (const { polyline, timesS, stretches, schedule, verdict, distanceM, simulation } of routes) {
          const { alongM, lengthM } = measureLine(polyline);
          const trip = { stretches, schedule, timeline: { departMs, alongM, timesS } };
          expect(judgeTrip(trip, standingDoubts(beijingRulebook, vehicle)).verdict).toBe(verdict);
          expect(Math.abs(lengthM - distanceM)).toBeLessThan(2);
          expect(simulation).toBe('map');
        }
      }),
      { numRuns: 50 },
    );
  });

  it('a local car on its tail day joins and leaves the 5th Ring from outside', () => {
    const [east, west] = [
      { lat: 39.908, lng: 116.593 },
      { lat: 39.9062, lng: 116.184 },
    ];
    for (const [from, to] of [
      [east, west],
      [west, east],
    ]) {
      const [route] = ask(from, to, { vehicle: localOnTailDay }).routes;
      expect(route.verdict).toBe('clear');
      expect(stepsOf(route).some(({ facts }) => facts.includes('ring5.on'))).toBe(true);
    }
  });

  it('an outer permit crosses Tongzhou only on expressways', () => {
    const vehicle = visitor(permit('sixRing'));
    const [hebei, shunyi, lucheng] = [
      { lat: 39.8, lng: 117.05 },
      { lat: 40.129, lng: 116.653 },
      { lat: 39.904, lng: 116.742 },
    ];
    const [route] = ask(hebei, shunyi, { vehicle }).routes;
    const inTongzhou = stepsOf(route).filter(({ facts }) => facts.includes('tongzhou'));
    expect(route.verdict).toBe('clear');
    expect(inTongzhou.length).toBeGreaterThan(0);
    expect(inTongzhou.filter(({ facts }) => !facts.includes('expressway') && !facts.includes('ring6.ramp'))).toEqual(
      [],
    );
    expect(ask(hebei, lucheng, { vehicle }).routes[0].restrictionIds).toEqual(['permit-inner']);
  });
});
