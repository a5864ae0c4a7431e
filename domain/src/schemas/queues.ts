import * as z from 'zod';

import { createBoundarySchema, createTextSchema, idSchema } from './common';

/** The filter that the review queues share. `from` and `to` apply to the class's `startAt`. */
export const queueFilterSchema = z.object({
  teacherId: idSchema.optional(),
  subject: createTextSchema('Subject', 1, 60).optional(),
  from: createBoundarySchema('From').optional(),
  to: createBoundarySchema('To').optional(),
});

export type QueueFilter = z.infer<typeof queueFilterSchema>;

export const queueCountsSchema = z.object({
  planCount: z.int(),
  requestCount: z.int(),
  evidenceCount: z.int(),
});
