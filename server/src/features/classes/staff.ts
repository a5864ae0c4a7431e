import { DomainError } from '@lesson-tracker/domain/errors';
import type { Vacancy } from '@lesson-tracker/domain/schemas/staffing';
import { sql } from 'kysely';

import type { MemberContext } from '../../context';

/** The SQL form of `getTeachingStaffId`, on `classSessions`. */
export const TEACHING_STAFF_ID = sql<string>`coalesce(substitute_teacher_id, teacher_id)`;

/** A condition on `staffProfiles`: neither a former member nor an administrator who awaits approval. */
export const IS_ASSIGNABLE_STAFF = sql<boolean>`(left_at is null and not exists (
  select from members where staff_id = staff_profiles.id and role = 'admin_pending'))`;

/** Throws 403 unless `staffId` is a profile of the actor's school. */
export function requireStaffProfile(
  { database, actor }: MemberContext,
  staffId: string,
): Promise<{ displayName: string; leftAt: string | null; isAssignable: boolean }> {
  return database
    .selectFrom('staffProfiles')
    .select(['displayName', 'leftAt', IS_ASSIGNABLE_STAFF.as('isAssignable')])
    .where('id', '=', staffId)
    .where('schoolId', '=', actor.schoolId)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
}

/** Throws unless `staffId` can be given a class in the actor's school. */
export async function requireAssignableStaff(context: MemberContext, staffId: string): Promise<void> {
  const { displayName, leftAt, isAssignable } = await requireStaffProfile(context, staffId);
  if (isAssignable) return;
  const reason = leftAt === null ? 'is still waiting for approval' : 'has left the school';
  throw new DomainError('conflict', { message: `${displayName} ${reason}. Choose another teacher.` });
}

export async function listVacancies({ database, actor, now }: MemberContext): Promise<Vacancy[]> {
  const { rows } = await sql<Vacancy>`
    select profile.id as teacher_id, display_name, class_count, first_start_at
    from staff_profiles as profile
    cross join lateral (
      select count(*) as class_count, min(start_at) as first_start_at from class_sessions
      where (teacher_id = profile.id or substitute_teacher_id = profile.id) and start_at >= ${now} and not cancelled
    ) as future_classes
    where school_id = ${actor.schoolId} and left_at is not null and class_count > 0
    order by first_start_at, profile.id`.execute(database);
  return rows;
}
