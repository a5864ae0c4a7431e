import * as z from 'zod';

import { createTextSchema, idSchema, timestampSchema } from './common';

export const resourceNameSchema = createTextSchema('Item', 1, 80);

export const resourceCheckStatusSchema = z.enum(['NotDone', 'AllAvailable', 'MissingReported']);
export type ResourceCheckStatus = z.infer<typeof resourceCheckStatusSchema>;

export const requestStateSchema = z.enum(['Open', 'Acknowledged', 'Provisioned', 'Declined']);
export type RequestState = z.infer<typeof requestStateSchema>;

/** The record of a class's latest resource check. */
export const resourceConfirmationSchema = z.object({
  classId: idSchema,
  items: z.array(z.object({ name: z.string(), available: z.boolean() })),
  confirmedBy: idSchema,
  confirmedAt: timestampSchema,
});

export type ResourceConfirmation = z.infer<typeof resourceConfirmationSchema>;

export const resourceRequestSchema = z.object({
  id: idSchema,
  schoolId: idSchema,
  classId: idSchema,
  teacherId: idSchema,
  item: z.string(),
  quantity: z.int(),
  note: z.string().nullable(),
  neededBy: timestampSchema,
  state: requestStateSchema,
  declineReason: z.string().nullable(),
  handledBy: idSchema.nullable(),
  updatedAt: timestampSchema,
});

export type ResourceRequest = z.infer<typeof resourceRequestSchema>;

/** The resource fields of a class's detail. */
export const resourceRecordsSchema = z.object({
  resourceConfirmation: resourceConfirmationSchema.nullable(),
  resourceRequests: z.array(resourceRequestSchema),
});

export type ResourceRecords = z.infer<typeof resourceRecordsSchema>;
