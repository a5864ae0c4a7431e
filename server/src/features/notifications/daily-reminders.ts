import { type CalendarKeys, getToDoItems } from '@lesson-tracker/domain/rules/to-do';

import { type Context, runTransaction } from '../../context';
import { listToDoClasses } from '../classes/to-do';
import { getSchoolDate, getWeekStartDate } from '../schools/time-zone';
import { insertNotifications } from './insert';

/** A reminder that an outage delays for longer is dropped, so that it does not arrive at night. */
const MAX_REMINDER_DELAY_MS = 3 * 3_600_000;

interface School {
  id: string;
  timeZone: string;
  reminderHour: number;
}

/** Returns the local date whose reminder is due at `now`. An hour that a clock change skips becomes the next. */
function findDueDate({ timeZone, reminderHour }: School, now: Date): string | undefined {
  const today = getSchoolDate(now.toISOString(), timeZone);
  const dueDate = [today, today.subtract({ days: 1 })].find((date) => {
    const dueAt = date.toZonedDateTime({ timeZone, plainTime: { hour: reminderHour } });
    const delayMs = now.getTime() - dueAt.epochMilliseconds;
    return delayMs >= 0 && delayMs < MAX_REMINDER_DELAY_MS;
  });
  return dueDate?.toString();
}

function createCalendarKeys(timeZone: string): CalendarKeys {
  return {
    getDayKey: (timestamp) => getSchoolDate(timestamp, timeZone).toString(),
    getWeekKey: (timestamp) => getWeekStartDate(timestamp, timeZone).toString(),
  };
}

/** Returns false if another run, on any instance, has claimed `localDate` or a later date. */
async function claimDate({ database }: Context, schoolId: string, localDate: string): Promise<boolean> {
  const claim = await database
    .insertInto('dailyReminderRuns')
    .values({ schoolId, localDate })
    .onConflict((conflict) =>
      conflict
        .column('schoolId')
        .doUpdateSet({ localDate })
        .where('dailyReminderRuns.localDate', '<', localDate),
    )
    .returning('schoolId')
    .executeTakeFirst();
  return claim !== undefined;
}

async function remindSchool(context: Context, school: School, localDate: string): Promise<void> {
  if (!(await claimDate(context, school.id, localDate))) return;
  const members = await context.database
    .selectFrom('members')
    .select('staffId')
    .where('schoolId', '=', school.id)
    .where('role', '<>', 'admin_pending')
    .execute();
  const keys = createCalendarKeys(school.timeZone);
  const entries = [];
  for (const { staffId } of members) {
    const items = getToDoItems(await listToDoClasses(context, staffId), { staffId, now: context.now, keys });
    const toDoCounts: Record<string, number> = {};
    for (const { kind } of items) toDoCounts[kind] = (toDoCounts[kind] ?? 0) + 1;
    if (items.length > 0) entries.push({ staffId, refId: staffId, details: { toDoCounts } });
  }
  await insertNotifications(context, { schoolId: school.id, type: 'reminder', entries });
}

/** Reminds each member whose To do list is not empty, once a day at their school's `reminderHour`. */
export async function sendDailyReminders(context: Context): Promise<void> {
  const schools = await context.database
    .selectFrom('schools')
    .leftJoin('dailyReminderRuns', 'schoolId', 'id')
    .select(['id', 'timeZone', 'reminderHour', 'localDate as remindedDate'])
    .execute();
  for (const school of schools) {
    const dueDate = findDueDate(school, context.now);
    if (dueDate === undefined || dueDate === school.remindedDate) continue;
    // A failure rolls the claim back for the next run, and does not stop the other schools.
    await runTransaction(context, (transaction) => remindSchool(transaction, school, dueDate)).catch(
      (error: unknown) => context.services.logger.error(error, `Reminders failed for schoolId ${school.id}`),
    );
  }
}
