import type { SnippetPart } from '@lesson-tracker/domain/schemas/search';
import { type RawBuilder, sql } from 'kysely';

const PASSAGE_LENGTH = 120;
const MAX_RANKED_PASSAGE_COUNT = 10;

/** `textContent`, split between words. For a long text, `regexp_matches` is several times slower. */
const PASSAGES = sql`array(
  select string_agg(word, ' ' order by word_number)
  from (
    select *, sum(length(word) + 1) over (order by word_number) / ${sql.lit(PASSAGE_LENGTH)} as passage_index
    from string_to_table(text_content, ' ') with ordinality as words(word, word_number)
  ) as words
  group by passage_index order by passage_index)`;

export interface Passage {
  words: SnippetPart[];
  isFirst: boolean;
  isLast: boolean;
}

/**
 * Selects the passage of `planVersions.documentId` that matches best, or else its first. `ts_headline` would
 * split and compare the words differently from `to_search_terms`.
 */
export function selectPassage(snippetQuery: string): RawBuilder<Passage | null> {
  const query = sql`${snippetQuery}::tsquery`;
  return sql`(
    select json_build_object(
      'isFirst', best_number = 1,
      'isLast', best_number = cardinality(passages),
      'words', array(
        select json_build_object(
          'text', left(word, ${sql.lit(PASSAGE_LENGTH)}), 'isMatch', to_search_terms(word) @@ ${query})
        from string_to_table(passages[best_number], ' ') as word))
    from (
      select ${PASSAGES} as passages from plan_document_files join stored_files on stored_files.id = file_id
      where document_id = plan_versions.document_id and text_content <> '' limit 1
    ) as document,
    coalesce((
      select passage_number from (
        select * from unnest(passages) with ordinality as numbered(passage, passage_number)
        where to_search_terms(passage) @@ ${query} limit ${sql.lit(MAX_RANKED_PASSAGE_COUNT)}
      ) as candidates
      order by ts_rank(to_search_terms(passage), ${query}) desc, passage_number limit 1
    ), 1) as best_number)`;
}

/** Joins the consecutive words of `passage` that have the same `isMatch`. */
export function createSnippet(passage: Passage | null): SnippetPart[] {
  if (passage === null) return [];
  const parts: SnippetPart[] = [];
  const appendText = (text: string, isMatch: boolean): void => {
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += text;
    else parts.push({ text, isMatch });
  };
  for (const { text, isMatch } of passage.words) {
    const lastPart = parts.at(-1);
    if (lastPart) appendText(' ', isMatch && lastPart.isMatch);
    else if (!passage.isFirst) appendText('…', false);
    appendText(text, isMatch);
  }
  if (!passage.isLast) appendText('…', false);
  return parts;
}
