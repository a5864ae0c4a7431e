import * as z from 'zod';

import {
  createIdListSchema,
  createOptionalTextSchema,
  createTextSchema,
  createTimestampSchema,
  idSchema,
  timestampSchema,
} from './common';
import { storedFileSchema } from './files';

export const MAX_EVIDENCE_PHOTO_COUNT = 5;
export const MAX_CAPTION_LENGTH = 140;

export const evidenceStatusSchema = z.enum(['NotDue', 'Due', 'Received', 'Accepted', 'MoreRequested']);
export type EvidenceStatus = z.infer<typeof evidenceStatusSchema>;

export const evidencePhotoSchema = z.object({
  id: idSchema,
  classId: idSchema,
  evidenceSubmissionId: idSchema,
  fileId: idSchema,
  ...storedFileSchema.omit({ id: true }).shape,
  caption: z.string().nullable(),
  takenAt: timestampSchema.nullable(),
  uploadedAt: timestampSchema,
});

export type EvidencePhoto = z.infer<typeof evidencePhotoSchema>;

const photoRemovalSchema = z.object({
  /** The id that the photo had. */
  id: idSchema,
  classId: idSchema,
  removedBy: idSchema,
  removedByName: z.string(),
  removedAt: timestampSchema,
  reason: z.string(),
});

/** The evidence fields of a class's detail; both lists are oldest first. */
export const evidenceRecordsSchema = z.object({
  /** The submission that a review must name. */
  latestEvidenceSubmissionId: idSchema.nullable(),
  evidencePhotos: z.array(evidencePhotoSchema),
  photoRemovals: z.array(photoRemovalSchema),
});

export type EvidenceRecords = z.infer<typeof evidenceRecordsSchema>;

const captionSchema = createOptionalTextSchema('Caption', MAX_CAPTION_LENGTH);

const captureInstantSchema = createTimestampSchema('takenAt');
const localCaptureTimeSchema = z
  .string()
  .describe("A date and time without an offset, in the school's time zone")
  .transform((text) => `${text}Z`)
  .pipe(captureInstantSchema)
  .transform((text) => text.slice(0, -1));

/** A timestamp, which is normalized to UTC, or a local time, which stays without an offset. */
export const captureTimeSchema = z.union(
  [captureInstantSchema, localCaptureTimeSchema],
  'takenAt must be a valid date and time.',
);

export const submitEvidenceBodySchema = z.object({
  photos: z
    .array(
      z.object({
        uploadId: idSchema,
        caption: captionSchema,
        takenAt: captureTimeSchema.nullish(),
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

export const evidenceReviewBodySchema = z
  .object({
    /** The submissions that the reviewer saw. */
    evidenceSubmissionIds: createIdListSchema('classes'),
    decision: z.enum(['accept', 'request_more']),
    note: createOptionalTextSchema('Note', 1000),
  })
  .refine(({ decision, note }) => decision === 'accept' || note !== null, {
    path: ['note'],
    error: 'Note is required.',
  });

export type EvidenceReview = z.infer<typeof evidenceReviewBodySchema>;

export const removePhotoBodySchema = z.object({ reason: createTextSchema('Reason', 1, 300) });
