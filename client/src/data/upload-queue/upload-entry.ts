import { UPLOAD_PURPOSES, type UploadPurpose } from '@lesson-tracker/domain/rules/files';
import * as z from 'zod';

/** Increment it with any change to `uploadEntrySchema`, and convert earlier versions in `parseEntry`. */
export const ENTRY_FORMAT_VERSION = 1;

/** A copy of what names a class, which an entry can show offline and after the class is deleted. */
const entryClassSchema = z.object({
  id: z.string(),
  subject: z.string(),
  group: z.string(),
  startAt: z.string(),
  endAt: z.string(),
});

export type EntryClass = z.infer<typeof entryClassSchema>;

const entryFileSchema = z.object({
  /** The key in the device's storage. */
  id: z.string(),
  /** The id of the reservation on the server. */
  uploadId: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  caption: z.string(),
  takenAt: z.string().nullable(),
});

export type EntryFile = z.infer<typeof entryFileSchema>;

const uploadEntrySchema = z.object({
  formatVersion: z.literal(ENTRY_FORMAT_VERSION),
  id: z.string(),
  submissionId: z.string(),
  /** Orders the entries without relying on the device's clock. */
  sequenceNumber: z.number(),
  purpose: z.enum(UPLOAD_PURPOSES),
  /** A draft belongs to the first. Evidence has only one. */
  classes: z.tuple([entryClassSchema], entryClassSchema),
  /** The classes of a shared plan that were cancelled, deleted or reassigned while it was queued. */
  skippedClasses: z.array(entryClassSchema),
  files: z.array(entryFileSchema),
  /** An earlier plan that is submitted instead of `files`. */
  reusedDocument: z.object({ id: z.string(), title: z.string() }).nullable(),
  /** The furthest step that has started, from which the next attempt reconciles with the server. */
  stage: z.enum(['draft', 'queued', 'transferring', 'committing']),
  /** While it is set, the entry waits for the user. */
  refusal: z.object({ code: z.string(), message: z.string(), fileId: z.string().nullable() }).nullable(),
});

export type UploadEntry = z.infer<typeof uploadEntrySchema>;

export const draftTargetSchema = z.object({
  purpose: z.enum(UPLOAD_PURPOSES),
  classSession: entryClassSchema,
});

/** Identifies a draft: a class has at most one for each purpose. */
export type DraftTarget = z.infer<typeof draftTargetSchema>;

/** Returns null for damaged JSON and for an unknown `formatVersion`. */
export function parseEntry(json: string): UploadEntry | null {
  try {
    return uploadEntrySchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function serializeEntry(entry: UploadEntry): string {
  return JSON.stringify(uploadEntrySchema.parse(entry));
}

/** Returns whether the worker will send `entry` without the user's action. */
export function isQueued({ stage, refusal }: UploadEntry): boolean {
  return stage !== 'draft' && refusal === null;
}

export function needsResourceCheck({ refusal }: UploadEntry): boolean {
  return refusal?.code === 'resource_check_required';
}

/** The refusal code of what remains of a shared plan that the server has committed for its other classes. */
export const SKIPPED_CLASSES_CODE = 'classes_skipped';

export function hasClass({ classes }: UploadEntry, classId: string): boolean {
  return classes.some(({ id }) => id === classId);
}

export function findDraft(
  entries: UploadEntry[],
  classId: string,
  purpose: UploadPurpose,
): UploadEntry | undefined {
  return entries.find(
    (entry) => entry.stage === 'draft' && entry.purpose === purpose && entry.classes[0].id === classId,
  );
}

export function sumFileBytes(files: EntryFile[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
