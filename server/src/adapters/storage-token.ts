import { createHmac, timingSafeEqual } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import { SIGNED_URL_LIFETIME_MS } from '@lesson-tracker/domain/rules/files';

import type { ReadGrant, WriteGrant } from '../dependencies';

interface GrantsByMethod {
  GET: ReadGrant;
  PUT: WriteGrant;
}

function appendSignature(secret: string, method: string, payload: string): string {
  return `${payload}.${createHmac('sha256', secret).update(`storage ${method} ${payload}`).digest('hex')}`;
}

export function createStorageToken<Method extends keyof GrantsByMethod>(
  secret: string,
  method: Method,
  grant: GrantsByMethod[Method],
  signedAt: Date,
): string {
  const json = JSON.stringify([grant, signedAt.getTime() + SIGNED_URL_LIFETIME_MS]);
  return appendSignature(secret, method, Buffer.from(json).toString('base64url'));
}

/** Returns the grant of `token`, or throws 403 if it is altered, expired or signed for another method. */
export function verifyStorageToken<Method extends keyof GrantsByMethod>(
  secret: string,
  method: Method,
  token: string,
  now: Date,
): GrantsByMethod[Method] {
  const [payload = ''] = token.split('.');
  const actual = Buffer.from(token);
  const expected = Buffer.from(appendSignature(secret, method, payload));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new DomainError('invalid_signed_url');
  }
  const json = Buffer.from(payload, 'base64url').toString();
  const [grant, expiresAtMs] = JSON.parse(json) as [GrantsByMethod[Method], number];
  if (now.getTime() >= expiresAtMs) throw new DomainError('invalid_signed_url');
  return grant;
}
