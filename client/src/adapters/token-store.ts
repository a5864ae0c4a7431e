import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '../dependencies';

const TOKEN_KEY = 'session-token';
// Background uploads read the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) =>
    token === null ? deleteItemAsync(TOKEN_KEY, OPTIONS) : setItemAsync(TOKEN_KEY, token, OPTIONS),
};
