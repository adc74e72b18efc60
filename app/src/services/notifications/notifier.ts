import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { inTurn } from '@/lib/inTurn';
import type { Notice, NotificationPermission, Notifier, ScheduledNotice } from './types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let asked = false;

// Android 13 says "denied" before it has ever asked, so the status alone does not tell the two apart.
function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted && !asked ? 'undetermined' : 'denied';
}

async function post(
  { id, title, body, applicationId }: Notice,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: applicationId ? { applicationId } : {} },
    trigger,
  });
}

export const notifier: Notifier = {
  needsOpenApp: false,

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    const answer = await Notifications.requestPermissionsAsync();
    asked = true;
    return permissionOf(answer);
  },

  openSettings: () => void Linking.openSettings(),

  show: (notice) => post(notice, null),

  schedule: inTurn(async (notices: ScheduledNotice[]) => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!notices.some(({ id }) => id === identifier))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    // A date in the past would fire at once. One that Android is late in delivering is left as it is.
    for (const notice of notices.filter(({ atMs }) => atMs > Date.now())) {
      await post(notice, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: notice.atMs });
    }
  }),

  dismissShown: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    const open = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      const applicationId = notification.request.content.data?.applicationId;
      handler(typeof applicationId === 'string' ? applicationId : null);
    };
    const startedBy = Notifications.getLastNotificationResponse();
    if (startedBy) open(startedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
