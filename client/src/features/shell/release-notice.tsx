import type { ReactNode } from 'react';

/** A phone gets new releases from its app store. */
export function ReleaseNotice(_props: { isHidden: boolean }): ReactNode {
  return null;
}
