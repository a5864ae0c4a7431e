import type { Suggestions } from '@lesson-tracker/domain/schemas/classes';
import { sql } from 'kysely';

import type { MemberContext } from '../../context';

// Two weeks of a large school's timetable, or six of a teacher's; the cost does not grow with history.
const SAMPLED_SCHOOL_CLASS_COUNT = 3000;
const SAMPLED_TEACHER_CLASS_COUNT = 150;

function listDistinctValues(values: string[]): string[] {
  return [...new Set(values)].sort(new Intl.Collator('en', { numeric: true }).compare);
}

/** Returns the values in the latest classes of an administrator's school, or of a teacher. */
export async function getSuggestions({ database, actor }: MemberContext): Promise<Suggestions> {
  const isAdmin = actor.role === 'admin';
  const latestClasses = database
    .selectFrom('classSessions')
    .select(['subject', 'group', 'room', 'requiredResources'])
    .where((builder) => builder.and(isAdmin ? { schoolId: actor.schoolId } : { teacherId: actor.staffId }))
    .orderBy('startAt', 'desc')
    .limit(sql.lit(isAdmin ? SAMPLED_SCHOOL_CLASS_COUNT : SAMPLED_TEACHER_CLASS_COUNT));
  const rows = await database.selectFrom(latestClasses.as('latestClasses')).selectAll().distinct().execute();
  return {
    subjects: listDistinctValues(rows.map((row) => row.subject)),
    groups: listDistinctValues(rows.map((row) => row.group)),
    rooms: listDistinctValues(rows.flatMap((row) => row.room ?? [])),
    resources: listDistinctValues(rows.flatMap((row) => row.requiredResources)),
  };
}
