import { DomainError } from '@lesson-tracker/domain/errors';
import type { DateRange, Holiday, HolidayRemoval } from '@lesson-tracker/domain/schemas/terms';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { MemberContext } from '../../context';
import type { Database } from '../../database/database';
import { publishToSchool } from '../../events';
import { announceScheduleChange } from '../classes/announce';
import { cancelClasses, restoreClasses } from '../classes/cancellation';
import { lockMatchingClasses } from '../classes/locks';
import { acquireScheduleLock } from '../classes/overlap';
import { findReplacedMakeUpClasses } from '../reports/make-up-links';
import { getSchoolTimeZone } from '../schools/time-zone';
import { createClassOverlap } from './class-overlap';
import { addDays, convertLocalTime } from './pipeline/calendar';

const MAX_HOLIDAY_COUNT = 2000;
const HOLIDAY_COLUMNS = ['id', 'name', 'startDate', 'endDate'] as const;

export function listHolidays(database: Database, schoolId: string): Promise<Holiday[]> {
  return database
    .selectFrom('holidays')
    .select(HOLIDAY_COLUMNS)
    .where('schoolId', '=', schoolId)
    .orderBy('startDate')
    .orderBy('id')
    .execute();
}

function convertDateRange({ startDate, endDate }: DateRange, timeZone: string): [string, string] {
  return [
    convertLocalTime(startDate, '00:00', timeZone),
    convertLocalTime(addDays(endDate, 1), '00:00', timeZone),
  ];
}

/** A condition on `classSessions`: those that start on a date of `range`. */
function matchClassesOnDates(range: DateRange, timeZone: string): Expression<SqlBool> {
  const [from, to] = convertDateRange(range, timeZone);
  return sql<SqlBool>`start_at >= ${from} and start_at < ${to}`;
}

/** Returns the function that tells whether a class that starts at `startAt` falls in a holiday. */
export async function loadHolidayRule(
  database: Database,
  schoolId: string,
): Promise<(startAt: string) => boolean> {
  const timeZone = await getSchoolTimeZone(database, schoolId);
  const ranges = (await listHolidays(database, schoolId)).map((holiday) =>
    convertDateRange(holiday, timeZone),
  );
  return (startAt) => ranges.some(([from, to]) => from <= startAt && startAt < to);
}

export async function countHolidayClasses(
  { database, actor }: MemberContext,
  range: DateRange,
): Promise<{ classCount: number }> {
  const timeZone = await getSchoolTimeZone(database, actor.schoolId);
  return database
    .selectFrom('classSessions')
    .where('schoolId', '=', actor.schoolId)
    .where(matchClassesOnDates(range, timeZone))
    .where('cancelled', '=', false)
    .select(({ fn }) => fn.countAll<number>().as('classCount'))
    .executeTakeFirstOrThrow();
}

export async function createHoliday(
  context: MemberContext,
  fields: Omit<Holiday, 'id'>,
): Promise<Holiday & { cancelledClassCount: number }> {
  const { database } = context;
  const { schoolId } = context.actor;
  await acquireScheduleLock(context, schoolId);
  if ((await listHolidays(database, schoolId)).length >= MAX_HOLIDAY_COUNT) {
    throw new DomainError('conflict', { message: `A school can have up to ${MAX_HOLIDAY_COUNT} holidays.` });
  }
  const holiday = await database
    .insertInto('holidays')
    .values({ ...fields, schoolId })
    .returning(HOLIDAY_COLUMNS)
    .executeTakeFirstOrThrow();
  const timeZone = await getSchoolTimeZone(database, schoolId);
  const lockedClasses = await lockMatchingClasses(context, matchClassesOnDates(holiday, timeZone));
  const cancelledClasses = await cancelClasses(context, lockedClasses, 'holiday');
  publishToSchool(context, 'school_changed');
  await announceScheduleChange(context, 'cancelled', cancelledClasses);
  return { ...holiday, cancelledClassCount: cancelledClasses.length };
}

/** Restores the classes that a holiday cancelled and that no remaining holiday covers. */
export async function deleteHoliday(context: MemberContext, holidayId: string): Promise<HolidayRemoval> {
  const { database } = context;
  const { schoolId } = context.actor;
  await acquireScheduleLock(context, schoolId);
  const { startDate, endDate } = await database
    .deleteFrom('holidays')
    .where('id', '=', holidayId)
    .where('schoolId', '=', schoolId)
    .returning(HOLIDAY_COLUMNS)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  const timeZone = await getSchoolTimeZone(database, schoolId);
  const isInHoliday = await loadHolidayRule(database, schoolId);
  // The time zone may have changed since the holiday was added.
  const paddedRange = { startDate: addDays(startDate, -1), endDate: addDays(endDate, 1) };
  const lockedClasses = await lockMatchingClasses(
    context,
    sql`${matchClassesOnDates(paddedRange, timeZone)} and cancellation_cause = 'holiday'`,
  );
  const classes = lockedClasses.filter(({ startAt }) => !isInHoliday(startAt));
  const replacedClasses = await findReplacedMakeUpClasses(context, classes);
  const { restoredClasses, overlaps } = await restoreClasses(
    context,
    classes.filter((classSession) => !replacedClasses.includes(classSession)),
  );
  // No holiday causes these cancellations any longer, so the removal of another must not restore them.
  await cancelClasses(context, [...replacedClasses, ...overlaps.map(({ candidate }) => candidate)], 'manual');
  publishToSchool(context, 'school_changed');
  await announceScheduleChange(context, 'restored', restoredClasses);
  return {
    restoredClassCount: restoredClasses.length,
    overlaps: overlaps.map((overlap) => createClassOverlap(overlap.candidate, overlap.conflictingClass)),
  };
}
