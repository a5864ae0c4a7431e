import { DomainError } from '@lesson-tracker/domain/errors';
import type { ImportAnswers, ImportTerm } from '@lesson-tracker/domain/schemas/timetable-imports';
import { sql, type Updateable } from 'kysely';

import {
  createContext,
  type MemberActor,
  type MemberContext,
  runTransaction,
  type Services,
} from '../../context';
import type { Database, Tables } from '../../database/database';
import { publishToSchool } from '../../events';
import type { Job } from '../../job';
import { acquireScheduleLock } from '../classes/overlap';
import { notifyMembers } from '../notifications/notify';
import { BATCH_WRITERS } from './batch-writers';
import { matchImportedClasses } from './pipeline/stored-schedule';
import { saveTerm } from './terms';

const MIN_ANALYZED_CLASS_COUNT = 1000;

interface ImportRun {
  id: string;
  revision: number;
  term: ImportTerm;
  /** The administrator who confirmed it. */
  actor: MemberActor;
}

/** Has no effect once the import has left the `running` state or has been replaced. */
async function updateRun(
  database: Database,
  { id, revision }: ImportRun,
  fields: Updateable<Tables['timetableImports']>,
): Promise<void> {
  await database
    .updateTable('timetableImports')
    .set(fields)
    .where((builder) => builder.and({ id, revision, state: 'running' }))
    .execute();
}

/**
 * Writes outside the import's transaction, so that requests see it. The import does not wait for the write,
 * since requests that wait for its locks may hold every other connection.
 */
function reportProgress(
  { database, clock, logger }: Services,
  run: ImportRun,
  progressPercent: number,
): void {
  updateRun(database, run, { progressPercent, updatedAt: clock.getNow().toISOString() }).catch(
    (error: unknown) => logger.warn(error, `Cannot store the progress of timetable import ${run.id}`),
  );
}

/** The next import asks for its term, and finds the assigned teachers in `timetableTeacherNames`. */
function getRememberedAnswers(answers: ImportAnswers): ImportAnswers {
  const teachers = Object.entries(answers.teachers ?? {}).filter(
    ([, assignment]) => assignment === 'excluded',
  );
  const readerOptions = { ...answers.readerOptions, termName: undefined };
  return { ...answers, readerOptions, term: undefined, teachers: Object.fromEntries(teachers) };
}

async function applyImport(context: MemberContext, run: ImportRun): Promise<void> {
  const { database, services } = context;
  const { schoolId } = context.actor;
  await acquireScheduleLock(context, schoolId);
  const draft = await database
    .selectFrom('timetableImports')
    .select(['readingJson', 'answers'])
    .where((builder) => builder.and({ id: run.id, revision: run.revision, state: 'running' }))
    .executeTakeFirst();
  if (draft === undefined) return;
  await sql`
    select count(*) from (
      select from class_sessions where ${matchImportedClasses(schoolId, run.term)} order by id for no key update
    ) as locked`.execute(database);
  const { counts, affectedStaffIds, batches } = await services.timetableProcessor.planImport({
    ...draft,
    schoolId,
  });

  const term = await saveTerm(context, run.term.termId, run.term);
  // Classes can move past each other across batches.
  await sql`set constraints class_sessions_no_overlap deferred`.execute(database);
  for (const [index, { operation, rowsJson }] of batches.entries()) {
    reportProgress(services, run, Math.floor((100 * (index + 1)) / (batches.length + 1)));
    await BATCH_WRITERS[operation](context, rowsJson, term.id);
  }
  // Reports are several times slower without statistics of the new rows, and autovacuum collects them only
  // once a tenth of the table has changed.
  if (counts.createdCount >= MIN_ANALYZED_CLASS_COUNT)
    context.runAfterCommit(() => sql`analyze class_sessions`.execute(services.database));

  const recipients = { staffIds: affectedStaffIds };
  await notifyMembers(context, { type: 'timetable_changed', schoolId, recipients, refId: term.id });
  publishToSchool(context, 'schedule_changed');
  publishToSchool(context, 'members_changed');
  await updateRun(database, run, {
    state: 'done',
    progressPercent: 100,
    counts: JSON.stringify(counts),
    answers: JSON.stringify(getRememberedAnswers(draft.answers)),
    updatedAt: services.clock.getNow().toISOString(),
  });
}

export const importTimetableJob: Job<ImportRun> = {
  name: 'import_timetable',
  async runJob({ services }, run) {
    try {
      await runTransaction(createContext(services, run.actor), (context) => applyImport(context, run));
    } catch (error) {
      const { status, message } = error instanceof DomainError ? error : new DomainError('internal_error');
      if (status >= 500) services.logger.error(error, `Timetable import ${run.id} failed`);
      await updateRun(services.database, run, { state: 'failed', errorMessage: message });
    }
  },
};

export const timetableJobs: Job[] = [importTimetableJob];
