import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { PlanDocument } from '@lesson-tracker/domain/schemas/plans';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';

import { usePagedQuery } from '../../data/queries';
import { useMember } from '../../data/session-context';
import { useClassesQuery } from '../classes/queries';

/** Queries the member's own classes in the week that contains `instant`. */
export function useOwnWeekQuery(instant: Date | string): UseQueryResult<ClassSession[]> {
  const weekStart = startOfWeek(instant);
  return useClassesQuery({
    from: weekStart.toISOString(),
    to: addWeeks(weekStart, 1).toISOString(),
    teacherId: useMember().staffId,
  });
}

export function usePlanDocumentsQuery(): UseInfiniteQueryResult<PlanDocument[]> {
  return usePagedQuery('classes', 'listPlanDocuments', { query: { limit: 20 } });
}
