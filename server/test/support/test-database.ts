import { randomUUID } from 'node:crypto';

import {
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../../dev/local-postgres';
import { loadEnvironmentFile } from '../../src/config';

/** Creates an empty database on the development server. */
export async function createTestDatabase(sqlOptions = `encoding 'UTF8'`) {
  loadEnvironmentFile();
  const maintenanceUrl = replaceDatabaseName(getLocalDatabaseUrl(), 'postgres');
  const name = `lesson_tracker_test_${randomUUID().replaceAll('-', '')}`;
  await runStatement(maintenanceUrl, `create database ${name} template template0 ${sqlOptions}`);
  return {
    name,
    url: replaceDatabaseName(maintenanceUrl, name),
    drop: () => dropDatabase(maintenanceUrl, name),
  };
}
