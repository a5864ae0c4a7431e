import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';

import { PROJECT_DIRECTORY } from '../../src/paths';
import { createDeployment, runProgram } from '../support/deployment';
import { DAY_MS } from '../support/test-time';
import { createTimetableCsv, previewTimetable } from '../support/timetable-fixture';

export const UNAVAILABLE_ERROR = { status: 503, code: 'service_unavailable' };

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 90_000, interval: 100 });
}

export async function createTestDeployment() {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.close());
  return deployment;
}

/** Blocks writes to `tableName`, which stops a request or a job at a known statement. */
export async function lockTable(deployment, tableName) {
  const client = new pg.Client(deployment.settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in share mode`);
  const waiterQuery = `select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  return {
    waitForWriter: () =>
      waitUntil(async () => expect((await client.query(waiterQuery)).rowCount).toBeGreaterThan(0)),
    release: () => client.query('rollback'),
  };
}

/** Starts the import of two classes, and returns the lock that blocks its job just before the commit. */
export async function startBlockedImport(deployment, { admin, teacher }) {
  const [startDate, endDate] = [7, 20].map((dayCount) =>
    new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10),
  );
  const csv = createTimetableCsv(`${teacher.displayName},Monday,09:00,10:00,Biology,9C`);
  const { params, revision } = await previewTimetable(admin, csv, { term: { startDate, endDate } });
  const lock = await lockTable(deployment, 'notifications');
  await admin.api.confirmTimetableImport({ params, body: { revision } });
  await lock.waitForWriter();
  return lock;
}

/** Waits for the import of `startBlockedImport`, and checks that its effect happened once. */
export async function expectSingleImport({ runSql }) {
  await waitUntil(async () =>
    expect(await runSql('select state from timetable_imports')).toEqual([{ state: 'done' }]),
  );
  expect(await runSql(`select from class_sessions where subject = 'Biology'`)).toHaveLength(2);
  expect(await runSql(`select from notifications where type = 'timetable_changed'`)).toHaveLength(1);
}

/** Backdates the job locks, in place of waiting for the heartbeat timeout. */
export function expireJobHeartbeats({ runSql }) {
  return runSql(`
    update graphile_worker._private_jobs set locked_at = locked_at - interval '61 seconds' where locked_at is not null;
    update job_heartbeats set renewed_at = renewed_at - interval '61 seconds'`);
}

/** Runs the first shell block under `heading` in docs/operations.md. */
export function runDocumentedCommands(heading, { settings }, backupDirectory) {
  const manual = readFileSync(join(PROJECT_DIRECTORY, 'docs/operations.md'), 'utf8');
  const [, script] = manual.split(`# ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  return runProgram('sh', ['-euc', script], {
    env: { ...process.env, ...settings, BACKUP_DIRECTORY: backupDirectory, LC_ALL: 'C' },
  });
}
