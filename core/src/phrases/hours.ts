import { type ActiveHours, type Bilingual, type Language, parseActiveHours, type Rule } from '../rules';
import { formatDate } from './moments';

type Days = Rule['days'] | ActiveHours['days'];

const DAYS: Record<Days, Bilingual> = {
  daily: { zh: '每天', en: 'Daily' },
  workdays: { zh: '工作日', en: 'Workdays' },
  weekends: { zh: '周末', en: 'Weekends' },
  tailDays: { zh: '尾号限行日', en: 'Tail-number days' },
};
const ALWAYS: Bilingual = { zh: '全天', en: 'At all times' };

function hoursText(days: Days, hours: ActiveHours['hours'], lang: Language): string {
  if (hours.some(({ from, to }) => from === '00:00' && to === '24:00')) {
    if (days === 'daily') return ALWAYS[lang];
    return lang === 'zh' ? `${DAYS[days].zh}全天` : `${DAYS[days].en}, all day`;
  }
  return `${DAYS[days][lang]} ${hours.map(({ from, to }) => `${from}-${to}`).join(lang === 'zh' ? '、' : ', ')}`;
}

/** `Workdays 07:00-09:00, 17:00-20:00`, followed by the rule's dates if it has any. */
export function ruleHours({ days, hours, dates }: Pick<Rule, 'days' | 'hours' | 'dates'>, lang: Language): string {
  const text = hoursText(days, hours, lang);
  if (!dates) return text;
  const [from, to] = [formatDate(dates.from, lang), formatDate(dates.to, lang)];
  return lang === 'zh' ? `${text}（${from}至${to}）` : `${text} (${from} to ${to})`;
}

/** A point's stored hours in words. Hours that cannot be read are shown as they were written. */
export function activeHoursText(activeHours: string | null, lang: Language): string {
  if (activeHours === null) return ALWAYS[lang];
  const parsed = parseActiveHours(activeHours);
  return parsed ? hoursText(parsed.days, parsed.hours, lang) : activeHours;
}
