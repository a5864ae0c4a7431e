import { DomainError } from '@lesson-tracker/domain/errors';
import { sql } from 'kysely';

import type { MemberContext } from '../../../context';

const MAX_WORD_COUNT = 20;

/** Both are in the syntax of `tsquery`. */
export interface TextQueries {
  /** Matches the entries that the actor can view and that have every word. */
  entryQuery: string;
  /** Matches a text that has any of the words. */
  snippetQuery: string;
}

function formatIdTerm(id: string): string {
  return `'@${id}'`;
}

/** Returns null if `text` has no word. */
export async function createTextQueries(
  { database, actor }: MemberContext,
  text: string,
): Promise<TextQueries | null> {
  // As a prefix, a single Latin letter would match nearly every plan.
  const { rows: words } = await sql<{ pattern: string; staffIds: string[] }>`
    with staff as materialized (
      select id, to_search_terms(display_name) as terms from staff_profiles where school_id = ${actor.schoolId})
    select pattern, array(select id from staff where terms @@ pattern::tsquery) as staff_ids
    from unnest(tsvector_to_array(to_search_terms(${text}))) as word,
      concat(array_to_tsvector(array[word]), case when word !~ '^[a-z]$' then ':*' end) as pattern
    limit ${MAX_WORD_COUNT + 1}`.execute(database);
  if (words.length === 0) return null;
  if (words.length > MAX_WORD_COUNT)
    throw new DomainError('invalid_input', {
      message: `Search text can have up to ${MAX_WORD_COUNT} words.`,
    });
  return {
    entryQuery: [
      formatIdTerm(actor.role === 'admin' ? actor.schoolId : actor.staffId),
      ...words.map(({ pattern, staffIds }) => `(${[pattern, ...staffIds.map(formatIdTerm)].join(' | ')})`),
    ].join(' & '),
    snippetQuery: words.map(({ pattern }) => pattern).join(' | '),
  };
}
