/** A Date or an ISO timestamp. */
type Instant = Date | string;

/** Creates a formatter for the device's locale and time zone. */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (instant) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(new Date(instant));
}

export const formatTime = createDateFormatter({ timeStyle: 'short' });
export const formatDay = createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
export const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

export function formatTimeRange({ startAt, endAt }: { startAt: Instant; endAt: Instant }): string {
  return `${formatTime(startAt)}–${formatTime(endAt)}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 2 ** 30) return `${(sizeBytes / 2 ** 30).toFixed(1)} GB`;
  return sizeBytes < 2 ** 20
    ? `${Math.ceil(sizeBytes / 2 ** 10)} KB`
    : `${(sizeBytes / 2 ** 20).toFixed(1)} MB`;
}
