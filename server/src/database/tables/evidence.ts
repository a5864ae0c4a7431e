import type { Generated, GeneratedAlways } from 'kysely';

export interface EvidenceTables {
  evidenceSubmissions: {
    id: Generated<string>;
    schoolId: string;
    classId: string;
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
}
