import { type RawBuilder, sql } from 'kysely';

import { matchStaffClasses } from '../../access';
import type { MemberActor } from '../../context';

/** A condition on the `classSessions` of an administrator's school: the SQL form of `canReviewClass`. */
export function matchReviewableClasses({ schoolId, staffId }: MemberActor): RawBuilder<boolean> {
  return sql`(
    ${matchStaffClasses(staffId)} is not true
    or not exists (select from members where school_id = ${schoolId} and role = 'admin' and staff_id <> ${staffId}))`;
}
