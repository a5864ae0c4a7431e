import { getEditError, shouldResetResourceCheck } from '@lesson-tracker/domain/rules/classes';
import type { ClassFields } from '@lesson-tracker/domain/schemas/classes';
import { sql } from 'kysely';

import type { LockedClass } from '../../access';
import type { MemberContext } from '../../context';
import { publishClassChanges } from '../../events';
import { resetResourceChecks } from '../resources/checks';
import { moveClassRequests } from '../resources/requests';
import { announceStaffingChange, type ScheduleChange } from './announce';
import { findOverlaps, requireNoOverlap } from './overlap';

type EditableClass = Pick<
  LockedClass,
  keyof ClassFields | 'id' | 'substituteTeacherId' | 'planDueAt' | 'evidenceStatus' | 'cancelled'
>;

export interface ClassEdit<Row extends EditableClass = EditableClass> {
  current: Row;
  edited: Row;
}

/** Throws unless every one of `edits` is allowed and free of overlap. */
export async function requireValidEdits(context: MemberContext, edits: ClassEdit[]): Promise<void> {
  for (const { current, edited } of edits) {
    const error = getEditError(current, edited);
    if (error) throw error;
  }
  const activeClasses = edits.flatMap(({ edited }) => (edited.cancelled ? [] : edited));
  await requireNoOverlap(context, await findOverlaps(context, activeClasses));
}

/**
 * Stores `edits` with their effects on resource checks and requests. A class keeps its `planDueAt` when the
 * new one would make its plan late. The caller notifies and publishes.
 */
export async function storeEdits(context: MemberContext, edits: readonly ClassEdit[]): Promise<void> {
  const { database, now } = context;
  await sql`
    update class_sessions set
      teacher_id = "teacherId", substitute_teacher_id = "substituteTeacherId",
      subject = edited.subject, "group" = edited."group", room = edited.room,
      start_at = "startAt", end_at = "endAt",
      plan_due_at = case when first_plan_uploaded_at > "planDueAt" and first_plan_uploaded_at <= plan_due_at
        then plan_due_at else "planDueAt" end,
      required_resources = "requiredResources",
      evidence_status = case when evidence_status = 'Due' and "endAt" > ${now} then 'NotDue' else evidence_status end,
      revision = revision + 1, updated_at = ${now}
    from json_to_recordset(${JSON.stringify(edits.map(({ edited }) => edited))}) as edited(
      id uuid, "teacherId" uuid, "substituteTeacherId" uuid, subject text, "group" text, room text,
      "startAt" timestamptz, "endAt" timestamptz, "planDueAt" timestamptz, "requiredResources" text[])
    where class_sessions.id = edited.id`.execute(database);
  const resetClassIds = edits.flatMap(({ current, edited }) =>
    shouldResetResourceCheck(current, edited, now) ? current.id : [],
  );
  await resetResourceChecks(context, resetClassIds);
  const moves = edits.flatMap(({ current, edited }) =>
    current.startAt === edited.startAt ? [] : { classId: current.id, previousStartAt: current.startAt },
  );
  await moveClassRequests(context, moves);
}

/** Stores and publishes `edits`, and notifies about those whose class does not stay cancelled. */
export async function applyEdits(
  context: MemberContext,
  edits: ClassEdit<LockedClass>[],
  change: ScheduleChange,
): Promise<void> {
  await storeEdits(context, edits);
  const staysCancelled = ({ current, edited }: ClassEdit): boolean => current.cancelled && edited.cancelled;
  publishClassChanges(
    context,
    edits.filter(staysCancelled).flatMap(({ current, edited }) => [current, edited]),
  );
  const visibleEdits = edits.filter((edit) => !staysCancelled(edit));
  const currentClasses = visibleEdits.map(({ current }) => current);
  const editedClasses = visibleEdits.map(({ edited }) => edited);
  await announceStaffingChange(context, change, currentClasses, editedClasses);
}
