import * as z from 'zod';

import {
  createIdListSchema,
  createOptionalTextSchema,
  createTextSchema,
  createTimestampSchema,
  idSchema,
  timestampSchema,
} from './common';

const MAX_RESOURCE_NAME_LENGTH = 80;
const MAX_REQUEST_NOTE_LENGTH = 300;
const MAX_DECLINE_REASON_LENGTH = 300;
export const MAX_CHECK_ITEM_COUNT = 50;
const MAX_REQUEST_QUANTITY = 999;
const MAX_BULK_CHECK_COUNT = 100;

export const resourceNameSchema = createTextSchema('Item', 1, MAX_RESOURCE_NAME_LENGTH);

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

const quantityError = `Quantity must be a whole number between 1 and ${MAX_REQUEST_QUANTITY}.`;

/** A new request defaults to a quantity of 1, no note and the class's `startAt`. */
const requestDetailsSchema = z.object({
  quantity: z.int(quantityError).min(1).max(MAX_REQUEST_QUANTITY).nullish(),
  note: createTextSchema('Note', 0, MAX_REQUEST_NOTE_LENGTH).nullish(),
  neededBy: createTimestampSchema('Needed by').nullish(),
});

export type RequestDetails = z.infer<typeof requestDetailsSchema>;

export const createRequestBodySchema = z.object({ item: resourceNameSchema, ...requestDetailsSchema.shape });

const checkItemSchema = z.object({
  name: resourceNameSchema,
  available: z.boolean('Mark each item Available or Missing.'),
  ...requestDetailsSchema.shape,
});

export type CheckItem = z.infer<typeof checkItemSchema>;

export const resourceCheckBodySchema = z.object({
  items: z
    .array(checkItemSchema)
    .max(MAX_CHECK_ITEM_COUNT, `A check can have up to ${MAX_CHECK_ITEM_COUNT} items.`),
});

export const resourceChecksBodySchema = z.object({
  checks: z
    .array(
      resourceCheckBodySchema.extend({ classId: idSchema }),
      `Confirm between 1 and ${MAX_BULK_CHECK_COUNT} classes.`,
    )
    .min(1)
    .max(MAX_BULK_CHECK_COUNT)
    .refine(
      (checks) => new Set(checks.map(({ classId }) => classId)).size === checks.length,
      'The list of classes has the same one twice.',
    ),
});

export const requestTransitionBodySchema = z
  .object({
    state: requestStateSchema,
    declineReason: createOptionalTextSchema('Reason', MAX_DECLINE_REASON_LENGTH),
  })
  .refine(({ state, declineReason }) => state !== 'Declined' || declineReason !== null, {
    path: ['declineReason'],
    error: 'Reason is required.',
  });

export type RequestTransition = z.infer<typeof requestTransitionBodySchema>;

export const requestTransitionsBodySchema = requestTransitionBodySchema.safeExtend({
  requestIds: createIdListSchema('requests'),
});
