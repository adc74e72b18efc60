import { drive } from '@bjnav/core/testing';
import Geolocation from '@react-native-community/geolocation';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Button } from '@/components/ui';
import { useLocation } from '@/hooks/useLocation';
import { positionSource as androidSource } from '@/services/location/positionSource.android';
import { appState } from '@/testing/appState';
import { expoLocation, locationDevice } from '@/testing/locationDevice';
import { renderInApp } from '@/testing/render';
import { LocationSheet } from '../LocationSheet';

jest.mock('expo-location', () => jest.requireActual('@/testing/locationDevice').expoLocation);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

function Asker() {
  const { access, fix, enable } = useLocation();
  return (
    <>
      <Button label={fix ? 'located' : access} onPress={enable} />
      <LocationSheet />
    </>
  );
}

const press = (name: string) => act(async () => fireEvent.press(screen.getByText(name)));

beforeEach(() => {
  locationDevice.reset();
});

it('explains before the system asks', async () => {
  locationDevice.status = 'undetermined';
  await renderInApp(<Asker />);
  await press('undetermined');
  expect(screen.getByText(/only until the trip ends/)).toBeVisible();
  expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Continue');
  await act(() => locationDevice.emit(drive('0,0 0,10')[0]));
  expect(screen.getByText('located')).toBeVisible();
});

it.each([
  ['denied', { status: 'denied' }, /Allow location for this app/],
  ['approximate', { accuracy: 'reduced' }, /Turn on precise location/],
  ['off', { switchedOn: false }, /Switch on location services/],
])('says what to do when access is %s, and opens the settings', async (access, device, advice) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  Object.assign(locationDevice, device);
  await renderInApp(<Asker />);
  await press(access);
  expect(screen.getByText(advice)).toBeVisible();
  await act(async () => fireEvent.press(screen.getByTestId('location-proceed')));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('reads no position behind other apps outside a trip', async () => {
  await renderInApp(<Asker />);
  await act(async () => appState.moveTo('background'));
  expect(locationDevice.watchers.size).toBe(0);
  await act(async () => appState.moveTo('active'));
  expect(locationDevice.watchers.size).toBe(1);
});

it('asks Android’s own providers, and lets no late network position follow GPS', () => {
  const position = (latitude: number) => ({
    timestamp: 0,
    coords: { latitude, longitude: 116.4, accuracy: 5, speed: 0, heading: 0, altitude: 0, altitudeAccuracy: 0 },
  });
  const onFix = jest.fn();
  const stop = androidSource.watch(onFix, jest.fn());
  jest.mocked(Geolocation.watchPosition).mock.calls[0][0](position(39.9));
  jest.mocked(Geolocation.getCurrentPosition).mock.calls[0][0](position(39.8));
  stop();
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(expect.objectContaining({ locationProvider: 'android' }));
  expect(onFix.mock.calls).toEqual([[expect.objectContaining({ lat: 39.9, heading: null })]]);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});
