import { randomUUID } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import type {
  ImportCounts,
  ImportOutcome,
  ImportPreview,
  PreviewLesson,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import type { TimetableReading } from '@lesson-tracker/domain/schemas/timetable-slots';

import type { Database } from '../../../database/database';
import { getSchoolTimeZone } from '../../schools/time-zone';
import type { ImportPlan, PlanningRequest } from '../processor';
import { loadMatchableProfiles } from '../profile-matches';
import { orderSchoolDays } from './calendar';
import { computeScheduleChanges, type ScheduleChanges } from './changes';
import { getContentKey, type WeekLessons } from './lesson';
import { createQuestions } from './questions';
import { loadStoredSchedule, type StoredSchedule } from './stored-schedule';
import { createWeeklyLessons } from './weekly-lessons';
import { type AssignedTeacher, createWriteBatches, listAffectedStaffIds } from './write-batches';

const MAX_LISTED_ITEM_COUNT = 2000;

interface Evaluation {
  preview: Omit<ImportPreview, 'revision'>;
  /** Absent while a step is unanswered. */
  createPlan?: () => ImportPlan;
}

function listPreviewLessons(weekLessons: WeekLessons): PreviewLesson[] {
  const lessonsByKey = new Map<string, PreviewLesson>();
  for (const ownWeekType of ['A', 'B'] as const) {
    for (const lesson of weekLessons[ownWeekType]) {
      const { teacherName, isoWeekday, startTime, endTime, subject, group, room } = lesson;
      const key = getContentKey(lesson);
      const weekType = lessonsByKey.has(key) ? 'all' : ownWeekType;
      lessonsByKey.set(key, { teacherName, weekType, isoWeekday, startTime, endTime, subject, group, room });
    }
  }
  return [...lessonsByKey.values()];
}

function countChanges(
  changes: ScheduleChanges,
  teachers: AssignedTeacher[],
  stored: StoredSchedule,
): ImportCounts {
  const { creations, edits, deletedClasses, cancelledClasses, replacedClasses } = changes;
  const holidayCount = creations.filter(({ isOnHoliday }) => isOnHoliday).length;
  const cancelledCount = cancelledClasses.length + replacedClasses.length;
  return {
    createdCount: creations.length - holidayCount,
    changedCount: edits.length,
    removedCount: deletedClasses.length + cancelledCount,
    cancelledCount,
    unchangedCount:
      stored.importedClasses.length - edits.length - deletedClasses.length - cancelledClasses.length,
    holidayCount,
    newTeacherCount: teachers.filter(({ isNew }) => isNew).length,
  };
}

async function evaluateImport(
  database: Database,
  { schoolId, readingJson, answers }: PlanningRequest,
): Promise<Evaluation> {
  const reading = JSON.parse(readingJson) as TimetableReading;
  const { slots, periods, warnings, ...fileStructure } = reading;
  const profiles = await loadMatchableProfiles(database, schoolId);
  const { questions, includedSlots } = createQuestions(reading, answers, profiles);
  const preview = { ...fileStructure, ...questions, answers, outcome: null };
  const { term, resolutions } = answers;
  if (!term || questions.steps.some(({ isAnswered }) => !isAnswered)) return { preview };

  const teachers = questions.teachers
    .filter(({ assignment }) => assignment !== 'excluded')
    .map(({ name, assignment }) => ({
      name,
      staffId: assignment === 'new' ? randomUUID() : assignment,
      isNew: assignment === 'new',
    }));
  const timeZone = await getSchoolTimeZone(database, schoolId);
  const { weekLessons, conflicts, problems, shortenings } = createWeeklyLessons({
    slots: includedSlots,
    periodLabels: periods.map(({ label }) => label),
    answers,
    staffIdsByName: new Map(teachers.map(({ name, staffId }) => [name, staffId])),
    timeZone,
  });
  const schoolDays = orderSchoolDays(new Set(includedSlots.map(({ isoWeekday }) => isoWeekday)));
  const stored = await loadStoredSchedule(database, schoolId, term);
  const changes = computeScheduleChanges({ weekLessons, schoolDays, term, timeZone, resolutions, stored });
  const allConflicts = [...conflicts, ...changes.conflicts];
  const allProblems = [...warnings, ...changes.problems, ...problems];
  const outcome: ImportOutcome = {
    counts: countChanges(changes, teachers, stored),
    lessons: listPreviewLessons(weekLessons),
    isoWeekdays: schoolDays,
    conflicts: allConflicts.slice(0, MAX_LISTED_ITEM_COUNT),
    problems: allProblems.slice(0, MAX_LISTED_ITEM_COUNT),
    shortenings: shortenings.slice(0, MAX_LISTED_ITEM_COUNT),
    conflictCount: allConflicts.length,
    problemCount: allProblems.length,
    shorteningCount: shortenings.length,
    excludedSlotCount: slots.length - includedSlots.length,
  };
  return {
    preview: { ...preview, outcome },
    createPlan: () => ({
      counts: outcome.counts,
      affectedStaffIds: listAffectedStaffIds(changes),
      batches: createWriteBatches(changes, teachers, stored),
    }),
  };
}

export async function previewImport(
  database: Database,
  request: PlanningRequest,
): Promise<Evaluation['preview']> {
  return (await evaluateImport(database, request)).preview;
}

export async function planImport(database: Database, request: PlanningRequest): Promise<ImportPlan> {
  const { createPlan } = await evaluateImport(database, request);
  if (!createPlan)
    throw new DomainError('conflict', { message: 'Some questions about this file are still open.' });
  return createPlan();
}
