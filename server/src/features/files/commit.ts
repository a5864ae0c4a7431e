import { createHash } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import type { StoredFile } from '@lesson-tracker/domain/schemas/files';

import type { Context, MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import type { ValidatedFile } from '../../database/tables/files';
import { enqueueJob } from '../../job';
import { deleteFileBytes, deleteFileBytesJob } from './cleanup';
import { enqueuePreview } from './preview';
import {
  getPreviewPath,
  getUploadDirectory,
  getValidatedPath,
  sanitizeFileName,
  THUMBNAIL_NAME,
} from './storage-paths';

export type CommitRequest = {
  /** Distinct ids, in page order. */
  uploadIds: readonly string[];
  /** Each upload must be reserved for one of these. The files are stored under the first. */
  classIds: readonly string[];
} & (
  | { purpose: 'evidence' }
  /** `version` is the new plan version of the first class. */
  | { purpose: 'plan'; version: number }
);

/** The path of an evidence file contains `id`, so its photo takes the same id. */
export interface CommittedFile extends StoredFile {
  /** From the image's EXIF data. */
  takenAt: string | null;
}

interface ValidatedUpload extends ValidatedFile {
  uploadId: string;
  fileId: string;
  fileName: string;
}

/** An upload is committed once, so without a `submissionId` the classes and uploads identify a repeat. */
export function deriveSubmissionId(classIds: readonly string[], uploadIds: readonly string[]): string {
  return createHash('sha256')
    .update([...classIds, ...uploadIds].join())
    .digest('base64');
}

/** Marks the reservations as committed and returns them in the order of `uploadIds`. */
async function claimUploads(
  { database, actor, now }: MemberContext,
  { uploadIds, classIds, purpose }: CommitRequest,
): Promise<ValidatedUpload[]> {
  const reservations = await database
    .selectFrom('uploadReservations')
    .selectAll()
    .where('id', '=', matchAnyId(uploadIds))
    .where((builder) => builder.and({ userId: actor.userId, schoolId: actor.schoolId }))
    .orderBy('id')
    .forUpdate()
    .execute();
  const uploads = uploadIds.map((uploadId) => {
    const reservation = reservations.find(({ id }) => id === uploadId);
    if (reservation === undefined) throw new DomainError('forbidden');
    const { fileId, fileName, validatedFile } = reservation;
    if (reservation.purpose !== purpose || !classIds.includes(reservation.classId)) {
      throw new DomainError('invalid_input', {
        message: 'This file was uploaded for another class or purpose.',
      });
    }
    if (reservation.isCommitted)
      throw new DomainError('conflict', { message: 'This file has already been sent.' });
    if (reservation.expiresAt <= now.toISOString()) throw new DomainError('upload_expired');
    if (validatedFile === null) throw new DomainError('upload_incomplete');
    if (validatedFile.image === null && uploadIds.length > 1) {
      throw new DomainError('invalid_input', { message: 'A plan is one PDF, one DOCX or up to 10 photos.' });
    }
    return { uploadId, fileId, fileName, ...validatedFile };
  });
  await database
    .updateTable('uploadReservations')
    .set({ isCommitted: true })
    .where('id', '=', matchAnyId(uploadIds))
    .execute();
  return uploads;
}

function getFinalPath(
  schoolId: string,
  request: CommitRequest,
  upload: ValidatedUpload,
  index: number,
): string {
  const classDirectory = `${schoolId}/${request.classIds[0]}`;
  if (request.purpose === 'evidence') return `${classDirectory}/evidence/${upload.fileId}.jpg`;
  const prefix = request.uploadIds.length > 1 ? `${request.version}-${index + 1}` : request.version;
  return `${classDirectory}/plans/${prefix}-${sanitizeFileName(upload.fileName, upload.mimeType)}`;
}

async function addStorageUsage({ database }: Context, schoolId: string, addedBytes: number): Promise<void> {
  await database
    .insertInto('storageUsage')
    .values({ schoolId, usedBytes: addedBytes })
    .onConflict((conflict) =>
      conflict
        .column('schoolId')
        .doUpdateSet((builder) => ({ usedBytes: builder('storageUsage.usedBytes', '+', addedBytes) })),
    )
    .execute();
}

/**
 * Turns validated uploads into stored files, returned in the order of `uploadIds`. Call it in the submission's
 * transaction, with the classes locked and after every other check, since a rollback leaves the copies behind.
 */
export async function commitUploads(
  context: MemberContext,
  request: CommitRequest,
): Promise<CommittedFile[]> {
  const { schoolId } = context.actor;
  const { fileStorage } = context.services;
  const uploads = (await claimUploads(context, request)).map((upload, index) => ({
    ...upload,
    storagePath: getFinalPath(schoolId, request, upload, index),
  }));
  // The insert comes first: its unique path prevents a copy over a committed file.
  await context.database
    .insertInto('storedFiles')
    .values(
      uploads.map(({ fileId, storagePath, fileName, mimeType, sizeBytes, sha256, image }) => ({
        id: fileId,
        schoolId,
        storagePath,
        fileName,
        mimeType,
        sizeBytes,
        sha256,
        previewState: image ? 'ready' : 'pending',
        pageAspectRatios: image ? [image.aspectRatio] : [],
        createdAt: context.now.toISOString(),
      })),
    )
    .execute();
  // Sequential, so that no copy is still running when a failure releases the class lock.
  for (const { uploadId, fileId, storagePath, sha256, image } of uploads) {
    await fileStorage.copyFile(getValidatedPath(uploadId, sha256), storagePath);
    await (image
      ? fileStorage.copyFile(
          getValidatedPath(uploadId, sha256, THUMBNAIL_NAME),
          getPreviewPath(fileId, THUMBNAIL_NAME),
        )
      : enqueuePreview(context, fileId));
    context.runAfterCommit(() => fileStorage.deleteDirectory(getUploadDirectory(uploadId)));
  }
  const totalBytes = uploads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  await addStorageUsage(context, schoolId, totalBytes);
  return uploads.map(({ fileId, fileName, mimeType, sizeBytes, image }) => ({
    id: fileId,
    fileName,
    mimeType,
    sizeBytes,
    takenAt: image?.takenAt ?? null,
  }));
}

/** Deletes a file that no row references. Its bytes go after the commit, or by a job if that fails. */
export async function deleteStoredFile(context: Context, fileId: string): Promise<void> {
  const { schoolId, storagePath, sizeBytes } = await context.database
    .deleteFrom('storedFiles')
    .where('id', '=', fileId)
    .returning(['schoolId', 'storagePath', 'sizeBytes'])
    .executeTakeFirstOrThrow();
  await addStorageUsage(context, schoolId, -sizeBytes);
  await enqueueJob(context, deleteFileBytesJob, { fileId, storagePath }, { maxAttempts: 25 });
  context.runAfterCommit(() => deleteFileBytes(context, { fileId, storagePath }));
}
