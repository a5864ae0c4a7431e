import type { Generated, GeneratedAlways } from 'kysely';

export interface EvidenceTables {
  evidenceSubmissions: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    schoolId: string;
    classId: string;
    submissionId: string | null;
    uploadedBy: string;
    uploadedAt: string;
  };
  evidencePhotos: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    schoolId: string;
    classId: string;
    evidenceSubmissionId: string;
    fileId: string;
    caption: string | null;
    takenAt: string | null;
    uploadedAt: string;
  };
  photoRemovals: {
    id: string;
    schoolId: string;
    classId: string;
    removedBy: string;
    removedAt: string;
    reason: string;
  };
}
