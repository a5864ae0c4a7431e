import type { InspectionFile } from '@lesson-tracker/domain/schemas/exports';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ExportTables {
  inspectionFiles: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    schoolId: string;
    userId: string;
    from: string;
    to: string;
    timeZone: string;
    teacherId: string | null;
    subject: string | null;
    state: Generated<InspectionFile['state']>;
    buildId: Generated<string>;
    failureCount: Generated<number>;
    progressPercent: Generated<number>;
    sizeBytes: number | null;
    heartbeatAt: string | null;
    expiresAt: string;
  };
  /** Written only by triggers. */
  planSearchEntries: {
    planVersionId: GeneratedAlways<string>;
    documentSequenceNumber: GeneratedAlways<number>;
    terms: GeneratedAlways<string>;
  };
}
