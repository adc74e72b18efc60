import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import { openLocationSwitch } from './openLocationSwitch';
import type { LocationAccess } from './types';

export const CAN_OPEN_SETTINGS: boolean = true;

export async function readAccess(): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) return 'off';
  const { granted, status, ios, android } = await getForegroundPermissionsAsync();
  if (!granted) return status === 'undetermined' ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** Lets the system ask or, where it no longer will, opens the settings that decide. */
export async function requestAccess(current: LocationAccess): Promise<void> {
  if (current === 'off') return openLocationSwitch();
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (granted || !canAskAgain) return Linking.openSettings();
  await requestForegroundPermissionsAsync();
}
