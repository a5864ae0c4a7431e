import type { ReaderOptions, TimetableReading } from '@lesson-tracker/domain/schemas/timetable-slots';

import { isDayLabel } from './axis-labels';
import { findColumnLayout } from './columns';
import { readGrid } from './grid';
import { findGridHeader, type GridHeader } from './grid-header';
import { findLessonField } from './header-names';
import { findPivotAxis } from './pivot-axis';
import { findPivotLayout } from './pivot-layout';
import { readRows } from './rows';
import { listDistinctCells, type TableRow } from './table';
import { UNLABELLED_HEADERS } from './unlabelled-teachers';
import { unpivotTable } from './unpivot';
import { isUntisTable, readUntis } from './untis';

/** Where no header names the teacher or the day, `sheetName` becomes the first column. */
function addSheetColumn(rows: TableRow[], sheetName: string, { days = {} }: ReaderOptions): TableRow[] {
  const { headerRow, missingFields = [] } = findColumnLayout(rows) ?? {};
  if (!headerRow || missingFields.length === 0) return rows;
  const isDay =
    missingFields.includes('weekday') && (isDayLabel(sheetName) || Object.hasOwn(days, sheetName));
  const header = isDay ? 'Day (sheet name)' : UNLABELLED_HEADERS.sheet;
  return rows.slice(rows.indexOf(headerRow)).map((row) => {
    const cell = row === headerRow ? header : sheetName;
    return listDistinctCells(row).length > 1 ? { ...row, cells: [cell, ...row.cells] } : row;
  });
}

/** A single day is the title of the first of several grids, and "Class" and "Room" under a day are no periods. */
function hasDaysAndPeriods({ columns }: GridHeader): boolean {
  return (
    new Set(columns.map(({ dayName }) => dayName)).size > 1 &&
    !columns.every(({ period }) => findLessonField(period.label))
  );
}

/** Returns null if `rows` have none of the supported layouts. */
export function readTable(
  rows: TableRow[],
  options: ReaderOptions,
  sheetName?: string,
): TimetableReading | null {
  if (isUntisTable(rows)) return readUntis(rows, options);
  const ownLayout = findColumnLayout(rows, options.columns);
  if (ownLayout?.headerRow && ownLayout.missingFields.length === 0) return readRows(ownLayout, options);
  const gridHeader = findGridHeader(rows);
  const axis = findPivotAxis(
    rows,
    gridHeader && hasDaysAndPeriods(gridHeader) ? gridHeader.dayRowIndex : undefined,
  );
  if (gridHeader && !axis) return readGrid(rows, gridHeader, options);

  const lessonRows = axis ? unpivotTable(findPivotLayout(rows, axis)) : rows;
  const layout = findColumnLayout(
    sheetName ? addSheetColumn(lessonRows, sheetName, options) : lessonRows,
    options.columns,
  );
  return layout && layout.dataRows.length > 0 ? readRows(layout, options, axis ? 'grid' : 'rows') : null;
}
