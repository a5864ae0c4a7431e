import { DomainError } from '@lesson-tracker/domain/errors';
import { getClassStaffIds } from '@lesson-tracker/domain/rules/permissions';
import type { Download, InspectionFile } from '@lesson-tracker/domain/schemas/exports';
import type { ReportFilter } from '@lesson-tracker/domain/schemas/reports';
import { type RawBuilder, sql } from 'kysely';

import type { LockedClass } from '../../../access';
import type { MemberContext } from '../../../context';
import { matchAnyId } from '../../../database/expressions';
import type { ReportScope } from '../report-scope';
import { countClassFiles } from './file-count';
import { enqueueBuild, enqueueCleanup, getExpiryTime, NEW_BUILD } from './jobs';
import { formatExportName, getArchivePath, getScopeDates } from './names';
import { resolveRecordScope } from './record-scope';

const MAX_FILE_COUNT_PER_MEMBER = 10;
const MAX_ARCHIVED_FILE_COUNT = 150_000;

const TEACHER_NAME = sql<string | null>`(select display_name from staff_profiles where id = teacher_id)`;

/** A former administrator keeps only the files about themselves. */
function matchAccessibleFiles({ actor, now }: MemberContext): RawBuilder<boolean> {
  return sql`(school_id = ${actor.schoolId} and user_id = ${actor.userId} and expires_at > ${now}
    and (${actor.role === 'admin'} or teacher_id = ${actor.staffId}))`;
}

/** With this lock, a photo's removal either sees a new row or commits before that row's build starts. */
async function acquireExportLock({ database, actor }: MemberContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`exports:${actor.schoolId}`}, 0))`.execute(
    database,
  );
}

async function requireArchivableScope({ database }: MemberContext, scope: ReportScope): Promise<void> {
  const { classCount, fileCount } = await countClassFiles(database, scope);
  if (classCount === 0)
    throw new DomainError('conflict', {
      message: 'There are no classes to export. Choose other dates or filters.',
    });
  if (fileCount > MAX_ARCHIVED_FILE_COUNT) {
    throw new DomainError('invalid_input', {
      message: `An inspection file holds up to ${MAX_ARCHIVED_FILE_COUNT.toLocaleString('en')} plans and photos. Choose fewer weeks, one subject or one teacher.`,
    });
  }
}

export async function listInspectionFiles(context: MemberContext): Promise<InspectionFile[]> {
  const rows = await context.database
    .selectFrom('inspectionFiles')
    .select(['id', 'from', 'to', 'timeZone', 'subject', 'state', 'progressPercent', 'sizeBytes', 'expiresAt'])
    .select(TEACHER_NAME.as('teacherName'))
    .where(matchAccessibleFiles(context))
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return rows.map(({ from, to, timeZone, ...file }) => ({
    ...file,
    ...getScopeDates({ from, to, timeZone }),
  }));
}

/** Replaces the actor's earlier file with the same filter. */
export async function createInspectionFile(
  context: MemberContext,
  filter: ReportFilter,
): Promise<{ id: string }> {
  const { database, actor, now } = context;
  await database
    .selectFrom('members')
    .select('userId')
    .where('userId', '=', actor.userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  const { scope } = await resolveRecordScope(context, filter);
  await requireArchivableScope(context, scope);
  await acquireExportLock(context);
  const { numDeletedRows } = await database
    .deleteFrom('inspectionFiles')
    .where(matchAccessibleFiles(context))
    .where((builder) => builder.and({ from: scope.from, to: scope.to }))
    .where('teacherId', 'is not distinct from', scope.teacherId ?? null)
    .where('subject', 'is not distinct from', scope.subject ?? null)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await enqueueCleanup(context);
  if ((await listInspectionFiles(context)).length >= MAX_FILE_COUNT_PER_MEMBER) {
    throw new DomainError('conflict', {
      message: `You can keep ${MAX_FILE_COUNT_PER_MEMBER} inspection files at a time. Delete one first.`,
    });
  }
  const { id, buildId } = await database
    .insertInto('inspectionFiles')
    .values({ ...scope, userId: actor.userId, expiresAt: getExpiryTime(now) })
    .returning(['id', 'buildId'])
    .executeTakeFirstOrThrow();
  await enqueueBuild(context, buildId);
  return { id };
}

export async function getInspectionFileDownload(context: MemberContext, id: string): Promise<Download> {
  const file = await context.database
    .selectFrom('inspectionFiles')
    .select(['from', 'to', 'timeZone', 'state', 'buildId', TEACHER_NAME.as('teacherName')])
    .where('id', '=', id)
    .where(matchAccessibleFiles(context))
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  if (file.state !== 'ready')
    throw new DomainError('conflict', { message: 'This inspection file is not ready.' });
  const fileName = `${formatExportName('Inspection file', file, file.teacherName)}.zip`;
  const mimeType = 'application/zip';
  const grant = { path: getArchivePath(file.buildId), fileName, mimeType };
  return { url: await context.services.fileStorage.createReadUrl(grant, context.now), fileName, mimeType };
}

export async function deleteInspectionFile(context: MemberContext, id: string): Promise<void> {
  await context.database
    .deleteFrom('inspectionFiles')
    .where('id', '=', id)
    .where(matchAccessibleFiles(context))
    .returning('id')
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  await enqueueCleanup(context);
}

/** Discards and builds again each inspection file that may hold a photo of `classSession`. */
export async function rebuildInspectionFiles(
  context: MemberContext,
  classSession: LockedClass,
): Promise<void> {
  await acquireExportLock(context);
  // Evidence fixes the time and the staff of a class, but not its subject.
  const files = await context.database
    .updateTable('inspectionFiles')
    .set({ ...NEW_BUILD, state: 'queued' })
    .where('schoolId', '=', classSession.schoolId)
    .where('state', '!=', 'failed')
    .where('from', '<=', classSession.startAt)
    .where('to', '>', classSession.startAt)
    .where((builder) =>
      builder('teacherId', 'is', null).or('teacherId', '=', matchAnyId(getClassStaffIds(classSession))),
    )
    .returning('buildId')
    .execute();
  if (files.length > 0) await enqueueCleanup(context);
  for (const { buildId } of files) await enqueueBuild(context, buildId);
}
