import type { Page } from '@lesson-tracker/domain/schemas/common';
import type { PlanSearchQuery, PlanSearchResult } from '@lesson-tracker/domain/schemas/search';
import { sql } from 'kysely';
import * as z from 'zod';

import { matchVisibleClasses } from '../../../access';
import type { MemberContext } from '../../../context';
import { createPage, parseCursor } from '../../../database/pagination';
import { selectDocumentFiles } from '../../plans/documents';
import { findMatchingDocuments, matchByReading } from './matching-documents';
import { createSnippet, selectPassage } from './snippet';
import { createTextQueries } from './text-queries';

// Also the maximum, since the snippet of each result reads its document's text.
const PAGE_SIZE = 20;

export async function searchPlans(
  context: MemberContext,
  { text, cursor, limit = PAGE_SIZE }: PlanSearchQuery,
): Promise<Page<PlanSearchResult>> {
  const pageSize = Math.min(limit, PAGE_SIZE);
  const sortKey = parseCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER;
  const queries = await createTextQueries(context, text);
  if (queries === null) return { items: [], nextCursor: null };
  const sequenceNumbers = await findMatchingDocuments(context, queries.entryQuery, sortKey, pageSize + 1);

  const rows = await context.database
    .selectFrom(
      sql<{
        sequenceNumber: number;
      }>`(select unnest((select ${sequenceNumbers}::bigint[])) as sequence_number)`.as('documents'),
    )
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('planSearchEntries')
        .innerJoin('planVersions', 'planVersions.id', 'planVersionId')
        .innerJoin('classSessions', 'classSessions.id', 'classId')
        .innerJoin('staffProfiles', 'staffProfiles.id', 'teacherId')
        .select(['documentId', 'classId', 'version', 'subject', 'group', 'startAt', 'planStatus'])
        .select(['cancelled', 'displayName as teacherName'])
        .select(sql<boolean>`version < latest_plan_version`.as('isReplaced'))
        .whereRef('documentSequenceNumber', '=', 'documents.sequenceNumber')
        .where(matchByReading(queries.entryQuery))
        .where(matchVisibleClasses(context.actor))
        .orderBy('isReplaced')
        .orderBy('cancelled')
        .orderBy('startAt', 'desc')
        .limit(sql.lit(1))
        .as('planVersions'),
    )
    .selectAll()
    .select([
      selectDocumentFiles('planVersions.documentId').as('files'),
      selectPassage(queries.snippetQuery).as('passage'),
    ])
    .orderBy('sequenceNumber', 'desc')
    .execute();

  const { items, nextCursor } = createPage(rows, pageSize, (row) => row.sequenceNumber);
  return {
    items: items.map(({ sequenceNumber: _sequenceNumber, passage, ...result }) => ({
      ...result,
      snippet: createSnippet(passage),
    })),
    nextCursor,
  };
}
