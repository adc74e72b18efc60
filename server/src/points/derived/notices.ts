import { CENTRAL_BEIJING } from '@bjnav/core/geo';
import { formatDate, formatDay, weekdayName } from '@bjnav/core/phrases';
import { type Bilingual, type Calendar, type Language, rotationEnd } from '@bjnav/core/rules';
import { addDays } from '@bjnav/core/time';
import type { PointDraft } from '../draft';
import { derivedPoint } from './derivedPoint';

/** Drivers hear of a holiday or a special day this long before it starts. */
const DAYS_OF_NOTICE = 3;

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

function dated({ from, to }: Dates, { zh, en }: Bilingual): Bilingual {
  const days = (lang: Language): string[] => [...new Set([from, to])].map((date) => formatDay(date, lang));
  return { zh: `${days('zh').join('至')}：${zh}`, en: `${days('en').join(' to ')}: ${en}` };
}

/** A notice that shows before its dates carries them in its title, so that a banner is never read as today's rule. */
const announced = (key: string, dates: Dates, title: Bilingual, text: Bilingual): Notice => ({
  key: `${key}:${dates.from}`,
  title: dated(dates, title),
  text,
  validFrom: addDays(dates.from, -DAYS_OF_NOTICE),
  validTo: dates.to,
});

function rotationNotice(period: Calendar['rotation'][number]): Notice {
  const week = (lang: Language, and: string): string[] =>
    period.tails.map((tails, day) => `${weekdayName(day + 1, lang)} ${tails.join(and) || '-'}`);
  return {
    key: `rotation:${period.from}`,
    title: {
      zh: `本轮尾号轮换执行至${formatDay(period.to, 'zh')}`,
      en: `This tail-number rotation runs to ${formatDay(period.to, 'en')}`,
    },
    text: dated(period, {
      zh: `工作日限行尾号为${week('zh', ' 和 ').join('，')}。字母尾号按 0 计。`,
      en: `the tails restricted on workdays are ${week('en', ' and ').join(', ')}. A letter counts as 0.`,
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
    zh: `现有的尾号轮换表到${formatDate(lastDate, 'zh')}为止。此后的限行尾号请查询北京交管部门的通告。`,
    en: `The rotation on record ends on ${formatDate(lastDate, 'en')}. Check the traffic authority's notices for the tails after that.`,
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
  ].map((notice) => derivedPoint({ ...notice, source: 'rules', kind: 'notice', at: CENTRAL_BEIJING }));
}
