import { Linking } from 'react-native';

export const openLocationSwitch = (): Promise<void> => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
