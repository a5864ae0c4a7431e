import { DomainError } from '@lesson-tracker/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function convertError(error: FastifyError | DomainError): DomainError {
  if (error instanceof DomainError) return error;
  if (error.statusCode === 413) return new DomainError('payload_too_large');
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return new DomainError('invalid_input', { status: error.statusCode, message: error.message });
  }
  return new DomainError('internal_error');
}

export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = convertError(error);
  if (status >= 500) request.log.error(error, 'Request failed');
  if (details.retryAfterSeconds !== undefined) reply.header('retry-after', details.retryAfterSeconds);
  reply
    .status(status)
    .type('application/json')
    .send({ ...details, code, message });
}

export function throwNotFound(): never {
  throw new DomainError('not_found');
}
