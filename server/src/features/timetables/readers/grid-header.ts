import type { TimetablePeriod } from '@lesson-tracker/domain/schemas/timetable-slots';

import { findLabelTimes } from './clock-times';
import { getCell, SAMPLE_ROW_COUNT, type TableRow } from './table';
import { foldText, matchesMajority, numberDuplicates } from './text';
import { isWeekdayName, recognizeWeekdays, splitDayLabel } from './weekday-names';

export interface GridColumn {
  index: number;
  dayName: string;
  period: TimetablePeriod;
}

export interface GridHeader {
  columns: GridColumn[];
  dayRowIndex: number;
  periodRowIndex: number;
}

export const TOTALS_PATTERN =
  /^(?:(?:grand )?totals?|totale|totaal|sum|summe|gesamt|razem|toplam|jumlah|итого):?$/i;

function createColumn(index: number, dayName: string, label: string): GridColumn {
  return { index, dayName, period: { label, ...findLabelTimes(label) } };
}

/** Splits `columns` before each column for which `startsGroup` holds. */
function splitColumns(
  columns: GridColumn[],
  startsGroup: (column: GridColumn, previous: GridColumn) => boolean,
): GridColumn[][] {
  const groups: GridColumn[][] = [];
  for (const [index, column] of columns.entries()) {
    const previous = columns[index - 1];
    if (!previous || startsGroup(column, previous)) groups.push([]);
    groups.at(-1)?.push(column);
  }
  return groups;
}

export function groupColumnsByDay(columns: GridColumn[]): GridColumn[][] {
  return splitColumns(columns, (column, previous) => foldText(column.dayName) !== foldText(previous.dayName));
}

/** Reads headers such as "Mon 1", "Mon 8:00-8:40" and "Week A Mon 1". */
function readCombinedHeader({ cells }: TableRow): GridColumn[] | null {
  const candidates = cells.flatMap((cell, index) => {
    const parts = index > 0 ? splitDayLabel(cell) : null;
    return parts && (parts.prefix || parts.suffix) ? { index, ...parts } : [];
  });
  const weekdays = recognizeWeekdays(candidates.map(({ weekdayName }) => weekdayName));
  const columns = candidates
    .filter(({ weekdayName }) => weekdays.has(weekdayName))
    .map(({ index, prefix, weekdayName, suffix }) => {
      if (!suffix) return createColumn(index, weekdayName, prefix);
      const [, week = prefix, label = suffix] = /^([AB])\W*(P?\d.*)$/.exec(suffix) ?? [];
      return createColumn(index, `${weekdayName} ${week}`.trim(), label);
    });
  const labels = columns.map(({ period }) => period.label);
  const headers = columns.map(({ index }) => cells[index]);
  // Day headers above a period row ("Mon 1" for week 1) repeat or have gaps between them.
  const isDense = columns.some(({ index }, position) => columns[position + 1]?.index === index + 1);
  const isHeader =
    isDense &&
    headers.every((header, position) => header !== headers[position + 1]) &&
    columns.length * 2 > cells.slice(1).filter(Boolean).length &&
    columns.length > weekdays.size &&
    matchesMajority(labels, (label) => /\d|^[IVX]+$/.test(label));
  return isHeader ? columns : null;
}

/** Gives each column its day, whose name is above the day's first period or centred above its periods. */
function fillDayNames(columns: GridColumn[]): GridColumn[] {
  const labels = columns.map(({ period }) => period.label);
  const startIndex = labels.findIndex((label, index) => label && labels.lastIndexOf(label) > index);
  const cycles = splitColumns(columns.slice(startIndex), ({ period }) => period.label === labels[startIndex]);
  const namesByCycle = cycles.map((cycle) => cycle.filter(({ dayName, period }) => dayName && period.label));
  if (cycles.length > 1 && namesByCycle.every(({ length }) => length === 1)) {
    return cycles.flatMap((cycle, index) =>
      cycle.map((column) => ({ ...column, dayName: namesByCycle[index]?.[0]?.dayName ?? '' })),
    );
  }
  let dayName = '';
  return columns.map((column) => {
    dayName = column.dayName || dayName;
    return { ...column, dayName };
  });
}

/** Reads a row of days above a row of periods. */
function readStackedHeader(dayRow: TableRow, periodRow: TableRow): GridColumn[] | null {
  const columns = fillDayNames(
    periodRow.cells.map((label, index) => createColumn(index, getCell(dayRow, index), label)).slice(1),
  ).filter(
    ({ dayName, period }) =>
      dayName && period.label && period.label !== dayName && !TOTALS_PATTERN.test(period.label),
  );
  // A single column under another heading ("Total" above "hours") is not a day.
  const days = groupColumnsByDay(columns).filter(
    ([first, second]) => second ?? isWeekdayName(first?.dayName ?? ''),
  );
  const dayNames = days.map(([first]) => first?.dayName ?? '');
  const [firstLabels = [], secondLabels = []] = days.map((day) => day.map(({ period }) => period.label));
  const sharedLabelCount = new Set(firstLabels.filter((label) => secondLabels.includes(label))).size;
  const hasNamedDays =
    firstLabels.length > 1 &&
    dayNames.every(isWeekdayName) &&
    matchesMajority(firstLabels, (label) => /\d/.test(label));
  if (sharedLabelCount < 2 && !hasNamedDays) return null;
  return days.flat();
}

/** Numbers the repeated days of a two-week grid, and repeated labels within a day, such as "Break". */
function numberRepeatedHeaders(columns: GridColumn[]): GridColumn[] {
  const days = groupColumnsByDay(columns);
  // Columns ordered by period ("Mon 1, Tue 1, Mon 2") repeat their days within one week.
  if (days.length === columns.length) return columns;
  const dayNames = numberDuplicates(days.map(([first]) => first?.dayName ?? ''));
  return days.flatMap((day, dayIndex) => {
    const labels = numberDuplicates(day.map(({ period }) => period.label));
    return day.map(({ index }, position) =>
      createColumn(index, dayNames[dayIndex] ?? '', labels[position] ?? ''),
    );
  });
}

/** Returns null if the leading rows have no header with a column for each day and period. */
export function findGridHeader(rows: TableRow[]): GridHeader | null {
  for (const [dayRowIndex, row] of rows.slice(0, SAMPLE_ROW_COUNT).entries()) {
    const nextRowIndex = rows.findIndex(
      ({ cells }, index) => index > dayRowIndex && cells.slice(2).some(Boolean),
    );
    const nextRow = rows[nextRowIndex];
    const combinedColumns = readCombinedHeader(row);
    const columns = combinedColumns ?? (nextRow && readStackedHeader(row, nextRow));
    // A row of weeks above a row of days has the same structure as days above periods.
    if (!columns || (!combinedColumns && hasDaysAsPeriods(columns))) continue;
    const periodRowIndex = combinedColumns ? dayRowIndex : nextRowIndex;
    return { columns: numberRepeatedHeaders(columns), dayRowIndex, periodRowIndex };
  }
  return null;
}

function hasDaysAsPeriods(columns: GridColumn[]): boolean {
  const names = columns.map(({ period }) => splitDayLabel(period.label)?.weekdayName ?? period.label);
  const weekdays = recognizeWeekdays(names);
  return new Set(weekdays.values()).size > 1 && names.every((name) => name.length > 1 && weekdays.has(name));
}
