import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { storedFileSchema } from './files';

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
