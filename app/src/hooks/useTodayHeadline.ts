import { useMemo } from 'react';
import { useAppSelector } from '@/app/hooks';
import { datedHeadline } from '@/features/home/datedHeadline';
import { selectRulesSavedMs } from '@/features/reference/referenceSlice';
import { todayFor } from '@/features/vehicles/today';
import { selectTraits } from '@/features/vehicles/traits';
import { useLanguage } from '@/i18n';
import { useNow } from './useNow';
import { useRulebook } from './useRulebook';

/** Whether the car may drive today, in one line. Null without the car or the rules. */
export function useTodayHeadline(vehicleId: string | undefined): ReturnType<typeof todayFor>['headline'] | null {
  const { rulebook } = useRulebook();
  const traits = useAppSelector((state) => selectTraits(state, vehicleId));
  const savedMs = useAppSelector(selectRulesSavedMs) ?? 0;
  const nowMs = useNow();
  const lang = useLanguage();
  return useMemo(
    () => rulebook && traits && datedHeadline(todayFor(rulebook, traits, nowMs, lang).headline, savedMs, nowMs, lang),
    [rulebook, traits, savedMs, nowMs, lang],
  );
}
