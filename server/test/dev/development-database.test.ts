import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { markDatabaseSeeded, prepareDevelopmentDatabase } from '../../dev/development-database';
import { findFreePort } from '../../dev/free-port';
import { runStatement } from '../../dev/local-postgres';
import { createTestDatabase } from '../support/test-database';

const ONE_LINE_ERROR_PATTERN = /^Cannot .*PostgreSQL.* DATABASE_URL.+$/;

async function useEmptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database;
}

async function listTableNames(url) {
  const rows = await runStatement(url, `select tablename from pg_tables where schemaname = 'public'`);
  return rows.map(({ tablename }) => tablename);
}

test('creates a missing database, and keeps its data once it is seeded', async () => {
  const { url, drop } = await useEmptyDatabase();
  await drop();
  expect(await prepareDevelopmentDatabase(url)).toEqual({ isSeeded: false });
  await runStatement(url, 'create table schools ()');
  await markDatabaseSeeded(url);
  expect(await prepareDevelopmentDatabase(url)).toEqual({ isSeeded: true });
  expect(await listTableNames(url)).toContain('schools');
});

test('empties a database whose seeding was interrupted', async () => {
  const { url } = await useEmptyDatabase();
  await prepareDevelopmentDatabase(url);
  await runStatement(url, 'create table schools ()');
  expect(await prepareDevelopmentDatabase(url)).toEqual({ isSeeded: false });
  expect(await listTableNames(url)).not.toContain('schools');
});

test('refuses a non-empty database that it did not initialize, and leaves it unchanged', async () => {
  const { url, name } = await useEmptyDatabase();
  await runStatement(url, 'create table schools ()');
  await expect(prepareDevelopmentDatabase(url)).rejects.toThrow(
    `DATABASE_URL names "${name}", which is not empty`,
  );
  expect(await listTableNames(url)).toEqual(['schools']);
});

test('names DATABASE_URL in one line for an unreachable server', async () => {
  const url = `postgres://localhost:${await findFreePort()}/lessons`;
  await expect(prepareDevelopmentDatabase(url)).rejects.toThrow(ONE_LINE_ERROR_PATTERN);
});

test('names DATABASE_URL in one line for a refused user', async () => {
  const url = new URL((await useEmptyDatabase()).url);
  url.searchParams.set('user', randomUUID());
  await expect(prepareDevelopmentDatabase(url.href)).rejects.toThrow(ONE_LINE_ERROR_PATTERN);
});
