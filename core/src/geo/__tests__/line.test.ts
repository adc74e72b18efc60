import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bearing, distanceM, measureLine, moveBy, positionAt, project, sliceLine, turnAngle, type Vertex } from '..';

const point = fc.record({
  lat: fc.integer({ min: 39_850_000, max: 39_950_000 }).map((units) => units / 1e6),
  lng: fc.integer({ min: 116_350_000, max: 116_450_000 }).map((units) => units / 1e6),
});
const line = fc
  .array(point, { minLength: 2, maxLength: 12 })
  .map((points) => measureLine(points.map(({ lat, lng }): Vertex => [lat, lng])));
const share = fc.double({ min: 0, max: 1, noNaN: true });

test('a degree has the length that the WGS-84 tables give at 40° N', () => {
  expect(distanceM({ lat: 40, lng: 116 }, { lat: 40, lng: 117 })).toBeCloseTo(85_394, -1);
  expect(distanceM({ lat: 39.5, lng: 116 }, { lat: 40.5, lng: 116 })).toBeCloseTo(111_035, -1);
});

test('moving a point gives back the distance and the bearing', () => {
  fc.assert(
    fc.property(point, fc.nat(359), fc.integer({ min: 1, max: 3000 }), (from, heading, metres) => {
      const to = moveBy(from, heading, metres);
      expect(Math.abs(distanceM(from, to) - metres)).toBeLessThan(0.5);
      expect(turnAngle(heading, bearing(from, to))).toBeCloseTo(0, 3);
    }),
  );
});

test('a turn across north takes the short way', () => {
  expect([turnAngle(350, 10), turnAngle(10, 350), turnAngle(90, 450)]).toEqual([20, -20, 0]);
});

test('no place on a line is nearer to a point than its projection', () => {
  fc.assert(
    fc.property(line, point, share, (measured, off, other) => {
      const { alongM, gapM } = project(measured, off);
      expect(Math.abs(distanceM(positionAt(measured, alongM), off) - gapM)).toBeLessThan(0.01 + gapM / 1000);
      expect(gapM).toBeLessThan(distanceM(positionAt(measured, other * measured.lengthM), off) * 1.001 + 0.01);
    }),
  );
});

test('a projection keeps to the part of the line asked for', () => {
  const thereAndBack = measureLine([
    [39.9, 116.4],
    [39.91, 116.4],
    [39.9, 116.4],
  ]);
  expect(project(thereAndBack, { lat: 39.901, lng: 116.4 }, 0, 500).alongM).toBeCloseTo(111, 0);
  expect(project(thereAndBack, { lat: 39.901, lng: 116.4 }, 1500).alongM).toBeCloseTo(2110, 0);
});

test('a slice is as long as the distances that it was cut at', () => {
  fc.assert(
    fc.property(line, share, share, (measured, a, b) => {
      const [fromM, toM] = [Math.min(a, b) * measured.lengthM, Math.max(a, b) * measured.lengthM];
      expect(Math.abs(measureLine(sliceLine(measured, fromM, toM)).lengthM - (toM - fromM))).toBeLessThan(3);
    }),
  );
});
