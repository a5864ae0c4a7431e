import { APP_VERSION_HEADER } from '@lesson-tracker/domain/routes/headers';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';

import type { Network } from '../dependencies';

/** React Native's WebSocket has a third parameter that the DOM type lacks. */
const NativeWebSocket: new (url: string, protocols: undefined, options: { headers: object }) => WebSocket =
  WebSocket;

// NetInfo probes a Google host by default. The app's own requests show whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const defaultServerUrl = String(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

export const network: Network = {
  fetch(url, init) {
    const headers = new Headers(init.headers);
    headers.set(APP_VERSION_HEADER, Constants.expoConfig?.version ?? '');
    return fetch(url, { ...init, headers, credentials: 'omit' });
  },
  openSocket: (url, headers) => new NativeWebSocket(url, undefined, { headers }),
  addConnectivityListener: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
