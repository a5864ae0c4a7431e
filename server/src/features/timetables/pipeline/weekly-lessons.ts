import { parseClockTime } from '@lesson-tracker/domain/rules/clock-times';
import {
  MAX_CLASS_HOURS,
  MAX_GROUP_LENGTH,
  MAX_REQUIRED_RESOURCE_COUNT,
  MAX_ROOM_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@lesson-tracker/domain/schemas/classes';
import { resourceNameSchema } from '@lesson-tracker/domain/schemas/resources';
import type {
  ConflictResolution,
  ImportAnswers,
  ImportConflict,
  ImportProblem,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import type { TimetableSlot, WeekType } from '@lesson-tracker/domain/schemas/timetable-slots';

import { groupRows } from '../../../database/group-rows';
import {
  createConflictId,
  createConflictSide,
  isValidDuration,
  type Lesson,
  type WeekLessons,
} from './lesson';
import { joinNames, shortenJoinedNames, shortenText } from './names';
import { getAnswer } from './questions';

/** A longer gap, such as lunch, separates two classes. */
const MAX_MERGED_GAP_MINUTES = 30;
/**
 * A file with clock times can interleave several bell schedules, so a period that starts within this gap is
 * consecutive even when another lies between the two in the file's list.
 */
const MAX_CHANGEOVER_MINUTES = 10;
const DEFAULT_GROUP = 'No group';

export interface WeeklyLessonInput {
  slots: TimetableSlot[];
  /** In the order of the school day. */
  periodLabels: string[];
  answers: ImportAnswers;
  staffIdsByName: Map<string, string>;
  timeZone: string;
}

interface PeriodLesson extends Lesson {
  weekType: WeekType;
  /** The index of its last period. */
  periodIndex: number;
  teacherDayKey: string;
}

function createPeriodLessons(
  { slots, periodLabels, answers, staffIdsByName, timeZone }: WeeklyLessonInput,
  reportProblem: (problem: ImportProblem) => void,
): PeriodLesson[] {
  const periodIndexes = new Map(periodLabels.map((label, index) => [label, index]));
  return slots.flatMap((slot) => {
    const { teacherName, isoWeekday, weekType, room, row } = slot;
    const periodTimes = getAnswer(answers.periodTimes, slot.periodLabel);
    const startTime = slot.startTime ?? periodTimes?.startTime;
    const endTime = slot.endTime ?? periodTimes?.endTime;
    const teacherId = staffIdsByName.get(teacherName);
    const subject =
      slot.subject ??
      (getAnswer(answers.subjects?.byTeacherName, teacherName) || answers.subjects?.defaultSubject);
    if (!startTime || !endTime || !teacherId || !subject) {
      throw new Error(`answers lack the times, teacher or subject of row ${row}`);
    }
    if (!isValidDuration(startTime, endTime)) {
      const message = `Left out: a lesson must end after it starts, within ${MAX_CLASS_HOURS} hours.`;
      reportProblem({ row, value: `${startTime}–${endTime}`, message });
      return [];
    }
    return {
      teacherId,
      teacherName,
      isoWeekday,
      startTime,
      endTime,
      timeZone,
      subject,
      room,
      row,
      weekType,
      group: slot.group ?? DEFAULT_GROUP,
      requiredResources: slot.resources,
      periodIndex: periodIndexes.get(slot.periodLabel) ?? NaN,
      teacherDayKey: teacherId + isoWeekday,
    };
  });
}

function extendLesson(first: PeriodLesson, second: PeriodLesson): PeriodLesson {
  return {
    ...first,
    endTime: second.endTime > first.endTime ? second.endTime : first.endTime,
    periodIndex: second.periodIndex,
    requiredResources: [...new Set([...first.requiredResources, ...second.requiredResources])],
  };
}

function isNextPeriod(previous: PeriodLesson, next: PeriodLesson): boolean {
  const gapMinutes = parseClockTime(next.startTime) - parseClockTime(previous.endTime);
  const isNeighbour = next.periodIndex === previous.periodIndex + 1;
  return (
    gapMinutes <= (isNeighbour ? MAX_MERGED_GAP_MINUTES : MAX_CHANGEOVER_MINUTES) &&
    isValidDuration(previous.startTime, next.endTime)
  );
}

/** Merges repeated and consecutive periods of one lesson. `dayLessons` are one teacher's, in start order. */
function mergePeriods(dayLessons: PeriodLesson[]): PeriodLesson[] {
  const mergedLessons: PeriodLesson[] = [];
  const lastIndexes = new Map<string, number>();
  for (const lesson of dayLessons) {
    const key = [lesson.subject, lesson.group, lesson.room].join('\0');
    const index = lastIndexes.get(key) ?? -1;
    const previous = mergedLessons[index];
    if (previous && isNextPeriod(previous, lesson)) mergedLessons[index] = extendLesson(previous, lesson);
    else lastIndexes.set(key, mergedLessons.push(lesson) - 1);
  }
  return mergedLessons;
}

/** Returns lessons that do not overlap. `dayLessons` are one teacher's, in start order. */
function resolveConflicts(
  dayLessons: PeriodLesson[],
  answers: ImportAnswers,
  conflicts: Map<string, ImportConflict>,
): PeriodLesson[] {
  const keptLessons: PeriodLesson[] = [];
  for (const second of dayLessons) {
    const first = keptLessons.at(-1);
    if (first === undefined || first.endTime <= second.startTime) {
      keptLessons.push(second);
      continue;
    }
    const firstSide = createConflictSide(fitLesson(first));
    const id = createConflictId(second, firstSide);
    const allowedResolutions: ConflictResolution[] = ['keep_first', 'keep_second'];
    if (isValidDuration(first.startTime, second.endTime)) allowedResolutions.push('combine');
    const answer = answers.resolutions?.[id] ?? (answers.combinesConflicts ? 'combine' : 'keep_first');
    const resolution = allowedResolutions.includes(answer) ? answer : 'keep_first';
    conflicts.set(id, {
      id,
      teacherName: second.teacherName,
      isoWeekday: second.isoWeekday,
      first: firstSide,
      second: createConflictSide(fitLesson(second)),
      dates: [],
      resolution,
      allowedResolutions,
    });
    if (resolution === 'keep_second') keptLessons.splice(-1, 1, second);
    if (resolution === 'combine') {
      keptLessons.splice(-1, 1, {
        ...extendLesson(first, second),
        subject: joinNames(first.subject, second.subject),
        group: joinNames(first.group, second.group),
        room: joinNames(first.room, second.room) || null,
      });
    }
  }
  return keptLessons;
}

/** Shortens a lesson's text to the limits of a class. */
function fitLesson(lesson: Lesson, reportProblem?: (problem: ImportProblem) => void): Lesson {
  const { row } = lesson;
  const fittedLesson = {
    ...lesson,
    subject: shortenText(lesson.subject, MAX_SUBJECT_LENGTH),
    group: shortenJoinedNames(lesson.group, MAX_GROUP_LENGTH),
    room: lesson.room && shortenJoinedNames(lesson.room, MAX_ROOM_LENGTH),
    requiredResources: lesson.requiredResources
      .filter((name) => resourceNameSchema.safeParse(name).success)
      .slice(0, MAX_REQUIRED_RESOURCE_COUNT),
  };
  for (const field of ['subject', 'group', 'room'] as const) {
    const value = lesson[field];
    if (value !== null && value !== fittedLesson[field]) {
      reportProblem?.({ row, value, message: `The ${field} is shortened to “${fittedLesson[field]}”.` });
    }
  }
  const omittedResources = lesson.requiredResources.filter(
    (name) => !fittedLesson.requiredResources.includes(name),
  );
  if (omittedResources.length > 0) {
    const message = `These resources are left out: a class can have ${MAX_REQUIRED_RESOURCE_COUNT}, each with a short name.`;
    reportProblem?.({ row, value: omittedResources.join(', '), message });
  }
  return fittedLesson;
}

/** Turns slots into the lessons of week A and of week B, in each of which no teacher has an overlap. */
export function createWeeklyLessons(input: WeeklyLessonInput): {
  weekLessons: WeekLessons;
  conflicts: ImportConflict[];
  problems: ImportProblem[];
} {
  const conflicts = new Map<string, ImportConflict>();
  const problems = new Map<string, ImportProblem>();
  const reportProblem = (problem: ImportProblem): void => void problems.set(JSON.stringify(problem), problem);
  const periodLessons = createPeriodLessons(input, reportProblem).sort(
    (first, second) =>
      first.isoWeekday - second.isoWeekday ||
      parseClockTime(first.startTime) - parseClockTime(second.startTime),
  );
  const createWeek = (otherWeekType: WeekType): Lesson[] =>
    [
      ...groupRows(
        periodLessons.filter(({ weekType }) => weekType !== otherWeekType),
        'teacherDayKey',
      ).values(),
    ]
      .flatMap((dayLessons) => resolveConflicts(mergePeriods(dayLessons), input.answers, conflicts))
      .map((lesson) => fitLesson(lesson, reportProblem));
  const weekLessons = { A: createWeek('B'), B: createWeek('A') };
  return { weekLessons, conflicts: [...conflicts.values()], problems: [...problems.values()] };
}
