import { isDeepStrictEqual } from 'node:util';

import type { TimetableDay } from '@lesson-tracker/domain/schemas/timetable-slots';

import { foldText } from './text';
import { isAlternatingWeek, parseWeekType } from './week-types';
import { isWeekdayName, recognizeWeekdays, splitDayLabel } from './weekday-names';

export interface ResolvedDay extends TimetableDay {
  /** Set where a file lists mornings and afternoons as separate days that share period names. */
  halfDay?: string;
}

/** `qualifier` is the text of `label` beside its weekday name. */
interface QualifiedDay {
  label: string;
  isoWeekday: number;
  qualifier: string;
}

export function isDayNumber(label: string): boolean {
  return /^0?[1-7]$/.test(label);
}

function parseDayLabels(labels: string[]): QualifiedDay[] {
  const splitLabels = labels.flatMap((label) => {
    const parts = splitDayLabel(label);
    return parts ? { label, ...parts } : [];
  });
  const weekdays = recognizeWeekdays(splitLabels.map(({ weekdayName }) => weekdayName));
  return splitLabels.flatMap(({ label, prefix, weekdayName, suffix }) => {
    const isoWeekday = weekdays.get(weekdayName);
    const qualifier = foldText(`${prefix} ${suffix}`);
    return isoWeekday && !isWeekdayName(qualifier) ? { label, isoWeekday, qualifier } : [];
  });
}

function classifyQualifiers(
  days: QualifiedDay[],
  isOrdered: boolean,
): 'week' | 'halfDay' | 'date' | 'unknown' {
  const qualifiedDays = days.filter(({ qualifier }) => qualifier);
  const qualifiers = [...new Set(qualifiedDays.map(({ qualifier }) => qualifier))];
  const weekdayCount = new Set(qualifiedDays.map(({ isoWeekday }) => isoWeekday)).size;
  const hasPairs = qualifiers.length === 2 && weekdayCount > 1 && qualifiedDays.length > weekdayCount;
  // "Mon 1, Mon 2, Tue 1" lists half-days, whereas "Mon 1, Tue 1, Mon 2" lists weeks.
  const hasAdjacentPairs =
    isOrdered &&
    days[0]?.isoWeekday === days[1]?.isoWeekday &&
    weekdayCount > 1 &&
    days.length <= 2 * weekdayCount;
  if (hasPairs && hasAdjacentPairs && qualifiers.every(isDayNumber)) return 'halfDay';
  if (qualifiers.every(isAlternatingWeek)) return 'week';
  if (hasPairs || hasAdjacentPairs) return 'halfDay';
  const hasDates = qualifiedDays.length === weekdayCount && qualifiers.every((text) => /\d/.test(text));
  return hasDates ? 'date' : 'unknown';
}

/** Marks as half-days the adjacent `labels` that the user has mapped to the same day. */
export function markHalfDays(labels: string[], days: Map<string, ResolvedDay | null>): void {
  for (const [index, label] of labels.entries()) {
    const nextLabel = labels[index + 1] ?? '';
    const [day, nextDay] = [days.get(label), days.get(nextLabel)];
    if (!day || day.halfDay || !isDeepStrictEqual(day, nextDay)) continue;
    days.set(label, { ...day, halfDay: 'AM' });
    days.set(nextLabel, { ...day, halfDay: 'PM' });
  }
}

/**
 * Resolves a file's distinct day `labels`, omitting those that need an answer from the user.
 * `isOrdered` states that they are in the order of the timetable's cycle.
 */
export function resolveDays(labels: string[], isOrdered: boolean): Map<string, ResolvedDay> {
  const days = parseDayLabels(labels);
  const qualifierKind = classifyQualifiers(days, isOrdered);
  const weekTypes = new Set(days.map(({ qualifier }) => parseWeekType(qualifier)));
  // In the list "Monday, ..., Monday 2", the unqualified days are the first week.
  const isFirstWeekImplicit = isOrdered && weekTypes.has('B') && !weekTypes.has('A');

  const resolvedDays = new Map<string, ResolvedDay>();
  for (const { label, isoWeekday, qualifier } of days) {
    if (qualifierKind === 'week') {
      const weekType = !qualifier && isFirstWeekImplicit ? 'A' : (parseWeekType(qualifier) ?? 'all');
      resolvedDays.set(label, { isoWeekday, weekType });
    } else if (!qualifier || qualifierKind === 'date') {
      resolvedDays.set(label, { isoWeekday, weekType: 'all' });
    } else if (qualifierKind === 'halfDay') {
      resolvedDays.set(label, { isoWeekday, weekType: 'all', halfDay: qualifier });
    }
  }
  // Zero-based numbering starts on Sunday as often as on Monday, and Vietnam and Brazil number Monday 2.
  const numbers = new Set(labels.filter((label) => /^\d+$/.test(label)).map(Number));
  if (!numbers.has(0) && (numbers.has(1) || !numbers.has(2) || !numbers.has(6))) {
    for (const label of labels.filter(isDayNumber)) {
      resolvedDays.set(label, { isoWeekday: Number(label), weekType: 'all' });
    }
  }
  return resolvedDays;
}
