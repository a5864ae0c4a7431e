import type { TimetableDay } from '../schemas/timetable-slots';

/** Two weeks of five, six or seven school days. */
const TWO_WEEK_CYCLE_LENGTHS = [10, 12, 14];

/** The number in a day name such as `6`, `D6` or `Day 6`; otherwise NaN. */
export function parseDayNumber(dayName: string): number {
  return Number(/^\p{L}*\.? ?(\d{1,2})$/u.exec(dayName)?.[1]);
}

export function addWeekdays(isoWeekday: number, dayCount: number): number {
  return ((isoWeekday + dayCount - 1) % 7) + 1;
}

/**
 * Maps numbered `dayNames` to the days of one week, or of weeks A and B, with the lowest number on
 * `firstIsoWeekday`. Returns null for a cycle of another length.
 */
export function mapNumberedDays(
  dayNames: string[],
  firstIsoWeekday: number,
): Map<string, TimetableDay> | null {
  const numbers = dayNames.map(parseDayNumber);
  const firstNumber = Math.min(...numbers);
  const cycleLength = Math.max(...numbers) - firstNumber + 1;
  const hasTwoWeeks = TWO_WEEK_CYCLE_LENGTHS.includes(cycleLength);
  if (dayNames.length === 0 || (cycleLength > 7 && !hasTwoWeeks)) return null;
  const weekLength = hasTwoWeeks ? cycleLength / 2 : cycleLength;
  return new Map(
    dayNames.map((dayName) => {
      const offset = parseDayNumber(dayName) - firstNumber;
      const isoWeekday = addWeekdays(firstIsoWeekday, offset % weekLength);
      const alternatingWeek = offset < weekLength ? 'A' : 'B';
      return [dayName, { isoWeekday, weekType: hasTwoWeeks ? alternatingWeek : 'all' }];
    }),
  );
}
