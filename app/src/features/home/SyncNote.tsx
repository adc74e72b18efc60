import { formatMoment } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { selectPointsSavedMs } from '@/features/reference/referenceSlice';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useReferenceStatus } from '@/hooks/useReferenceSync';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { MapBanner } from './MapBanner';
import { strings } from './strings';

/** Says when the points on the map are not the server's latest. */
export function SyncNote(): ReactElement | null {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const lang = useLanguage();
  const nowMs = useNow();
  const offline = useOffline();
  const savedMs = useAppSelector(selectPointsSavedMs);
  const { error, retry } = useReferenceStatus();
  if (!offline && !error) return null;
  const saved = savedMs === null ? t.noSavedPoints : t.savedPoints(formatMoment(savedMs, nowMs, lang));
  return (
    <MapBanner
      testID="offline-note"
      tone="caution"
      icon="cloud-offline"
      text={offline ? `${common.offline} · ${saved}` : t.notUpdated}
      onPress={retry}
    />
  );
}
