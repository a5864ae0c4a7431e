import { DomainError } from '@lesson-tracker/domain/errors';
import { canApplyPlanAction } from '@lesson-tracker/domain/rules/plans';
import type { submitPlanBodySchema } from '@lesson-tracker/domain/schemas/plans';
import { sql } from 'kysely';
import type * as z from 'zod';

import { lockPermittedClasses } from '../../access';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { publishClassChanges } from '../../events';
import { type CommitRequest, commitUploads, deriveSubmissionId } from '../files/commit';
import { notifyAboutClasses } from '../notifications/notify';
import { requireReadableDocument } from './documents';

type PlanSubmission = z.input<typeof submitPlanBodySchema>;

async function checkSubmissionExists(
  { database, actor }: MemberContext,
  classIds: string[],
  submissionId: string,
): Promise<boolean> {
  const version = await database
    .selectFrom('planVersions')
    .select('id')
    .where('submissionId', '=', submissionId)
    .where('classId', '=', matchAnyId(classIds))
    .where('uploadedBy', '=', actor.staffId)
    .limit(1)
    .executeTakeFirst();
  return version !== undefined;
}

async function createDocument(context: MemberContext, request: CommitRequest): Promise<string> {
  const { database, actor, now } = context;
  const { schoolId } = actor;
  const files = await commitUploads(context, request);
  const { id: documentId } = await database
    .insertInto('planDocuments')
    .values({ schoolId, uploadedBy: actor.staffId, createdAt: now.toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('planDocumentFiles')
    .values(files.map(({ id }, index) => ({ schoolId, documentId, pageNumber: index + 1, fileId: id })))
    .execute();
  return documentId;
}

export async function submitPlan(context: MemberContext, submission: PlanSubmission): Promise<void> {
  const { database, actor, now } = context;
  const { classIds } = submission;
  const uploadIds = submission.uploadIds ?? [];
  const submissionId =
    submission.submissionId ?? (submission.uploadIds && deriveSubmissionId(classIds, uploadIds));
  // The lock serializes concurrent repeats. A repeat succeeds even if a class has been cancelled or reassigned.
  const classes = await lockPermittedClasses(context, classIds, 'plan');
  if (submissionId && (await checkSubmissionExists(context, classIds, submissionId))) return;

  const firstClass = classes.find(({ id }) => id === classIds[0]);
  if (firstClass === undefined || classes.length < classIds.length) throw new DomainError('forbidden');
  if (!classes.every((row) => canApplyPlanAction(row, 'upload'))) throw new DomainError('class_cancelled');
  if (submission.documentId) await requireReadableDocument(context, submission.documentId);
  const documentId =
    submission.documentId ??
    (await createDocument(context, {
      purpose: 'plan',
      uploadIds,
      classIds,
      version: firstClass.latestPlanVersion + 1,
    }));

  await sql`
    with updated as (
      update class_sessions
      set plan_status = 'Submitted', latest_plan_version = latest_plan_version + 1,
        first_plan_uploaded_at = coalesce(first_plan_uploaded_at, ${now}), updated_at = ${now}
      where id = ${matchAnyId(classIds)}
      returning id, school_id, latest_plan_version)
    insert into plan_versions (school_id, class_id, version, document_id, uploaded_by, uploaded_at, submission_id)
    select school_id, id, latest_plan_version, ${documentId}, ${actor.staffId}, ${now}, ${submissionId ?? null}
    from updated`.execute(database);
  await notifyAboutClasses(context, { type: 'plan_submitted', recipients: 'admins', classes });
  publishClassChanges(context, classes);
}
