import type { DateRange } from '@lesson-tracker/domain/schemas/terms';
import type { ImportTerm } from '@lesson-tracker/domain/schemas/timetable-imports';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../database/database';
import { loadPlanDueAtRule } from '../../plans/deadline';
import { listHolidays } from '../holidays';
import { addDays } from './calendar';
import { CLASS_STATE_COLUMNS, type ClassState, type ImportedClass, type StoredSlot } from './class-matching';

/** What a school already has on the dates of an import. */
export interface StoredSchedule {
  slots: StoredSlot[];
  importedClasses: ImportedClass[];
  /** The other classes that are not cancelled, with which the import can conflict. */
  otherClasses: ClassState[];
  deletedClasses: { timetableSlotId: string; timetableDate: string }[];
  holidays: DateRange[];
  getPlanDueAt: (startAt: string) => string;
}

/**
 * A condition on `classSessions`: the classes that an import into the term may change. `is true` keeps the
 * subquery a hash lookup: as a join it is quadratic until PostgreSQL has analyzed the rows of the last import.
 */
export function matchImportedClasses(
  schoolId: string,
  { termId, fromDate }: ImportTerm,
): RawBuilder<boolean> {
  return sql<boolean>`(school_id = ${schoolId} and (timetable_date >= ${fromDate} and timetable_slot_id in (
    select id from timetable_slots where term_id = ${termId})) is true)`;
}

export async function loadStoredSchedule(
  database: Database,
  schoolId: string,
  term: ImportTerm,
): Promise<StoredSchedule> {
  const slotQuery = database
    .selectFrom('timetableSlots')
    .where('schoolId', '=', schoolId)
    .where('termId', '=', term.termId);
  const classQuery = database
    .selectFrom('classSessions')
    .select(CLASS_STATE_COLUMNS)
    .where('schoolId', '=', schoolId);
  const slots = await slotQuery.selectAll().execute();
  const slotsById = new Map(slots.map((slot) => [slot.id, slot]));
  const importedRows = await classQuery
    .select(['timetableSlotId', 'timetableDate', 'seriesId', 'cancellationCause'])
    .select(
      sql<boolean>`plan_status <> 'Pending' or resource_check <> 'NotDone' or not_taught_reason is not null
        or exists (select from resource_requests where class_id = class_sessions.id)`.as('hasRecords'),
    )
    .where(matchImportedClasses(schoolId, term))
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  const importedClasses = importedRows.flatMap(
    ({ timetableSlotId, timetableDate, seriesId, cancellationCause, hasRecords, ...state }) => {
      const slot = timetableSlotId && slotsById.get(timetableSlotId);
      return slot && timetableDate
        ? { slot, timetableDate, seriesId, cancellationCause, hasRecords, state }
        : [];
    },
  );
  // A manual edit can have moved an imported class out of the term. Two days cover any UTC offset.
  const boundaries = [term.fromDate, term.endDate, importedRows[0]?.startAt, importedRows.at(-1)?.startAt];
  const dates = boundaries.flatMap((boundary) => boundary?.slice(0, 10) ?? []).sort();
  const otherClasses = await classQuery
    .where('cancelled', '=', false)
    .where('startAt', '>=', addDays(dates[0] ?? term.fromDate, -2))
    .where('startAt', '<', addDays(dates.at(-1) ?? term.endDate, 2))
    .where((builder) => builder.not(matchImportedClasses(schoolId, term)))
    .execute();
  const deletedClasses = await slotQuery
    .innerJoin('deletedTimetableClasses', 'timetableSlotId', 'id')
    .select(['timetableSlotId', 'timetableDate'])
    .execute();
  const holidays = await listHolidays(database, schoolId);
  const getPlanDueAt = await loadPlanDueAtRule(database, schoolId);
  return { slots, importedClasses, otherClasses, deletedClasses, holidays, getPlanDueAt };
}
