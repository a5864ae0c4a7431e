import { DomainError } from '@lesson-tracker/domain/errors';
import { getClassStaffIds } from '@lesson-tracker/domain/rules/permissions';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { publishEvent } from '../../events';
import { enqueueJob, type Job } from '../../job';
import { listFileClasses } from './file-classes';
import { runConversion, storeOutputFiles } from './run-conversion';
import { getPreviewPath } from './storage-paths';

const STALLED_PREVIEW_AGE_MS = 20 * 60_000;
const MAX_RESUMED_PREVIEW_COUNT = 100;

export const renderPreviewJob: Job<{ fileId: string }> = {
  name: 'render_preview',
  async runJob(context, { fileId }, attempt) {
    const { fileStorage, fileConverter, logger } = context.services;
    const pendingFile = { id: fileId, previewState: 'pending' } as const;
    const file = await context.database
      .selectFrom('storedFiles')
      .select(['schoolId', 'storagePath', 'mimeType'])
      .where((builder) => builder.and(pendingFile))
      .executeTakeFirst();
    if (file === undefined) return;

    const preview = await runConversion(fileStorage, file.storagePath, async (paths) => {
      const result = await fileConverter.renderPreview({ ...paths, mimeType: file.mimeType });
      await storeOutputFiles(fileStorage, paths, (name) => getPreviewPath(fileId, name));
      return result;
    }).catch((error: Error) => {
      const isRefusal = error instanceof DomainError && error.status < 500;
      if (!isRefusal && !attempt.isLast) throw error;
      logger.warn({ err: error, fileId }, 'Preview failed');
      return null;
    });

    await context.database
      .updateTable('storedFiles')
      .set({ ...preview, previewState: preview ? 'ready' : 'unavailable' })
      .where((builder) => builder.and(pendingFile))
      .execute();
    const staffIds = (await listFileClasses(context, fileId)).flatMap(getClassStaffIds);
    publishEvent(
      context,
      { schoolId: file.schoolId, roles: ['admin'], staffIds },
      { type: 'file_changed', fileId },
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
