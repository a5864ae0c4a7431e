import type { ReaderOptions, TimetableReading } from '@lesson-tracker/domain/schemas/timetable-slots';

import { isDayLabel, isPeriodLabel, listDayLabels } from './axis-labels';
import { findColumnLayout } from './columns';
import { addSheetColumn, addTitleColumn } from './derived-columns';
import { readGrid } from './grid';
import { findGridHeader, type GridHeader } from './grid-header';
import { findLessonField } from './header-names';
import { findPivotAxis } from './pivot-axis';
import { findPivotLayout } from './pivot-layout';
import { readRows } from './rows';
import type { TableRow } from './table';
import { matchesMajority } from './text';
import { unpivotTable } from './unpivot';
import { isUntisTable, readUntis } from './untis';
import { isWeekHeading } from './week-types';

/** A single day is the title of the first of several grids, and "Class" and "Room" under a day are no periods. */
function hasDaysAndPeriods({ columns }: GridHeader): boolean {
  return (
    new Set(columns.map(({ dayName }) => dayName)).size > 1 &&
    !columns.every(({ period }) => findLessonField(period.label))
  );
}

/** Whether `header` has named days above numbered periods, and no later row starts another day or week. */
function isOnlyGridHeader({ columns, periodRowIndex }: GridHeader, rows: TableRow[]): boolean {
  const periodLabels = columns.map(({ period }) => period.label);
  if (!columns.every(({ dayName }) => isDayLabel(dayName)) || !matchesMajority(periodLabels, isPeriodLabel))
    return false;
  const laterCells = [...new Set(rows.slice(periodRowIndex + 1).flatMap(({ cells }) => cells))];
  return listDayLabels(laterCells.filter(isDayLabel)).length === 0 && !laterCells.some(isWeekHeading);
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

  const lessonRows = axis ? unpivotTable(findPivotLayout(rows, axis)) : addTitleColumn(rows);
  const layout = findColumnLayout(
    sheetName ? addSheetColumn(lessonRows, sheetName, options) : lessonRows,
    options.columns,
  );
  // The header of a one-day school, or a row of times above the days, only resembles an axis.
  const lacksDayOrPeriod = layout?.missingFields.some((field) => field !== 'teacherName') ?? true;
  if (lacksDayOrPeriod && gridHeader && isOnlyGridHeader(gridHeader, rows))
    return readGrid(rows, gridHeader, options);
  return layout && layout.dataRows.length > 0 ? readRows(layout, options, axis ? 'grid' : 'rows') : null;
}
