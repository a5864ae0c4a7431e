import type { ColumnField } from '@lesson-tracker/domain/schemas/timetable-slots';

import { splitList } from './text';

/** A teacher's initials are case-sensitive: "Ma" and "MA" can be two people. */
const INITIALS_PATTERN = /^\p{L}{1,3}$/u;

/** Equal for texts that differ only in letter case or in the form of an apostrophe. */
export function getSpellingKey(text: string): string {
  return text.toLowerCase().replace(/[‘’ʼ`´]/g, "'");
}

/** Gives hand-typed names that differ only in letter case or apostrophe their first spelling. */
export class SpellingRegistry {
  readonly #spellings = new Map<string, string>();

  getSpelling(field: ColumnField, name: string): string {
    if (field === 'teacherName' && INITIALS_PATTERN.test(name)) return name;
    const key = `${field} ${getSpellingKey(name)}`;
    const spelling = this.#spellings.get(key) ?? name;
    this.#spellings.set(key, spelling);
    return spelling;
  }

  splitNames(field: ColumnField, text: string, separator?: RegExp): string[] {
    return splitList(text, separator).map((name) => this.getSpelling(field, name));
  }
}
