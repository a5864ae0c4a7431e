import { DomainError } from '@lesson-tracker/domain/errors';
import { hasUploads } from '@lesson-tracker/domain/rules/classes';

import { type LockedClass, requireClassPermission } from '../../access';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { relinkMakeUpClasses } from '../reports/make-up-links';
import { recordDeletedClasses } from '../timetables/deleted-classes';
import { announceScheduleChange } from './announce';
import { cancelClasses } from './cancellation';
import { lockMatchingClasses, lockScheduledClasses, matchFollowingClasses } from './locks';

async function deleteRows(context: MemberContext, classes: LockedClass[]): Promise<void> {
  const classIds = classes.map(({ id }) => id);
  await recordDeletedClasses(context, classes);
  await relinkMakeUpClasses(context, classIds);
  await context.database.deleteFrom('classSessions').where('id', '=', matchAnyId(classIds)).execute();
}

export async function deleteClass(context: MemberContext, classId: string): Promise<void> {
  const classes = await lockScheduledClasses(context, [classId]);
  if (classes.some(hasUploads)) throw new DomainError('class_has_uploads');
  await deleteRows(context, classes);
  await announceScheduleChange(context, 'deleted', classes);
}

/** Ends a series at `classId`. Classes with uploads are cancelled instead of deleted. */
export async function deleteFollowingClasses(context: MemberContext, classId: string): Promise<void> {
  const classes = await lockMatchingClasses(context, matchFollowingClasses(classId));
  requireClassPermission(context.actor, classes[0], 'manage');
  const deletedClasses = classes.filter((classSession) => !hasUploads(classSession));
  await deleteRows(context, deletedClasses);
  const cancelledClasses = await cancelClasses(context, classes.filter(hasUploads), 'manual');
  const change = deletedClasses.length > 0 ? 'deleted' : 'cancelled';
  await announceScheduleChange(context, change, [...deletedClasses, ...cancelledClasses]);
}
