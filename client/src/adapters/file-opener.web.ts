import { parseErrorResponse } from '@lesson-tracker/domain/routes/api-client';

import { NetworkError } from '../data/errors';
import type { FileOpener } from '../dependencies';

const OBJECT_URL_LIFETIME_MS = 60_000;

function startDownload(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

function saveBlob(content: Blob, fileName: string): void {
  const url = URL.createObjectURL(content);
  startDownload(url, fileName);
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
}

function throwNetworkError(cause: unknown): never {
  throw new NetworkError(false, { cause });
}

export const fileOpener: FileOpener = {
  async openUrl({ url, fileName, headers }) {
    // A link cannot report a failure, so this request reads the status. The cookie authenticates it.
    const response = await fetch(url).catch(throwNetworkError);
    if (!response.ok)
      throw parseErrorResponse({ status: response.status, body: await response.json().catch(() => null) });
    // An API route generates its file for each request, so this response is saved.
    if (headers) return saveBlob(await response.blob().catch(throwNetworkError), fileName);
    // The browser streams the download to disk, which suits an export of any size.
    await response.body?.cancel();
    startDownload(url, fileName);
  },
  saveCopy({ fileName, content }) {
    saveBlob(content, fileName);
    return Promise.resolve();
  },
};
