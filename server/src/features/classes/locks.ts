import { type Expression, sql, type SqlBool } from 'kysely';

import { type LockedClass, requireLockedClasses } from '../../access';
import type { MemberContext } from '../../context';
import { acquireScheduleLock } from './overlap';

/** A condition on `classSessions`: the class `classId` and the later classes of its series. */
export function matchFollowingClasses(classId: string): Expression<SqlBool> {
  return sql<SqlBool>`class_sessions.id = any(${classId}::uuid || array(
    select later.id from class_sessions as origin
    join class_sessions as later on later.series_id = origin.series_id and later.start_at > origin.start_at
    where origin.id = ${classId}))`;
}

/** Takes the schedule lock and locks the classes, or throws 403 unless the actor manages them all. */
export async function lockScheduledClasses(
  context: MemberContext,
  classIds: string[],
): Promise<LockedClass[]> {
  await acquireScheduleLock(context, context.actor.schoolId);
  return requireLockedClasses(context, classIds, 'manage');
}

/** Takes the schedule lock and locks the classes of the acting administrator's school that match `condition`. */
export async function lockMatchingClasses(
  context: MemberContext,
  condition: Expression<SqlBool>,
): Promise<LockedClass[]> {
  const { schoolId } = context.actor;
  await acquireScheduleLock(context, schoolId);
  return context.database
    .selectFrom('classSessions')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .where(condition)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
