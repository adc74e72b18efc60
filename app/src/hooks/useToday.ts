import { useMemo } from 'react';
import { useAppSelector } from '@/app/hooks';
import { selectRulesSavedMs } from '@/features/reference/referenceSlice';
import { datedHeadline } from '@/features/vehicles/datedHeadline';
import { type Today, todayFor } from '@/features/vehicles/today';
import { selectTraits } from '@/features/vehicles/traits';
import { useLanguage } from '@/i18n';
import { useNow } from './useNow';
import { useRulebook } from './useRulebook';

/** What the rules mean for the car today. Null without the car or the rules. */
export function useToday(vehicleId: string | undefined): Today | null {
  const { rulebook } = useRulebook();
  const traits = useAppSelector((state) => selectTraits(state, vehicleId));
  const savedMs = useAppSelector(selectRulesSavedMs) ?? 0;
  const nowMs = useNow();
  const lang = useLanguage();
  return useMemo(() => {
    const today = rulebook && traits && todayFor(rulebook, traits, nowMs, lang);
    return today && { ...today, headline: datedHeadline(today.headline, savedMs, nowMs, lang) };
  }, [rulebook, traits, savedMs, nowMs, lang]);
}
