import { DomainError } from '@lesson-tracker/domain/errors';
import { MAX_CLASS_HOURS } from '@lesson-tracker/domain/schemas/classes';
import type { StaffProfile } from '@lesson-tracker/domain/schemas/schools';
import type { substitutionBodySchema } from '@lesson-tracker/domain/schemas/staffing';
import { sql } from 'kysely';
import type * as z from 'zod';

import { type LockedClass, matchVisibleClasses } from '../../access';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { applyEdits, requireValidEdits } from './edits';
import { lockScheduledClasses } from './locks';
import { IS_ASSIGNABLE_STAFF, requireAssignableStaff } from './staff';

/** Returns the staff, other than their own teachers, who have no other class during any of `classIds`. */
export async function listFreeStaff(
  { database, actor }: MemberContext,
  classIds: string[],
): Promise<Pick<StaffProfile, 'id' | 'displayName'>[]> {
  const classes = await database
    .selectFrom('classSessions')
    .select('teacherId')
    .where('id', '=', matchAnyId(classIds))
    .where(matchVisibleClasses(actor))
    .execute();
  if (classes.length < classIds.length) throw new DomainError('forbidden');
  return database
    .selectFrom('staffProfiles')
    .select(['id', 'displayName'])
    .where('schoolId', '=', actor.schoolId)
    .where(IS_ASSIGNABLE_STAFF)
    .where(sql<boolean>`id <> all(${classes.map(({ teacherId }) => teacherId)}::uuid[])`)
    .where(
      sql<boolean>`id not in (
        select coalesce(other.substitute_teacher_id, other.teacher_id) from class_sessions as covered
        join class_sessions as other on other.school_id = covered.school_id
          and other.start_at > covered.start_at - make_interval(hours => ${MAX_CLASS_HOURS})
          and other.start_at < covered.end_at and other.end_at > covered.start_at
        where covered.id = ${matchAnyId(classIds)} and other.id <> covered.id and not other.cancelled)`,
    )
    .orderBy('displayName')
    .execute();
}

/** The substitute could send no evidence for such a class, and it would count as their missed lesson. */
function requireNoMissedClass(classes: LockedClass[]): void {
  const missedClass = classes.find(({ notTaughtReason }) => notTaughtReason !== null);
  if (missedClass === undefined) return;
  throw new DomainError('class_not_taught', {
    message: `${missedClass.subject} (${missedClass.group}) is recorded as not taught. Undo that before you arrange cover.`,
  });
}

export async function setSubstitute(
  context: MemberContext,
  { classIds, substituteTeacherId }: z.output<typeof substitutionBodySchema>,
): Promise<void> {
  const classes = await lockScheduledClasses(context, classIds);
  if (substituteTeacherId !== null) {
    await requireAssignableStaff(context, substituteTeacherId);
    requireNoMissedClass(classes);
  }
  if (classes.some(({ teacherId }) => teacherId === substituteTeacherId)) {
    throw new DomainError('invalid_input', { message: 'A teacher cannot cover their own class.' });
  }
  const edits = classes
    .filter((current) => current.substituteTeacherId !== substituteTeacherId)
    .map((current) => ({ current, edited: { ...current, substituteTeacherId } }));
  await requireValidEdits(context, edits);
  await applyEdits(context, edits, substituteTeacherId === null ? 'substitution_ended' : 'substituted');
}
