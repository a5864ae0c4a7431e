import type {
  ColumnField,
  ReaderOptions,
  TimetableReading,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { findLabelTimes, parseTimeRange } from './clock-times';
import type { ColumnLayout } from './columns';
import { ReadingBuilder, type Lesson } from './reading-builder';
import { SpellingRegistry } from './spellings';
import {
  describeRow,
  getCell,
  getIntegerCell,
  listDistinctCells,
  sampleColumn,
  type TableRow,
} from './table';
import { isBlank, splitList } from './text';
import { parseWeekType, UNKNOWN_WEEK_MESSAGE } from './week-types';

/** Conventions that only the file as a whole reveals. */
interface Notation {
  /** A time such as 8.4 exists, so 8.5 is 8.50 as a spreadsheet stores it, and not half past eight. */
  hasDecimalMinutes: boolean;
  /** A period such as 3 exists, so 8-9 is a double period, and not a range of hours. */
  hasPeriodNumbers: boolean;
  spellings: SpellingRegistry;
}

const SAMPLE_VALUE_COUNT = 3;
// Neither a comma ("Smith, Jo") nor a slash between single letters ("Raj s/o Kumar") separates teachers.
const TEACHER_SEPARATOR = /[+;]| [&/] |(?<=\p{L}{2})\/(?=\p{L}{2})/u;
const DAY_SEPARATOR = /[,;/+&]/;
const RESOURCE_SEPARATOR = /[,;|]/;
const PERIOD_RANGE_PATTERN = /^(\d{1,2})\.? ?\p{Pd} ?(\d{1,2})\.?$/u;
const PERIOD_LIST_PATTERN = /^\d{1,2}(?: ?[,+&/] ?\d{1,2}){1,9}$/;

function getField(row: TableRow | undefined, field: ColumnField, layout: ColumnLayout): string {
  const value = getIntegerCell(row, layout.columnIndexes.get(field));
  return isBlank(value) ? '' : value;
}

function isRepeatedHeader(row: TableRow, layout: ColumnLayout): boolean {
  return (['teacherName', 'weekday'] as const).every((field) => {
    const header = getField(layout.headerRow, field, layout).toLowerCase();
    return header && getField(row, field, layout).toLowerCase() === header;
  });
}

function listDayNames(row: TableRow, layout: ColumnLayout): string[] {
  const value = getField(row, 'weekday', layout);
  const names = layout.isFetExport || /\d/.test(value) ? [] : splitList(value, DAY_SEPARATOR);
  return names.length > 1 && !names.some((name) => parseWeekType(name)) ? names : [value];
}

/** Expands `1-3` or `1+2` to its period numbers. */
function expandPeriodLabel(label: string): string[] {
  if (PERIOD_LIST_PATTERN.test(label)) return label.split(/\D+/);
  const [, first = 0, last = 0] = PERIOD_RANGE_PATTERN.exec(label)?.map(Number) ?? [];
  if (first >= last) return [label];
  return Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
}

function readLesson(row: TableRow, layout: ColumnLayout, spellings: SpellingRegistry): Lesson {
  const listNames = (field: ColumnField, separator?: RegExp): string[] =>
    spellings.splitNames(field, getField(row, field, layout), separator);
  const group = getField(row, 'group', layout);
  const section = getCell(row, layout.sectionIndex);
  return {
    teacherNames: listNames('teacherName', layout.isFetExport ? undefined : TEACHER_SEPARATOR),
    subject: spellings.getSpelling('subject', getField(row, 'subject', layout)),
    groups: spellings.splitNames('group', isBlank(section) ? group : `${group} ${section}`),
    rooms: listNames('room'),
    resources: listNames('resources', RESOURCE_SEPARATOR),
  };
}

function addRow(row: TableRow, layout: ColumnLayout, notation: Notation, builder: ReadingBuilder): void {
  const getValue = (field: ColumnField): string => getField(row, field, layout);
  const getTime = (field: ColumnField): string =>
    notation.hasDecimalMinutes ? getValue(field).replace(/^[1-9]\d?[.,]\d$/, '$&0') : getValue(field);
  const rejectRow = (value: string, message: string): void => builder.addWarning(row.number, value, message);

  const { spellings } = notation;
  const label = spellings.getSpelling('periodLabel', getValue('periodLabel'));
  const startText = getTime('startTime');
  const labelTimes = findLabelTimes(label);
  const times =
    startText || (labelTimes.startTime && getValue('endTime'))
      ? parseTimeRange(startText || (labelTimes.startTime ?? ''), getTime('endTime'))
      : labelTimes;
  const weekType = parseWeekType(getValue('weekType'));

  if (layout.headerRow && row.cells.slice(layout.headerRow.cells.length).some(Boolean)) {
    rejectRow(describeRow(row), 'This row has more cells than the header, so it was left out.');
  } else if (listDistinctCells(row).length === 1 || !(getValue('teacherName') || getValue('weekday'))) {
    rejectRow(describeRow(row), 'This row is not a lesson, so it was left out.');
  } else if (!weekType) {
    rejectRow(getValue('weekType'), UNKNOWN_WEEK_MESSAGE);
  } else if (!times && startText && !parseTimeRange(startText)) {
    rejectRow(getValue('startTime'), 'This start time could not be read, so the lesson was left out.');
  } else if (!times) {
    rejectRow(getValue('endTime'), 'This is not a time after the start, so the lesson was left out.');
  } else {
    const lesson = readLesson(row, layout, spellings);
    const labels =
      notation.hasPeriodNumbers && !times.startTime
        ? expandPeriodLabel(label)
        : [label || (times.startTime ?? '')];
    for (const dayName of listDayNames(row, layout)) {
      for (const periodLabel of labels) {
        const period = { label: periodLabel, ...times };
        builder.addPlacement({ ...lesson, row: row.number, dayName, weekType, period });
      }
    }
  }
}

/** Reads a table with one lesson per row, which includes FET's CSV export. */
export function readRows(layout: ColumnLayout, options: ReaderOptions): TimetableReading {
  const { headers, columnIndexes, missingFields, isFetExport } = layout;
  const rows =
    missingFields.length > 0 ? [] : layout.dataRows.filter((row) => !isRepeatedHeader(row, layout));
  const hasValue = (field: ColumnField, pattern: RegExp): boolean =>
    rows.some((row) => pattern.test(getField(row, field, layout)));
  const notation = {
    hasDecimalMinutes: (['startTime', 'endTime'] as const).some((field) =>
      hasValue(field, /^[1-9]\d?[.,](?:[1-4]0?|[01345]5)$/),
    ),
    hasPeriodNumbers: !isFetExport && hasValue('periodLabel', /^\d{1,2}$/),
    spellings: new SpellingRegistry(),
  };
  const dayNames = rows.flatMap((row) => listDayNames(row, layout));
  const builder = new ReadingBuilder(isFetExport ? 'fet-csv' : 'rows', dayNames, options);
  for (const row of rows) addRow(row, layout, notation, builder);
  return {
    ...builder.buildReading(),
    columns: headers.map((header, index) => ({
      header,
      sampleValues: [...new Set(sampleColumn(layout.dataRows, index))].slice(0, SAMPLE_VALUE_COUNT),
    })),
    columnMapping: Object.fromEntries([...columnIndexes].map(([field, index]) => [field, headers[index]])),
    missingFields,
  };
}
