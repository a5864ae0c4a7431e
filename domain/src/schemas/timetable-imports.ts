import * as z from 'zod';

import { MAX_SUBJECT_LENGTH } from './classes';
import { createTextSchema, idSchema, timestampSchema } from './common';
import { createDateSchema, termBodySchema } from './terms';
import {
  clockTimeSchema,
  isoWeekdaySchema,
  readerOptionsSchema,
  timetablePeriodSchema,
  timetableReadingSchema,
  weekTypeSchema,
} from './timetable-slots';

export const TIMETABLE_TOO_LARGE_MESSAGE = 'A timetable file can have up to 20 MB.';

export const timetableFileSchema = z.object({
  fileName: createTextSchema('File name', 1, 255),
  /** `utf8` is for pasted cells. */
  encoding: z.enum(['base64', 'utf8']),
  content: z.string(),
});

export const periodTimesSchema = z
  .object({
    startTime: z.iso.time({ precision: -1, error: 'Enter the start.', abort: true }),
    endTime: z.iso.time({ precision: -1, error: 'Enter the end.', abort: true }),
  })
  .refine(({ startTime, endTime }) => endTime > startTime, {
    path: ['endTime'],
    error: 'End must be after start.',
  });

/** The term to fill, which the import creates (`termId` null) or updates. */
export const importTermSchema = termBodySchema
  .safeExtend({ termId: idSchema.nullable(), fromDate: createDateSchema('Apply from') })
  .refine(({ fromDate, endDate }) => fromDate <= endDate, {
    path: ['fromDate'],
    error: "Apply from cannot be after the term's last day.",
  });

export const conflictResolutionSchema = z.enum(['keep_first', 'keep_second', 'combine']);

export const subjectAnswersSchema = z.object({
  defaultSubject: createTextSchema('Subject', 1, MAX_SUBJECT_LENGTH),
  /** An empty subject means `defaultSubject`. */
  byTeacherName: z.record(z.string(), createTextSchema('Subject', 0, MAX_SUBJECT_LENGTH)),
});

/** A staff id, `new` to create a profile, or `excluded` to leave the teacher's lessons out. */
const teacherAssignmentSchema = z.union([idSchema, z.enum(['new', 'excluded'])]);

export const importAnswersSchema = z
  .object({
    readerOptions: readerOptionsSchema,
    /** By subject, or by the cell's text for a slot without one. True leaves those slots out. */
    exclusions: z.record(z.string(), z.boolean()),
    /** By period label. A time in the file takes precedence. */
    periodTimes: z.record(z.string(), periodTimesSchema),
    subjects: subjectAnswersSchema,
    teachers: z.record(z.string(), teacherAssignmentSchema),
    term: importTermSchema,
    /** By conflict id. */
    resolutions: z.record(z.string(), conflictResolutionSchema),
    /** Makes `combine` the default for conflicts within the file, instead of `keep_first`. */
    combinesConflicts: z.boolean(),
  })
  .partial();

const importStepSchema = z.enum([
  'section',
  'columns',
  'days',
  'exclusions',
  'teachers',
  'subjects',
  'periods',
  'term',
]);

const importCountsSchema = z.object({
  createdCount: z.int(),
  changedCount: z.int(),
  /** Includes `cancelledCount`. */
  removedCount: z.int(),
  /** Removed classes that are cancelled instead of deleted. */
  cancelledCount: z.int(),
  unchangedCount: z.int(),
  /** Further classes that are created as cancelled, because they fall in a holiday. */
  holidayCount: z.int(),
  newTeacherCount: z.int(),
});

const previewLessonSchema = z.object({
  teacherName: z.string(),
  weekType: weekTypeSchema,
  isoWeekday: isoWeekdaySchema,
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  subject: z.string(),
  group: z.string(),
  room: z.string().nullable(),
});

/** A lesson of the file or, with a null `row`, a class that is already scheduled. */
const conflictSideSchema = previewLessonSchema
  .pick({ subject: true, group: true, room: true, startTime: true, endTime: true })
  .extend({ row: z.int().nullable() });

const importConflictSchema = z.object({
  id: z.string(),
  teacherName: z.string(),
  isoWeekday: isoWeekdaySchema,
  first: conflictSideSchema,
  second: conflictSideSchema,
  /** The dates of a conflict with scheduled classes; empty for a conflict within the file. */
  dates: z.array(z.iso.date()),
  resolution: conflictResolutionSchema,
  allowedResolutions: z.array(conflictResolutionSchema),
});

const importProblemSchema = z.object({ row: z.int().nullable(), value: z.string(), message: z.string() });

const importOutcomeSchema = z.object({
  counts: importCountsSchema,
  lessons: z.array(previewLessonSchema),
  /** The ISO weekdays that have lessons, from the first day of the school's week. */
  isoWeekdays: z.array(isoWeekdaySchema),
  /** These three lists are limited in length; the counts are complete. */
  conflicts: z.array(importConflictSchema),
  problems: z.array(importProblemSchema),
  shortenings: z.array(importProblemSchema),
  conflictCount: z.int(),
  problemCount: z.int(),
  shorteningCount: z.int(),
  excludedSlotCount: z.int(),
});

export const importPreviewSchema = timetableReadingSchema
  .omit({ slots: true, periods: true, warnings: true })
  .extend({
    /** Incremented by each change of `answers`; a confirmation names it. */
    revision: z.int(),
    answers: importAnswersSchema,
    /** The steps that apply to this file, in order. */
    steps: z.array(z.object({ name: importStepSchema, isAnswered: z.boolean() })),
    hasWeekTypes: z.boolean(),
    activities: z.array(z.object({ name: z.string(), slotCount: z.int(), isExcluded: z.boolean() })),
    /** Periods in use for which the file lacks a start or an end. */
    untimedPeriods: z.array(timetablePeriodSchema),
    teachers: z.array(
      z.object({
        name: z.string(),
        slotCount: z.int(),
        lacksSubject: z.boolean(),
        assignment: teacherAssignmentSchema,
        /** False while `assignment` is only a suggestion. */
        isConfirmed: z.boolean(),
      }),
    ),
    /** Null until every step is answered. */
    outcome: importOutcomeSchema.nullable(),
  });

export const timetableImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  state: z.enum(['draft', 'running', 'done', 'failed']),
  progressPercent: z.int(),
  counts: importCountsSchema.nullable(),
  errorMessage: z.string().nullable(),
  updatedAt: timestampSchema,
});

export const currentImportSchema = z.object({ timetableImport: timetableImportSchema.nullable() });
export const importConfirmationSchema = z.object({ revision: z.int32() });

export type TimetableFile = z.infer<typeof timetableFileSchema>;
export type ImportTerm = z.infer<typeof importTermSchema>;
export type ConflictResolution = z.infer<typeof conflictResolutionSchema>;
export type ImportAnswers = z.infer<typeof importAnswersSchema>;
export type ImportStep = z.infer<typeof importStepSchema>;
export type ImportCounts = z.infer<typeof importCountsSchema>;
export type PreviewLesson = z.infer<typeof previewLessonSchema>;
export type ConflictSide = z.infer<typeof conflictSideSchema>;
export type ImportConflict = z.infer<typeof importConflictSchema>;
export type ImportProblem = z.infer<typeof importProblemSchema>;
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type TimetableImport = z.infer<typeof timetableImportSchema>;
