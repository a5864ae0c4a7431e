import type { ReadinessProblem, ReportClass } from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';

import { type StatusAppearance, StatusChip } from '../../ui/status';
import { ClassRow } from '../classes/class-row';
import { PLAN_STATUS_APPEARANCES } from '../plans/plan-status';
import { REQUEST_APPEARANCES, UNCONFIRMED_APPEARANCE } from '../resources/resource-badge';

export const PROBLEM_APPEARANCES: Record<ReadinessProblem, StatusAppearance> = {
  noPlan: { ...PLAN_STATUS_APPEARANCES.Pending, label: 'No plan' },
  openQuery: { ...PLAN_STATUS_APPEARANCES.Query, label: 'Open query' },
  resourcesUnconfirmed: UNCONFIRMED_APPEARANCE,
  requestNotProvisioned: { ...REQUEST_APPEARANCES.Open, label: 'Request not provisioned' },
};

/** A class with the reasons why it is not ready. */
export function ReadinessRow({ classSession }: { classSession: ReportClass }): ReactNode {
  return (
    <ClassRow
      showsDate
      classSession={classSession}
      chips={classSession.readinessProblems.map((problem) => (
        <StatusChip key={problem} {...PROBLEM_APPEARANCES[problem]} />
      ))}
    />
  );
}
