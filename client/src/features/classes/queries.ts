import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAllItemsQuery, useApiQuery } from '../../data/queries';

export interface ClassRange {
  from: string;
  to: string;
  teacherId?: string;
}

export function useClassesQuery(range: ClassRange): UseQueryResult<ClassSession[]> {
  return useAllItemsQuery('classes', 'listClasses', { query: range });
}

export function useClassDetailQuery(classId: string): UseQueryResult<ClassDetail> {
  return useApiQuery('classes', 'getClass', { params: { id: classId } });
}
