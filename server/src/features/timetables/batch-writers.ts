import { sql } from 'kysely';

import { type LockedClass, lockPermittedClasses } from '../../access';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { cancelClasses, restoreClasses, storeCancellations } from '../classes/cancellation';
import { type ClassEdit, storeEdits } from '../classes/edits';
import type { WriteOperation } from './processor';

type BatchWriter = (context: MemberContext, rowsJson: string, termId: string) => Promise<unknown>;

function parseIds(rowsJson: string): string[] {
  return JSON.parse(rowsJson) as string[];
}

function lockClasses(context: MemberContext, rowsJson: string): Promise<LockedClass[]> {
  return lockPermittedClasses(context, parseIds(rowsJson), 'manage');
}

export const BATCH_WRITERS: Record<WriteOperation, BatchWriter> = {
  async insertProfiles({ database, actor }, rowsJson) {
    await sql`
      insert into staff_profiles (id, school_id, display_name)
      select "staffId", ${actor.schoolId}, name
      from json_to_recordset(${rowsJson}) as entry("staffId" uuid, name text)`.execute(database);
    // With the statistics of a new school, the foreign key check of each class scans every profile.
    await sql`analyze (skip_locked) staff_profiles`.execute(database);
  },

  saveTeacherNames: ({ database, actor }, rowsJson) =>
    sql`
      insert into timetable_teacher_names (staff_id, school_id, name)
      select "staffId", ${actor.schoolId}, name
      from json_to_recordset(${rowsJson}) as entry("staffId" uuid, name text)
      on conflict (school_id, name) do update set staff_id = excluded.staff_id`.execute(database),

  insertSlots: ({ database, actor }, rowsJson, termId) =>
    sql`
      insert into timetable_slots (school_id, term_id, id, teacher_id, iso_weekday, start_time, end_time,
        time_zone, subject, "group", room, required_resources)
      select ${actor.schoolId}, ${termId}, entry.*
      from json_to_recordset(${rowsJson}) as entry(id uuid, "teacherId" uuid, "isoWeekday" integer,
        "startTime" text, "endTime" text, "timeZone" text, subject text, "group" text, room text,
        "requiredResources" text[])`.execute(database),

  deleteClasses: ({ database }, rowsJson) =>
    database
      .deleteFrom('classSessions')
      .where('id', '=', matchAnyId(parseIds(rowsJson)))
      .execute(),

  cancelRemovedClasses: (context, rowsJson) => storeCancellations(context, parseIds(rowsJson), 'timetable'),
  cancelHolidayClasses: (context, rowsJson) => storeCancellations(context, parseIds(rowsJson), 'holiday'),

  cancelReplacedClasses: async (context, rowsJson) =>
    cancelClasses(context, await lockClasses(context, rowsJson), 'manual'),

  editClasses: (context, rowsJson) => storeEdits(context, JSON.parse(rowsJson) as ClassEdit[]),

  linkClasses: ({ database }, rowsJson) =>
    sql`
      update class_sessions set timetable_slot_id = "slotId", timetable_date = date
      from json_to_recordset(${rowsJson}) as entry(id uuid, "slotId" uuid, date date)
      where class_sessions.id = entry.id`.execute(database),

  restoreClasses: async (context, rowsJson) => restoreClasses(context, await lockClasses(context, rowsJson)),

  insertClasses: ({ database, now }, rowsJson) =>
    sql`
      insert into class_sessions (school_id, teacher_id, subject, "group", room, required_resources, start_at,
        end_at, plan_due_at, cancellation_cause, series_id, timetable_slot_id, timetable_date, updated_at)
      select school_id, teacher_id, subject, "group", room, required_resources, "startAt",
        "endAt", "planDueAt", case when "isOnHoliday" then 'holiday' end, "seriesId", "slotId", date, ${now}
      from json_to_recordset(${rowsJson}) as entry("slotId" uuid, "seriesId" uuid, date date,
        "startAt" timestamptz, "endAt" timestamptz, "planDueAt" timestamptz, "isOnHoliday" boolean)
      join timetable_slots on timetable_slots.id = "slotId"`.execute(database),
};
