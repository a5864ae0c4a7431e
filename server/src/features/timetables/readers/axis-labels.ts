import { findLabelTimes } from './clock-times';
import { isHeaderOf } from './header-names';
import { isAlternatingWeek } from './week-types';
import { isWeekdayName, recognizeWeekdays, splitDayLabel } from './weekday-names';

const PERIOD_WORD_PATTERN = /^(?:[ivx]+|[hlpu]|[ap]m|st|nd|rd|th|to|uhr)$/i;
const YEAR_PATTERN = /20[2-9]\d/;

/** "Day 3" or "A day". */
function isRotationDay(text: string): boolean {
  const word = text.replace(/^[A-J] | ?\d{1,2}$| [A-J]$/, '');
  return word !== text && isHeaderOf('weekday', word);
}

/** Whether `text` names a day by itself, as "Monday 4 January" and "Day 3" do. */
export function isDayLabel(text: string): boolean {
  return isWeekdayName(splitDayLabel(text)?.weekdayName ?? '') || isRotationDay(text);
}

/** Removes a date or week from `label`, but leaves a class ("7M") or a person ("Sunday Obi") whole. */
function extractWeekdayName(label: string): string {
  const { prefix = '', weekdayName = '', suffix = '' } = splitDayLabel(label) ?? {};
  const qualifier = prefix + suffix;
  return weekdayName.length > 1 && (/\d/.test(qualifier) || isAlternatingWeek(qualifier))
    ? weekdayName
    : label;
}

/** The distinct `values` that name a day. Together they can also be abbreviations. */
export function listDayLabels(values: string[]): string[] {
  const namesByLabel = new Map(
    [...new Set(values)].filter(Boolean).map((label) => [label, extractWeekdayName(label)]),
  );
  const weekdays = recognizeWeekdays([...namesByLabel.values()]);
  return [...namesByLabel].flatMap(([label, name]) =>
    weekdays.has(name) || isRotationDay(label) ? label : [],
  );
}

/** "3", "P3", "3rd period", "III" or "8:00-8:40". */
export function isPeriodLabel(text: string): boolean {
  const words = text.replace(/[ªº]|[ap]\. ?m/gi, '').match(/\p{L}+/gu) ?? [];
  return (
    /\d|\b[IVX]+\b/.test(text) &&
    !YEAR_PATTERN.test(text) &&
    words.every((word) => PERIOD_WORD_PATTERN.test(word) || isHeaderOf('periodLabel', word))
  );
}

export function isTimeLabel(text: string): boolean {
  return isPeriodLabel(text) && findLabelTimes(text).startTime !== null;
}
