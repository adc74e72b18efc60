import type { Route } from '@bjnav/core/api';
import { remediesFor } from '../remedies';
import { hebeiCar, replyOf, tenKilometres, through, wednesday } from './trips';

const nowMs = wednesday('10:00');
const visit = tenKilometres(hebeiCar, nowMs, { stretches: [through('municipality', 0, 10_000)] });

function promisesFor(route: Route) {
  const advice = { clearFrom: '2027-01-06T20:00:00+08:00', permitAdvice: { type: 'sixRing', enough: true } } as const;
  return remediesFor(replyOf([route], advice), null, 'en', nowMs).map(({ detail }) => detail);
}

test('an offer promises a lawful trip when only bans stand in its way', () => {
  expect(promisesFor(visit)).toEqual(['It is all that this trip lacks', 'Earliest lawful time']);
});

test.each<Partial<Route>>([
  { doubts: ['truck'] },
  { doubts: ['calendar'] },
  { simulation: 'map' },
  { simulation: 'permit' },
  { beyondMap: { startM: 3000, endM: 0 } },
  { caveats: [{ ...visit.violations[0], ruleId: 'permit-northern-towns' }] },
])('an offer promises nothing with %j', (reservation) => {
  expect(promisesFor({ ...visit, ...reservation })).toEqual([
    'Needed, and other limits may apply',
    'No known ban then',
  ]);
});
