import { formatActiveHours } from '@bjnav/core/rules';
import { InputError, quoted } from '../../inputError';
import { wordFinder } from '../../tables/readWord';

const ALL_DAY = { from: '00:00', to: '24:00' };
const ALL_DAY_WORDS = /all day|always|24 ?h(ours)?|24\/7|24小时|全天/;
const CLOCK = String.raw`((?:[01]?\d|2[0-3]):[0-5]\d|24:00)(?::00)?`;
const WINDOW = new RegExp(String.raw`${CLOCK}\s*(?:[-–—~至到]|to)\s*(?:次日)?${CLOCK}`, 'g');

const daysNamedBy = wordFinder({
  daily: ['', 'every day', '每天', '每日'],
  workdays: ['workday', 'working days', '工作日'],
  weekends: ['weekend', '周末'],
});

/** Turns hours such as `工作日 7:00~9:00、17:00~20:00` into their stored form. Null is at all times. */
export function readHours(typed: string): string | null {
  const text = typed.normalize('NFKC').toLowerCase();
  const hours = [...text.matchAll(WINDOW)].map(([, from, to]) => ({
    from: from.padStart(5, '0'),
    to: to.padStart(5, '0'),
  }));
  // Words after the first window may give other days to the later ones, which one point cannot hold.
  const [before, ...after] = text.replace(hours.length > 0 ? WINDOW : ALL_DAY_WORDS, '\0').split('\0');
  const days = daysNamedBy(before);
  if (!days || !after.every((gap) => /^[\s,;、/|&]*(and|和|及)?\s*$/.test(gap))) {
    throw new InputError(
      `${quoted(typed)} cannot be read. Write hours as 22:00-06:00, or with workdays or weekends in front: workdays 07:00-09:00,17:00-20:00.`,
    );
  }
  if (hours.length > 0) return formatActiveHours({ days, hours });
  return days === 'daily' ? null : formatActiveHours({ days, hours: [ALL_DAY] });
}
