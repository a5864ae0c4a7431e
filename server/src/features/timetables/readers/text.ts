const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\p{Cs}]/gu;
const PLACEHOLDER_PATTERN = /^(?:[\p{Pd}?._]*|#?n\/a|null)$/iu;

/** Normalizes to NFC, collapses whitespace and removes control and invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** A comparison key without letter case, diacritics or punctuation; one space separates its words. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}'’ʼʻ`]/gu, '')
    .replaceAll('ı', 'i')
    .replaceAll('ł', 'l')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Whether `text` is empty or a placeholder such as `-`. */
export function isBlank(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** The default `separator` is a `+` between two names, which leaves `C++` and `16+` intact. */
export function splitList(text: string, separator: RegExp = /(?<=[^+])\+(?=[^+])/): string[] {
  if (isBlank(text)) return [];
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => !isBlank(item));
}

/** Whether more than half of the non-blank `values` satisfy `predicate`. */
export function matchesMajority(values: string[], predicate: (value: string) => boolean): boolean {
  const presentValues = values.filter((value) => !isBlank(value));
  return presentValues.filter(predicate).length * 2 > presentValues.length;
}

/** Appends " (1)", " (2)" and so on to each name that occurs more than once. */
export function numberDuplicates(names: string[]): string[] {
  const totalCounts = new Map<string, number>();
  const ordinals = names.map((name) => {
    const ordinal = (totalCounts.get(name) ?? 0) + 1;
    totalCounts.set(name, ordinal);
    return ordinal;
  });
  return names.map((name, index) => (totalCounts.get(name) === 1 ? name : `${name} (${ordinals[index]})`));
}
