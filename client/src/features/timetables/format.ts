import type { DateRange } from '@lesson-tracker/domain/schemas/terms';

import { createDateFormatter, formatDate, formatTime } from '../../ui/format';

const formatLongWeekday = createDateFormatter({ weekday: 'long' });

export function formatWeekday(isoWeekday: number): string {
  // 1 January 2024 is a Monday.
  return formatLongWeekday(new Date(2024, 0, isoWeekday));
}

/** Formats YYYY-MM-DD, which without a time would be read as UTC and could show the day before. */
export function formatCalendarDate(date: string): string {
  return formatDate(`${date}T12:00`);
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate])].map(formatCalendarDate).join(' – ');
}

export function formatClockTime(time: string): string {
  return formatTime(`2024-01-01T${time}`);
}

export function formatClockRange({ startTime, endTime }: { startTime: string; endTime: string }): string {
  return `${formatClockTime(startTime)}–${formatClockTime(endTime)}`;
}
