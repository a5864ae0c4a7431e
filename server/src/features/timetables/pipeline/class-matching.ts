import { groupRows } from '../../../database/group-rows';
import type { ClassRow } from '../../../database/tables/classes';
import type { SlotFields } from '../../../database/tables/timetables';
import { getContentKey, getCourseKey, type Lesson } from './lesson';

export const CLASS_STATE_COLUMNS = [
  'id',
  'teacherId',
  'substituteTeacherId',
  'subject',
  'group',
  'room',
  'requiredResources',
  'startAt',
  'endAt',
  'planDueAt',
  'evidenceStatus',
  'cancelled',
] as const;

/** The columns of a class that an import compares or writes. */
export type ClassState = Pick<ClassRow, (typeof CLASS_STATE_COLUMNS)[number]>;

export interface StoredSlot extends SlotFields {
  id: string;
}

/** A class that an earlier import created. */
export interface ImportedClass extends Pick<ClassRow, 'seriesId' | 'cancellationCause'> {
  state: ClassState;
  slot: StoredSlot;
  timetableDate: string;
  /** Whether it has a plan, resource check, request or a reason why it was not taught. */
  hasRecords: boolean;
}

/** A lesson with the id of the slot that stores it. */
export type SlotLesson = Lesson & StoredSlot;

/** A lesson on one date, and the class that already represents it. */
export interface Occurrence {
  lesson: SlotLesson;
  date: string;
  storedClass?: ImportedClass;
}

type KeyFunction = (slot: SlotFields) => string;

function createKeyFunction(...fields: (keyof SlotFields)[]): KeyFunction {
  return (slot) => fields.map((field) => slot[field]).join('\0');
}

/** From the strictest: the same lesson, in another room, at another time of day, on another day. */
const SAME_COURSE_KEYS = [
  getContentKey,
  createKeyFunction('teacherId', 'subject', 'group', 'isoWeekday', 'startTime'),
  createKeyFunction('teacherId', 'subject', 'group', 'isoWeekday'),
  getCourseKey,
];

const getReassignmentKey = createKeyFunction('subject', 'group', 'isoWeekday', 'startTime');

const RENAMED_COURSE_KEYS = [
  createKeyFunction('teacherId', 'group', 'isoWeekday', 'startTime'),
  createKeyFunction('teacherId', 'subject', 'isoWeekday', 'startTime'),
];

/** Where several classes fit one lesson, it goes to one that is not cancelled by hand, then to one with records. */
function getMatchPriority({ cancellationCause, hasRecords }: ImportedClass): number {
  return 2 * Number(cancellationCause !== 'manual') + Number(hasRecords);
}

/** Assigns `classes` to free occurrences with an equal key, and returns the classes that found none. */
function assignByKeys(
  occurrences: Occurrence[],
  classes: ImportedClass[],
  keyFunctions: KeyFunction[],
): ImportedClass[] {
  return keyFunctions.reduce((unmatchedClasses, getKey) => {
    if (unmatchedClasses.length === 0) return unmatchedClasses;
    const freeOccurrences = groupRows(
      occurrences.flatMap((occurrence) =>
        occurrence.storedClass ? [] : { key: getKey(occurrence.lesson), occurrence },
      ),
      'key',
    );
    return unmatchedClasses.filter((storedClass) => {
      const match = freeOccurrences.get(getKey(storedClass.slot))?.shift();
      if (match) match.occurrence.storedClass = storedClass;
      return match === undefined;
    });
  }, classes);
}

/**
 * Sets `storedClass` on the occurrences of one week, comparing each class by the slot that it was imported
 * from, so that manual edits do not affect the match. `courseKeys` are those of the whole new timetable.
 */
export function matchWeekClasses(
  occurrences: Occurrence[],
  classes: ImportedClass[],
  courseKeys: ReadonlySet<string>,
): void {
  const currentClasses = classes
    .filter(({ cancellationCause }) => cancellationCause !== 'timetable')
    .sort((first, second) => getMatchPriority(second) - getMatchPriority(first));
  const removedClasses = classes.filter(({ cancellationCause }) => cancellationCause === 'timetable');
  const unmatchedClasses = assignByKeys(occurrences, currentClasses, SAME_COURSE_KEYS);
  assignByKeys(occurrences, removedClasses, SAME_COURSE_KEYS);
  // A plan must not pass to another subject or group while its own is still taught.
  const renamedClasses = assignByKeys(occurrences, unmatchedClasses, [getReassignmentKey]).filter(
    ({ slot }) => !courseKeys.has(getCourseKey(slot)),
  );
  assignByKeys(occurrences, renamedClasses, RENAMED_COURSE_KEYS);
}
