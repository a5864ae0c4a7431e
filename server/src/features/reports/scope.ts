import { DomainError } from '@lesson-tracker/domain/errors';
import {
  MAX_REPORT_WEEK_COUNT,
  type ReportFilter,
  type ReportWeek,
} from '@lesson-tracker/domain/schemas/reports';
import { type RawBuilder, sql } from 'kysely';
import { Temporal } from 'temporal-polyfill';

import type { MemberContext } from '../../context';
import { matchQueueFilter } from '../classes/queue-filter';
import { TEACHING_STAFF_ID } from '../classes/staff';
import { getDayStart, getSchoolTimeZone, getWeekStartDate } from '../schools/time-zone';
import { type ClassSetDefinition, type Duty, matchAny } from './definitions';
import type { ReportScope } from './report-scope';

export const STAFF_ID_BY_DUTY: Record<Duty, RawBuilder<string>> = {
  plan: sql`teacher_id`,
  teach: TEACHING_STAFF_ID,
};

/** Limits a teacher to their own figures, and throws 403 if `filter` names someone else. */
export async function resolveReportScope(
  { database, actor }: MemberContext,
  { from, to, teacherId, subject }: ReportFilter,
): Promise<ReportScope> {
  const isAdmin = actor.role === 'admin';
  if (!isAdmin && teacherId !== undefined && teacherId !== actor.staffId) throw new DomainError('forbidden');
  const timeZone = await getSchoolTimeZone(database, actor.schoolId);
  const resolveBoundary = (boundary: string): string =>
    boundary.includes('T') ? boundary : getDayStart(Temporal.PlainDate.from(boundary), timeZone);
  return {
    schoolId: actor.schoolId,
    timeZone,
    from: resolveBoundary(from),
    to: resolveBoundary(to),
    teacherId: isAdmin ? teacherId : actor.staffId,
    subject,
  };
}

/** A condition on `classSessions`. With a `teacherId`, it matches that person's classes in either duty. */
export function matchScope(scope: ReportScope): RawBuilder<boolean> {
  return sql`(class_sessions.school_id = ${scope.schoolId} and not cancelled and ${matchQueueFilter(scope)})`;
}

/** Narrows `matchScope` to the classes that one of `definitions` counts for the scope's teacher. */
export function matchDefinitions(
  { teacherId }: ReportScope,
  definitions: readonly ClassSetDefinition[],
): RawBuilder<boolean> {
  return matchAny(
    definitions.map(({ duty, condition }) =>
      teacherId === undefined ? condition : sql`${STAFF_ID_BY_DUTY[duty]} = ${teacherId} and ${condition}`,
    ),
  );
}

/** Returns the weeks that the range touches, or none if there are more than MAX_REPORT_WEEK_COUNT. */
export function listReportWeeks(scope: ReportScope): ReportWeek[] {
  const weeks: ReportWeek[] = [];
  let startDate = getWeekStartDate(scope.from, scope.timeZone);
  let { from } = scope;
  while (from < scope.to) {
    if (weeks.length === MAX_REPORT_WEEK_COUNT) return [];
    const nextStartDate = startDate.add({ weeks: 1 });
    const weekEnd = getDayStart(nextStartDate, scope.timeZone);
    weeks.push({ startDate: startDate.toString(), from, to: weekEnd < scope.to ? weekEnd : scope.to });
    startDate = nextStartDate;
    from = weekEnd;
  }
  return weeks;
}
