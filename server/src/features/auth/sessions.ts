import { DomainError } from '@lesson-tracker/domain/errors';
import type { FastifyReply } from 'fastify';

import type { Context, UserActor } from '../../context';
import { publishAccessChange } from '../../events';
import { writeSessionCookie } from '../../http/session-cookie';
import { signSessionToken } from '../../http/session-token';

/** A user and the password hash that the request was verified against. */
export interface VerifiedUser {
  id: string;
  passwordHash: string;
}

/** Throws 401 if the password changed after it was verified, so that no session outlives a concurrent reset. */
export async function createSession(
  { database, now }: Context,
  { id, passwordHash }: VerifiedUser,
): Promise<UserActor> {
  const session = await database
    .insertInto('authSessions')
    .columns(['userId', 'createdAt', 'lastUsedAt'])
    .expression((builder) =>
      builder
        .selectFrom('users')
        .select(['users.id', builder.val(now).as('createdAt'), builder.val(now).as('lastUsedAt')])
        .where('users.id', '=', id)
        .where('passwordHash', '=', passwordHash)
        .forShare(),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new DomainError('invalid_credentials'));
  const membership = await database
    .selectFrom('members')
    .select(['schoolId', 'staffId', 'role'])
    .where('userId', '=', id)
    .executeTakeFirst();
  return { userId: id, sessionId: session.id, membership: membership ?? null };
}

export async function endSession(context: Context<UserActor>): Promise<void> {
  await context.database.deleteFrom('authSessions').where('id', '=', context.actor.sessionId).execute();
  publishAccessChange(context, [context.actor.userId]);
}

/** Returns a token for `actor`, and sets it as the cookie of a browser. */
export async function issueToken(
  { services }: Context,
  reply: FastifyReply,
  actor: UserActor,
): Promise<string> {
  const token = await signSessionToken(services.config.signingSecret, actor);
  writeSessionCookie(reply, services.config.publicUrl, token);
  return token;
}
