import { useSyncExternalStore } from 'react';
import { reportCrash } from '@/services/crashReports';
import { CAN_OPEN_SETTINGS, location, type LocationAccess } from '@/services/location';

interface LocationSheetState {
  visible: boolean;
  access: LocationAccess;
  canOpenSettings: boolean;
  proceed(): void;
  dismiss(): void;
}

export function useLocationSheet(): LocationSheetState {
  return {
    visible: useSyncExternalStore(location.subscribe, () => location.status().explaining),
    access: useSyncExternalStore(location.subscribe, () => location.status().access),
    canOpenSettings: CAN_OPEN_SETTINGS,
    proceed: () => void location.request().catch(reportCrash),
    dismiss: location.dismiss,
  };
}
