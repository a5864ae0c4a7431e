import type { Page, PageQuery } from '@lesson-tracker/domain/schemas/common';
import type { ReportClass, ReportClassFilter } from '@lesson-tracker/domain/schemas/reports';
import { type RawBuilder, sql } from 'kysely';

import type { Context, MemberContext } from '../../context';
import { fetchClassPage, selectClasses } from '../classes/queries';
import { getClassSetDefinitions, READINESS_DEFINITIONS } from './definitions';
import { loadItemCondition } from './missing-items';
import type { ReportScope } from './report-scope';
import { matchDefinitions, matchScope, resolveReportScope } from './scope';

const READINESS_PROBLEMS = sql`array_remove(array[${sql.join(
  Object.entries(READINESS_DEFINITIONS).map(
    ([problem, { condition }]) => sql`case when ${condition} then ${sql.lit(problem)} end`,
  ),
)}], null)`;

export function fetchReportClassPage(
  context: Context,
  scope: ReportScope,
  condition: RawBuilder<boolean>,
  pageQuery: PageQuery,
): Promise<Page<ReportClass>> {
  const query = selectClasses(context.database)
    .select(READINESS_PROBLEMS.as('readinessProblems'))
    .where(matchScope(scope))
    .where(condition);
  return fetchClassPage(context, query, pageQuery) as Promise<Page<ReportClass>>;
}

export async function listReportClasses(
  context: MemberContext,
  query: ReportClassFilter & PageQuery,
): Promise<Page<ReportClass>> {
  const scope = await resolveReportScope(context, query);
  const isCounted = matchDefinitions(scope, getClassSetDefinitions(query.figure, context.now));
  const hasItem = query.item === undefined ? sql`true` : await loadItemCondition(context, scope, query.item);
  return fetchReportClassPage(context, scope, sql`${isCounted} and ${hasItem}`, query);
}
