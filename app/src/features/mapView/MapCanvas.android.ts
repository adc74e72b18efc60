import Constants from 'expo-constants';
import { NativeLibreMap } from './mapLibre/NativeLibreMap';
import { PlatformMap } from './platformMap/PlatformMap';

/** Without a key, react-native-maps crashes as soon as it is shown. */
export const MapCanvas = Constants.expoConfig?.extra?.hasGoogleMapsKey ? PlatformMap : NativeLibreMap;
