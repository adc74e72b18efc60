import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '@/app/hooks';
import { isUnreachable } from '@/lib/failure';
import { healthApi } from '@/services/api/health';
import { useAppActive } from './useAppActive';

const RECHECK_MS = 5000;

/** Asks whether the server is in reach each time the screen comes into view, and keeps asking while it is not. */
export function useOffline(): boolean {
  const focused = useIsFocused();
  const inView = useAppActive() && focused;
  const unreachable = isUnreachable(healthApi.endpoints.health.useQueryState().error);
  healthApi.endpoints.health.useQuerySubscription(undefined, {
    skip: !inView,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
    pollingInterval: unreachable ? RECHECK_MS : 0,
  });
  return useAppSelector((state) => !state.api.config.online) || unreachable;
}
