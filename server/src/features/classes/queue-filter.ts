import type { QueueFilter } from '@lesson-tracker/domain/schemas/queues';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { matchStaffClasses } from '../../access';
import type { Tables } from '../../database/database';

/** A condition on `classSessions`. */
export function matchQueueFilter({ teacherId, subject, from, to }: QueueFilter): Expression<SqlBool> {
  const builder = expressionBuilder<Tables, 'classSessions'>();
  const conditions: Expression<SqlBool>[] = [];
  if (teacherId !== undefined) conditions.push(matchStaffClasses(teacherId));
  if (subject !== undefined) conditions.push(builder('classSessions.subject', '=', subject));
  if (from !== undefined) conditions.push(builder('classSessions.startAt', '>=', from));
  if (to !== undefined) conditions.push(builder('classSessions.startAt', '<', to));
  return builder.and(conditions);
}
