import { DomainError } from '@lesson-tracker/domain/errors';
import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import { hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import type { ProfileMatch } from '@lesson-tracker/domain/schemas/profile-matches';
import type { ClassOverlap } from '@lesson-tracker/domain/schemas/terms';
import { sql } from 'kysely';

import { type LockedClass, matchStaffClasses } from '../../access';
import type { MemberContext } from '../../context';
import type { Database } from '../../database/database';
import { publishToSchool } from '../../events';
import { cancelClasses } from '../classes/cancellation';
import { lockMatchingClasses } from '../classes/locks';
import { notifyAboutClasses } from '../notifications/notify';
import { lockSchoolAsAdmin } from '../schools/school-lock';
import { createClassOverlap } from './class-overlap';
import { ScheduleIndex } from './pipeline/schedule-index';
import { requireMergeableProfiles } from './profile-matches';

interface StaffReference {
  tableName: string;
  columnName: string;
}

/** Reads the columns that reference a staff profile from the catalog, so that a merge covers every table. */
export async function listStaffReferences(database: Database): Promise<StaffReference[]> {
  const { rows } = await sql<StaffReference>`
    select conrelid::regclass::text as table_name, source.attname as column_name
    from pg_constraint
    cross join unnest(conkey, confkey) as pair(source_number, target_number)
    join pg_attribute source on (source.attrelid, source.attnum) = (conrelid, source_number)
    join pg_attribute target on (target.attrelid, target.attnum) = (confrelid, target_number)
    where confrelid = 'staff_profiles'::regclass and target.attname = 'id'
    order by 1, 2`.execute(database);
  return rows;
}

/** Of two overlapping classes, keeps the one with evidence, then with a plan, and otherwise the member's. */
function findMergeOverlaps(
  classes: LockedClass[],
  { profileId, memberStaffId }: ProfileMatch,
): ClassOverlap[] {
  const getPriority = (classSession: LockedClass): number =>
    4 * Number(hasEvidence(classSession)) +
    2 * Number(classSession.planStatus !== 'Pending') +
    Number(getTeachingStaffId(classSession) === memberStaffId);
  const taughtClasses = classes
    .filter((row) => !row.cancelled && [profileId, memberStaffId].includes(getTeachingStaffId(row)))
    .sort((first, second) => getPriority(second) - getPriority(first))
    .map((row) => ({ ...row, teacherId: memberStaffId, substituteTeacherId: null }));
  const keptClasses = new ScheduleIndex<LockedClass>();
  const overlaps: ClassOverlap[] = [];
  for (const classSession of taughtClasses) {
    const [keptClass] = keptClasses.findOverlaps(classSession);
    if (keptClass) overlaps.push(createClassOverlap(classSession, keptClass));
    else keptClasses.addClass(classSession);
  }
  return overlaps.sort((first, second) => first.keptClass.startAt.localeCompare(second.keptClass.startAt));
}

async function moveRecords(
  { database, actor, now }: MemberContext,
  { profileId, memberStaffId }: ProfileMatch,
): Promise<void> {
  // A person cannot substitute in their own class.
  const teacherId = sql<string>`case teacher_id when ${profileId} then ${memberStaffId}::uuid else teacher_id end`;
  const substituteId = sql`case substitute_teacher_id when ${profileId} then ${memberStaffId}::uuid else substitute_teacher_id end`;
  await database
    .updateTable('classSessions')
    .set({
      teacherId,
      substituteTeacherId: sql`nullif(${substituteId}, ${teacherId})`,
      revision: sql`revision + 1`,
      updatedAt: now.toISOString(),
    })
    .where(matchStaffClasses(profileId))
    .execute();
  await database
    .deleteFrom('dismissedProfileMatches')
    .where('schoolId', '=', actor.schoolId)
    .where((builder) => builder.or({ profileId, memberStaffId: profileId }))
    .execute();
  for (const { tableName, columnName } of await listStaffReferences(database)) {
    await sql`
      update ${sql.table(tableName)} set ${sql.ref(columnName)} = ${memberStaffId}
      where school_id = ${actor.schoolId} and ${sql.ref(columnName)} = ${profileId}`.execute(database);
  }
  await database.deleteFrom('staffProfiles').where('id', '=', profileId).execute();
}

/** Gives every record of the profile to the member, whose staff id is unchanged, and deletes the profile. */
export async function mergeProfiles(
  context: MemberContext,
  { cancelledClassIds, ...match }: ProfileMatch & { cancelledClassIds: string[] },
): Promise<void> {
  const { profileId, memberStaffId } = match;
  await lockSchoolAsAdmin(context);
  await requireMergeableProfiles(context, match);
  const classes = await lockMatchingClasses(
    context,
    sql`(${matchStaffClasses(profileId)} or ${matchStaffClasses(memberStaffId)})`,
  );
  const overlaps = findMergeOverlaps(classes, match);
  const acceptedIds = new Set(cancelledClassIds);
  if (overlaps.some(({ cancelledClass }) => !acceptedIds.has(cancelledClass.id))) {
    throw new DomainError('class_overlap', {
      message: 'These two profiles have classes at the same time.',
      details: { overlaps },
    });
  }
  const overlappingIds = new Set(overlaps.map(({ cancelledClass }) => cancelledClass.id));
  await cancelClasses(
    context,
    classes.filter(({ id }) => overlappingIds.has(id)),
    'manual',
  );
  await moveRecords(context, match);
  await notifyAboutClasses(context, {
    type: 'schedule_changed',
    change: 'added',
    recipients: { staffIds: [memberStaffId] },
    classes: classes.filter(
      (row) =>
        getTeachingStaffId(row) === profileId &&
        row.endAt > context.now.toISOString() &&
        !row.cancelled &&
        !overlappingIds.has(row.id),
    ),
  });
  publishToSchool(context, 'schedule_changed');
  publishToSchool(context, 'members_changed');
}
