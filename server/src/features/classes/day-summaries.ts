import type { DaySummary, daySummaryQuerySchema } from '@lesson-tracker/domain/schemas/calendar';
import { sql } from 'kysely';
import type * as z from 'zod';

import { matchVisibleClasses } from '../../access';
import type { MemberContext } from '../../context';
import { getDayStart, getSchoolDate } from '../schools/time-zone';
import { matchQueueFilter } from './queue-filter';

export async function listDaySummaries(
  { database, actor }: MemberContext,
  { from, dayCount, timeZone, teacherId }: z.output<typeof daySummaryQuerySchema>,
): Promise<DaySummary[]> {
  // The day boundaries are computed here, because a device can name a zone that PostgreSQL does not know.
  const firstDate = getSchoolDate(from, timeZone);
  const getBoundary = (days: number): string => getDayStart(firstDate.add({ days }), timeZone);
  const dayStarts = Array.from({ length: dayCount }, (_value, index) => getBoundary(index));
  const rows = await database
    .selectFrom('classSessions')
    .select(({ fn }) => [
      sql<number>`width_bucket(start_at, ${dayStarts}::timestamptz[]) - 1`.as('dayIndex'),
      'planStatus',
      fn.countAll<number>().as('classCount'),
    ])
    .where(matchVisibleClasses(actor))
    .where(matchQueueFilter({ teacherId, from, to: getBoundary(dayCount) }))
    .where('cancelled', 'is', false)
    .groupBy(['dayIndex', 'planStatus'])
    .orderBy('dayIndex')
    .orderBy('planStatus')
    .execute();
  return rows.map(({ dayIndex, ...counts }) => ({
    date: firstDate.add({ days: dayIndex }).toString(),
    ...counts,
  }));
}
