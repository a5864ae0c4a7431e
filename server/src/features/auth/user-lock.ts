import { DomainError } from '@lesson-tracker/domain/errors';

import type { Context, UserActor } from '../../context';

/** Locks the actor's user row, or throws 401 if it was deleted. Take this lock before the school's. */
export async function lockUser({ database, actor }: Context<UserActor>): Promise<void> {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', actor.userId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new DomainError('unauthenticated'));
}
