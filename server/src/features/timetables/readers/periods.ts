import type { TimetablePeriod, TimetableSlot } from '@lesson-tracker/domain/schemas/timetable-slots';

import { NO_TIMES } from './clock-times';
import { matchesMajority } from './text';

const NUMBERED_LABEL_PATTERN = /^(\D*)(\d{1,2})(\D*)$/;
const labelCollator = new Intl.Collator('en', { numeric: true });

/** For labels that differ only by a number, the whole sequence with its unused periods. Otherwise null. */
function completeSequence(periods: TimetablePeriod[]): TimetablePeriod[] | null {
  const [, prefix, , suffix] = NUMBERED_LABEL_PATTERN.exec(periods[0]?.label ?? '') ?? [];
  const periodsByNumber = new Map<number, TimetablePeriod>();
  for (const period of periods) {
    const match = NUMBERED_LABEL_PATTERN.exec(period.label);
    if (match && match[1] === prefix && match[3] === suffix) periodsByNumber.set(Number(match[2]), period);
  }
  if (periods.length === 0 || periodsByNumber.size < periods.length) return null;
  const firstNumber = Math.min(...periodsByNumber.keys());
  return Array.from({ length: Math.max(...periodsByNumber.keys()) - firstNumber + 1 }, (_, index) => {
    const number = firstNumber + index;
    return periodsByNumber.get(number) ?? { label: `${prefix}${number}${suffix}`, ...NO_TIMES };
  });
}

/** Infers the order of the school day for a file that has no list of periods. */
export function inferPeriods(slots: TimetableSlot[]): TimetablePeriod[] {
  const periodsByLabel = new Map<string, TimetablePeriod>();
  for (const { periodLabel: label, startTime, endTime } of slots) {
    if (!periodsByLabel.get(label)?.startTime) periodsByLabel.set(label, { label, startTime, endTime });
  }
  const periods = [...periodsByLabel.values()];
  const sequence = completeSequence(periods);
  if (sequence) return sequence;
  if (periods.every(({ startTime }) => startTime)) {
    return periods.sort((left, right) => labelCollator.compare(left.startTime ?? '', right.startTime ?? ''));
  }
  if (!matchesMajority([...periodsByLabel.keys()], (label) => /\d|^[A-Z]$|^[IVX]+$/.test(label))) {
    return periods;
  }
  return periods.sort((left, right) => labelCollator.compare(left.label, right.label));
}
