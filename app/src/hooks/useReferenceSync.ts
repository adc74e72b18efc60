import { beijingDate, MINUTE_MS } from '@bjnav/core/time';
import { useEffect } from 'react';
import { referenceApi } from '@/services/api/reference';
import { useAppActive } from './useAppActive';
import { useNow } from './useNow';

const REFRESH_MS = 15 * MINUTE_MS;
const RETRY_MS = 20_000;

export interface ReferenceStatus {
  loading: boolean;
  error: unknown;
  retry: () => void;
}

export function useReferenceStatus(): ReferenceStatus {
  const { isFetching, error, refetch } = referenceApi.useReferenceSyncQuery();
  return { loading: isFetching, error, retry: refetch };
}

/** Syncs at start-up, on each return to the app, at midnight, and now and then while it is open. */
export function useReferenceSync(): void {
  const { error, retry } = useReferenceStatus();
  const today = beijingDate(useNow());
  useEffect(() => void retry(), [today, retry]);
  referenceApi.useReferenceSyncQuery(undefined, {
    skip: !useAppActive(),
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
    pollingInterval: error ? RETRY_MS : REFRESH_MS,
  });
}
