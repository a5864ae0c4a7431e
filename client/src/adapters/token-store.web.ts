import type { TokenStore } from '../dependencies';

/** The server sets and deletes the HttpOnly cookie, so scripts never keep the token. */
export const tokenStore: TokenStore = {
  getToken: () => Promise.resolve(null),
  setToken: () => Promise.resolve(),
};
