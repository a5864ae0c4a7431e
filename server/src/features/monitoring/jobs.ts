import type { Job } from '../../job';

const TELEMETRY_RETENTION_MS = 90 * 24 * 3_600_000;

const deleteExpiredTelemetryJob: Job = {
  name: 'delete_expired_telemetry',
  schedule: '40 2 * * *',
  async runJob({ database, now }) {
    const cutoff = new Date(now.getTime() - TELEMETRY_RETENTION_MS).toISOString();
    await database.deleteFrom('telemetryEvents').where('createdAt', '<', cutoff).execute();
  },
};

export const monitoringJobs: Job[] = [deleteExpiredTelemetryJob];
