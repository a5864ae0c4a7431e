import type { CountName, Figures, Rate, RateName } from '../schemas/reports';

/** The disjoint counts whose sum is each rate's denominator. The first is its numerator. */
export const RATE_COUNT_NAMES: Record<RateName, readonly [CountName, ...CountName[]]> = {
  plans: ['onTimePlanCount', 'latePlanCount', 'missingPlanCount'],
  checks: ['doneCheckCount', 'missingCheckCount'],
  evidence: ['evidencedLessonCount', 'missingEvidenceCount'],
};

export const OVERDUE_COUNT_NAMES = ['missingPlanCount', 'missingCheckCount', 'missingEvidenceCount'] as const;

function sumCounts(figures: Figures, countNames: readonly CountName[]): number {
  return countNames.reduce((sum, name) => sum + figures[name], 0);
}

export function getRate(figures: Figures, rateName: RateName): Rate {
  const countNames = RATE_COUNT_NAMES[rateName];
  return [figures[countNames[0]], sumCounts(figures, countNames)];
}

/** Returns a whole percentage that is 0 or 100 only when exact, or null when nothing is due. */
export function getPercentage([doneCount, dueCount]: Rate): number | null {
  if (dueCount === 0) return null;
  const percentage = (100 * doneCount) / dueCount;
  return Number.isInteger(percentage) ? percentage : Math.min(99, Math.max(1, Math.round(percentage)));
}

/** Counts the plans, checks and evidence that are overdue. A teacher with any is behind. */
export function countOverdueWork(figures: Figures): number {
  return sumCounts(figures, OVERDUE_COUNT_NAMES);
}

/** The name of each figure on screens and in exports, in their order. */
export const FIGURE_LABELS: Record<keyof Figures, string> = {
  classCount: 'Classes',
  onTimePlanCount: 'Plans on time',
  latePlanCount: 'Plans late',
  missingPlanCount: 'Plans missing',
  approvedPlanCount: 'Plans approved',
  reviewedPlanCount: 'Plans reviewed',
  meanReviewSeconds: 'Time to review',
  doneCheckCount: 'Checks done',
  missingCheckCount: 'Checks missing',
  provisionedClassCount: 'Classes provisioned',
  meanProvisionSeconds: 'Time to provision',
  evidencedLessonCount: 'Lessons evidenced',
  missingEvidenceCount: 'Evidence missing',
  taughtLessonCount: 'Lessons taught',
  missedLessonCount: 'Lessons missed',
  recoveredLessonCount: 'Lessons recovered',
  missingMakeUpCount: 'Need a make-up',
};
