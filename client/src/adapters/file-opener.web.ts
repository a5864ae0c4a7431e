import { parseErrorResponse } from '@lesson-tracker/domain/routes/api-client';

import { NetworkError } from '../data/errors';
import type { FileOpener } from '../dependencies';

const OBJECT_URL_LIFETIME_MS = 60_000;

function startDownload(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const fileOpener: FileOpener = {
  async openUrl({ url, fileName }) {
    // A link cannot report a failure, so this request reads the status. The cookie authenticates both.
    const response = await fetch(url).catch((cause: unknown) => {
      throw new NetworkError(false, { cause });
    });
    if (!response.ok)
      throw parseErrorResponse({ status: response.status, body: await response.json().catch(() => null) });
    // The browser streams the download to disk, which suits an export of any size.
    await response.body?.cancel();
    startDownload(url, fileName);
  },
  saveCopy({ fileName, content }) {
    const url = URL.createObjectURL(content);
    startDownload(url, fileName);
    setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve();
  },
};
