import type { ReactNode } from 'react';

/** A phone has no document; on iOS, expo-router's `Head` would publish the screen to Handoff. */
export function DocumentTitle(_props: { title: string }): ReactNode {
  return null;
}
