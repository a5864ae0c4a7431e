import { DomainError } from '@lesson-tracker/domain/errors';
import type { Page, PageQuery } from '@lesson-tracker/domain/schemas/common';
import type { StoredFile } from '@lesson-tracker/domain/schemas/files';
import type { PlanDocument } from '@lesson-tracker/domain/schemas/plans';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import { matchVisibleClasses } from '../../access';
import type { MemberContext } from '../../context';
import { createPage, parseCursor } from '../../database/pagination';

const DEFAULT_PAGE_SIZE = 30;

/** Selects, in page order, the files of the document whose id is in `documentIdColumn`. */
export function selectDocumentFiles(documentIdColumn: string): RawBuilder<StoredFile[]> {
  return sql<StoredFile[]>`(
    select json_agg(
      json_build_object('id', file.id, 'fileName', file_name, 'mimeType', mime_type, 'sizeBytes', size_bytes)
      order by page_number)
    from plan_document_files page join stored_files file on file.id = page.file_id
    where page.document_id = ${sql.ref(documentIdColumn)})`;
}

/** Throws 403 unless `documentId` is a plan version of a class that the actor can view. */
export async function requireReadableDocument(
  { database, actor }: MemberContext,
  documentId: string,
): Promise<void> {
  await database
    .selectFrom('planVersions')
    .innerJoin('classSessions', 'classSessions.id', 'classId')
    .select('documentId')
    .where('documentId', '=', documentId)
    .where(matchVisibleClasses(actor))
    .limit(1)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
}

export async function listPlanDocuments(
  { database, actor }: MemberContext,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<PlanDocument>> {
  const rows = await database
    .selectFrom('planDocuments')
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('planVersions')
        .innerJoin('classSessions', 'classSessions.id', 'classId')
        .select(['subject', 'group', 'startAt'])
        .whereRef('documentId', '=', 'planDocuments.id')
        .where(matchVisibleClasses(actor))
        .orderBy('startAt', 'desc')
        .limit(1)
        .as('latestClass'),
    )
    .select(['id', 'sequenceNumber', 'createdAt', 'subject', 'group', 'startAt'])
    .select(selectDocumentFiles('planDocuments.id').as('files'))
    .where('uploadedBy', '=', actor.staffId)
    .where('sequenceNumber', '<', parseCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, limit, (row) => row.sequenceNumber);
  return { items: items.map(({ sequenceNumber: _sequenceNumber, ...document }) => document), nextCursor };
}
