import { json } from 'node:stream/consumers';

import { DomainError } from '@lesson-tracker/domain/errors';
import { isImageMimeType } from '@lesson-tracker/domain/rules/files';
import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';
import type { DocxPreview, FileAccess } from '@lesson-tracker/domain/schemas/files';

import type { MemberContext } from '../../context';
import { listFileClasses } from './file-classes';
import { DOCX_PREVIEW_NAME, getPageName, getPreviewPath } from './storage-paths';
import { signFileUrls, signPreviewUrl } from './urls';

async function requireFilePermission(context: MemberContext, fileId: string): Promise<void> {
  const classes = await listFileClasses(context, fileId);
  if (!classes.some((classSession) => hasClassPermission(context.actor, classSession, 'view'))) {
    throw new DomainError('forbidden');
  }
}

export async function getFileAccess(context: MemberContext, fileId: string): Promise<FileAccess> {
  await requireFilePermission(context, fileId);
  const { previewState, pageAspectRatios, ...file } = await context.database
    .selectFrom('storedFiles')
    .select(['id', 'storagePath', 'fileName', 'mimeType', 'previewState', 'pageAspectRatios'])
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  const { url, thumbnailUrl } = await signFileUrls(context, file);
  const pageUrls = isImageMimeType(file.mimeType)
    ? [url]
    : await Promise.all(
        pageAspectRatios.map((_ratio, index) => signPreviewUrl(context, fileId, getPageName(index))),
      );
  return {
    url,
    previewState,
    pageUrls,
    pageAspectRatios,
    thumbnailUrl: pageUrls.length > 0 ? thumbnailUrl : null,
  };
}

export async function getDocxPreview(context: MemberContext, fileId: string): Promise<DocxPreview> {
  await requireFilePermission(context, fileId);
  const file = await context.services.fileStorage.readFile(getPreviewPath(fileId, DOCX_PREVIEW_NAME));
  if (file === null) throw new DomainError('not_found', { message: 'This file has no preview.' });
  return (await json(file.content)) as DocxPreview;
}
