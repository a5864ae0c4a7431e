import type { WeekType } from '@lesson-tracker/domain/schemas/timetable-slots';

import { foldText, isBlank } from './text';

export const UNKNOWN_WEEK_MESSAGE = 'This is not week A, week B or every week, so the lesson was left out.';

const WEEK_WORD_PATTERN =
  /(?<!\p{L})(?:weeks?|wk|w|wochen?|semaines?|semanas?|sem|settimana|tydzien|tyden|tyzden|hafta|vecka|uge|uke|viikko|minggu|saptamana|неделя|тиждень|only)(?!\p{L})/gu;

const WEEK_PATTERNS: [WeekType, RegExp][] = [
  [
    'all',
    /^(?:|0|a ?b|a and b|1 2|all|both|each|every|weekly|alle|jede|beide|toutes|tous|todas|todos|ambas|tutte|все)$/,
  ],
  ['A', /^(?:a|1|i|odd|ungerade|impaire?|impara?|dispari|oneven|nieparzysty|lichy|а|нечетная)$/],
  ['B', /^(?:b|2|ii|even|gerade|paire?|para?|pari|parzysty|sudy|б|четная)$/],
];

/** A blank `text` means every week. Returns null for an unrecognized value. */
export function parseWeekType(text: string): WeekType | null {
  if (isBlank(text)) return 'all';
  const key = foldText(text).replace(WEEK_WORD_PATTERN, '').trim();
  return WEEK_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

export function isAlternatingWeek(text: string): boolean {
  return (parseWeekType(text) ?? 'all') !== 'all';
}

/** A bare "A" or "1" can be a class or a period. */
export function isWeekHeading(text: string): boolean {
  return text.length > 2 && isAlternatingWeek(text);
}

/** Parses one bit per week of the cycle. Returns null unless the weeks are all set or alternate. */
export function parseWeekBits(bits: string): WeekType | null {
  if (/^1*$/.test(bits)) return 'all';
  if (/^(?:10)+$/.test(bits)) return 'A';
  return /^(?:01)+$/.test(bits) ? 'B' : null;
}
