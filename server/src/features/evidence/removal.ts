import { DomainError } from '@lesson-tracker/domain/errors';

import { requireLockedClass } from '../../access';
import type { MemberContext } from '../../context';
import { publishClassChanges } from '../../events';
import { deleteStoredFile } from '../files/commit';
import { rebuildInspectionFiles } from '../reports/exports/inspection-files';

/** Deletes the photo, its caption and its bytes. The class's evidence status does not change. */
export async function removePhoto(context: MemberContext, photoId: string, reason: string): Promise<void> {
  const { database, actor, now } = context;
  const { classId } = await database
    .selectFrom('evidencePhotos')
    .select('classId')
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  const classSession = await requireLockedClass(context, classId, 'manage');
  const { fileId } = await database
    .deleteFrom('evidencePhotos')
    .where('id', '=', photoId)
    .returning('fileId')
    .executeTakeFirstOrThrow(
      () => new DomainError('conflict', { message: 'This photo is already removed.' }),
    );
  await deleteStoredFile(context, fileId);
  await database
    .insertInto('photoRemovals')
    .values({
      id: photoId,
      schoolId: actor.schoolId,
      classId,
      removedBy: actor.staffId,
      removedAt: now.toISOString(),
      reason,
    })
    .execute();
  await rebuildInspectionFiles(context, classSession);
  publishClassChanges(context, [classSession]);
}
