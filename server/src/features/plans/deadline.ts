import type { DeadlineSettings, PlanDeadline } from '@lesson-tracker/domain/schemas/plans';
import { sql } from 'kysely';

import type { MemberContext } from '../../context';
import type { Database } from '../../database/database';
import { publishToSchool } from '../../events';
import { acquireScheduleLock } from '../classes/overlap';
import { getSchoolDate } from '../schools/time-zone';

const HOUR_MS = 3_600_000;

/** Returns when the plan of a class is due, which is never after `startAt`. */
export function getPlanDueAt(deadline: PlanDeadline, timeZone: string, startAt: string): string {
  if (deadline.kind === 'class_start') return startAt;
  const startMs = Date.parse(startAt);
  if (deadline.kind === 'hours_before') return new Date(startMs - deadline.hourCount * HOUR_MS).toISOString();

  const { isoWeekday, firstIsoWeekday, time } = deadline;
  const classDate = getSchoolDate(startAt, timeZone);
  const daysSinceWeekStart = (classDate.dayOfWeek - firstIsoWeekday + 7) % 7;
  const daysBeforeWeekStart = (firstIsoWeekday - isoWeekday + 7) % 7;
  const dueAt = classDate
    .subtract({ days: daysSinceWeekStart + daysBeforeWeekStart })
    .toZonedDateTime({ timeZone, plainTime: time });
  return new Date(Math.min(dueAt.epochMilliseconds, startMs)).toISOString();
}

/** Returns the function that maps a class's `startAt` to its `planDueAt` in this school. */
export async function loadPlanDueAtRule(
  database: Database,
  schoolId: string,
): Promise<(startAt: string) => string> {
  const { planDeadline, timeZone } = await database
    .selectFrom('schools')
    .select(['planDeadline', 'timeZone'])
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  // Time zone arithmetic is slow, and the classes of a timetable share few start times.
  const dueAtByStartAt = new Map<string, string>();
  return (startAt) => {
    const dueAt = dueAtByStartAt.get(startAt) ?? getPlanDueAt(planDeadline, timeZone, startAt);
    dueAtByStartAt.set(startAt, dueAt);
    return dueAt;
  };
}

/**
 * Applies the school's current deadline and time zone to its future classes. A class keeps its `planDueAt`
 * when the new one would make its plan late or overdue.
 */
export async function updatePlanDueTimes(context: MemberContext): Promise<void> {
  const { database, now } = context;
  const { schoolId } = context.actor;
  // A running import or edit has read the previous deadline; its classes must be committed first.
  await acquireScheduleLock(context, schoolId);
  const getDueAt = await loadPlanDueAtRule(database, schoolId);
  const rows = await database
    .selectFrom('classSessions')
    .select('startAt')
    .distinct()
    .where('schoolId', '=', schoolId)
    .where('startAt', '>', now.toISOString())
    .execute();
  const startTimes = rows.map((row) => row.startAt);
  const { numAffectedRows: updatedRowCount } = await sql`
    with changed as (
      select id, due_at
      from class_sessions
      join unnest(${startTimes}::timestamptz[], ${startTimes.map(getDueAt)}::timestamptz[])
        as due_time(start_at, due_at) using (start_at)
      where school_id = ${schoolId} and due_at <> plan_due_at
        and due_at >= coalesce(first_plan_uploaded_at, ${now})
      order by id
      for no key update of class_sessions)
    update class_sessions set plan_due_at = due_at, updated_at = ${now}
    from changed where class_sessions.id = changed.id`.execute(database);
  if (updatedRowCount) publishToSchool(context, 'schedule_changed');
}

export function getDeadlineSettings({ database, actor }: MemberContext): Promise<DeadlineSettings> {
  return database
    .selectFrom('schools')
    .select(['planDeadline', 'reminderHour'])
    .where('id', '=', actor.schoolId)
    .executeTakeFirstOrThrow();
}

export async function updateDeadlineSettings(
  context: MemberContext,
  { planDeadline, reminderHour }: DeadlineSettings,
): Promise<void> {
  const { schoolId } = context.actor;
  await context.database
    .updateTable('schools')
    .set({ planDeadline: JSON.stringify(planDeadline), reminderHour })
    .where('id', '=', schoolId)
    .execute();
  await updatePlanDueTimes(context);
  publishToSchool(context, 'school_changed');
}
