import { isImageMimeType, type UploadPurpose } from '@lesson-tracker/domain/rules/files';

import type { UploadEntry } from '../../data/upload-queue/upload-entry';
import { formatCount } from '../../ui/format';

export const IMAGE_NOUNS: Record<UploadPurpose, string> = { plan: 'Page', evidence: 'Photo' };

/** Returns a document's name, or the number of pages or photos. */
export function formatFiles(files: { fileName: string; mimeType: string }[], purpose: UploadPurpose): string {
  const document = files.find(({ mimeType }) => !isImageMimeType(mimeType));
  return document?.fileName ?? formatCount(files.length, IMAGE_NOUNS[purpose].toLowerCase());
}

export function formatEntryContent({ reusedDocument, files, purpose }: UploadEntry): string {
  return reusedDocument?.title ?? formatFiles(files, purpose);
}
