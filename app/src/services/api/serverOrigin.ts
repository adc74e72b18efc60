import Constants from 'expo-constants';

/** Null when the build has no address that it may use: tokens and positions leave a release build over HTTPS only. */
export function serverOrigin(): string | null {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  const allowed = __DEV__ ? /^https?:\/\/./i : /^https:\/\/./i;
  return typeof configured === 'string' && allowed.test(configured) ? configured.replace(/\/+$/, '') : null;
}
