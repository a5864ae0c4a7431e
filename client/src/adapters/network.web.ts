import type { Network } from '../dependencies';

export const defaultServerUrl = window.location.origin;

export const network: Network = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  addConnectivityListener(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
