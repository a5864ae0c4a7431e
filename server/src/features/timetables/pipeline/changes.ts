import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { DomainError } from '@lesson-tracker/domain/errors';
import { hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import type {
  ImportAnswers,
  ImportConflict,
  ImportProblem,
  ImportTerm,
} from '@lesson-tracker/domain/schemas/timetable-imports';

import { groupRows } from '../../../database/group-rows';
import { getWeekStart, listTermWeeks } from './calendar';
import {
  type ClassState,
  type ImportedClass,
  matchWeekClasses,
  type Occurrence,
  type SlotLesson,
  type StoredSlot,
} from './class-matching';
import { getContentKey, getCourseKey, type Lesson, type WeekLessons } from './lesson';
import { createProposer, isFixedByEvidence, type Proposal } from './proposals';
import { placeProposals } from './schedule-conflicts';
import type { StoredSchedule } from './stored-schedule';

const MAX_CLASS_COUNT = 300_000;

export interface ChangeInput {
  weekLessons: WeekLessons;
  schoolDays: number[];
  term: ImportTerm;
  timeZone: string;
  resolutions: ImportAnswers['resolutions'];
  stored: StoredSchedule;
}

export type ClassUpdate = Required<Proposal>;

/** The difference between a timetable and the stored classes. */
export interface ScheduleChanges {
  creations: Proposal[];
  /** Includes classes that only get a new slot or cancellation cause. */
  updates: ClassUpdate[];
  /** Those of `updates` that a teacher can see. */
  edits: ClassUpdate[];
  deletedClasses: ClassState[];
  /** Removed from the timetable, but kept for their records. */
  cancelledClasses: ClassState[];
  /** Classes from outside the import that lose a conflict. */
  replacedClasses: ClassState[];
  conflicts: ImportConflict[];
  problems: ImportProblem[];
}

/** Gives each lesson the id of the stored slot with its content, or a new id. */
function assignSlotIds({ weekLessons, stored }: ChangeInput): Record<'A' | 'B', SlotLesson[]> {
  const slotIds = new Map(stored.slots.map((slot) => [getContentKey(slot), slot.id]));
  const assignSlotId = (lesson: Lesson): SlotLesson => {
    const key = getContentKey(lesson);
    const id = slotIds.get(key) ?? randomUUID();
    slotIds.set(key, id);
    return { ...lesson, id };
  };
  return { A: weekLessons.A.map(assignSlotId), B: weekLessons.B.map(assignSlotId) };
}

function listOccurrences(input: ChangeInput): Occurrence[] {
  const { schoolDays, term, stored } = input;
  const lessons = assignSlotIds(input);
  const courseKeys = new Set([...lessons.A, ...lessons.B].map(getCourseKey));
  const storedDays = [...groupRows(stored.importedClasses, 'timetableDate')].map(([date, classes]) => ({
    weekStart: getWeekStart(date, schoolDays),
    classes,
  }));
  let occurrenceCount = 0;
  return listTermWeeks(term, schoolDays).flatMap(({ weekStart, weekType, datesByIsoWeekday }) => {
    const occurrences = lessons[weekType].flatMap((lesson) => {
      const date = datesByIsoWeekday.get(lesson.isoWeekday);
      return date !== undefined && date >= term.fromDate ? { lesson, date } : [];
    });
    occurrenceCount += occurrences.length;
    if (occurrenceCount > MAX_CLASS_COUNT) {
      throw new DomainError('invalid_input', {
        message: `One import can have up to ${MAX_CLASS_COUNT.toLocaleString('en')} classes. Choose a shorter term.`,
      });
    }
    const weekClasses = storedDays.flatMap((day) => (day.weekStart === weekStart ? day.classes : []));
    matchWeekClasses(occurrences, weekClasses, courseKeys);
    return occurrences;
  });
}

function isUpToDate({ lesson, storedClass }: Occurrence): boolean {
  return storedClass?.slot.id === lesson.id && storedClass.cancellationCause !== 'timetable';
}

/** A class that was deleted by hand stays deleted while its lesson keeps its course and time. */
function createDeletionTest({ slots, deletedClasses }: StoredSchedule): (occurrence: Occurrence) => boolean {
  const getSlotKey = (slot: StoredSlot): string => slot.startTime + getCourseKey(slot);
  const slotKeys = new Map(slots.map((slot) => [slot.id, getSlotKey(slot)]));
  const deletedKeys = new Set(
    deletedClasses.map((row) => `${row.timetableDate}${slotKeys.get(row.timetableSlotId)}`),
  );
  return ({ lesson, date, storedClass }) =>
    !storedClass && deletedKeys.size > 0 && deletedKeys.has(date + getSlotKey(lesson));
}

function createProblem(
  row: number | null,
  { subject, group }: ClassState,
  date: string,
  message: string,
): ImportProblem {
  return { row, value: `${subject} · ${group}, ${date}`, message };
}

export function computeScheduleChanges(input: ChangeInput): ScheduleChanges {
  const { stored, timeZone, resolutions } = input;
  const occurrences = listOccurrences(input);
  const problems: ImportProblem[] = [];
  const wasDeleted = createDeletionTest(stored);
  const proposals = occurrences
    .filter((occurrence) => !isUpToDate(occurrence))
    .map(createProposer(stored, timeZone))
    .filter((proposal) => {
      const refusal =
        (wasDeleted(proposal) && 'Not created again: this class was deleted from the schedule.') ||
        (isFixedByEvidence(proposal) &&
          'Not changed: this class has evidence, so its time and teacher are fixed.');
      if (refusal) problems.push(createProblem(proposal.lesson.row, proposal.state, proposal.date, refusal));
      return !refusal;
    });

  const matchedClasses = new Set(occurrences.map(({ storedClass }) => storedClass));
  const proposedClasses = new Set(proposals.map(({ storedClass }) => storedClass));
  const keptClasses: ClassState[] = [];
  const removedClasses: ImportedClass[] = [];
  for (const importedClass of stored.importedClasses.filter((row) => !proposedClasses.has(row))) {
    const { state, cancellationCause, timetableDate } = importedClass;
    if (matchedClasses.has(importedClass) || (state.cancelled && cancellationCause !== 'holiday')) {
      keptClasses.push(state);
    } else if (hasEvidence(state)) {
      keptClasses.push(state);
      problems.push(createProblem(null, state, timetableDate, 'Not removed: this class has evidence.'));
    } else removedClasses.push(importedClass);
  }

  const placement = placeProposals({
    proposals,
    keptClasses,
    otherClasses: stored.otherClasses,
    resolutions,
  });
  const updates = placement.acceptedProposals.filter(
    (row): row is ClassUpdate => row.storedClass !== undefined,
  );
  const isDeletable = ({ hasRecords, state }: ImportedClass): boolean =>
    !hasRecords && !state.substituteTeacherId;
  return {
    creations: placement.acceptedProposals.filter(({ storedClass }) => !storedClass),
    updates,
    edits: updates.filter(({ state, storedClass }) => !isDeepStrictEqual(state, storedClass.state)),
    deletedClasses: removedClasses.filter(isDeletable).map(({ state }) => state),
    cancelledClasses: removedClasses.filter((row) => !isDeletable(row)).map(({ state }) => state),
    replacedClasses: [...placement.replacedClasses],
    conflicts: [...placement.conflicts.values()],
    problems,
  };
}
