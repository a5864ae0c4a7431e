import { useEffect, useState } from 'react';

/**
 * On unmount, returns the focus to the element that had it before the first render. The Modal of react-native-web
 * reads that element after mounting, when an `autoFocus` field has already taken the focus.
 */
export function useFocusRestoration(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
