import { getPlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import {
  createTimestampSchema,
  idSchema,
  MAX_BULK_ITEM_COUNT,
  type Page,
} from '@lesson-tracker/domain/schemas/common';
import type { WaitingPlan, waitingPlanQuerySchema } from '@lesson-tracker/domain/schemas/plans';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';

import type { MemberContext } from '../../context';
import type { Tables } from '../../database/database';
import { createPage, parseCursor } from '../../database/pagination';
import { matchQueueFilter } from '../classes/queue-filter';
import { matchReviewableClasses } from '../classes/reviewable';
import { selectDocumentFiles } from './documents';

const DEFAULT_PAGE_SIZE = 30;

/** A plan's earliest `startAt`, its `documentId` and its `teacherId`. */
const sortKeySchema = z.tuple([createTimestampSchema('cursor'), idSchema, idSchema]);

/** Selects from the classes that wait for the actor's review, each joined to its latest version. */
function selectWaitingClasses({
  database,
  actor,
}: MemberContext): SelectQueryBuilder<Tables, 'classSessions' | 'planVersions', object> {
  return database
    .selectFrom('classSessions')
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('planVersions')
        .selectAll('planVersions')
        .whereRef('classId', '=', 'classSessions.id')
        .whereRef('version', '=', 'latestPlanVersion')
        // The limit forces an index lookup per class; a hash join would read every version in the history.
        .limit(sql.lit(1))
        .as('planVersions'),
    )
    .where('classSessions.schoolId', '=', actor.schoolId)
    .where(sql<boolean>`plan_status = 'Submitted' and not cancelled`)
    .where(matchReviewableClasses(actor));
}

export async function countWaitingPlans(context: MemberContext): Promise<number> {
  const { planCount } = await selectWaitingClasses(context)
    .select(sql<number>`count(distinct (document_id, teacher_id))`.as('planCount'))
    .executeTakeFirstOrThrow();
  return planCount;
}

/** A plan is listed with all of its waiting classes when one of them matches the filter. */
export async function listWaitingPlans(
  context: MemberContext,
  { cursor, limit = DEFAULT_PAGE_SIZE, classId, ...filter }: z.output<typeof waitingPlanQuerySchema>,
): Promise<Page<WaitingPlan>> {
  const sortKey = parseCursor(sortKeySchema, cursor);
  const waitingClasses = selectWaitingClasses(context);
  let planQuery = waitingClasses
    .select(['documentId', 'teacherId', sql<string>`min(start_at)`.as('firstStartAt')])
    .select(sql<string>`(select display_name from staff_profiles where id = teacher_id)`.as('teacherName'))
    .select(selectDocumentFiles('planVersions.documentId').as('files'))
    .groupBy(['documentId', 'teacherId'])
    .having(sql<boolean>`bool_or(${matchQueueFilter(filter)})`)
    .orderBy(sql`first_start_at, document_id, teacher_id`)
    .limit(limit + 1);
  if (classId) planQuery = planQuery.having(sql<boolean>`bool_or(class_id = ${classId})`);
  if (sortKey) {
    planQuery = planQuery.having(
      sql<boolean>`(min(start_at), document_id, teacher_id) > (${sql.join(sortKey)})`,
    );
  }
  const rows = await waitingClasses
    .innerJoin(planQuery.as('plan'), (join) =>
      join
        .onRef('plan.documentId', '=', 'planVersions.documentId')
        .onRef('plan.teacherId', '=', 'classSessions.teacherId'),
    )
    .select(['plan.documentId', 'plan.teacherId', 'teacherName', 'files'])
    .select(['classSessions.id', 'planVersions.id as planVersionId', 'version', 'subject', 'group'])
    .select(['startAt', 'endAt', 'planDueAt', 'firstPlanUploadedAt', 'cancelled'])
    .select(
      sql<string | null>`(
        select document_id from plan_versions previous
        where previous.class_id = class_sessions.id and previous.version = latest_plan_version - 1
      )`.as('previousDocumentId'),
    )
    .orderBy(sql`first_start_at, plan.document_id, plan.teacher_id, start_at, class_sessions.id`)
    .execute();

  const plans: WaitingPlan[] = [];
  for (const row of rows) {
    const { documentId, teacherId, teacherName, files, ...classRow } = row;
    const { planDueAt, firstPlanUploadedAt, cancelled, ...classFields } = classRow;
    const timeliness = getPlanTimeliness({ planDueAt, firstPlanUploadedAt, cancelled }, context.now);
    const waitingClass = { ...classFields, isLate: timeliness === 'late' };
    const plan = plans.at(-1);
    if (plan?.documentId !== documentId || plan.teacherId !== teacherId) {
      plans.push({ documentId, teacherId, teacherName, files, classes: [waitingClass] });
    } else if (plan.classes.length < MAX_BULK_ITEM_COUNT) {
      // One review takes no more versions than this; the remaining classes are listed after it.
      plan.classes.push(waitingClass);
    }
  }
  return createPage(plans, limit, ({ classes, documentId, teacherId }) => [
    classes[0].startAt,
    documentId,
    teacherId,
  ]);
}
