import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { getEditError, replaceStaff } from '@lesson-tracker/domain/rules/classes';

import type { SlotFields } from '../../../database/tables/timetables';
import { createTimeRangeResolver } from './calendar';
import type { ClassState, ImportedClass, Occurrence } from './class-matching';
import type { StoredSchedule } from './stored-schedule';

const TEXT_FIELDS = ['subject', 'group', 'room', 'requiredResources'] as const;
const TIME_FIELDS = ['isoWeekday', 'startTime', 'endTime', 'timeZone'] as const;

/** The class that an import would store for an occurrence. */
export interface Proposal extends Occurrence {
  state: ClassState;
  /** Whether the import cancels it for a holiday. */
  isOnHoliday: boolean;
}

/** Creates the function that applies a lesson to its stored class, or creates a class from it. */
export function createProposer(
  { holidays, getPlanDueAt }: StoredSchedule,
  timeZone: string,
): (occurrence: Occurrence) => Proposal {
  const resolveTimeRange = createTimeRangeResolver(timeZone);
  const isHoliday = (date: string): boolean =>
    holidays.some(({ startDate, endDate }) => startDate <= date && date <= endDate);

  function proposeNewClass({ lesson, date }: Occurrence): Proposal {
    const { teacherId, subject, group, room, requiredResources } = lesson;
    const { startAt, endAt } = resolveTimeRange(date, lesson);
    const isOnHoliday = isHoliday(date);
    const state: ClassState = {
      id: randomUUID(),
      teacherId,
      substituteTeacherId: null,
      subject,
      group,
      room,
      requiredResources,
      startAt,
      endAt,
      planDueAt: getPlanDueAt(startAt),
      evidenceStatus: 'NotDue',
      cancelled: isOnHoliday,
    };
    return { lesson, date, state, isOnHoliday };
  }

  /** Applies only the fields that changed in the file, so that manual edits of the others remain. */
  function proposeEdit({ lesson, date }: Occurrence, storedClass: ImportedClass): Proposal {
    const { slot, cancellationCause, timetableDate } = storedClass;
    const hasChanged = (field: keyof SlotFields): boolean => !isDeepStrictEqual(slot[field], lesson[field]);
    const state = { ...storedClass.state };
    for (const field of TEXT_FIELDS.filter(hasChanged)) Object.assign(state, { [field]: lesson[field] });
    if (hasChanged('teacherId')) Object.assign(state, replaceStaff(state, state.teacherId, lesson.teacherId));
    if (TIME_FIELDS.some(hasChanged)) Object.assign(state, resolveTimeRange(date, lesson));
    const isMoved = state.startAt !== storedClass.state.startAt;
    if (isMoved) state.planDueAt = getPlanDueAt(state.startAt);
    const isRescheduled =
      cancellationCause === 'timetable' ||
      (cancellationCause === 'holiday' && isMoved) ||
      (cancellationCause === null && date !== timetableDate);
    if (isRescheduled) state.cancelled = isHoliday(date);
    return { lesson, date, storedClass, state, isOnHoliday: isRescheduled && state.cancelled };
  }

  return (occurrence) =>
    occurrence.storedClass ? proposeEdit(occurrence, occurrence.storedClass) : proposeNewClass(occurrence);
}

/** Returns whether `proposal` would change the time or teacher of a class that has evidence. */
export function isFixedByEvidence({ storedClass, state }: Proposal): boolean {
  return (
    storedClass !== undefined && getEditError({ ...storedClass.state, cancelled: false }, state) !== null
  );
}
