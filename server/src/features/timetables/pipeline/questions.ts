import { DomainError } from '@lesson-tracker/domain/errors';
import type {
  ImportAnswers,
  ImportPreview,
  ImportStep,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import type { TimetableReading, TimetableSlot } from '@lesson-tracker/domain/schemas/timetable-slots';

import { groupRows } from '../../../database/group-rows';
import { matchNames } from '../name-matching';
import type { MatchableProfile } from '../profile-matches';
import { shortenText } from './names';

const MAX_TEACHER_COUNT = 5000;
const MAX_NAME_LENGTH = 80;
const NON_TEACHING_PATTERN =
  /^(break|lunch|recess|free|pause|recreo|intervalo|ppa)$|\b(duty|meeting|aufsicht|konferenz|r[eé]uni[oóã][no])$/i;
const collator = new Intl.Collator('en', { numeric: true });

export type Questions = Pick<
  ImportPreview,
  'steps' | 'hasWeekTypes' | 'activities' | 'untimedPeriods' | 'teachers'
>;

/** Reads a record whose keys are text from the file, which may equal a key of `Object.prototype`. */
export function getAnswer<Value>(record: Record<string, Value> | undefined, key: string): Value | undefined {
  return record && Object.hasOwn(record, key) ? record[key] : undefined;
}

function listTeachers(
  slots: TimetableSlot[],
  answers: ImportAnswers,
  profiles: MatchableProfile[],
): Questions['teachers'] {
  const slotsByName = groupRows(slots, 'teacherName');
  if (slotsByName.size > MAX_TEACHER_COUNT) {
    throw new DomainError('unreadable_timetable', {
      message: `This file names ${slotsByName.size} teachers. A timetable can have up to ${MAX_TEACHER_COUNT}.`,
    });
  }
  const validAssignments = new Set(['new', 'excluded', ...profiles.map(({ id }) => id)]);
  const confirmedAssignments = new Map(
    [
      ...profiles.flatMap(({ id, timetableNames }) => timetableNames.map((name) => [name, id] as const)),
      ...Object.entries(answers.teachers ?? {}),
    ].filter(([name, assignment]) => slotsByName.has(name) && validAssignments.has(assignment)),
  );
  const assignedIds = new Set(confirmedAssignments.values());
  const matches = matchNames(
    [...slotsByName.keys()].flatMap((name) => (confirmedAssignments.has(name) ? [] : { displayName: name })),
    profiles.filter(({ id }) => !assignedIds.has(id)),
  );
  const suggestedIds = new Map(matches.map(([{ displayName }, { id }]) => [displayName, id]));
  return [...slotsByName]
    .map(([name, teacherSlots]) => ({
      name,
      slotCount: teacherSlots.length,
      lacksSubject: teacherSlots.some(({ subject }) => subject === null),
      assignment: confirmedAssignments.get(name) ?? suggestedIds.get(name) ?? 'new',
      isConfirmed: confirmedAssignments.has(name),
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

function listSteps(
  reading: TimetableReading,
  answers: ImportAnswers,
  { activities, untimedPeriods, teachers }: Omit<Questions, 'steps'>,
): Questions['steps'] {
  const { termNames, sheetNames, unknownDayNames, numberedDayNames } = reading;
  const { termName, days = {} } = answers.readerOptions ?? {};
  const subjectlessTeachers = teachers.filter(
    ({ lacksSubject, assignment }) => lacksSubject && assignment !== 'excluded',
  );
  const steps: [name: ImportStep, isApplicable: boolean, isAnswered: boolean][] = [
    [
      'section',
      sheetNames.length > 1 || termNames.length > 1,
      termNames.length <= 1 || termNames.some((name) => name === termName),
    ],
    ['columns', reading.columns.length > 0, reading.missingFields.length === 0],
    [
      'days',
      [...unknownDayNames, ...numberedDayNames, ...Object.keys(days)].length > 0,
      unknownDayNames.length === 0,
    ],
    ['exclusions', true, activities.every(({ name }) => getAnswer(answers.exclusions, name) !== undefined)],
    ['teachers', true, teachers.every(({ isConfirmed }) => isConfirmed)],
    [
      'subjects',
      subjectlessTeachers.length > 0,
      subjectlessTeachers.every(({ name }) => getAnswer(answers.subjects?.byTeacherName, name) !== undefined),
    ],
    [
      'periods',
      untimedPeriods.length > 0,
      untimedPeriods.every(({ label }) => getAnswer(answers.periodTimes, label) !== undefined),
    ],
    ['term', true, answers.term !== undefined],
  ];
  return steps.flatMap(([name, isApplicable, isAnswered]) => (isApplicable ? { name, isAnswered } : []));
}

/** Returns what the import must ask, and the slots that `answers` do not exclude, with their period's times. */
export function createQuestions(
  reading: TimetableReading,
  answers: ImportAnswers,
  profiles: MatchableProfile[],
): { questions: Questions; includedSlots: TimetableSlot[] } {
  const periodsByLabel = new Map(reading.periods.map((period) => [period.label, period]));
  const slots = reading.slots.map((slot) => ({
    ...slot,
    teacherName: shortenText(slot.teacherName, MAX_NAME_LENGTH),
    activityName: shortenText(slot.subject ?? slot.group ?? 'No subject', MAX_NAME_LENGTH),
    startTime: slot.startTime ?? periodsByLabel.get(slot.periodLabel)?.startTime ?? null,
    endTime: slot.endTime ?? periodsByLabel.get(slot.periodLabel)?.endTime ?? null,
  }));
  const activities = [...groupRows(slots, 'activityName')]
    .map(([name, { length: slotCount }]) => ({
      name,
      slotCount,
      isExcluded: getAnswer(answers.exclusions, name) ?? NON_TEACHING_PATTERN.test(name),
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
  const excludedActivities = new Set(activities.flatMap(({ name, isExcluded }) => (isExcluded ? name : [])));
  const lessonSlots = slots.filter(({ activityName }) => !excludedActivities.has(activityName));

  const teachers = listTeachers(lessonSlots, answers, profiles);
  const excludedTeachers = new Set(
    teachers.flatMap(({ name, assignment }) => (assignment === 'excluded' ? name : [])),
  );
  const includedSlots = lessonSlots.filter(({ teacherName }) => !excludedTeachers.has(teacherName));
  const untimedLabels = new Set(
    includedSlots.flatMap(({ startTime, endTime, periodLabel }) => (startTime && endTime ? [] : periodLabel)),
  );
  const questions = {
    activities,
    teachers,
    untimedPeriods: reading.periods.filter(({ label }) => untimedLabels.has(label)),
    hasWeekTypes: includedSlots.some(({ weekType }) => weekType !== 'all'),
  };
  return { questions: { ...questions, steps: listSteps(reading, answers, questions) }, includedSlots };
}
