import { getEvidenceStatus } from '@lesson-tracker/domain/rules/evidence';
import {
  type classListQuerySchema,
  type ClassSession,
  classSessionSchema,
} from '@lesson-tracker/domain/schemas/classes';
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
import { compileQueryOnce } from '../../database/compiled-query';
import type { Database, Tables } from '../../database/database';
import { matchAnyId } from '../../database/expressions';
import { selectRowsAsJson } from '../../database/json-rows';
import { createPage, parseCursor } from '../../database/pagination';

export type ClassQuery = SelectQueryBuilder<Tables, 'classSessions', ClassSession>;

type RangeFilter = z.output<typeof classListQuerySchema>;

interface PageBounds {
  /** The sort key of the previous page's last class. */
  lastStartAt: string | undefined;
  lastId: string | undefined;
  rowCount: number;
}

interface RangeValues extends PageBounds, Pick<RangeFilter, 'from' | 'to' | 'teacherId' | 'classIds'> {
  isAdmin: boolean;
  schoolId: string;
  staffId: string;
}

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

function deriveEvidenceStatuses({ now }: Context, classes: ClassSession[]): ClassSession[] {
  for (const classSession of classes) classSession.evidenceStatus = getEvidenceStatus(classSession, now);
  return classes;
}

function orderByStart(query: ClassQuery): ClassQuery {
  return query.orderBy('startAt').orderBy('id');
}

/** Executes `query` in start order and derives each `evidenceStatus` at the context's time. */
export async function fetchClasses(context: Context, query: ClassQuery): Promise<ClassSession[]> {
  return deriveEvidenceStatuses(context, await orderByStart(query).execute());
}

function limitToPage(query: ClassQuery, { lastStartAt, lastId, rowCount }: PageBounds): ClassQuery {
  const laterClasses = lastId
    ? query.where(sql<boolean>`(start_at, id) > (${lastStartAt}, ${lastId})`)
    : query;
  return orderByStart(laterClasses).limit(rowCount);
}

async function loadClassPage(
  context: Context,
  { cursor, limit = MAX_PAGE_SIZE }: PageQuery,
  loadRows: (bounds: PageBounds) => Promise<ClassSession[]>,
): Promise<Page<ClassSession>> {
  const [lastStartAt, lastId] = parseCursor(classSortKeySchema, cursor) ?? [];
  const classes = await loadRows({ lastStartAt, lastId, rowCount: limit + 1 });
  return createPage(deriveEvidenceStatuses(context, classes), limit, ({ startAt, id }) => [startAt, id]);
}

export function fetchClassPage(
  context: Context,
  query: ClassQuery,
  page: PageQuery,
): Promise<Page<ClassSession>> {
  return loadClassPage(context, page, (bounds) => limitToPage(query, bounds).execute());
}

const loadRangeRows = compileQueryOnce((database, values: RangeValues) => {
  const { isAdmin, schoolId, staffId, from, to, teacherId, classIds } = values;
  let query = selectClasses(database)
    .where(matchVisibleClasses({ role: isAdmin ? 'admin' : 'teacher', schoolId, staffId }))
    .where('startAt', '>=', from)
    .where('startAt', '<', to);
  if (teacherId) query = query.where(matchStaffClasses(teacherId));
  if (classIds) query = query.where('id', '=', matchAnyId(classIds));
  return selectRowsAsJson(limitToPage(query, values), classSessionSchema.keyof().options);
});

export function listClassesInRange(context: MemberContext, filter: RangeFilter): Promise<Page<ClassSession>> {
  const { role, schoolId, staffId } = context.actor;
  const { from, to, teacherId, classIds } = filter;
  return loadClassPage(context, filter, async (bounds) => {
    const [result] = await loadRangeRows(context.database, {
      isAdmin: role === 'admin',
      schoolId,
      staffId,
      from,
      to,
      teacherId,
      classIds,
      ...bounds,
    });
    return result?.items ?? [];
  });
}
