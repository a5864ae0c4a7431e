import { type LiveEvent, MAX_EVENT_CLASS_COUNT } from '@lesson-tracker/domain/events';
import { type ClassOwnership, getClassStaffIds } from '@lesson-tracker/domain/rules/permissions';

import type { Context, MemberContext } from './context';
import type { Audience } from './dependencies';

/** Sends `event` to the sockets of `audience` after the commit. */
export function publishEvent(context: Context, audience: Audience, event: LiveEvent): void {
  context.runAfterCommit(() => context.services.eventBus.publishMessage({ kind: 'event', audience, event }));
}

/** Sends an event without ids to every member of the actor's school. */
export function publishToSchool(
  context: MemberContext,
  type: 'account_changed' | 'members_changed' | 'schedule_changed' | 'school_changed',
): void {
  const { schoolId } = context.actor;
  publishEvent(context, { schoolId, roles: ['admin', 'teacher'], staffIds: [] }, { type });
}

/** Closes the sockets of these users' ended sessions, and sends `account_changed` to the others. */
export function publishAccessChange(context: Context, userIds: string[]): void {
  context.runAfterCommit(() => context.services.eventBus.publishMessage({ kind: 'access_changed', userIds }));
}

function createClassEvent(classIds: Set<string>): LiveEvent {
  return classIds.size > MAX_EVENT_CLASS_COUNT
    ? { type: 'schedule_changed' }
    : { type: 'class_changed', classIds: [...classIds] };
}

/**
 * Publishes a change to `classes`, all of one school, or to their records. Each teacher receives only the ids
 * of their own classes. For a change of teacher, pass the class both as it was and as it is.
 */
export function publishClassChanges(
  context: Context,
  classes: readonly (ClassOwnership & { id: string })[],
): void {
  const schoolId = classes[0]?.schoolId;
  if (schoolId === undefined) return;
  const classIdsByStaffId = new Map<string, Set<string>>();
  for (const classSession of classes) {
    for (const staffId of getClassStaffIds(classSession)) {
      classIdsByStaffId.set(
        staffId,
        (classIdsByStaffId.get(staffId) ?? new Set<string>()).add(classSession.id),
      );
    }
  }
  const allClassIds = new Set(classes.map(({ id }) => id));
  const staffIdsWithAllClasses: string[] = [];
  for (const [staffId, classIds] of classIdsByStaffId) {
    if (classIds.size === allClassIds.size) staffIdsWithAllClasses.push(staffId);
    else publishEvent(context, { schoolId, roles: [], staffIds: [staffId] }, createClassEvent(classIds));
  }
  publishEvent(
    context,
    { schoolId, roles: ['admin'], staffIds: staffIdsWithAllClasses },
    createClassEvent(allClassIds),
  );
}
