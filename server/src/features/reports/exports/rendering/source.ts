import type { Database } from '../../../../database/database';
import type { FileStorage } from '../../../../dependencies';
import type { ExportRequest } from '../renderer';

/** What an export is rendered from. `database` is a read-only snapshot. */
export interface ExportSource extends ExportRequest {
  database: Database;
  fileStorage: FileStorage;
  schoolName: string;
  formats: TimeFormats;
}

type TimeFormatter = (instant: Date | string) => string;

/** Formatters for the school's time zone. */
export interface TimeFormats {
  /** Mon 4 Jan */
  formatDay: TimeFormatter;
  /** 09:00 */
  formatTime: TimeFormatter;
  /** 4 Jan 2027, 09:00 */
  formatDateTime: TimeFormatter;
  /** 2027-01-04 09:00 */
  formatSortableTime: TimeFormatter;
}

function createFormatter(locale: string, options: Intl.DateTimeFormatOptions): TimeFormatter {
  const format = new Intl.DateTimeFormat(locale, options);
  return (instant) => format.format(new Date(instant));
}

/** Formats YYYY-MM-DD as 4 January 2027. */
export const formatLongDate = createFormatter('en-GB', { timeZone: 'UTC', dateStyle: 'long' });

export function createTimeFormats(timeZone: string): TimeFormats {
  return {
    formatDay: createFormatter('en-GB', { timeZone, weekday: 'short', day: 'numeric', month: 'short' }),
    formatTime: createFormatter('en-GB', { timeZone, timeStyle: 'short' }),
    formatDateTime: createFormatter('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' }),
    // The Swedish locale writes dates as ISO 8601 does.
    formatSortableTime: createFormatter('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  };
}
