import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

import { createDatabaseStartupError, StartupError } from '../src/startup-error';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const DEVELOPMENT_DATABASE_NAME = 'lesson_tracker_dev';

/** Returns DATABASE_URL or, by default, the development database on the server that `psql` reaches. */
export function getLocalDatabaseUrl(environment: NodeJS.ProcessEnv = process.env): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = environment;
  if (DATABASE_URL) {
    if (!URL.canParse(DATABASE_URL))
      throw new StartupError('DATABASE_URL is invalid: expected a postgres:// URL');
    return DATABASE_URL;
  }
  const host =
    PGHOST ??
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return `postgres:///${DEVELOPMENT_DATABASE_NAME}?${new URLSearchParams({ host, port: PGPORT, user: PGUSER }).toString()}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function createConnectionError({ user }: pg.Client, cause: NodeJS.ErrnoException): StartupError {
  if (process.env.DATABASE_URL) return createDatabaseStartupError(cause);
  return new StartupError(
    `Cannot connect to the local PostgreSQL as "${user}" (${cause.message || cause.code}). ` +
      `Start it and create that role as README.md shows, or set DATABASE_URL=postgres://user:password@host/${DEVELOPMENT_DATABASE_NAME}`,
    { cause },
  );
}

/** Runs one statement on a new connection. A failure becomes a `StartupError` that names DATABASE_URL. */
export async function runStatement<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch((error: Error) => Promise.reject(createConnectionError(client, error)));
    return (await client.query<Row>(text, values)).rows;
  } catch (error) {
    throw error instanceof StartupError ? error : createDatabaseStartupError(error as Error);
  } finally {
    await client.end();
  }
}

/** WITH (FORCE) is refused while an autovacuum worker is connected, unless the role may signal any process. */
export async function dropDatabase(maintenanceUrl: string, name: string): Promise<void> {
  await runStatement(maintenanceUrl, `alter database ${name} allow_connections false`);
  await runStatement(
    maintenanceUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runStatement(maintenanceUrl, `drop database ${name}`);
}
