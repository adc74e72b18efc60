import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { notifier } from '@/services/notifications/notifier';
import type { NotificationPermission } from '@/services/notifications/types';

interface NotificationAccess {
  state: NotificationPermission;
  /** Shows the system's question if it has not been answered, and gives the answer. */
  request: () => Promise<NotificationPermission>;
  openSettings: () => void;
  needsOpenApp: boolean;
}

export function useNotificationPermission(): NotificationAccess {
  const dispatch = useAppDispatch();
  const state = useAppSelector(({ settings }) => settings.notifPermission);
  return {
    state,
    async request() {
      if (state !== 'undetermined') return state;
      const notifPermission = await notifier.requestPermission();
      dispatch(settingsChanged({ notifPermission }));
      return notifPermission;
    },
    openSettings: notifier.openSettings,
    needsOpenApp: notifier.needsOpenApp,
  };
}
