import { useEffect, useEffectEvent } from 'react';

/** In the order in which they were enabled. */
const backListeners = new Set<unknown>();

function isBackButton({ navigationType, userInitiated, destination }: NavigateEvent): boolean {
  return (
    navigationType === 'traverse' &&
    userInitiated &&
    destination.index < (navigation.currentEntry?.index ?? 0)
  );
}

/**
 * Calls the `onBack` that was enabled last instead of the browser's Back, which bypasses `usePreventRemove`.
 * It needs the Navigation API, and the browser lets a second Back through unless the user touched the page between.
 */
export function useBrowserBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || !('navigation' in window)) return;
    function handleNavigation(event: NavigateEvent): void {
      if ([...backListeners].at(-1) !== handleNavigation || !event.cancelable || !isBackButton(event)) return;
      event.preventDefault();
      event.stopImmediatePropagation();
      handleBack();
    }
    backListeners.add(handleNavigation);
    navigation.addEventListener('navigate', handleNavigation);
    return () => {
      backListeners.delete(handleNavigation);
      navigation.removeEventListener('navigate', handleNavigation);
    };
  }, [isEnabled]);
}

/** Makes the browser ask before it reloads or closes the page. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const requestWarning = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', requestWarning);
    return () => removeEventListener('beforeunload', requestWarning);
  }, [isEnabled]);
}
