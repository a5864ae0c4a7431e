import type { ReaderOptions, TimetableReading } from '@lesson-tracker/domain/schemas/timetable-slots';

import { NO_TIMES } from './clock-times';
import { ReadingBuilder } from './reading-builder';
import { describeRow, getCell, getIntegerCell, SAMPLE_ROW_COUNT, type TableRow } from './table';
import { splitList } from './text';
import { parseWeekType, UNKNOWN_WEEK_MESSAGE } from './week-types';

const COLUMNS = { lessonNumber: 0, group: 1, teacher: 2, subject: 3, room: 4, day: 5, period: 6, week: 8 };
const LIST_SEPARATOR = /~/;

function hasNumericFields(row: TableRow): boolean {
  return [COLUMNS.lessonNumber, COLUMNS.day, COLUMNS.period].every((index) =>
    /^\d+$/.test(getIntegerCell(row, index)),
  );
}

function isHeaderRow(row: TableRow): boolean {
  return [COLUMNS.day, COLUMNS.period].every((index) => /\p{L}/u.test(getCell(row, index)));
}

/** GPU001 has no header, so it is recognized by its numeric fields. */
export function isUntisTable(rows: TableRow[]): boolean {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).filter((row) => getIntegerCell(row, COLUMNS.period));
  const [firstRow] = sampleRows;
  if (!firstRow || isHeaderRow(firstRow)) return false;
  return sampleRows.filter(hasNumericFields).length * 2 >= sampleRows.length;
}

export function readUntis(rows: TableRow[], options: ReaderOptions): TimetableReading {
  const dayNames = rows.map((row) => getIntegerCell(row, COLUMNS.day));
  // Untis counts the days of the week from 1, so a 0 is an invalid row and not a sign of zero-based numbering.
  const builder = new ReadingBuilder('untis', dayNames.filter(Number), options);
  for (const row of rows) {
    const label = getIntegerCell(row, COLUMNS.period);
    const weekType = parseWeekType(getIntegerCell(row, COLUMNS.week));
    if (!/^\d+$/.test(label)) {
      const message = 'This row has no period number, so it was left out.';
      builder.addWarning(row.number, label || describeRow(row), message);
    } else if (!weekType) {
      builder.addWarning(row.number, getIntegerCell(row, COLUMNS.week), UNKNOWN_WEEK_MESSAGE);
    } else {
      builder.addPlacement({
        row: row.number,
        teacherNames: splitList(getCell(row, COLUMNS.teacher), LIST_SEPARATOR),
        dayName: getIntegerCell(row, COLUMNS.day),
        weekType,
        period: { label, ...NO_TIMES },
        subject: getCell(row, COLUMNS.subject),
        groups: splitList(getCell(row, COLUMNS.group), LIST_SEPARATOR),
        rooms: splitList(getCell(row, COLUMNS.room), LIST_SEPARATOR),
      });
    }
  }
  return builder.buildReading();
}
