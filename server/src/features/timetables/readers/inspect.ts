import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import {
  columnFieldSchema,
  timetableDaySchema,
  timetableSlotSchema,
  type ColumnField,
  type TimetableDay,
  type TimetableReading,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { findHeaderIndex } from './columns';
import { readTimetable } from './read-timetable';

const USAGE =
  'Usage: npm run timetable:inspect -- FILE [--column FIELD=HEADER]... [--day NAME=WEEKDAY]... [--sheet NAME] [--term NAME]';
const DAY_SYNTAX = 'WEEKDAY is 1 (Monday) to 7 (Sunday), optionally followed by the week, A or B.';
const NUMBERED_DAYS_CAUSE =
  'The day numbers are ambiguous: they can count one week, two weeks or a rotation, from any weekday. A rotation that does not follow the week cannot be imported.';

const printedSlotSchema = timetableSlotSchema.omit({
  startTime: true,
  endTime: true,
  resources: true,
  row: true,
});

function parseColumnArgument(argument: string): [ColumnField, string] {
  const [, fieldName, header] = /^(\w+)=(.+)$/.exec(argument) ?? [];
  const field = columnFieldSchema.safeParse(fieldName).data;
  if (!field || !header) {
    throw new Error(
      `Invalid --column "${argument}": expected FIELD=HEADER, where FIELD is one of ${columnFieldSchema.options.join(', ')}.`,
    );
  }
  return [field, header];
}

function parseDayArgument(argument: string): [string, TimetableDay] {
  const [, name, weekday, weekType = 'all'] = /^(.+)=([1-7])([AB])?$/.exec(argument) ?? [];
  if (!name) throw new Error(`Invalid --day "${argument}": expected NAME=WEEKDAY. ${DAY_SYNTAX}`);
  return [name, timetableDaySchema.parse({ isoWeekday: Number(weekday), weekType })];
}

function assertAnswered(reading: TimetableReading, mappedHeaders: string[]): void {
  const headers = reading.columns.map(({ header }) => header);
  const headerList = `The headers are ${headers.map((header) => `"${header}"`).join(', ')}.`;
  const absentHeader = mappedHeaders.find((header) => findHeaderIndex(headers, header) < 0);
  if (absentHeader && headers.length > 0) {
    throw new Error(`No column has the header "${absentHeader}". ${headerList}`);
  }
  if (reading.missingFields.length > 0) {
    const flags = reading.missingFields.map((field) =>
      field === 'periodLabel'
        ? '--column periodLabel=HEADER (or startTime=HEADER)'
        : `--column ${field}=HEADER`,
    );
    throw new Error(`Required columns were not recognized. Pass ${flags.join(' ')}. ${headerList}`);
  }
  if (reading.unknownDayNames.length > 0) {
    const flags = reading.unknownDayNames.map((name) => `--day "${name}=WEEKDAY"`);
    const isNumbered = reading.unknownDayNames.every((name) => reading.numberedDayNames.includes(name));
    const cause = isNumbered ? NUMBERED_DAYS_CAUSE : 'Day names were not recognized.';
    throw new Error(`${cause} Pass ${flags.join(' ')}. ${DAY_SYNTAX}`);
  }
}

/** Returns the JSON output of `timetable:inspect`, or throws an error whose message is the cause. */
export async function inspectTimetable(args: string[], workingDirectory: string): Promise<string> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      column: { type: 'string', multiple: true, default: [] },
      day: { type: 'string', multiple: true, default: [] },
      sheet: { type: 'string' },
      term: { type: 'string' },
    },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  const columns = Object.fromEntries(values.column.map(parseColumnArgument));
  const days = Object.fromEntries(values.day.map(parseDayArgument));
  const bytes = await readFile(resolve(workingDirectory, path));
  const reading = await readTimetable(bytes, { columns, days, sheet: values.sheet, termName: values.term });
  assertAnswered(reading, Object.values(columns));
  for (const [option, names] of [
    ['sheet', reading.sheetNames],
    ['term', reading.termNames],
  ] as const) {
    const name = values[option];
    if (name && !names.includes(name)) {
      throw new Error(`Invalid --${option} "${name}": expected one of ${JSON.stringify(names)}.`);
    }
  }
  const slots = reading.slots.map((slot) => printedSlotSchema.parse(slot));
  return JSON.stringify({ format: reading.format, slots, warnings: reading.warnings }, null, 2);
}
