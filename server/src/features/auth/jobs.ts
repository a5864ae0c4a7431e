import { SESSION_IDLE_TIMEOUT_MS } from '../../http/authentication';
import type { Job } from '../../job';
import { sendResetCodeJob } from './password-reset';

const IDEMPOTENCY_RECORD_LIFETIME_MS = 7 * 24 * 3_600_000;

const deleteExpiredAuthRecordsJob: Job = {
  name: 'delete_expired_auth_records',
  schedule: '17 * * * *',
  async runJob({ database, now }) {
    const getEarlierTime = (durationMs: number): string => new Date(now.getTime() - durationMs).toISOString();
    await database
      .deleteFrom('authSessions')
      .where('lastUsedAt', '<=', getEarlierTime(SESSION_IDLE_TIMEOUT_MS))
      .execute();
    await database.deleteFrom('passwordResetCodes').where('expiresAt', '<=', now.toISOString()).execute();
    await database.deleteFrom('rateCounters').where('expiresAt', '<=', now.toISOString()).execute();
    await database
      .deleteFrom('idempotencyRecords')
      .where('createdAt', '<=', getEarlierTime(IDEMPOTENCY_RECORD_LIFETIME_MS))
      .execute();
  },
};

export const authJobs: Job[] = [sendResetCodeJob, deleteExpiredAuthRecordsJob];
