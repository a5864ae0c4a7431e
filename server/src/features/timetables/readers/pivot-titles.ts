import type { ColumnField } from '@lesson-tracker/domain/schemas/timetable-slots';

import { isDayLabel, listDayLabels } from './axis-labels';
import { isHeaderOf, matchHeader } from './header-names';
import { listDistinctCells, type TableRow } from './table';
import { splitList } from './text';
import { isWeekHeading } from './week-types';

/** What the rows above a grid state about all its lessons. */
export interface Title {
  fields: Partial<Record<ColumnField, string>>;
  /** The unlabelled texts that distinguish the grid from the others. */
  names: string[];
}

const PART_SEPARATOR =
  / [\p{Pd}|] |[()]|(?:['’]s )?(?:weekly )?(?:time ?table|schedule|stundenplan)(?: for| of| für)?:?/iu;
/** A text above a larger share of the grids, such as the school's name, describes the whole file. */
const MAX_NAME_SHARE = 0.7;
/** A remark or a job title, such as "Updated in May" or "Head of Art", has a word that no name has. */
const REMARK_PATTERN =
  /^(?:head of|valid|effective|please|note|updated|revised|printed|draft|subject to|(?:part|full).time)\b|\b(?:department|dept)\b/i;
const LABELLED_FIELDS: ColumnField[] = ['teacherName', 'weekday', 'subject', 'group', 'room'];

/** Joins a label such as "Subject:" or "Teacher" with the cell after it. */
function listParts(row: TableRow): string[] {
  const cells = listDistinctCells(row);
  const isLabel = (cell: string, index: number): boolean =>
    cell.endsWith(':') ||
    (cells.length === 2 && index === 0 && isHeaderOf('teacherName', cell) && !/\d/.test(cell));
  return cells
    .map((cell, index) => (isLabel(cell, index) ? cell.replace(/:?$/, ': ') : `${cell}\n`))
    .join('')
    .split('\n')
    .flatMap((text) => splitList(text, PART_SEPARATOR));
}

function parsePart(
  part: string,
  dayLabels?: Set<string>,
): { field: ColumnField; value: string; rank: number } | null {
  if (isWeekHeading(part)) return { field: 'weekType', value: part, rank: 0 };
  const [, label = '', value = ''] = /^([^:]+):[ -]*(.+)$/.exec(part) ?? [];
  const match = matchHeader(label).find(({ field }) => LABELLED_FIELDS.includes(field));
  if (match) return { ...match, value };
  return dayLabels?.has(part) ? { field: 'weekday', value: part, rank: 0 } : null;
}

/** Whether `row` has one text or a labelled value. Any other row could be a lesson. */
export function isTitleRow(row: TableRow): boolean {
  return listDistinctCells(row).length === 1 || listParts(row).some((part) => parsePart(part));
}

export function isRemark(text: string): boolean {
  return REMARK_PATTERN.test(text);
}

/** Keeps `texts` whole if all of them resemble remarks. */
function omitRemarks(texts: string[]): string[] {
  const names = texts.filter((text) => !isRemark(text));
  return names.length > 0 ? names : texts;
}

/** `needsDay` states that the grids have no days of their own; otherwise "Sunday Obi" is a name. */
export function parseTitles(titleRowsByBlock: TableRow[][], needsDay: boolean): Title[] {
  const partsByBlock = titleRowsByBlock.map((rows) => [
    ...new Set(rows.filter(isTitleRow).flatMap(listParts)),
  ]);
  const dayParts = needsDay
    ? partsByBlock.flatMap((parts) => parts.findLast(isDayLabel) ?? parts.slice(-1))
    : [];
  const dayLabels = new Set([...dayParts.filter(isDayLabel), ...listDayLabels(dayParts)]);
  const blockCounts = new Map<string, number>();
  let previous: Title | undefined;
  const titles = partsByBlock.map((parts) => {
    const matches = parts.flatMap((part) => parsePart(part, dayLabels) ?? []);
    matches.sort((left, right) => right.rank - left.rank);
    const fields = Object.fromEntries(matches.map(({ field, value }) => [field, value]));
    const names = parts.filter((part) => !parsePart(part, dayLabels));
    for (const name of names) blockCounts.set(name, (blockCounts.get(name) ?? 0) + 1);
    // A week applies until the next one, and a title of only a week continues the title before it.
    previous =
      previous && parts.length > 0 && parts.every(isWeekHeading)
        ? { names: previous.names, fields: { ...previous.fields, ...fields } }
        : { names, fields: { weekType: previous?.fields.weekType, ...fields } };
    return previous;
  });
  const isDistinctive = (name: string): boolean =>
    (blockCounts.get(name) ?? 0) <= Math.max(1, titles.length * MAX_NAME_SHARE);
  return titles.map(({ fields, names }) => ({ fields, names: omitRemarks(names.filter(isDistinctive)) }));
}
