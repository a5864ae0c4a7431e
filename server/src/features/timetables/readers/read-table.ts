import type { ReaderOptions, TimetableReading } from '@lesson-tracker/domain/schemas/timetable-slots';

import { findColumnLayout } from './columns';
import { readGrid } from './grid';
import { findGridHeader } from './grid-header';
import { readRows } from './rows';
import type { TableRow } from './table';
import { isUntisTable, readUntis } from './untis';
import type { Sheet } from './workbook';

/** Returns null if `rows` have none of the supported layouts. */
export function readTable(rows: TableRow[], options: ReaderOptions): TimetableReading | null {
  if (isUntisTable(rows)) return readUntis(rows, options);
  const layout = findColumnLayout(rows, options.columns);
  if (layout?.headerRow && layout.missingFields.length === 0) return readRows(layout, options);
  const gridHeader = findGridHeader(rows);
  if (gridHeader) return readGrid(rows, gridHeader, options);
  return layout && layout.dataRows.length > 0 ? readRows(layout, options) : null;
}

/** Reads `options.sheet`, or else the sheet with the most slots. */
export function readBestSheet(sheets: Sheet[], options: ReaderOptions): TimetableReading | null {
  const sheetNames = sheets.map(({ name }) => name);
  const selectedSheet = sheets.find(({ name }) => name === options.sheet);
  const [best, ...others] = (selectedSheet ? [selectedSheet] : sheets)
    .flatMap(({ name, rows }) => {
      const reading = readTable(rows, options);
      return reading ? { ...reading, sheetNames, sheet: name } : [];
    })
    .sort(
      (left, right) =>
        right.slots.length - left.slots.length || left.missingFields.length - right.missingFields.length,
    );
  if (!best) return null;
  const message = `This sheet also has lessons, but only the sheet "${best.sheet}" was read.`;
  const sheetWarnings = others
    .filter(({ slots }) => slots.length > 0)
    .map(({ sheet }) => ({ row: 1, value: sheet, message }));
  return { ...best, warnings: [...sheetWarnings, ...best.warnings] };
}
