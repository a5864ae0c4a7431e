import { DomainError, type ErrorCode } from '@lesson-tracker/domain/errors';
import { getNextPlanStatus } from '@lesson-tracker/domain/rules/plans';
import type { FeedbackMessage, PlanReview } from '@lesson-tracker/domain/schemas/plans';
import { sql } from 'kysely';

import { requireReviewPermission } from '../../access';
import type { MemberContext } from '../../context';
import { compileQueryOnce } from '../../database/compiled-query';
import { matchAnyId, matchFewIds } from '../../database/expressions';
import { publishClassChanges } from '../../events';
import { type NotifiedClass, notifyAboutClasses } from '../notifications/notify';

const DECISION_RECORDS = {
  approve: { messageKind: 'approval', notificationType: 'approved' },
  query: { messageKind: 'query', notificationType: 'query' },
} as const;

interface ReviewedClass extends NotifiedClass {
  planVersionId: string;
  isLatestVersion: boolean;
  isWaiting: boolean;
}

interface ReviewValues {
  planVersionIds: string[];
  schoolId: string;
  staffId: string;
  planStatus: ReturnType<typeof getNextPlanStatus>;
  messageKind: FeedbackMessage['kind'];
  text: string;
  now: string;
}

const lockAndReviewClasses = compileQueryOnce(
  (
    _database,
    { planVersionIds, schoolId, staffId, planStatus, messageKind, text, now }: ReviewValues,
  ) => sql<ReviewedClass>`
    with locked as (
      select class.id, class.school_id, teacher_id, substitute_teacher_id, subject, "group", start_at,
        plan_versions.id as plan_version_id, version = latest_plan_version as is_latest_version,
        plan_status = 'Submitted' and not cancelled as is_waiting
      from plan_versions join class_sessions class on class.id = class_id
      where plan_versions.id = ${matchFewIds(planVersionIds)} and plan_versions.school_id = ${schoolId}
      order by class.id
      for no key update of class
    ), reviewable as (
      select * from locked where is_latest_version and is_waiting
    ), updated as (
      update class_sessions set plan_status = ${planStatus}, updated_at = ${now}
      from reviewable where class_sessions.id = reviewable.id
    ), inserted as (
      insert into feedback_messages (school_id, class_id, author_id, kind, text, plan_version_id, created_at)
      select school_id, id, ${staffId}, ${messageKind}, ${text}, plan_version_id, ${now}
      from reviewable
    )
    select * from locked`,
);

async function getConflictCode(
  { database }: MemberContext,
  staleClasses: ReviewedClass[],
): Promise<ErrorCode> {
  const earlierReview = await database
    .selectFrom('feedbackMessages')
    .select('id')
    .where('classId', '=', matchAnyId(staleClasses.map(({ id }) => id)))
    .where('planVersionId', '=', matchAnyId(staleClasses.map(({ planVersionId }) => planVersionId)))
    .limit(1)
    .executeTakeFirst();
  if (earlierReview) return 'already_reviewed';
  return staleClasses.every(({ isLatestVersion }) => isLatestVersion)
    ? 'class_cancelled'
    : 'newer_plan_version';
}

/**
 * Must run in a transaction. To save round trips, one statement locks and writes, and the checks follow on
 * the rows as they were locked; a refusal rolls the write back.
 */
export async function reviewPlans(
  context: MemberContext,
  { planVersionIds, decision, text }: PlanReview,
): Promise<void> {
  const { database, actor, now } = context;
  const { messageKind, notificationType } = DECISION_RECORDS[decision];
  const classes = await lockAndReviewClasses(database, {
    planVersionIds,
    schoolId: actor.schoolId,
    staffId: actor.staffId,
    planStatus: getNextPlanStatus('Submitted', decision),
    messageKind,
    text: text ?? '',
    now: now.toISOString(),
  });

  if (classes.length < planVersionIds.length) throw new DomainError('forbidden');
  await requireReviewPermission(context, classes);
  const staleClasses = classes.filter(({ isLatestVersion, isWaiting }) => !(isLatestVersion && isWaiting));
  if (staleClasses.length > 0) {
    throw new DomainError(await getConflictCode(context, staleClasses), {
      details: { stalePlanVersionIds: staleClasses.map(({ planVersionId }) => planVersionId) },
    });
  }
  await notifyAboutClasses(context, { type: notificationType, recipients: 'teacher', classes });
  publishClassChanges(context, classes);
}
