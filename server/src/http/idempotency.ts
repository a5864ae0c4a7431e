import { createHash } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import { createTextSchema } from '@lesson-tracker/domain/schemas/common';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { parseInput } from './validation';

const keySchema = createTextSchema('Idempotency-Key', 1, 200).optional();

/**
 * Runs `write` unless the request's Idempotency-Key has a stored response, which it then returns. Must run
 * in the write's transaction: a concurrent repeat waits on the inserted row until that transaction ends.
 */
export async function runIdempotentWrite(
  { database, actor, now }: Context,
  request: FastifyRequest,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const key = parseInput(keySchema, request.headers['idempotency-key']);
  if (key === undefined || actor === null) return write();
  const recordKey = { userId: actor.userId, key };
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.url, request.body]))
    .digest('base64');

  const { numInsertedOrUpdatedRows: insertedRowCount } = await database
    .insertInto('idempotencyRecords')
    .values({ ...recordKey, requestHash, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (insertedRowCount === 0n) {
    const record = await database
      .selectFrom('idempotencyRecords')
      .select(['requestHash', 'response'])
      .where((builder) => builder.and(recordKey))
      .executeTakeFirstOrThrow();
    if (record.requestHash !== requestHash) throw new DomainError('idempotency_key_reused');
    return record.response;
  }

  const response = await write();
  if (response !== undefined) {
    await database
      .updateTable('idempotencyRecords')
      .set({ response: JSON.stringify(response) })
      .where((builder) => builder.and(recordKey))
      .execute();
  }
  return response;
}
