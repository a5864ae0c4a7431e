import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

/** The height that shows all of a class block. */
const BLOCK_HEIGHT = 96;
/** A shorter class does not enlarge the grid further; its block is clipped. */
const MIN_SCALED_MINUTES = 30;
const DEFAULT_FIRST_HOUR = 8;
const DEFAULT_END_HOUR = 16;

type TimeRange = Pick<ClassSession, 'startAt' | 'endAt'>;

export interface TimeAxis {
  hours: number[];
  hourHeight: number;
  /** Returns the distance of the time of day of `instant` from the top of the grid. */
  getOffset: (instant: Date | string) => number;
}

function getHourOfDay(instant: Date | string): number {
  const date = new Date(instant);
  return date.getHours() + date.getMinutes() / 60;
}

export function getDurationHours({ startAt, endAt }: TimeRange): number {
  return (Date.parse(endAt) - Date.parse(startAt)) / 3_600_000;
}

/** Returns an axis that covers the school day and all of `classes`, scaled to the shortest of them. */
export function createTimeAxis(classes: readonly TimeRange[], fontScale: number): TimeAxis {
  const firstHour = Math.floor(
    Math.min(DEFAULT_FIRST_HOUR, ...classes.map(({ startAt }) => getHourOfDay(startAt))),
  );
  const endHours = classes.map((range) => getHourOfDay(range.startAt) + getDurationHours(range));
  const hourCount = Math.ceil(Math.max(DEFAULT_END_HOUR, ...endHours)) - firstHour;
  const shortestHours = Math.max(MIN_SCALED_MINUTES / 60, Math.min(1, ...classes.map(getDurationHours)));
  const hourHeight = Math.round((BLOCK_HEIGHT * fontScale) / shortestHours);
  return {
    hours: Array.from({ length: hourCount }, (_value, index) => firstHour + index),
    hourHeight,
    getOffset: (instant) => (getHourOfDay(instant) - firstHour) * hourHeight,
  };
}

interface ColumnAssignment<Range> {
  range: Range;
  columnIndex: number;
  columnCount: number;
}

/** Assigns overlapping `ranges`, which are in start order, to columns side by side. */
export function assignColumns<Range extends TimeRange>(ranges: readonly Range[]): ColumnAssignment<Range>[] {
  // The ranges of one overlapping cluster share this array, which has the last end time of each column.
  let columnEnds: string[] = [];
  return ranges
    .map((range) => {
      const isFree = (endAt: string): boolean => endAt <= range.startAt;
      if (columnEnds.every(isFree)) columnEnds = [];
      const columnIndex = columnEnds.some(isFree) ? columnEnds.findIndex(isFree) : columnEnds.length;
      columnEnds[columnIndex] = range.endAt;
      return { range, columnIndex, clusterEnds: columnEnds };
    })
    .map(({ clusterEnds, ...assignment }) => ({ ...assignment, columnCount: clusterEnds.length }));
}
