import type { FeedbackMessage } from '@lesson-tracker/domain/schemas/plans';
import type { Generated, GeneratedAlways } from 'kysely';

export interface PlanTables {
  planDocuments: { id: Generated<string>; schoolId: string; uploadedBy: string; createdAt: string };
  planDocumentFiles: { schoolId: string; documentId: string; pageNumber: number; fileId: string };
  planVersions: {
    id: Generated<string>;
    schoolId: string;
    classId: string;
    documentId: string;
    version: number;
    uploadedBy: string;
    uploadedAt: string;
  };
  feedbackMessages: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    schoolId: string;
    classId: string;
    authorId: string;
    kind: FeedbackMessage['kind'];
    text: string;
    planVersionId: string | null;
    createdAt: string;
  };
}
