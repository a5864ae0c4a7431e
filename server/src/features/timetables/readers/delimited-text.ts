import Papa from 'papaparse';

import { createLimitError, createUnreadableError } from './errors';
import { appendRow, MIN_COLUMN_COUNT, SAMPLE_ROW_COUNT, type TableRow } from './table';
import { normalizeText } from './text';

const DELIMITERS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([^"\n])"?[,;\t ]*$/im;
const SAMPLE_LENGTH = 100_000;
/** Excel can export every empty row of a sheet. */
const MAX_LINE_COUNT = 1_048_576;

/** How many rows `delimiter` splits into a table's width, and how often it occurs in rows of equal width. */
function scoreDelimiter(sample: string, delimiter: string): { rowCount: number; delimiterCount: number } {
  const rows = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT }).data;
  const countsByWidth = new Map<number, number>();
  for (const { length } of rows) countsByWidth.set(length, (countsByWidth.get(length) ?? 0) + length - 1);
  return {
    rowCount: rows.filter(({ length }) => length >= MIN_COLUMN_COUNT).length,
    delimiterCount: Math.max(0, ...countsByWidth.values()),
  };
}

/** Papa Parse's own guess is misled by title rows. */
function chooseDelimiter(text: string): string | undefined {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => ({ delimiter, ...scoreDelimiter(sample, delimiter) }));
  scores.sort((left, right) => right.rowCount - left.rowCount || right.delimiterCount - left.delimiterCount);
  return scores[0]?.delimiter;
}

/** Parses CSV or cells pasted from a spreadsheet. */
export function parseDelimitedText(source: string): TableRow[] {
  const text = source.replace(/\r\n?/g, '\n').trimEnd();
  const declaredDelimiter = SEPARATOR_LINE_PATTERN.exec(text.split('\n', 1).join())?.[1];
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: declaredDelimiter ?? chooseDelimiter(text),
    newline: '\n',
    step: ({ data: cells, errors }) => {
      rowNumber++;
      if (rowNumber > MAX_LINE_COUNT) throw createLimitError(MAX_LINE_COUNT, 'lines');
      // A stray quotation mark makes the parser read the following rows as one cell.
      if (errors.length > 0) {
        throw createUnreadableError(
          `Row ${rowNumber} has a quotation mark (") that is not closed. Correct it, or export the file again.`,
        );
      }
      if (rowNumber > 1 || !declaredDelimiter) appendRow(rows, rowNumber, cells.map(normalizeText));
    },
  });
  return rows;
}
