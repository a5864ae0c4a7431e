import type { ReaderOptions, TimetableReading } from '@lesson-tracker/domain/schemas/timetable-slots';

import { findColumnLayout } from './columns';
import { readGrid } from './grid';
import { findGridHeader } from './grid-header';
import { readRows } from './rows';
import type { TableRow } from './table';
import { isUntisTable, readUntis } from './untis';

/** Returns null if `rows` have none of the supported layouts. */
export function readTable(rows: TableRow[], options: ReaderOptions): TimetableReading | null {
  if (isUntisTable(rows)) return readUntis(rows, options);
  const layout = findColumnLayout(rows, options.columns);
  if (layout?.headerRow && layout.missingFields.length === 0) return readRows(layout, options);
  const gridHeader = findGridHeader(rows);
  if (gridHeader) return readGrid(rows, gridHeader, options);
  return layout && layout.dataRows.length > 0 ? readRows(layout, options) : null;
}
