import type { Sharer } from '../dependencies';

export const sharer: Sharer = {
  canShare: 'share' in navigator,
  shareText: (text) =>
    navigator.share({ text }).catch((error: DOMException) => {
      // AbortError means that the user closed the sheet.
      if (error.name !== 'AbortError') throw error;
    }),
  copyText: (text) => navigator.clipboard.writeText(text),
};
