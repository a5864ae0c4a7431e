import { parseClockTime } from '@lesson-tracker/domain/rules/clock-times';
import type { TimetablePeriod } from '@lesson-tracker/domain/schemas/timetable-slots';

export type TimeRange = Pick<TimetablePeriod, 'startTime' | 'endTime'>;

interface ParsedTime {
  minutes: number;
  hasMeridiem: boolean;
}

export const NO_TIMES: TimeRange = { startTime: null, endTime: null };

const HALF_DAY_MINUTES = 12 * 60;
const DAY_MINUTES = 24 * 60;
/** An earlier hour without AM or PM is a 12-hour afternoon time. */
const FIRST_MORNING_HOUR = 6;
/** A missing PM is inferred only if the lesson is then at most this long. */
const MAX_INFERRED_DURATION_MINUTES = 4 * 60;
/** A smaller duration counts hours or periods. */
const MIN_DURATION_MINUTES = 10;
const MAX_TEXT_LENGTH = 100;

const TIME_PATTERN =
  /^(?:\d{4}-\d\d-\d\d[t ]|klo?\.? ?)?(\d{1,2})(?: ?[:.,hu]? ?([0-5]\d)(?:[:.][0-5]\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|h|hs|hrs?|u|uur|uhr|min)?$/;
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
const RANGE_SEPARATOR = String.raw` ?[\p{Pd}−~/] ?| (?:to|bis|a|à|às|tot|do) `;
const RANGE_SEPARATOR_PATTERN = new RegExp(RANGE_SEPARATOR, 'iu');
// In a label, a bare number is a period number, so a time needs minutes, an "h" or a meridiem.
const LABEL_TIME = String.raw`(?<![\d:.])(?:\d{1,2}[:.hu]\d\d(?::\d\d)?|\d{4}|\d{1,2}(?=h| ?[ap]\.?m))(?!\d)(?: ?[ap]\.?m\b\.?|h)?`;
const LABEL_RANGE_PATTERN = new RegExp(`(${LABEL_TIME})(?:(?:${RANGE_SEPARATOR}| )(${LABEL_TIME}))?`, 'iu');

/** Converts Arabic and Persian digits, and the Arabic AM and PM. */
function convertArabicTime(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u0635$/, 'am')
    .replace(/\u0645$/, 'pm');
}

function parseTime(text: string): ParsedTime | null {
  if (DAY_FRACTION_PATTERN.test(text)) {
    const minutes = Math.round(Number(text.replace(',', '.')) * DAY_MINUTES);
    return minutes < DAY_MINUTES ? { minutes, hasMeridiem: true } : null;
  }
  const match = TIME_PATTERN.exec(convertArabicTime(text.normalize('NFKC').toLowerCase()));
  if (!match) return null;
  const [, hourText, minuteText = '0', meridiem] = match;
  let hour = Number(hourText);
  if (hour > (meridiem === 'a' ? 12 : 23)) return null;
  if (meridiem) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  else if (hour > 0 && hour < FIRST_MORNING_HOUR) hour += 12;
  return { minutes: hour * 60 + Number(minuteText), hasMeridiem: meridiem !== undefined };
}

function formatTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function isPlausibleLesson(startMinutes: number, endMinutes: number): boolean {
  const duration = endMinutes - startMinutes;
  return duration > 0 && duration <= MAX_INFERRED_DURATION_MINUTES && endMinutes < DAY_MINUTES;
}

/** `startText` may be a range. Returns null if a time is invalid or the end is not after the start. */
export function parseTimeRange(startText: string, endText = ''): TimeRange | null {
  const [rangeStart = '', rangeEnd = '', excess] = startText.split(RANGE_SEPARATOR_PATTERN, 3);
  const start = parseTime(rangeStart);
  if (!start || excess !== undefined) return null;
  if (!endText && !rangeEnd) return { startTime: formatTime(start.minutes), endTime: null };
  const end = parseTime(rangeEnd || endText);
  if (!end) return null;
  if (!end.hasMeridiem && isPlausibleLesson(start.minutes, end.minutes + HALF_DAY_MINUTES)) {
    end.minutes += HALF_DAY_MINUTES;
  } else if (
    !start.hasMeridiem &&
    end.hasMeridiem &&
    isPlausibleLesson(start.minutes + HALF_DAY_MINUTES, end.minutes)
  ) {
    start.minutes += HALF_DAY_MINUTES;
  }
  if (end.minutes <= start.minutes) return null;
  return { startTime: formatTime(start.minutes), endTime: formatTime(end.minutes) };
}

/** Gives `range` an end if it lacks one and `duration` is a number of minutes. */
export function completeTimeRange(range: TimeRange, duration: number): TimeRange {
  const endMinutes = parseClockTime(range.startTime ?? '') + duration;
  const isMinuteCount =
    Number.isInteger(duration) && duration >= MIN_DURATION_MINUTES && endMinutes < DAY_MINUTES;
  return !range.endTime && isMinuteCount ? { ...range, endTime: formatTime(endMinutes) } : range;
}

/** The times within a period label such as `P1 (8.00 - 8.40)`. */
export function findLabelTimes(label: string): TimeRange {
  const match = LABEL_RANGE_PATTERN.exec(label.slice(0, MAX_TEXT_LENGTH));
  // A lone "1h" commonly means "first hour".
  if (!match?.[1] || /^\d+h$/i.test(match[0])) return NO_TIMES;
  return parseTimeRange(match[1], match[2]) ?? NO_TIMES;
}
