import type { DaySummary } from '@lesson-tracker/domain/schemas/calendar';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { isFriday } from 'date-fns/isFriday';
import { isSameDay } from 'date-fns/isSameDay';
import { isSunday } from 'date-fns/isSunday';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import * as z from 'zod';

import { formatDateValue } from '../../../ui/form/date-time-value';

export const calendarViewSchema = z.enum(['day', 'week', 'month']);
export type CalendarView = z.infer<typeof calendarViewSchema>;

// A week starts on Sunday, which keeps both a Sunday-to-Thursday and a Monday-to-Saturday school week whole.
const PERIOD_FUNCTIONS = {
  day: { getStart: startOfDay, addPeriods: addDays },
  week: { getStart: startOfWeek, addPeriods: addWeeks },
  month: { getStart: startOfMonth, addPeriods: addMonths },
};

export interface Period {
  from: string;
  to: string;
  days: Date[];
}

export function shiftDate(view: CalendarView, date: Date, periodCount: number): Date {
  return PERIOD_FUNCTIONS[view].addPeriods(date, periodCount);
}

/** Returns the day, week or month that contains `date`, in the device's time zone. */
export function getPeriod(view: CalendarView, date: Date): Period {
  const getStart: (date: Date) => Date = PERIOD_FUNCTIONS[view].getStart;
  const start = getStart(date);
  const end = getStart(shiftDate(view, start, 1));
  const days: Date[] = [];
  for (let day = start; day < end; day = startOfDay(addDays(day, 1))) days.push(day);
  return { from: start.toISOString(), to: end.toISOString(), days };
}

/** Parses YYYY-MM-DD from a URL; returns undefined for anything else. */
export function parseDateParameter(text: unknown): Date | undefined {
  const dateText = z.iso.date().startsWith('2').safeParse(text).data;
  return dateText === undefined ? undefined : parseISO(dateText);
}

export function getStartHour({ startAt }: ClassSession): number {
  return new Date(startAt).getHours();
}

export function groupClasses(
  classes: readonly ClassSession[],
  getKey: (classSession: ClassSession) => string,
): Map<string, ClassSession[]> {
  const groups = new Map<string, ClassSession[]>();
  for (const classSession of classes) {
    const key = getKey(classSession);
    const group = groups.get(key) ?? [];
    group.push(classSession);
    groups.set(key, group);
  }
  return groups;
}

export interface CalendarDay {
  date: Date;
  /** YYYY-MM-DD */
  key: string;
  isToday: boolean;
  classes: ClassSession[];
}

export function getCalendarDays(days: Date[], classes: readonly ClassSession[], now: Date): CalendarDay[] {
  const classesByDate = groupClasses(classes, ({ startAt }) => formatDateValue(startAt));
  return days.map((date) => {
    const key = formatDateValue(date);
    return { date, key, isToday: isSameDay(date, now), classes: classesByDate.get(key) ?? [] };
  });
}

/** Leaves out a weekend day without classes, unless it is today. With Sunday classes, Friday is a weekend day. */
export function selectSchoolDays(days: CalendarDay[]): CalendarDay[] {
  const hasSundayClasses = days.some(({ date, classes }) => isSunday(date) && classes.length > 0);
  const isWeekendDay = (date: Date): boolean => isWeekend(date) || (hasSundayClasses && isFriday(date));
  return days.filter(({ date, isToday, classes }) => !isWeekendDay(date) || isToday || classes.length > 0);
}

/** Returns one entry for each class that is not cancelled; `getStatusCounts` adds them up. */
export function summarizeClasses(classes: readonly ClassSession[]): DaySummary[] {
  return classes.flatMap(({ startAt, planStatus, cancelled }) =>
    cancelled ? [] : { date: formatDateValue(startAt), planStatus, classCount: 1 },
  );
}
