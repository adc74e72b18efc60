import { Linking } from 'react-native';

/** iOS lets an app open only its own page of Settings. */
export const openLocationSwitch = (): Promise<void> => Linking.openSettings();
