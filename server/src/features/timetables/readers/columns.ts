import {
  columnFieldSchema,
  type ColumnField,
  type ColumnMapping,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { findLabelTimes, parseTimeRange } from './clock-times';
import { isHeaderOf, isSectionHeader, matchHeader } from './header-names';
import { isPeriodSequence } from './period-ranges';
import {
  getCell,
  listDistinctCells,
  MIN_COLUMN_COUNT,
  SAMPLE_ROW_COUNT,
  sampleColumn,
  type TableRow,
} from './table';
import { findTeacherColumns } from './teacher-columns';
import { foldText, matchesMajority, numberDuplicates } from './text';
import { isWeekdayName } from './weekday-names';

/** The structure of a table with one lesson per row. */
export interface ColumnLayout {
  /** Undefined for cells pasted without their header. */
  headerRow: TableRow | undefined;
  dataRows: TableRow[];
  /** A unique, non-empty name for each column. */
  headers: string[];
  columnIndexes: Map<ColumnField, number>;
  teacherColumns: number[][];
  /** The column that completes the group, as in class "10", section "A". */
  sectionIndex: number | undefined;
  /** The column with a lesson's number of periods or minutes. */
  durationIndex: number | undefined;
  missingFields: ColumnField[];
  isFetExport: boolean;
}

const DURATION_HEADER_PATTERN = /^(?:duration|length|dauer|duree|duracion|duracao|durata)(?: |$)/;
const FET_HEADERS = ['day', 'hour', 'students sets', 'teachers'];

function isClockTime(value: string): boolean {
  // A spreadsheet stores 8.10 as 8.1.
  if (/^\d{1,2}[.,][1-5]$/.test(value)) return true;
  if (!parseTimeRange(value)) return false;
  return findLabelTimes(value).startTime !== null || /^(?:\d{3}|0[.,]\d+|\d+h)$/.test(value);
}

function isPeriodNumber(value: string): boolean {
  return /^(?:\p{L}{0,2}|period|lesson) ?\d|^[IVX]+$/iu.test(value);
}

/** Whether `values` suit `field`, for a header that can stand for each of `fields`. */
function matchesValues(field: ColumnField, fields: ColumnField[], values: string[]): boolean {
  if (fields.length === 1) return true;
  if (fields.includes('startTime')) return (field === 'startTime') === matchesMajority(values, isClockTime);
  if (fields.includes('subject')) return (field === 'subject') !== matchesMajority(values, isPeriodNumber);
  return true;
}

/** The index of the header row or, where there is none, of the first data row; -1 if there is no table. */
function findFirstRowIndex(rows: TableRow[], mapping: ColumnMapping): number {
  const mappedHeaders = new Set(Object.values(mapping).flatMap((header) => (header ? foldText(header) : [])));
  const cellsByRow = rows.slice(0, SAMPLE_ROW_COUNT).map(listDistinctCells);
  const headerCounts = cellsByRow.map((cells) =>
    cells.some(isWeekdayName)
      ? 0
      : cells.filter((cell) => matchHeader(cell).length > 0 || mappedHeaders.has(foldText(cell))).length,
  );
  const maxHeaderCount = Math.max(...headerCounts);
  if (maxHeaderCount >= MIN_COLUMN_COUNT) return headerCounts.indexOf(maxHeaderCount);
  const maxCellCount = Math.max(...cellsByRow.map(({ length }) => length));
  return cellsByRow.findIndex(({ length }) => length >= Math.max(MIN_COLUMN_COUNT, maxCellCount / 2));
}

export function findHeaderIndex(headers: string[], header: string): number {
  if (headers.includes(header)) return headers.indexOf(header);
  return headers.findIndex((candidate) => foldText(candidate) === foldText(header));
}

function assignColumns(
  headers: string[],
  dataRows: TableRow[],
  mapping: ColumnMapping,
): Map<ColumnField, number> {
  const mappedCandidates = columnFieldSchema.options.flatMap((field) => {
    const index = mapping[field] ? findHeaderIndex(headers, mapping[field]) : -1;
    return index >= 0 ? { field, index } : [];
  });
  const recognizedCandidates = headers.flatMap((header, index) => {
    const values = sampleColumn(dataRows, index);
    const matches = matchHeader(header);
    const fields = matches.map(({ field }) => field);
    // "Week" or an unknown header above day names is the day column.
    if (fields.every((field) => field === 'weekType') && matchesMajority(values, isWeekdayName)) {
      return { field: 'weekday' as const, index, rank: Number.MAX_SAFE_INTEGER };
    }
    return matches
      .filter(({ field }) => matchesValues(field, fields, values))
      .map((match) => ({ ...match, index }));
  });
  recognizedCandidates.sort((left, right) => left.rank - right.rank);

  const columnIndexes = new Map(mappedCandidates.map(({ field, index }) => [field, index]));
  for (const { field, index } of recognizedCandidates) {
    const isAssigned = columnIndexes.has(field) || [...columnIndexes.values()].includes(index);
    if (!isAssigned && mapping[field] !== null) columnIndexes.set(field, index);
  }
  // "Aula" is a room in Spanish and Italian, and a period in Portuguese.
  const roomIndex = columnIndexes.get('room') ?? -1;
  const hasPeriod = columnIndexes.has('periodLabel') || columnIndexes.has('startTime');
  if (!hasPeriod && !mapping.room && isHeaderOf('periodLabel', headers[roomIndex] ?? '')) {
    if (isPeriodSequence(sampleColumn(dataRows, roomIndex))) {
      columnIndexes.set('periodLabel', roomIndex).delete('room');
    }
  }
  return columnIndexes;
}

/** Returns null if no row has enough cells to be a header or a lesson. */
export function findColumnLayout(rows: TableRow[], mapping: ColumnMapping = {}): ColumnLayout | null {
  const firstRowIndex = findFirstRowIndex(rows, mapping);
  const firstRow = rows[firstRowIndex];
  if (!firstRow) return null;
  const isLessonRow = firstRow.cells.some((cell) => isWeekdayName(cell) || parseTimeRange(cell));
  const hasHeader = !isLessonRow || firstRow.cells.flatMap(matchHeader).length >= MIN_COLUMN_COUNT;
  const headerRow = hasHeader ? firstRow : undefined;
  const dataRows = hasHeader ? rows.slice(firstRowIndex + 1) : rows;
  const columnCount = Math.max(
    ...rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells.findLastIndex(Boolean) + 1),
  );
  const headers = numberDuplicates(
    Array.from({ length: columnCount }, (_, index) => getCell(headerRow, index) || `Column ${index + 1}`),
  );
  const isFetExport = FET_HEADERS.every((header) => findHeaderIndex(headers, header) >= 0);
  // FET's hour is a period's name even where it looks like a time.
  const columnIndexes = assignColumns(
    headers,
    dataRows,
    isFetExport ? { periodLabel: 'Hour', ...mapping } : mapping,
  );
  const requiredFields: ColumnField[] = ['teacherName', 'weekday'];
  if (!columnIndexes.has('startTime')) requiredFields.push('periodLabel');
  const missingFields = requiredFields.filter((field) => !columnIndexes.has(field));
  const assignedIndexes = new Set(columnIndexes.values());
  const sectionIndex = [...headers.keys()].find(
    (index) => !assignedIndexes.has(index) && isSectionHeader(getCell(headerRow, index)),
  );
  return {
    headerRow,
    dataRows,
    headers,
    columnIndexes,
    teacherColumns: findTeacherColumns(headerRow?.cells ?? [], columnIndexes.get('teacherName') ?? -1),
    sectionIndex: columnIndexes.has('group') ? sectionIndex : undefined,
    durationIndex: [...headers.keys()].find((index) =>
      DURATION_HEADER_PATTERN.test(foldText(getCell(headerRow, index))),
    ),
    missingFields,
    isFetExport,
  };
}
