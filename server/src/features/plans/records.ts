import type { StoredFile } from '@lesson-tracker/domain/schemas/files';
import type { PlanRecords } from '@lesson-tracker/domain/schemas/plans';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { groupRows } from '../../database/group-rows';

/** Loads the plan records of `classIds` and returns a lookup by class id. */
export async function loadPlanRecords(
  { database }: Context,
  classIds: string[],
): Promise<(classId: string) => PlanRecords> {
  const versions = await database
    .selectFrom('planVersions')
    .select(['id', 'classId', 'documentId', 'version', 'uploadedBy', 'uploadedAt'])
    .select(
      sql<StoredFile[]>`(
        select json_agg(
          json_build_object('id', file.id, 'fileName', file_name, 'mimeType', mime_type, 'sizeBytes', size_bytes)
          order by page_number)
        from plan_document_files page join stored_files file on file.id = page.file_id
        where page.document_id = plan_versions.document_id)`.as('files'),
    )
    .where('classId', '=', matchAnyId(classIds))
    .orderBy('version')
    .execute();
  const messages = await database
    .selectFrom('feedbackMessages')
    .innerJoin('staffProfiles', 'staffProfiles.id', 'authorId')
    .select([
      'feedbackMessages.id',
      'classId',
      'authorId',
      'displayName as authorName',
      'kind',
      'text',
      'planVersionId',
      'createdAt',
    ])
    .where('classId', '=', matchAnyId(classIds))
    .orderBy('sequenceNumber')
    .execute();
  const versionsByClassId = groupRows(versions, 'classId');
  const messagesByClassId = groupRows(messages, 'classId');
  return (classId) => ({
    planVersions: versionsByClassId.get(classId) ?? [],
    feedbackMessages: messagesByClassId.get(classId) ?? [],
  });
}
