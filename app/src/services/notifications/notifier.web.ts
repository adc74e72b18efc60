import { pageNotices, settingsHelpShown, tapHandlers, tapNotice } from './page';
import type { Notice, NotificationPermission, Notifier, ScheduledNotice } from './types';

// A browser cannot schedule a notification, and a long timer stalls while the computer sleeps, so the page watches the clock.
const LOOK_EVERY_MS = 20_000;

let waiting: ScheduledNotice[] = [];
let watcher: ReturnType<typeof setInterval> | undefined;
const raised: Notification[] = [];

function raiseOutsidePage(notice: Notice): void {
  try {
    const notification = new Notification(notice.title, { body: notice.body, tag: notice.id });
    notification.onclick = () => {
      window.focus();
      tapNotice(notice);
    };
    raised.push(notification);
  } catch {
    // Chrome on Android refuses this outside a service worker. The notice is still in the page.
  }
}

async function show(notice: Notice): Promise<void> {
  pageNotices.set([...pageNotices.get().filter(({ id }) => id !== notice.id), notice]);
  if (document.hidden) raiseOutsidePage(notice);
}

function showThoseDue(): void {
  const now = Date.now();
  waiting.filter(({ atMs }) => atMs <= now).forEach(show);
  waiting = waiting.filter(({ atMs }) => atMs > now);
}

async function permission(): Promise<NotificationPermission> {
  // Safari on an iPhone has no notifications to ask for, and a notice in the page needs no permission.
  if (!('Notification' in window)) return 'granted';
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const notifier: Notifier = {
  needsOpenApp: true,
  permission,
  requestPermission: () => Notification.requestPermission().then(permission),
  // A page cannot open the browser's settings, so it says where they are.
  openSettings: () => settingsHelpShown.set(true),
  show,

  async schedule(notices) {
    const stillWaiting = new Set(waiting.map(({ id }) => id));
    waiting = notices.filter(({ id, atMs }) => atMs > Date.now() || stillWaiting.has(id));
    clearInterval(watcher);
    if (waiting.length > 0) watcher = setInterval(showThoseDue, LOOK_EVERY_MS);
    showThoseDue();
  },

  async dismissShown() {
    pageNotices.set([]);
    raised.splice(0).forEach((notification) => notification.close());
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
