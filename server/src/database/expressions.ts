import { type RawBuilder, sql } from 'kysely';

/** The right side of `column = any(ids)`. Unlike `in`, its SQL text does not depend on the id count. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}
