import { DomainError } from '@lesson-tracker/domain/errors';
import type { CompiledQuery, Driver } from 'kysely';
import type pg from 'pg';

import { PipelinedConnection } from './connection';

const MAX_PREPARED_STATEMENT_COUNT = 500;
const MAX_PREPARED_PARAMETER_COUNT = 40;

/** Creates a Kysely driver on `pool`. Kysely's own driver neither prepares nor pipelines statements. */
export function createDriver(pool: pg.Pool): Driver {
  const statementNames = new Map<string, string>();

  function getStatementName({ sql, parameters }: CompiledQuery): string | undefined {
    if (parameters.length === 0 || parameters.length > MAX_PREPARED_PARAMETER_COUNT) return undefined;
    if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
      statementNames.set(sql, `statement_${statementNames.size}`);
    }
    return statementNames.get(sql);
  }

  return {
    init: () => Promise.resolve(),
    async acquireConnection() {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new DomainError('service_unavailable', { cause });
      });
      return new PipelinedConnection(client, getStatementName);
    },
    beginTransaction: (connection: PipelinedConnection, settings) =>
      Promise.resolve(connection.beginTransaction(settings)),
    commitTransaction: (connection: PipelinedConnection) => connection.commitTransaction(),
    rollbackTransaction: (connection: PipelinedConnection) => connection.rollbackTransaction(),
    releaseConnection: (connection: PipelinedConnection) => Promise.resolve(connection.releaseClient()),
    destroy: () => pool.end(),
  };
}
