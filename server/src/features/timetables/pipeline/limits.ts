import { removeRepeatedResources } from '@lesson-tracker/domain/rules/classes';
import {
  MAX_GROUP_LENGTH,
  MAX_REQUIRED_RESOURCE_COUNT,
  MAX_ROOM_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@lesson-tracker/domain/schemas/classes';
import { resourceNameSchema } from '@lesson-tracker/domain/schemas/resources';
import type { ImportProblem } from '@lesson-tracker/domain/schemas/timetable-imports';

import type { Lesson } from './lesson';
import { shortenJoinedNames, shortenText } from './names';

/** Shortens a lesson's text and resource list to the limits of a class. */
export function fitLesson(lesson: Lesson): Lesson {
  return {
    ...lesson,
    subject: shortenText(lesson.subject, MAX_SUBJECT_LENGTH),
    group: shortenJoinedNames(lesson.group, MAX_GROUP_LENGTH),
    room: lesson.room && shortenJoinedNames(lesson.room, MAX_ROOM_LENGTH),
    requiredResources: removeRepeatedResources(lesson.requiredResources)
      .filter((name) => resourceNameSchema.safeParse(name).success)
      .slice(0, MAX_REQUIRED_RESOURCE_COUNT),
  };
}

function listTexts({ subject, group, room, requiredResources }: Lesson): string[] {
  return [subject, group, room ?? '', requiredResources.join(', ')];
}

/** Lists each distinct value that `fitLesson` changes, with the first row that has it. */
export function listShortenings(lessons: Lesson[]): ImportProblem[] {
  const shortenings = new Map<string, ImportProblem>();
  for (const lesson of lessons) {
    const fittedTexts = listTexts(fitLesson(lesson));
    for (const [index, value] of listTexts(lesson).entries()) {
      const fittedText = fittedTexts[index];
      if (value === fittedText || shortenings.has(value)) continue;
      const message = fittedText ? `Shortened to “${fittedText}”.` : 'Left out, because it is too long.';
      shortenings.set(value, { row: lesson.row, value, message });
    }
  }
  return [...shortenings.values()];
}
