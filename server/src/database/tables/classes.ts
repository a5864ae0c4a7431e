import type { EvidenceStatus } from '@lesson-tracker/domain/schemas/evidence';
import type { PlanStatus } from '@lesson-tracker/domain/schemas/plans';
import type { ResourceCheckStatus } from '@lesson-tracker/domain/schemas/resources';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export type CancellationCause = 'manual' | 'holiday' | 'timetable';

export interface ClassTables {
  classSessions: {
    id: Generated<string>;
    schoolId: string;
    teacherId: string;
    substituteTeacherId: string | null;
    subject: string;
    group: string;
    room: string | null;
    startAt: string;
    endAt: string;
    requiredResources: Generated<string[]>;
    planStatus: Generated<PlanStatus>;
    planDueAt: string;
    firstPlanUploadedAt: string | null;
    resourceCheck: Generated<ResourceCheckStatus>;
    evidenceStatus: Generated<EvidenceStatus>;
    cancellationCause: CancellationCause | null;
    cancelled: GeneratedAlways<boolean>;
    notTaughtReason: string | null;
    seriesId: string | null;
    revision: Generated<number>;
    updatedAt: string;
  };
  calendarFeeds: { userId: string; tokenHash: string; createdAt: string };
}

export type ClassRow = Selectable<ClassTables['classSessions']>;
