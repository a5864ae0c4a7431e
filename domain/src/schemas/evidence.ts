import * as z from 'zod';

import { idSchema, timestampSchema } from './common';

export const evidenceStatusSchema = z.enum(['NotDue', 'Due', 'Received', 'Accepted', 'MoreRequested']);
export type EvidenceStatus = z.infer<typeof evidenceStatusSchema>;

export const evidencePhotoSchema = z.object({
  id: idSchema,
  classId: idSchema,
  fileId: idSchema,
  caption: z.string().nullable(),
  takenAt: timestampSchema.nullable(),
  uploadedAt: timestampSchema,
});

export type EvidencePhoto = z.infer<typeof evidencePhotoSchema>;

/** The evidence fields of a class's detail. */
export const evidenceRecordsSchema = z.object({ evidencePhotos: z.array(evidencePhotoSchema) });

export type EvidenceRecords = z.infer<typeof evidenceRecordsSchema>;
