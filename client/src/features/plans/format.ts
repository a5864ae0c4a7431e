import type { StoredFile } from '@lesson-tracker/domain/schemas/files';
import type { WaitingPlan } from '@lesson-tracker/domain/schemas/plans';

import { formatCount, formatDayAndTime } from '../../ui/format';
import { formatClassCount, formatClassName, formatClassTime } from '../classes/format';

export function formatDocumentName(files: StoredFile[]): string {
  return files.length === 1 && files[0] ? files[0].fileName : formatCount(files.length, 'page');
}

export function formatPlanTitle({ classes }: WaitingPlan): string {
  const joinDistinct = (key: 'subject' | 'group'): string =>
    [...new Set(classes.map((waitingClass) => waitingClass[key]))].join(', ');
  return formatClassName({ subject: joinDistinct('subject'), group: joinDistinct('group') });
}

export function formatPlanClasses({ classes }: WaitingPlan): string {
  return classes.length === 1
    ? formatClassTime(classes[0])
    : `${formatClassCount(classes.length)} from ${formatDayAndTime(classes[0].startAt)}`;
}
