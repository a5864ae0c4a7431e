import { createHmac, randomInt } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import {
  type PasswordReset,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
} from '@lesson-tracker/domain/schemas/auth';

import { type Context, runTransaction, type UserActor } from '../../context';
import { enqueueJob, type Job } from '../../job';
import { countAttempt, limitGuesses, type RateLimit, resetCounter } from '../../rate-limits';
import { replacePassword, WRONG_PASSWORDS_PER_EMAIL } from './credentials';
import { hashPassword } from './passwords';
import { createSession } from './sessions';

const MAX_ATTEMPTS_PER_CODE = 5;
// With the queue's exponential backoff, these span about 10 minutes.
const MAX_DELIVERY_ATTEMPTS = 7;

const REQUESTS_PER_EMAIL: RateLimit = { name: 'reset_request_email', maxAttemptCount: 5, windowMinutes: 60 };
const REQUESTS_PER_IP: RateLimit = { name: 'reset_request_ip', maxAttemptCount: 500, windowMinutes: 60 };
const WRONG_CODES_PER_IP: RateLimit = { name: 'reset_ip', maxAttemptCount: 1000, windowMinutes: 15 };

/** Keyed, since a reader of the database could reverse a plain hash of so short a code. */
function hashResetCode({ services }: Context, email: string, code: string): string {
  return createHmac('sha256', services.config.signingSecret)
    .update(`reset-code:${email}:${code}`)
    .digest('base64url');
}

/** Generates the code itself, so that no job payload holds one. */
export const sendResetCodeJob: Job<{ userId: string | null }> = {
  name: 'send_reset_code',
  async runJob(context, { userId }) {
    const { database, now, services } = context;
    const user = await database
      .selectFrom('users')
      .select(['id', 'email'])
      .where('id', '=', userId)
      .executeTakeFirst();
    if (user === undefined) return;
    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
    const codeFields = {
      codeHash: hashResetCode(context, user.email, code),
      attemptCount: 0,
      expiresAt: new Date(now.getTime() + RESET_CODE_LIFETIME_MINUTES * 60_000).toISOString(),
    };
    await database
      .insertInto('passwordResetCodes')
      .values({ userId: user.id, ...codeFields })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(codeFields))
      .execute();
    await services.mailer.sendMail({
      to: user.email,
      subject: 'Your Lesson Tracker reset code',
      text: [
        `Your code is ${code}`,
        `Enter it in Lesson Tracker to choose a new password. It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes, and replaces any earlier code.`,
        'If you did not ask for it, ignore this message. Your password has not changed.',
      ].join('\n\n'),
    });
  },
};

/** Does the same work for an unknown `email`, so that neither timing nor an SMTP failure reveals an account. */
export async function requestPasswordReset(
  context: Context,
  email: string,
  ipAddress: string,
): Promise<void> {
  await countAttempt(context, [
    [REQUESTS_PER_IP, ipAddress],
    [REQUESTS_PER_EMAIL, email],
  ]);
  const user = await context.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  const userId = user?.id ?? null;
  await enqueueJob(
    context,
    sendResetCodeJob,
    { userId },
    { key: `${sendResetCodeJob.name}:${userId}`, maxAttempts: MAX_DELIVERY_ATTEMPTS },
  );
}

/** Uses one of the stored code's attempts, and returns its user's id if `codeHash` matches. */
async function checkResetCode(
  { database, now }: Context,
  email: string,
  codeHash: string,
): Promise<string | undefined> {
  const storedCode = await database
    .updateTable('passwordResetCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('userId', '=', database.selectFrom('users').select('id').where('email', '=', email))
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', now.toISOString())
    .returning(['userId', 'codeHash'])
    .executeTakeFirst();
  return storedCode?.codeHash === codeHash ? storedCode.userId : undefined;
}

export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordReset,
  ipAddress: string,
): Promise<UserActor> {
  const codeHash = hashResetCode(context, email, code);
  const userId = await limitGuesses(context, [[WRONG_CODES_PER_IP, ipAddress]], () =>
    checkResetCode(context, email, codeHash),
  );
  if (userId === undefined) throw new DomainError('invalid_reset_code');
  const user = { id: userId, passwordHash: await hashPassword(password) };
  return runTransaction(context, async (context) => {
    // Of two concurrent resets with one code, the second finds it deleted once it holds the locks.
    await context.database
      .selectFrom('users')
      .innerJoin('passwordResetCodes', 'passwordResetCodes.userId', 'users.id')
      .select('id')
      .where((builder) => builder.and({ userId, codeHash }))
      .forUpdate()
      .executeTakeFirstOrThrow(() => new DomainError('invalid_reset_code'));
    await replacePassword(context, user, null);
    await resetCounter(context, [WRONG_PASSWORDS_PER_EMAIL, email]);
    return createSession(context, user);
  });
}
