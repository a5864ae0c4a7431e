import { DomainError } from '@lesson-tracker/domain/errors';
import { CompiledQuery, type DatabaseConnection, type QueryResult, type TransactionSettings } from 'kysely';
import pg from 'pg';

/** SQLSTATE: connection exception, insufficient resources, operator intervention, or a read-only standby. */
const OUTAGE_CODE_PATTERN = /^(08|53|57|25006)/;
const PROTOCOL_VIOLATION_CODE = '08P01';
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

export interface PipelinedQuery<Row = unknown> extends CompiledQuery<Row> {
  /** Receives the rows, with the statement's own column names. A transaction continues without waiting for them. */
  receiveRows?: (rows: Row[]) => void;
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
 * One checkout of a client in pipeline mode. BEGIN and each `PipelinedQuery` share a round trip with the next
 * statement or COMMIT, which throws their error. A connection failure becomes `service_unavailable`.
 */
export class PipelinedConnection implements DatabaseConnection {
  private failure?: DomainError;
  private isInTransaction = false;
  private readonly pendingResults: Promise<unknown>[] = [];

  constructor(
    private readonly client: pg.PoolClient,
    private readonly getStatementName: (query: CompiledQuery) => string | undefined,
  ) {}

  async executeQuery<Row>(query: PipelinedQuery<Row>): Promise<QueryResult<Row>> {
    // A text of several statements, such as a migration, has an array of results and so no `rows`.
    const result = this.sendQuery(query).then(({ rows = [], rowCount }: Partial<pg.QueryResult>) => {
      query.receiveRows?.(rows as Row[]);
      return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
    });
    if (!this.isInTransaction) return result;
    if (query.receiveRows === undefined) return this.awaitResults(result);
    this.deferResult(result);
    return { rows: [] };
  }

  streamQuery(): never {
    throw new Error('pg does not support cursors in pipeline mode');
  }

  beginTransaction({ isolationLevel, accessMode }: TransactionSettings): void {
    const clauses = ['begin', isolationLevel && `isolation level ${isolationLevel}`, accessMode];
    this.isInTransaction = true;
    this.deferResult(this.sendQuery(CompiledQuery.raw(clauses.join(' '))));
  }

  async commitTransaction(): Promise<void> {
    const { command } = await this.awaitResults(this.sendQuery(COMMIT));
    if (command !== 'COMMIT') throw new Error(`COMMIT returned ${command}: an earlier statement failed`);
    this.isInTransaction = false;
  }

  async rollbackTransaction(): Promise<void> {
    await this.sendQuery(ROLLBACK);
    this.isInTransaction = false;
  }

  releaseClient(): void {
    this.client.release(this.failure ?? this.isInTransaction);
  }

  private deferResult(result: Promise<unknown>): void {
    this.pendingResults.push(result);
    result.catch(() => undefined);
  }

  /** Waits in statement order, since every error after the first only says that the transaction is aborted. */
  private async awaitResults<Result>(lastResult: Promise<Result>): Promise<Result> {
    this.deferResult(lastResult);
    for (const result of this.pendingResults.splice(0)) await result;
    return lastResult;
  }

  private async sendQuery(query: CompiledQuery): Promise<pg.QueryResult> {
    // Discarding the connection rolls back; a ROLLBACK statement could wait for another timeout.
    if (this.failure) throw this.failure;
    // The statements of one tick share a system call.
    const socket = this.client.connection.stream;
    socket.cork();
    process.nextTick(() => socket.uncork());
    try {
      const name = this.getStatementName(query);
      const { sql: text, parameters } = query;
      return await this.client.query(name === undefined ? text : { name, text }, [...parameters]);
    } catch (cause) {
      if (isConnectionFailure(cause)) this.failure = new DomainError('service_unavailable', { cause });
      throw this.failure ?? cause;
    }
  }
}
