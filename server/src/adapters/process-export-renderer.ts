import type { Config } from '../config';
import type { ExportRenderer } from '../features/reports/exports/renderer';
import { getWorkerPath } from '../paths';
import { createProcessPool } from './process-pool';

export type ExportTasks = {
  [Name in keyof ExportRenderer]: (
    request: Parameters<ExportRenderer[Name]>[0] & { config: Config },
  ) => ReturnType<ExportRenderer[Name]>;
};

/** Documents have their own pool: a user waits for them, so they never queue behind an inspection file. */
export function createProcessExportRenderer(config: Config): ExportRenderer & { close(): Promise<void> } {
  const options = {
    workerPath: getWorkerPath('export-renderer'),
    maxMemoryBytes: 2 ** 30,
    // Fewer glibc arenas limit the fragmentation that sharp's threads cause.
    environment: { ...process.env, MALLOC_ARENA_MAX: '2' },
  };
  const documentPool = createProcessPool<ExportTasks>({ ...options, maxProcessCount: 2, timeoutMs: 180_000 });
  const archivePool = createProcessPool<ExportTasks>({
    ...options,
    maxProcessCount: 1,
    timeoutMs: 3 * 3_600_000,
  });
  return {
    renderWorkbook: (request) => documentPool.runTask('renderWorkbook', { ...request, config }),
    renderRegister: (request) => documentPool.runTask('renderRegister', { ...request, config }),
    buildArchive: (request) => archivePool.runTask('buildArchive', { ...request, config }),
    async close() {
      await Promise.all([documentPool.close(), archivePool.close()]);
    },
  };
}
