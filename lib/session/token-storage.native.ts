// Keeps the sign-in token in the keychain, readable while the phone is locked so that a call can be answered.
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'token';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const readToken = (): Promise<string | null> => getItemAsync(KEY, OPTIONS);

export const writeToken = (token: string | null): Promise<void> =>
  token === null ? deleteItemAsync(KEY, OPTIONS) : setItemAsync(KEY, token, OPTIONS);

export function onTokenChange(_listener: () => void): void {}
