import { alert, toast } from 'burnt';
import { Toaster as BurntToaster } from 'burnt/web';
import type { ReactNode } from 'react';

import type { Toaster } from '../dependencies';

// Android shows only `title`. `duration` is in seconds.
export const toaster: Toaster = {
  showSuccess: (title) => void toast({ title, preset: 'done', duration: 2 }),
  // An iOS toast truncates to one short line, and its alert wraps. Elsewhere an alert is a toast.
  showError: (title) => void alert({ title, preset: 'error', duration: 6 }),
};

/** Renders toasts on the web, where they must not block the controls under them, and nothing on phones. */
export function ToastHost(): ReactNode {
  return (
    <BurntToaster position="top-center" theme="system" visibleToasts={1} style={{ pointerEvents: 'none' }} />
  );
}
