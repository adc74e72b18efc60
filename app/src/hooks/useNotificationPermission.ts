import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { askPermission } from '@/features/reminders/permission';
import { notifier } from '@/services/notifications/notifier';
import type { NotificationPermission } from '@/services/notifications/types';

interface NotificationAccess {
  state: NotificationPermission;
  request: () => Promise<void>;
  openSettings: () => void;
  needsOpenApp: boolean;
}

export function useNotificationPermission(): NotificationAccess {
  const dispatch = useAppDispatch();
  return {
    state: useAppSelector(({ settings }) => settings.notifPermission),
    request: () => dispatch(askPermission()),
    openSettings: notifier.openSettings,
    needsOpenApp: notifier.needsOpenApp,
  };
}
