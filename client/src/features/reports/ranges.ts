import type { DateRange, Term } from '@lesson-tracker/domain/schemas/terms';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import { formatDateValue } from '../../ui/form/date-time-value';
import { formatDateRange } from '../timetables/format';

/** Dates as YYYY-MM-DD, which the server reads in the school's time zone. `to` is the day after the last. */
export interface ReportRange {
  from: string;
  to: string;
}

export interface NamedRange extends ReportRange {
  name: string;
}

const RECENT_WEEK_COUNT = 4;

export function addDaysToDate(date: string, dayCount: number): string {
  return formatDateValue(addDays(parseISO(date), dayCount));
}

export function createReportRange({ startDate, endDate }: DateRange): ReportRange {
  return { from: startDate, to: addDaysToDate(endDate, 1) };
}

export function createDateRange({ from, to }: ReportRange): DateRange {
  return { startDate: from, endDate: addDaysToDate(to, -1) };
}

export function formatReportRange(range: ReportRange): string {
  return formatDateRange(createDateRange(range));
}

/** Returns the part of `range` that is in the week from `startDate`. */
export function getWeekRange({ from, to }: ReportRange, startDate: string): ReportRange {
  const nextStartDate = addDaysToDate(startDate, 7);
  return { from: startDate > from ? startDate : from, to: nextStartDate < to ? nextStartDate : to };
}

/** An offset of 0 is the week of `now`; both weeks are included. */
function createWeeksRange(now: Date, firstOffset: number, lastOffset = firstOffset): ReportRange {
  const weekStart = formatDateValue(startOfWeek(now));
  return {
    from: addDaysToDate(weekStart, 7 * firstOffset),
    to: addDaysToDate(weekStart, 7 * lastOffset + 7),
  };
}

function createRecentRange(now: Date): ReportRange {
  return createWeeksRange(now, 1 - RECENT_WEEK_COUNT, 0);
}

/** `terms` are in start order. */
export function listNamedRanges(terms: readonly Term[], now: Date): NamedRange[] {
  return [
    { name: 'This week', ...createWeeksRange(now, 0) },
    { name: 'Last week', ...createWeeksRange(now, -1) },
    { name: 'Next week', ...createWeeksRange(now, 1) },
    { name: `Last ${RECENT_WEEK_COUNT} weeks`, ...createRecentRange(now) },
    ...terms.map((term) => ({ name: term.name, ...createReportRange(term) })).reverse(),
  ];
}

/** Returns the current term, or the recent weeks outside one. */
export function getDefaultRange(terms: readonly Term[], now: Date): ReportRange {
  const today = formatDateValue(now);
  const term = terms.find(({ startDate, endDate }) => startDate <= today && today <= endDate);
  return term ? createReportRange(term) : createRecentRange(now);
}
