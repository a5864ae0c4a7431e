import type { ColumnLayout } from './columns';
import { getCell, listDistinctCells, type TableRow } from './table';

const TIME_FIELDS = ['periodLabel', 'startTime', 'endTime'] as const;
const DITTO_PATTERN = /^(?:["“”„〃]|''|,,|-do-|ditto|idem)$/i;
/** Fewer empty cells in a column are omissions, which become warnings. */
const MIN_EMPTY_CELL_COUNT = 2;
const MIN_EMPTY_CELL_SHARE = 0.3;

/**
 * Counts the empty cells of `continuingRows` in a column that states each value only where it changes, as merged
 * cells do once saved as CSV. Returns 0 for a column that repeats a value.
 */
function countContinuedCells(rows: TableRow[], continuingRows: ReadonlySet<TableRow>, index: number): number {
  let value = '';
  let emptyCellCount = 0;
  for (const row of rows) {
    const cell = getCell(row, index);
    if (continuingRows.has(row)) {
      if (cell === value) return 0;
      if (!cell) emptyCellCount++;
    }
    value = cell || value;
  }
  return emptyCellCount;
}

/** Copies the value above into each ditto mark, and into the empty cells that lead a row of a grouped table. */
export function fillContinuedCells(sourceRows: TableRow[], layout: ColumnLayout): TableRow[] {
  const { columnIndexes, teacherColumns, sectionIndex = [] } = layout;
  const allRows = sourceRows.map(({ number, cells }) => ({ number, cells: [...cells] }));
  const rows = allRows.filter((row) => listDistinctCells(row).length > 1);
  const fillColumn = (index: number, isContinued: (row: TableRow) => boolean): void => {
    for (const [position, row] of rows.entries()) {
      if (isContinued(row)) row.cells[index] = getCell(rows[position - 1], index);
    }
  };
  const indexes = [...new Set([...columnIndexes.values(), ...teacherColumns, sectionIndex].flat())];
  indexes.sort((left, right) => left - right);
  for (const index of indexes) fillColumn(index, (row) => DITTO_PATTERN.test(getCell(row, index)));

  const continuingRows = new Set(rows);
  const isGrouped = (index: number): boolean =>
    countContinuedCells(rows, continuingRows, index) >=
    Math.max(MIN_EMPTY_CELL_COUNT, continuingRows.size * MIN_EMPTY_CELL_SHARE);
  // By itself, an empty week means every week.
  if (!isGrouped(indexes.find((index) => index !== columnIndexes.get('weekType')) ?? -1)) return allRows;
  for (const index of indexes) {
    if (!TIME_FIELDS.some((field) => columnIndexes.get(field) === index) && !isGrouped(index)) break;
    for (const row of continuingRows) if (getCell(row, index)) continuingRows.delete(row);
    fillColumn(index, (row) => continuingRows.has(row));
  }
  return allRows;
}
