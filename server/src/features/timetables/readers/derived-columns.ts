import type { ReaderOptions } from '@lesson-tracker/domain/schemas/timetable-slots';

import { isDayLabel } from './axis-labels';
import { findColumnLayout } from './columns';
import { isRemark } from './pivot-titles';
import { describeRow, listDistinctCells, type TableRow } from './table';
import { UNLABELLED_HEADERS } from './unlabelled-teachers';

function isSingleCell(row: TableRow): boolean {
  return listDistinctCells(row).length === 1;
}

function isSameRow(row: TableRow | undefined, headerRow: TableRow): boolean {
  return row !== undefined && describeRow(row) === describeRow(headerRow);
}

/** Omits each remark between a title and the header below it. */
function omitRemarkRows(rows: TableRow[], headerRow: TableRow): TableRow[] {
  return rows.filter((row, index) => {
    const previousRow = rows[index - 1];
    const isSubtitle =
      previousRow && [previousRow, row].every(isSingleCell) && isSameRow(rows[index + 1], headerRow);
    return !(isSubtitle && isRemark(describeRow(row)));
  });
}

function prependColumn(
  rows: TableRow[],
  headerRow: TableRow,
  header: string,
  getValue: (row: TableRow) => string,
): TableRow[] {
  return rows.slice(rows.indexOf(headerRow)).map((row) => {
    const cell = isSameRow(row, headerRow) ? header : getValue(row);
    return isSingleCell(row) ? row : { ...row, cells: [cell, ...row.cells] };
  });
}

/** Moves into a column the titles that divide a list of lessons: days, or any texts above repeated headers. */
export function addTitleColumn(sourceRows: TableRow[]): TableRow[] {
  const { headerRow, missingFields = [] } = findColumnLayout(sourceRows) ?? {};
  if (!headerRow) return sourceRows;
  const rows = omitRemarkRows(sourceRows, headerRow);
  const titlesByRow = new Map<TableRow, string>();
  let title = '';
  for (const [index, row] of rows.entries()) {
    const isTitle =
      isSingleCell(row) &&
      (missingFields.includes('weekday')
        ? isDayLabel(describeRow(row))
        : isSameRow(rows[index + 1], headerRow));
    if (isTitle) title = describeRow(row);
    else titlesByRow.set(row, title);
  }
  if (rows.length - titlesByRow.size < 2) return sourceRows;
  const getTitle = (row: TableRow): string => titlesByRow.get(row) ?? '';
  return prependColumn([...titlesByRow.keys()], headerRow, UNLABELLED_HEADERS.title, getTitle);
}

/** Where no header names the teacher or the day, `sheetName` becomes a column. */
export function addSheetColumn(
  rows: TableRow[],
  sheetName: string,
  { days = {} }: ReaderOptions,
): TableRow[] {
  const { headerRow, missingFields = [] } = findColumnLayout(rows) ?? {};
  if (!headerRow || missingFields.length === 0) return rows;
  const isDay =
    missingFields.includes('weekday') && (isDayLabel(sheetName) || Object.hasOwn(days, sheetName));
  return prependColumn(
    rows,
    headerRow,
    isDay ? 'Day (sheet name)' : UNLABELLED_HEADERS.sheet,
    () => sheetName,
  );
}
