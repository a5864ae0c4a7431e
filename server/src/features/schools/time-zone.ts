import { Temporal } from 'temporal-polyfill';

import type { Database } from '../../database/database';

export async function getSchoolTimeZone(database: Database, schoolId: string): Promise<string> {
  const school = await database
    .selectFrom('schools')
    .select('timeZone')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  return school.timeZone;
}

export function getSchoolDate(timestamp: string, timeZone: string): Temporal.PlainDate {
  return Temporal.Instant.from(timestamp).toZonedDateTimeISO(timeZone).toPlainDate();
}

export function getDayStart(date: Temporal.PlainDate, timeZone: string): string {
  return new Date(date.toZonedDateTime(timeZone).epochMilliseconds).toISOString();
}

/** Returns the Sunday that starts the week of `timestamp`, as in the app's calendar. */
export function getWeekStartDate(timestamp: string, timeZone: string): Temporal.PlainDate {
  const date = getSchoolDate(timestamp, timeZone);
  return date.subtract({ days: date.dayOfWeek % 7 });
}
