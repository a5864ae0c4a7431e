import { alert, toast } from 'burnt';
import { Toaster as BurntToaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { Platform, ToastAndroid } from 'react-native';

import type { Toaster } from '../dependencies';

/** Below a phone's top bar, also when its title has two lines. */
const MOBILE_OFFSET = { top: 104 };

// Android shows only `title`. `duration` is in seconds.
export const toaster: Toaster = {
  showSuccess: (title) => void toast({ title, preset: 'done', duration: 2 }),
  showError(title) {
    // burnt passes milliseconds to Android, which treats any value but LONG as its 2 s duration.
    if (Platform.OS === 'android') ToastAndroid.show(title, ToastAndroid.LONG);
    // An iOS toast truncates to one short line, and its alert wraps. On the web an alert is a toast.
    else void alert({ title, preset: 'error', duration: 6 });
  },
};

/** Renders toasts on the web, where they must not block the controls under them, and nothing on phones. */
export function ToastHost(): ReactNode {
  return (
    <BurntToaster
      position="top-center"
      mobileOffset={MOBILE_OFFSET}
      theme="system"
      visibleToasts={1}
      style={{ pointerEvents: 'none' }}
    />
  );
}
