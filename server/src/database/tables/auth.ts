import type { ColumnType, Generated } from 'kysely';

export interface AuthTables {
  users: { id: Generated<string>; email: string; passwordHash: string; createdAt: string };
  authSessions: { id: Generated<string>; userId: string; createdAt: string; lastUsedAt: string };
  passwordResetCodes: { userId: string; codeHash: string; attemptCount: number; expiresAt: string };
  rateCounters: { key: string; attemptCount: number; expiresAt: string };
  idempotencyRecords: {
    userId: string;
    key: string;
    requestHash: string;
    response: ColumnType<unknown, never, string>;
    createdAt: string;
  };
}
