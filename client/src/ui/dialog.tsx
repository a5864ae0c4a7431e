import type { ReactNode } from 'react';

import { DialogFrame, type DialogProps } from './dialog-frame';
import { PromptHost } from './prompt';

/** A modal dialog; it is open while it is mounted. */
export function Dialog({ children, ...props }: DialogProps): ReactNode {
  return (
    <DialogFrame {...props}>
      {children}
      <PromptHost />
    </DialogFrame>
  );
}
