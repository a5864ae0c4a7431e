import { isDayLabel, isPeriodLabel, isTimeLabel, listDayLabels } from './axis-labels';
import { findLessonField, matchHeader } from './header-names';
import { isTitleRow } from './pivot-titles';
import { listDistinctCells, MIN_COLUMN_COUNT, SAMPLE_ROW_COUNT, sampleColumn, type TableRow } from './table';
import { isBlank, matchesMajority } from './text';
import { isWeekdayName } from './weekday-names';

/** The header of a grid that has one column for each day, for each period, or for each teacher or class. */
export interface PivotAxis {
  kind: 'day' | 'period' | 'name';
  headerRow: TableRow;
  /** The index of its first column. */
  startIndex: number;
}

/** Fewer days or periods in a row can be a title or a single lesson. */
const MIN_AXIS_LENGTH = 3;
const MAX_LEADING_COLUMN_COUNT = 12;
/** More unrecognized headers than this are names, not the fields of a file of rows. */
const MAX_FIELD_COUNT = 5;
const MIN_FIELD_SHARE = 0.1;
const OPENING_PERIOD_PATTERN =
  /^(?:(?:am )?reg(?:istration)?\.?|(?:form|tutor) time|home ?room|hr|advisory|assembly)$/i;

function parsePeriodNumber(label: string): number {
  return Number(/\d+/.exec(label)?.[0] ?? /\bI+\b/.exec(label)?.[0].length);
}

/** The periods among `cells`, if they start with times or consecutive numbers. */
function listPeriodLabels(cells: string[]): string[] {
  const labels = [...new Set(cells)].filter(isPeriodLabel);
  const firstLabels = labels.slice(0, MIN_AXIS_LENGTH);
  const offsets = new Set(firstLabels.map((label, index) => parsePeriodNumber(label) - index));
  if (offsets.size > 1 && !firstLabels.every(isTimeLabel)) return [];
  return [...cells.filter((cell) => OPENING_PERIOD_PATTERN.test(cell)), ...labels];
}

export function findTimeAxis(headerRow: TableRow, kind: 'day' | 'period'): PivotAxis | null {
  const { cells } = headerRow;
  const labels = new Set((kind === 'day' ? listDayLabels : listPeriodLabels)(cells.slice(1)));
  const startIndex = cells.findIndex((cell, index) => index > 0 && labels.has(cell));
  const isAxis =
    labels.size >= MIN_AXIS_LENGTH && matchesMajority(cells.slice(startIndex), (cell) => labels.has(cell));
  return isAxis ? { kind, headerRow, startIndex } : null;
}

/** A teacher's column has free periods, and a file of rows has a full column of names. */
function hasTeacherColumns(columnIndexes: number[], rows: TableRow[]): boolean {
  const columns = columnIndexes.map((index) => sampleColumn(rows, index).filter((cell) => !isBlank(cell)));
  return (
    columns.some(({ length }) => length < rows.length) &&
    !columns.some((values) => values.length * 2 > rows.length && !/\d/.test(values.join()))
  );
}

function findNameAxis(headerRow: TableRow, rows: TableRow[]): PivotAxis | null {
  const { cells } = headerRow;
  const startIndex = cells.findIndex((cell, index) => index > 0 && cell && matchHeader(cell).length === 0);
  const names = [...new Set(cells.slice(startIndex))].filter(Boolean);
  // One teacher of many can have a name such as "Sala".
  const hasFields = names.filter(findLessonField).length >= names.length * MIN_FIELD_SHARE;
  if (startIndex < 0 || names.length < 2 || hasFields || cells.some(isPeriodLabel)) return null;
  const lessonRows = rows.filter((row) =>
    row.cells.slice(0, startIndex).some(isTitleRow(row) ? isPeriodLabel : Boolean),
  );
  const firstRows = lessonRows.slice(0, MIN_AXIS_LENGTH);
  const hasPeriod = (cell: string): boolean => isPeriodLabel(cell) || (isDayLabel(cell) && /\d/.test(cell));
  const isGrid =
    firstRows.some((row) => row.cells.slice(0, startIndex).some(hasPeriod)) &&
    !firstRows.some((row) => row.cells.slice(startIndex).some(isWeekdayName)) &&
    lessonRows.every((row) => row.cells.findLastIndex(Boolean) < startIndex + 2 * names.length);
  const hasNames =
    names.length > MAX_FIELD_COUNT ||
    matchesMajority(names, (name) => /\d/.test(name)) ||
    hasTeacherColumns(
      names.map((name) => cells.indexOf(name)),
      lessonRows,
    );
  return isGrid && hasNames ? { kind: 'name', headerRow, startIndex } : null;
}

/** Returns null unless one of the first `rowCount` rows is such a header. */
export function findPivotAxis(rows: TableRow[], rowCount = SAMPLE_ROW_COUNT): PivotAxis | null {
  for (const [index, row] of rows.slice(0, rowCount).entries()) {
    const axis =
      findTimeAxis(row, 'day') ??
      findTimeAxis(row, 'period') ??
      findNameAxis(row, rows.slice(index + 1, index + SAMPLE_ROW_COUNT));
    if (axis && axis.startIndex <= MAX_LEADING_COLUMN_COUNT) return axis;
    const isLesson = listDistinctCells(row).length >= MIN_COLUMN_COUNT && row.cells.some(isPeriodLabel);
    if (isLesson && !isTitleRow(row)) break;
  }
  return null;
}
