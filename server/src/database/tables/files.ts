import type { UploadPurpose } from '@lesson-tracker/domain/rules/files';
import type { PreviewState } from '@lesson-tracker/domain/schemas/files';
import type { Generated, JSONColumnType } from 'kysely';

/** An upload as it will be stored. */
export interface ValidatedFile {
  mimeType: string;
  sizeBytes: number;
  sha256: string;
  /** Null for a PDF or a DOCX. */
  image: { aspectRatio: number; takenAt: string | null } | null;
}

export interface FileTables {
  storedFiles: {
    id: Generated<string>;
    schoolId: string;
    storagePath: string;
    fileName: string;
    mimeType: string;
    sizeBytes: number;
    sha256: string;
    previewState: Generated<PreviewState>;
    pageAspectRatios: Generated<number[]>;
    /** The plain text of a PDF or a DOCX, once its preview is ready. */
    textContent: Generated<string>;
    createdAt: string;
  };
  uploadReservations: {
    id: string;
    fileId: Generated<string>;
    schoolId: string;
    classId: string;
    userId: string;
    purpose: UploadPurpose;
    fileName: string;
    sizeBytes: number;
    validatedFile: JSONColumnType<ValidatedFile | null, string | null | undefined, string | null>;
    isCommitted: Generated<boolean>;
    expiresAt: string;
  };
  storageUsage: {
    schoolId: string;
    usedBytes: number;
  };
}
