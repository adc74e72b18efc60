import { CENTRAL_BEIJING } from '@bjnav/core/geo';
import { type Bilingual, type Calendar, rotationEnd } from '@bjnav/core/rules';
import { addDays } from '@bjnav/core/time';
import type { PointDraft } from '../store';
import { draftPoint } from './draft';

/** Drivers hear of a holiday or a special day this long before it starts. */
const DAYS_OF_NOTICE = 3;
const WEEKDAYS = { zh: ['周一', '周二', '周三', '周四', '周五'], en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'] };

interface Dates {
  from: string;
  to: string;
}

interface Notice {
  key: string;
  title: Bilingual;
  text: Bilingual;
  validFrom: string;
  validTo: string | null;
}

const dated = ({ from, to }: Dates, { zh, en }: Bilingual): Bilingual =>
  from === to
    ? { zh: `${from}：${zh}`, en: `${from}: ${en}` }
    : { zh: `${from} 至 ${to}：${zh}`, en: `${from} to ${to}: ${en}` };

/** A notice that shows before its dates carries them in its title, so that a banner is never read as today's rule. */
const announced = (key: string, dates: Dates, title: Bilingual, text: Bilingual): Notice => ({
  key: `${key}:${dates.from}`,
  title: dated(dates, title),
  text,
  validFrom: addDays(dates.from, -DAYS_OF_NOTICE),
  validTo: dates.to,
});

function rotationNotice(period: Calendar['rotation'][number]): Notice {
  const week = (names: string[], and: string): string[] =>
    period.tails.map((tails, day) => `${names[day]} ${tails.join(and) || '-'}`);
  return {
    key: `rotation:${period.from}`,
    title: { zh: `本轮尾号限行至 ${period.to}`, en: `This tail-number rotation runs to ${period.to}` },
    text: dated(period, {
      zh: `工作日限行尾号为${week(WEEKDAYS.zh, ' 和 ').join('，')}。字母尾号按 0 计。`,
      en: `the tails restricted on workdays are ${week(WEEKDAYS.en, ' and ').join(', ')}. A letter counts as 0.`,
    }),
    validFrom: period.from,
    validTo: period.to,
  };
}

const holidayNotice = ({ name, ...dates }: Calendar['holidays'][number]): Notice =>
  announced(
    'holiday',
    dates,
    { zh: `${name.zh}假期`, en: `${name.en} holiday` },
    {
      zh: '法定节假日不执行工作日限行。进京证和每天适用的限行规定仍然有效。',
      en: 'Workday restrictions pause on public holidays. Entry permits and the rules for every day still apply.',
    },
  );

function overrideMeasure(override: Calendar['overrides'][number]): Bilingual {
  if (override.kind === 'oddEven') {
    return { zh: '单号单日、双号双日行驶', en: 'odd tails drive on odd dates, even tails on even dates' };
  }
  if (override.kind === 'tails' && override.tails.length > 0) {
    return { zh: `限行尾号 ${override.tails.join('、')}`, en: `tails ${override.tails.join(', ')} are restricted` };
  }
  return { zh: '暂停尾号限行', en: 'the tail-number restriction is suspended' };
}

const unpublishedNotice = (lastDate: string): Notice => ({
  key: 'rotation:unpublished',
  title: { zh: '新一轮限行尾号尚未公布', en: 'The next tail-number rotation is not published yet' },
  text: {
    zh: `现有的尾号轮换表到 ${lastDate} 为止。此后的限行尾号请查询北京交管部门的通告。`,
    en: `The rotation on record ends on ${lastDate}. Check the traffic authority's notices for the tails after that.`,
  },
  validFrom: addDays(lastDate, 1),
  validTo: null,
});

export function calendarNotices(calendar: Calendar): PointDraft[] {
  const lastDate = rotationEnd(calendar);
  return [
    ...calendar.overrides.map((override) => announced('special', override, overrideMeasure(override), override.reason)),
    ...calendar.holidays.map(holidayNotice),
    ...calendar.rotation.map(rotationNotice),
    ...(lastDate ? [unpublishedNotice(lastDate)] : []),
  ].map((notice) => draftPoint({ ...notice, source: 'rules', kind: 'notice', at: CENTRAL_BEIJING }));
}
