import { foldText } from './text';

/** `partial` is a prefix of the full name or the narrow form. */
type NameKind = 'full' | 'short' | 'partial';

interface NameMatch {
  locale: string;
  isoWeekday: number;
  kind: NameKind;
}

/** A label split around its weekday name: `Week A`, `Mon`, `3`. */
export interface DayLabelParts {
  prefix: string;
  weekdayName: string;
  suffix: string;
}

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const ADDITIONAL_LOCALES = ['fil', 'ckb', 'sr-Latn', 'uz-Cyrl', 'zh-Hant', 'pt-PT', 'es-MX'];
/** Across all locales, almost any set of single letters would match some weekdays. */
const SINGLE_LETTER_LOCALES = new Set(['en', 'es', 'fr', 'hu', 'zh', 'ja', 'he']);
/** The share of a file's day names that one language must explain before its abbreviations count. */
const MIN_LANGUAGE_SHARE = 0.65;
const MAX_LABEL_LENGTH = 60;
// The first alternative separates the week letter of "MonA".
const TOKEN_PATTERN = /\p{L}+\p{Ll}(?=[AB](?!\p{L}))|[\p{L}\p{M}'’]+|\p{N}+/gu;
const EDGE_PUNCTUATION_PATTERN = /^[\s\p{P}|]+|[\s\p{Pd}_:,/|(]+$/gu;

let nameIndex: Map<string, NameMatch[]> | undefined;

function listWeekdayNames(locale: string, weekday: 'long' | 'short' | 'narrow'): string[] {
  const formatter = new Intl.DateTimeFormat(locale, { weekday, timeZone: 'UTC' });
  // 2024-01-01 is a Monday.
  return Array.from({ length: 7 }, (_, index) => foldText(formatter.format(Date.UTC(2024, 0, index + 1))));
}

/** The names that identify exactly one weekday in `locale`. */
function listLocaleNames(locale: string): Map<string, NameMatch> {
  const fullNames = listWeekdayNames(locale, 'long');
  const narrowNames = listWeekdayNames(locale, 'narrow');
  const matches = new Map<string, NameMatch>();
  const addName = (name: string, index: number, kind: NameKind): void => {
    matches.set(name, { locale, isoWeekday: index + 1, kind });
  };
  fullNames.forEach((name, index) => {
    for (let length = 1; length < name.length; length++) {
      const prefix = name.slice(0, length);
      if (fullNames.filter((other) => other.startsWith(prefix)).length > 1) continue;
      addName(prefix, index, 'partial');
    }
  });
  narrowNames.forEach((name, index) => {
    if (narrowNames.indexOf(name) === narrowNames.lastIndexOf(name)) addName(name, index, 'partial');
  });
  listWeekdayNames(locale, 'short').forEach((name, index) => addName(name, index, 'short'));
  fullNames.forEach((name, index) => addName(name, index, 'full'));
  // School conventions that CLDR lacks: "M T W R F", "Weds", "2ª feira" and Arabic without the article.
  if (locale === 'en') {
    addName('t', 1, 'partial');
    addName('weds', 2, 'short');
    addName('r', 3, 'partial');
  } else if (locale === 'pt') {
    for (let index = 0; index < 5; index++) addName(`${index + 2}a feira`, index, 'full');
  } else if (locale === 'ar') {
    fullNames.forEach((name, index) => addName(name.replace(/^ال/, ''), index, 'full'));
  }
  return matches;
}

function buildNameIndex(): Map<string, NameMatch[]> {
  const languageCodes = ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second));
  const index = new Map<string, NameMatch[]>();
  for (const locale of Intl.DateTimeFormat.supportedLocalesOf([...languageCodes, ...ADDITIONAL_LOCALES])) {
    for (const [name, match] of listLocaleNames(locale)) {
      if (name.length === 1 && !SINGLE_LETTER_LOCALES.has(locale)) continue;
      index.set(name, [...(index.get(name) ?? []), match]);
    }
  }
  return index;
}

function findMatches(name: string): NameMatch[] {
  nameIndex ??= buildNameIndex();
  return /\p{L}/u.test(name) ? (nameIndex.get(foldText(name)) ?? []) : [];
}

/** Whether `match` needs no other day name of its language as confirmation. */
function isConclusive({ kind, locale }: NameMatch): boolean {
  return kind === 'full' || (kind === 'short' && locale === 'en');
}

export function isWeekdayName(text: string): boolean {
  return findMatches(text).some(isConclusive);
}

/** Finds the words of `label` that most probably name a weekday. */
export function splitDayLabel(label: string): DayLabelParts | null {
  if (label.length > MAX_LABEL_LENGTH) return null;
  const tokens = [...label.matchAll(TOKEN_PATTERN)];
  let best = { score: 0, start: 0, end: 0 };
  for (const [tokenIndex, { index: start }] of tokens.entries()) {
    for (const lastToken of tokens.slice(tokenIndex, tokenIndex + 3)) {
      const end = lastToken.index + lastToken[0].length;
      const matches = findMatches(label.slice(start, end));
      const score = end - start + (matches.some(({ kind }) => kind !== 'partial') ? MAX_LABEL_LENGTH : 0);
      if (matches.length > 0 && score > best.score) best = { score, start, end };
    }
  }
  if (best.score === 0) return null;
  return {
    prefix: label.slice(0, best.start).replace(EDGE_PUNCTUATION_PATTERN, ''),
    weekdayName: label.slice(best.start, best.end),
    suffix: label.slice(best.end).replace(EDGE_PUNCTUATION_PATTERN, ''),
  };
}

/**
 * Maps `names` to ISO weekdays, omitting the unknown and the ambiguous. An abbreviation is read in the
 * languages that explain the most weekdays: "Do" is Thursday beside "Di" and Sunday beside "Lu".
 */
export function recognizeWeekdays(names: string[]): Map<string, number> {
  const matchesByName = new Map(names.map((name) => [name, findMatches(name)]));
  const weekdaysByLocale = new Map<string, Set<number>>();
  for (const { locale, isoWeekday } of [...matchesByName.values()].flat()) {
    weekdaysByLocale.set(locale, (weekdaysByLocale.get(locale) ?? new Set<number>()).add(isoWeekday));
  }
  const maxWeekdayCount = Math.max(...[...weekdaysByLocale.values()].map(({ size }) => size));
  const distinctNameCount = Math.min(7, new Set([...matchesByName.keys()].map(foldText)).size);
  const acceptsAbbreviations = maxWeekdayCount >= Math.max(2, distinctNameCount * MIN_LANGUAGE_SHARE);

  const weekdays = new Map<string, number>();
  for (const [name, matches] of matchesByName) {
    const fileLanguageMatches = matches.filter(
      ({ locale, kind }) =>
        weekdaysByLocale.get(locale)?.size === maxWeekdayCount &&
        (kind === 'full' || acceptsAbbreviations || (locale === 'en' && name.length > 1)),
    );
    const [first, ...others] =
      [fileLanguageMatches.filter(isConclusive), fileLanguageMatches, matches.filter(isConclusive)].find(
        (candidates) => candidates.length > 0,
      ) ?? [];
    if (first && others.every(({ isoWeekday }) => isoWeekday === first.isoWeekday)) {
      weekdays.set(name, first.isoWeekday);
    }
  }
  return weekdays;
}
