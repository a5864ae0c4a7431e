import { DomainError } from '@lesson-tracker/domain/errors';
import type { authRoutes } from '@lesson-tracker/domain/routes/auth';
import { sql } from 'kysely';

import { runTransaction } from '../../context';
import { publishAccessChange } from '../../events';
import type { Handlers } from '../../http/handler';
import { writeSessionCookie } from '../../http/session-cookie';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, issueToken } from './sessions';

export const authHandlers: Handlers<typeof authRoutes> = {
  async signUp(context, { body, reply }) {
    const passwordHash = await hashPassword(body.password);
    const actor = await runTransaction(context, async (context) => {
      const user = await context.database
        .insertInto('users')
        .values({ email: body.email, passwordHash, createdAt: context.now.toISOString() })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new DomainError('email_taken'));
      return createSession(context, user.id);
    });
    return { token: await issueToken(context, reply, actor) };
  },

  async signIn(context, { body, reply }) {
    const user = await context.database
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', body.email)
      .executeTakeFirst();
    const isCorrect = await verifyPassword(body.password, user?.passwordHash);
    if (user === undefined || !isCorrect) throw new DomainError('invalid_credentials');
    return { token: await issueToken(context, reply, await createSession(context, user.id)) };
  },

  async signOut(context, { reply }) {
    await context.database.deleteFrom('authSessions').where('id', '=', context.actor.sessionId).execute();
    publishAccessChange(context, [context.actor.userId]);
    writeSessionCookie(reply, context.services.config.publicUrl, null);
  },

  async getAccount({ database, actor: { userId } }) {
    const { email } = await database
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(() => new DomainError('unauthenticated'));
    const member = await database
      .selectFrom('members')
      .innerJoin('staffProfiles', 'staffProfiles.id', 'members.staffId')
      .innerJoin('schools', 'schools.id', 'members.schoolId')
      .select(['staffId', 'members.schoolId', 'role', 'displayName', 'notify', 'schools.name as schoolName'])
      .select(
        sql<boolean>`exists (select from class_sessions where teacher_id = staff_id)
          or exists (select from class_sessions where substitute_teacher_id = staff_id)`.as('hasClasses'),
      )
      .where('userId', '=', userId)
      .executeTakeFirst();
    return { userId, email, member: member ?? null };
  },
};
