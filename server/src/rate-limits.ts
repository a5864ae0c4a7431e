import { createHmac } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import { sql } from 'kysely';

import type { Context } from './context';

const MINUTE_MS = 60_000;

/** A fixed window, which starts with its first counted attempt. */
export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMinutes: number;
}

/** A limit and the e-mail address, user id or IP address that it is counted for. */
export type RateCounter = readonly [limit: RateLimit, subject: string];

/** A keyed digest, so that the table holds no e-mail or IP address. */
function getCounterKey({ services }: Context, [{ name }, subject]: RateCounter): string {
  return `${name}:${createHmac('sha256', services.config.signingSecret).update(`rate-limit:${subject}`).digest('base64url')}`;
}

function createRateLimitError({ now }: Context, expiresAt: string): DomainError {
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  return new DomainError('rate_limited', {
    message: `Too many attempts. Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`,
    details: { retryAfterSeconds: Math.ceil(remainingMs / 1000) },
  });
}

/** Counts an attempt and throws 429 past a limit. Call it outside a transaction, whose rollback would undo the count. */
export async function countAttempt(context: Context, counters: readonly RateCounter[]): Promise<void> {
  const { database, now } = context;
  const isCurrentWindow = sql`rate_counters.expires_at > ${now}`;
  for (const counter of counters) {
    const [{ maxAttemptCount, windowMinutes }] = counter;
    const { attemptCount, expiresAt } = await database
      .insertInto('rateCounters')
      .values({
        key: getCounterKey(context, counter),
        attemptCount: 1,
        expiresAt: new Date(now.getTime() + windowMinutes * MINUTE_MS).toISOString(),
      })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          attemptCount: sql`case when ${isCurrentWindow} then rate_counters.attempt_count + 1 else 1 end`,
          expiresAt: sql`case when ${isCurrentWindow} then rate_counters.expires_at else excluded.expires_at end`,
        }),
      )
      .returning(['attemptCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (attemptCount > maxAttemptCount) throw createRateLimitError(context, expiresAt);
  }
}

async function requireRemainingAttempt(context: Context, counters: readonly RateCounter[]): Promise<void> {
  const exhaustedCounter = await context.database
    .selectFrom('rateCounters')
    .select('expiresAt')
    .where('expiresAt', '>', context.now.toISOString())
    .where((builder) =>
      builder.or(
        counters.map((counter) =>
          builder('key', '=', getCounterKey(context, counter)).and(
            'attemptCount',
            '>=',
            counter[0].maxAttemptCount,
          ),
        ),
      ),
    )
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  if (exhaustedCounter) throw createRateLimitError(context, exhaustedCounter.expiresAt);
}

/**
 * Runs `checkGuess`, which returns undefined for a wrong secret, and counts only wrong guesses. Past a limit
 * it throws 429 for right and wrong guesses alike. Call it outside a transaction.
 */
export async function limitGuesses<Result>(
  context: Context,
  counters: readonly RateCounter[],
  checkGuess: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  await requireRemainingAttempt(context, counters);
  const result = await checkGuess();
  // Concurrent guesses all pass the first check, so the limit is checked again before a result is revealed.
  await (result === undefined ? countAttempt : requireRemainingAttempt)(context, counters);
  return result;
}

export async function resetCounter(context: Context, counter: RateCounter): Promise<void> {
  await context.database
    .deleteFrom('rateCounters')
    .where('key', '=', getCounterKey(context, counter))
    .execute();
}
