import { DomainError } from '@lesson-tracker/domain/errors';
import type { Account, Credentials } from '@lesson-tracker/domain/schemas/auth';
import { sql } from 'kysely';

import { type Context, runTransaction, type UserActor } from '../../context';
import { publishAccessChange } from '../../events';
import { countAttempt, type RateLimit } from '../../rate-limits';
import { deleteMember } from '../schools/members';
import { lockOwnSchool } from '../schools/school-lock';
import { requirePassword } from './credentials';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { lockUser } from './user-lock';

const SIGN_UPS_PER_IP: RateLimit = { name: 'sign_up_ip', maxAttemptCount: 5000, windowMinutes: 60 };

export async function createAccount(
  context: Context,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<UserActor> {
  await countAttempt(context, [[SIGN_UPS_PER_IP, ipAddress]]);
  const passwordHash = await hashPassword(password);
  const user = await context.database
    .insertInto('users')
    .values({ email, passwordHash, createdAt: context.now.toISOString() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'passwordHash'])
    .executeTakeFirstOrThrow(() => new DomainError('email_taken'));
  return createSession(context, user);
}

export async function getAccount({ database, actor: { userId } }: Context<UserActor>): Promise<Account> {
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
}

export async function deleteAccount(context: Context<UserActor>, password: string): Promise<void> {
  const { userId } = context.actor;
  await requirePassword(context, [password]);
  await runTransaction(context, async (context) => {
    await lockUser(context);
    const member = await lockOwnSchool(context);
    if (member) await deleteMember(context, member);
    await context.database.deleteFrom('idempotencyRecords').where('userId', '=', userId).execute();
    await context.database.deleteFrom('users').where('id', '=', userId).execute();
    publishAccessChange(context, [userId]);
  });
}
