import { correctFileExtension, READ_URL_INTERVAL_MS } from '@lesson-tracker/domain/rules/files';

import type { Context } from '../../context';
import { getPreviewPath, THUMBNAIL_NAME } from './storage-paths';

/** The columns of `storedFiles` that its URLs are made from. */
export interface FileLocation {
  id: string;
  storagePath: string;
  fileName: string;
  mimeType: string;
}

function getReadSigningTime({ now }: Context): Date {
  return new Date(now.getTime() - (now.getTime() % READ_URL_INTERVAL_MS));
}

export function signPreviewUrl(context: Context, fileId: string, name: string): Promise<string> {
  const grant = { path: getPreviewPath(fileId, name), mimeType: 'image/webp' };
  return context.services.fileStorage.createReadUrl(grant, getReadSigningTime(context));
}

/** Signs without I/O and without an access check. Every image has a thumbnail, and so has a rendered PDF. */
export async function signFileUrls(
  context: Context,
  { id, storagePath, fileName, mimeType }: FileLocation,
): Promise<{ url: string; thumbnailUrl: string }> {
  const grant = { path: storagePath, mimeType, fileName: correctFileExtension(fileName, mimeType) };
  return {
    url: await context.services.fileStorage.createReadUrl(grant, getReadSigningTime(context)),
    thumbnailUrl: await signPreviewUrl(context, id, THUMBNAIL_NAME),
  };
}
