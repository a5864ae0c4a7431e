import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_PREPARED_STATEMENT_COUNT = 500;
const MAX_PREPARED_PARAMETER_COUNT = 40;

/** Creates a pool whose rows have `timestamptz` as ISO strings, `date` as YYYY-MM-DD and `bigint` as numbers. */
export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn(`Database connection failed: ${error.message}`);
  pool.on('error', logConnectionError);
  // The pool listens only on idle clients; an error on a checked-out client would end the process.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Adapts `pool` for Kysely and names each statement, so that a connection parses and plans it once. */
export function addStatementPreparation(pool: pg.Pool): PostgresPool {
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
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[]) =>
          client.query({ name: getStatementName(text, values.length), text, values }),
        release: (shouldDiscard?: boolean) => client.release(shouldDiscard),
      } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
