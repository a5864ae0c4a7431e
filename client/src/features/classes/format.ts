import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

import { formatCount, formatDay, formatTime, formatTimeRange } from '../../ui/format';

export function formatClassName({ subject, group }: Pick<ClassSession, 'subject' | 'group'>): string {
  return `${subject} · ${group}`;
}

export function formatClassTime(classSession: Pick<ClassSession, 'startAt' | 'endAt'>): string {
  return `${formatDay(classSession.startAt)}, ${formatTimeRange(classSession)}`;
}

export function formatClassCount(classCount: number): string {
  return formatCount(classCount, 'class', 'classes');
}

/** Names the class's teachers other than the viewer, or returns null when only the viewer teaches it. */
export function formatClassStaff(classSession: ClassSession, viewerStaffId: string): string | null {
  const { teacherId, teacherName, substituteTeacherId, substituteTeacherName } = classSession;
  if (substituteTeacherName === null) return teacherId === viewerStaffId ? null : teacherName;
  if (substituteTeacherId === viewerStaffId) return `Cover for ${teacherName}`;
  return teacherId === viewerStaffId
    ? `Covered by ${substituteTeacherName}`
    : `${substituteTeacherName}, cover for ${teacherName}`;
}

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatHour(hourOfDay: number): string {
  return formatTime(new Date(2000, 0, 1, hourOfDay));
}
