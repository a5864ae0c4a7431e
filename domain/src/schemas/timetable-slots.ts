import * as z from 'zod';

export const MAX_TIMETABLE_BYTES = 20 * 1024 * 1024;
export const MAX_TIMETABLE_SLOT_COUNT = 50_000;

export const timetableFormatSchema = z.enum(['asc', 'fet', 'fet-csv', 'untis', 'rows', 'grid']);
export const weekTypeSchema = z.enum(['all', 'A', 'B']);
export const isoWeekdaySchema = z.int().min(1).max(7);
/** Local wall-clock time as HH:MM, which compares as a string. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

export const columnFieldSchema = z.enum([
  'teacherName',
  'weekType',
  'weekday',
  'periodLabel',
  'startTime',
  'endTime',
  'subject',
  'group',
  'room',
  'resources',
]);

/** One teacher, period and distinct lesson, before consecutive periods are merged. */
export const timetableSlotSchema = z.object({
  teacherName: z.string(),
  weekType: weekTypeSchema,
  isoWeekday: isoWeekdaySchema,
  /** The file's own label, or `startTime` where it has none. */
  periodLabel: z.string(),
  subject: z.string().nullable(),
  /** `+` joins several groups. */
  group: z.string().nullable(),
  /** `+` joins several rooms. */
  room: z.string().nullable(),
  /** The slot's times take precedence over its period's: in a spreadsheet they can differ by row. */
  startTime: clockTimeSchema.nullable(),
  endTime: clockTimeSchema.nullable(),
  resources: z.array(z.string()),
  /** The 1-based spreadsheet row or XML line. */
  row: z.int(),
});

export const timetablePeriodSchema = z.object({
  label: z.string(),
  startTime: clockTimeSchema.nullable(),
  endTime: clockTimeSchema.nullable(),
});

export const timetableWarningSchema = z.object({ row: z.int(), value: z.string(), message: z.string() });

export const timetableDaySchema = z.object({ isoWeekday: isoWeekdaySchema, weekType: weekTypeSchema });

const columnMappingSchema = z.partialRecord(columnFieldSchema, z.string().max(1000).nullable());

/** Answers to the reader's questions. An answer that names nothing in the file has no effect. */
export const readerOptionsSchema = z.object({
  /** Field to column header; null means that no column has the field. */
  columns: columnMappingSchema.optional(),
  /** The file's day name to its day; null leaves that day's lessons out, with warnings. */
  days: z.record(z.string().max(1000), timetableDaySchema.nullable()).optional(),
  sheet: z.string().max(1000).optional(),
  /** One of `termNames`. Without it, the lessons of every term are read. */
  termName: z.string().max(1000).optional(),
});

export const timetableReadingSchema = z.object({
  format: timetableFormatSchema,
  slots: z.array(timetableSlotSchema),
  /** In the order of the school day. It includes unused periods, so only neighbours are consecutive. */
  periods: z.array(timetablePeriodSchema),
  warnings: z.array(timetableWarningSchema),
  /** A workbook's non-empty sheets. Otherwise empty. */
  sheetNames: z.array(z.string()),
  /** Null unless exactly one sheet was read. */
  sheet: z.string().nullable(),
  /** The terms of an aSc file whose lessons differ by term. Otherwise empty. */
  termNames: z.array(z.string()),
  /** The columns of a file of rows, with unique headers, and the mapping in effect. Otherwise empty. */
  columns: z.array(z.object({ header: z.string(), sampleValues: z.array(z.string()) })),
  columnMapping: columnMappingSchema,
  /** To ask: required fields without a column. `startTime` also satisfies `periodLabel`. */
  missingFields: z.array(columnFieldSchema),
  /** To ask: day names that were not recognized. Their lessons are warnings until they are mapped. */
  unknownDayNames: z.array(z.string()),
  /** Days that the file only numbers, in order. Those that are not unknown are read as ISO weekdays. */
  numberedDayNames: z.array(z.string()),
});

export type TimetableFormat = z.infer<typeof timetableFormatSchema>;
export type WeekType = z.infer<typeof weekTypeSchema>;
export type ColumnField = z.infer<typeof columnFieldSchema>;
export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type TimetableSlot = z.infer<typeof timetableSlotSchema>;
export type TimetablePeriod = z.infer<typeof timetablePeriodSchema>;
export type TimetableWarning = z.infer<typeof timetableWarningSchema>;
export type TimetableDay = z.infer<typeof timetableDaySchema>;
export type ReaderOptions = z.infer<typeof readerOptionsSchema>;
export type TimetableReading = z.infer<typeof timetableReadingSchema>;
