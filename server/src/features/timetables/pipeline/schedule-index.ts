import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

type ScheduledClass = Pick<ClassSession, 'teacherId' | 'substituteTeacherId' | 'startAt' | 'endAt'>;

/** A class lasts less than a day, so it touches at most two UTC dates. */
function getBucketKeys(classSession: ScheduledClass): string[] {
  const staffId = getTeachingStaffId(classSession);
  const startDate = classSession.startAt.slice(0, 10);
  const endDate = classSession.endAt.slice(0, 10);
  return startDate === endDate ? [staffId + startDate] : [staffId + startDate, staffId + endDate];
}

/** Finds overlaps among classes that are not stored yet, by the rule of `class_sessions_no_overlap`. */
export class ScheduleIndex<Entry extends ScheduledClass> {
  private readonly buckets = new Map<string, Entry[]>();

  addClass(entry: Entry): void {
    for (const key of getBucketKeys(entry)) {
      const bucket = this.buckets.get(key);
      if (bucket) bucket.push(entry);
      else this.buckets.set(key, [entry]);
    }
  }

  findOverlaps(candidate: ScheduledClass): Entry[] {
    const overlaps: Entry[] = [];
    for (const key of getBucketKeys(candidate)) {
      for (const entry of this.buckets.get(key) ?? []) {
        const isOverlap = entry.startAt < candidate.endAt && entry.endAt > candidate.startAt;
        if (isOverlap && !overlaps.includes(entry)) overlaps.push(entry);
      }
    }
    return overlaps;
  }
}
