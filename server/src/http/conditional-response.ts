import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

/**
 * Serializes `body` with an ETag, or responds with 304 if the request has that tag. The app sends
 * If-None-Match from its own per-account cache; HTTP caches store nothing.
 */
export function createConditionalResponse(reply: FastifyReply, body: unknown): string {
  const json = JSON.stringify(body);
  const entityTag = `W/"${hash('sha1', json, 'base64url')}"`;
  reply.header('etag', entityTag);
  if (reply.request.headers['if-none-match'] === entityTag) {
    reply.status(304);
    return '';
  }
  reply.type('application/json');
  return json;
}
