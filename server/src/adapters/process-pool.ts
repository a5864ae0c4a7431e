import { type ChildProcess, fork } from 'node:child_process';
import { Worker } from 'node:worker_threads';

import { DomainError } from '@lesson-tracker/domain/errors';
import pLimit from 'p-limit';

const DEFAULT_IDLE_TIMEOUT_MS = 30_000;
const MAX_QUEUED_TASK_COUNT = 200;
const MAX_RETAINED_MEMORY_RATIO = 0.4;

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
  /** Replaces the server's environment variables. */
  environment?: NodeJS.ProcessEnv;
}

export interface ProcessPool<Tasks extends TaskTable<Tasks>> {
  /** Rethrows the task's `DomainError`. Any other error, a crash, a timeout or a full queue is a 503. */
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

interface TaskRequest {
  name: string;
  input: unknown;
}

/** Structured clone drops the fields of an Error subclass, so a `DomainError` is sent as a plain object. */
type TaskResponse =
  | { result: unknown }
  | { refusal: Pick<DomainError, 'code' | 'message' | 'status' | 'details'> }
  | { error: Error };

interface TaskMessage {
  response: TaskResponse;
  memoryBytes: number;
}

/** Resolves with the response of `child`, or with an error once it has ended without one. */
async function requestTask(
  child: ChildProcess,
  request: TaskRequest,
  { timeoutMs, maxMemoryBytes }: ProcessPoolOptions,
): Promise<TaskResponse> {
  const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
  const response = await new Promise<TaskResponse>((resolve) => {
    child.on('message', (message: TaskMessage) => {
      // Memory that a task leaves behind would count against the next task's limit.
      if (message.memoryBytes > maxMemoryBytes * MAX_RETAINED_MEMORY_RATIO) child.kill('SIGKILL');
      resolve(message.response);
    });
    child.on('close', (exitCode, signal) => {
      const reason = child.killed
        ? `the timeout of ${timeoutMs} ms or a shutdown`
        : (signal ?? `exit code ${exitCode}`);
      resolve({ error: new Error(`The process of task ${request.name} ended by ${reason}`) });
    });
    child.send(request);
  });
  clearTimeout(timer);
  child.removeAllListeners('message').removeAllListeners('close');
  return response;
}

/** Runs tasks in child processes, each of which starts on demand and ends when it is idle. */
export function createProcessPool<Tasks extends TaskTable<Tasks>>(
  options: ProcessPoolOptions,
): ProcessPool<Tasks> {
  const { workerPath, maxMemoryBytes, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS } = options;
  const shutdown = new AbortController();
  const idleTimersByProcess = new Map<ChildProcess, NodeJS.Timeout>();
  const limitConcurrency = pLimit(options.maxProcessCount);

  function acquireProcess(): ChildProcess {
    shutdown.signal.throwIfAborted();
    for (const [child, idleTimer] of idleTimersByProcess) {
      clearTimeout(idleTimer);
      idleTimersByProcess.delete(child);
      if (child.connected && !child.killed) return child;
    }
    const child = fork(workerPath, [String(maxMemoryBytes)], {
      env: options.environment,
      serialization: 'advanced',
      signal: shutdown.signal,
      killSignal: 'SIGKILL',
    });
    // A close event follows each error, and fails the task.
    return child.on('error', () => undefined);
  }

  async function runQueuedTask(request: TaskRequest): Promise<TaskResponse> {
    if (limitConcurrency.pendingCount >= MAX_QUEUED_TASK_COUNT)
      throw new Error(`The queue has ${limitConcurrency.pendingCount} tasks`);
    return limitConcurrency(async () => {
      const child = acquireProcess();
      const response = await requestTask(child, request, options);
      idleTimersByProcess.set(child, setTimeout(() => child.kill('SIGKILL'), idleTimeoutMs).unref());
      return response;
    });
  }

  return {
    async runTask(name, input) {
      const response = await runQueuedTask({ name, input }).catch((error: Error) => ({ error }));
      if ('result' in response) return response.result as never;
      if ('refusal' in response) throw new DomainError(response.refusal.code, response.refusal);
      throw new DomainError('service_unavailable', {
        message: 'The server could not process this file. Try again shortly.',
        cause: response.error,
      });
    },
    close: () => Promise.resolve(shutdown.abort()),
  };
}

async function executeTask(runTask: (input: never) => unknown, input: unknown): Promise<TaskResponse> {
  try {
    return { result: await runTask(input as never) };
  } catch (error) {
    if (!(error instanceof DomainError)) return { error: error as Error };
    const { code, message, status, details } = error;
    return { refusal: { code, message, status, details } };
  }
}

/** Makes the current process a worker of a `ProcessPool`. */
export function serveTasks<Tasks extends TaskTable<Tasks>>(tasks: Tasks): void {
  const workerData = { maxMemoryBytes: Number(process.argv[2]), parentPid: process.ppid };
  new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData }).unref();
  process.on('message', ({ name, input }: TaskRequest) => {
    void executeTask(tasks[name as keyof Tasks], input).then((response) =>
      process.send?.({ response, memoryBytes: process.memoryUsage.rss() } satisfies TaskMessage),
    );
  });
}
