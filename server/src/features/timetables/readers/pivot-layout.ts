import { isDayLabel, isPeriodLabel, isTimeLabel, listDayLabels } from './axis-labels';
import { findLessonField, isHeaderOf, matchHeader } from './header-names';
import { findTimeAxis, type PivotAxis } from './pivot-axis';
import { isTitleRow } from './pivot-titles';
import { getSpellingKey } from './spellings';
import {
  appendRow,
  getCell,
  listDistinctCells,
  requireRowCount,
  SAMPLE_ROW_COUNT,
  sampleColumn,
  type TableRow,
} from './table';
import { foldText, matchesMajority } from './text';
import { isWeekHeading } from './week-types';
import { isWeekdayName } from './weekday-names';

/** One grid of a table, such as a teacher's week. */
export interface PivotBlock {
  titleRows: TableRow[];
  /** Can include rows of period times, and a row of fields such as "Class" and "Room". */
  headerRows: TableRow[];
  rows: TableRow[];
}

type LeadingKind = PivotAxis['kind'] | 'time';

/** Grids whose columns stand for only one of day, period and teacher. */
export interface PivotLayout {
  axis: PivotAxis;
  /** What each column before the axis holds. */
  leadingKinds: LeadingKind[];
  blocks: PivotBlock[];
  trailingRows: TableRow[];
}

function classifyColumn(lessonRows: TableRow[], index: number, { kind, headerRow }: PivotAxis): LeadingKind {
  const values = sampleColumn(lessonRows, index);
  const dayLabels = listDayLabels(values);
  const hasDayNumbers = isHeaderOf('weekday', getCell(headerRow, index).replace('/', ' '));
  const isDay = (value: string): boolean =>
    dayLabels.includes(value) || (hasDayNumbers && /^\d+$/.test(value));
  if (kind !== 'day' && matchesMajority(values, isDay)) return 'day';
  if (kind === 'period' || !matchesMajority(values, isPeriodLabel)) return 'name';
  return matchesMajority(values, isTimeLabel) ? 'time' : 'period';
}

/** Moves grids that lie side by side under each other. Those without periods of their own share the first's. */
function stackGrids(rows: TableRow[], { headerRow: { cells }, startIndex }: PivotAxis): TableRow[] {
  const startIndexes = [...cells.keys()].filter(
    (index) => cells[index] === cells[startIndex] && cells[index] !== cells[index - 1],
  );
  requireRowCount(startIndexes.length * rows.length);
  const [, secondIndex = 0] = startIndexes;
  const ownColumnCount = listDayLabels(cells).includes(cells[secondIndex - 1] ?? '') ? 0 : startIndex;
  const stackedRows: TableRow[] = [];
  for (const [position, index] of startIndexes.entries()) {
    const endIndex = (startIndexes[position + 1] ?? Infinity) - ownColumnCount;
    for (const row of rows) {
      const ownCells = row.cells.slice(index - ownColumnCount, index);
      const leadingCells = Array.from({ length: startIndex }, (_, offset) =>
        ownCells.some(Boolean) ? (ownCells[offset] ?? '') : getCell(row, offset),
      );
      appendRow(stackedRows, row.number, [...leadingCells, ...row.cells.slice(index, endIndex)]);
    }
  }
  return stackedRows;
}

function isFieldRow({ cells }: TableRow, { startIndex }: PivotAxis): boolean {
  const [first = '', second = ''] = cells.slice(startIndex);
  return first !== second && [first, second].every(findLessonField);
}

/** Lessons with the classes 1, 2 and 3 resemble a header, so a header also repeats one side of the first. */
function isHeaderRow(row: TableRow, axis: PivotAxis): boolean {
  const { kind, headerRow, startIndex } = axis;
  const repeatsCells = (start: number, end?: number): boolean => {
    const [text, headerText] = [row, headerRow].map(({ cells }) =>
      getSpellingKey(cells.slice(start, end).join('')),
    );
    return text === headerText;
  };
  if (repeatsCells(startIndex) || isFieldRow(row, axis)) return true;
  if (kind === 'name') {
    const hasDayCorners = [headerRow, row].every((candidate) => isWeekdayName(getCell(candidate, 0)));
    if (hasDayCorners) return !row.cells.slice(0, startIndex).some(isPeriodLabel) && !isTitleRow(row);
    return repeatsCells(0, startIndex) && matchHeader(getCell(row, 0)).length > 0;
  }
  const canBeHeader =
    repeatsCells(0, startIndex) ||
    isTimeLabel(getCell(row, startIndex)) ||
    [headerRow, row].every((candidate) => isDayLabel(getCell(candidate, 0)));
  return canBeHeader && findTimeAxis(row, kind) !== null;
}

/** Creates the function that returns the day, period and teacher beside a row, or '' for a title. */
function createKeyReader(leadingKinds: LeadingKind[], rows: TableRow[]): (row: TableRow) => string {
  // Alone in its row, an abbreviation such as "Li" can be a teacher's name.
  const lessonRows = rows.filter((row) => listDistinctCells(row).length > 1);
  const dayLabels = new Set(
    listDayLabels(lessonRows.map((row) => getCell(row, leadingKinds.indexOf('day')))),
  );
  const isKey = (cell: string, kind: LeadingKind = 'name'): boolean =>
    kind === 'day'
      ? dayLabels.has(cell) || /^\d\d?$/.test(cell) || listDayLabels([cell]).length > 0
      : kind !== 'name' && isPeriodLabel(cell);
  return (row) => {
    const cells = row.cells.slice(0, leadingKinds.length);
    if (leadingKinds.at(-1) === 'name' && !isTitleRow(row)) return cells.join();
    return cells.filter((cell, index) => cell && isKey(cell, leadingKinds[index])).join();
  };
}

/** A grid ends at a header, and at a title that names a day or week or after which the rows start again. */
export function findPivotLayout(sourceRows: TableRow[], axis: PivotAxis): PivotLayout {
  const rows = axis.kind === 'day' ? stackGrids(sourceRows, axis) : sourceRows;
  const headerIndex = rows.findIndex(({ number }) => number === axis.headerRow.number);
  const bodyRows = rows.slice(headerIndex);
  const sampleRows = bodyRows
    .slice(1, SAMPLE_ROW_COUNT)
    .filter((row) => !isHeaderRow(row, axis) && !isTitleRow(row));
  const leadingKinds = Array.from({ length: axis.startIndex }, (_, index) =>
    classifyColumn(sampleRows, index, axis),
  );
  const getKey = createKeyReader(leadingKinds, bodyRows);

  const blocks: PivotBlock[] = [];
  const blockKeys = new Set<string>();
  const pendingRows = rows.slice(0, headerIndex);
  const startBlock = (headerRows: TableRow[]): void => {
    blocks.push({ titleRows: pendingRows.splice(0), headerRows, rows: [] });
    blockKeys.clear();
  };
  for (const row of bodyRows) {
    const block = blocks.at(-1);
    if (!block || isHeaderRow(row, axis)) {
      const isSubheader = pendingRows.length === 0 && (axis.kind === 'period' || isFieldRow(row, axis));
      if (isSubheader && block?.rows.length === 0) block.headerRows.push(row);
      else startBlock([row]);
      const corner = getCell(row, 0);
      const isColumnHeader =
        foldText(corner) === foldText(getCell(axis.headerRow, 0)) && matchHeader(corner).length > 0;
      if (corner && !isColumnHeader) blocks.at(-1)?.titleRows.push({ ...row, cells: [corner] });
      continue;
    }
    const key = getKey(row);
    if (!key) {
      pendingRows.push(row);
      continue;
    }
    const titleCells = pendingRows.filter(isTitleRow).flatMap(({ cells }) => cells);
    const isRestart = blockKeys.has(key);
    if (block.rows.length === 0) block.titleRows = block.titleRows.concat(pendingRows.filter(isTitleRow));
    else if (titleCells.some((cell) => isRestart || isDayLabel(cell) || isWeekHeading(cell)))
      startBlock(block.headerRows);
    // A row such as "Assembly" between two periods is one too, unless it has no cells of its own.
    const namedRows = pendingRows.splice(0).filter((pendingRow) => !isTitleRow(pendingRow));
    for (const lessonRow of [...namedRows, row]) blocks.at(-1)?.rows.push(lessonRow);
    blockKeys.add(key);
  }
  return { axis, leadingKinds, blocks, trailingRows: pendingRows };
}
