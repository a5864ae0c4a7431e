import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

import type { HttpClient } from '../http-client';
import type { DemoSubject } from './accounts';
import { CURRICULA, type Topic } from './curriculum';
import type { Timeline } from './timeline';

const GROUP_COUNT = 8;
const SCHOOL_DAY_COUNT = 5;
const LESSON_MINUTES = 50;
const LUNCH_PERIOD_INDEX = 4;

export interface DemoContext {
  admin: HttpClient;
  timeline: Timeline;
}

export interface DemoCourse {
  topic: Topic;
  group: string;
  /** From last week to next week, in start order. */
  classes: ClassSession[];
}

export interface DemoTeacher {
  api: HttpClient;
  staffId: string;
  displayName: string;
  subject: DemoSubject;
  courses: DemoCourse[];
}

export function compareStartTimes(first: ClassSession, second: ClassSession): number {
  return Date.parse(first.startAt) - Date.parse(second.startAt);
}

/** Returns 7A for 0, 7B for 1, and so on to 10B. */
function getGroupName(groupIndex: number): string {
  return `${7 + Math.floor(groupIndex / 2)}${groupIndex % 2 === 0 ? 'A' : 'B'}`;
}

/**
 * Schedules four weekly lessons for each topic of `subject`. No group has two lessons at once, and a teacher
 * with an even `teacherIndex` is free whenever one with an odd index teaches.
 */
export function createCourses(
  { admin, timeline }: DemoContext,
  { staffId, subject }: Pick<DemoTeacher, 'staffId' | 'subject'>,
  teacherIndex: number,
): Promise<DemoCourse[]> {
  const { room, resources, topics } = CURRICULA[subject];
  return Promise.all(
    topics.map(async (topic, courseIndex) => {
      const group = getGroupName((teacherIndex + 3 * courseIndex) % GROUP_COUNT);
      const classes: ClassSession[] = [];
      for (let dayIndex = 0; dayIndex < SCHOOL_DAY_COUNT; dayIndex++) {
        if (dayIndex === (teacherIndex + 2 * courseIndex + 2) % SCHOOL_DAY_COUNT) continue;
        const periodIndex = 2 * ((courseIndex + dayIndex) % topics.length) + ((teacherIndex + dayIndex) % 2);
        const startMinutes = 60 * (periodIndex < LUNCH_PERIOD_INDEX ? periodIndex : periodIndex + 1);
        const date = timeline.getMonday(-1).add({ days: dayIndex });
        const { items } = await admin.createClasses({
          body: {
            teacherId: staffId,
            subject,
            group,
            room,
            requiredResources: resources,
            startAt: timeline.getTime(date, '08:00', startMinutes).toISOString(),
            endAt: timeline.getTime(date, '08:00', startMinutes + LESSON_MINUTES).toISOString(),
            repeatWeekCount: 3,
          },
        });
        classes.push(...items);
      }
      return { topic, group, classes: classes.sort(compareStartTimes) };
    }),
  );
}
