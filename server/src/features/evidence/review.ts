import { DomainError } from '@lesson-tracker/domain/errors';
import { EVIDENCE_STATUS_BY_DECISION, getEvidenceReviewRefusal } from '@lesson-tracker/domain/rules/evidence';
import { canReviewClass } from '@lesson-tracker/domain/rules/permissions';
import type { BulkResult } from '@lesson-tracker/domain/schemas/common';
import type { EvidenceReview } from '@lesson-tracker/domain/schemas/evidence';

import { checkOtherAdminExists, type LockedClass, lockPermittedClasses } from '../../access';
import { partitionBulkItems } from '../../bulk';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { publishClassChanges } from '../../events';
import { notifyAboutClasses } from '../notifications/notify';
import { loadLatestSubmissionIds } from './records';

interface LockedSubmission {
  id: string;
  classSession: LockedClass;
  isLatest: boolean;
}

async function lockSubmissions(context: MemberContext, submissionIds: string[]): Promise<LockedSubmission[]> {
  const submissions = await context.database
    .selectFrom('evidenceSubmissions')
    .select(['id', 'classId'])
    .where('id', '=', matchAnyId(submissionIds))
    .execute();
  const classIds = submissions.map(({ classId }) => classId);
  const classes = await lockPermittedClasses(context, classIds, 'manage');
  const classesById = new Map(classes.map((classSession) => [classSession.id, classSession]));
  const latestIdsByClassId = await loadLatestSubmissionIds(context, classIds);
  return submissions.flatMap(({ id, classId }) => {
    const classSession = classesById.get(classId);
    return classSession ? { id, classSession, isLatest: latestIdsByClassId.get(classId) === id } : [];
  });
}

async function sendEvidenceNote(context: MemberContext, classes: LockedClass[], text: string): Promise<void> {
  const { database, actor, now } = context;
  await database
    .insertInto('feedbackMessages')
    .values(
      classes.map(({ id, schoolId }) => ({
        schoolId,
        classId: id,
        authorId: actor.staffId,
        kind: 'evidence_note',
        text,
        createdAt: now.toISOString(),
      })),
    )
    .execute();
  await notifyAboutClasses(context, { type: 'evidence_more', recipients: 'teachers', classes });
}

export async function reviewEvidence(
  context: MemberContext,
  { evidenceSubmissionIds, decision, note }: EvidenceReview,
): Promise<BulkResult> {
  const submissions = await lockSubmissions(context, evidenceSubmissionIds);
  const hasOtherAdmin = await checkOtherAdminExists(context);
  const { applicableItems, result } = partitionBulkItems(
    evidenceSubmissionIds,
    submissions,
    ({ classSession, isLatest }) => {
      const refusal = canReviewClass(context.actor, classSession, hasOtherAdmin)
        ? getEvidenceReviewRefusal(classSession, isLatest)
        : 'own_class_review';
      return refusal && new DomainError(refusal);
    },
  );
  const classes = applicableItems.map(({ classSession }) => classSession);
  if (classes.length === 0) return result;
  await context.database
    .updateTable('classSessions')
    .set({ evidenceStatus: EVIDENCE_STATUS_BY_DECISION[decision], updatedAt: context.now.toISOString() })
    .where('id', '=', matchAnyId(classes.map(({ id }) => id)))
    .execute();
  if (decision === 'request_more' && note !== null) await sendEvidenceNote(context, classes, note);
  publishClassChanges(context, classes);
  return result;
}
