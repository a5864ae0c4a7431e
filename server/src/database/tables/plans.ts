import type { FeedbackMessage, PlanDeadline } from '@lesson-tracker/domain/schemas/plans';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface PlanTables {
  schools: {
    planDeadline: ColumnType<PlanDeadline, string | undefined, string>;
    reminderHour: Generated<number>;
  };
  classSessions: { latestPlanVersion: Generated<number> };
  planDocuments: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    schoolId: string;
    uploadedBy: string;
    createdAt: string;
  };
  planDocumentFiles: { schoolId: string; documentId: string; pageNumber: number; fileId: string };
  planVersions: {
    id: Generated<string>;
    schoolId: string;
    classId: string;
    documentId: string;
    version: number;
    uploadedBy: string;
    uploadedAt: string;
    submissionId: string | null;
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
