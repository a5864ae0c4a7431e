import { fileURLToPath } from 'node:url';

import { DomainError } from '@lesson-tracker/domain/errors';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createProcessPool } from '../../src/adapters/process-pool';

const MAX_MEMORY_BYTES = 2 ** 29;
const TIMEOUT_MS = 600_000;

function createTestPool(options = {}) {
  const workerPath = fileURLToPath(new URL('./test-worker.ts', import.meta.url));
  const pool = createProcessPool({
    workerPath,
    maxProcessCount: 1,
    timeoutMs: TIMEOUT_MS,
    maxMemoryBytes: MAX_MEMORY_BYTES,
    ...options,
  });
  onTestFinished(() => pool.close());
  return pool;
}

const waitForExit = (pid) =>
  vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), { timeout: 60_000 });

test('passes bytes and domain errors between the processes', async () => {
  const pool = createTestPool();
  expect(await pool.runTask('echoInput', Uint8Array.of(1, 2))).toEqual(Uint8Array.of(1, 2));
  const error = await pool.runTask('refuseInput').catch((reason) => reason);
  expect(error).toBeInstanceOf(DomainError);
  expect(error).toMatchObject({
    code: 'unreadable_file',
    status: 400,
    message: 'Refused.',
    details: { field: 'file' },
  });
});

test('starts at most maxProcessCount processes and ends them when idle', async () => {
  const pool = createTestPool({ maxProcessCount: 2, idleTimeoutMs: 1 });
  const pids = new Set(await Promise.all(Array.from({ length: 8 }, () => pool.runTask('getPid'))));
  expect(pids.size).toBe(2);
  await Promise.all([...pids].map(waitForExit));
  expect(await pool.runTask('echoInput', 1)).toBe(1);
});

test('reuses a process until it retains too much memory', async () => {
  const pool = createTestPool();
  const pid = await pool.runTask('getPid');
  expect(await pool.runTask('getPid')).toBe(pid);
  await pool.runTask('retainMemory', MAX_MEMORY_BYTES / 2);
  expect(await pool.runTask('getPid')).not.toBe(pid);
});

test.each(['killProcess', 'holdMemory'])('%s gives 503, and the queued task still runs', async (taskName) => {
  const pool = createTestPool();
  const results = await Promise.allSettled([
    pool.runTask(taskName, MAX_MEMORY_BYTES),
    pool.runTask('echoInput', 1),
  ]);
  expect(results).toMatchObject([{ reason: { status: 503 } }, { value: 1 }]);
});

test('a task that hangs gives 503 at the timeout, its process ends, and the queued task still runs', async () => {
  const pool = createTestPool();
  const pid = await pool.runTask('getPid');
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
    shouldClearNativeTimers: true,
  });
  onTestFinished(() => vi.useRealTimers());
  const results = Promise.allSettled([pool.runTask('blockThread'), pool.runTask('echoInput', 1)]);
  await vi.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(await results).toMatchObject([{ reason: { status: 503 } }, { value: 1 }]);
  await waitForExit(pid);
});
