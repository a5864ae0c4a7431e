import type { Page } from '@lesson-tracker/domain/schemas/common';
import type {
  evidenceQueueQuerySchema,
  WaitingEvidence,
} from '@lesson-tracker/domain/schemas/evidence-queue';
import { sql } from 'kysely';
import type * as z from 'zod';

import type { MemberContext } from '../../context';
import { fetchClassPage, selectVisibleClasses } from '../classes/queries';
import { matchQueueFilter } from '../classes/queue-filter';
import { matchReviewableClasses } from '../classes/reviewable';
import { THUMBNAIL_NAME } from '../files/storage-paths';
import { signPreviewUrl } from '../files/urls';
import { loadLatestSubmissionIds, loadPhotosByClassId } from './records';

const DEFAULT_PAGE_SIZE = 50;

/** A condition on `classSessions`, written as the predicate of its partial index. */
const EVIDENCE_WAITING = sql<boolean>`evidence_status = 'Received' and not cancelled`;

export async function countWaitingEvidence({ database, actor }: MemberContext): Promise<number> {
  const { rowCount } = await database
    .selectFrom('classSessions')
    .select(sql<number>`count(*)`.as('rowCount'))
    .where('schoolId', '=', actor.schoolId)
    .where(EVIDENCE_WAITING)
    .where(matchReviewableClasses(actor))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function listWaitingEvidence(
  context: MemberContext,
  { cursor, limit = DEFAULT_PAGE_SIZE, ...filter }: z.output<typeof evidenceQueueQuerySchema>,
): Promise<Page<WaitingEvidence>> {
  const query = selectVisibleClasses(context)
    .where(EVIDENCE_WAITING)
    .where(matchReviewableClasses(context.actor))
    .where(matchQueueFilter(filter));
  const { items: classes, nextCursor } = await fetchClassPage(context, query, { cursor, limit });
  const classIds = classes.map(({ id }) => id);
  const submissionIdsByClassId = await loadLatestSubmissionIds(context, classIds);
  const photosByClassId = await loadPhotosByClassId(context, classIds);

  const items = classes.map(async (classSession) => {
    const evidenceSubmissionId = submissionIdsByClassId.get(classSession.id);
    if (evidenceSubmissionId === undefined)
      throw new Error(`Class ${classSession.id} is Received without a submission`);
    const classPhotos = photosByClassId.get(classSession.id) ?? [];
    const photos = await Promise.all(
      classPhotos
        .filter((photo) => photo.evidenceSubmissionId === evidenceSubmissionId)
        .map(async ({ storagePath: _storagePath, ...photo }) => ({
          ...photo,
          thumbnailUrl: await signPreviewUrl(context, photo.fileId, THUMBNAIL_NAME),
        })),
    );
    return {
      ...classSession,
      evidenceSubmissionId,
      photos,
      earlierPhotoCount: classPhotos.length - photos.length,
    };
  });
  return { items: await Promise.all(items), nextCursor };
}
