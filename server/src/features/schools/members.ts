import { DomainError } from '@lesson-tracker/domain/errors';
import type { Membership } from '@lesson-tracker/domain/rules/permissions';
import type { Role } from '@lesson-tracker/domain/schemas/schools';

import type { Context, UserActor } from '../../context';
import { publishAccessChange, publishEvent } from '../../events';

/** Adds the actor to a school with a new staff profile. Must run in a transaction. */
export async function addMember(
  context: Context<UserActor>,
  schoolId: string,
  role: Role,
  displayName: string,
): Promise<Membership> {
  const { database, actor, now } = context;
  const profile = await database
    .insertInto('staffProfiles')
    .values({ schoolId, displayName })
    .returning('id')
    .executeTakeFirstOrThrow();
  const membership = await database
    .insertInto('members')
    .values({ userId: actor.userId, schoolId, staffId: profile.id, role, joinedAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .returning(['schoolId', 'staffId', 'role'])
    .executeTakeFirstOrThrow(() => new DomainError('already_member'));
  publishAccessChange(context, [actor.userId]);
  publishEvent(context, { schoolId, roles: ['admin'], staffIds: [] }, { type: 'members_changed' });
  return membership;
}
