import type {
  ColumnField,
  ReaderOptions,
  TimetableReading,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { completeTimeRange, findLabelTimes, parseTimeRange } from './clock-times';
import type { ColumnLayout } from './columns';
import { fillContinuedCells } from './continued-cells';
import { type DayRange, parseDayLists } from './day-lists';
import { isDayOfWeekHeader } from './header-names';
import { expandPeriodLabel, isPeriodSequence } from './period-ranges';
import { ReadingBuilder, type Lesson } from './reading-builder';
import { getSpellingKey, SpellingRegistry } from './spellings';
import {
  describeRow,
  getCell,
  getIntegerCell,
  listDistinctCells,
  sampleColumn,
  type TableRow,
} from './table';
import { listTeacherCells } from './teacher-columns';
import { isBlank, matchesMajority, splitList } from './text';
import { parseWeekType, UNKNOWN_WEEK_MESSAGE } from './week-types';

/** Conventions that only the file as a whole reveals. */
interface Notation {
  /** A time such as 8.4 exists, so 8.5 is 8.50 as a spreadsheet stores it, and not half past eight. */
  hasDecimalMinutes: boolean;
  /** Periods are numbered, so 8-9 is a double period, and not a range of hours. */
  hasPeriodNumbers: boolean;
  /** The start and end columns hold a lesson's first and last period, and not times. */
  hasPeriodBounds: boolean;
  /** As results of `getSpellingKey`. */
  teacherCells: Set<string>;
  dayLists: Map<string, DayRange[]>;
  spellings: SpellingRegistry;
}

const SAMPLE_VALUE_COUNT = 3;
// Neither a comma ("Smith, Jo") nor a slash between single letters ("Raj s/o Kumar") separates teachers.
const TEACHER_SEPARATOR = /[+;]| [&/] |(?<=\p{L}{2})\/(?=\p{L}{2})/u;
const AMBIGUOUS_TEACHER_SEPARATOR = /[,/&]| (?:and|und|et|en|[eiy]) /i;
const RESOURCE_SEPARATOR = /[,;|]/;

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

function listDayRanges(row: TableRow, layout: ColumnLayout, { dayLists }: Notation): DayRange[] {
  const dayName = getField(row, 'weekday', layout);
  return dayLists.get(dayName) ?? [{ dayName }];
}

/** Splits at a comma or "and" only where each part is also a teacher by itself elsewhere in the file. */
function listTeacherNames(
  row: TableRow,
  layout: ColumnLayout,
  { teacherCells, spellings }: Notation,
): string[] {
  return listTeacherCells(row, layout.teacherColumns).flatMap((cell) => {
    if (layout.isFetExport) return splitList(cell);
    const parts = splitList(cell, AMBIGUOUS_TEACHER_SEPARATOR);
    const names = parts.every((part) => teacherCells.has(getSpellingKey(part))) ? parts : [cell];
    return names.flatMap((name) => spellings.splitNames('teacherName', name, TEACHER_SEPARATOR));
  });
}

function readLesson(row: TableRow, layout: ColumnLayout, notation: Notation): Lesson {
  const { spellings } = notation;
  const listNames = (field: ColumnField, separator?: RegExp): string[] =>
    spellings.splitNames(field, getField(row, field, layout), separator);
  const group = getField(row, 'group', layout);
  const section = getCell(row, layout.sectionIndex);
  return {
    teacherNames: listTeacherNames(row, layout, notation),
    subject: spellings.getSpelling('subject', getField(row, 'subject', layout)),
    groups: spellings.splitNames('group', isBlank(section) ? group : `${group} ${section}`),
    rooms: listNames('room'),
    resources: listNames('resources', RESOURCE_SEPARATOR),
  };
}

function formatPeriodBounds(row: TableRow, layout: ColumnLayout): string {
  return [getField(row, 'startTime', layout), getField(row, 'endTime', layout)].filter(Boolean).join('-');
}

function inferNotation(rows: TableRow[], layout: ColumnLayout): Notation {
  const listValues = (field: ColumnField): string[] => rows.map((row) => getField(row, field, layout));
  const isNumber = (value: string): boolean => /^\d{1,2}$/.test(value);
  const labels = listValues('periodLabel');
  const times = [...listValues('startTime'), ...listValues('endTime')];
  return {
    hasDecimalMinutes: times.some((time) => /^[1-9]\d?[.,](?:[1-4]0?|[01345]5)$/.test(time)),
    hasPeriodNumbers: !layout.isFetExport && (labels.some(isNumber) || isPeriodSequence(labels)),
    hasPeriodBounds:
      !layout.columnIndexes.has('periodLabel') &&
      matchesMajority(times, isNumber) &&
      isPeriodSequence(rows.map((row) => formatPeriodBounds(row, layout))),
    teacherCells: new Set(
      rows.flatMap((row) => listTeacherCells(row, layout.teacherColumns)).map(getSpellingKey),
    ),
    dayLists: parseDayLists(layout.isFetExport ? [] : listValues('weekday')),
    spellings: new SpellingRegistry(),
  };
}

function addRow(row: TableRow, layout: ColumnLayout, notation: Notation, builder: ReadingBuilder): void {
  const getValue = (field: ColumnField): string => getField(row, field, layout);
  const getTime = (field: ColumnField): string =>
    notation.hasDecimalMinutes ? getValue(field).replace(/^[1-9]\d?[.,]\d$/, '$&0') : getValue(field);
  const rejectRow = (value: string, message: string): void => builder.addWarning(row.number, value, message);

  const { hasPeriodBounds, hasPeriodNumbers, spellings } = notation;
  const label = hasPeriodBounds
    ? formatPeriodBounds(row, layout)
    : spellings.getSpelling('periodLabel', getValue('periodLabel'));
  const startText = hasPeriodBounds ? '' : getTime('startTime');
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
    const lesson = readLesson(row, layout, notation);
    const duration = Number(getCell(row, layout.durationIndex).replace(/ ?min\w*\.?$/i, ''));
    const labels =
      (hasPeriodNumbers || hasPeriodBounds) && !times.startTime
        ? expandPeriodLabel(label, duration)
        : [label || (times.startTime ?? '')];
    for (const dayRange of listDayRanges(row, layout, notation)) {
      for (const periodLabel of labels) {
        const period = { label: periodLabel, ...completeTimeRange(times, duration) };
        builder.addPlacement({ ...lesson, ...dayRange, row: row.number, weekType, period });
      }
    }
  }
}

/** Reads a table with one lesson per row, which includes FET's CSV export. */
export function readRows(
  layout: ColumnLayout,
  options: ReaderOptions,
  format: 'rows' | 'grid' = 'rows',
): TimetableReading {
  const { headers, columnIndexes, missingFields, isFetExport } = layout;
  const dataRows =
    missingFields.length > 0 ? [] : layout.dataRows.filter((row) => !isRepeatedHeader(row, layout));
  const rows = fillContinuedCells(dataRows, layout);
  const notation = inferNotation(rows, layout);
  const dayNames = rows
    .flatMap((row) => listDayRanges(row, layout, notation))
    .flatMap(({ dayName, lastDayName = dayName }) => [dayName, lastDayName]);
  const hasWeekdayNumbers = isDayOfWeekHeader(getField(layout.headerRow, 'weekday', layout));
  const builder = new ReadingBuilder(isFetExport ? 'fet-csv' : format, dayNames, options, {
    hasDayList: false,
    hasWeekdayNumbers,
  });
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
