import { createHash } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import { createTextSchema } from '@lesson-tracker/domain/schemas/common';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { compileQueryOnce } from '../database/compiled-query';
import { parseInput } from './validation';

const keySchema = createTextSchema('Idempotency-Key', 1, 200).optional();

interface RecordKey {
  userId: string;
  key: string;
}

const insertRecord = compileQueryOnce(
  (database, record: RecordKey & { requestHash: string; createdAt: string }) =>
    database
      .insertInto('idempotencyRecords')
      .values(record)
      .onConflict((conflict) => conflict.doNothing())
      .returning('key'),
);

const storeResponse = compileQueryOnce(
  (database, { response, ...recordKey }: RecordKey & { response: string }) =>
    database
      .updateTable('idempotencyRecords')
      .set({ response })
      .where((builder) => builder.and(recordKey)),
);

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

  const insertedRows = await insertRecord(database, {
    ...recordKey,
    requestHash,
    createdAt: now.toISOString(),
  });
  if (insertedRows.length === 0) {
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
    await storeResponse(database, { ...recordKey, response: JSON.stringify(response) }, () => undefined);
  }
  return response;
}
