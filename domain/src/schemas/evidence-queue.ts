import * as z from 'zod';

import { classSessionSchema } from './classes';
import { idSchema, pageQuerySchema } from './common';
import { evidencePhotoSchema } from './evidence';
import { queueFilterSchema } from './queues';

export const evidenceQueueQuerySchema = pageQuerySchema.extend(queueFilterSchema.shape);

export const waitingEvidenceSchema = classSessionSchema.extend({
  evidenceSubmissionId: idSchema,
  /** The photos of that submission. */
  photos: z.array(evidencePhotoSchema.extend({ thumbnailUrl: z.string() })),
  /** The number of photos sent before a Request More. */
  earlierPhotoCount: z.int(),
});

export type WaitingEvidence = z.infer<typeof waitingEvidenceSchema>;
