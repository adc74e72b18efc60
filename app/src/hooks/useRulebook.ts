import type { Rulebook } from '@bjnav/core/rules';
import { useAppSelector } from '@/app/hooks';
import { selectRulebook } from '@/features/reference/referenceSlice';
import { type ReferenceStatus, useReferenceStatus } from './useReferenceSync';

/** The cached rules: null until they first arrive, and again after a week without the server. */
export function useRulebook(): ReferenceStatus & { rulebook: Rulebook | null } {
  return { ...useReferenceStatus(), rulebook: useAppSelector(selectRulebook) };
}
