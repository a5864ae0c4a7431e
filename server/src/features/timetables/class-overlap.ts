import type { ClassOverlap } from '@lesson-tracker/domain/schemas/terms';

type ClassSummary = ClassOverlap['keptClass'];

function summarizeClass({ id, subject, group, startAt, endAt }: ClassSummary): ClassSummary {
  return { id, subject, group, startAt, endAt };
}

export function createClassOverlap(cancelledClass: ClassSummary, keptClass: ClassSummary): ClassOverlap {
  return { cancelledClass: summarizeClass(cancelledClass), keptClass: summarizeClass(keptClass) };
}
