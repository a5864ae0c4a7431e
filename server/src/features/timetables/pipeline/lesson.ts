import { hash } from 'node:crypto';

import { parseClockTime } from '@lesson-tracker/domain/rules/clock-times';
import { MAX_CLASS_HOURS } from '@lesson-tracker/domain/schemas/classes';
import type { ConflictSide } from '@lesson-tracker/domain/schemas/timetable-imports';

import type { SlotFields } from '../../../database/tables/timetables';

/** A weekly lesson of the file, which becomes one class in each of its weeks. */
export interface Lesson extends SlotFields {
  teacherName: string;
  row: number;
}

export type WeekLessons = Record<'A' | 'B', Lesson[]>;

export function getCourseKey({ teacherId, subject, group }: SlotFields): string {
  return [teacherId, subject, group].join('\0');
}

/** Equal for two lessons exactly when all their stored fields are. */
export function getContentKey(slot: SlotFields): string {
  const { isoWeekday, startTime, endTime, timeZone, room, requiredResources } = slot;
  return [getCourseKey(slot), isoWeekday, startTime, endTime, timeZone, room, ...requiredResources].join(
    '\0',
  );
}

export function isValidDuration(startTime: string, endTime: string): boolean {
  return endTime > startTime && parseClockTime(endTime) - parseClockTime(startTime) <= MAX_CLASS_HOURS * 60;
}

export function createConflictSide({
  subject,
  group,
  room,
  startTime,
  endTime,
  row,
}: ConflictSide): ConflictSide {
  return { subject, group, room, startTime, endTime, row };
}

/** Depends on neither row numbers nor staff ids, so that a resolution also applies to a revised file. */
export function createConflictId(lesson: Lesson, other: ConflictSide): string {
  const sides = [lesson, other].map((side) => ({ ...createConflictSide(side), row: side.row !== null }));
  return hash('sha256', JSON.stringify([lesson.teacherName, lesson.isoWeekday, sides])).slice(0, 16);
}
