interface Request {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date: number } | null;
}

interface Tap {
  notification: { request: Request };
}

const tapListeners = new Set<(tap: Tap) => void>();
let lastTap: Tap | null = null;

export const PERMISSION = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  /** As Android 13 reports it. */
  notAsked: { status: 'denied', granted: false, canAskAgain: true },
};

/** Stands in for the system's notifications. */
export const notificationCentre = {
  permission: PERMISSION.granted,

  /** Every delivery that has not been dismissed, repeats included. */
  shown: [] as Request[],
  scheduled: new Map<string, Request>(),
  tap(request: Request): void {
    const tap = { notification: { request } };
    lastTap = tap;
    tapListeners.forEach((listener) => listener(tap));
  },
  reset(): void {
    lastTap = null;
    Object.assign(notificationCentre, { permission: PERMISSION.granted, shown: [], scheduled: new Map() });
  },
};

export const expoNotifications = {
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => notificationCentre.permission),
  requestPermissionsAsync: jest.fn(async () => (notificationCentre.permission = PERMISSION.granted)),
  scheduleNotificationAsync: jest.fn(async (request: Request) => {
    if (request.trigger && request.trigger.date > Date.now())
      notificationCentre.scheduled.set(request.identifier, request);
    else notificationCentre.shown.push(request);
  }),
  getAllScheduledNotificationsAsync: jest.fn(async () => [...notificationCentre.scheduled.values()]),
  cancelScheduledNotificationAsync: jest.fn(async (identifier: string) =>
    notificationCentre.scheduled.delete(identifier),
  ),
  dismissAllNotificationsAsync: jest.fn(async () => notificationCentre.shown.splice(0)),
  getLastNotificationResponse: jest.fn(() => lastTap),
  clearLastNotificationResponse: jest.fn(() => (lastTap = null)),
  addNotificationResponseReceivedListener: jest.fn((listener: (tap: Tap) => void) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  }),
};
