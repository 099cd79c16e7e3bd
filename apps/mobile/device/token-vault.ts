import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from './types';

const KEY = 'session-token';

// Readable while the phone is locked, for checks in the background, and never part of a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  usesCookie: false,
  load: () => SecureStore.getItemAsync(KEY, options),
  save: (token) => (token ? SecureStore.setItemAsync(KEY, token, options) : SecureStore.deleteItemAsync(KEY, options)),
};
