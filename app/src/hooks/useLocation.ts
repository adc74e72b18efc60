import { useEffect, useSyncExternalStore } from 'react';
import { location, type LocationStatus } from '@/services/location';

export type { LocationAccess } from '@/services/location';

export interface DeviceLocation extends Pick<LocationStatus, 'access' | 'ready' | 'fix'> {
  /** Explains why location is needed, then lets the system ask or opens its settings. */
  enable(): void;
}

export function useLocation(): DeviceLocation {
  const { access, ready, fix } = useSyncExternalStore(location.subscribe, location.status);
  useEffect(() => location.watch(), []);
  return { access, ready, fix, enable: location.explain };
}
