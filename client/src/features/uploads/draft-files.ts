import { DomainError } from '@lesson-tracker/domain/errors';
import {
  checkPickedFile,
  isImageMimeType,
  MAX_FILE_NAME_LENGTH,
  type UploadPurpose,
} from '@lesson-tracker/domain/rules/files';
import { createTimestampSchema } from '@lesson-tracker/domain/schemas/common';
import { MAX_EVIDENCE_PHOTO_COUNT } from '@lesson-tracker/domain/schemas/evidence';
import { MAX_PLAN_PAGE_COUNT } from '@lesson-tracker/domain/schemas/plans';

import { type DraftTarget, findDraft } from '../../data/upload-queue/upload-entry';
import type { UploadQueue } from '../../data/upload-queue/upload-queue';
import type { Images, PickedFile } from '../../dependencies';

export const MAX_FILE_COUNTS: Record<UploadPurpose, number> = {
  plan: MAX_PLAN_PAGE_COUNT,
  evidence: MAX_EVIDENCE_PHOTO_COUNT,
};

const LIMIT_MESSAGES: Record<UploadPurpose, string> = {
  plan: `A plan is one PDF, one DOCX or up to ${MAX_PLAN_PAGE_COUNT} photos.`,
  evidence: `You can send up to ${MAX_EVIDENCE_PHOTO_COUNT} photos.`,
};

/**
 * Checks, compresses and stores `files`. Throws a `DomainError`, and adds nothing, when they break a file rule.
 * Returns the files that the device failed to store.
 */
export async function addDraftFiles(
  queue: UploadQueue,
  images: Images,
  target: DraftTarget,
  files: PickedFile[],
): Promise<PickedFile[]> {
  const { purpose, classSession } = target;
  const checkedFiles = files.map((file) => ({
    ...file,
    fileName: file.fileName.slice(-MAX_FILE_NAME_LENGTH),
    mimeType: checkPickedFile({ ...file, sizeBytes: file.content.size }, purpose),
  }));
  const allFiles = [
    ...(findDraft(await queue.loadEntries(), classSession.id, purpose)?.files ?? []),
    ...checkedFiles,
  ];
  const maxCount = allFiles.every(({ mimeType }) => isImageMimeType(mimeType)) ? MAX_FILE_COUNTS[purpose] : 1;
  if (allFiles.length > maxCount)
    throw new DomainError('invalid_input', { message: LIMIT_MESSAGES[purpose] });

  for (const [index, file] of checkedFiles.entries()) {
    // The server converts what the device cannot decode, such as HEIC in Chromium.
    const { takenAt, ...result } = isImageMimeType(file.mimeType)
      ? await images.compressImage(file).catch(() => file)
      : file;
    try {
      // A camera whose clock is unset must not cause a refusal.
      await queue.addDraftFile(target, {
        ...result,
        takenAt: createTimestampSchema('takenAt').safeParse(takenAt).data,
      });
    } catch {
      return files.slice(index);
    }
  }
  return [];
}
