import { idSchema } from '@lesson-tracker/domain/schemas/common';

import { type Context, runTransaction } from '../../context';
import { matchAnyId } from '../../database/expressions';
import type { Job } from '../../job';
import { RESERVATION_LIFETIME_MS } from './reserve';
import { getPreviewDirectory, getUploadDirectory, parseOwnerId, UPLOADS_DIRECTORY } from './storage-paths';

const EXPIRY_BATCH_SIZE = 100;

interface DeletedFile {
  fileId: string;
  storagePath: string;
}

export async function deleteFileBytes(
  { services }: Context,
  { fileId, storagePath }: DeletedFile,
): Promise<void> {
  await services.fileStorage.deleteFile(storagePath);
  await services.fileStorage.deleteDirectory(getPreviewDirectory(fileId));
}

export const deleteFileBytesJob: Job<DeletedFile> = { name: 'delete_file_bytes', runJob: deleteFileBytes };

/** The rows stay locked until their bytes are gone, so that a renewal cannot lose newly uploaded bytes. */
async function deleteExpiredBatch({ database, now, services }: Context): Promise<number> {
  const expiredIds = database
    .selectFrom('uploadReservations')
    .select('id')
    .where('expiresAt', '<=', now.toISOString())
    .limit(EXPIRY_BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const rows = await database
    .deleteFrom('uploadReservations')
    .where('id', 'in', expiredIds)
    .returning('id')
    .execute();
  await Promise.all(rows.map(({ id }) => services.fileStorage.deleteDirectory(getUploadDirectory(id))));
  return rows.length;
}

/** Deletes the bytes of reservations that were deleted with their class or account. */
async function deleteOrphanedUploads({ database, now, services: { fileStorage } }: Context): Promise<void> {
  const uploadIds = new Set<string>();
  for await (const { path, modifiedAt } of fileStorage.listFiles(UPLOADS_DIRECTORY)) {
    const { data: uploadId } = idSchema.safeParse(parseOwnerId(path));
    if (uploadId && now.getTime() - modifiedAt.getTime() >= RESERVATION_LIFETIME_MS) uploadIds.add(uploadId);
  }
  const reservations = await database
    .selectFrom('uploadReservations')
    .select('id')
    .where('id', '=', matchAnyId([...uploadIds]))
    .execute();
  for (const { id } of reservations) uploadIds.delete(id);
  for (const uploadId of uploadIds) await fileStorage.deleteDirectory(getUploadDirectory(uploadId));
}

export const expireUploadsJob: Job = {
  name: 'expire_uploads',
  schedule: '17 * * * *',
  async runJob(context) {
    let deletedCount: number;
    do {
      deletedCount = await runTransaction(context, deleteExpiredBatch);
    } while (deletedCount > 0);
    await deleteOrphanedUploads(context);
  },
};
