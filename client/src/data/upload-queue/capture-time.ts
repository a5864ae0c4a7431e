/** Converts EXIF's `2027:01:05 10:02:00` and `+03:00`. Without `offset`, the device's time zone applies. */
export function parseExifTime(dateTime: unknown, offset: unknown): string | undefined {
  if (typeof dateTime !== 'string') return undefined;
  const suffix = typeof offset === 'string' && /^[+-]\d\d:\d\d$/.test(offset) ? offset : '';
  const time = new Date(dateTime.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T') + suffix);
  return Number.isNaN(time.getTime()) ? undefined : time.toISOString();
}
