import { type RawBuilder, sql } from 'kysely';

/** The right side of `column = any(ids)`. Unlike `in`, its SQL text does not depend on the id count. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}

/**
 * `matchAnyId` for a frequent lookup by index of a bounded list. The subquery hides the id count, for which
 * PostgreSQL would otherwise plan the prepared statement again at each execution.
 */
export function matchFewIds(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`any((select ${ids}::uuid[])::uuid[])`;
}
