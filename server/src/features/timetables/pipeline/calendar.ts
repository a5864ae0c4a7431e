import { parseClockTime } from '@lesson-tracker/domain/rules/clock-times';
import type { Term } from '@lesson-tracker/domain/schemas/terms';
import { Temporal } from 'temporal-polyfill';

import type { SlotFields } from '../../../database/tables/timetables';

const DAY_MS = 86_400_000;
const [MONDAY, FRIDAY, SATURDAY, SUNDAY] = [1, 5, 6, 7];

export interface TermWeek {
  weekStart: string;
  weekType: 'A' | 'B';
  /** The days of the week that lie in the term. */
  datesByIsoWeekday: Map<number, string>;
}

interface TimeRange {
  startAt: string;
  endAt: string;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the ISO timestamp of a wall-clock time in `timeZone`. */
export function convertLocalTime(date: string, time: string, timeZone: string): string {
  const { epochMilliseconds } = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone);
  return new Date(epochMilliseconds).toISOString();
}

/** Returns HH:MM in `timeZone`. */
export function getLocalTime(timestamp: string, timeZone: string): string {
  const time = Temporal.Instant.from(timestamp).toZonedDateTimeISO(timeZone).toPlainTime();
  return time.toString({ smallestUnit: 'minute' });
}

/** Creates a memoized function: time zone conversion is slow, and a school has few distinct periods. */
export function createTimeRangeResolver(
  timeZone: string,
): (date: string, lesson: Pick<SlotFields, 'startTime' | 'endTime'>) => TimeRange {
  const timeRanges = new Map<string, TimeRange>();
  return (date, { startTime, endTime }) => {
    const key = date + startTime + endTime;
    let timeRange = timeRanges.get(key);
    if (timeRange === undefined) {
      const startAt = convertLocalTime(date, startTime, timeZone);
      const durationMs = (parseClockTime(endTime) - parseClockTime(startTime)) * 60_000;
      timeRange = { startAt, endAt: new Date(Date.parse(startAt) + durationMs).toISOString() };
      timeRanges.set(key, timeRange);
    }
    return timeRange;
  };
}

/** Orders the weekdays with lessons from the first day after the weekend: Monday, Sunday or Saturday. */
export function orderSchoolDays(isoWeekdays: ReadonlySet<number>): number[] {
  let firstDay = MONDAY;
  if (isoWeekdays.has(SUNDAY) && !isoWeekdays.has(SATURDAY)) firstDay = SUNDAY;
  else if (isoWeekdays.has(SUNDAY) && !isoWeekdays.has(FRIDAY)) firstDay = SATURDAY;
  return [...isoWeekdays].sort(
    (first, second) => ((first - firstDay + 7) % 7) - ((second - firstDay + 7) % 7),
  );
}

function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || SUNDAY;
}

/** Returns the first date of the school week that contains `date`. */
export function getWeekStart(date: string, [firstDay = MONDAY]: readonly number[]): string {
  return addDays(date, -((getIsoWeekday(date) - (firstDay > FRIDAY ? firstDay : MONDAY) + 7) % 7));
}

/**
 * Lists the weeks in which `term` has one of `schoolDays`. Week types alternate by position, not by ISO week
 * number, whose parity repeats after week 53.
 */
export function listTermWeeks(term: Omit<Term, 'id' | 'name'>, schoolDays: readonly number[]): TermWeek[] {
  const weeks: TermWeek[] = [];
  for (let date = term.startDate; date <= term.endDate; date = addDays(date, 1)) {
    const isoWeekday = getIsoWeekday(date);
    if (!schoolDays.includes(isoWeekday)) continue;
    const weekStart = getWeekStart(date, schoolDays);
    if (weeks.at(-1)?.weekStart !== weekStart) {
      const isWeekA = (weeks.length % 2 === 0) === (term.firstWeekType === 'A');
      weeks.push({ weekStart, weekType: isWeekA ? 'A' : 'B', datesByIsoWeekday: new Map() });
    }
    weeks.at(-1)?.datesByIsoWeekday.set(isoWeekday, date);
  }
  return weeks;
}
