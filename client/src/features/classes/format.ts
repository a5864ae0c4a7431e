import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

import { formatCount, formatDay, formatTimeRange } from '../../ui/format';

export function formatClassName({ subject, group }: Pick<ClassSession, 'subject' | 'group'>): string {
  return `${subject} · ${group}`;
}

export function formatClassTime(classSession: Pick<ClassSession, 'startAt' | 'endAt'>): string {
  return `${formatDay(classSession.startAt)}, ${formatTimeRange(classSession)}`;
}

export function formatClassCount(classCount: number): string {
  return formatCount(classCount, 'class', 'classes');
}
