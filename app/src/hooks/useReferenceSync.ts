import { MINUTE_MS } from '@bjnav/core/time';
import { referenceApi } from '@/services/api/reference';
import { useAppActive } from './useAppActive';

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

/** Syncs at start-up, on each return to the app, and now and then while it is open. */
export function useReferenceSync(): void {
  const { error } = useReferenceStatus();
  referenceApi.useReferenceSyncQuery(undefined, {
    skip: !useAppActive(),
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
    pollingInterval: error ? RETRY_MS : REFRESH_MS,
  });
}
