import type { ClassSession } from '../schemas/classes';
import type { PlanStatus } from '../schemas/plans';

export type PlanAction = 'upload' | 'approve' | 'query' | 'reply';

const PLAN_TRANSITIONS: Record<PlanStatus, Partial<Record<PlanAction, PlanStatus>>> = {
  Pending: { upload: 'Submitted' },
  Submitted: { upload: 'Submitted', approve: 'Approved', query: 'Query' },
  Query: { upload: 'Submitted', reply: 'Query' },
  Approved: { upload: 'Submitted' },
};

/** Returns the status after `action`, or null when `status` does not allow it. */
export function getNextPlanStatus(status: PlanStatus, action: PlanAction): PlanStatus | null {
  return PLAN_TRANSITIONS[status][action] ?? null;
}

export function canApplyPlanAction(
  { planStatus, cancelled }: Pick<ClassSession, 'planStatus' | 'cancelled'>,
  action: PlanAction,
): boolean {
  return !cancelled && getNextPlanStatus(planStatus, action) !== null;
}

export type PlanTimeliness = 'not_due' | 'on_time' | 'late' | 'missing';

export type PlanDeadlineState = Pick<ClassSession, 'planDueAt' | 'firstPlanUploadedAt' | 'cancelled'>;

/** Compares the first version's upload time, or else `now`, with `planDueAt`. A cancelled class is never due. */
export function getPlanTimeliness(
  { planDueAt, firstPlanUploadedAt, cancelled }: PlanDeadlineState,
  now: Date,
): PlanTimeliness {
  if (cancelled) return 'not_due';
  const dueAtMs = Date.parse(planDueAt);
  if (firstPlanUploadedAt !== null) return Date.parse(firstPlanUploadedAt) > dueAtMs ? 'late' : 'on_time';
  return now.getTime() > dueAtMs ? 'missing' : 'not_due';
}
