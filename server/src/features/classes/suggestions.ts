import type { Suggestions } from '@lesson-tracker/domain/schemas/classes';

import { matchVisibleClasses } from '../../access';
import type { MemberContext } from '../../context';

// Two weeks of a large school's timetable; the cost does not grow with its history.
const SAMPLED_CLASS_COUNT = 3000;

function listDistinctValues(values: string[]): string[] {
  return [...new Set(values)].sort(new Intl.Collator('en', { numeric: true }).compare);
}

/** Returns the values in the latest classes that the actor can view. */
export async function getSuggestions({ database, actor }: MemberContext): Promise<Suggestions> {
  const latestClasses = database
    .selectFrom('classSessions')
    .select(['subject', 'group', 'room', 'requiredResources'])
    .where(matchVisibleClasses(actor))
    .orderBy('startAt', 'desc')
    .limit(SAMPLED_CLASS_COUNT);
  const rows = await database.selectFrom(latestClasses.as('latestClasses')).selectAll().distinct().execute();
  return {
    subjects: listDistinctValues(rows.map((row) => row.subject)),
    groups: listDistinctValues(rows.map((row) => row.group)),
    rooms: listDistinctValues(rows.flatMap((row) => row.room ?? [])),
    resources: listDistinctValues(rows.flatMap((row) => row.requiredResources)),
  };
}
