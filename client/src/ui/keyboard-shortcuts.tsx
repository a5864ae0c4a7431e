import type { ReactNode } from 'react';

import type { KeyboardShortcutsProps } from './keyboard-shortcuts-props';

/** Phones have no keyboard shortcuts. */
export function KeyboardShortcuts(_props: KeyboardShortcutsProps): ReactNode {
  return null;
}
