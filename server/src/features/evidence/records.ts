import type { EvidencePhoto, EvidenceRecords } from '@lesson-tracker/domain/schemas/evidence';

import type { Context } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { groupRows } from '../../database/group-rows';

/** Returns the id of the latest submission by class id, for those of `classIds` that have evidence. */
export async function loadLatestSubmissionIds(
  { database }: Context,
  classIds: readonly string[],
): Promise<Map<string, string>> {
  const submissions = await database
    .selectFrom('evidenceSubmissions')
    .select(['classId', 'id'])
    .where('classId', '=', matchAnyId(classIds))
    .orderBy('sequenceNumber')
    .execute();
  return new Map(submissions.map(({ classId, id }) => [classId, id]));
}

export async function loadPhotosByClassId(
  { database }: Context,
  classIds: readonly string[],
): Promise<Map<string, (EvidencePhoto & { storagePath: string })[]>> {
  const photos = await database
    .selectFrom('evidencePhotos')
    .innerJoin('storedFiles', 'storedFiles.id', 'fileId')
    .select(['evidencePhotos.id', 'classId', 'evidenceSubmissionId', 'caption', 'takenAt', 'uploadedAt'])
    .select(['fileId', 'fileName', 'mimeType', 'sizeBytes', 'storagePath'])
    .where('classId', '=', matchAnyId(classIds))
    .orderBy('sequenceNumber')
    .execute();
  return groupRows(photos, 'classId');
}

/** Loads the evidence records of `classIds` and returns a lookup by class id. */
export async function loadEvidenceRecords(
  context: Context,
  classIds: string[],
): Promise<(classId: string) => EvidenceRecords> {
  const submissionIdsByClassId = await loadLatestSubmissionIds(context, classIds);
  if (submissionIdsByClassId.size === 0) {
    return () => ({ latestEvidenceSubmissionId: null, evidencePhotos: [], photoRemovals: [] });
  }
  const photosByClassId = await loadPhotosByClassId(context, classIds);
  const removals = await context.database
    .selectFrom('photoRemovals')
    .innerJoin('staffProfiles', 'staffProfiles.id', 'removedBy')
    .select([
      'photoRemovals.id',
      'classId',
      'removedBy',
      'displayName as removedByName',
      'removedAt',
      'reason',
    ])
    .where('classId', '=', matchAnyId(classIds))
    .orderBy('removedAt')
    .orderBy('photoRemovals.id')
    .execute();
  const removalsByClassId = groupRows(removals, 'classId');
  return (classId) => ({
    latestEvidenceSubmissionId: submissionIdsByClassId.get(classId) ?? null,
    evidencePhotos: (photosByClassId.get(classId) ?? []).map(
      ({ storagePath: _storagePath, ...photo }) => photo,
    ),
    photoRemovals: removalsByClassId.get(classId) ?? [],
  });
}
