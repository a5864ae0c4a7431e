import readExif from 'exif-reader';
import { Temporal } from 'temporal-polyfill';

/** Returns when a photo was taken, or null if its EXIF data is malformed or has no plausible time. */
export function readCaptureTime(exif: Buffer, schoolTimeZone: string): string | null {
  try {
    const { DateTimeOriginal: localTime, OffsetTimeOriginal: offset = '' } = readExif(exif).Photo ?? {};
    if (localTime === undefined) return null;
    // exif-reader returns the camera's wall-clock time as if it were UTC.
    const time = Temporal.PlainDateTime.from(localTime.toISOString().slice(0, -1)).toZonedDateTime(
      /^[+-]\d\d:\d\d$/.test(offset) ? offset : schoolTimeZone,
    );
    return time.year > 1970 && time.year < 9999 ? new Date(time.epochMilliseconds).toISOString() : null;
  } catch {
    return null;
  }
}
