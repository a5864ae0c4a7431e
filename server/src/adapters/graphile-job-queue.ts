import { setTimeout as sleep } from 'node:timers/promises';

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
import { renewJobHeartbeats, requeueInterruptedJobs } from './job-recovery';

const CONCURRENT_JOB_COUNT = 3;
const DEFAULT_MAX_ATTEMPTS = 5;
const HEARTBEAT_INTERVAL_MS = 15_000;
const RESTART_DELAY_MS = 1000;

export async function createGraphileJobQueue(
  pgPool: pg.Pool,
  serverLogger: Logger,
): Promise<JobQueue & { close(): Promise<void> }> {
  const logger = new WorkerLogger(() => (level: string, message) => {
    serverLogger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
  });
  const logFailure = (error: unknown): void => serverLogger.warn(`Job queue failed: ${String(error)}`);
  const runningJobs = new Set<{ id: string }>();
  let runner: Runner | undefined;
  let supervision: Promise<void> | undefined;
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function createTask(worker: JobWorker): Task {
    return async (payload, { job }) => {
      runningJobs.add(job);
      try {
        await worker.runJob(payload, { isLast: job.attempts >= job.max_attempts });
      } finally {
        runningJobs.delete(job);
      }
    };
  }

  async function maintainJobLocks(): Promise<void> {
    await renewJobHeartbeats(pgPool, [...new Set(Array.from(runningJobs, ({ id }) => id))]);
    const jobCount = await requeueInterruptedJobs(pgPool);
    if (jobCount > 0) serverLogger.warn({ jobCount }, 'Requeued interrupted jobs');
  }

  /** `stop` rejects if the runner is already stopping; `runner.promise` reports the end in both cases. */
  function stopRunner(): void {
    runner?.stop().catch(() => undefined);
  }

  async function startRunner(workers: JobWorker[]): Promise<void> {
    runner = await run({
      pgPool,
      logger,
      concurrency: CONCURRENT_JOB_COUNT,
      noHandleSignals: true,
      // Without batching, a failure to record a job's result is an unhandled rejection that ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: Object.fromEntries(workers.map((worker) => [worker.name, createTask(worker)])),
      parsedCronItems: parseCronItems(
        workers.flatMap(({ name, schedule }) =>
          schedule ? { task: name, match: schedule, options: { maxAttempts: 1 } } : [],
        ),
      ),
    });
    let previousError: unknown;
    // A runner whose first query failed rethrows that same error on every poll.
    runner.events.on('worker:getJob:error', ({ error }) => {
      if (error === previousError) stopRunner();
      previousError = error;
    });
    if (isClosed) stopRunner();
  }

  /** The runner stops itself when it cannot record a job's result. */
  async function superviseRunner(workers: JobWorker[]): Promise<void> {
    await runner?.promise;
    while (!isClosed) {
      await sleep(RESTART_DELAY_MS);
      await startRunner(workers).catch(logFailure);
      await runner?.promise;
    }
  }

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
      await maintainJobLocks();
      await startRunner(workers);
      supervision = superviseRunner(workers);
      heartbeatTimer = setInterval(() => void maintainJobLocks().catch(logFailure), HEARTBEAT_INTERVAL_MS);
    },
    async close() {
      isClosed = true;
      stopRunner();
      await supervision;
      clearInterval(heartbeatTimer);
    },
  };
}
