import { randomUUID } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import {
  type ImportAnswers,
  type ImportPreview,
  TIMETABLE_TOO_LARGE_MESSAGE,
  type TimetableFile,
  type TimetableImport,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import { MAX_TIMETABLE_BYTES } from '@lesson-tracker/domain/schemas/timetable-slots';
import { type Expression, type Selectable, sql } from 'kysely';

import type { MemberContext } from '../../context';
import type { Tables } from '../../database/database';
import { enqueueJob } from '../../job';
import { importTimetableJob } from './jobs';

/** A run that reports no progress for this long ended with its server process. */
const RUN_TIMEOUT_MS = 5 * 60_000;
const IMPORT_COLUMNS = [
  'id',
  'fileName',
  'state',
  'progressPercent',
  'counts',
  'errorMessage',
  'updatedAt',
] as const;
const DRAFT_STATE = { state: 'draft', progressPercent: 0, counts: null, errorMessage: null } as const;

type ImportRow = Selectable<Tables['timetableImports']>;

/** A condition on `timetableImports`: no run is in progress. */
function matchIdleImport({ now }: MemberContext): Expression<boolean> {
  const expiry = new Date(now.getTime() - RUN_TIMEOUT_MS);
  return sql<boolean>`(timetable_imports.state <> 'running' or timetable_imports.updated_at < ${expiry})`;
}

function requireImport<Column extends keyof ImportRow>(
  { database, actor }: MemberContext,
  importId: string,
  columns: Column[],
): Promise<Pick<ImportRow, Column>> {
  return database
    .selectFrom('timetableImports')
    .select<keyof ImportRow>(columns)
    .where('id', '=', importId)
    .where('schoolId', '=', actor.schoolId)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
}

export async function getCurrentImport({
  database,
  actor,
  now,
}: MemberContext): Promise<TimetableImport | null> {
  const row = await database
    .selectFrom('timetableImports')
    .select(IMPORT_COLUMNS)
    .where('schoolId', '=', actor.schoolId)
    .executeTakeFirst();
  if (row?.state === 'running' && now.getTime() - Date.parse(row.updatedAt) > RUN_TIMEOUT_MS) {
    return { ...row, state: 'failed', errorMessage: 'The server was interrupted.' };
  }
  return row ?? null;
}

/** Replaces the school's import, and keeps its answers except the term and the part of the file. */
export async function createImport(context: MemberContext, file: TimetableFile): Promise<TimetableImport> {
  const { database, services, now } = context;
  const { schoolId } = context.actor;
  const content = Buffer.from(file.content, file.encoding);
  if (content.length > MAX_TIMETABLE_BYTES) {
    throw new DomainError('payload_too_large', { message: TIMETABLE_TOO_LARGE_MESSAGE });
  }
  const previous = await database
    .selectFrom('timetableImports')
    .select('answers')
    .where('schoolId', '=', schoolId)
    .executeTakeFirst();
  const readerOptions = { ...previous?.answers.readerOptions, sheet: undefined, termName: undefined };
  const readingJson = await services.timetableProcessor.readFile({ content, options: readerOptions });
  const row = {
    ...DRAFT_STATE,
    id: randomUUID(),
    fileName: file.fileName,
    answers: JSON.stringify({ ...previous?.answers, readerOptions, term: undefined }),
    updatedAt: now.toISOString(),
  };
  return database
    .insertInto('timetableImports')
    .values({ ...row, schoolId, content, readingJson })
    .onConflict((conflict) =>
      conflict
        .column('schoolId')
        .doUpdateSet({ ...row, content: sql`excluded.content`, readingJson: sql`excluded.reading_json` })
        .where(matchIdleImport(context)),
    )
    .returning(IMPORT_COLUMNS)
    .executeTakeFirstOrThrow(
      () =>
        new DomainError('conflict', { message: 'Another import is running. Wait until it has finished.' }),
    );
}

export async function getImportPreview(context: MemberContext, importId: string): Promise<ImportPreview> {
  const { revision, ...request } = await requireImport(context, importId, [
    'schoolId',
    'readingJson',
    'answers',
    'revision',
  ]);
  return { ...(await context.services.timetableProcessor.previewImport(request)), revision };
}

/** Writes `fields` and returns the new revision, or throws 409 unless the import is idle and at `revision`. */
async function updateImport(
  context: MemberContext,
  { id, revision }: Pick<ImportRow, 'id' | 'revision'>,
  fields: { state: 'running' } | { answers: string; readingJson: string | undefined },
): Promise<number> {
  const row = await context.database
    .updateTable('timetableImports')
    .set({ ...DRAFT_STATE, ...fields, revision: revision + 1, updatedAt: context.now.toISOString() })
    .where((builder) => builder.and({ id, revision }))
    .where(matchIdleImport(context))
    .returning('revision')
    .executeTakeFirstOrThrow(() => new DomainError('conflict'));
  return row.revision;
}

/** Saves the answers only once they have produced a preview, so that none can make the draft unreadable. */
export async function saveImportAnswers(
  context: MemberContext,
  importId: string,
  newAnswers: ImportAnswers,
): Promise<ImportPreview> {
  const { timetableProcessor } = context.services;
  const draft = await requireImport(context, importId, [
    'id',
    'schoolId',
    'readingJson',
    'answers',
    'revision',
  ]);
  const answers = { ...draft.answers, ...newAnswers };
  const options = newAnswers.readerOptions;
  const readingJson =
    options &&
    (await timetableProcessor.readFile({
      ...(await requireImport(context, importId, ['content'])),
      options,
    }));
  const preview = await timetableProcessor.previewImport({
    schoolId: draft.schoolId,
    readingJson: readingJson ?? draft.readingJson,
    answers,
  });
  return {
    ...preview,
    revision: await updateImport(context, draft, { answers: JSON.stringify(answers), readingJson }),
  };
}

export async function confirmImport(
  context: MemberContext,
  id: string,
  previewRevision: number,
): Promise<void> {
  const draft = await requireImport(context, id, ['id', 'answers', 'revision']);
  const { term } = draft.answers;
  if (draft.revision !== previewRevision) throw new DomainError('conflict');
  if (term === undefined) throw new DomainError('conflict', { message: "Enter the term's dates first." });
  const revision = await updateImport(context, draft, { state: 'running' });
  await enqueueJob(
    context,
    importTimetableJob,
    { id, revision, term, actor: context.actor },
    { maxAttempts: 1 },
  );
}
