import { useAppSelector } from '@/app/hooks';
import { selectLink } from '@/features/permits/permitsSlice';
import { healthApi } from '@/services/api/health';

/** False once the server has said that it has no permit authority, so that nobody registers just to learn it. */
export function useTakesApplications(): boolean {
  const link = useAppSelector(selectLink);
  return healthApi.endpoints.health.useQuery().data?.permitAuthority ?? link?.state !== 'unavailable';
}
