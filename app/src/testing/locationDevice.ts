import type { Fix } from '@bjnav/core/guidance';

interface Position {
  timestamp: number;
  coords: Record<string, number>;
}

const watchers = new Set<(position: Position) => void>();
const tasks = new Map<string, (body: { data: { locations: Position[] } }) => Promise<void>>();

const FRESH = {
  switchedOn: true,
  status: 'granted',
  accuracy: 'full',
  /** What the driver answers when the system asks. */
  answer: 'granted',
  /** The running background task, which is what shows the system's location indicator. */
  task: null as string | null,
};

/** Stands in for an iPhone's location. Mock `expo-location` and `expo-task-manager` with the two modules below. */
export const locationDevice = {
  ...FRESH,
  watchers,
  reset: (): unknown => Object.assign(locationDevice, FRESH),
  /** In front, a fix reaches both the watcher and the task. Behind other apps it reaches the task alone. */
  async emit({ atMs, lat, lng, accuracyM, speed, heading }: Fix, inFront = true): Promise<void> {
    const coords = {
      latitude: lat,
      longitude: lng,
      accuracy: accuracyM ?? -1,
      speed: speed ?? -1,
      heading: heading ?? -1,
    };
    const position = { timestamp: atMs, coords };
    if (inFront) watchers.forEach((watcher) => watcher(position));
    await tasks.get(locationDevice.task ?? '')?.({ data: { locations: [position] } });
  },
};

export const expoTaskManager = { defineTask: tasks.set.bind(tasks) };

export const expoLocation = {
  Accuracy: {},
  ActivityType: {},
  hasServicesEnabledAsync: jest.fn(async () => locationDevice.switchedOn),
  getForegroundPermissionsAsync: jest.fn(async () => {
    const { status, accuracy } = locationDevice;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied', ios: { accuracy } };
  }),
  requestForegroundPermissionsAsync: jest.fn(async () => {
    locationDevice.status = locationDevice.answer;
  }),
  watchPositionAsync: jest.fn(async (_options: object, watcher: (position: Position) => void) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  }),
  hasStartedLocationUpdatesAsync: jest.fn(async (name: string) => locationDevice.task === name),
  startLocationUpdatesAsync: jest.fn(async (name: string) => {
    locationDevice.task = name;
  }),
  stopLocationUpdatesAsync: jest.fn(async () => {
    locationDevice.task = null;
  }),
};
