import type { ColumnField } from '@lesson-tracker/domain/schemas/timetable-slots';

import { TOTALS_PATTERN } from './grid-header';
import { findLessonField } from './header-names';
import type { PivotBlock, PivotLayout } from './pivot-layout';
import { getCell, requireRowCount, sampleColumn, type TableRow } from './table';
import { isBlank, matchesMajority } from './text';
import { isWeekdayName } from './weekday-names';

/** One lesson of a grid, with the texts beside and above it. */
export interface PivotCell {
  rowNumber: number;
  leadingCells: string[];
  headings: string[];
  /** A lesson has one `text`, or a cell for each field in rows or columns such as "Subject" and "Room". */
  values: Partial<Record<ColumnField | 'text', string>>;
}

/** What a formula gives for an empty cell, or a day that is not ticked. */
const NO_LESSON_PATTERN = /^(?:0|no|false)$/i;

/** In "M T W T F", only its position identifies Thursday. */
function completeDayLetter(label: string, previousLabel: string): string {
  return label === 'T' && previousLabel === 'W' ? 'Th' : label;
}

/** Repeats each heading that is written only beside the first of its rows. A break has a time but no period. */
function fillLeadingCells(rows: TableRow[], { leadingKinds }: PivotLayout): string[][] {
  // A heading that the first row lacks is centred beside its rows, so its extent is unknown.
  const firstRow = rows.find(({ cells }) => cells.slice(0, leadingKinds.length).some(Boolean));
  let previousCells: string[] = [];
  return rows.map((row) => {
    const firstIndex = row.cells.slice(0, leadingKinds.length).findIndex(Boolean);
    previousCells = leadingKinds.map((kind, index) => {
      const isBreak = kind === 'period' && leadingKinds[firstIndex] === 'time';
      const previousCell = previousCells[index] ?? '';
      const isContinued = index < firstIndex && getCell(firstRow, index) !== '' && !isBreak;
      return isContinued ? previousCell : completeDayLetter(getCell(row, index), previousCell);
    });
    return previousCells;
  });
}

/** A day above the columns "Class" and "Room" is written only above the first. */
function readColumnHeader(
  headerRows: TableRow[],
  index: number,
): { headings: string[]; field?: ColumnField } {
  const field = headerRows.length > 1 ? findLessonField(getCell(headerRows.at(-1), index)) : undefined;
  const headings = field
    ? headerRows.slice(0, -1).map(({ cells }) => cells.slice(0, index + 1).findLast(Boolean) ?? '')
    : headerRows.map((row) => completeDayLetter(getCell(row, index), getCell(row, index - 1)));
  return { headings: [...new Set(headings)].filter(Boolean), field };
}

/** Goes down each column, so that a ditto mark follows the cell above it. */
export function listPivotCells({ headerRows, rows }: PivotBlock, layout: PivotLayout): PivotCell[] {
  const { startIndex } = layout.axis;
  const leadingCellsByRow = fillLeadingCells(rows, layout);
  // "Mon" also matches the Vietnamese header for a subject.
  const hasFieldRows = matchesMajority(
    sampleColumn(rows, startIndex - 1),
    (cell) => !isWeekdayName(cell) && findLessonField(cell) !== undefined,
  );
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const cells = new Map<string, PivotCell>();
  for (let index = startIndex; index < columnCount; index++) {
    const { headings, field: columnField } = readColumnHeader(headerRows, index);
    for (const [position, row] of rows.entries()) {
      const value = getCell(row, index);
      if (isBlank(value) || NO_LESSON_PATTERN.test(value)) continue;
      const leadingCells = leadingCellsByRow[position]?.slice(0, hasFieldRows ? -1 : undefined) ?? [];
      const labels = [...leadingCells, ...headings];
      if (labels.some((label) => TOTALS_PATTERN.test(label))) continue;
      const field = hasFieldRows ? findLessonField(getCell(row, startIndex - 1)) : columnField;
      const key = (field ? labels : [position, index]).join('\n');
      const cell = cells.get(key) ?? { rowNumber: row.number, leadingCells, headings, values: {} };
      cell.values[field ?? 'text'] = value;
      cells.set(key, cell);
      requireRowCount(cells.size);
    }
  }
  return [...cells.values()];
}
