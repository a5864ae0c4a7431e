import { isNamePartHeader } from './header-names';
import { getIntegerCell, type TableRow } from './table';
import { foldText, isBlank } from './text';

const CO_TEACHER_PATTERN = /^(?:co|second|2nd|additional|assistant|support) ?teachers?$/;

/** Returns the column indexes of each teacher's name: two for a first and a last name, otherwise one. */
export function findTeacherColumns(headers: string[], teacherIndex: number): number[][] {
  const findIndexes = (predicate: (header: string) => boolean): number[] =>
    headers.flatMap((header, index) => (predicate(header) ? index : []));
  const partIndexes = findIndexes(isNamePartHeader);
  if (partIndexes.length === 2 && partIndexes.includes(teacherIndex)) return [partIndexes];
  const stem = foldText(headers[teacherIndex] ?? '').replace(/ ?1$/, '');
  const coTeacherIndexes = findIndexes((header) => {
    const key = foldText(header);
    return CO_TEACHER_PATTERN.test(key) || /^(.+?) ?[2-9]$/.exec(key)?.[1] === stem;
  });
  return [teacherIndex, ...coTeacherIndexes].map((index) => [index]);
}

/** The text of each of `teacherColumns` in `row`, which can itself list several teachers. */
export function listTeacherCells(row: TableRow, teacherColumns: number[][]): string[] {
  return teacherColumns.map((indexes) => {
    // A merged cell repeats its value in both columns.
    const parts = new Set(indexes.map((index) => getIntegerCell(row, index)));
    return [...parts].filter((part) => !isBlank(part)).join(' ');
  });
}
