import { DomainError } from '@lesson-tracker/domain/errors';
import { parse, serialize } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

const COOKIE_NAME = 'session';
// The longest lifetime that browsers allow. The session row decides when access ends.
const COOKIE_MAX_AGE_SECONDS = 400 * 24 * 3600;

/** Returns the cookie's token. A write or WebSocket must come from `publicUrl`, which prevents CSRF. */
export function readSessionCookie(
  { headers, method }: FastifyRequest,
  publicUrl: string,
): string | undefined {
  const token = parse(headers.cookie ?? '')[COOKIE_NAME];
  const needsOrigin = method !== 'GET' || headers.upgrade !== undefined || headers.origin !== undefined;
  if (token !== undefined && needsOrigin && headers.origin !== publicUrl) throw new DomainError('forbidden');
  return token;
}

/** Sets the cookie, or deletes it if `token` is null. Only the web app at `publicUrl` receives it. */
export function writeSessionCookie(reply: FastifyReply, publicUrl: string, token: string | null): void {
  if (reply.request.headers.origin !== publicUrl) return;
  const cookie = serialize(COOKIE_NAME, token ?? '', {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
    maxAge: token === null ? 0 : COOKIE_MAX_AGE_SECONDS,
  });
  reply.header('set-cookie', cookie);
}
