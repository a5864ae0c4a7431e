import { createReadStream } from 'node:fs';

import { DomainError } from '@lesson-tracker/domain/errors';
import type { Selectable } from 'kysely';

import type { MemberContext } from '../../context';
import type { FileTables, ValidatedFile } from '../../database/tables/files';
import { runConversion, storeOutputFiles } from './run-conversion';
import { getStagingPath, getValidatedPath } from './storage-paths';

type Reservation = Selectable<FileTables['uploadReservations']> & { timeZone: string };

async function requireReservation(
  { database, actor, now }: MemberContext,
  uploadId: string,
): Promise<Reservation> {
  const reservation = await database
    .selectFrom('uploadReservations')
    .innerJoin('schools', 'schools.id', 'schoolId')
    .selectAll('uploadReservations')
    .select('timeZone')
    .where('uploadReservations.id', '=', uploadId)
    .where('userId', '=', actor.userId)
    .where('schoolId', '=', actor.schoolId)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  if (reservation.expiresAt <= now.toISOString()) throw new DomainError('upload_expired');
  return reservation;
}

/** Resolves to null unless the staging file has the reserved size. */
function convertStagingFile(
  { services: { fileStorage, fileConverter } }: MemberContext,
  { id, purpose, sizeBytes, timeZone }: Reservation,
): Promise<ValidatedFile | null> {
  return runConversion(fileStorage, getStagingPath(id), async (paths, stagedBytes) => {
    if (stagedBytes !== sizeBytes) return null;
    const file = await fileConverter.validateFile({ ...paths, purpose, timeZone });
    await Promise.all([
      fileStorage.writeFile(getValidatedPath(id, file.sha256), createReadStream(paths.inputPath)),
      storeOutputFiles(fileStorage, paths, (name) => getValidatedPath(id, file.sha256, name)),
    ]);
    return file;
  });
}

export async function validateUpload(context: MemberContext, uploadId: string): Promise<void> {
  const reservation = await requireReservation(context, uploadId);
  if (reservation.validatedFile !== null) return;
  const file = await convertStagingFile(context, reservation);
  if (file === null) {
    // A concurrent repeat of this request deletes the staging file once it has succeeded.
    if ((await requireReservation(context, uploadId)).validatedFile !== null) return;
    throw new DomainError('upload_incomplete');
  }
  await context.database
    .updateTable('uploadReservations')
    .set({ validatedFile: JSON.stringify(file) })
    .where((builder) => builder.and({ id: uploadId, fileId: reservation.fileId }))
    .where('validatedFile', 'is', null)
    .execute();
  await context.services.fileStorage.deleteFile(getStagingPath(uploadId));
}
