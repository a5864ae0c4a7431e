import { randomUUID } from 'node:crypto';

import { getLocalDatabaseUrl, replaceDatabaseName, runStatement } from '../../dev/local-postgres';
import { loadEnvironmentFile } from '../../src/config';

/** WITH (FORCE) is refused while an autovacuum worker is connected, unless the role may signal any process. */
async function dropDatabase(maintenanceUrl, name) {
  await runStatement(maintenanceUrl, `alter database ${name} allow_connections false`);
  await runStatement(
    maintenanceUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runStatement(maintenanceUrl, `drop database ${name}`);
}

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
