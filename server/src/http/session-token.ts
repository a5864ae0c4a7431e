import { jwtVerify, SignJWT } from 'jose';

import type { UserActor } from '../context';

/** Signs a token. Its school and role only guide navigation; authorization reads the database. */
export function signSessionToken(
  signingSecret: string,
  { userId, sessionId, membership }: UserActor,
): Promise<string> {
  return new SignJWT({
    userId,
    sessionId,
    schoolId: membership?.schoolId ?? null,
    role: membership?.role ?? null,
  })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .sign(Buffer.from(signingSecret));
}

/** Returns the session id of `token`, or undefined if its signature is invalid. */
export async function verifySessionToken(signingSecret: string, token: string): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify<{ sessionId?: string }>(token, Buffer.from(signingSecret), {
      algorithms: ['HS256'],
    });
    return payload.sessionId;
  } catch {
    return undefined;
  }
}
