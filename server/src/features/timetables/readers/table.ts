import { createLimitError } from './errors';

/** A non-empty row of normalized cells. `number` is 1-based and counts empty rows too. */
export interface TableRow {
  number: number;
  cells: string[];
}

/** How many leading rows are examined for headers and for the kind of values in a column. */
export const SAMPLE_ROW_COUNT = 50;
/** A lesson needs a teacher, a day and a period. */
export const MIN_COLUMN_COUNT = 3;

const MAX_ROW_COUNT = 250_000;
const MAX_COLUMN_COUNT = 1000;

/** Throws if a table, as the file has it or once unpivoted, would have more rows than the limit. */
export function requireRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw createLimitError(MAX_ROW_COUNT, 'rows or lessons');
}

/** Appends the row to `rows` unless it is empty. */
export function appendRow(rows: TableRow[], number: number, cells: string[]): void {
  const columnCount = cells.findLastIndex(Boolean) + 1;
  if (columnCount === 0) return;
  if (columnCount > MAX_COLUMN_COUNT) throw createLimitError(MAX_COLUMN_COUNT, 'columns');
  requireRowCount(rows.length + 1);
  rows.push({ number, cells: cells.slice(0, MAX_COLUMN_COUNT) });
}

export function getCell(row: TableRow | undefined, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row?.cells[columnIndex] ?? '');
}

/** An integer loses the ".0" that data tools append, and its full-width digits become ASCII. */
export function getIntegerCell(row: TableRow | undefined, columnIndex: number | undefined): string {
  return getCell(row, columnIndex).replace(/^([\d０-９]+)(?:[.,]0)?$/, (_cell, digits: string) =>
    digits.normalize('NFKC'),
  );
}

export function sampleColumn(rows: TableRow[], columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => getCell(row, columnIndex))
    .filter(Boolean);
}

/** Without repetitions, since a merged cell repeats its value in every column. */
export function listDistinctCells({ cells }: TableRow): string[] {
  return [...new Set(cells)].filter(Boolean);
}

export function describeRow(row: TableRow): string {
  return listDistinctCells(row).join(', ');
}
