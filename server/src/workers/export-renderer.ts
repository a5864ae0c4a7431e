import { createFileStorage } from '../adapters/file-storage';
import type { ExportTasks } from '../adapters/process-export-renderer';
import { serveTasks } from '../adapters/process-pool';
import type { Config } from '../config';
import type { Database } from '../database/database';
import { readSnapshot } from '../database/snapshot';
import type { ExportRequest } from '../features/reports/exports/renderer';
import { createTimeFormats, type ExportSource } from '../features/reports/exports/rendering/source';
import { renderTeacherRegister, storeArchive } from '../features/reports/exports/rendering/tasks';
import { renderWorkbook } from '../features/reports/exports/rendering/workbook';

async function runExport<Request extends ExportRequest & { config: Config }, Result>(
  request: Request,
  renderExport: (source: ExportSource & Request, liveDatabase: Database) => Promise<Result>,
): Promise<Result> {
  const { config, scope } = request;
  const fileStorage = await createFileStorage(config);
  return readSnapshot(config.databaseUrl, async (database, liveDatabase) => {
    const { name: schoolName } = await database
      .selectFrom('schools')
      .select('name')
      .where('id', '=', scope.schoolId)
      .executeTakeFirstOrThrow();
    const formats = createTimeFormats(scope.timeZone);
    return renderExport({ ...request, database, fileStorage, schoolName, formats }, liveDatabase);
  });
}

serveTasks<ExportTasks>({
  renderWorkbook: (request) => runExport(request, renderWorkbook),
  renderRegister: (request) => runExport(request, renderTeacherRegister),
  buildArchive: (request) => runExport(request, storeArchive),
});
