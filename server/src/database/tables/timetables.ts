import type { ProfileMatch } from '@lesson-tracker/domain/schemas/profile-matches';
import type { Holiday, Term } from '@lesson-tracker/domain/schemas/terms';
import type {
  ImportAnswers,
  ImportCounts,
  TimetableImport,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import type { Generated, JSONColumnType } from 'kysely';

/** The content of a weekly lesson. */
export interface SlotFields {
  teacherId: string;
  isoWeekday: number;
  startTime: string;
  endTime: string;
  timeZone: string;
  subject: string;
  group: string;
  room: string | null;
  requiredResources: string[];
}

export interface TimetableTables {
  terms: Omit<Term, 'id'> & { id: Generated<string>; schoolId: string };
  holidays: Omit<Holiday, 'id'> & { id: Generated<string>; schoolId: string };
  timetableSlots: SlotFields & { id: string; schoolId: string; termId: string };
  classSessions: { timetableSlotId: string | null; timetableDate: string | null };
  deletedTimetableClasses: { timetableSlotId: string; timetableDate: string };
  timetableTeacherNames: { schoolId: string; name: string; staffId: string };
  timetableImports: {
    schoolId: string;
    id: string;
    fileName: string;
    content: Buffer;
    readingJson: string;
    answers: JSONColumnType<ImportAnswers, string | undefined>;
    revision: Generated<number>;
    state: TimetableImport['state'];
    progressPercent: Generated<number>;
    counts: JSONColumnType<ImportCounts | null, string | null | undefined, string | null>;
    errorMessage: string | null;
    updatedAt: string;
  };
  dismissedProfileMatches: ProfileMatch & { schoolId: string };
}
