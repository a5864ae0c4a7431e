import { sql } from 'kysely';

import type { MemberContext } from '../../context';

export async function countActiveRequests({ database, actor }: MemberContext): Promise<number> {
  const { rowCount } = await database
    .selectFrom('resourceRequests')
    .select(sql<number>`count(*)`.as('rowCount'))
    .where('schoolId', '=', actor.schoolId)
    .where(sql<boolean>`state in ('Open', 'Acknowledged')`)
    .executeTakeFirstOrThrow();
  return rowCount;
}
