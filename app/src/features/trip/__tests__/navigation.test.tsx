import { driveThrough, heard, pass, planner } from '@/testing/driving';
import { drawnRoute, drive, routePoint, withBan } from '@bjnav/core/testing';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Providers } from '@/app/Providers';
import { store } from '@/app/store';
import { SceneView } from '@/features/mapView/SceneView';
import { useStartTrip } from '@/hooks/useStartTrip';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootRoutes } from '@/navigation/routes';
import { NavigationScreen } from '@/screens/NavigationScreen';
import { liveActivity } from '@/services/liveActivity';
import { locationDevice } from '@/testing/locationDevice';
import { speechEngine } from '@/testing/speechEngine';
import { TripRecovery } from '../TripRecovery';

jest.mock('@/features/mapView/SceneView', () => ({ SceneView: jest.fn(() => null) }));

const LINE = '0,0 0,600 100,600 100,1500';
const FIXES = drive(LINE, { speed: 20, parkedS: 1 });
const Stack = createNativeStackNavigator<RootRoutes>();
const Home = () => null;

const map = () => jest.mocked(SceneView).mock.lastCall![0];
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function open() {
  render(
    <Providers>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={Home} />
          <Stack.Screen name="Navigation" component={NavigationScreen} />
        </Stack.Navigator>
        <TripRecovery />
      </NavigationContainer>
    </Providers>,
  );
  await pass(0);
}

async function navigate(route = drawnRoute(LINE)) {
  const startTrip = renderHook(useStartTrip).result.current;
  await open();
  await act(async () => startTrip({ route, vehicle: null, simulated: false }));
  await driveThrough(FIXES.slice(0, 3));
}

it('shows the next maneuver, the one close behind it, and what is left', async () => {
  await navigate();
  expect(screen.getByTestId('trip-headline')).toHaveTextContent('560 m');
  expect(screen.getByTestId('trip-instruction')).toHaveTextContent('右转，进入1号路');
  expect(screen.getByTestId('trip-then')).toHaveTextContent(/左转/);
  expect(screen.getByTestId('trip-distance-left')).toHaveTextContent('1.6 km');
  expect(screen.getByTestId('trip-arrival-time')).toHaveTextContent('10:02');
});

it('acceptance 4: mute silences the next maneuver while its text still updates', async () => {
  await navigate();
  await press('Mute');
  await driveThrough(FIXES.slice(3, 32));
  expect(heard()).toEqual([expect.stringContaining('开始导航')]);
  expect(screen.getByTestId('trip-instruction')).toHaveTextContent('左转，进入2号路');

  await press('Unmute');
  await driveThrough(FIXES.slice(32, 36));
  expect(heard().at(-1)).toBe('左转，进入2号路');
});

it('acceptance 5: End stops background location and the live activity within 2 seconds, and returns to Map', async () => {
  await navigate();
  expect(locationDevice.task).not.toBeNull();
  jest.mocked(liveActivity.end).mockClear();
  await press('End navigation');
  expect(locationDevice.task).toBeNull();
  expect(liveActivity.end).toHaveBeenCalled();
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Map' } });
});

it('asks before Back ends the trip', async () => {
  await navigate();
  await act(async () => navigationRef.goBack());
  await press('Keep navigating');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Navigation');
  expect(store.getState().trip.session.state).toBe('active');
});

it('stops following after a pan or Overview, until Re-center', async () => {
  await navigate();
  expect(map().scene.camera).toMatchObject({ mode: 'follow', heading: 0 });
  act(() => map().onPan?.());
  await driveThrough(FIXES.slice(3, 5));
  expect(map().scene.camera.mode).toBe('free');
  await press('Overview');
  expect(map().scene.camera.mode).toBe('fit');
  await press('Re-center');
  expect(map().scene.camera.mode).toBe('follow');
});

it('switches to the 辅路 with one tap', async () => {
  await navigate(drawnRoute(LINE, { parallels: [{ fromM: 0, toM: 600, on: 'main', otherOffsetM: 18 }] }));
  planner.mockReturnValue(
    drawnRoute('18,40 18,1500', { parallels: [{ fromM: 0, toM: 900, on: 'service', otherOffsetM: -18 }] }),
  );
  await press('I’m on the service road');
  await driveThrough(FIXES.slice(3, 25));
  expect(planner.mock.calls).toEqual([[expect.objectContaining({ startOn: 'service' })]]);
  expect(screen.getByText('I’m on the main road')).toBeVisible();
});

it('points to a start that is elsewhere, and plans from here only when asked', async () => {
  await navigate(drawnRoute('2000,40 2000,1500 100,1500'));
  expect(screen.getByTestId('trip-headline')).toHaveTextContent('2.0 km');
  expect(planner).not.toHaveBeenCalled();
  await press('Plan from here');
  expect(screen.getByText(/Could not get a new route/)).toBeVisible();

  planner.mockReturnValue(drawnRoute(LINE));
  await press('Plan from here');
  expect(screen.getByTestId('trip-headline')).toHaveTextContent('560 m');
});

it('marks a ban ahead in words, on the progress bar and on the map', async () => {
  await navigate(withBan(drawnRoute(LINE), { fromM: 1240, toM: 1600 }));
  expect(screen.getByTestId('trip-notice-ban')).toHaveTextContent(
    /Tail-number restriction.*In 1.2 km, inside the 5th Ring/,
  );
  expect(screen.getByTestId('trip-progress-mark')).toBeVisible();
  expect(map().scene.lines.map(({ role }) => role)).toContain('restricted');
});

it('shows an estimate as one, and says what to do when location is switched off', async () => {
  await navigate();
  await pass(5000);
  expect(screen.getByTestId('trip-headline')).toHaveTextContent('≈ 460 m');
  expect(screen.getByText(/position is an estimate/)).toBeVisible();

  locationDevice.switchedOn = false;
  await pass(3000);
  expect(screen.getByText(/Switch location back on/)).toBeVisible();
  expect(screen.getByTestId('trip-headline')).toHaveTextContent('Guidance paused');
  expect(heard().at(-1)).toContain('定位不可用');

  locationDevice.switchedOn = true;
  await pass(3000);
  await driveThrough(FIXES.slice(13, 16));
  expect(screen.getByTestId('trip-headline')).toHaveTextContent('300 m');
});

it('calls no turn from an estimate while location is switched off', async () => {
  await navigate();
  await driveThrough(FIXES.slice(3, 19));
  locationDevice.switchedOn = false;
  await pass(15_000);
  expect(heard().at(-1)).toContain('定位不可用');
});

it('lets the driver put a distant ban away, and shows it again when it is near', async () => {
  await navigate(withBan(drawnRoute('0,0 0,5000'), { fromM: 3300, toM: 5000 }));
  expect(screen.getByText('Tail-number restriction in 3.3 km')).toBeVisible();
  await press('Close');
  expect(screen.queryByText(/Tail-number/)).toBeNull();
  await driveThrough(FIXES.slice(3, 20));
  expect(screen.getByTestId('trip-notice-ban')).toBeVisible();
});

it('puts a camera before a ban that the car is already under', async () => {
  const points = [routePoint({ kind: 'camera', title: '测速', alongM: 300 })];
  await navigate(withBan(drawnRoute(LINE, { points }), { fromM: 0, toM: 1600 }));
  expect(screen.getAllByTestId(/^trip-notice/)[0]).toHaveTextContent(/测速/);
});

it('marks the next turn on the map, and names its road while the map follows', async () => {
  await navigate();
  expect(map().scene).toMatchObject({ turn: { atM: expect.closeTo(600, 0) }, sign: { text: '1号路', side: 'right' } });
  await press('Overview');
  expect(map().scene.sign).toBeUndefined();
});

it('answers Unmute with how to install a voice when there is none', async () => {
  speechEngine.voices = [];
  await navigate();
  await press('Unmute');
  expect(screen.getByTestId('voice-note')).toHaveTextContent(/To add one/);
});

it('sums up the trip over the map on arrival', async () => {
  await navigate();
  await driveThrough(FIXES.slice(3));
  expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs');
  expect(screen.getByTestId('trip-arrived')).toHaveTextContent(/You have arrived.*终点.*1.6 km in 1 min/);
});

it('offers to resume a trip that was cut off', async () => {
  await navigate();
  screen.unmount();
  await open();
  await press('Resume');
  await driveThrough(FIXES.slice(3, 8));
  expect(screen.getByTestId('trip-headline')).toHaveTextContent('460 m');
});
