import type { CourseCount, Vacancy } from '@lesson-tracker/domain/schemas/staffing';
import type { UseQueryResult } from '@tanstack/react-query';

import { type InputOf, type ResponseOf, useAllItemsQuery } from '../../../data/queries';

/** A member's departure invalidates only the `members` topic, so the result is always stale. */
export function useVacanciesQuery(): UseQueryResult<Vacancy[]> {
  return useAllItemsQuery('classes', 'listVacancies', {}, { staleTime: 0 });
}

export function useCourseCountsQuery(
  query: InputOf<'listCourseCounts'>['query'],
  enabled: boolean,
): UseQueryResult<CourseCount[]> {
  return useAllItemsQuery('classes', 'listCourseCounts', { query }, { enabled });
}

export function useFreeStaffQuery(classIds: string[]): UseQueryResult<ResponseOf<'listFreeStaff'>['items']> {
  return useAllItemsQuery(
    'classes',
    'listFreeStaff',
    { query: { classIds: classIds.join(',') } },
    { staleTime: 0 },
  );
}
