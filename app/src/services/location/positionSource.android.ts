// expo-location needs Play services, which most phones in China lack. This library asks the system's own providers.
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { toFix } from './toFix';
import type { PositionSource } from './types';

const FIRST_FIX = { enableHighAccuracy: false, maximumAge: 10_000, timeout: 15_000 };

Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });

export const positionSource: PositionSource = {
  worksInBackground: true,
  watch(onFix, onTrouble) {
    let waiting = true;
    // A GPS fix carries satellite time, and the trip runs on the device's clock.
    const report = ({ coords }: GeolocationResponse): void => {
      waiting = false;
      onFix(toFix(coords, Date.now()));
    };
    // GPS is silent indoors, where trips are planned, so the network provider gives the first position.
    Geolocation.getCurrentPosition((position) => waiting && report(position), onTrouble, FIRST_FIX);
    const id = Geolocation.watchPosition(report, onTrouble, { enableHighAccuracy: true, distanceFilter: 0 });
    return () => {
      waiting = false;
      Geolocation.clearWatch(id);
    };
  },
};
