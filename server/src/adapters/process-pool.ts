import { Worker } from 'node:worker_threads';

import { DomainError } from '@lesson-tracker/domain/errors';
import workerpool, { type Pool } from 'workerpool';

const DEFAULT_IDLE_TIMEOUT_MS = 30_000;
const MAX_QUEUED_TASK_COUNT = 200;

// V8's heap limit does not count buffers, WebAssembly or native libraries, and a busy task blocks the main
// thread's timers. This thread ends the process when it exceeds its limit or outlives the server.
const WATCHDOG_SOURCE = `
  const { maxMemoryBytes, parentPid } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxMemoryBytes || process.ppid !== parentPid) process.kill(process.pid, 'SIGKILL');
  }, 50);`;

/** The functions of a worker. Their one argument and their result are copied by structured clone. */
type TaskTable<Tasks> = Record<keyof Tasks, (input: never) => unknown>;

export interface ProcessPoolOptions {
  /** A module that calls `serveTasks`; see `getWorkerPath`. */
  workerPath: string;
  maxProcessCount: number;
  /** Counted from the start of a task, without its time in the queue. */
  timeoutMs: number;
  /** The limit on each process's resident memory. */
  maxMemoryBytes: number;
  idleTimeoutMs?: number;
}

export interface ProcessPool<Tasks extends TaskTable<Tasks>> {
  /** Rethrows the task's `DomainError`. Any other error, a crash, a timeout or a full queue is a 503. */
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

function restoreError(error: Error): DomainError {
  if (error.name === 'DomainError') return new DomainError((error as DomainError).code, error);
  return new DomainError('service_unavailable', {
    message: 'The server could not process this file. Try again shortly.',
    cause: error,
  });
}

/** Runs tasks in child processes, which start on demand and end when the pool is idle. */
export function createProcessPool<Tasks extends TaskTable<Tasks>>(
  options: ProcessPoolOptions,
): ProcessPool<Tasks> {
  let pool: Pool | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let taskCount = 0;

  async function close(): Promise<void> {
    clearTimeout(idleTimer);
    const closingPool = pool;
    pool = undefined;
    await closingPool?.terminate(true);
  }

  return {
    async runTask(name, input) {
      clearTimeout(idleTimer);
      pool ??= workerpool.pool(options.workerPath, {
        workerType: 'process',
        maxWorkers: options.maxProcessCount,
        maxQueueSize: MAX_QUEUED_TASK_COUNT,
        forkArgs: [String(options.maxMemoryBytes)],
        // The processes parse untrusted files, so they do not inherit the secrets in the environment.
        forkOpts: { execArgv: process.execArgv, serialization: 'advanced', env: { PATH: process.env.PATH } },
      });
      taskCount += 1;
      try {
        return (await pool.exec(name, [input]).timeout(options.timeoutMs)) as never;
      } catch (error) {
        throw restoreError(error as Error);
      } finally {
        taskCount -= 1;
        if (taskCount === 0) {
          idleTimer = setTimeout(
            () => void close(),
            options.idleTimeoutMs ?? DEFAULT_IDLE_TIMEOUT_MS,
          ).unref();
        }
      }
    },
    close,
  };
}

/** Makes the current process a worker of a `ProcessPool`. */
export function serveTasks<Tasks extends TaskTable<Tasks>>(tasks: Tasks): void {
  const workerData = { maxMemoryBytes: Number(process.argv[2]), parentPid: process.ppid };
  new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData }).unref();
  workerpool.worker(tasks);
}
