import { useReferenceSync } from '@/hooks/useReferenceSync';

export function ReferenceSync(): null {
  useReferenceSync();
  return null;
}
