import { beijingIso } from '@bjnav/core/time';
import { leavingAt, replyAsOf } from '../rejudge';
import { checkStart, stillAnswers } from '../startCheck';
import { END, hebeiCar, localCar, replyOf, START, tenKilometres, through, wednesday } from './trips';

const intoTown = { stretches: [through('inside-ring5', 5000, 10_000)] };
const direct = (clock: string) => tenKilometres(localCar, wednesday(clock), intoTown);
const roundTheRing = (clock: string) => tenKilometres(localCar, wednesday(clock), { via: ['五环'] });

describe('a plan for now, as time passes', () => {
  test('counts down a close call, then turns restricted', () => {
    const reply = replyOf([direct('06:37')]);
    expect(replyAsOf(reply, wednesday('06:39'))?.routes[0]).toMatchObject({
      verdict: 'clear',
      closeCall: { spareS: 60 },
    });
    expect(replyAsOf(reply, wednesday('06:41'))?.routes[0]).toMatchObject({
      verdict: 'restricted',
      restrictionIds: ['tail-local'],
    });
  });

  test('meets the end of a permit at midnight', () => {
    const car = { ...hebeiCar, permits: [{ type: 'withinSixRing', from: '2026-12-31', to: '2027-01-06' } as const] };
    const route = tenKilometres(car, wednesday('23:38'), { stretches: [through('municipality', 0, 10_000)] });
    expect([route.verdict, leavingAt(route, wednesday('23:42')).verdict]).toEqual(['clear', 'restricted']);
  });

  test('never loses a doubt', () => {
    expect(leavingAt(tenKilometres(null, wednesday('10:00')), wednesday('10:01')).verdict).toBe('unknown');
  });

  test('drops advice that no longer holds', () => {
    const station = { ...END, id: 's', name: '西苑', address: '' };
    const reply = replyOf([direct('06:38')], {
      clearFrom: beijingIso(wednesday('06:40')),
      stationOption: { station, parkingMapped: false, route: direct('06:38') },
    });
    expect(replyAsOf(reply, wednesday('06:39'))).toMatchObject({
      clearFrom: reply.clearFrom,
      stationOption: { station },
    });
    expect(replyAsOf(reply, wednesday('06:42'))).toMatchObject({ clearFrom: null, stationOption: null });
  });

  test('is not shown after five minutes', () => {
    expect(replyAsOf(replyOf([direct('05:00')]), wednesday('05:06'))).toBeNull();
  });
});

describe('Start', () => {
  test('needs a new plan for another time or from another place', () => {
    const question = { from: START, to: END, vehicle: localCar, lang: 'en' } as const;
    expect(stillAnswers(direct('10:00'), question, wednesday('10:02'))).toBe(true);
    expect(stillAnswers(direct('20:00'), question, wednesday('10:02'))).toBe(false);
    expect(stillAnswers(direct('09:00'), question, wednesday('10:02'))).toBe(false);
    expect(stillAnswers(direct('10:00'), { ...question, from: { ...START, lat: 40.051 } }, wednesday('10:02'))).toBe(
      false,
    );
  });

  test.each([
    ['goes at once when nothing changed', direct('21:00'), [roundTheRing('05:00'), direct('05:00')], '万泉河路', null],
    ['asks about a restricted route', direct('10:00'), [direct('10:01')], '万泉河路', 'restricted'],
    [
      'keeps a restricted route that was chosen knowingly',
      direct('10:00'),
      [roundTheRing('10:09'), direct('10:09')],
      '万泉河路',
      'restricted',
    ],
    ['asks when a later clear plan is restricted now', direct('21:00'), [direct('10:00')], '万泉河路', 'restricted'],
    [
      'offers the lawful way round instead',
      direct('21:00'),
      [roundTheRing('10:00'), direct('10:00')],
      '五环',
      'changed',
    ],
    ['shows a deadline that the driver has not seen', direct('21:00'), [direct('06:35')], '万泉河路', 'changed'],
  ])('%s', (_, chosen, routesNow, via, concern) => {
    expect(checkStart(chosen, routesNow, false)).toMatchObject({ route: { via: [via] }, concern });
  });

  test('takes a confirmation only for the rules that it was given for', () => {
    const stretches = [through('core', 9000, 10_000), through('ring5-and-inside', 0, 10_000)];
    const [confirmed, same, later] = ['06:00', '06:01', '06:50'].map((clock) =>
      tenKilometres(hebeiCar, wednesday(clock), { stretches }),
    );
    expect(checkStart(confirmed, [same], true).concern).toBeNull();
    expect(checkStart(confirmed, [later], true).concern).toBe('restricted');
  });
});
