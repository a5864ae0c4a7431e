import type { ClassOwnership } from '@lesson-tracker/domain/rules/permissions';

import type { Context } from '../../context';

/** Returns the owners of each class that has `fileId` in a plan version or as evidence. */
export function listFileClasses({ database }: Context, fileId: string): Promise<ClassOwnership[]> {
  const classIds = database
    .selectFrom('planDocumentFiles')
    .innerJoin('planVersions', 'planVersions.documentId', 'planDocumentFiles.documentId')
    .select('classId')
    .where('fileId', '=', fileId)
    .unionAll(database.selectFrom('evidencePhotos').select('classId').where('fileId', '=', fileId));
  return database
    .selectFrom('classSessions')
    .select(['schoolId', 'teacherId', 'substituteTeacherId'])
    .distinct()
    .where('id', 'in', classIds)
    .execute();
}
