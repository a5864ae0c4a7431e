import { hasClassEnded } from '@lesson-tracker/domain/rules/evidence';
import type { EvidenceStatus } from '@lesson-tracker/domain/schemas/evidence';
import type { ResourceCheckStatus } from '@lesson-tracker/domain/schemas/resources';

import type { ClassRecord } from './class-records';
import type { Paragraph } from './pdf-text';
import type { ExportSource } from './source';

// With these limits the tallest row fits on one page.
export const MAX_THUMBNAIL_COUNT = 12;
const MAX_LISTED_ITEM_COUNT = 5;

const CHECK_LABELS: Partial<Record<ResourceCheckStatus, string>> = {
  AllAvailable: 'All available',
  MissingReported: 'Missing reported',
};
const EVIDENCE_LABELS: Partial<Record<EvidenceStatus, string>> = {
  Received: 'Received',
  Accepted: 'Accepted',
  MoreRequested: 'More requested',
};

function createDetails(...texts: (string | false | null | undefined)[]): Paragraph[] {
  return texts.flatMap((text) => (text ? [['detail', text] as const] : []));
}

function truncateList(texts: string[]): string[] {
  const omittedCount = texts.length - MAX_LISTED_ITEM_COUNT;
  return omittedCount > 0 ? [...texts.slice(0, MAX_LISTED_ITEM_COUNT), `and ${omittedCount} more`] : texts;
}

function formatPhotoCount(photoCount: number): string {
  return photoCount === 1 ? '1 photo' : `${photoCount} photos`;
}

/** `label` is undefined for a step that has not been done. */
function describeStep(
  record: ClassRecord,
  now: Date,
  label: string | undefined,
  overdueLabel: string,
): Paragraph {
  if (label !== undefined) return ['strong', label];
  if (record.notTaughtReason !== null) return ['body', 'Not needed'];
  return hasClassEnded(record, now) ? ['overdue', overdueLabel] : ['body', 'Not due yet'];
}

export function describeClass(record: ClassRecord, { formats, scope }: ExportSource): Paragraph[] {
  const { startAt, endAt, substituteTeacherName, missedClassStartAt, notTaughtReason } = record;
  const paragraphs: Paragraph[] = [
    ['strong', `${record.subject} · ${record.group}`],
    ['body', `${formats.formatDay(startAt)}, ${formats.formatTime(startAt)}–${formats.formatTime(endAt)}`],
    ...createDetails(
      record.room,
      substituteTeacherName &&
        (record.teacherId === scope.teacherId
          ? `Covered by ${substituteTeacherName}`
          : `Cover for ${record.teacherName}`),
      missedClassStartAt && `Make-up for ${formats.formatDay(missedClassStartAt)}`,
    ),
  ];
  return notTaughtReason === null
    ? paragraphs
    : [...paragraphs, ['strong', 'Not taught'], ['detail', notTaughtReason]];
}

export function describePlan(
  record: ClassRecord,
  { formats: { formatDateTime } }: ExportSource,
): Paragraph[] {
  const { planFiles, planStatus, planTimeliness, review } = record;
  const latestFile = planFiles.at(-1);
  if (latestFile === undefined) {
    return [
      planTimeliness === 'missing' ? ['overdue', 'Plan missing'] : ['body', 'Not due yet'],
      ['detail', `Due ${formatDateTime(record.planDueAt)}`],
    ];
  }
  return [
    ['strong', planTimeliness === 'late' ? `${planStatus} · Late` : planStatus],
    ...createDetails(
      review && `By ${review.authorName}, ${formatDateTime(review.createdAt)}`,
      `Version ${latestFile.version} sent ${formatDateTime(latestFile.uploadedAt)}`,
      latestFile.pageNumber === null ? latestFile.fileName : `${latestFile.pageNumber} pages`,
    ),
  ];
}

export function describeResources(record: ClassRecord, { now }: ExportSource): Paragraph[] {
  const { check, requests, requiredResources } = record;
  const names = check
    ? check.items.filter((item) => item.available).map((item) => item.name)
    : requiredResources;
  return [
    describeStep(record, now, CHECK_LABELS[record.resourceCheck], 'Check missing'),
    ...createDetails(
      names.length > 0 && `${check ? 'Available' : 'Required'}: ${truncateList(names).join(', ')}`,
      ...truncateList(
        requests.map(
          ({ state, item, quantity }) => `${state}: ${item}${quantity > 1 ? ` ×${quantity}` : ''}`,
        ),
      ),
    ),
  ];
}

export function describeEvidence(record: ClassRecord, { now }: ExportSource): Paragraph[] {
  const { photos, removedPhotoCount } = record;
  return [
    describeStep(record, now, EVIDENCE_LABELS[record.evidenceStatus], 'Evidence missing'),
    ...createDetails(
      photos.length > MAX_THUMBNAIL_COUNT &&
        `First ${MAX_THUMBNAIL_COUNT} of ${formatPhotoCount(photos.length)}`,
      removedPhotoCount > 0 && `${formatPhotoCount(removedPhotoCount)} removed`,
    ),
  ];
}
