import { sql } from 'kysely';

import type { LockedClass } from '../../access';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';

/** A class with the other attempts at the same lesson: the class that was missed first and its make-up classes. */
export interface Lesson {
  classSession: LockedClass;
  firstClassId: string;
  otherClasses: LockedClass[];
  /** The other make-up class that is neither cancelled nor missed. */
  makeUpClass: LockedClass | undefined;
}

export async function loadLesson({ database }: MemberContext, classSession: LockedClass): Promise<Lesson> {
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
