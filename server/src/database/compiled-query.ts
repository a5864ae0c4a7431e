import type { CompiledQuery } from 'kysely';

import type { PipelinedQuery } from './connection';
import type { Database } from './database';

class Placeholder {
  constructor(readonly name: string) {}
}

function isFlag(value: unknown): boolean {
  return value === undefined || typeof value === 'boolean';
}

/**
 * For the most frequent queries: builds and compiles the SQL once for each combination of boolean and undefined
 * values. `buildQuery` receives placeholders for all other values, so it can only pass those on as parameters.
 * A call with `receiveRows` is a `PipelinedQuery`.
 */
export function compileQueryOnce<Values extends object, Row>(
  buildQuery: (database: Database, values: Values) => { compile(database: Database): CompiledQuery<Row> },
): (database: Database, values: Values, receiveRows?: (rows: Row[]) => void) => Promise<Row[]> {
  const queriesByVariant = new Map<string, CompiledQuery<Row>>();
  return async (database, values, receiveRows) => {
    const entries = Object.entries<unknown>(values as Record<string, unknown>);
    const variant = entries
      .map(([name, value]) => (isFlag(value) ? `${name}=${String(value)}` : name))
      .join();
    let query = queriesByVariant.get(variant);
    if (query === undefined) {
      const placeholders = entries.map(([name, value]) => [
        name,
        isFlag(value) ? value : new Placeholder(name),
      ]);
      query = buildQuery(database, Object.fromEntries(placeholders) as Values).compile(database);
      queriesByVariant.set(variant, query);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const boundQuery: PipelinedQuery<Row> = { ...query, parameters, receiveRows };
    return (await database.executeQuery<Row>(boundQuery)).rows;
  };
}
