import { getEvidenceStatus } from '@lesson-tracker/domain/rules/evidence';
import type { classListQuerySchema, ClassSession } from '@lesson-tracker/domain/schemas/classes';
import {
  createTimestampSchema,
  idSchema,
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@lesson-tracker/domain/schemas/common';
import type { RequestState } from '@lesson-tracker/domain/schemas/resources';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';

import { matchStaffClasses, matchVisibleClasses } from '../../access';
import type { Context, MemberContext } from '../../context';
import type { Database, Tables } from '../../database/database';
import { createPage, parseCursor } from '../../database/pagination';

export type ClassQuery = SelectQueryBuilder<Tables, 'classSessions', ClassSession>;

const classSortKeySchema = z.tuple([createTimestampSchema('cursor'), idSchema]);

/** Selects classes of every school; the caller adds the access condition. */
export function selectClasses(database: Database): ClassQuery {
  return database
    .selectFrom('classSessions')
    .select(['id', 'schoolId', 'teacherId', 'substituteTeacherId', 'subject', 'group', 'room'])
    .select(['startAt', 'endAt', 'requiredResources', 'planStatus', 'planDueAt', 'firstPlanUploadedAt'])
    .select(['resourceCheck', 'evidenceStatus', 'cancelled', 'notTaughtReason'])
    .select(['seriesId', 'revision', 'updatedAt'])
    .select([
      sql<string>`(select display_name from staff_profiles where id = teacher_id)`.as('teacherName'),
      sql<string | null>`(select display_name from staff_profiles where id = substitute_teacher_id)`.as(
        'substituteTeacherName',
      ),
      sql<RequestState[]>`array(select state from resource_requests where class_id = class_sessions.id)`.as(
        'requestStates',
      ),
    ]);
}

/** Selects the classes that the actor can view. Execute it with `fetchClasses` or `fetchClassPage`. */
export function selectVisibleClasses({ database, actor }: MemberContext): ClassQuery {
  return selectClasses(database).where(matchVisibleClasses(actor));
}

/** Executes `query` in start order and derives each `evidenceStatus` at the context's time. */
export async function fetchClasses({ now }: Context, query: ClassQuery): Promise<ClassSession[]> {
  const classes = await query.orderBy('startAt').orderBy('id').execute();
  for (const classSession of classes) classSession.evidenceStatus = getEvidenceStatus(classSession, now);
  return classes;
}

export async function fetchClassPage(
  context: Context,
  query: ClassQuery,
  { cursor, limit = MAX_PAGE_SIZE }: PageQuery,
): Promise<Page<ClassSession>> {
  const sortKey = parseCursor(classSortKeySchema, cursor);
  const pageQuery = sortKey
    ? query.where(sql<boolean>`(start_at, id) > (${sortKey[0]}, ${sortKey[1]})`)
    : query;
  const classes = await fetchClasses(context, pageQuery.limit(limit + 1));
  return createPage(classes, limit, ({ startAt, id }) => [startAt, id]);
}

export function listClassesInRange(
  context: MemberContext,
  filter: z.output<typeof classListQuerySchema>,
): Promise<Page<ClassSession>> {
  const query = selectVisibleClasses(context)
    .where('startAt', '>=', filter.from)
    .where('startAt', '<', filter.to);
  return fetchClassPage(
    context,
    filter.teacherId ? query.where(matchStaffClasses(filter.teacherId)) : query,
    filter,
  );
}
