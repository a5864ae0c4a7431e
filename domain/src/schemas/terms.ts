import * as z from 'zod';

import { classSessionSchema } from './classes';
import { createTextSchema, idSchema } from './common';

export const MAX_TERM_WEEK_COUNT = 53;

const WEEK_MS = 7 * 86_400_000;

/** A calendar date in the school's time zone, as YYYY-MM-DD. */
export function createDateSchema(label: string): z.ZodISODate {
  return z.iso
    .date({ error: `${label} must be a date.`, abort: true })
    .refine((date) => date >= '2000' && date < '2200', `${label} must be in the years 2000 to 2199.`);
}

export const dateRangeSchema = z
  .object({ startDate: createDateSchema('First day'), endDate: createDateSchema('Last day') })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'Last day cannot be before the first day.',
  })
  .refine(
    ({ startDate, endDate }) => Date.parse(endDate) - Date.parse(startDate) < MAX_TERM_WEEK_COUNT * WEEK_MS,
    { path: ['endDate'], error: `Last day must be within ${MAX_TERM_WEEK_COUNT} weeks of the first day.` },
  );

export const holidayBodySchema = dateRangeSchema.safeExtend({ name: createTextSchema('Name', 1, 60) });

export const termBodySchema = holidayBodySchema.safeExtend({
  /** The type of the term's first week of lessons. Weeks alternate from it, also through holidays. */
  firstWeekType: z.enum(['A', 'B']).default('A'),
});

export const holidaySchema = z.object({
  id: idSchema,
  name: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
});

export const termSchema = holidaySchema.extend({ firstWeekType: z.enum(['A', 'B']) });

const overlappingClassSchema = classSessionSchema.pick({
  id: true,
  subject: true,
  group: true,
  startAt: true,
  endAt: true,
});

/** Two classes of one teacher at one time, of which only `keptClass` can take place. */
export const classOverlapSchema = z.object({
  cancelledClass: overlappingClassSchema,
  keptClass: overlappingClassSchema,
});

export const holidayClassCountSchema = z.object({ classCount: z.int() });
export const createdHolidaySchema = holidaySchema.extend({ cancelledClassCount: z.int() });

export const holidayRemovalSchema = z.object({
  restoredClassCount: z.int(),
  overlaps: z.array(classOverlapSchema),
});

export type DateRange = z.infer<typeof dateRangeSchema>;
export type Holiday = z.infer<typeof holidaySchema>;
export type Term = z.infer<typeof termSchema>;
export type ClassOverlap = z.infer<typeof classOverlapSchema>;
export type HolidayRemoval = z.infer<typeof holidayRemovalSchema>;
