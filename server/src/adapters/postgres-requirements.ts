import pg from 'pg';

import { createDatabaseStartupError, StartupError } from '../startup-error';

const CONNECTION_TIMEOUT_MS = 10_000;

// In another encoding the migrations succeed, and normalize() then fails on every plan and search.
const UNMET_REQUIREMENTS_QUERY = `
  select description from (values
    ('PostgreSQL 15 or later', current_setting('server_version_num')::int >= 150000),
    ('a database with the encoding UTF8', current_setting('server_encoding') = 'UTF8'),
    ('a role that owns the database',
      has_database_privilege(current_database(), 'create') and has_schema_privilege(current_schema(), 'create'))
  ) as requirements (description, is_met)
  where is_met is not true`;

/** Throws a `StartupError` that lists what the database at `databaseUrl` lacks. */
export async function requireUsableDatabase(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const { rows } = await pool
    .query<{ description: string }>(UNMET_REQUIREMENTS_QUERY)
    .catch((error: Error) => Promise.reject(createDatabaseStartupError(error)));
  await pool.end();
  if (rows.length > 0)
    throw new StartupError(
      `DATABASE_URL is invalid: expected ${rows.map(({ description }) => description).join(' and ')}`,
    );
}
