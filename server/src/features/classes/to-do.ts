import {
  RESOURCE_LEAD_TIME_MS,
  TO_DO_HISTORY_MS,
  TO_DO_HORIZON_MS,
} from '@lesson-tracker/domain/rules/to-do';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { sql } from 'kysely';

import { matchStaffClasses } from '../../access';
import type { Context } from '../../context';
import { fetchClasses, selectClasses } from './queries';
import { TEACHING_STAFF_ID } from './staff';

// An item for a day's resources includes all classes of that day.
const DAY_MS = 86_400_000;

/** Returns a superset of the classes that `getToDoItems` lists, through indexes that skip the history. */
export function listToDoClasses(context: Context, staffId: string): Promise<ClassSession[]> {
  const addToNow = (offsetMs: number): Date => new Date(context.now.getTime() + offsetMs);
  return fetchClasses(
    context,
    selectClasses(context.database).where(sql<boolean>`id = any(array(
      select id from class_sessions
      where ${matchStaffClasses(staffId)} and not cancelled
        and start_at between ${addToNow(-TO_DO_HISTORY_MS)} and ${addToNow(TO_DO_HORIZON_MS)}
        and (plan_status = 'Pending'
          or evidence_status in ('NotDue', 'Due') and start_at < ${addToNow(RESOURCE_LEAD_TIME_MS + DAY_MS)})
      union all
      select id from class_sessions where teacher_id = ${staffId} and plan_status = 'Query' and not cancelled
      union all
      select id from class_sessions
      where ${TEACHING_STAFF_ID} = ${staffId} and evidence_status = 'MoreRequested' and not cancelled))`),
  );
}
