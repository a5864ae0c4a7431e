import { DomainError } from '@lesson-tracker/domain/errors';
import { getMakeUpError, getNotTaughtError } from '@lesson-tracker/domain/rules/missed-lessons';
import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';
import type { ClassFields, ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { LinkedClass, MakeUpLinks } from '@lesson-tracker/domain/schemas/missed-lessons';

import { type LockedClass, requireClassPermission, requireLockedClass } from '../../access';
import type { MemberContext } from '../../context';
import { publishClassChanges } from '../../events';
import { createClasses } from '../classes/create';
import { acquireScheduleLock } from '../classes/overlap';
import { notifyAboutClasses } from '../notifications/notify';
import { type Lesson, loadLesson } from './make-up-links';

/** The schedule lock keeps the lesson's other classes from changing. */
async function lockLesson(context: MemberContext, classId: string): Promise<Lesson> {
  await acquireScheduleLock(context, context.actor.schoolId);
  return loadLesson(context, await requireLockedClass(context, classId, 'view'));
}

async function setNotTaughtReason(
  context: MemberContext,
  { classSession, otherClasses }: Lesson,
  notTaughtReason: string | null,
): Promise<void> {
  await context.database
    .updateTable('classSessions')
    .set({ notTaughtReason, evidenceStatus: 'NotDue', updatedAt: context.now.toISOString() })
    .where('id', '=', classSession.id)
    .execute();
  publishClassChanges(context, [classSession, ...otherClasses]);
}

export async function recordNotTaught(
  context: MemberContext,
  classId: string,
  reason: string,
): Promise<void> {
  const lesson = await lockLesson(context, classId);
  const error = getNotTaughtError(lesson.classSession);
  if (error) throw error;
  await setNotTaughtReason(context, lesson, reason);
  if (lesson.classSession.notTaughtReason !== null) return;
  await notifyAboutClasses(context, {
    type: 'class_not_taught',
    recipients: hasClassPermission(context.actor, lesson.classSession, 'teach') ? 'admins' : 'teachers',
    classes: [lesson.classSession],
  });
}

export async function undoNotTaught(context: MemberContext, classId: string): Promise<void> {
  const lesson = await lockLesson(context, classId);
  if (lesson.classSession.cancelled) throw new DomainError('class_cancelled');
  if (lesson.classSession.notTaughtReason === null) return;
  if (lesson.makeUpClass) {
    throw new DomainError('conflict', {
      message: 'This class has a make-up class. An administrator has to cancel that first.',
    });
  }
  await setNotTaughtReason(context, lesson, null);
}

export async function scheduleMakeUpClass(
  context: MemberContext,
  classId: string,
  fields: ClassFields,
): Promise<ClassSession> {
  const { classSession, firstClassId, otherClasses, makeUpClass } = await lockLesson(context, classId);
  const error = getMakeUpError(classSession, makeUpClass !== undefined);
  if (error) throw error;
  const [createdClass] = (await createClasses(context, { ...fields, repeatWeekCount: 1 })) as [ClassSession];
  await context.database
    .updateTable('classSessions')
    .set({ makeUpForClassId: firstClassId })
    .where('id', '=', createdClass.id)
    .execute();
  publishClassChanges(context, [classSession, ...otherClasses]);
  return createdClass;
}

export async function getMakeUpLinks(context: MemberContext, classId: string): Promise<MakeUpLinks> {
  const { database, actor } = context;
  const row = await database
    .selectFrom('classSessions')
    .selectAll()
    .where('id', '=', classId)
    .executeTakeFirst();
  const { classSession, firstClassId, otherClasses, makeUpClass } = await loadLesson(
    context,
    requireClassPermission(actor, row, 'view'),
  );
  const createLink = (linkedClass: LockedClass | undefined): LinkedClass | null =>
    linkedClass
      ? {
          id: hasClassPermission(actor, linkedClass, 'view') ? linkedClass.id : null,
          startAt: linkedClass.startAt,
        }
      : null;
  return {
    missedClass: createLink(
      otherClasses.find(({ id, notTaughtReason }) => id === firstClassId && notTaughtReason !== null),
    ),
    makeUpClass: classSession.notTaughtReason === null ? null : createLink(makeUpClass),
  };
}
