import { Readable } from 'node:stream';

import { DomainError } from '@lesson-tracker/domain/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { createDownloadHeaders } from '../../adapters/download-headers';
import { verifyStorageToken } from '../../adapters/storage-token';
import type { Context } from '../../context';
import { parseOwnerId } from './storage-paths';

/** Yields the body, and throws unless it has `expectedBytes`. The socket stays open for the error response. */
async function* readExactBody(
  { raw, headers }: FastifyRequest,
  expectedBytes: number,
): AsyncIterable<Buffer> {
  const declaredBytes = Number(headers['content-length'] ?? 0);
  let receivedBytes = 0;
  try {
    for await (const chunk of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      receivedBytes += chunk.length;
      if (Math.max(declaredBytes, receivedBytes) > expectedBytes) {
        throw new DomainError('payload_too_large', {
          message: 'This file is larger than its reserved size.',
        });
      }
      yield chunk;
    }
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('upload_incomplete', { cause: error });
  }
  if (receivedBytes < expectedBytes) throw new DomainError('upload_incomplete');
}

export async function receiveSignedFile(
  { database, services, now }: Context,
  token: string,
  request: FastifyRequest,
): Promise<void> {
  const { path, sizeBytes } = verifyStorageToken(services.config.signingSecret, 'PUT', token, now);
  const requireOpenReservation = (): Promise<unknown> =>
    database
      .selectFrom('uploadReservations')
      .select('id')
      .where('id', '=', parseOwnerId(path))
      .where('validatedFile', 'is', null)
      .executeTakeFirstOrThrow(() => new DomainError('invalid_signed_url'));
  await requireOpenReservation();
  try {
    await services.fileStorage.writeFile(path, Readable.from(readExactBody(request, sizeBytes)));
  } catch (error) {
    // Many clients read the response only after they have sent the whole body.
    request.raw.resume();
    // A commit during the transfer deletes its directory, which is not a storage failure.
    await requireOpenReservation();
    throw error;
  }
}

export async function sendSignedFile(
  { services, now }: Context,
  token: string,
  reply: FastifyReply,
): Promise<Readable> {
  const grant = verifyStorageToken(services.config.signingSecret, 'GET', token, now);
  const file = await services.fileStorage.readFile(grant.path);
  if (file === null) throw new DomainError('not_found', { message: 'This file is no longer available.' });
  reply.headers({
    ...createDownloadHeaders(grant),
    'content-length': file.sizeBytes,
    'x-content-type-options': 'nosniff',
  });
  return file.content;
}
