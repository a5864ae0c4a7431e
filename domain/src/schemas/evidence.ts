import * as z from 'zod';

import {
  createOptionalTextSchema,
  createTextSchema,
  createTimestampSchema,
  idSchema,
  timestampSchema,
} from './common';

export const MAX_EVIDENCE_PHOTO_COUNT = 5;
export const MAX_CAPTION_LENGTH = 140;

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

export const captionSchema = createOptionalTextSchema('Caption', MAX_CAPTION_LENGTH);

export const submitEvidenceBodySchema = z.object({
  photos: z
    .array(
      z.object({
        uploadId: idSchema,
        caption: captionSchema,
        takenAt: createTimestampSchema('takenAt').nullish(),
      }),
      `Send between 1 and ${MAX_EVIDENCE_PHOTO_COUNT} photos.`,
    )
    .min(1)
    .max(MAX_EVIDENCE_PHOTO_COUNT)
    .refine(
      (photos) => new Set(photos.map(({ uploadId }) => uploadId)).size === photos.length,
      'The list of photos has the same one twice.',
    ),
  /** A repeat of a committed `submissionId` succeeds and changes nothing. */
  submissionId: createTextSchema('submissionId', 1, 200).nullish(),
});
