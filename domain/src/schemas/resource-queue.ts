import * as z from 'zod';

import { classSessionSchema } from './classes';
import { createBoundarySchema, pageQuerySchema } from './common';
import { queueFilterSchema } from './queues';
import { requestStateSchema, resourceRequestSchema } from './resources';

/** Counting stops here, so that its cost does not grow with the school's history. */
export const MAX_UNCONFIRMED_COUNT = 1000;

export const requestListQuerySchema = pageQuerySchema.extend({
  ...queueFilterSchema.shape,
  /** `Active` selects Open and Acknowledged. */
  state: z.enum([...requestStateSchema.options, 'Active']).optional(),
  /** The direction of the sort by `neededBy`. */
  order: z.enum(['asc', 'desc']).default('asc'),
});

export type RequestStateFilter = z.infer<typeof requestListQuerySchema>['state'];

export const listedRequestSchema = resourceRequestSchema.extend({
  teacherName: z.string(),
  ...classSessionSchema.pick({ subject: true, group: true, room: true, startAt: true }).shape,
});

export type ListedRequest = z.infer<typeof listedRequestSchema>;

export const requestTotalsQuerySchema = queueFilterSchema.extend({
  neededFrom: createBoundarySchema('neededFrom'),
  neededTo: createBoundarySchema('neededTo'),
});

export const requestTotalSchema = z.object({
  item: z.string(),
  quantity: z.int(),
  requestCount: z.int(),
  rooms: z.array(z.string()),
});

export type RequestTotal = z.infer<typeof requestTotalSchema>;

export const unconfirmedListQuerySchema = pageQuerySchema.extend({
  /** `upcoming` selects the classes that start within 24 hours or are in progress. */
  period: z.enum(['ended', 'upcoming']),
});

export type UnconfirmedPeriod = z.infer<typeof unconfirmedListQuerySchema>['period'];

export const unconfirmedCountsSchema = z.object({ endedCount: z.int(), upcomingCount: z.int() });

export type UnconfirmedCounts = z.infer<typeof unconfirmedCountsSchema>;
