import { driveThrough, heard, pass, planner } from '@/testing/driving';
import type { VehicleTraits } from '@bjnav/core/rules';
import { DEPART_MS, drawnRoute, drive, withBan } from '@bjnav/core/testing';
import { beijingIso, DAY_MS } from '@bjnav/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { store } from '@/app/store';
import { liveActivity } from '@/services/liveActivity';
import { appState } from '@/testing/appState';
import { expoLocation, locationDevice } from '@/testing/locationDevice';
import { speechEngine } from '@/testing/speechEngine';
import { trips } from '..';

const LINE = '0,0 0,800 600,800';
/** It turns right too soon, is more than 50 m off from second 26, and meets the route again at second 100. */
const STRAY = drive('0,0 0,205 200,205 200,800 600,800', { parkedS: 1 });
const SECOND_ROUTE = drawnRoute('100,205 200,205 200,800 600,800');
const vehicle: VehicleTraits = {
  nonlocal: true,
  tail: 5,
  energy: 'fuel',
  truck: false,
  permits: [{ type: 'withinSixRing', from: '2027-01-04', to: '2027-01-10' }],
};

const session = () => store.getState().trip.session;

async function start(route = drawnRoute(LINE), simulated = false) {
  trips.start({ route, vehicle, simulated }, 'start');
  await pass(0);
}

function expectAllStopped() {
  expect(session().state).toBe('ended');
  expect([locationDevice.task, locationDevice.watchers.size, speechEngine.queue.length]).toEqual([null, 0, 0]);
  const lastCall = (call: unknown) => Math.max(0, ...(call as jest.Mock).mock.invocationCallOrder);
  expect(lastCall(liveActivity.end)).toBeGreaterThan(
    Math.max(lastCall(liveActivity.start), lastCall(liveActivity.update)),
  );
}

describe('rerouting', () => {
  it.each(['active', 'background'] as const)(
    'asks once, with the car, its permits and its motion, while %s',
    async (state) => {
      planner.mockReturnValue(SECOND_ROUTE);
      await start();
      appState.moveTo(state);
      await driveThrough(STRAY.slice(0, 60));
      expect(planner.mock.calls).toEqual([
        [
          expect.objectContaining({
            departAt: beijingIso(DEPART_MS + 31_000),
            heading: '90',
            speed: '10',
            nonlocal: 'true',
            tail: '5',
            permit: 'withinSixRing:2027-01-04:2027-01-10',
          }),
        ],
      ]);
      expect(session()).toMatchObject({ state: 'active', routeId: SECOND_ROUTE.id, nextManeuverIndex: 2 });
    },
  );

  it('says when the new route is not clear', async () => {
    planner.mockReturnValue(withBan(SECOND_ROUTE, { fromM: 0, toM: 500 }));
    await start();
    await driveThrough(STRAY.slice(0, 60));
    expect(heard().join()).toMatch(/已偏离路线.*违反限行规定：尾号限行.*可驶出/);
  });

  it('keeps the route with no network, retries, stays silent about it, and picks it up again', async () => {
    await start();
    appState.moveTo('background');
    await driveThrough(STRAY.slice(0, 90));
    expect(session().state).toBe('rerouting');
    expect(planner).toHaveBeenCalledTimes(8);
    expect(heard().slice(-2)).toEqual(['已偏离路线，正在重新规划', expect.stringContaining('请返回原路线')]);

    await driveThrough(STRAY.slice(90, 105));
    planner.mockClear();
    await driveThrough(STRAY.slice(105, 125));
    expect(session()).toMatchObject({ state: 'active', routeId: LINE });
    expect(planner).not.toHaveBeenCalled();
  });

  it('drops a reply that comes after the car has rejoined', async () => {
    planner.mockReturnValue(new Promise((resolve) => setTimeout(() => resolve(SECOND_ROUTE), 110_000)));
    await start();
    await driveThrough(STRAY.slice(0, 120));
    expect(session()).toMatchObject({ state: 'active', routeId: LINE });
  });

  it('looks for a lawful route when a delay brings a ban, and goes on guiding until it has one', async () => {
    await start(withBan(drawnRoute(LINE), { fromM: 1200, toM: 1400, fromS: 160 }));
    const slow = drive(LINE, { speed: 5 });
    await driveThrough(slow.slice(0, 80));
    expect(session().state).toBe('active');
    expect(heard().join()).toMatch(/按当前进度将违反.*暂时无法重新规划.*500米后右转/);

    const lawful = drawnRoute('0,400 0,900 600,900 600,800');
    planner.mockReturnValue(lawful);
    await driveThrough(slow.slice(80, 95));
    expect(session().routeId).toBe(lawful.id);
    expect(heard().at(-1)).toContain('原路线可能遇到限行，已重新规划');
  });
});

describe('stopping', () => {
  it('follows an arrival within two seconds', async () => {
    await start();
    await driveThrough(drive(LINE, { speed: 20, parkedS: 1 }));
    await pass(2000);
    expect(heard().at(-1)).toBe('已到达目的地');
    expectAllStopped();
    expect(await trips.recover()).toBeNull();
  });

  it('works in the middle of a reroute', async () => {
    planner.mockReturnValue(new Promise((resolve) => setTimeout(() => resolve(SECOND_ROUTE), 33_000)));
    await start();
    await driveThrough(STRAY.slice(0, 33));
    expect(session().state).toBe('rerouting');
    trips.end();
    await pass(2000);
    expectAllStopped();
  });

  it('works while the system is still starting the background task', async () => {
    expoLocation.startLocationUpdatesAsync.mockImplementationOnce(async (name) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      locationDevice.task = name;
    });
    await start();
    trips.end();
    await pass(2000);
    expectAllStopped();
  });
});

it('asks again for background location that was refused, when the app is next in front', async () => {
  expoLocation.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('not in front'));
  await start();
  await driveThrough(STRAY.slice(0, 2));
  expect(store.getState().trip.active?.foregroundOnly).toBe(true);
  appState.moveTo('active');
  await driveThrough(STRAY.slice(2, 4));
  expect([store.getState().trip.active?.foregroundOnly, locationDevice.task]).toEqual([false, 'trip-location']);
});

describe('after the app was killed', () => {
  it('clears the leftovers and gives back the trip', async () => {
    await start();
    const { task } = locationDevice;
    trips.suspend();
    await pass(0);
    locationDevice.task = task;
    expect(await trips.recover()).toEqual({ route: drawnRoute(LINE), vehicle, simulated: false });
    await pass(0);
    expect(locationDevice.task).toBeNull();
    expect(liveActivity.end).toHaveBeenCalledTimes(2);
  });

  it('resumes in the middle of the route with no network', async () => {
    trips.start({ route: drawnRoute(LINE), vehicle, simulated: false }, 'resume');
    await pass(0);
    await driveThrough(drive('100,800 200,800'));
    expect(session()).toMatchObject({ state: 'active', traveledM: expect.closeTo(990, 0) });
    expect(heard()[0]).toMatch(/^继续导航/);
  });

  it('offers no trip that is long over or damaged', async () => {
    await start();
    trips.suspend();
    jest.setSystemTime(DEPART_MS + DAY_MS);
    expect(await trips.recover()).toBeNull();
    await AsyncStorage.setItem('activeTrip', '{"format":1,');
    expect(await trips.recover()).toBeNull();
  });
});

it('updates the live activity at each maneuver, and seldom in between', async () => {
  await start();
  await driveThrough(drive(LINE).slice(0, 45));
  expect(liveActivity.update).toHaveBeenCalledTimes(5);
  await driveThrough(drive(LINE).slice(45, 82));
  expect(liveActivity.update).toHaveBeenLastCalledWith(
    expect.objectContaining({ maneuver: 'arrive', arrival: 'Arrival 10:02' }),
  );
});

it('simulates a drive by the route’s own clock, at the chosen pace, without location', async () => {
  jest.setSystemTime(DEPART_MS - 3 * DAY_MS);
  await start(drawnRoute(LINE), true);
  await pass(2000);
  trips.setPace(20);
  await pass(2000);
  expect(session().traveledM).toBeCloseTo(420);
  await pass(5000);
  expect(store.getState().trip.arrival).toMatchObject({ simulated: true });
  expect(expoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(planner).not.toHaveBeenCalled();
});
