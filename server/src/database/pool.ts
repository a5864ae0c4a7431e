import pg from 'pg';
import type { Logger } from 'pino';

import { convertTimestamp } from './timestamps';

const CONNECTION_TIMEOUT_MS = 10_000;
const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  'jit=off',
  // PostgreSQL releases the locks of an unreachable instance after a minute instead of two hours.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
];

/** Creates a pool whose rows have `timestamptz` as ISO strings, `date` as YYYY-MM-DD and `bigint` as numbers. */
export function createPool(
  databaseUrl: string,
  logger: Logger,
  { size, queryTimeoutMs }: { size?: number; queryTimeoutMs?: number } = {},
): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, convertTimestamp);
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    max: size,
    pipeline: true,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    types,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn(`Database connection failed: ${error.message}`);
  pool.on('error', logConnectionError);
  // The pool listens only on idle clients; an error on a checked-out client would end the process.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
