import { DomainError } from '@lesson-tracker/domain/errors';
import { getClassStaffIds } from '@lesson-tracker/domain/rules/permissions';
import { sql, type Updateable } from 'kysely';

import type { Context } from '../../context';
import type { Tables } from '../../database/database';
import { publishEvent } from '../../events';
import { enqueueJob, type Job } from '../../job';
import { listFileClasses } from './file-classes';
import { renderPreviewBatches } from './preview-batches';

const STALLED_PREVIEW_AGE_MS = 20 * 60_000;
const MAX_RESUMED_PREVIEW_COUNT = 100;

async function updatePendingFile(
  context: Context,
  { id: fileId, schoolId }: { id: string; schoolId: string },
  changes: Updateable<Tables['storedFiles']>,
): Promise<void> {
  await context.database
    .updateTable('storedFiles')
    .set(changes)
    .where((builder) => builder.and({ id: fileId, previewState: 'pending' }))
    .execute();
  const staffIds = (await listFileClasses(context, fileId)).flatMap(getClassStaffIds);
  publishEvent(context, { schoolId, roles: ['admin'], staffIds }, { type: 'file_changed', fileId });
}

export const renderPreviewJob: Job<{ fileId: string }> = {
  name: 'render_preview',
  async runJob(context, { fileId }, attempt) {
    const file = await context.database
      .selectFrom('storedFiles')
      .select(['id', 'schoolId', 'storagePath', 'mimeType'])
      .where((builder) => builder.and({ id: fileId, previewState: 'pending' }))
      .executeTakeFirst();
    if (file === undefined) return;

    const preview = await renderPreviewBatches(context.services, file, (pageAspectRatios) =>
      updatePendingFile(context, file, { pageAspectRatios }),
    ).catch((error: Error) => {
      const isRefusal = error instanceof DomainError && error.status < 500;
      if (!isRefusal && !attempt.isLast) throw error;
      context.services.logger.warn({ err: error, fileId }, 'Preview failed');
      return null;
    });
    await updatePendingFile(
      context,
      file,
      preview ? { ...preview, previewState: 'ready' } : { pageAspectRatios: [], previewState: 'unavailable' },
    );
  },
};

export function enqueuePreview(context: Context, fileId: string): Promise<void> {
  return enqueueJob(
    context,
    renderPreviewJob,
    { fileId },
    { key: `preview:${fileId}`, maxAttempts: 3, priority: 1 },
  );
}

/** A preview stays pending if the database failed during the last attempt of its job. */
export const resumePreviewsJob: Job = {
  name: 'resume_previews',
  schedule: '*/20 * * * *',
  async runJob(context) {
    const files = await context.database
      .selectFrom('storedFiles')
      .select('id')
      .where('previewState', '=', sql.lit('pending'))
      .where('createdAt', '<', new Date(context.now.getTime() - STALLED_PREVIEW_AGE_MS).toISOString())
      .orderBy('createdAt')
      .limit(MAX_RESUMED_PREVIEW_COUNT)
      .execute();
    for (const { id } of files) await enqueuePreview(context, id);
  },
};
