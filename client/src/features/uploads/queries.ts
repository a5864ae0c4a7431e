import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { PlanDocument } from '@lesson-tracker/domain/schemas/plans';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery } from '../../data/queries';
import { useMember } from '../../data/session-context';
import { getPeriod } from '../classes/calendar/period';
import { useClassesQuery } from '../classes/queries';

/** Queries the member's own classes in the week that contains `instant`. */
export function useOwnWeekQuery(instant: Date | string): UseQueryResult<ClassSession[]> {
  const { from, to } = getPeriod('week', new Date(instant));
  return useClassesQuery({ from, to, teacherId: useMember().staffId });
}

export function usePlanDocumentsQuery(): UseInfiniteQueryResult<PlanDocument[]> {
  return usePagedQuery('classes', 'listPlanDocuments', { query: { limit: 20 } });
}
