import { DomainError } from '@lesson-tracker/domain/errors';
import {
  checkPickedFile,
  isImageMimeType,
  MAX_FILE_NAME_LENGTH,
  type UploadPurpose,
} from '@lesson-tracker/domain/rules/files';
import { captureTimeSchema, MAX_EVIDENCE_PHOTO_COUNT } from '@lesson-tracker/domain/schemas/evidence';
import { MAX_PLAN_PAGE_COUNT } from '@lesson-tracker/domain/schemas/plans';

import { readCaptureTime } from '../../data/upload-queue/capture-time';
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

async function prepareImage(images: Images, file: PickedFile): Promise<PickedFile> {
  // Compression can drop EXIF, and Android's picker reports the time without its offset.
  const takenAt = readCaptureTime(await file.content.arrayBuffer()) ?? file.takenAt;
  return {
    // The server converts what the device cannot decode, such as HEIC in Chromium.
    ...(await images.compressImage(file).catch(() => file)),
    // A camera whose clock is unset must not cause a refusal.
    takenAt: captureTimeSchema.safeParse(takenAt).data,
  };
}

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
    try {
      await queue.addDraftFile(
        target,
        isImageMimeType(file.mimeType) ? await prepareImage(images, file) : file,
      );
    } catch {
      return files.slice(index);
    }
  }
  return [];
}
