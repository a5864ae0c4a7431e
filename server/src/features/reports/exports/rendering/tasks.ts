import { Readable } from 'node:stream';

import { DomainError } from '@lesson-tracker/domain/errors';

import type { Database } from '../../../../database/database';
import { loadReport } from '../../figures';
import { getArchivePath } from '../names';
import { generateArchiveEntries } from './archive';
import { loadClassRecords } from './class-records';
import { renderRegister } from './register';
import type { ExportSource } from './source';
import { createZipStream } from './zip-stream';

const HEARTBEAT_INTERVAL_MS = 1000;

export async function renderTeacherRegister(source: ExportSource): Promise<Buffer> {
  const teacher = await source.database
    .selectFrom('staffProfiles')
    .select(['id', 'displayName'])
    .where('id', '=', source.scope.teacherId ?? null)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  const { totals } = await loadReport(source, source.scope, []);
  const records = await loadClassRecords(source, teacher.id);
  return renderRegister(source, { teacherName: teacher.displayName, figures: totals, records });
}

/** Returns the size in bytes. `liveDatabase` is outside the snapshot, so that requests see the progress. */
export async function storeArchive(
  source: ExportSource & { buildId: string },
  liveDatabase: Database,
): Promise<number> {
  const { buildId, fileStorage, now } = source;
  const startMs = performance.now();
  let lastHeartbeatMs = 0;
  let progressPercent = 0;
  let sizeBytes = 0;

  async function* generateChunks(): AsyncIterable<Buffer> {
    const entries = generateArchiveEntries(source, (fraction) => {
      progressPercent = Math.floor(99 * fraction);
    });
    for await (const chunk of createZipStream(entries) as AsyncIterable<Buffer>) {
      sizeBytes += chunk.length;
      yield chunk;
      const elapsedMs = performance.now() - startMs;
      if (elapsedMs - lastHeartbeatMs < HEARTBEAT_INTERVAL_MS) continue;
      lastHeartbeatMs = elapsedMs;
      await liveDatabase
        .updateTable('inspectionFiles')
        .set({ progressPercent, heartbeatAt: new Date(now.getTime() + elapsedMs).toISOString() })
        .where('buildId', '=', buildId)
        .returning('id')
        .executeTakeFirstOrThrow(() => new Error(`Build ${buildId} was cancelled or restarted`));
    }
  }

  await fileStorage.writeFile(
    getArchivePath(buildId),
    Readable.from(generateChunks(), { objectMode: false }),
  );
  return sizeBytes;
}
