import type { SnippetPart } from '@lesson-tracker/domain/schemas/search';
import { type RawBuilder, sql } from 'kysely';

/** 120 characters and the rest of the last word. */
const PASSAGE_PATTERN = '.{1,120}\\S{0,30}';
const MAX_RANKED_PASSAGE_COUNT = 10;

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
      'isFirst', starts_with(text_content, passage),
      'isLast', right(text_content, length(passage)) = passage,
      'words', array(
        select json_build_object('text', word, 'isMatch', to_search_terms(word) @@ ${query})
        from string_to_table(trim(passage), ' ') as word))
    from (
      select text_content, coalesce(
        (select candidate from (
          select match[1] as candidate, passage_number
          from regexp_matches(text_content, ${PASSAGE_PATTERN}, 'g') with ordinality as matches(match, passage_number)
          where to_search_terms(match[1]) @@ ${query} limit ${sql.lit(MAX_RANKED_PASSAGE_COUNT)}
        ) as candidates order by ts_rank(to_search_terms(candidate), ${query}) desc, passage_number limit 1),
        substring(text_content from ${PASSAGE_PATTERN}::text)) as passage
      from plan_document_files join stored_files on stored_files.id = file_id
      where document_id = plan_versions.document_id and text_content <> ''
      limit 1
    ) as passages)`;
}

/** Joins the consecutive words of `passage` that have the same `isMatch`. */
export function createSnippet(passage: Passage | null): SnippetPart[] {
  if (passage === null) return [];
  const ellipsis = { text: '…', isMatch: false };
  const words = [
    ...(passage.isFirst ? [] : [ellipsis]),
    ...passage.words,
    ...(passage.isLast ? [] : [ellipsis]),
  ];
  const parts: SnippetPart[] = [];
  const appendText = (text: string, isMatch: boolean): void => {
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += text;
    else parts.push({ text, isMatch });
  };
  for (const { text, isMatch } of words) {
    const lastPart = parts.at(-1);
    if (lastPart) appendText(' ', isMatch && lastPart.isMatch);
    appendText(text, isMatch);
  }
  return parts;
}
