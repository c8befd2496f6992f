import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'sentier.tokens';
// By default iOS seals the keychain while the screen is locked, which is most of a walk.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (): Promise<string | null> => getItemAsync(KEY, OPTIONS);
export const writeSecret = (secret: string): Promise<void> => setItemAsync(KEY, secret, OPTIONS);
export const dropSecret = (): Promise<void> => deleteItemAsync(KEY, OPTIONS);
