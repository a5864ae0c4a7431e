import { type Expression, type RawBuilder, sql } from 'kysely';

/**
 * Selects the rows of `query`, in its order, as one JSON array. `JSON.parse` is several times faster than the
 * driver's decoding of each field. A column whose name ends in `At` is formatted like `Date.toISOString`.
 */
export function selectRowsAsJson<Row>(
  query: Expression<Row>,
  columnNames: readonly (keyof Row & string)[],
): RawBuilder<{ items: Row[] | null }> {
  const columns = columnNames.map((name) => {
    const value = name.endsWith('At')
      ? sql`to_char(${sql.ref(name)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : sql.ref(name);
    // Raw, so that the alias is not converted to snake case.
    return sql`${value} as ${sql.raw(`"${name}"`)}`;
  });
  return sql`select json_agg(item) as items from (select ${sql.join(columns)} from ${query} source) item`;
}
