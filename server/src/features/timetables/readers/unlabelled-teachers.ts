import type { ReaderOptions, TimetableReading } from '@lesson-tracker/domain/schemas/timetable-slots';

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

function isPersonName(name: string): boolean {
  const [firstWord = '', secondWord] = name.split(' ');
  if (isHeaderOf('teacherName', firstWord)) return secondWord !== undefined;
  return !NUMBER_PATTERN.test(name) && !isHeaderOf('group', firstWord);
}

/** Returns 0 unless the teachers are named like people and most of their lessons like classes. */
function countPlausibleTeachers({ slots, unknownDayNames }: TimetableReading): number {
  // Until its days are answered, a reading has no slots to judge.
  if (slots.length === 0 && unknownDayNames.length > 0) return 1;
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
    const candidate = readSource({ ...options, columns: { ...options.columns, teacherName: header } });
    const teacherCount = candidate ? countPlausibleTeachers(candidate) : 0;
    if (candidate && teacherCount > best.teacherCount) best = { reading: candidate, teacherCount };
  }
  return best.reading;
}
