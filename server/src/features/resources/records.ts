import type { ResourceRecords } from '@lesson-tracker/domain/schemas/resources';

import type { Context } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { groupRows } from '../../database/group-rows';

/** Loads the resource records of `classIds` and returns a lookup by class id. */
export async function loadResourceRecords(
  { database }: Context,
  classIds: string[],
): Promise<(classId: string) => ResourceRecords> {
  const checks = await database
    .selectFrom('resourceChecks')
    .select(['classId', 'items', 'confirmedBy', 'confirmedAt'])
    .where('classId', '=', matchAnyId(classIds))
    .execute();
  const requests = await database
    .selectFrom('resourceRequests')
    .select(['id', 'schoolId', 'classId', 'teacherId', 'item', 'quantity', 'note', 'neededBy'])
    .select(['state', 'declineReason', 'handledBy', 'updatedAt'])
    .where('classId', '=', matchAnyId(classIds))
    .orderBy('createdAt')
    .orderBy('item')
    .execute();
  const checksByClassId = new Map(checks.map((check) => [check.classId, check]));
  const requestsByClassId = groupRows(requests, 'classId');
  return (classId) => ({
    resourceConfirmation: checksByClassId.get(classId) ?? null,
    resourceRequests: requestsByClassId.get(classId) ?? [],
  });
}
