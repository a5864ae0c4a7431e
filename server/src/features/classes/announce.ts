import { getClassStaffIds } from '@lesson-tracker/domain/rules/permissions';

import type { Context } from '../../context';
import { publishClassChanges } from '../../events';
import { type ClassNotification, type NotifiedClass, notifyAboutClasses } from '../notifications/notify';

export type ScheduleChange = NonNullable<ClassNotification['change']>;

/** Notifies the teachers of `classes` once each, and publishes the change. */
export async function announceScheduleChange(
  context: Context,
  change: ScheduleChange,
  classes: readonly NotifiedClass[],
): Promise<void> {
  await notifyAboutClasses(context, { type: 'schedule_changed', change, recipients: 'teachers', classes });
  publishClassChanges(context, classes);
}

/**
 * Announces a write that can change who has a class. Each person gets one notification: `removed` if they
 * lost their classes, `added` if an edit gave them theirs, and otherwise `change`.
 */
export async function announceStaffingChange(
  context: Context,
  change: ScheduleChange,
  previousClasses: readonly NotifiedClass[],
  currentClasses: readonly NotifiedClass[],
): Promise<void> {
  const allClasses = [...previousClasses, ...currentClasses];
  for (const staffId of new Set(allClasses.flatMap(getClassStaffIds))) {
    const isOwnClass = (classSession: NotifiedClass): boolean =>
      getClassStaffIds(classSession).includes(staffId);
    const previous = previousClasses.filter(isOwnClass);
    const current = currentClasses.filter(isOwnClass);
    const content: Pick<ClassNotification, 'change' | 'classes'> =
      current.length === 0
        ? { change: 'removed', classes: previous }
        : { change: change === 'edited' && previous.length === 0 ? 'added' : change, classes: current };
    await notifyAboutClasses(context, {
      type: 'schedule_changed',
      recipients: { staffIds: [staffId] },
      ...content,
    });
  }
  publishClassChanges(context, allClasses);
}
