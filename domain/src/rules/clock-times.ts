/** Returns the minutes since midnight of an HH:MM time, or NaN for an empty one. */
export function parseClockTime(time: string): number {
  return parseInt(time, 10) * 60 + Number(time.slice(3));
}

/** Returns HH:MM, or '' when `minuteCount` is NaN or past the end of the day. */
function formatClockTime(minuteCount: number): string {
  return minuteCount < 24 * 60 ? new Date(minuteCount * 60_000).toISOString().slice(11, 16) : '';
}

export interface PeriodPattern {
  firstStartTime: string;
  lengthMinutes: number;
  gapMinutes: number;
}

/**
 * Returns a start and an end for each of `periods`, keeping the times that it has. Numbered periods that the
 * list skips, such as an unused lunch period, also take their time.
 */
export function fillPeriodTimes(
  periods: readonly { label: string; startTime: string | null; endTime: string | null }[],
  { firstStartTime, lengthMinutes, gapMinutes }: PeriodPattern,
): { label: string; startTime: string; endTime: string }[] {
  let nextStart = parseClockTime(firstStartTime);
  return periods.map(({ label, startTime, endTime }, index) => {
    const skippedCount = Number(label) - Number(periods[index - 1]?.label) - 1;
    if (skippedCount > 0) nextStart += skippedCount * (lengthMinutes + gapMinutes);
    const start = startTime === null ? nextStart : parseClockTime(startTime);
    const end = endTime === null ? start + lengthMinutes : parseClockTime(endTime);
    nextStart = end + gapMinutes;
    return { label, startTime: formatClockTime(start), endTime: formatClockTime(end) };
  });
}
