import { parseClockTime } from '@lesson-tracker/domain/rules/clock-times';
import { MAX_CLASS_HOURS } from '@lesson-tracker/domain/schemas/classes';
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
import { fitLesson, listShortenings } from './limits';
import { joinNames } from './names';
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
  problems: ImportProblem[],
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
      problems.push({ row, value: `${startTime}–${endTime}`, message });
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
    room: joinNames(first.room, second.room) || null,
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
    const key = [lesson.subject, lesson.group].join('\0');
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
    const requestedResolution =
      answers.resolutions?.[id] ?? (answers.combinesConflicts ? 'combine' : 'keep_first');
    const resolution = allowedResolutions.includes(requestedResolution) ? requestedResolution : 'keep_first';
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
      });
    }
  }
  return keptLessons;
}

/** Turns slots into the lessons of week A and of week B, in each of which no teacher has an overlap. */
export function createWeeklyLessons(input: WeeklyLessonInput): {
  weekLessons: WeekLessons;
  conflicts: ImportConflict[];
  problems: ImportProblem[];
  shortenings: ImportProblem[];
} {
  const conflicts = new Map<string, ImportConflict>();
  const problems: ImportProblem[] = [];
  const periodLessons = createPeriodLessons(input, problems).sort(
    (first, second) =>
      first.isoWeekday - second.isoWeekday ||
      parseClockTime(first.startTime) - parseClockTime(second.startTime),
  );
  function createWeek(ownWeekType: WeekType): Lesson[] {
    const lessons = periodLessons.filter(({ weekType }) => weekType === 'all' || weekType === ownWeekType);
    return [...groupRows(lessons, 'teacherDayKey').values()].flatMap((dayLessons) =>
      resolveConflicts(mergePeriods(dayLessons), input.answers, conflicts),
    );
  }
  const weekA = createWeek('A');
  const weekB = createWeek('B');
  return {
    weekLessons: { A: weekA.map(fitLesson), B: weekB.map(fitLesson) },
    conflicts: [...conflicts.values()],
    problems,
    shortenings: listShortenings([...weekA, ...weekB]),
  };
}
