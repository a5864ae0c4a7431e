import type {
  ReaderOptions,
  TimetableDay,
  TimetableReading,
  TimetableSlot,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { isHeaderOf } from './header-names';
import { matchesMajority } from './text';

/** The columns that the readers derive from texts that can name teachers, classes or rooms. */
export const UNLABELLED_HEADERS = {
  row: 'Row headings',
  column: 'Column headings',
  title: 'Title',
  sheet: 'Sheet name',
};

/** The name of a class or room has a number, as in "7A", "Year 7" and "VII B". */
const NUMBER_PATTERN = /\d|^[IVX]+\b(?!\.)/;
/** Stands for the days that are still to be answered, so that their lessons can be judged. */
const PROVISIONAL_DAY: TimetableDay = { isoWeekday: 1, weekType: 'all' };

function isPersonName(name: string): boolean {
  const [firstWord = '', secondWord] = name.split(' ');
  if (isHeaderOf('teacherName', firstWord)) return secondWord !== undefined;
  return !NUMBER_PATTERN.test(name) && !isHeaderOf('group', firstWord);
}

/** Returns 0 unless the teachers are named like people and most of their lessons like classes. */
function countPlausibleTeachers(slots: TimetableSlot[] = []): number {
  const names = [...new Set(slots.map(({ teacherName }) => teacherName))];
  const groups = [...new Set(slots.map(({ group }) => group ?? ''))];
  const isPlausible =
    names.length > 1 &&
    names.every(isPersonName) &&
    matchesMajority(groups, (group) => NUMBER_PATTERN.test(group));
  return isPlausible ? names.length : 0;
}

/** Where no header names the teachers, takes them from a title, heading or sheet name, or leaves the question open. */
export function readWithInferredTeachers(
  readSource: (options: ReaderOptions) => TimetableReading | null,
  options: ReaderOptions,
): TimetableReading | null {
  const reading = readSource(options);
  if (reading?.missingFields.join() !== 'teacherName') return reading;
  let best = { reading, teacherCount: 0 };
  for (const { header } of reading.columns) {
    if (!Object.values(UNLABELLED_HEADERS).includes(header)) continue;
    const columns = { ...options.columns, teacherName: header };
    const candidate = readSource({ ...options, columns });
    if (!candidate) continue;
    const { unknownDayNames } = candidate;
    const days = {
      ...options.days,
      ...Object.fromEntries(unknownDayNames.map((name) => [name, PROVISIONAL_DAY])),
    };
    const completeReading =
      unknownDayNames.length > 0 ? readSource({ ...options, columns, days }) : candidate;
    const teacherCount = countPlausibleTeachers(completeReading?.slots);
    if (teacherCount > best.teacherCount) best = { reading: candidate, teacherCount };
  }
  return best.reading;
}
