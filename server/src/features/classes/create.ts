import { randomUUID } from 'node:crypto';

import { removeRepeatedResources } from '@lesson-tracker/domain/rules/classes';
import type { ClassSession, createClassBodySchema } from '@lesson-tracker/domain/schemas/classes';
import { Temporal } from 'temporal-polyfill';
import type * as z from 'zod';

import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { loadPlanDueAtRule } from '../plans/deadline';
import { getSchoolTimeZone } from '../schools/time-zone';
import { loadHolidayRule } from '../timetables/holidays';
import { announceStaffingChange } from './announce';
import { acquireScheduleLock, findOverlaps, requireNoOverlap } from './overlap';
import { fetchClasses, selectVisibleClasses } from './queries';
import { requireAssignableStaff } from './staff';

/**
 * Creates the whole series or nothing. Each class has the first one's time of day in the school's zone, and is
 * created cancelled if it falls in a holiday. A single class is never cancelled.
 */
export async function createClasses(
  context: MemberContext,
  { repeatWeekCount, ...fields }: z.output<typeof createClassBodySchema>,
): Promise<ClassSession[]> {
  const { database, now } = context;
  const { schoolId } = context.actor;
  await acquireScheduleLock(context, schoolId);
  await requireAssignableStaff(context, fields.teacherId);
  const getPlanDueAt = await loadPlanDueAtRule(database, schoolId);
  const isInHoliday = await loadHolidayRule(database, schoolId);
  const firstStart = Temporal.Instant.from(fields.startAt).toZonedDateTimeISO(
    await getSchoolTimeZone(database, schoolId),
  );
  const durationMs = Date.parse(fields.endAt) - Date.parse(fields.startAt);
  const seriesId = repeatWeekCount > 1 ? randomUUID() : null;
  const rows = Array.from({ length: repeatWeekCount }, (_value, weeks) => {
    const startMs = firstStart.add({ weeks }).epochMilliseconds;
    const startAt = new Date(startMs).toISOString();
    const endAt = new Date(startMs + durationMs).toISOString();
    return {
      ...fields,
      id: randomUUID(),
      schoolId,
      substituteTeacherId: null,
      requiredResources: removeRepeatedResources(fields.requiredResources),
      seriesId,
      cancellationCause: seriesId !== null && isInHoliday(startAt) ? ('holiday' as const) : null,
      startAt,
      endAt,
      planDueAt: getPlanDueAt(startAt),
      updatedAt: now.toISOString(),
    };
  });
  const activeRows = rows.filter(({ cancellationCause }) => cancellationCause === null);
  await requireNoOverlap(context, await findOverlaps(context, activeRows));
  await database.insertInto('classSessions').values(rows).execute();
  const classes = await fetchClasses(
    context,
    selectVisibleClasses(context).where('id', '=', matchAnyId(rows.map(({ id }) => id))),
  );
  await announceStaffingChange(context, 'added', [], classes);
  return classes;
}
