import { getEvidenceStatus } from '@lesson-tracker/domain/rules/evidence';
import { hasUnconfirmedWarning } from '@lesson-tracker/domain/rules/resources';
import { type RawBuilder, sql } from 'kysely';

import { type Context, runTransaction } from '../../context';
import { groupRows } from '../../database/group-rows';
import { publishClassChanges } from '../../events';
import type { Job } from '../../job';
import { CHECK_NOT_DONE } from '../resources/unconfirmed';

const BATCH_SIZE = 1000;

/** The predicates of two partial indexes. A processed class leaves them, so the job never reads history. */
const UNPROCESSED_CONDITIONS = [
  sql<boolean>`evidence_status = 'NotDue' and resource_check <> 'NotDone' and not cancelled and not_taught_reason is null`,
  sql<boolean>`${CHECK_NOT_DONE} and (resource_check_flagged_at is null or resource_check_flagged_at < end_at)`,
];

/** Returns the number of classes processed. A class that another write has locked waits for the next run. */
async function processEndedClassBatch(context: Context, condition: RawBuilder<boolean>): Promise<number> {
  const { database, now } = context;
  const classes = await database
    .selectFrom('classSessions')
    .selectAll()
    .where(condition)
    .where('endAt', '<=', now.toISOString())
    .orderBy('endAt')
    .limit(sql.lit(BATCH_SIZE))
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (classes.length === 0) return 0;
  const entries = classes.map((classSession) => ({
    id: classSession.id,
    status: getEvidenceStatus(classSession, now),
    flaggedAt: hasUnconfirmedWarning(classSession, now) ? now : classSession.resourceCheckFlaggedAt,
  }));
  await sql`
    update class_sessions set evidence_status = entry.status, resource_check_flagged_at = "flaggedAt"
    from json_to_recordset(${JSON.stringify(entries)}) as entry(id uuid, status text, "flaggedAt" timestamptz)
    where class_sessions.id = entry.id
  `.execute(database);
  for (const schoolClasses of groupRows(classes, 'schoolId').values())
    publishClassChanges(context, schoolClasses);
  return classes.length;
}

const processEndedClassesJob: Job = {
  name: 'process_ended_classes',
  schedule: '*/5 * * * *',
  async runJob(context) {
    for (const condition of UNPROCESSED_CONDITIONS) {
      let classCount = BATCH_SIZE;
      while (classCount === BATCH_SIZE) {
        classCount = await runTransaction(context, (batchContext) =>
          processEndedClassBatch(batchContext, condition),
        );
      }
    }
  },
};

export const evidenceJobs: Job[] = [processEndedClassesJob];
