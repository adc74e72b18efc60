import type { FactShape } from '@bjnav/core/api';
import { scheduleFor, type VehicleTraits } from '@bjnav/core/rules';
import { beijingInstant } from '@bjnav/core/time';
import { hebeiCar, localCar, rulebook, wednesday } from '@/features/route/__tests__/trips';
import { closedZones } from '../closedZones';

const shapes = ['municipality', 'ring2.inside', 'ring5.inside', 'avenue.fuxing'].map((fact): FactShape => ({
  fact,
  kind: fact.startsWith('avenue') ? 'line' : 'area',
  parts: [[]],
}));

function drawn(vehicle: VehicleTraits, atMs: number) {
  const { closures } = scheduleFor(rulebook, vehicle, atMs, atMs);
  const { zones, lines } = closedZones(closures, { fromMs: atMs, toMs: atMs }, rulebook.zones, shapes);
  return [...zones.map(({ id, tone }) => `${id} ${tone}`), ...lines.map(({ id, role }) => `${id} ${role}`)];
}

test('tints a zone from the minute it closes until the minute it opens', () => {
  const tinted = ['ring5.inside:0 closed'];
  const clocks = ['06:59', '07:00', '19:59', '20:00'];
  expect(clocks.map((clock) => drawn(localCar, wednesday(clock)))).toEqual([[], tinted, tinted, []]);
});

test('tints all Beijing for a car with no permit, and the core with its avenues once it has one', () => {
  const permits = [{ type: 'withinSixRing', from: '2027-01-03', to: '2027-01-09' } as const];
  expect(drawn(hebeiCar, wednesday('22:00'))).toEqual(['municipality:0 closed']);
  expect(drawn({ ...hebeiCar, permits }, wednesday('22:00'))).toEqual([
    'ring2.inside:0 closed',
    'avenue.fuxing:0 closed',
  ]);
});

test('tints a zone amber when the rotation is not published', () => {
  expect(drawn(localCar, beijingInstant('2040-01-04', '10:00'))).toEqual(['ring5.inside:0 uncertain']);
});
