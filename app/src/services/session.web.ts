// A browser has no keychain, so the token is in this origin's local storage.
const KEY = 'bjnav.session';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const saveToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);

export const forgetToken = async (): Promise<void> => localStorage.removeItem(KEY);
