import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '../dependencies';

// Background uploads read the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A SecureStore key can contain only letters, digits, `.`, `-` and `_`. */
function getTokenKey(serverUrl: string): string {
  return `session-token.${serverUrl.replace(/[:/]/g, '_')}`;
}

export const tokenStore: TokenStore = {
  getToken: (serverUrl) => getItemAsync(getTokenKey(serverUrl), OPTIONS),
  setToken: (serverUrl, token) =>
    token === null
      ? deleteItemAsync(getTokenKey(serverUrl), OPTIONS)
      : setItemAsync(getTokenKey(serverUrl), token, OPTIONS),
};
