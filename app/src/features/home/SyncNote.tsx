import { formatMoment } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { OfflineNote, Retry } from '@/components/ui';
import { selectPointsSavedMs } from '@/features/reference/referenceSlice';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useReferenceStatus } from '@/hooks/useReferenceSync';
import { useLanguage, useStrings } from '@/i18n';
import { strings } from './strings';

/** Says when the points on the map are not the server's latest. */
export function SyncNote(): ReactElement | null {
  const t = useStrings(strings);
  const lang = useLanguage();
  const nowMs = useNow();
  const offline = useOffline();
  const savedMs = useAppSelector(selectPointsSavedMs);
  const { error, retry } = useReferenceStatus();
  if (offline) {
    return (
      <OfflineNote text={savedMs === null ? t.noSavedPoints : t.savedPoints(formatMoment(savedMs, nowMs, lang))} />
    );
  }
  return error ? <Retry error={error} text={t.notUpdated} onRetry={retry} /> : null;
}
