import { beijingInstant } from '@bjnav/core/time';
import { datedHeadline } from '../datedHeadline';

const nowMs = beijingInstant('2027-01-06', '07:30');
const lastNight = beijingInstant('2027-01-05', '18:00');

test('only rules fetched today call today clear', () => {
  const clear = { tone: 'clear', text: 'No restrictions today' } as const;
  expect(datedHeadline(clear, beijingInstant('2027-01-06', '00:10'), nowMs, 'en')).toEqual(clear);
  expect(datedHeadline(clear, lastNight, nowMs, 'en')).toEqual({
    tone: 'caution',
    text: 'No ban known for today, by the rules saved on 5 Jan',
  });
});

test('old rules still warn of a ban', () => {
  const banned = { tone: 'restricted', text: 'Restricted today' } as const;
  expect(datedHeadline(banned, lastNight, nowMs, 'en')).toEqual(banned);
});
