import { posix } from 'node:path';

import { DomainError } from '@lesson-tracker/domain/errors';
import readExcelFile from 'read-excel-file/node';

import { createLimitError, createUnreadableError } from './errors';
import { appendRow, type TableRow } from './table';
import { normalizeText } from './text';
import { readWorkbookParts } from './workbook-archive';
import { parseXml, selectElements } from './xml';

export interface Sheet {
  name: string;
  rows: TableRow[];
}

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const MAX_CELL_COUNT = 5_000_000;
const MINUTE_MS = 60_000;
/** A time without a date is on the first day of Excel's calendar, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

// read-excel-file exposes neither the extent of a sheet nor its merged ranges, and a second full parse
// of the sheet's XML would take several times as long as these patterns.
const ROW_PATTERN = /<(?:\w+:)?row\b[^<>]*?\sr=["'](\d+)/g;
const VALUE_CELL_PATTERN = /<(?:\w+:)?c\b[^<>]*?\sr=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
const MERGED_RANGE_PATTERN = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+)(\d+):([A-Z]+)(\d+)/g;

function parseColumnNumber(letters = ''): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The size of the dense array that read-excel-file allocates for a sheet. */
function countAllocatedCells(sheetXml: string): number {
  let lastRowNumber = 0;
  let rowCount = 0;
  let columnCount = 0;
  for (const [, row] of sheetXml.matchAll(ROW_PATTERN)) lastRowNumber = Math.max(lastRowNumber, Number(row));
  for (const [, column, row] of sheetXml.matchAll(VALUE_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(row));
    columnCount = Math.max(columnCount, parseColumnNumber(column));
  }
  return Math.max(lastRowNumber, rowCount * columnCount);
}

/** The XML of each sheet by its normalized name. */
function indexSheetParts(parts: Map<string, string>): Map<string | undefined, string | undefined> {
  const workbookXml = parts.get(WORKBOOK_PATH);
  const relationshipsXml = parts.get(RELATIONSHIPS_PATH);
  if (!workbookXml || !relationshipsXml) {
    let kind = 'a ZIP archive or another kind of document';
    if (parts.has('word/document.xml')) kind = 'a Word document';
    if (parts.has('content.xml')) kind = 'an OpenDocument file';
    throw createUnreadableError(
      `This is ${kind}, not an Excel workbook. Save the timetable as .xlsx or CSV.`,
    );
  }
  const pathsById = new Map(
    selectElements(parseXml(relationshipsXml), 'Relationships', 'Relationship').map(({ attributes }) => [
      attributes.Id,
      posix.resolve('/xl', attributes.Target ?? '').slice(1),
    ]),
  );
  return new Map(
    selectElements(parseXml(workbookXml), 'workbook', 'sheets', 'sheet').map(({ attributes }) => [
      attributes.name,
      parts.get(pathsById.get(attributes.id) ?? ''),
    ]),
  );
}

function formatCell(value: unknown): string {
  if (typeof value === 'string') return normalizeText(value);
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  if (!(value instanceof Date)) return '';
  // A time is a binary fraction of a day, so 08:40 can arrive as 08:39:59.999.
  const timestamp = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const [date, time] = [timestamp.slice(0, 10), timestamp.slice(11, 16)];
  if (value.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Copies the value of each merged range to all its cells, so that a merged double period is two slots. */
function fillMergedRanges(cells: string[][], sheetXml: string): void {
  let filledCellCount = 0;
  for (const [, firstColumn, firstRow, lastColumn, lastRow] of sheetXml.matchAll(MERGED_RANGE_PATTERN)) {
    const startIndex = parseColumnNumber(firstColumn) - 1;
    const endIndex = Math.min(parseColumnNumber(lastColumn), cells[0]?.length ?? 0);
    const rows = cells.slice(Number(firstRow) - 1, Number(lastRow));
    filledCellCount += rows.length * Math.max(1, endIndex - startIndex);
    if (filledCellCount > MAX_CELL_COUNT) throw createLimitError(MAX_CELL_COUNT, 'merged cells');
    const value = rows[0]?.[startIndex] ?? '';
    for (const row of rows) row.fill(value, startIndex, endIndex);
  }
}

async function readSheets(buffer: Buffer): Promise<Sheet[]> {
  const sheetParts = indexSheetParts(await readWorkbookParts(buffer));
  const cellCount = [...sheetParts.values()].reduce((total, xml = '') => total + countAllocatedCells(xml), 0);
  if (cellCount > MAX_CELL_COUNT) throw createLimitError(MAX_CELL_COUNT, 'cells');
  return (await readExcelFile(buffer)).map(({ sheet, data }) => {
    const name = normalizeText(sheet);
    const cells = data.map((row) => row.map(formatCell));
    fillMergedRanges(cells, sheetParts.get(name) ?? '');
    const rows: TableRow[] = [];
    cells.forEach((row, index) => appendRow(rows, index + 1, row));
    return { name, rows };
  });
}

/** The non-empty sheets of an XLSX file. */
export async function parseWorkbook(buffer: Buffer): Promise<Sheet[]> {
  try {
    return (await readSheets(buffer)).filter(({ rows }) => rows.length > 0);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw createUnreadableError('This Excel file is damaged or incomplete. Save it again as .xlsx.', error);
  }
}
