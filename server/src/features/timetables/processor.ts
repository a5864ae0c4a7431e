import type {
  ImportAnswers,
  ImportCounts,
  ImportPreview,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import type { ReaderOptions } from '@lesson-tracker/domain/schemas/timetable-slots';

export type WriteOperation =
  | 'insertProfiles'
  | 'saveTeacherNames'
  | 'insertSlots'
  | 'deleteClasses'
  | 'cancelRemovedClasses'
  | 'cancelReplacedClasses'
  | 'cancelHolidayClasses'
  | 'editClasses'
  | 'linkClasses'
  | 'restoreClasses'
  | 'insertClasses';

/** Its rows stay serialized, so that the server process never holds or parses a whole import at once. */
export interface WriteBatch {
  operation: WriteOperation;
  rowsJson: string;
}

export interface ImportPlan {
  counts: ImportCounts;
  affectedStaffIds: string[];
  /** In the order in which they must be written. */
  batches: WriteBatch[];
}

export interface PlanningRequest {
  schoolId: string;
  readingJson: string;
  answers: ImportAnswers;
}

/** The CPU-bound steps of an import, which run outside the server process. */
export interface TimetableProcessor {
  /** Returns the `TimetableReading` as JSON. */
  readFile(request: { content: Uint8Array; options: ReaderOptions | undefined }): Promise<string>;
  previewImport(request: PlanningRequest): Promise<Omit<ImportPreview, 'revision'>>;
  /** Reads committed rows, so the caller holds the schedule lock and the locks of the imported classes. */
  planImport(request: PlanningRequest): Promise<ImportPlan>;
}
