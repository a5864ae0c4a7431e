import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ReaderOptions, TimetableReading } from '@lesson-tracker/domain/schemas/timetable-slots';
import writeExcelFile from 'write-excel-file/node';

import { readTimetable } from '../../src/features/timetables/readers/read-timetable';

export const SAMPLE_DIRECTORY = join(import.meta.dirname, '../fixtures/samples');

export const SAMPLE_NAMES = [
  'timetable_asc.xml',
  'timetable_fet.csv',
  'timetable_fet.fet',
  'timetable_untis_GPU001.TXT',
  'timetable_rows.csv',
  'timetable_grid.csv',
];

export function loadSample(name: string): Buffer {
  return readFileSync(join(SAMPLE_DIRECTORY, name));
}

export function readLines(lines: string[], options?: ReaderOptions): Promise<TimetableReading> {
  return readTimetable(Buffer.from(lines.join('\n')), options);
}

export async function readSheets(
  rowsBySheet: Record<string, (string | number)[][]>,
): Promise<TimetableReading> {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  return readTimetable(await writeExcelFile(sheets).toBuffer());
}

/** Each slot as `teacher|week|weekday|period|subject|group|room`, without trailing empty fields. */
export function formatSlots({ slots }: TimetableReading): string[] {
  return slots.map(({ teacherName, weekType, isoWeekday, periodLabel, subject, group, room }) =>
    [teacherName, weekType, isoWeekday, periodLabel, subject, group, room].join('|').replace(/\|+$/, ''),
  );
}

export function formatWarnings({ warnings }: TimetableReading): string[] {
  return warnings.map(({ row, value }) => `${row}: ${value}`);
}
