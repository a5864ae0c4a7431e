import type { BackgroundUploads } from '../dependencies';

/** A browser uploads only while a tab is open. */
export function defineBackgroundUploads(): BackgroundUploads {
  return { setEnabled: () => Promise.resolve() };
}
