import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '../dependencies';
import type { ServerConnection } from './server-connection';

const PROBE_INTERVAL_MS = 4000;
const PROBE_TIMEOUT_MS = 10_000;

/** Probes the server while it is unreachable, and passes connectivity and focus to TanStack Query. */
export function monitorConnectivity({ api, isOnline }: ServerConnection, network: Network): () => void {
  let pendingProbe: AbortController | undefined;

  function probeServer(): void {
    if (isOnline.getValue()) return;
    pendingProbe?.abort();
    const probe = (pendingProbe = new AbortController());
    const endProbe = (): void => {
      if (pendingProbe === probe) pendingProbe = undefined;
    };
    // The connection records the outcome in `isOnline`.
    api.checkHealth({}, { timeoutMs: PROBE_TIMEOUT_MS, signal: probe.signal }).then(endProbe, endProbe);
  }

  const timer = setInterval(
    () => !pendingProbe && focusManager.isFocused() && probeServer(),
    PROBE_INTERVAL_MS,
  );
  onlineManager.setOnline(isOnline.getValue());
  const unsubscribeFromState = isOnline.subscribe(() => {
    // The timeout of an earlier probe must not mark a reachable server as offline.
    pendingProbe?.abort();
    onlineManager.setOnline(isOnline.getValue());
  });
  const unsubscribeFromNetwork = network.addConnectivityListener((isConnected) =>
    isConnected ? probeServer() : isOnline.setValue(false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    probeServer();
  });

  return () => {
    clearInterval(timer);
    pendingProbe?.abort();
    unsubscribeFromState();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
