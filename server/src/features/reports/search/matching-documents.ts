import { type RawBuilder, sql } from 'kysely';

import type { MemberContext } from '../../../context';

/** About a week's plans of 60 teachers. A word that is in a tenth of them fills a page. */
const RECENT_DOCUMENT_COUNT = 300;

/**
 * A condition on `planSearchEntries`. The subquery hides the words from the planner, which underestimates the
 * cost of reading `terms` and would skip the GIN index for a common word.
 */
function matchByIndex(entryQuery: string): RawBuilder<boolean> {
  return sql`terms @@ (select ${entryQuery}::tsquery)`;
}

/** The same condition for a few known documents: `is true` is not indexable, which prevents a GIN scan. */
export function matchByReading(entryQuery: string): RawBuilder<boolean> {
  return sql`(${matchByIndex(entryQuery)}) is true`;
}

/**
 * Returns the highest `rowCount` sequence numbers below `upperBound` whose documents match `entryQuery`. The GIN
 * index reads every match in the history, so a search of the whole school first tries the newest documents.
 */
export async function findMatchingDocuments(
  { database, actor }: MemberContext,
  entryQuery: string,
  upperBound: number,
  rowCount: number,
): Promise<number[]> {
  const entries = sql`plan_search_entries where document_sequence_number < ${upperBound}`;

  async function fetchNewest(matches: RawBuilder<unknown>): Promise<number[]> {
    const { rows } = await sql<{ documentSequenceNumber: number }>`
      select distinct document_sequence_number from (${matches}) as matches
      order by 1 desc limit ${sql.lit(rowCount)}`.execute(database);
    return rows.map((row) => row.documentSequenceNumber);
  }

  if (actor.role === 'admin') {
    const recentNumbers = await fetchNewest(sql`
      select document_sequence_number from ${entries} and ${matchByReading(entryQuery)}
        and document_sequence_number >
          (select max(document_sequence_number) - ${sql.lit(RECENT_DOCUMENT_COUNT)} from ${entries})`);
    if (recentNumbers.length === rowCount) return recentNumbers;
  }
  // Materializing `entries` keeps the planner off the index on the sequence number.
  return fetchNewest(sql`
    with entries as materialized (
      select document_sequence_number from plan_search_entries where ${matchByIndex(entryQuery)})
    select * from entries where document_sequence_number < ${upperBound}`);
}
