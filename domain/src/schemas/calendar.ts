import * as z from 'zod';

import { createTimestampSchema, idSchema, timestampSchema } from './common';
import { planStatusSchema } from './plans';
import { timeZoneSchema } from './schools';

/** Six weeks, the most that a month view shows. */
const MAX_SUMMARY_DAY_COUNT = 42;

export const daySummaryQuerySchema = z.object({
  /** The start of the first day. */
  from: createTimestampSchema('From'),
  dayCount: z.coerce
    .number<number>(`dayCount must be between 1 and ${MAX_SUMMARY_DAY_COUNT}.`)
    .int()
    .min(1)
    .max(MAX_SUMMARY_DAY_COUNT),
  /** The zone in which days begin. */
  timeZone: timeZoneSchema,
  teacherId: idSchema.optional(),
});

/** The number of classes with one plan status on one day, without cancelled classes. */
export const daySummarySchema = z.object({
  date: z.iso.date(),
  planStatus: planStatusSchema,
  classCount: z.int(),
});

export type DaySummary = z.infer<typeof daySummarySchema>;

/** `createdAt` is null while the member has no link. */
export const calendarFeedSchema = z.object({ createdAt: timestampSchema.nullable() });

/** The server stores only a hash of the token, so it returns `url` once. */
export const createdCalendarFeedSchema = z.object({ url: z.string() });

export const calendarFeedQuerySchema = z.object({ token: z.string().max(100) });
