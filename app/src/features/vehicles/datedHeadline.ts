import { formatDay } from '@bjnav/core/phrases';
import type { Language } from '@bjnav/core/rules';
import { beijingDate } from '@bjnav/core/time';
import type { Today } from './today';
import { todayStrings } from './todayStrings';

type Headline = Today['headline'];

/** A special day can be announced the evening before, so only rules fetched today may call today clear. */
export function datedHeadline(headline: Headline, rulesSavedMs: number, nowMs: number, lang: Language): Headline {
  const savedOn = beijingDate(rulesSavedMs);
  if (headline.tone !== 'clear' || savedOn === beijingDate(nowMs)) return headline;
  return { tone: 'caution', text: todayStrings[lang].byOldRules(formatDay(savedOn, lang)) };
}
