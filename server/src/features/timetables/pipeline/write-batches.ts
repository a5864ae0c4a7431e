import type { WriteBatch, WriteOperation } from '../processor';
import type { ScheduleChanges } from './changes';
import type { ClassState } from './class-matching';
import type { Proposal } from './proposals';
import type { StoredSchedule } from './stored-schedule';

const BATCH_ROW_COUNT = 2000;

export interface AssignedTeacher {
  name: string;
  staffId: string;
  isNew: boolean;
}

function createBatches(operation: WriteOperation, rows: unknown[]): WriteBatch[] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_value, index) => ({
    operation,
    rowsJson: JSON.stringify(rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT)),
  }));
}

export function createWriteBatches(
  changes: ScheduleChanges,
  teachers: AssignedTeacher[],
  stored: StoredSchedule,
): WriteBatch[] {
  const { creations, updates, edits } = changes;
  const newSlots = new Map([...updates, ...creations].map(({ lesson }) => [lesson.id, lesson]));
  for (const { id } of stored.slots) newSlots.delete(id);
  // A lesson that continues a stored one continues its series.
  const seriesIds = new Map([
    ...stored.importedClasses.map(({ slot, seriesId }) => [slot.id, seriesId] as const),
    ...updates.map(({ lesson, storedClass }) => [lesson.id, storedClass.seriesId] as const),
  ]);
  const getId = ({ id }: ClassState): string => id;
  const getProposalId = ({ state }: Proposal): string => state.id;
  const restorations = edits.filter(
    ({ state, storedClass }) => storedClass.state.cancelled && !state.cancelled,
  );
  return [
    createBatches(
      'insertProfiles',
      teachers.filter(({ isNew }) => isNew),
    ),
    createBatches('saveTeacherNames', teachers),
    createBatches('insertSlots', [...newSlots.values()]),
    createBatches('deleteClasses', changes.deletedClasses.map(getId)),
    createBatches('cancelRemovedClasses', changes.cancelledClasses.map(getId)),
    createBatches('cancelReplacedClasses', changes.replacedClasses.map(getId)),
    createBatches(
      'cancelHolidayClasses',
      updates.filter(({ isOnHoliday }) => isOnHoliday).map(getProposalId),
    ),
    createBatches(
      'editClasses',
      edits.map(({ storedClass, state }) => ({ current: storedClass.state, edited: state })),
    ),
    createBatches(
      'linkClasses',
      updates.map(({ state, lesson, date }) => ({ id: state.id, slotId: lesson.id, date })),
    ),
    createBatches('restoreClasses', restorations.map(getProposalId)),
    createBatches(
      'insertClasses',
      creations.map(({ state: { startAt, endAt, planDueAt }, lesson, date, isOnHoliday }) => ({
        slotId: lesson.id,
        seriesId: seriesIds.get(lesson.id) ?? lesson.id,
        date,
        startAt,
        endAt,
        planDueAt,
        isOnHoliday,
      })),
    ),
  ].flat();
}

/** Returns everyone who teaches or substitutes in a class before or after its change. */
export function listAffectedStaffIds(changes: ScheduleChanges): string[] {
  const states = [
    ...changes.creations.map(({ state }) => state),
    ...changes.edits.flatMap(({ state, storedClass }) => [state, storedClass.state]),
    ...changes.deletedClasses,
    ...changes.cancelledClasses,
    ...changes.replacedClasses,
  ];
  return [
    ...new Set(
      states.flatMap(({ teacherId, substituteTeacherId }) => [teacherId, substituteTeacherId ?? teacherId]),
    ),
  ];
}
