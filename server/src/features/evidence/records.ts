import type { EvidenceRecords } from '@lesson-tracker/domain/schemas/evidence';

import type { Context } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { groupRows } from '../../database/group-rows';

/** Loads the evidence records of `classIds` and returns a lookup by class id. */
export async function loadEvidenceRecords(
  { database }: Context,
  classIds: string[],
): Promise<(classId: string) => EvidenceRecords> {
  const photos = await database
    .selectFrom('evidencePhotos')
    .select(['id', 'classId', 'fileId', 'caption', 'takenAt', 'uploadedAt'])
    .where('classId', '=', matchAnyId(classIds))
    .orderBy('sequenceNumber')
    .execute();
  const photosByClassId = groupRows(photos, 'classId');
  return (classId) => ({ evidencePhotos: photosByClassId.get(classId) ?? [] });
}
