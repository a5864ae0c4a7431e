import * as z from 'zod';

import { classSessionSchema, MAX_SUBJECT_LENGTH } from './classes';
import {
  createBoundarySchema,
  createIdListSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { resourceNameSchema } from './resources';
import { MAX_TERM_WEEK_COUNT } from './terms';

/** The most calendar weeks that a report lists separately; the longest term touches this many. */
export const MAX_REPORT_WEEK_COUNT = MAX_TERM_WEEK_COUNT + 1;

const MAX_REMINDER_RECIPIENT_COUNT = 5000;

/** A timestamp, or a date (YYYY-MM-DD) that stands for the start of that day in the school's time zone. */
function createReportBoundarySchema(label: string): z.ZodType<string, string> {
  const error = `${label} must be a date such as 2027-01-12, or a time such as 2027-01-12T09:00:00Z.`;
  const dateSchema = z.iso
    .date({ error, abort: true })
    .refine((date) => date >= '1970' && date < '9999', `${label} must be in the years 1970 to 9998.`);
  return z.union([createBoundarySchema(label), dateSchema], { error });
}

/** Selects the classes with `from <= startAt < to`. */
export const reportFilterSchema = z.object({
  from: createReportBoundarySchema('From'),
  to: createReportBoundarySchema('To'),
  teacherId: createOptionalSchema(idSchema),
  subject: createOptionalSchema(createTextSchema('Subject', 1, MAX_SUBJECT_LENGTH)),
});

/** Each is a number of classes, which `listReportClasses` lists. docs/reports.md defines them. */
const classCountsSchema = z.object({
  classCount: z.int(),
  onTimePlanCount: z.int(),
  latePlanCount: z.int(),
  missingPlanCount: z.int(),
  approvedPlanCount: z.int(),
  reviewedPlanCount: z.int(),
  doneCheckCount: z.int(),
  missingCheckCount: z.int(),
  provisionedClassCount: z.int(),
  evidencedLessonCount: z.int(),
  missingEvidenceCount: z.int(),
  taughtLessonCount: z.int(),
  missedLessonCount: z.int(),
  recoveredLessonCount: z.int(),
  missingMakeUpCount: z.int(),
});

export const countNameSchema = classCountsSchema.keyof();

export const figuresSchema = classCountsSchema.extend({
  meanReviewSeconds: z.int().nullable(),
  meanProvisionSeconds: z.int().nullable(),
});

export const teacherFiguresSchema = z.object({
  teacherId: idSchema,
  displayName: z.string(),
  ...figuresSchema.shape,
});

/** `from` and `to` are the part of the week that is in the report's range. */
const reportWeekSchema = z.object({ startDate: z.iso.date(), from: timestampSchema, to: timestampSchema });

export const weekFiguresSchema = reportWeekSchema.extend(figuresSchema.shape);

export const rateNameSchema = z.enum(['plans', 'checks', 'evidence']);

/** The classes whose work is done, and those whose work is done or overdue. */
const rateSchema = z.tuple([z.int(), z.int()]);

const overviewTeacherSchema = teacherFiguresSchema.extend({
  /** One rate for each of the overview's `weeks`. */
  weekRates: z.record(rateNameSchema, z.array(rateSchema)),
});

const missingItemSchema = z.object({ item: z.string(), classCount: z.int() });

export const overviewSchema = z.object({
  totals: figuresSchema,
  teachers: z.array(overviewTeacherSchema),
  /** Empty when the range has more than MAX_REPORT_WEEK_COUNT weeks. */
  weeks: z.array(weekFiguresSchema),
  missingItems: z.array(missingItemSchema),
});

export const readinessProblemSchema = z.enum([
  'noPlan',
  'openQuery',
  'resourcesUnconfirmed',
  'requestNotProvisioned',
]);

export const reportClassSchema = classSessionSchema.extend({
  readinessProblems: z.array(readinessProblemSchema),
});

const dayReadinessSchema = z.object({
  date: z.iso.date(),
  classCount: z.int(),
  notReadyCount: z.int(),
  problemCounts: z.record(readinessProblemSchema, z.int()),
  /** The teachers who have to send a plan, answer a query or confirm resources for the day. */
  teacherIds: z.array(idSchema),
});

export const readinessSchema = z.object({
  today: dayReadinessSchema,
  tomorrow: dayReadinessSchema,
  /** The first few classes of the two days that are not ready and have not ended. */
  nextClasses: z.array(reportClassSchema),
});

/** A rate's name selects the classes of its denominator. */
export const classSetSchema = z.enum([
  ...countNameSchema.options,
  ...rateNameSchema.options,
  ...readinessProblemSchema.options,
  'notReady',
  'requested',
]);

export const reportClassFilterSchema = reportFilterSchema.extend({
  figure: classSetSchema,
  /** Keeps the classes that requested this item. */
  item: resourceNameSchema.optional(),
});

export const reportClassQuerySchema = reportClassFilterSchema.extend(pageQuerySchema.shape);

export const reminderBodySchema = z.object({
  teacherIds: createIdListSchema('teachers', MAX_REMINDER_RECIPIENT_COUNT),
});

export type ReportFilter = z.infer<typeof reportFilterSchema>;
export type CountName = z.infer<typeof countNameSchema>;
export type Figures = z.infer<typeof figuresSchema>;
export type TeacherFigures = z.infer<typeof teacherFiguresSchema>;
export type ReportWeek = z.infer<typeof reportWeekSchema>;
export type WeekFigures = z.infer<typeof weekFiguresSchema>;
export type RateName = z.infer<typeof rateNameSchema>;
export type Rate = [doneCount: number, dueCount: number];
export type OverviewTeacher = z.infer<typeof overviewTeacherSchema>;
export type MissingItem = z.infer<typeof missingItemSchema>;
export type Overview = z.infer<typeof overviewSchema>;
export type ReadinessProblem = z.infer<typeof readinessProblemSchema>;
export type DayReadiness = z.infer<typeof dayReadinessSchema>;
export type Readiness = z.infer<typeof readinessSchema>;
export type ClassSet = z.infer<typeof classSetSchema>;
export type ReportClass = z.infer<typeof reportClassSchema>;
export type ReportClassFilter = z.infer<typeof reportClassFilterSchema>;
