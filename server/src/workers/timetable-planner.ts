import { pino } from 'pino';

import { serveTasks } from '../adapters/process-pool';
import type { PlannerTasks } from '../adapters/process-timetable-processor';
import { createDatabase, type Database } from '../database/database';
import { createPool } from '../database/pool';
import { planImport, previewImport } from '../features/timetables/pipeline/planner';
import type { PlanningRequest } from '../features/timetables/processor';

const logger = pino();

function addDatabase<Result>(
  runTask: (database: Database, request: PlanningRequest) => Promise<Result>,
): (request: PlanningRequest & { databaseUrl: string }) => Promise<Result> {
  return async ({ databaseUrl, ...request }) => {
    const database = createDatabase(createPool(databaseUrl, logger));
    try {
      return await database
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute((transaction) => runTask(transaction, request));
    } finally {
      await database.destroy();
    }
  };
}

serveTasks<PlannerTasks>({ previewImport: addDatabase(previewImport), planImport: addDatabase(planImport) });
