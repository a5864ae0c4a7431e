import type { PlanRecords } from '@lesson-tracker/domain/schemas/plans';

import type { Context } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { groupRows } from '../../database/group-rows';
import { selectDocumentFiles } from './documents';

/** Loads the plan records of `classIds` and returns a lookup by class id. */
export async function loadPlanRecords(
  { database }: Context,
  classIds: string[],
): Promise<(classId: string) => PlanRecords> {
  const versions = await database
    .selectFrom('planVersions')
    .select(['id', 'classId', 'documentId', 'version', 'uploadedBy', 'uploadedAt'])
    .select(selectDocumentFiles('planVersions.documentId').as('files'))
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
