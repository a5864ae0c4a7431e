import { DomainError } from '@lesson-tracker/domain/errors';
import type { Membership } from '@lesson-tracker/domain/rules/permissions';

import type { Context, MemberContext, UserActor } from '../../context';

export interface MemberRow extends Membership {
  userId: string;
}

function findMember({ database }: Context, schoolId: string, userId: string): Promise<MemberRow | undefined> {
  return database
    .selectFrom('members')
    .select(['userId', 'schoolId', 'staffId', 'role'])
    .where('schoolId', '=', schoolId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/**
 * Locks the row of the actor's school, which serializes its membership changes. Returns the actor's member
 * row as it is once the lock is held, or undefined if they have none.
 */
export async function lockOwnSchool(context: Context<UserActor>): Promise<MemberRow | undefined> {
  const { database, actor } = context;
  const school = await database
    .selectFrom('schools')
    .select('id')
    .where('id', '=', database.selectFrom('members').select('schoolId').where('userId', '=', actor.userId))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return school && findMember(context, school.id, actor.userId);
}

/** Locks the school, or throws 403 if the actor stopped being its administrator before the lock was held. */
export async function lockSchoolAsAdmin(context: MemberContext): Promise<void> {
  const member = await lockOwnSchool(context);
  if (member?.role !== 'admin' || member.schoolId !== context.actor.schoolId)
    throw new DomainError('forbidden');
}

/** Locks the school and returns its member `userId`. An unknown id and another school's get the same 403. */
export async function requireLockedMember(context: MemberContext, userId: string): Promise<MemberRow> {
  await lockSchoolAsAdmin(context);
  const member = await findMember(context, context.actor.schoolId, userId);
  if (member === undefined) throw new DomainError('forbidden');
  return member;
}
