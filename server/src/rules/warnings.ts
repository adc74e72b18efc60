import { rangeOn, type Rulebook } from '@bjnav/core/rules';
import { addDays, beijingDate, weekdayOf } from '@bjnav/core/time';
import { SHIPPED_RULES_CHECKED_ON } from './store';

const DAYS_OF_WARNING = 30;
const REMEDY = 'Update the rules with `bjnav import rules`.';

/** What the operator must mend for verdicts to stay known and right. */
export function ruleWarnings({ calendar, checkedOn, unreadableRules }: Rulebook, nowMs: number): string[] {
  const soon = Array.from({ length: DAYS_OF_WARNING + 2 }, (_, days) => addDays(beijingDate(nowMs), days));
  const withoutTails = soon.find((date) => weekdayOf(date) <= 5 && !rangeOn(calendar.rotation, date));
  const withoutHolidays = soon
    .map((date) => Number(date.slice(0, 4)))
    .find((year) => !calendar.holidayYears.includes(year));

  const warnings: string[] = [];
  if (withoutTails) {
    warnings.push(
      `The tail rotation runs out: it does not cover ${withoutTails}, so verdicts then are unknown. ${REMEDY}`,
    );
  }
  if (withoutHolidays) warnings.push(`The public holidays of ${withoutHolidays} are not listed. ${REMEDY}`);
  if (unreadableRules > 0) {
    warnings.push(`This release cannot read ${unreadableRules} of the stored rules, so no route is clear. Upgrade it.`);
  }
  if (checkedOn < SHIPPED_RULES_CHECKED_ON) {
    warnings.push(
      `The imported rules were checked on ${checkedOn}, and this release's own on ${SHIPPED_RULES_CHECKED_ON}. ${REMEDY}`,
    );
  }
  return warnings;
}
