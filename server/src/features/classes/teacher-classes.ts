import { DomainError } from '@lesson-tracker/domain/errors';
import { getEditError, getTeachingStaffId, replaceStaff } from '@lesson-tracker/domain/rules/classes';
import type { BulkResult } from '@lesson-tracker/domain/schemas/common';
import type {
  ClassSelection,
  CourseCount,
  courseCountQuerySchema,
  reassignmentBodySchema,
  SelectionAction,
} from '@lesson-tracker/domain/schemas/staffing';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';

import type { MemberContext } from '../../context';
import type { Tables } from '../../database/database';
import { getSchoolTimeZone } from '../schools/time-zone';
import { announceScheduleChange } from './announce';
import { cancelClasses, isActiveOrOnHoliday } from './cancellation';
import { applyEdits } from './edits';
import { lockMatchingClasses } from './locks';
import { createOverlapError, findOverlaps } from './overlap';
import { matchQueueFilter } from './queue-filter';
import { requireAssignableStaff, requireStaffProfile, TEACHING_STAFF_ID } from './staff';

/** A cancellation leaves out the teacher's classes that have a substitute, since those take place without them. */
function matchSelection(
  { teacherId, from, to, courses }: ClassSelection,
  action: SelectionAction,
): Expression<SqlBool> {
  const builder = expressionBuilder<Tables, 'classSessions'>();
  const conditions = [matchQueueFilter({ teacherId, from, to })];
  if (action === 'cancel') conditions.push(builder(TEACHING_STAFF_ID, '=', teacherId));
  if (courses) {
    conditions.push(sql`(subject, "group") in (
      select * from json_to_recordset(${JSON.stringify(courses)}) as course(subject text, "group" text))`);
  }
  return builder.and(conditions);
}

export async function listCourseCounts(
  context: MemberContext,
  { action, ...selection }: z.output<typeof courseCountQuerySchema>,
): Promise<CourseCount[]> {
  await requireStaffProfile(context, selection.teacherId);
  return context.database
    .selectFrom('classSessions')
    .select(({ fn }) => ['subject', 'group', fn.countAll<number>().as('classCount')])
    .where('schoolId', '=', context.actor.schoolId)
    .where(matchSelection(selection, action))
    .where('cancelled', '=', false)
    .groupBy(['subject', 'group'])
    .orderBy('subject')
    .orderBy('group')
    .execute();
}

export async function cancelTeacherClasses(
  context: MemberContext,
  selection: ClassSelection,
): Promise<BulkResult> {
  await requireStaffProfile(context, selection.teacherId);
  const classes = await lockMatchingClasses(context, matchSelection(selection, 'cancel'));
  const cancelledClasses = await cancelClasses(context, classes, 'manual');
  await announceScheduleChange(context, 'cancelled', cancelledClasses);
  return { appliedIds: cancelledClasses.map(({ id }) => id), failures: [] };
}

/** Reassigns each selected class that has no evidence and for which the new teacher is free. */
export async function reassignTeacherClasses(
  context: MemberContext,
  { newTeacherId, ...selection }: z.output<typeof reassignmentBodySchema>,
): Promise<BulkResult> {
  if (newTeacherId === selection.teacherId) {
    throw new DomainError('invalid_input', { message: 'Choose a different teacher.' });
  }
  await requireStaffProfile(context, selection.teacherId);
  const classes = await lockMatchingClasses(context, matchSelection(selection, 'reassign'));
  await requireAssignableStaff(context, newTeacherId);
  const edits = classes.filter(isActiveOrOnHoliday).map((current) => ({
    current,
    edited: { ...current, ...replaceStaff(current, selection.teacherId, newTeacherId) },
  }));
  const errorsById = new Map<string, DomainError>();
  // A class whose substitute stays, or becomes its teacher, must count as occupied for the others.
  const movedClasses = [];
  for (const { current, edited } of edits) {
    const error = getEditError({ ...current, cancelled: false }, edited);
    if (error) errorsById.set(current.id, error);
    else if (!current.cancelled && getTeachingStaffId(current) !== getTeachingStaffId(edited)) {
      movedClasses.push(edited);
    }
  }
  const timeZone = await getSchoolTimeZone(context.database, context.actor.schoolId);
  for (const overlap of await findOverlaps(context, movedClasses)) {
    errorsById.set(overlap.candidate.id, createOverlapError(overlap, timeZone));
  }

  const validEdits = edits.filter(({ current }) => !errorsById.has(current.id));
  await applyEdits(context, validEdits, 'edited');
  return {
    appliedIds: validEdits.flatMap(({ current }) => (current.cancelled ? [] : current.id)),
    failures: [...errorsById].map(([id, { code, message }]) => ({ id, code, message })),
  };
}
