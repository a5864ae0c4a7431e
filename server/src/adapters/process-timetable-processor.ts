import type { PlanningRequest, TimetableProcessor } from '../features/timetables/processor';
import { getWorkerPath } from '../paths';
import { createProcessPool } from './process-pool';

const POOL_LIMITS = { maxProcessCount: 2, timeoutMs: 120_000, maxMemoryBytes: 2 * 2 ** 30 };

export type PlannerTasks = {
  [Name in 'previewImport' | 'planImport']: (
    request: PlanningRequest & { databaseUrl: string },
  ) => ReturnType<TimetableProcessor[Name]>;
};

/** Reading has its own pool, so that a process that parses untrusted files never receives `databaseUrl`. */
export function createProcessTimetableProcessor(
  databaseUrl: string,
): TimetableProcessor & { close(): Promise<void> } {
  const readerPool = createProcessPool<Pick<TimetableProcessor, 'readFile'>>({
    ...POOL_LIMITS,
    workerPath: getWorkerPath('timetable-reader'),
  });
  const plannerPool = createProcessPool<PlannerTasks>({
    ...POOL_LIMITS,
    workerPath: getWorkerPath('timetable-planner'),
  });
  return {
    readFile: (request) => readerPool.runTask('readFile', request),
    previewImport: (request) => plannerPool.runTask('previewImport', { ...request, databaseUrl }),
    planImport: (request) => plannerPool.runTask('planImport', { ...request, databaseUrl }),
    async close() {
      await Promise.all([readerPool.close(), plannerPool.close()]);
    },
  };
}
