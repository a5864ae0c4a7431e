import * as z from 'zod';

import {
  createIdListSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { storedFileSchema } from './files';
import { queueFilterSchema } from './queues';

export const MAX_PLAN_PAGE_COUNT = 10;
const MAX_FEEDBACK_LENGTH = 1000;
const MAX_DEADLINE_HOUR_COUNT = 336;

export const planStatusSchema = z.enum(['Pending', 'Submitted', 'Query', 'Approved']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const planVersionSchema = z.object({
  id: idSchema,
  classId: idSchema,
  documentId: idSchema,
  version: z.int(),
  files: z.array(storedFileSchema),
  uploadedBy: idSchema,
  uploadedAt: timestampSchema,
});

export type PlanVersion = z.infer<typeof planVersionSchema>;

export const feedbackMessageSchema = z.object({
  id: idSchema,
  classId: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  kind: z.enum(['query', 'reply', 'approval', 'evidence_note']),
  text: z.string(),
  planVersionId: idSchema.nullable(),
  createdAt: timestampSchema,
});

export type FeedbackMessage = z.infer<typeof feedbackMessageSchema>;

/** The plan fields of a class's detail; both lists are oldest first. */
export const planRecordsSchema = z.object({
  planVersions: z.array(planVersionSchema),
  feedbackMessages: z.array(feedbackMessageSchema),
});

export type PlanRecords = z.infer<typeof planRecordsSchema>;

export const submitPlanBodySchema = z
  .object({
    classIds: createIdListSchema('classes'),
    /** One PDF, one DOCX, or images in page order. */
    uploadIds: createOptionalSchema(createIdListSchema('pages', MAX_PLAN_PAGE_COUNT)),
    /** An existing document, instead of `uploadIds`. */
    documentId: createOptionalSchema(idSchema),
    submissionId: createOptionalTextSchema('submissionId', 200),
  })
  .refine(({ uploadIds, documentId }) => (uploadIds === undefined) !== (documentId === undefined), {
    path: ['uploadIds'],
    error: 'Send either uploadIds or documentId.',
  });

/** A document with the latest class that it was submitted for. */
export const planDocumentSchema = z.object({
  id: idSchema,
  files: z.array(storedFileSchema),
  createdAt: timestampSchema,
  subject: z.string(),
  group: z.string(),
  startAt: timestampSchema,
});

export type PlanDocument = z.infer<typeof planDocumentSchema>;

export const reviewPlansBodySchema = z
  .object({
    planVersionIds: createIdListSchema('plan versions'),
    decision: z.enum(['approve', 'query']),
    text: createOptionalTextSchema('Query text', MAX_FEEDBACK_LENGTH),
  })
  .refine(({ decision, text }) => decision === 'approve' || text !== null, {
    path: ['text'],
    error: 'Query text is required.',
  });

export type PlanReview = z.output<typeof reviewPlansBodySchema>;

export const replyBodySchema = z.object({ text: createTextSchema('Reply', 1, MAX_FEEDBACK_LENGTH) });

export const waitingPlanQuerySchema = pageQuerySchema.extend({
  ...queueFilterSchema.shape,
  /** Selects only the plan that this class waits with. */
  classId: idSchema.optional(),
});

const waitingClassSchema = z.object({
  id: idSchema,
  planVersionId: idSchema,
  version: z.int(),
  previousDocumentId: idSchema.nullable(),
  subject: z.string(),
  group: z.string(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  isLate: z.boolean(),
});

export type WaitingClass = z.infer<typeof waitingClassSchema>;

/** A document with those classes of one teacher that wait for its review, earliest first. */
export const waitingPlanSchema = z.object({
  documentId: idSchema,
  teacherId: idSchema,
  teacherName: z.string(),
  files: z.array(storedFileSchema),
  classes: z.tuple([waitingClassSchema], waitingClassSchema),
});

export type WaitingPlan = z.infer<typeof waitingPlanSchema>;

export const recentQueriesSchema = z.object({ texts: z.array(z.string()) });

const isoWeekdaySchema = z.int('Choose a weekday.').min(1).max(7);

const planDeadlineSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('class_start') }),
  z.object({
    kind: z.literal('hours_before'),
    hourCount: z
      .int(`Hours must be a whole number from 1 to ${MAX_DEADLINE_HOUR_COUNT}.`)
      .min(1)
      .max(MAX_DEADLINE_HOUR_COUNT),
  }),
  /** `time` on the last `isoWeekday` up to and including the `firstIsoWeekday` of the class's week. */
  z.object({
    kind: z.literal('weekly'),
    isoWeekday: isoWeekdaySchema,
    time: z.iso.time({ precision: -1, error: 'Time must be hours and minutes, such as 16:00.' }),
    firstIsoWeekday: isoWeekdaySchema,
  }),
]);

export type PlanDeadline = z.infer<typeof planDeadlineSchema>;

/** Times are in the school's time zone. */
export const deadlineSettingsSchema = z.object({
  planDeadline: planDeadlineSchema,
  reminderHour: z.int('Reminder hour must be a whole number from 0 to 23.').min(0).max(23),
});

export type DeadlineSettings = z.infer<typeof deadlineSettingsSchema>;
