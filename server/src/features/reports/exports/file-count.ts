import { sql } from 'kysely';

import type { Database } from '../../../database/database';
import type { ReportScope } from '../report-scope';
import { matchScope } from '../scope';

/** Counts the classes of `scope`, and their plan files and photos. A shared plan counts for each class. */
export function countClassFiles(
  database: Database,
  scope: ReportScope,
): Promise<{ classCount: number; fileCount: number }> {
  return database
    .selectFrom('classSessions')
    .select([
      sql<number>`count(*)`.as('classCount'),
      sql<number>`coalesce(sum(
        (select count(*) from evidence_photos where class_id = class_sessions.id) +
        (select count(*) from plan_versions join plan_document_files using (document_id)
          where class_id = class_sessions.id)), 0)::integer`.as('fileCount'),
    ])
    .where(matchScope(scope))
    .executeTakeFirstOrThrow();
}
