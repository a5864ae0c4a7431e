import { idSchema } from '@lesson-tracker/domain/schemas/common';
import { type RawBuilder, sql } from 'kysely';

import { type Context, runTransaction } from '../../../context';
import { matchAnyId } from '../../../database/expressions';
import { enqueueJob, type Job } from '../../../job';
import { EXPORTS_DIRECTORY, parseOwnerId } from '../../files/storage-paths';
import { getBuildDirectory } from './names';
import type { ExportRenderer } from './renderer';

const FILE_LIFETIME_MS = 24 * 3_600_000;
const MAX_FAILURE_COUNT = 3;
const HEARTBEAT_TIMEOUT_MS = 2 * 60_000;
const BUSY_RETRY_DELAY_MS = 1000;

/** The columns that start a row's build again. The cleanup job deletes the bytes of its previous `buildId`. */
export const NEW_BUILD = { buildId: sql<string>`gen_random_uuid()`, progressPercent: 0, sizeBytes: null };

/** An instance builds one file at a time, so that builds cannot occupy all of its job workers. */
const busyRenderers = new WeakSet<ExportRenderer>();

export function getExpiryTime(now: Date): string {
  return new Date(now.getTime() + FILE_LIFETIME_MS).toISOString();
}

export function enqueueBuild(context: Context, buildId: string, delayMs: number = 0): Promise<void> {
  return enqueueJob(context, buildJob, { buildId }, { key: `inspection:${buildId}`, priority: 2, delayMs });
}

export function enqueueCleanup(context: Context): Promise<void> {
  return enqueueJob(context, cleanupJob, {});
}

/** Counts a failure for each running build that meets `condition`, and retries it up to MAX_FAILURE_COUNT. */
function recordFailures(jobContext: Context, condition: RawBuilder<boolean>): Promise<void> {
  return runTransaction(jobContext, async (context) => {
    const files = await context.database
      .updateTable('inspectionFiles')
      .set({
        ...NEW_BUILD,
        failureCount: sql`failure_count + 1`,
        state: sql`case when failure_count + 1 < ${MAX_FAILURE_COUNT} then 'queued' else 'failed' end`,
      })
      .where('state', '=', 'building')
      .where(condition)
      .returning(['buildId', 'state'])
      .execute();
    if (files.length > 0) await enqueueCleanup(context);
    for (const { buildId, state } of files) if (state === 'queued') await enqueueBuild(context, buildId);
  });
}

async function buildInspectionFile(context: Context, buildId: string): Promise<void> {
  const { database, now, services } = context;
  const file = await database
    .updateTable('inspectionFiles')
    .set({ state: 'building', heartbeatAt: now.toISOString() })
    .where((builder) => builder.and({ buildId, state: 'queued' }))
    .returning(['schoolId', 'from', 'to', 'timeZone', 'teacherId', 'subject'])
    .executeTakeFirst();
  if (file === undefined) return;
  const scope = { ...file, teacherId: file.teacherId ?? undefined, subject: file.subject ?? undefined };
  try {
    const sizeBytes = await services.exportRenderer.buildArchive({ scope, now, buildId });
    await database
      .updateTable('inspectionFiles')
      .set({
        state: 'ready',
        progressPercent: 100,
        sizeBytes,
        expiresAt: getExpiryTime(services.clock.getNow()),
      })
      .where('buildId', '=', buildId)
      .execute();
  } catch (error) {
    services.logger.warn({ err: error, buildId }, 'Inspection file build did not finish');
    await recordFailures(context, sql`build_id = ${buildId}`);
  }
  // The row may have been deleted or restarted during the build.
  await enqueueCleanup(context);
}

const buildJob: Job<{ buildId: string }> = {
  name: 'build_inspection_file',
  async runJob(context, { buildId }) {
    const { exportRenderer } = context.services;
    if (busyRenderers.has(exportRenderer)) return enqueueBuild(context, buildId, BUSY_RETRY_DELAY_MS);
    busyRenderers.add(exportRenderer);
    await buildInspectionFile(context, buildId).finally(() => busyRenderers.delete(exportRenderer));
  },
};

/** Replaces the jobs of a killed instance, which the queue keeps locked for four hours. */
const resumeJob: Job = {
  name: 'resume_inspection_files',
  schedule: '*/2 * * * *',
  async runJob(context) {
    const { database, now } = context;
    const files = await database
      .selectFrom('inspectionFiles')
      .select('buildId')
      .where('state', '=', 'queued')
      .execute();
    for (const { buildId } of files) await enqueueBuild(context, buildId);
    await recordFailures(context, sql`heartbeat_at < ${new Date(now.getTime() - HEARTBEAT_TIMEOUT_MS)}`);
  },
};

/** Deletes expired rows, and the bytes that no row refers to. */
const cleanupJob: Job = {
  name: 'delete_inspection_files',
  schedule: '*/10 * * * *',
  async runJob({ database, now, services: { fileStorage } }) {
    await database.deleteFrom('inspectionFiles').where('expiresAt', '<=', now.toISOString()).execute();
    const buildIds = new Set<string>();
    for await (const { path } of fileStorage.listFiles(EXPORTS_DIRECTORY)) {
      const { data: buildId } = idSchema.safeParse(parseOwnerId(path));
      if (buildId) buildIds.add(buildId);
    }
    const files = await database
      .selectFrom('inspectionFiles')
      .select('buildId')
      .where('buildId', '=', matchAnyId([...buildIds]))
      .execute();
    for (const { buildId } of files) buildIds.delete(buildId);
    for (const buildId of buildIds) await fileStorage.deleteDirectory(getBuildDirectory(buildId));
  },
};

export const exportJobs: Job[] = [buildJob, resumeJob, cleanupJob];
