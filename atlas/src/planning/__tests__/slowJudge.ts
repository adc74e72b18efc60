import type { Fact, VehicleTraits } from '@bjnav/core/rules';

const TAILS = [[], [4, 9], [5, 0], [1, 6], [2, 7], [3, 8], []];

/** The bans written out plainly, apart from the rulebook and its evaluator. It knows 4 to 31 January 2027. */
export function bansBroken(facts: readonly Fact[], car: VehicleTraits, atMs: number): string[] {
  const beijing = new Date(atMs + 8 * 3_600_000);
  const date = beijing.toISOString().slice(0, 10);
  const during = (from: number, to: number) => beijing.getUTCHours() >= from && beijing.getUTCHours() < to;
  const workday = TAILS[beijing.getUTCDay()].length > 0;
  const tailDay = TAILS[beijing.getUTCDay()].includes(car.tail!);
  const permits = car.permits.filter(({ from, to }) => from <= date && date <= to).map(({ type }) => type);
  const on = (...any: Fact[]) => any.some((fact) => facts.includes(fact));

  const insideRing5 = on('ring5.inside') && !on('ring5.ramp');
  const ring5AndInside = on('ring5.inside', 'ring5.on', 'ring5.service');
  const needsInnerPermit =
    !on('ring6.ramp') && (on('ring6.inside') || (on('tongzhou') && !on('expressway', 'ring6.on')));
  const visitingCar = car.nonlocal && !car.truck;
  return Object.entries({
    'core-ban': visitingCar && on('ring2.inside', 'ring2.on', 'avenue.fuxing', 'avenue.jianguomenwai'),
    'peak-nonlocal': visitingCar && ring5AndInside && workday && (during(7, 9) || during(17, 20)),
    'permit-any': car.nonlocal && on('municipality') && permits.length === 0,
    'permit-inner': car.nonlocal && needsInnerPermit && !permits.includes('withinSixRing'),
    'tail-local': !car.nonlocal && (car.truck || car.energy !== 'electric') && insideRing5 && tailDay && during(7, 20),
    'tail-nonlocal': visitingCar && ring5AndInside && tailDay && during(9, 17),
    'truck-local': !car.nonlocal && car.truck && insideRing5 && during(6, 23),
    'truck-nonlocal': car.nonlocal && car.truck && on('ring6.inside', 'ring6.on') && during(6, 24),
  }).flatMap(([id, broken]) => (broken ? id : []));
}
