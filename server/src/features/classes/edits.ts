import { getEditError, shouldResetResourceCheck } from '@lesson-tracker/domain/rules/classes';
import { sql } from 'kysely';

import type { LockedClass } from '../../access';
import type { MemberContext } from '../../context';
import { resetResourceChecks } from '../resources/checks';
import { announceStaffingChange, type ScheduleChange } from './announce';
import { findOverlaps, requireNoOverlap } from './overlap';

export interface ClassEdit {
  current: LockedClass;
  edited: LockedClass;
}

/** Throws unless every one of `edits` is allowed and free of overlap. */
export async function requireValidEdits(context: MemberContext, edits: ClassEdit[]): Promise<void> {
  for (const { current, edited } of edits) {
    const error = getEditError(current, edited);
    if (error) throw error;
  }
  const editedClasses = edits.map(({ edited }) => edited);
  await requireNoOverlap(context, await findOverlaps(context, editedClasses));
}

/** Stores and announces `edits`. An active request that is needed by a class's start moves with the class. */
export async function applyEdits(
  context: MemberContext,
  edits: ClassEdit[],
  change: ScheduleChange,
): Promise<void> {
  const { database, now } = context;
  const currentClasses = edits.map(({ current }) => current);
  const editedClasses = edits.map(({ edited }) => edited);
  await sql`
    with edited as (
      select * from json_to_recordset(${JSON.stringify(editedClasses)}) as edited(
        id uuid, "teacherId" uuid, "substituteTeacherId" uuid, subject text, "group" text, room text,
        "startAt" timestamptz, "endAt" timestamptz, "planDueAt" timestamptz, "requiredResources" text[])
    ), moved_requests as (
      update resource_requests set needed_by = "startAt", updated_at = ${now}
      from edited join class_sessions using (id)
      where class_id = edited.id and "startAt" <> start_at and state in ('Open', 'Acknowledged')
        and (needed_by = start_at or needed_by > "startAt")
    )
    update class_sessions set
      teacher_id = "teacherId", substitute_teacher_id = "substituteTeacherId",
      subject = edited.subject, "group" = edited."group", room = edited.room,
      start_at = "startAt", end_at = "endAt", plan_due_at = "planDueAt", required_resources = "requiredResources",
      evidence_status = case when evidence_status = 'Due' and "endAt" > ${now} then 'NotDue' else evidence_status end,
      revision = revision + 1, updated_at = ${now}
    from edited where class_sessions.id = edited.id`.execute(database);
  const resetClassIds = edits.flatMap(({ current, edited }) =>
    shouldResetResourceCheck(current, edited, now) ? current.id : [],
  );
  await resetResourceChecks(context, resetClassIds);
  await announceStaffingChange(context, change, currentClasses, editedClasses);
}
