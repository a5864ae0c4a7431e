import pg from 'pg';

import { StartupError } from '../src/startup-error';
import { replaceDatabaseName, runStatement } from './local-postgres';

/**
 * Creates the database if it is missing and marks it as a development database. Returns whether the demo
 * school has been seeded. Throws for a non-empty database without the mark, which may be a real school's.
 */
export async function prepareDevelopmentDatabase(databaseUrl: string): Promise<{ isSeeded: boolean }> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (databaseName === '') throw new StartupError('DATABASE_URL is invalid: expected a database name');
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const databases = await runStatement(maintenanceUrl, 'select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (databases.length === 0)
    await runStatement(
      maintenanceUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );

  const tables = await runStatement<{ tablename: string }>(
    databaseUrl,
    `select tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (tables.some(({ tablename }) => tablename === 'development_state')) {
    const seededRows = await runStatement(databaseUrl, 'select from development_state where is_seeded');
    if (seededRows.length > 0) return { isSeeded: true };
    // Seeding was interrupted. The app had not been served yet, so the database has only part of the demo.
    await runStatement(
      databaseUrl,
      'drop schema if exists public, graphile_worker cascade; create schema public',
    );
  } else if (tables.length > 0) {
    throw new StartupError(
      `DATABASE_URL names "${databaseName}", which is not empty and was not initialized by "npm run dev"`,
    );
  }
  await runStatement(databaseUrl, 'create table development_state as select false as is_seeded');
  return { isSeeded: false };
}

export async function markDatabaseSeeded(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, 'update development_state set is_seeded = true');
}
