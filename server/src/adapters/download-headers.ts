import { isImageMimeType, PDF_MIME_TYPE, SIGNED_URL_LIFETIME_MS } from '@lesson-tracker/domain/rules/files';
import contentDisposition from 'content-disposition';

import type { ReadGrant } from '../dependencies';

type DownloadHeaders = Record<'content-type' | 'content-disposition' | 'cache-control', string>;

/** The response headers of a signed read URL, on every storage. */
export function createDownloadHeaders({ mimeType, fileName }: Omit<ReadGrant, 'path'>): DownloadHeaders {
  const isInline = fileName === undefined || mimeType === PDF_MIME_TYPE || isImageMimeType(mimeType);
  const baseName = fileName?.replace(/[/\\\p{Cc}]/gu, '_');
  return {
    'content-type': mimeType,
    'content-disposition': contentDisposition(baseName, {
      type: isInline ? 'inline' : 'attachment',
      fallback: baseName?.replace(/[^ -~]/gu, '_'),
    }),
    'cache-control': `private, max-age=${SIGNED_URL_LIFETIME_MS / 1000}, immutable`,
  };
}
