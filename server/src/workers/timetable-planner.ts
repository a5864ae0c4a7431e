import { serveTasks } from '../adapters/process-pool';
import type { PlannerTasks } from '../adapters/process-timetable-processor';
import { readSnapshot } from '../database/snapshot';
import { planImport, previewImport } from '../features/timetables/pipeline/planner';

serveTasks<PlannerTasks>({
  previewImport: ({ databaseUrl, ...request }) =>
    readSnapshot(databaseUrl, (database) => previewImport(database, request)),
  planImport: ({ databaseUrl, ...request }) =>
    readSnapshot(databaseUrl, (database) => planImport(database, request)),
});
