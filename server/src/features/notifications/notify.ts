import { type ClassOwnership, getClassStaffIds } from '@lesson-tracker/domain/rules/permissions';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { NotificationType } from '@lesson-tracker/domain/schemas/notifications';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { groupRows } from '../../database/group-rows';
import { publishEvent } from '../../events';

export type NotifiedClass = ClassOwnership & Pick<ClassSession, 'id' | 'subject' | 'group' | 'startAt'>;

export interface ClassNotification {
  type: NotificationType;
  /** `teacher` is each class's `teacherId`; `teachers` adds its substitute. */
  recipients: 'admins' | 'teacher' | 'teachers' | { staffIds: string[] };
  /** The classes of one action, all of one school. */
  classes: readonly NotifiedClass[];
  /** What a `schedule_changed` or `resource_updated` notification reports. */
  change?:
    | 'added'
    | 'edited'
    | 'cancelled'
    | 'deleted'
    | 'restored'
    | 'substituted'
    | 'substitution_ended'
    | 'removed'
    | 'Acknowledged'
    | 'Provisioned'
    | 'Declined';
  /** The earliest `neededBy` of a `resource_requested` notification. */
  neededBy?: string;
}

export interface MemberNotification {
  type: NotificationType;
  schoolId: string;
  recipients: 'admins' | { staffIds: string[] };
  refId: string;
  personName?: string;
}

/** A null `staffId` addresses every administrator. */
interface NotificationEntry {
  staffId: string | null;
  refId: string;
  details: object;
}

async function insertNotifications(
  context: Context,
  schoolId: string,
  type: NotificationType,
  entries: NotificationEntry[],
): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    insert into notifications (user_id, type, ref_id, details, created_at)
    select user_id, ${type}, "refId", details, ${context.now}
    from json_to_recordset(${JSON.stringify(entries)}) as entry("staffId" uuid, "refId" uuid, details jsonb)
    join members on school_id = ${schoolId} and (staff_id = "staffId" or "staffId" is null and role = 'admin')
    where user_id is distinct from ${context.actor?.userId ?? null}
    for key share of members
    returning user_id`.execute(context.database);
  if (rows.length > 0)
    publishEvent(context, { userIds: rows.map((row) => row.userId) }, { type: 'notifications_changed' });
}

/** Writes one notification per recipient, never for the actor. Its `refId` is their earliest class. */
export async function notifyAboutClasses(
  context: Context,
  { type, recipients, classes, change }: ClassNotification,
): Promise<void> {
  const getStaffIds = (classSession: NotifiedClass): (string | null)[] => {
    if (recipients === 'admins') return [null];
    if (recipients === 'teacher') return [classSession.teacherId];
    return recipients === 'teachers' ? getClassStaffIds(classSession) : recipients.staffIds;
  };
  const pairs = classes.flatMap((classSession) =>
    getStaffIds(classSession).map((staffId) => ({ staffId, classSession })),
  );
  const entries = [...groupRows(pairs, 'staffId')].map(([staffId, staffPairs]) => {
    const staffClasses = staffPairs.map((pair) => pair.classSession);
    const { id, subject, group, startAt } = staffClasses.reduce((earliest, next) =>
      next.startAt < earliest.startAt ? next : earliest,
    );
    const classCount = new Set(staffClasses.map((classSession) => classSession.id)).size;
    return { staffId, refId: id, details: { subject, group, startAt, classCount, change } };
  });
  if (classes[0]) await insertNotifications(context, classes[0].schoolId, type, entries);
}

/** Writes one notification that concerns no class per recipient, never for the actor. */
export function notifyMembers(
  context: Context,
  { type, schoolId, recipients, refId, personName }: MemberNotification,
): Promise<void> {
  const staffIds = recipients === 'admins' ? [null] : recipients.staffIds;
  return insertNotifications(
    context,
    schoolId,
    type,
    staffIds.map((staffId) => ({ staffId, refId, details: { personName } })),
  );
}
