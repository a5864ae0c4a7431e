import { DomainError } from '@lesson-tracker/domain/errors';
import type { Credentials, PasswordChange } from '@lesson-tracker/domain/schemas/auth';

import { type Context, runTransaction, type UserActor } from '../../context';
import { publishAccessChange } from '../../events';
import { limitGuesses, type RateLimit } from '../../rate-limits';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, type VerifiedUser } from './sessions';
import { lockUser } from './user-lock';

export const WRONG_PASSWORDS_PER_EMAIL: RateLimit = {
  name: 'sign_in_email',
  maxAttemptCount: 10,
  windowMinutes: 15,
};
const WRONG_PASSWORDS_PER_IP: RateLimit = { name: 'sign_in_ip', maxAttemptCount: 1000, windowMinutes: 15 };
// Separate from the sign-in limit, which anyone who knows the e-mail address can exhaust.
const WRONG_PASSWORDS_PER_USER: RateLimit = { name: 'password_user', maxAttemptCount: 10, windowMinutes: 15 };

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<UserActor> {
  const verifiedUser = await limitGuesses(
    context,
    [
      [WRONG_PASSWORDS_PER_EMAIL, email],
      [WRONG_PASSWORDS_PER_IP, ipAddress],
    ],
    async () => {
      const user = await context.database
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
      return (await verifyPassword(password, user?.passwordHash)) ? user : undefined;
    },
  );
  if (verifiedUser === undefined) throw new DomainError('invalid_credentials');
  return createSession(context, verifiedUser);
}

/** Throws 400 unless one of `candidates` is the actor's password. */
export async function requirePassword(context: Context<UserActor>, candidates: string[]): Promise<void> {
  const { userId } = context.actor;
  const { passwordHash } = await context.database
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new DomainError('unauthenticated'));
  const isCorrect = await limitGuesses(context, [[WRONG_PASSWORDS_PER_USER, userId]], async () =>
    (await Promise.all(candidates.map((password) => verifyPassword(password, passwordHash)))).find(Boolean),
  );
  if (!isCorrect) throw new DomainError('wrong_password');
}

/** Stores the hash, and ends the reset code and every session but `keptSessionId`. Must run in a transaction. */
export async function replacePassword(
  context: Context,
  { id, passwordHash }: VerifiedUser,
  keptSessionId: string | null,
): Promise<void> {
  const { database } = context;
  await database.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
  await database.deleteFrom('passwordResetCodes').where('userId', '=', id).execute();
  await database
    .deleteFrom('authSessions')
    .where('userId', '=', id)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
  publishAccessChange(context, [id]);
}

export async function changePassword(
  context: Context<UserActor>,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  // A repeat after a lost response finds `newPassword` already set. An idempotency record cannot serve
  // here: it would store a fast hash of both passwords.
  await requirePassword(context, [currentPassword, newPassword]);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context, async (context) => {
    await lockUser(context);
    await replacePassword(context, { id: context.actor.userId, passwordHash }, context.actor.sessionId);
  });
}
