import { getPlanTimeliness, type PlanDeadlineState } from '@lesson-tracker/domain/rules/plans';
import type { PlanStatus } from '@lesson-tracker/domain/schemas/plans';
import type { ReactNode } from 'react';

import { useNow } from '../../data/use-now';
import { type StatusAppearance, StatusChip } from '../../ui/status';

export const PLAN_STATUS_APPEARANCES: Record<PlanStatus, StatusAppearance> = {
  Pending: { label: 'Pending', icon: 'file-outline', tone: 'neutral' },
  Submitted: { label: 'Submitted', icon: 'file-upload-outline', tone: 'info' },
  Query: { label: 'Query', icon: 'comment-question-outline', tone: 'warning' },
  Approved: { label: 'Approved', icon: 'check-circle-outline', tone: 'success' },
};

export const LATE_APPEARANCE: StatusAppearance = { label: 'Late', icon: 'clock-outline', tone: 'danger' };
const OVERDUE_APPEARANCE: StatusAppearance = {
  label: 'Overdue',
  icon: 'clock-alert-outline',
  tone: 'danger',
};

/** Renders the status chip and, after it, a Late or Overdue chip. The parent lays them out as a row. */
export function PlanStatusChip({
  classSession,
}: {
  classSession: PlanDeadlineState & { planStatus: PlanStatus };
}): ReactNode {
  const timeliness = getPlanTimeliness(classSession, useNow());
  return (
    <>
      <StatusChip {...PLAN_STATUS_APPEARANCES[classSession.planStatus]} />
      {timeliness === 'late' && <StatusChip {...LATE_APPEARANCE} />}
      {timeliness === 'missing' && <StatusChip {...OVERDUE_APPEARANCE} />}
    </>
  );
}
