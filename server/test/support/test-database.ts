import { randomUUID } from 'node:crypto';

import { getLocalDatabaseUrl, replaceDatabaseName, runStatement } from '../../dev/local-postgres';
import { loadEnvironmentFile } from '../../src/config';

/** Creates an empty database on the development server. */
export async function createTestDatabase() {
  loadEnvironmentFile();
  const maintenanceUrl = replaceDatabaseName(getLocalDatabaseUrl(), 'postgres');
  const name = `lesson_tracker_test_${randomUUID().replaceAll('-', '')}`;
  await runStatement(maintenanceUrl, `create database ${name} template template0 encoding 'UTF8'`);
  return {
    name,
    url: replaceDatabaseName(maintenanceUrl, name),
    drop: () => runStatement(maintenanceUrl, `drop database ${name} with (force)`),
  };
}
