import { sql } from 'kysely';

import type { MemberContext } from '../../context';

export async function countWaitingPlans({ database, actor }: MemberContext): Promise<number> {
  const { rowCount } = await database
    .selectFrom('classSessions')
    .select(sql<number>`count(*)`.as('rowCount'))
    .where('schoolId', '=', actor.schoolId)
    .where(sql<boolean>`plan_status = 'Submitted' and not cancelled`)
    .executeTakeFirstOrThrow();
  return rowCount;
}
