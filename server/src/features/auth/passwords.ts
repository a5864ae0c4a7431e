import { createHmac } from 'node:crypto';

import bcrypt from 'bcrypt';

const BCRYPT_COST = 10;
// Compared when the account is unknown, so that the response takes as long as for a known one.
const UNMATCHABLE_HASH = `${bcrypt.genSaltSync(BCRYPT_COST)}${'.'.repeat(31)}`;

/** bcrypt reads 72 bytes; this digest makes every byte of `password` count. */
function prehashPassword(password: string): string {
  return createHmac('sha384', 'lesson-tracker-password').update(password).digest('base64');
}

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(prehashPassword(password), BCRYPT_COST);
}

export function verifyPassword(password: string, passwordHash: string = UNMATCHABLE_HASH): Promise<boolean> {
  return bcrypt.compare(prehashPassword(password), passwordHash);
}
