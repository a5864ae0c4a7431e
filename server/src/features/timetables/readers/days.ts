import { isDeepStrictEqual } from 'node:util';

import { parseDayNumber } from '@lesson-tracker/domain/rules/timetable-days';
import type { TimetableDay } from '@lesson-tracker/domain/schemas/timetable-slots';

import { foldText } from './text';
import { isAlternatingWeek, parseWeekType } from './week-types';
import { isWeekdayName, recognizeWeekdays, splitDayLabel } from './weekday-names';

export interface ResolvedDay extends TimetableDay {
  /** Set where a file lists mornings and afternoons as separate days that share period names. */
  halfDay?: string;
}

/** What a format states about its days. */
export interface DayTraits {
  /** The file lists its days in the order of its cycle, apart from its lessons. */
  hasDayList?: boolean;
  /** The program lists mornings and afternoons as separate days. */
  canHaveHalfDays?: boolean;
  /** A number counts the days of the week, so 6 is Saturday and not the sixth day of a rotation. */
  hasWeekdayNumbers?: boolean;
}

/** `qualifier` is the text of `label` beside its weekday name. */
interface QualifiedDay {
  label: string;
  isoWeekday: number;
  qualifier: string;
}

/** A higher day number is a typing error, and not a sign of a rotation. */
const MAX_CYCLE_LENGTH = 20;

function isDayNumber(label: string): boolean {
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
  { hasDayList, canHaveHalfDays }: DayTraits,
): 'week' | 'halfDay' | 'weekOrHalfDay' | 'date' | 'unknown' {
  const qualifiedDays = days.filter(({ qualifier }) => qualifier);
  const qualifiers = [...new Set(qualifiedDays.map(({ qualifier }) => qualifier))];
  const weekdayCount = new Set(qualifiedDays.map(({ isoWeekday }) => isoWeekday)).size;
  const hasPairs = qualifiers.length === 2 && weekdayCount > 1 && qualifiedDays.length > weekdayCount;
  // "Mon 1, Mon 2, Tue 1" and "Mon, Mon 2, Tue" list half-days, whereas "Mon 1, Tue 1, Mon 2" lists weeks.
  const hasAdjacentPairs =
    hasDayList &&
    days[0]?.isoWeekday === days[1]?.isoWeekday &&
    weekdayCount > 1 &&
    days.length <= 2 * weekdayCount;
  const hasNumbers = qualifiers.length > 0 && qualifiers.every(isDayNumber);
  if (hasNumbers && hasAdjacentPairs) return 'halfDay';
  if (hasNumbers && canHaveHalfDays && !hasDayList) return 'weekOrHalfDay';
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

/** Whether the numbers among `labels` can only be ISO weekdays, or else the five days of a school week. */
function hasIsoNumbering(labels: string[], { hasWeekdayNumbers }: DayTraits): boolean {
  const numbers = labels.filter((label) => /^\d+$/.test(label)).map(Number);
  const lastWeekdayNumber = hasWeekdayNumbers ? 7 : 5;
  const canBeRotation = numbers.some((number) => number > lastWeekdayNumber && number <= MAX_CYCLE_LENGTH);
  // Zero-based numbering starts on Sunday as often as on Monday, and Vietnam and Brazil number Monday 2.
  const startsAtTwo = !numbers.includes(1) && numbers.includes(2) && numbers.includes(6);
  return !canBeRotation && !startsAtTwo && !numbers.includes(0);
}

/** Those of `labels` that give a day only a number, such as "6" or "Day 6", in ascending order. */
export function listNumberedDays(labels: string[]): string[] {
  const namedLabels = new Set(parseDayLabels(labels).map(({ label }) => label));
  return labels
    .filter((label) => parseDayNumber(label) <= MAX_CYCLE_LENGTH && !namedLabels.has(label))
    .sort((left, right) => parseDayNumber(left) - parseDayNumber(right));
}

/** Resolves a file's distinct day `labels`, omitting those that need an answer from the user. */
export function resolveDays(labels: string[], traits: DayTraits): Map<string, ResolvedDay> {
  const days = parseDayLabels(labels);
  const qualifierKind = classifyQualifiers(days, traits);
  if (qualifierKind === 'weekOrHalfDay') return new Map();
  const weekTypes = new Set(days.map(({ qualifier }) => parseWeekType(qualifier)));
  // In the list "Monday, ..., Monday 2", the unqualified days are the first week.
  const hasDayOrder = traits.hasDayList === true || days.some(({ qualifier }) => qualifier === '2');
  const isFirstWeekImplicit = hasDayOrder && weekTypes.has('B') && !weekTypes.has('A');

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
  if (hasIsoNumbering(labels, traits)) {
    for (const label of labels.filter(isDayNumber)) {
      resolvedDays.set(label, { isoWeekday: Number(label), weekType: 'all' });
    }
  }
  return resolvedDays;
}
