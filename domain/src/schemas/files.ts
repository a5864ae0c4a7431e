import * as z from 'zod';

import { MAX_FILE_NAME_LENGTH, UPLOAD_PURPOSES } from '../rules/files';
import { createOptionalSchema, createTextSchema, idSchema } from './common';

export const storedFileSchema = z.object({
  id: idSchema,
  /** The name as uploaded. */
  fileName: z.string(),
  /** The type as stored. */
  mimeType: z.string(),
  sizeBytes: z.int(),
});

export type StoredFile = z.infer<typeof storedFileSchema>;

export const uploadRequestSchema = z.object({
  /** Made by the client. A repeat returns a new URL for the same reservation, or renews an expired one. */
  id: createOptionalSchema(idSchema),
  classId: idSchema,
  purpose: z.enum(UPLOAD_PURPOSES),
  fileName: createTextSchema('File name', 1, MAX_FILE_NAME_LENGTH),
  mimeType: z.string().max(255).nullish(),
  /** The exact length of the PUT body. */
  sizeBytes: z.int().min(0),
});

export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export const uploadReservationSchema = z.object({
  id: idSchema,
  url: z.string(),
  headers: z.record(z.string(), z.string()),
  /** True when an earlier attempt completed the PUT and the validation, so that neither is needed. */
  isValidated: z.boolean(),
});

export type UploadReservation = z.infer<typeof uploadReservationSchema>;

const previewStateSchema = z.enum(['pending', 'ready', 'unavailable']);
export type PreviewState = z.infer<typeof previewStateSchema>;

const omittedContentSchema = z.enum([
  'equations',
  'charts',
  'drawings',
  'images',
  'objects',
  'headers',
  'comments',
]);
export type OmittedContent = z.infer<typeof omittedContentSchema>;

export const fileAccessSchema = z.object({
  /** The stored file itself. */
  url: z.string(),
  previewState: previewStateSchema,
  /** One image per page of a PDF or an image; empty for a DOCX. */
  pageUrls: z.array(z.string()),
  /** Width divided by height, for each of `pageUrls`. */
  pageAspectRatios: z.array(z.number()),
  thumbnailUrl: z.string().nullable(),
});

export type FileAccess = z.infer<typeof fileAccessSchema>;

export const docxPreviewSchema = z.object({
  /** A sanitized fragment whose images are data URLs. */
  html: z.string(),
  /** What the document has and `html` lacks. */
  omittedContent: z.array(omittedContentSchema),
});

export type DocxPreview = z.infer<typeof docxPreviewSchema>;

/** A missing or repeated token is refused like any other invalid one. */
export const signedUrlQuerySchema = z.object({ token: z.string().catch('') });
