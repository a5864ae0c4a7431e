import * as z from 'zod';

import { idSchema, timestampSchema } from './common';

export const inspectionFileSchema = z.object({
  id: idSchema,
  /** The first and the last day, in the school's time zone. */
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  /** Null for the whole school. */
  teacherName: z.string().nullable(),
  subject: z.string().nullable(),
  state: z.enum(['queued', 'building', 'ready', 'failed']),
  progressPercent: z.int(),
  sizeBytes: z.int().nullable(),
  expiresAt: timestampSchema,
});

export const downloadSchema = z.object({ url: z.string(), fileName: z.string(), mimeType: z.string() });

export type InspectionFile = z.infer<typeof inspectionFileSchema>;
export type Download = z.infer<typeof downloadSchema>;
