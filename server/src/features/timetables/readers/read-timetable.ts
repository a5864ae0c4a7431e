import {
  MAX_TIMETABLE_BYTES,
  type ReaderOptions,
  type TimetableReading,
} from '@lesson-tracker/domain/schemas/timetable-slots';
import { fileTypeFromBuffer } from 'file-type';

import { readAsc } from './asc';
import { parseDelimitedText } from './delimited-text';
import { createLimitError, createUnreadableError } from './errors';
import { readFet } from './fet';
import { readSheets } from './read-sheets';
import { readTable } from './read-table';
import { readWithInferredTeachers } from './unlabelled-teachers';
import { parseWorkbook } from './workbook';
import { parseXml } from './xml';

const ZIP_SIGNATURE = 'PK\x03\x04';
const FORMAT_ADVICE =
  'Choose an export from aSc Timetables (XML), FET or Untis (GPU001), or a CSV or .xlsx file.';
// Other programs write HTML or XML into a file that they name .xls.
const SPREADSHEET_ADVICE = 'If it opens in a spreadsheet program, save it there as .xlsx.';
const ENCODING_MESSAGE =
  'This file is not text in the UTF-8 encoding. In Excel, choose Save As, then "CSV UTF-8". For another export, open it in Notepad and choose Save As with the encoding UTF-8.';

const PICTURE_MESSAGE = `This is a picture, which cannot be imported. ${FORMAT_ADVICE}`;
const UNSUPPORTED_TYPE_MESSAGES: Partial<Record<string, string>> = {
  cfb: 'This is an old Office file (.xls or .doc) or has a password. Save it as .xlsx without a password.',
  pdf: `This is a PDF, which cannot be imported. ${FORMAT_ADVICE}`,
  rtf: `This is an RTF document, which cannot be imported. ${FORMAT_ADVICE}`,
  heic: PICTURE_MESSAGE,
  jpg: PICTURE_MESSAGE,
  png: PICTURE_MESSAGE,
  webp: PICTURE_MESSAGE,
};

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createUnreadableError(ENCODING_MESSAGE, error);
  }
}

function readXml(text: string, options: ReaderOptions): TimetableReading {
  if (/^\s*<(?:!doctype html|html|table)\b/i.test(text)) {
    throw createUnreadableError(`This is a web page (HTML), which cannot be imported. ${SPREADSHEET_ADVICE}`);
  }
  const [root] = parseXml(text).children;
  if (root?.name === 'timetable') return readAsc(root, options);
  if (root?.name.toLowerCase() === 'fet') return readFet(root, options);
  throw createUnreadableError(`This XML file is not an aSc export or a .fet file. ${SPREADSHEET_ADVICE}`);
}

async function readContent(buffer: Buffer, options: ReaderOptions): Promise<TimetableReading | null> {
  if (buffer.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    const sheets = await parseWorkbook(buffer);
    return readWithInferredTeachers((answers) => readSheets(sheets, answers), options);
  }
  const unsupportedTypeMessage = UNSUPPORTED_TYPE_MESSAGES[(await fileTypeFromBuffer(buffer))?.ext ?? ''];
  if (unsupportedTypeMessage) throw createUnreadableError(unsupportedTypeMessage);
  const text = decodeText(buffer);
  if (text.includes('\0')) throw createUnreadableError(ENCODING_MESSAGE);
  if (!text.trim()) throw createUnreadableError('This file is empty.');
  if (/^\s*(?:\{\s*"|\[\s*[{[])/.test(text)) {
    throw createUnreadableError(`This is a JSON file, which cannot be imported. ${FORMAT_ADVICE}`);
  }
  if (/^\s*</.test(text)) return readXml(text, options);
  const rows = parseDelimitedText(text);
  return readWithInferredTeachers((answers) => readTable(rows, answers), options);
}

/**
 * Reads a timetable in any supported format, which it detects from the content. The result has slots,
 * `missingFields` or `unknownDayNames`; otherwise this throws `unreadable_timetable` with the cause.
 * It is CPU-bound, so a server calls it in a worker.
 */
export async function readTimetable(
  bytes: Uint8Array,
  options: ReaderOptions = {},
): Promise<TimetableReading> {
  if (bytes.length > MAX_TIMETABLE_BYTES) throw createLimitError(MAX_TIMETABLE_BYTES / 1024 / 1024, 'MB');
  const reading = await readContent(Buffer.from(bytes), options);
  if (!reading) {
    throw createUnreadableError(
      'No timetable was found in this file. It needs one row per lesson with a teacher, a day and a period or time, one row per teacher with a column for each day and period, or a grid of days and periods for each teacher.',
    );
  }
  const { slots, missingFields, unknownDayNames, warnings } = reading;
  if (slots.length + missingFields.length + unknownDayNames.length === 0) {
    const detail = warnings
      .slice(0, 1)
      .map(({ row, value, message }) => `Row ${row}, "${value}": ${message}`);
    throw createUnreadableError(['This file has no lessons that can be imported.', ...detail].join(' '));
  }
  return reading;
}
