import { DomainError } from '@lesson-tracker/domain/errors';
import { getMakeUpError, getNotTaughtError } from '@lesson-tracker/domain/rules/missed-lessons';
import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';
import type { ClassFields, ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { LinkedClass, MakeUpLinks } from '@lesson-tracker/domain/schemas/missed-lessons';
import { sql } from 'kysely';

import { type LockedClass, requireClassPermission, requireLockedClass } from '../../access';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { publishClassChanges } from '../../events';
import { createClasses } from '../classes/create';
import { acquireScheduleLock } from '../classes/overlap';
import { notifyAboutClasses } from '../notifications/notify';

/** A class with the other attempts at the same lesson: the class that was missed first and its make-up classes. */
interface Lesson {
  classSession: LockedClass;
  firstClassId: string;
  otherClasses: LockedClass[];
  /** The other make-up class that is neither cancelled nor missed. */
  makeUpClass: LockedClass | undefined;
}

async function loadLesson({ database }: MemberContext, classSession: LockedClass): Promise<Lesson> {
  const firstClassId = classSession.makeUpForClassId ?? classSession.id;
  const otherClasses = await database
    .selectFrom('classSessions')
    .selectAll()
    .where((builder) => builder.or({ id: firstClassId, makeUpForClassId: firstClassId }))
    .where('id', '!=', classSession.id)
    .orderBy('startAt')
    .execute();
  const makeUpClass = otherClasses.find(
    ({ id, cancelled, notTaughtReason }) => id !== firstClassId && !cancelled && notTaughtReason === null,
  );
  return { classSession, firstClassId, otherClasses, makeUpClass };
}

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

/** Returns the classes whose restoration would give a lesson a second make-up class. Requires the schedule lock. */
export async function findReplacedMakeUpClasses(
  context: MemberContext,
  classes: LockedClass[],
): Promise<LockedClass[]> {
  const replacedClasses: LockedClass[] = [];
  const firstClassIds = new Set<string>();
  for (const classSession of classes) {
    const { cancelled, makeUpForClassId, notTaughtReason } = classSession;
    if (!cancelled || makeUpForClassId === null || notTaughtReason !== null) continue;
    if (firstClassIds.has(makeUpForClassId) || (await loadLesson(context, classSession)).makeUpClass)
      replacedClasses.push(classSession);
    firstClassIds.add(makeUpForClassId);
  }
  return replacedClasses;
}

/** Before `classIds` are deleted, links the make-up classes of each to the first of them that was missed too. */
export async function relinkMakeUpClasses({ database }: MemberContext, classIds: string[]): Promise<void> {
  await sql`
    update class_sessions set make_up_for_class_id = nullif(first_class_id, remaining.id)
    from (
      select id, first_value(id) over (
        partition by make_up_for_class_id order by not_taught_reason is null, start_at) as first_class_id
      from class_sessions
      where make_up_for_class_id = ${matchAnyId(classIds)} and not id = ${matchAnyId(classIds)}
    ) as remaining
    where class_sessions.id = remaining.id`.execute(database);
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
