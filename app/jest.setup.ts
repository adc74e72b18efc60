import 'react-native-gesture-handler/jestSetup';

const mockNothing = (): null => null;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-speech', () => jest.requireActual('@/testing/speechEngine').expoSpeech);
jest.mock('expo-audio', () => jest.requireActual('@/testing/speechEngine').expoAudio);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual('@/testing/appState').appState,
}));
jest.mock('react-native-maps', () => new Proxy({}, { get: (_module, name) => name === '__esModule' || mockNothing }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'bjnav', extra: { apiUrl: 'https://bjnav.invalid' } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
