import type {
  ReaderOptions,
  TimetablePeriod,
  TimetableReading,
  WeekType,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { isTimeLabel } from './axis-labels';
import { findLabelTimes, parseTimeRange } from './clock-times';
import { findHeaderIndex } from './columns';
import { groupColumnsByDay, TOTALS_PATTERN, type GridColumn, type GridHeader } from './grid-header';
import { isHeaderOf, matchHeader } from './header-names';
import { ReadingBuilder } from './reading-builder';
import { SpellingRegistry } from './spellings';
import { describeRow, getCell, listDistinctCells, sampleColumn, type TableRow } from './table';
import { findTeacherColumns, listTeacherCells } from './teacher-columns';
import { isBlank, matchesMajority } from './text';
import { isAlternatingWeek, parseWeekType } from './week-types';

const CLASS_NAME_PATTERN = /^\d{1,2}[ .-]?\p{L}$/u;
const LEGEND_PATTERN = /^(?:(?:key|codes?|note) ?:|(?:l[eé]gend[ae]?|leyenda|notes|notas|remarks)(?: ?:|$))/i;

/** Returns null for a grid whose rows are classes, rooms or periods. */
function findTeacherColumnIndex(
  headerRows: TableRow[],
  dataRows: TableRow[],
  leadingColumnCount: number,
  mappedHeader: string | null | undefined,
): number | null {
  const columns = Array.from({ length: leadingColumnCount }, (_, index) => {
    const headers = headerRows.map((row) => getCell(row, index));
    const matches = headers.flatMap(matchHeader).filter(({ field }) => field === 'teacherName');
    const isMapped = mappedHeader && findHeaderIndex(headers, mappedHeader) >= 0;
    const names = new Set(sampleColumn(dataRows, index).filter((value) => /\p{L}/u.test(value)));
    return {
      index,
      rank: isMapped ? -1 : Math.min(Number.MAX_SAFE_INTEGER, ...matches.map(({ rank }) => rank)),
      nameCount: names.size,
      isOtherField:
        !isMapped &&
        matches.length === 0 &&
        (headers.some((header) => isHeaderOf('group', header) || isHeaderOf('room', header)) ||
          matchesMajority(sampleColumn(dataRows, index), isTimeLabel) ||
          (names.size === 0 && headers.some((header) => isHeaderOf('periodLabel', header))) ||
          matchesMajority([...names], (name) => CLASS_NAME_PATTERN.test(name))),
    };
  });
  const [best] = columns.sort((left, right) => left.rank - right.rank || right.nameCount - left.nameCount);
  return best && !best.isOtherField ? best.index : null;
}

/** Applies a row of time ranges, start times or end times to the periods of `columns`. */
function applyTimeRow(columns: GridColumn[], row: TableRow): GridColumn[] {
  return columns.map((column) => {
    const { label, startTime } = column.period;
    const cellTimes = findLabelTimes(getCell(row, column.index));
    if (!cellTimes.startTime) return column;
    const times =
      startTime && !cellTimes.endTime ? parseTimeRange(startTime, cellTimes.startTime) : cellTimes;
    return times ? { ...column, period: { label, ...times } } : column;
  });
}

/** The week of each of `columns`, if `weekRow` has headings such as "Week A" and "Week B". */
function readWeekRow(weekRow: TableRow | undefined, columns: GridColumn[]): WeekType[] {
  let heading = '';
  const headings = columns.map(({ index }) => (heading = getCell(weekRow, index) || heading));
  if (new Set(headings).size !== 2 || !headings.every(isAlternatingWeek)) return [];
  return headings.map((text) => parseWeekType(text) ?? 'all');
}

/** Merges the period sequences of all days; a day can lack periods that another has. */
function listPeriods(columns: GridColumn[]): TimetablePeriod[] {
  const periods: TimetablePeriod[] = [];
  for (const day of groupColumnsByDay(columns)) {
    let insertionIndex = periods.length;
    for (const { period } of day.reverse()) {
      const index = periods.findIndex(({ label }) => label === period.label);
      if (index >= 0) insertionIndex = index;
      else periods.splice(insertionIndex, 0, period);
    }
  }
  return periods;
}

/** Reads a table with one row per teacher. Returns null if its rows are not teachers. */
export function readGrid(
  rows: TableRow[],
  header: GridHeader,
  options: ReaderOptions,
): TimetableReading | null {
  const listCells = (row: TableRow): string[] => header.columns.map(({ index }) => getCell(row, index));
  const isTimeRow = (row: TableRow): boolean =>
    matchesMajority(
      listCells(row),
      (cell) => /[:.h]|\d{4}\D+\d{4}/.test(cell) && parseTimeRange(cell) !== null,
    ) && listCells(row).filter(Boolean).length * 2 > header.columns.length;
  const bodyRows = rows.slice(header.periodRowIndex + 1);
  const timeRows = bodyRows.slice(0, 2).filter(isTimeRow);
  const columns = timeRows.reduce(applyTimeRow, header.columns);
  const weekRow = rows[header.dayRowIndex - 1];
  const weekTypes = readWeekRow(weekRow, columns);

  const headerRows = [...rows.slice(header.dayRowIndex, header.periodRowIndex + 1), ...timeRows];
  if (weekRow && weekTypes.length > 0) headerRows.push(weekRow);
  const headerKeys = new Set(headerRows.map((row) => listCells(row).join('\n')));
  const dataRows = bodyRows.filter((row) => !headerKeys.has(listCells(row).join('\n')));
  const leadingColumnCount = columns[0]?.index ?? 0;
  const teacherIndex = findTeacherColumnIndex(
    headerRows,
    dataRows,
    leadingColumnCount,
    options.columns?.teacherName,
  );
  if (teacherIndex === null) return null;

  const leadingHeaders = Array.from(
    { length: leadingColumnCount },
    (_, index) => sampleColumn(headerRows, index).find((cell) => !isHeaderOf('weekday', cell)) ?? '',
  );
  const teacherColumns = findTeacherColumns(leadingHeaders, teacherIndex);
  const subjectIndex = leadingHeaders.findIndex(
    (cell, index) => index !== teacherIndex && isHeaderOf('subject', cell),
  );
  const legendRowNumber =
    dataRows.find((row) => LEGEND_PATTERN.test(row.cells.find(Boolean) ?? ''))?.number ?? Infinity;
  const dayNames = columns.map(({ dayName }) => dayName);
  const builder = new ReadingBuilder('grid', dayNames, options);
  const spellings = new SpellingRegistry();
  const handledIndexes = new Set(columns.map(({ index }) => index));
  for (const row of dataRows) {
    const teacherName = getCell(row, teacherIndex);
    const isMergedHeading =
      listDistinctCells(row).length === 1 && getCell(row, leadingColumnCount) === teacherName;
    if (
      (teacherName && isMergedHeading) ||
      TOTALS_PATTERN.test(teacherName) ||
      row.number >= legendRowNumber
    ) {
      builder.addWarning(row.number, describeRow(row), 'This row is not a teacher, so it was left out.');
      continue;
    }
    const teacherNames = listTeacherCells(row, teacherColumns).flatMap((cell) =>
      spellings.splitNames('teacherName', cell),
    );
    const subject = spellings.getSpelling('subject', getCell(row, subjectIndex));
    for (const [position, { index, dayName, period }] of columns.entries()) {
      const cell = getCell(row, index);
      const groups = spellings.splitNames('group', cell);
      // A formula that references an empty cell gives 0.
      if (groups.length === 0 || cell === '0') continue;
      builder.addPlacement({
        teacherNames,
        subject,
        groups,
        rooms: [],
        row: row.number,
        dayName,
        weekType: weekTypes[position] ?? 'all',
        period,
      });
    }
    for (const [index, cell] of row.cells.entries()) {
      if (index < leadingColumnCount || handledIndexes.has(index) || isBlank(cell)) continue;
      handledIndexes.add(index);
      builder.addWarning(row.number, cell, `Column ${index + 1} has no day and period, so it was left out.`);
    }
  }
  return builder.buildReading(listPeriods(columns));
}
