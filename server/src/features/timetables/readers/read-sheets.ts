import {
  MAX_TIMETABLE_SLOT_COUNT,
  type ReaderOptions,
  type TimetableReading,
  type TimetableSlot,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { listNumberedDays, resolveDays } from './days';
import { createLimitError } from './errors';
import { inferPeriods } from './periods';
import { readTable } from './read-table';
import { SpellingRegistry } from './spellings';
import { isWeekHeading, parseWeekType } from './week-types';
import type { Sheet } from './workbook';

type SheetReading = TimetableReading & { sheet: string };

/** A sheet with more of its slots at occupied times is another version of the timetable, not a part of it. */
const MAX_OCCUPIED_SLOT_SHARE = 0.25;

/** Gives the lessons of sheets such as "Week A" and "Week B" their week. */
function applySheetWeeks(readings: SheetReading[]): SheetReading[] {
  const weekTypes = readings.map(({ sheet }) => (isWeekHeading(sheet) ? parseWeekType(sheet) : null));
  if (!weekTypes.includes('A') || !weekTypes.includes('B')) return readings;
  return readings.map((reading, index) => {
    const weekType = weekTypes[index] ?? 'all';
    const slots = reading.slots.map((slot) => (slot.weekType === 'all' ? { ...slot, weekType } : slot));
    return { ...reading, slots };
  });
}

/** Gives each teacher the spelling of the first sheet that names them. */
function unifyTeacherNames(reading: TimetableReading, spellings: SpellingRegistry): TimetableReading {
  const slots = reading.slots.map((slot) => ({
    ...slot,
    teacherName: spellings.getSpelling('teacherName', slot.teacherName),
  }));
  return { ...reading, slots };
}

function listTimeKeys({ teacherName, weekType, isoWeekday, periodLabel }: TimetableSlot): string[] {
  const weekTypes = weekType === 'all' ? ['A', 'B'] : [weekType];
  return weekTypes.map((week) => [teacherName.toLowerCase(), week, isoWeekday, periodLabel].join('\n'));
}

/** Selects the first of `readings`, and those that continue it, such as other days or departments. */
function selectParts(readings: SheetReading[]): SheetReading[] {
  const occupiedKeys = new Set<string>();
  return readings.filter(({ format, slots }) => {
    const keys = slots.flatMap(listTimeKeys);
    const occupiedCount = keys.filter((key) => occupiedKeys.has(key)).length;
    if (format !== readings[0]?.format || occupiedCount > keys.length * MAX_OCCUPIED_SLOT_SHARE) return false;
    for (const key of keys) occupiedKeys.add(key);
    return true;
  });
}

function combineParts(largest: SheetReading, parts: SheetReading[]): TimetableReading {
  const slots = parts.flatMap((part) => part.slots);
  if (slots.length > MAX_TIMETABLE_SLOT_COUNT)
    throw createLimitError(MAX_TIMETABLE_SLOT_COUNT, 'lesson slots');
  const labels = new Set(largest.periods.map(({ label }) => label));
  return {
    ...largest,
    sheet: null,
    slots,
    periods: slots.every(({ periodLabel }) => labels.has(periodLabel))
      ? largest.periods
      : inferPeriods(slots),
    warnings: parts.flatMap(({ sheet, warnings }) =>
      warnings.map((warning) => ({ ...warning, message: `Sheet "${sheet}": ${warning.message}` })),
    ),
    unknownDayNames: [...new Set(parts.flatMap((part) => part.unknownDayNames))],
    numberedDayNames: listNumberedDays([...new Set(parts.flatMap((part) => part.numberedDayNames))]),
  };
}

/** Reads `options.sheet`, or else the sheet with the most slots and those that continue it. */
export function readSheets(sheets: Sheet[], options: ReaderOptions): TimetableReading | null {
  const selectedSheet = sheets.find(({ name }) => name === options.sheet);
  // A sheet named "Do" is Thursday only beside the others. One named "1" can be a class.
  const namedSheets = sheets.flatMap(({ name }) => (/\p{L}/u.test(name) ? name : []));
  const days = { ...Object.fromEntries(resolveDays(namedSheets, {})), ...options.days };
  const spellings = new SpellingRegistry();
  const readings = applySheetWeeks(
    (selectedSheet ? [selectedSheet] : sheets).flatMap(({ name, rows }) => {
      const reading = readTable(rows, { ...options, days }, name);
      return reading ? { ...unifyTeacherNames(reading, spellings), sheet: name } : [];
    }),
  ).sort(
    (left, right) =>
      right.slots.length - left.slots.length || left.missingFields.length - right.missingFields.length,
  );
  const [largest] = readings;
  if (!largest) return null;
  const timetables = readings.filter(
    ({ slots, unknownDayNames }) => slots.length + unknownDayNames.length > 0,
  );
  const parts = selectParts(timetables);
  const reading = parts.length > 1 ? combineParts(largest, parts) : largest;
  const sheetWarnings = readings
    .filter((other) => other !== largest && !parts.includes(other))
    .map((other) => ({
      row: 1,
      value: other.sheet,
      message: timetables.includes(other)
        ? `This sheet also has lessons, but does not continue the sheet "${largest.sheet}", so it was left out.`
        : 'No lesson with a teacher, a day and a time was found on this sheet, so it was left out.',
    }));
  return {
    ...reading,
    sheetNames: sheets.map(({ name }) => name),
    warnings: [...sheetWarnings, ...reading.warnings],
  };
}
