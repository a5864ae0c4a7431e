import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '../dependencies';
import type { ServerConnection } from './server-connection';

const PROBE_INTERVAL_MS = 4000;
const PROBE_TIMEOUT_MS = 10_000;

/** Probes the server while it is unreachable, and passes connectivity and focus to TanStack Query. */
export function monitorConnectivity({ api, isOnline }: ServerConnection, network: Network): () => void {
  function probeServer(): void {
    if (isOnline.getValue()) return;
    // The connection records the outcome in `isOnline`.
    api.checkHealth({}, { timeoutMs: PROBE_TIMEOUT_MS }).catch(() => undefined);
  }

  const timer = setInterval(() => focusManager.isFocused() && probeServer(), PROBE_INTERVAL_MS);
  onlineManager.setOnline(isOnline.getValue());
  const unsubscribeFromState = isOnline.subscribe(() => onlineManager.setOnline(isOnline.getValue()));
  const unsubscribeFromNetwork = network.addConnectivityListener((isConnected) =>
    isConnected ? probeServer() : isOnline.setValue(false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    probeServer();
  });

  return () => {
    clearInterval(timer);
    unsubscribeFromState();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
