import { type ClassOwnership, getClassStaffIds } from '@lesson-tracker/domain/rules/permissions';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { NotificationChange, NotificationType } from '@lesson-tracker/domain/schemas/notifications';

import type { Context } from '../../context';
import { groupRows } from '../../database/group-rows';
import { insertNotifications } from './insert';

export type NotifiedClass = ClassOwnership & Pick<ClassSession, 'id' | 'subject' | 'group' | 'startAt'>;

export interface ClassNotification {
  type: NotificationType;
  /** `teacher` is each class's `teacherId`; `teachers` adds its substitute. */
  recipients: 'admins' | 'teacher' | 'teachers' | { staffIds: string[] };
  /** The classes of one action, all of one school. */
  classes: readonly NotifiedClass[];
  change?: NotificationChange;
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

/** Writes one notification per recipient, never for the actor. Its `refId` is their earliest class. */
export async function notifyAboutClasses(
  context: Context,
  { type, recipients, classes, change, neededBy }: ClassNotification,
): Promise<void> {
  const getStaffIds = (classSession: NotifiedClass): (string | null)[] => {
    if (recipients === 'admins') return [null];
    if (recipients === 'teacher') return [classSession.teacherId];
    return recipients === 'teachers' ? getClassStaffIds(classSession) : recipients.staffIds;
  };
  const pairs = classes.flatMap((classSession) =>
    getStaffIds(classSession).map((staffId) => ({
      key: `${staffId} ${classSession.subject}`,
      staffId,
      classSession,
    })),
  );
  const entries = [...groupRows(pairs, 'key').values()].map((subjectPairs) => {
    const { staffId, classSession } = subjectPairs.reduce((earliest, next) =>
      next.classSession.startAt < earliest.classSession.startAt ? next : earliest,
    );
    const { id, subject, group, startAt } = classSession;
    const classCount = new Set(subjectPairs.map((pair) => pair.classSession.id)).size;
    return { staffId, refId: id, details: { subject, group, startAt, classCount, change } };
  });
  if (classes[0])
    await insertNotifications(context, { schoolId: classes[0].schoolId, type, entries, neededBy });
}

/** Writes one notification that concerns no class per recipient, never for the actor. */
export function notifyMembers(
  context: Context,
  { type, schoolId, recipients, refId, personName }: MemberNotification,
): Promise<void> {
  const staffIds = recipients === 'admins' ? [null] : recipients.staffIds;
  const entries = staffIds.map((staffId) => ({ staffId, refId, details: { personName } }));
  return insertNotifications(context, { schoolId, type, entries });
}
