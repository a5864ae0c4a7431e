import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  runMigrations,
  type Task,
} from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { JobQueue, JobWorker } from '../dependencies';

const CONCURRENT_JOB_COUNT = 3;
const DEFAULT_MAX_ATTEMPTS = 5;

function createTask(worker: JobWorker): Task {
  return (payload, { job }) => worker.runJob(payload, { isLast: job.attempts >= job.max_attempts });
}

export async function createGraphileJobQueue(
  pgPool: pg.Pool,
  serverLogger: Logger,
): Promise<JobQueue & { close(): Promise<void> }> {
  const logger = new WorkerLogger(() => (level: string, message) => {
    serverLogger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
  });
  let runner: Runner | undefined;
  await runMigrations({ pgPool, logger });
  return {
    async enqueueJob(
      database,
      { name, payload, delayMs = 0, key, priority = 0, maxAttempts = DEFAULT_MAX_ATTEMPTS },
    ) {
      await sql`
        select from graphile_worker.add_job(
          ${name}, ${JSON.stringify(payload)}::json,
          run_at => now() + ${delayMs} * interval '1 millisecond',
          max_attempts => ${maxAttempts}, job_key => ${key ?? null}, priority => ${priority}
        )`.execute(database);
    },
    async startWorkers(workers) {
      runner = await run({
        pgPool,
        logger,
        concurrency: CONCURRENT_JOB_COUNT,
        noHandleSignals: true,
        taskList: Object.fromEntries(workers.map((worker) => [worker.name, createTask(worker)])),
        parsedCronItems: parseCronItems(
          workers.flatMap(({ name, schedule }) =>
            schedule ? { task: name, match: schedule, options: { maxAttempts: 1 } } : [],
          ),
        ),
      });
    },
    close: async () => runner?.stop(),
  };
}
