import type { DayReadiness, Readiness } from '@lesson-tracker/domain/schemas/reports';
import { sql } from 'kysely';
import type { Temporal } from 'temporal-polyfill';

import type { Context, MemberContext } from '../../context';
import { getDayStart, getSchoolDate } from '../schools/time-zone';
import { fetchReportClassPage } from './class-lists';
import { IS_HELD, READINESS_DEFINITIONS } from './definitions';
import type { ReportScope } from './report-scope';
import { matchDefinitions, matchScope, resolveReportScope, STAFF_ID_BY_DUTY } from './scope';

const NEXT_CLASS_COUNT = 3;

const ALL_PROBLEMS = Object.values(READINESS_DEFINITIONS);
// A request waits for an administrator, so its teacher needs no reminder.
const TEACHER_PROBLEMS = ALL_PROBLEMS.filter(
  (problem) => problem !== READINESS_DEFINITIONS.requestNotProvisioned,
);

function limitScopeToDays(scope: ReportScope, firstDate: Temporal.PlainDate, dayCount: number): ReportScope {
  const from = getDayStart(firstDate, scope.timeZone);
  return { ...scope, from, to: getDayStart(firstDate.add({ days: dayCount }), scope.timeZone) };
}

async function loadDayReadiness(
  { database }: Context,
  scope: ReportScope,
  date: Temporal.PlainDate,
): Promise<DayReadiness> {
  const problemCounts = Object.entries(READINESS_DEFINITIONS).map(
    ([problem, definition]) =>
      sql`${sql.lit(problem)}, count(*) filter (where ${matchDefinitions(scope, [definition])})`,
  );
  const teacherIdLists = TEACHER_PROBLEMS.map(
    (definition) =>
      sql`array_agg(distinct ${STAFF_ID_BY_DUTY[definition.duty]}) filter (where ${matchDefinitions(scope, [definition])})`,
  );
  const { teacherIds, ...counts } = await database
    .selectFrom('classSessions')
    .select([
      sql<number>`count(*) filter (where ${IS_HELD})`.as('classCount'),
      sql<number>`count(*) filter (where ${matchDefinitions(scope, ALL_PROBLEMS)})`.as('notReadyCount'),
      sql<DayReadiness['problemCounts']>`json_build_object(${sql.join(problemCounts)})`.as('problemCounts'),
      sql<string[] | null>`${sql.join(teacherIdLists, sql` || `)}`.as('teacherIds'),
    ])
    .where(matchScope(limitScopeToDays(scope, date, 1)))
    .executeTakeFirstOrThrow();
  return { date: date.toString(), ...counts, teacherIds: [...new Set(teacherIds)] };
}

export async function loadReadiness(context: MemberContext): Promise<Readiness> {
  const now = context.now.toISOString();
  const scope = await resolveReportScope(context, { from: now, to: now });
  const date = getSchoolDate(now, scope.timeZone);
  const [today, tomorrow, nextPage] = await Promise.all([
    loadDayReadiness(context, scope, date),
    loadDayReadiness(context, scope, date.add({ days: 1 })),
    fetchReportClassPage(
      context,
      limitScopeToDays(scope, date, 2),
      sql`end_at > ${now} and ${matchDefinitions(scope, ALL_PROBLEMS)}`,
      { limit: NEXT_CLASS_COUNT },
    ),
  ]);
  return { today, tomorrow, nextClasses: nextPage.items };
}
