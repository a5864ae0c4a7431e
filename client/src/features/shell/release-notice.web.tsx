import { focusManager, useIsFetching } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';

import { useIsOnline } from '../../data/session-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/status';

const SERVICE_WORKER_URL = '/service-worker.js';
const NETWORK_IDLE_MS = 1000;
const UPDATE_INTERVAL_MS = 60 * 60_000;

/** Installs the current release and checks for later ones. Returns the function that stops the checks. */
function watchReleases(container: ServiceWorkerContainer, onNewRelease: () => void): () => void {
  let hasController = container.controller !== null;

  function handleControllerChange(): void {
    if (hasController) onNewRelease();
    hasController = true;
  }

  function checkForRelease(): void {
    container
      .register(SERVICE_WORKER_URL)
      .then((registration) => registration.update())
      .catch(console.warn);
  }

  container.addEventListener('controllerchange', handleControllerChange);
  const timer = setInterval(checkForRelease, UPDATE_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && checkForRelease());
  // Registering again repeats an installation that a lost connection interrupted.
  container.register(SERVICE_WORKER_URL).catch(console.warn);
  return () => {
    container.removeEventListener('controllerchange', handleControllerChange);
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Becomes true when the first screen has its data, so that precaching does not compete with it. */
function useHasLoaded(): boolean {
  const [hasLoaded, setHasLoaded] = useState(false);
  const isIdle = useIsFetching() === 0;
  useEffect(() => {
    if (!isIdle || hasLoaded) return;
    const timer = setTimeout(() => setHasLoaded(true), NETWORK_IDLE_MS);
    return () => clearTimeout(timer);
  }, [isIdle, hasLoaded]);
  return hasLoaded;
}

/** Registers the service worker and offers each new release. Only the user reloads, so no typed text is lost. */
export function ReleaseNotice({ isHidden }: { isHidden: boolean }): ReactNode {
  const [hasNewRelease, setHasNewRelease] = useState(false);
  const hasLoaded = useHasLoaded();
  const isOnline = useIsOnline();

  useEffect(() => {
    // The development server has no service worker, and a page on plain HTTP cannot register one.
    if (hasLoaded && isOnline && !__DEV__ && 'serviceWorker' in navigator)
      return watchReleases(navigator.serviceWorker, () => setHasNewRelease(true));
  }, [hasLoaded, isOnline]);

  if (!hasNewRelease || isHidden) return null;
  return (
    <Notice
      tone="info"
      icon="update"
      message="A new version is ready."
      action={<Button mode="text" label="Reload" onPress={() => reloadAppAsync()} />}
    />
  );
}
