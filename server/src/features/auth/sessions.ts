import type { FastifyReply } from 'fastify';

import type { Context, UserActor } from '../../context';
import { writeSessionCookie } from '../../http/session-cookie';
import { signSessionToken } from '../../http/session-token';

export async function createSession({ database, now }: Context, userId: string): Promise<UserActor> {
  const session = await database
    .insertInto('authSessions')
    .values({ userId, createdAt: now.toISOString(), lastUsedAt: now.toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const membership = await database
    .selectFrom('members')
    .select(['schoolId', 'staffId', 'role'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { userId, sessionId: session.id, membership: membership ?? null };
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
