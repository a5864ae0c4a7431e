import { teacherFiguresSchema, type TeacherFigures } from '@lesson-tracker/domain/schemas/reports';
import Papa from 'papaparse';

export type CsvValue = string | number | null | undefined;

// In many locales Excel splits a line at semicolons instead of commas, and then also within quotes.
const FORMULA_START_PATTERN = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;

function escapeText(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').replace(FORMULA_START_PATTERN, "$1'");
}

export function formatCsvRows(rows: readonly (readonly CsvValue[])[]): string {
  const escapedRows = rows.map((row) =>
    row.map((value) => (typeof value === 'string' ? escapeText(value) : value)),
  );
  return rows.length === 0 ? '' : `${Papa.unparse(escapedRows)}\r\n`;
}

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export function formatCsvHeader(columnNames: readonly string[]): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRows([columnNames]);
}

export function formatSummaryCsv(teachers: readonly TeacherFigures[]): string {
  const fieldNames = teacherFiguresSchema.keyof().options;
  return (
    formatCsvHeader(fieldNames) + formatCsvRows(teachers.map((row) => fieldNames.map((name) => row[name])))
  );
}
