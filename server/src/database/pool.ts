import { DomainError } from '@lesson-tracker/domain/errors';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { convertTimestamp } from './timestamps';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_PREPARED_STATEMENT_COUNT = 500;
const MAX_PREPARED_PARAMETER_COUNT = 40;
const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  'jit=off',
  // PostgreSQL releases the locks of an unreachable instance after a minute instead of two hours.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
];
/** SQLSTATE: connection exception, insufficient resources, operator intervention, or a read-only standby. */
const OUTAGE_CODE_PATTERN = /^(08|53|57|25006)/;
const PROTOCOL_VIOLATION_CODE = '08P01';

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

/** Returns whether the statement may succeed on another connection. */
function isConnectionFailure(error: unknown): boolean {
  if (!(error instanceof pg.DatabaseError))
    return !(error instanceof TypeError || error instanceof RangeError);
  // Another instance's migration has changed the result columns of a prepared statement.
  if (error.routine === 'RevalidateCachedQuery') return true;
  return OUTAGE_CODE_PATTERN.test(error.code ?? '') && error.code !== PROTOCOL_VIOLATION_CODE;
}

/**
 * Adapts `pool` for Kysely. It names each statement, so that a connection parses and plans it once, and it
 * converts a connection failure to `service_unavailable`.
 */
export function adaptPool(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETER_COUNT) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new DomainError('service_unavailable', { cause });
      });
      let failure: DomainError | undefined;
      return {
        async query(text: string, values: unknown[]) {
          // Discarding the connection rolls back; a ROLLBACK statement could wait for another timeout.
          if (failure) throw failure;
          try {
            const name = getStatementName(text, values.length);
            return await client.query(name === undefined ? text : { name, text }, values);
          } catch (cause) {
            if (isConnectionFailure(cause)) failure = new DomainError('service_unavailable', { cause });
            throw failure ?? cause;
          }
        },
        release: (shouldDiscard?: boolean) => client.release(failure ?? shouldDiscard),
      } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
