import * as SecureStore from 'expo-secure-store';

const KEY = 'bjnav.session';
// The background check for permit results runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A keychain that cannot be read counts as signed out, so that it never stops a reroute. */
export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);

export const saveToken = (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const forgetToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);
