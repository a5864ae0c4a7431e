import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { PlanDocument } from '@lesson-tracker/domain/schemas/plans';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery } from '../../data/queries';
import { useMember } from '../../data/session-context';
import { getPeriod } from '../classes/calendar/period';
import { useOwnClassDetailsQuery } from '../classes/offline-classes';
import { useClassesQuery } from '../classes/queries';
import { useQueuedClassIds } from './use-queued-class-ids';

/** Queries the member's own classes in the week that contains `instant`. */
export function useOwnWeekQuery(instant: Date | string): UseQueryResult<ClassSession[]> {
  const { from, to } = getPeriod('week', new Date(instant));
  return useClassesQuery({ from, to, teacherId: useMember().staffId });
}

function getQueriedDocumentId({ planStatus, planVersions }: ClassDetail): string | undefined {
  return planStatus === 'Query' ? planVersions.at(-1)?.documentId : undefined;
}

/** Returns the week's classes that are in Query with the same plan as `classDetail` and have no revision queued. */
export function useQueriedClassIds(classDetail: ClassDetail): string[] {
  const documentId = getQueriedDocumentId(classDetail);
  const queuedClassIds = useQueuedClassIds('plan');
  const week = getPeriod('week', new Date(classDetail.startAt));
  const { data: classes = [] } = useOwnClassDetailsQuery(week, { enabled: documentId !== undefined });
  if (documentId === undefined) return [];
  return classes
    .filter((otherClass) => getQueriedDocumentId(otherClass) === documentId)
    .map(({ id }) => id)
    .filter((id) => !queuedClassIds.has(id));
}

export function usePlanDocumentsQuery(): UseInfiniteQueryResult<PlanDocument[]> {
  return usePagedQuery('classes', 'listPlanDocuments', { query: { limit: 20 } });
}
