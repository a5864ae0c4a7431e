import { DomainError } from '@lesson-tracker/domain/errors';

import type { Context, UserActor } from '../../context';

/**
 * Locks the actor's user row, or throws 401 if a reset or a deletion ended the session before the lock was
 * held. Take this lock before the school's.
 */
export async function lockUser({ database, actor }: Context<UserActor>): Promise<void> {
  await database.selectFrom('users').select('id').where('id', '=', actor.userId).forUpdate().execute();
  await database
    .selectFrom('authSessions')
    .select('id')
    .where('id', '=', actor.sessionId)
    .executeTakeFirstOrThrow(() => new DomainError('unauthenticated'));
}
